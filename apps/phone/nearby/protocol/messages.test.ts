import { LEAVE_REASONS } from '@call-link/core/protocol/signalling.ts';
import { base64, hex } from '@scure/base';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_MESSAGE_BYTES } from './fragments.ts';
import { encodeMessage, parseMessage, type Message } from './messages.ts';

const anyBytes = (length: number) => fc.uint8Array({ minLength: length, maxLength: length });
const sessionId = anyBytes(8).map(hex.encode);
const peerId = anyBytes(6).map(hex.encode);
const key = anyBytes(32).map(base64.encode);
const LONGEST_NICKNAME = `${'語'.repeat(16)}ab`;

const anyMessage: fc.Arbitrary<Message> = fc.oneof(
  fc.record({
    type: fc.constant('invite'),
    sessionId,
    recipientId: peerId,
    keyCommitment: fc.record({ callerKey: key, commitment: key }),
    sender: fc.record({ id: peerId, nickname: fc.constantFrom('B', LONGEST_NICKNAME) }),
  }),
  fc.record({ type: fc.constant('keys'), sessionId, publicKeys: anyBytes(64) }),
  fc.record({ type: fc.constant('leave'), sessionId, reason: fc.constantFrom(...LEAVE_REASONS) }),
  fc.record({
    type: fc.constant('encrypted'),
    timestampMs: fc.nat(0xffffffff),
    ciphertext: fc.uint8Array({ minLength: 1, maxLength: 141 }),
  }),
);

test('every message parses back to itself', () => {
  fc.assert(
    fc.property(anyMessage, (message) => {
      expect(parseMessage(encodeMessage(message))).toEqual(message);
    }),
  );
});

test('every message fits the size limit', () => {
  fc.assert(
    fc.property(anyMessage, (message) => {
      expect(encodeMessage(message).length).toBeLessThanOrEqual(MAX_MESSAGE_BYTES);
    }),
  );
});

test('the wire format is the documented one', () => {
  const messages: Message[] = [
    { type: 'leave', sessionId: '1122334455667788', reason: 'busy' },
    { type: 'encrypted', timestampMs: 258, ciphertext: Uint8Array.of(0xee) },
  ];
  expect(messages.map((message) => hex.encode(encodeMessage(message)))).toEqual([
    '03112233445566778801',
    '0400000102ee',
  ]);
});

test('malformed input gives null or a well-formed message', () => {
  const garbage = fc.uint8Array({ maxLength: 200, size: 'max' });
  const damagedMessage = fc
    .tuple(anyMessage, fc.nat(150), fc.nat(70), fc.uint8Array({ maxLength: 3 }))
    .map(([message, offset, removedCount, inserted]) =>
      Uint8Array.from([...encodeMessage(message)].toSpliced(offset, removedCount, ...inserted)),
    );
  fc.assert(
    fc.property(fc.oneof(garbage, damagedMessage), (bytes) => {
      const message = parseMessage(bytes);
      expect(message && parseMessage(encodeMessage(message))).toEqual(message);
    }),
  );
});

test.each([
  ['no bytes', ''],
  ['an unknown type', '05'],
  ['an invitation without a beacon', `01${'00'.repeat(78)}`],
  ['63 bytes of keys', `02${'00'.repeat(8 + 63)}`],
  ['65 bytes of keys', `02${'00'.repeat(8 + 65)}`],
  ['an unknown leave reason', `03${'00'.repeat(8)}03`],
  ['a truncated timestamp', '040000'],
])('drops a message with %s', (_name, bytes) => {
  expect(parseMessage(hex.decode(bytes))).toBeNull();
});
