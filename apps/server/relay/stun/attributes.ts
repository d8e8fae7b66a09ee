/** The STUN and TURN attributes that WebRTC clients use, and the encodings of their values. */
import ipaddr from 'ipaddr.js';

export const MAGIC_COOKIE = 0x2112a442;

export const AttributeType = {
  username: 0x0006,
  messageIntegrity: 0x0008,
  errorCode: 0x0009,
  unknownAttributes: 0x000a,
  channelNumber: 0x000c,
  lifetime: 0x000d,
  xorPeerAddress: 0x0012,
  data: 0x0013,
  realm: 0x0014,
  nonce: 0x0015,
  xorRelayedAddress: 0x0016,
  requestedAddressFamily: 0x0017,
  requestedTransport: 0x0019,
  xorMappedAddress: 0x0020,
  fingerprint: 0x8028,
} as const;

export const ErrorCode = {
  badRequest: 400,
  unauthenticated: 401,
  forbidden: 403,
  unknownAttribute: 420,
  allocationMismatch: 437,
  staleNonce: 438,
  addressFamilyNotSupported: 440,
  wrongCredentials: 441,
  unsupportedTransport: 442,
  allocationQuotaReached: 486,
  insufficientCapacity: 508,
} as const;

export const AddressFamily = { ipv4: 1, ipv6: 2 } as const;

/** The value of REQUESTED-TRANSPORT that asks for a UDP relayed address. */
export const UDP_PROTOCOL_NUMBER = 17;

export interface StunAttribute {
  type: number;
  value: Buffer;
}

export interface TransportAddress {
  /** 4 bytes for IPv4, 16 for IPv6. */
  ip: Buffer;
  port: number;
}

const MAGIC_COOKIE_BYTES = encodeUint32(MAGIC_COOKIE);
const PORT_MASK = MAGIC_COOKIE >>> 16;

export function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

/** Takes an address as a socket reports it. An IPv4-mapped address becomes IPv4. */
export function parseIp(address: string): Buffer {
  const addressWithoutZone = address.replace(/%.*/, '');
  return Buffer.from(ipaddr.process(addressWithoutZone).toByteArray());
}

/** XORs `ip` with the magic cookie followed by the transaction id. It is its own inverse. */
function maskIp(ip: Buffer, transactionId: Buffer): Buffer {
  const mask =
    ip.length === 4 ? MAGIC_COOKIE_BYTES : Buffer.concat([MAGIC_COOKIE_BYTES, transactionId]);
  const maskedIp = Buffer.allocUnsafe(ip.length);
  for (let offset = 0; offset < ip.length; offset += 4) {
    maskedIp.writeInt32BE(ip.readInt32BE(offset) ^ mask.readInt32BE(offset), offset);
  }
  return maskedIp;
}

// | 0 (1) | family (1) | masked port (2) | masked IP (4 or 16) |
export function encodeXorAddress({ ip, port }: TransportAddress, transactionId: Buffer): Buffer {
  const value = Buffer.allocUnsafe(4 + ip.length);
  value.writeUInt16BE(ip.length === 4 ? AddressFamily.ipv4 : AddressFamily.ipv6, 0);
  value.writeUInt16BE(port ^ PORT_MASK, 2);
  value.set(maskIp(ip, transactionId), 4);
  return value;
}

export function decodeXorAddress(value: Buffer, transactionId: Buffer): TransportAddress | null {
  const isIpv4 = value[1] === AddressFamily.ipv4 && value.length === 8;
  const isIpv6 = value[1] === AddressFamily.ipv6 && value.length === 20;
  if (!isIpv4 && !isIpv6) return null;
  return { ip: maskIp(value.subarray(4), transactionId), port: value.readUInt16BE(2) ^ PORT_MASK };
}

/** Has no reason phrase, which keeps the response to a spoofed request small. */
export function encodeErrorCode(code: number): Buffer {
  return Buffer.from([0, 0, Math.floor(code / 100), code % 100]);
}
