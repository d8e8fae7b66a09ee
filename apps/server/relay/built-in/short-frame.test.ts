import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hasShortFrame } from './short-frame.ts';

/** The sequence number, the timestamp and the SSRC. */
const FIELDS = '00'.repeat(10);

function createPacket(headerHex: string, bodyByteCount: number) {
  return Buffer.concat([Buffer.from(headerHex, 'hex'), Buffer.alloc(bodyByteCount)]);
}

test.each([
  ['a plain header', `806f${FIELDS}`],
  ['two CSRCs', `826f${FIELDS}0000000100000002`],
  ['a header extension', `906f${FIELDS}bede000100000000`],
])('the frame and the SRTP tag need 41 bytes after %s', (_name, headerHex) => {
  const results = [40, 41].map((count) => hasShortFrame(createPacket(headerHex, count), 0));
  expect(results).toEqual([true, false]);
});

test('a padded packet of any length may hold a short frame', () => {
  expect(hasShortFrame(createPacket(`a06f${FIELDS}`, 200), 0)).toBe(true);
});

test.each([
  ['an RTCP receiver report', '80c90001'],
  ['a DTLS alert', '15fefd'],
])('%s holds no frame', (_name, headerHex) => {
  expect(hasShortFrame(createPacket(headerHex, 18), 0)).toBe(false);
});

test('malformed input with an RTP header passes only with room for a frame', () => {
  const firstByte = fc.integer({ min: 0x80, max: 0xbf });
  fc.assert(
    fc.property(firstByte, fc.uint8Array({ maxLength: 100, size: 'max' }), (byte, rest) => {
      const packet = Buffer.from([byte, 0x6f, ...rest]);
      expect(hasShortFrame(packet, 0) || packet.length >= 53).toBe(true);
    }),
  );
});
