import { diffieHellman, generateKeyPairSync } from 'node:crypto';
import { x25519 as referenceX25519 } from '@noble/curves/ed25519.js';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { x25519 } from './x25519.ts';

describe('x25519', () => {
  it("derives the same public key as noble's own instance", () => {
    fc.assert(
      fc.property(fc.uint8Array({ minLength: 32, maxLength: 32 }), (secretKey) => {
        expect(x25519.getPublicKey(secretKey)).toEqual(referenceX25519.getPublicKey(secretKey));
      }),
    );
  });

  it('derives the same shared secret as OpenSSL', () => {
    const { privateKey } = generateKeyPairSync('x25519');
    const { publicKey } = generateKeyPairSync('x25519');
    const sharedSecret = x25519.getSharedSecret(
      Buffer.from(privateKey.export({ format: 'jwk' }).d!, 'base64url'),
      Buffer.from(publicKey.export({ format: 'jwk' }).x!, 'base64url'),
    );
    expect(Buffer.from(sharedSecret)).toEqual(diffieHellman({ privateKey, publicKey }));
  });
});
