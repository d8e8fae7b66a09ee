import fc from 'fast-check';
import { expect, test } from 'vitest';
import { validateNickname } from '../../device/nickname.ts';
import { createLocalPeer, encodeBeacon, parseBeacon } from './beacon.ts';

const PEER_ID = '0123456789ab';
const parseNickname = (nickname: string) => parseBeacon(`1${PEER_ID}${nickname}`)?.nickname ?? null;

test.each(['Swift Otter 42', '<b>Zoë</b>', 'مریم', '👩‍👩‍👧'])('keeps the nickname %s', (nickname) => {
  const peer = createLocalPeer(nickname);
  expect(parseBeacon(encodeBeacon(peer))).toEqual({ id: peer.id, nickname });
});

test('truncates a nickname that exceeds the beacon, between code points', () => {
  expect(createLocalPeer('🦊'.repeat(20)).nickname).toBe(`${'🦊'.repeat(11)}…`);
});

test('every nickname that a user can save gives a beacon that parses', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 20, size: 'max' }), (text) => {
      const result = validateNickname(text);
      fc.pre(result.isValid);
      expect(parseBeacon(encodeBeacon(createLocalPeer(result.value)))).not.toBeNull();
    }),
  );
});

test.each([
  ['a directional override', 'Bob\u202Egnp', 'Bobgnp'],
  ['control characters', 'B\u0000o\u001Bb', 'Bob'],
  ['stacked marks', `B${'\u0336'.repeat(18)}`, `B${'\u0336'.repeat(4)}`],
])('removes %s from a nickname', (_name, nickname, expected) => {
  expect(parseNickname(nickname)).toBe(expected);
});

test.each([
  ['empty', ''],
  ['invisible', '\u200B\u3164 '],
  ['two lines', 'Bob\nAccept'],
  ['21 characters', 'x'.repeat(21)],
  ['a megabyte', 'x'.repeat(1e6)],
])('drops a nickname that is %s', (_name, nickname) => {
  expect(parseNickname(nickname)).toBeNull();
});

test('drops a beacon of another protocol version', () => {
  expect(parseBeacon(`2${PEER_ID}Bob`)).toBeNull();
});

test('malformed input gives null or one short, printable line', () => {
  const codeUnit = fc.oneof(fc.nat(0xff), fc.nat(0xffff)).map((code) => String.fromCharCode(code));
  fc.assert(
    fc.property(fc.string({ unit: codeUnit, maxLength: 30, size: 'max' }), (text) => {
      expect(parseNickname(text) ?? 'dropped').toMatch(/^[^\p{Cc}\p{Cs}]{1,20}$/u);
    }),
  );
});
