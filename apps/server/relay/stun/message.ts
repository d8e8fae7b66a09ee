/**
 * Parses, encodes and authenticates STUN messages (RFC 8489).
 *
 *   header     | type (2) | body length (2) | magic cookie (4) | transaction id (12) |
 *   attribute  | type (2) | value length (2) | value | padding to a multiple of 4 |
 */
import { createHash, createHmac, timingSafeEqual } from 'node:crypto';
import { crc32 } from 'node:zlib';
import { AttributeType, encodeUint32, MAGIC_COOKIE, type StunAttribute } from './attributes.ts';

export const STUN_HEADER_BYTES = 20;
export const TRANSACTION_ID_BYTES = 12;
const ATTRIBUTE_HEADER_BYTES = 4;
const INTEGRITY_BYTES = 20;
const FINGERPRINT_BYTES = 4;
const FINGERPRINT_MASK = 0x5354554e;
const CLASS_BITS = 0x0110;

export const Method = {
  binding: 0x001,
  allocate: 0x003,
  refresh: 0x004,
  send: 0x006,
  data: 0x007,
  createPermission: 0x008,
  channelBind: 0x009,
} as const;

export const MessageClass = {
  request: 0x0000,
  indication: 0x0010,
  success: 0x0100,
  error: 0x0110,
} as const;

export interface StunMessage {
  method: number;
  messageClass: number;
  transactionId: Buffer;
  /** Excludes MESSAGE-INTEGRITY and FINGERPRINT. */
  attributes: StunAttribute[];
}

/** A received message. Its buffers are views of the packet. */
export interface ParsedStunMessage extends StunMessage {
  integrity: { signedBytes: Buffer; hmac: Buffer } | null;
  hasFingerprint: boolean;
}

export function padLength(byteCount: number): number {
  return (byteCount + 3) & ~3;
}

/** Whether `packet` starts with a STUN header whose length field matches the packet. */
export function hasStunHeader(packet: Buffer): boolean {
  return (
    packet.length >= STUN_HEADER_BYTES &&
    packet.length % 4 === 0 &&
    packet.readUInt8(0) < 0x40 &&
    packet.readUInt16BE(2) === packet.length - STUN_HEADER_BYTES &&
    packet.readUInt32BE(4) === MAGIC_COOKIE
  );
}

export function deriveLongTermKey(username: string, realm: string, password: string): Buffer {
  return createHash('md5').update(`${username}:${realm}:${password}`).digest();
}

function computeIntegrity(signedBytes: Buffer, key: Buffer): Buffer {
  // The HMAC covers a header whose length ends at MESSAGE-INTEGRITY, whatever follows it.
  const header = Buffer.from(signedBytes.subarray(0, STUN_HEADER_BYTES));
  const body = signedBytes.subarray(STUN_HEADER_BYTES);
  header.writeUInt16BE(body.length + ATTRIBUTE_HEADER_BYTES + INTEGRITY_BYTES, 2);
  return createHmac('sha1', key).update(header).update(body).digest();
}

function computeFingerprint(precedingBytes: Buffer): Buffer {
  return encodeUint32((crc32(precedingBytes) ^ FINGERPRINT_MASK) >>> 0);
}

export function verifyIntegrity({ integrity }: ParsedStunMessage, key: Buffer): boolean {
  if (!integrity) return false;
  return timingSafeEqual(integrity.hmac, computeIntegrity(integrity.signedBytes, key));
}

export function findAttribute(message: StunMessage, type: number): Buffer | undefined {
  return message.attributes.find((attribute) => attribute.type === type)?.value;
}

/** Returns null unless `packet` is exactly one well-formed message. Never throws. */
export function parseStunMessage(packet: Buffer): ParsedStunMessage | null {
  if (!hasStunHeader(packet)) return null;
  const messageType = packet.readUInt16BE(0);
  const message: ParsedStunMessage = {
    method: messageType & ~CLASS_BITS,
    messageClass: messageType & CLASS_BITS,
    transactionId: packet.subarray(8, STUN_HEADER_BYTES),
    attributes: [],
    integrity: null,
    hasFingerprint: false,
  };

  let offset = STUN_HEADER_BYTES;
  while (offset < packet.length) {
    const type = packet.readUInt16BE(offset);
    const valueStart = offset + ATTRIBUTE_HEADER_BYTES;
    const valueEnd = valueStart + packet.readUInt16BE(offset + 2);
    if (valueEnd > packet.length) return null;
    const value = packet.subarray(valueStart, valueEnd);

    if (type === AttributeType.fingerprint) {
      if (valueEnd !== packet.length) return null;
      if (!value.equals(computeFingerprint(packet.subarray(0, offset)))) return null;
      message.hasFingerprint = true;
    } else if (message.integrity) {
      // An attribute after MESSAGE-INTEGRITY is unauthenticated, so it is ignored.
    } else if (type === AttributeType.messageIntegrity) {
      if (value.length !== INTEGRITY_BYTES) return null;
      message.integrity = { signedBytes: packet.subarray(0, offset), hmac: value };
    } else {
      message.attributes.push({ type, value });
    }
    offset = padLength(valueEnd);
  }
  return message;
}

/** Returns the offset that follows the attribute. */
function writeAttribute(packet: Buffer, offset: number, { type, value }: StunAttribute): number {
  packet.writeUInt16BE(type, offset);
  packet.writeUInt16BE(value.length, offset + 2);
  packet.set(value, offset + ATTRIBUTE_HEADER_BYTES);
  return offset + ATTRIBUTE_HEADER_BYTES + padLength(value.length);
}

/** Appends MESSAGE-INTEGRITY if `key` is given, and FINGERPRINT if `hasFingerprint` is set. */
export function encodeStunMessage(
  message: StunMessage,
  { key, hasFingerprint }: { key?: Buffer; hasFingerprint?: boolean } = {},
): Buffer {
  let bodyLength = 0;
  for (const { value } of message.attributes) {
    bodyLength += ATTRIBUTE_HEADER_BYTES + padLength(value.length);
  }
  if (key) bodyLength += ATTRIBUTE_HEADER_BYTES + INTEGRITY_BYTES;
  if (hasFingerprint) bodyLength += ATTRIBUTE_HEADER_BYTES + FINGERPRINT_BYTES;

  // Unlike Buffer.alloc, this takes memory from Node's pool. Data indications carry audio.
  const packet = Buffer.allocUnsafe(STUN_HEADER_BYTES + bodyLength).fill(0);
  packet.writeUInt16BE(message.method | message.messageClass, 0);
  packet.writeUInt16BE(bodyLength, 2);
  packet.writeUInt32BE(MAGIC_COOKIE, 4);
  packet.set(message.transactionId, 8);

  let offset = STUN_HEADER_BYTES;
  for (const attribute of message.attributes) offset = writeAttribute(packet, offset, attribute);
  if (key) {
    const value = computeIntegrity(packet.subarray(0, offset), key);
    offset = writeAttribute(packet, offset, { type: AttributeType.messageIntegrity, value });
  }
  if (hasFingerprint) {
    const value = computeFingerprint(packet.subarray(0, offset));
    writeAttribute(packet, offset, { type: AttributeType.fingerprint, value });
  }
  return packet;
}
