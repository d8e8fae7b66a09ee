/** The development ports. All follow from the link server's, so the dev phone can derive them. */

export const LOOPBACK_HOST = '127.0.0.1';

export const PORT_OFFSETS = {
  server: 0,
  phone: 1,
  pushService: 2,
  relay: 3,
  nearbyHub: 4,
} as const;

export type DevPorts = Record<keyof typeof PORT_OFFSETS, number>;

export function getDevPorts(serverPort: number): DevPorts {
  return {
    server: serverPort + PORT_OFFSETS.server,
    phone: serverPort + PORT_OFFSETS.phone,
    pushService: serverPort + PORT_OFFSETS.pushService,
    relay: serverPort + PORT_OFFSETS.relay,
    nearbyHub: serverPort + PORT_OFFSETS.nearbyHub,
  };
}
