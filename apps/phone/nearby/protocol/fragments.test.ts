import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createReassembler,
  MAX_MESSAGE_BYTES,
  MIN_PACKET_BYTES,
  splitMessage,
} from './fragments.ts';

const anyMessage = fc.uint8Array({ minLength: 1, maxLength: MAX_MESSAGE_BYTES, size: 'max' });
const anyPacketSize = fc.integer({ min: MIN_PACKET_BYTES, max: 200 });

function reassemblePackets(packets: Uint8Array[]) {
  const reassembler = createReassembler();
  return packets
    .map((packet) => reassembler.addPacket(packet))
    .filter((message) => message !== null);
}

test('no fragment exceeds the packet size', () => {
  fc.assert(
    fc.property(anyMessage, anyPacketSize, (message, maxPacketBytes) => {
      const sizes = splitMessage(message, maxPacketBytes).map((packet) => packet.length);
      expect(Math.max(...sizes)).toBeLessThanOrEqual(maxPacketBytes);
    }),
  );
});

test('fragments reassemble into their messages', () => {
  fc.assert(
    fc.property(
      fc.array(anyMessage, { maxLength: 3 }),
      anyPacketSize,
      (messages, maxPacketBytes) => {
        const packets = messages.flatMap((message) => splitMessage(message, maxPacketBytes));
        expect(reassemblePackets(packets)).toEqual(messages);
      },
    ),
  );
});

test.each([0, 1, 2])('the loss of fragment %i drops only its message', (lostIndex) => {
  const [damaged, intact] = [1, 2].map((byte) => new Uint8Array(50).fill(byte));
  const packets = [damaged, intact].flatMap((message) => splitMessage(message, 20));

  expect(reassemblePackets(packets.toSpliced(lostIndex, 1))).toEqual([intact]);
});

test.each([20, 1_000])('an oversized message in packets of %i bytes is dropped', (packetBytes) => {
  const packets = splitMessage(new Uint8Array(MAX_MESSAGE_BYTES + 1), packetBytes);
  expect(reassemblePackets(packets)).toEqual([]);
});

test('malformed input does not affect the next message', () => {
  const anyPackets = fc.array(fc.uint8Array({ maxLength: 200, size: 'max' }), { maxLength: 4 });
  const message = new Uint8Array(30).fill(7);
  fc.assert(
    fc.property(anyPackets, (garbage) => {
      expect(reassemblePackets([...garbage, ...splitMessage(message, 20)]).at(-1)).toEqual(message);
    }),
  );
});
