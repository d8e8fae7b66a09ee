/** Domain-separated hashing and key derivation. Changing a label invalidates every printed link. */
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

export const KEY_BYTES = 32;

export function encodeLabel(name: string): Uint8Array {
  return utf8ToBytes(`call-link/1/${name}`);
}

export function hashWithLabel(name: string, ...parts: Uint8Array[]): Uint8Array {
  return sha256(concatBytes(encodeLabel(name), ...parts));
}

export function deriveKey(name: string, secret: Uint8Array, salt?: Uint8Array): Uint8Array {
  return hkdf(sha256, secret, salt, encodeLabel(name), KEY_BYTES);
}
