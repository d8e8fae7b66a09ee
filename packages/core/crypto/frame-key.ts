/** The AES key derivation of the phone's native frame cipher, which the browser must reproduce. */
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { encodeLabel } from './derivation.ts';

const HKDF_INFO_BYTES = 128;
const AES_KEY_BYTES = 16;

/** The native cipher takes this as `ratchetSalt`, and derives the AES key itself. */
export const FRAME_KEY_SALT: Uint8Array = encodeLabel('frames');

export function deriveFrameAesKey(frameKey: Uint8Array): Uint8Array<ArrayBuffer> {
  return hkdf(sha256, frameKey, FRAME_KEY_SALT, new Uint8Array(HKDF_INFO_BYTES), AES_KEY_BYTES);
}
