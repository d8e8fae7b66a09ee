/**
 * Each link has its own X25519 identity key, so that two links of one owner cannot be correlated.
 * The slug is a hash of that key: the address itself authenticates the owner to the caller.
 */
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import { SLUG_ALPHABET, SLUG_LENGTH } from '../links/address.ts';
import { deriveKey, hashWithLabel } from './derivation.ts';
import { x25519 } from './x25519.ts';

export interface KeyPair {
  secretKey: Uint8Array;
  publicKey: Uint8Array;
}

export function deriveLinkIdentity(deviceSecret: Uint8Array, linkId: string): KeyPair {
  const secretKey = deriveKey(`identity/${linkId}`, deviceSecret);
  return { secretKey, publicKey: x25519.getPublicKey(secretKey) };
}

export function deriveSlug(identityPublicKey: Uint8Array): string {
  const digest = hashWithLabel('slug', identityPublicKey).subarray(0, SLUG_LENGTH);
  return Array.from(digest, (byte) => SLUG_ALPHABET.charAt(byte % SLUG_ALPHABET.length)).join('');
}

/** Returns the base64 hash under which the server stores a link. */
export function hashSlug(slug: string): string {
  return base64.encode(hashWithLabel('slug-hash', utf8ToBytes(slug)));
}
