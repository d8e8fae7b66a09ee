import { LEAVE_REASONS } from '@call-link/core/protocol/signalling.ts';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { encodePayload, parsePayload } from './payload.ts';

test('every payload parses back to itself', () => {
  const anyPayload = fc.record({
    echoedTimestampMs: fc.nat(0xffffffff),
    control: fc.record({
      isAccepted: fc.boolean(),
      leaveReason: fc.constantFrom(null, ...LEAVE_REASONS),
    }),
    frames: fc.array(fc.uint8Array({ minLength: 60, maxLength: 60 }), { maxLength: 2 }),
  });
  fc.assert(
    fc.property(anyPayload, (payload) => {
      expect(parsePayload(encodePayload(payload))).toEqual(payload);
    }),
  );
});

test('malformed input gives null or a payload with exactly those bytes', () => {
  const anyBytes = fc
    .constantFrom(0, 4, 5, 6, 64, 65, 125)
    .chain((length) => fc.uint8Array({ minLength: length, maxLength: length, max: 15 }));
  fc.assert(
    fc.property(anyBytes, (bytes) => {
      const payload = parsePayload(bytes);
      expect([null, bytes]).toContainEqual(payload && encodePayload(payload));
    }),
  );
});
