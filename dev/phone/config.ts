/** The dev phone's settings, which come from the address of its page. */
import { getDevPorts, LOOPBACK_HOST, PORT_OFFSETS } from '../ports.ts';

const query = new URLSearchParams(location.search);
const ports = getDevPorts(Number(location.port) - PORT_OFFSETS.phone);

export const config = {
  phoneName: query.get('phone') || 'default',
  serverUrl: query.get('server') ?? `http://${LOOPBACK_HOST}:${ports.server}`,
  pushServiceUrl: query.get('push') ?? `ws://${LOOPBACK_HOST}:${ports.pushService}`,
  nearbyHubUrl: query.get('nearby') ?? `ws://${LOOPBACK_HOST}:${ports.nearbyHub}`,
};

/** Namespaces browser storage, so that each phone name has its own data. */
export function getStorageKey(name: string): string {
  return `dev-phone/${config.phoneName}/${name}`;
}
