/** fast-check generators of STUN and TURN packets, well formed and nearly so. */
import { AttributeType } from '@call-link/server/relay/stun/attributes.ts';
import { encodeChannelData } from '@call-link/server/relay/stun/channel-data.ts';
import { encodeStunMessage, MessageClass, Method } from '@call-link/server/relay/stun/message.ts';
import fc from 'fast-check';

const { messageIntegrity, fingerprint, ...ordinaryAttributeTypes } = AttributeType;

export function createBytesArbitrary(minLength: number, maxLength: number) {
  return fc.uint8Array({ minLength, maxLength, size: 'max' }).map((bytes) => Buffer.from(bytes));
}

/** Favors the lengths that real attributes have, which get past the length checks. */
const valueArbitrary = fc.oneof(
  createBytesArbitrary(0, 24),
  ...[4, 8, 20].map((length) => createBytesArbitrary(length, length)),
);

function createMessageArbitrary(attributeTypes: number[]) {
  const attribute = fc.record({ type: fc.constantFrom(...attributeTypes), value: valueArbitrary });
  return fc.record({
    method: fc.constantFrom(...Object.values(Method), 0x00a),
    messageClass: fc.constantFrom(...Object.values(MessageClass)),
    transactionId: createBytesArbitrary(12, 12),
    attributes: fc.array(attribute, { maxLength: 5 }),
  });
}

/** Well framed, with arbitrary attribute values. */
export const stunMessageArbitrary = createMessageArbitrary([
  ...Object.values(ordinaryAttributeTypes),
  0x7fff,
  0xffff,
]);

export const wellFramedPacketArbitrary = fc.oneof(
  stunMessageArbitrary.map((message) => encodeStunMessage(message)),
  fc
    .tuple(fc.constantFrom(0x4000, 0x4001, 0x7fff), createBytesArbitrary(0, 40))
    .map(([channelNumber, payload]) => encodeChannelData(channelNumber, payload)),
);

export const malformedPacketArbitrary = fc.oneof(
  createBytesArbitrary(0, 64),
  wellFramedPacketArbitrary,
  createMessageArbitrary([messageIntegrity, fingerprint, AttributeType.username]).map((message) =>
    encodeStunMessage(message),
  ),
  // One byte replaced.
  fc.tuple(wellFramedPacketArbitrary, fc.nat(), fc.nat(255)).map(([packet, index, byte]) => {
    const mutatedPacket = Buffer.from(packet);
    mutatedPacket[index % packet.length] = byte;
    return mutatedPacket;
  }),
  // Truncated.
  fc
    .tuple(wellFramedPacketArbitrary, fc.nat())
    .map(([packet, length]) => packet.subarray(0, length % packet.length)),
);
