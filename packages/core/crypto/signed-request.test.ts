import { ed25519 } from '@noble/curves/ed25519.js';
import { base64 } from '@scure/base';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  deriveSigningKeyPair,
  encodeSignedContent,
  parseAuthorization,
  signRequest,
} from './signed-request.ts';

const keyPair = deriveSigningKeyPair(new Uint8Array(32).fill(7));
const content = { host: 'call.example', method: 'POST', path: '/v1/device/sync', body: '{}' };
const header = signRequest(content, keyPair, 1_800_000_000_000);

function verifyWithChange(change: object) {
  const request = { ...content, ...parseAuthorization(header)!, ...change };
  return ed25519.verify(
    request.signature,
    encodeSignedContent(request, request),
    request.publicKey,
  );
}

describe('a signed request', () => {
  it('verifies unchanged', () => {
    expect(verifyWithChange({})).toBe(true);
  });

  it.each([
    { host: 'other.example' },
    { method: 'PUT' },
    { path: '/v1/device/delete' },
    { body: '{ }' },
    { timeMs: 1_800_000_000_001 },
    { nonce: new Uint8Array(16) },
  ])('fails verification with the change %j', (change) => {
    expect(verifyWithChange(change)).toBe(false);
  });

  it('has a new nonce each time', () => {
    const repeatedHeader = signRequest(content, keyPair, 1_800_000_000_000);
    expect(parseAuthorization(repeatedHeader)!.nonce).not.toEqual(
      parseAuthorization(header)!.nonce,
    );
  });

  it('keeps the public key under which a stored device secret is registered', () => {
    expect(base64.encode(keyPair.publicKey)).toBe('AsASX+jffo46Ji5pKDBEWUyxfUNJIjL2LmsUfzsdLFw=');
  });
});

describe('parseAuthorization', () => {
  it.each(['', 'Device', 'Bearer abc', `${header}.extra`])('refuses header %#', (malformed) => {
    expect(parseAuthorization(malformed)).toBeNull();
  });

  it('turns malformed input into null or fields of the right lengths', () => {
    fc.assert(
      fc.property(fc.nat(header.length), fc.string({ maxLength: 2 }), (offset, text) => {
        const parsed = parseAuthorization(
          header.slice(0, offset) + text + header.slice(offset + 1),
        );
        if (!parsed) return true;
        return (
          parsed.publicKey.length === 32 &&
          parsed.nonce.length === 16 &&
          parsed.signature.length === 64
        );
      }),
    );
  });
});
