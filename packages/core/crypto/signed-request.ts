/** Request signatures. A device's Ed25519 public key is its only identity on the server. */
import { ed25519 } from '@noble/curves/ed25519.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import { deriveKey } from './derivation.ts';
import type { KeyPair } from './link-identity.ts';

/** The server refuses a request whose `timeMs` is further than this from its own clock. */
export const MAX_CLOCK_SKEW_MS = 60_000;

const NONCE_BYTES = 16;
const AUTHORIZATION_FORMAT =
  /^Device ([A-Za-z0-9+/]{43}=)\.(\d{1,15})\.([A-Za-z0-9+/]{22}==)\.([A-Za-z0-9+/]{86}==)$/;

export interface RequestContent {
  /** The host of the server's public URL, with its port unless that is the default. */
  host: string;
  method: string;
  path: string;
  body: string;
}

export interface RequestSignature {
  publicKey: Uint8Array;
  timeMs: number;
  nonce: Uint8Array;
  signature: Uint8Array;
}

export function deriveSigningKeyPair(deviceSecret: Uint8Array): KeyPair {
  const secretKey = deriveKey('signing', deviceSecret);
  return { secretKey, publicKey: ed25519.getPublicKey(secretKey) };
}

/** Returns the bytes that the signature covers. The server verifies them with `node:crypto`. */
export function encodeSignedContent(
  { host, method, path, body }: RequestContent,
  { timeMs, nonce }: Pick<RequestSignature, 'timeMs' | 'nonce'>,
): Uint8Array {
  const bodyHash = base64.encode(sha256(utf8ToBytes(body)));
  const lines = ['call-link/1/request', host, method, path, timeMs, base64.encode(nonce), bodyHash];
  return utf8ToBytes(lines.join('\n'));
}

/** Returns the value of the request's `Authorization` header. */
export function signRequest(content: RequestContent, keyPair: KeyPair, nowMs: number): string {
  const timeMs = Math.round(nowMs);
  const nonce = randomBytes(NONCE_BYTES);
  const signature = ed25519.sign(
    encodeSignedContent(content, { timeMs, nonce }),
    keyPair.secretKey,
  );
  return formatAuthorization({ publicKey: keyPair.publicKey, timeMs, nonce, signature });
}

export function formatAuthorization({
  publicKey,
  timeMs,
  nonce,
  signature,
}: RequestSignature): string {
  const fields = [base64.encode(publicKey), timeMs, base64.encode(nonce), base64.encode(signature)];
  return `Device ${fields.join('.')}`;
}

/** Returns null for a malformed `header`. It does not verify the signature. */
export function parseAuthorization(header: string): RequestSignature | null {
  const [, publicKey, timeMs, nonce, signature] = AUTHORIZATION_FORMAT.exec(header) ?? [];
  if (!publicKey || !timeMs || !nonce || !signature) return null;
  try {
    return {
      publicKey: base64.decode(publicKey),
      timeMs: Number(timeMs),
      nonce: base64.decode(nonce),
      signature: base64.decode(signature),
    };
  } catch {
    return null;
  }
}
