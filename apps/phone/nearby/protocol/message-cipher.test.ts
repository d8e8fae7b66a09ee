import { createDecipheriv } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createMessageCipher, REPLAY_WINDOW_SIZE } from './message-cipher.ts';

const [SEND_KEY, RECEIVE_KEY] = [1, 2].map((byte) => new Uint8Array(32).fill(byte));
const PLAINTEXT = Uint8Array.of(1, 2, 3);

function createCiphers() {
  return {
    sender: createMessageCipher({ send: SEND_KEY, receive: RECEIVE_KEY }),
    receiver: createMessageCipher({ send: RECEIVE_KEY, receive: SEND_KEY }),
  };
}

test('OpenSSL decrypts a message, with its timestamp as the nonce', () => {
  const { ciphertext } = createCiphers().sender.encrypt(PLAINTEXT, 0x0102);

  const nonce = Buffer.from('000000000000000000000102', 'hex');
  const decipher = createDecipheriv('chacha20-poly1305', SEND_KEY, nonce, { authTagLength: 16 });
  decipher.setAuthTag(ciphertext.subarray(-16));
  const plaintext = [...decipher.update(ciphertext.subarray(0, -16)), ...decipher.final()];
  expect(plaintext).toEqual([...PLAINTEXT]);
});

test('no nonce repeats, whatever the clock does', () => {
  fc.assert(
    fc.property(fc.array(fc.double({ min: 0, max: 5, noNaN: true })), (timesMs) => {
      const { sender } = createCiphers();
      const timestamps = timesMs.map((nowMs) => sender.encrypt(PLAINTEXT, nowMs).timestampMs);
      expect(new Set(timestamps).size).toBe(timesMs.length);
    }),
  );
});

test('rejects a message with any one bit changed', () => {
  const { sender, receiver } = createCiphers();
  const message = sender.encrypt(PLAINTEXT, 1);

  for (let bitIndex = 0; bitIndex < 8 * message.ciphertext.length; bitIndex += 1) {
    const ciphertext = message.ciphertext.slice();
    ciphertext[bitIndex >> 3] ^= 1 << (bitIndex & 7);
    expect(receiver.decrypt({ ...message, ciphertext })).toBeNull();
  }
});

test('rejects a message that is reflected to its sender', () => {
  const { sender } = createCiphers();
  expect(sender.decrypt(sender.encrypt(PLAINTEXT, 1))).toBeNull();
});

test('forged timestamps do not advance the replay window', () => {
  const { sender, receiver } = createCiphers();
  const message = sender.encrypt(PLAINTEXT, 1);
  for (let timestampMs = 2; timestampMs < 200; timestampMs += 1) {
    receiver.decrypt({ ...message, timestampMs });
  }

  expect(receiver.decrypt(message)).toEqual(PLAINTEXT);
});

test('accepts reordered messages within the replay window', () => {
  const { sender, receiver } = createCiphers();
  const messages = Array.from({ length: REPLAY_WINDOW_SIZE }, () => sender.encrypt(PLAINTEXT, 0));

  expect(messages.reverse().map(receiver.decrypt)).not.toContain(null);
});

test('rejects every replay, inside and below the replay window', () => {
  const { sender, receiver } = createCiphers();
  const messages = Array.from({ length: 3 * REPLAY_WINDOW_SIZE }, () =>
    sender.encrypt(PLAINTEXT, 0),
  );
  expect(messages.map(receiver.decrypt)).not.toContain(null);

  expect(messages.filter(receiver.decrypt)).toEqual([]);
});
