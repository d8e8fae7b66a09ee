/**
 * The GATT service that every phone both hosts, as a peripheral, and looks for, as a central.
 *
 * A central writes packets without response, and the peripheral answers with notifications. The
 * peripheral library names neither the writer nor its MTU, and notifies every subscriber. So each
 * value starts with a header that the central chooses for the connection:
 *
 *   random id (1 byte) | maximum packet size (1 byte) | packet
 */

export const SERVICE_UUID = '7c4e0001-5b1d-4a6f-9d3e-c2a8f60b91d7';
/** Readable. An advertisement has no room for the beacon. */
export const BEACON_UUID = '7c4e0002-5b1d-4a6f-9d3e-c2a8f60b91d7';
export const PACKET_UUID = '7c4e0003-5b1d-4a6f-9d3e-c2a8f60b91d7';

export const HEADER_BYTES = 2;

export interface ConnectionHeader {
  id: number;
  maxPacketBytes: number;
}

export function encodeValue(header: ConnectionHeader, packet: Uint8Array): number[] {
  return [header.id, header.maxPacketBytes, ...packet];
}

/** Returns null if `value` is shorter than a header. */
export function parseValue(
  value: Iterable<number>,
): { header: ConnectionHeader; packet: Uint8Array } | null {
  const [id, maxPacketBytes, ...packet] = value;
  if (id === undefined || maxPacketBytes === undefined) return null;
  return { header: { id, maxPacketBytes }, packet: Uint8Array.from(packet) };
}
