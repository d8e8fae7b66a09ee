/**
 * TURN's compact framing for relayed packets (RFC 8656, section 12.4).
 *
 *   | channel number (2) | payload length (2) | payload | padding, required over TCP and TLS |
 */

export const CHANNEL_HEADER_BYTES = 4;

/** The range of RFC 5766, which libwebrtc follows. RFC 8656 ends it at 0x4fff. */
export function isChannelNumber(value: number): boolean {
  return value >= 0x4000 && value <= 0x7fff;
}

/** Returns the length of the header and payload, without padding. */
export function getChannelDataLength(packet: Buffer): number {
  return CHANNEL_HEADER_BYTES + packet.readUInt16BE(2);
}

/** Whether `packet` is a ChannelData message that holds all of its payload. */
export function isChannelData(packet: Buffer): boolean {
  return (
    packet.length >= CHANNEL_HEADER_BYTES &&
    isChannelNumber(packet.readUInt16BE(0)) &&
    getChannelDataLength(packet) <= packet.length
  );
}

export function getChannelPayload(packet: Buffer): Buffer {
  return packet.subarray(CHANNEL_HEADER_BYTES, getChannelDataLength(packet));
}

export function encodeChannelData(channelNumber: number, payload: Buffer): Buffer {
  const packet = Buffer.allocUnsafe(CHANNEL_HEADER_BYTES + payload.length);
  packet.writeUInt16BE(channelNumber, 0);
  packet.writeUInt16BE(payload.length, 2);
  packet.set(payload, CHANNEL_HEADER_BYTES);
  return packet;
}
