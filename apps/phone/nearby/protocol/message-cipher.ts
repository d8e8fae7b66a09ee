/** ChaCha20-Poly1305 under one key per direction, with replay protection. */
import type { DirectionalKeys } from '@call-link/core/crypto/key-exchange.ts';
import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { concatBytes } from '@noble/hashes/utils.js';
import type { EncryptedMessage } from './messages.ts';
import { encodeUint32 } from './uint32.ts';

/** How many newer messages may overtake one, as they do when two radios are in use. */
export const REPLAY_WINDOW_SIZE = 64;

const NONCE_PADDING = new Uint8Array(8);

export interface MessageCipher {
  /** The message's timestamp is `nowMs`, raised if necessary so that no nonce repeats. */
  encrypt(plaintext: Uint8Array, nowMs: number): EncryptedMessage;
  /** Returns null if `message` is forged, replayed or older than the replay window. */
  decrypt(message: EncryptedMessage): Uint8Array | null;
}

function createNonce(timestampMs: number): Uint8Array {
  return concatBytes(NONCE_PADDING, encodeUint32(timestampMs));
}

function tryDecrypt(key: Uint8Array, message: EncryptedMessage): Uint8Array | null {
  try {
    return chacha20poly1305(key, createNonce(message.timestampMs)).decrypt(message.ciphertext);
  } catch {
    return null;
  }
}

export function createMessageCipher(keys: DirectionalKeys): MessageCipher {
  let lastSentTimestampMs = 0;
  /** The highest timestamps received. Anything below all of them counts as a replay. */
  const replayWindow = new Set([0]);

  return {
    encrypt: (plaintext, nowMs) => {
      const timestampMs = Math.max(Math.floor(nowMs), lastSentTimestampMs + 1);
      lastSentTimestampMs = timestampMs;
      const ciphertext = chacha20poly1305(keys.send, createNonce(timestampMs)).encrypt(plaintext);
      return { type: 'encrypted', timestampMs, ciphertext };
    },

    decrypt: (message) => {
      const { timestampMs } = message;
      const oldestTimestampMs = Math.min(...replayWindow);
      if (timestampMs < oldestTimestampMs || replayWindow.has(timestampMs)) return null;

      const plaintext = tryDecrypt(keys.receive, message);
      if (!plaintext) return null;
      replayWindow.add(timestampMs);
      if (replayWindow.size > REPLAY_WINDOW_SIZE) replayWindow.delete(oldestTimestampMs);
      return plaintext;
    },
  };
}
