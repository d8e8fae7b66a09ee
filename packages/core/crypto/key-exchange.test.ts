import { x25519 } from '@noble/curves/ed25519.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import { describe, expect, it } from 'vitest';
import vectors from './call-vectors.json';
import { createCallerKeyExchange, createOwnerKeyExchange } from './key-exchange.ts';
import { deriveLinkIdentity, deriveSlug, hashSlug } from './link-identity.ts';
import { SAFETY_EMOJI } from './safety-code.ts';

type Vector = (typeof vectors.exchanges)[number];

function createKeyPair(secretHex: string) {
  const secretKey = hexToBytes(secretHex);
  return { secretKey, publicKey: x25519.getPublicKey(secretKey) };
}

const deriveIdentity = (vector: Vector) =>
  deriveLinkIdentity(hexToBytes(vector.deviceSecret), vector.linkId);

function createCaller({ slug, callerSecrets }: Vector) {
  return createCallerKeyExchange(slug, [
    createKeyPair(callerSecrets[0]),
    createKeyPair(callerSecrets[1]),
  ]);
}

function getKeyCommitment({ callerPublic, commitment }: Vector) {
  return {
    callerKey: base64.encode(hexToBytes(callerPublic).subarray(0, 32)),
    commitment: base64.encode(hexToBytes(commitment)),
  };
}

function createOwner(vector: Vector, keyCommitment = getKeyCommitment(vector)) {
  return createOwnerKeyExchange(
    deriveIdentity(vector),
    keyCommitment,
    createKeyPair(vector.ownerSecrets[1]),
  );
}

describe.each(vectors.exchanges)('exchange vector %#', (vector) => {
  const safetyCode = vector.codeIndexes.map((index) => SAFETY_EMOJI[index]).join('');
  const decodeKeys = (sendHex: string, receiveHex: string) => ({
    send: hexToBytes(sendHex),
    receive: hexToBytes(receiveHex),
  });

  it('derives the slug', () => {
    expect(deriveSlug(deriveIdentity(vector).publicKey)).toBe(vector.slug);
  });

  it('produces the three messages', () => {
    expect(createCaller(vector).keyCommitment).toEqual(getKeyCommitment(vector));
    expect(bytesToHex(createOwner(vector).publicKeys)).toBe(vector.ownerPublic);
    expect(bytesToHex(createCaller(vector).publicKeys)).toBe(vector.callerPublic);
  });

  it("derives the caller's keys and safety code", () => {
    expect(createCaller(vector).deriveSessionKeys(hexToBytes(vector.ownerPublic))).toEqual({
      frames: decodeKeys(vector.callerFrameKey, vector.ownerFrameKey),
      signals: decodeKeys(vector.callerSignalKey, vector.ownerSignalKey),
      safetyCode,
    });
  });

  it("derives the owner's keys and safety code", () => {
    expect(createOwner(vector).deriveSessionKeys(hexToBytes(vector.callerPublic))).toEqual({
      frames: decodeKeys(vector.ownerFrameKey, vector.callerFrameKey),
      signals: decodeKeys(vector.ownerSignalKey, vector.callerSignalKey),
      safetyCode,
    });
  });
});

describe('verification', () => {
  const [vector, otherVector] = vectors.exchanges;

  it.each(vectors.ownerRejects)('the owner refuses vector %#: $why', (rejected) => {
    const owner = createOwner({ ...vector, ...rejected });
    expect(() => owner.deriveSessionKeys(hexToBytes(rejected.callerPublic))).toThrow();
  });

  it.each(vectors.callerRejects)('the caller refuses vector %#: $why', ({ ownerPublic }) => {
    expect(() => createCaller(vector).deriveSessionKeys(hexToBytes(ownerPublic))).toThrow();
  });

  it("the owner refuses keys that differ from the push's callerKey", () => {
    const { callerKey } = getKeyCommitment(otherVector);
    const owner = createOwner(vector, { ...getKeyCommitment(vector), callerKey });
    expect(() => owner.deriveSessionKeys(hexToBytes(vector.callerPublic))).toThrow('commitment');
  });
});

it('keeps the slug hash under which printed links are stored', () => {
  expect(hashSlug('E6HHDQeCC0nNS2tJen9vOq')).toBe('lS/LIAjrVp17hea2EcCPPAbp6oNp4lbMrzl1FBu5jk4=');
});
