/**
 * The key exchange of one call. Each side contributes two X25519 keys, and the caller commits to
 * its pair before it sees the owner's, as in ZRTP. Without the commitment, a man-in-the-middle
 * could search for keys that give both sides the same 30-bit safety code.
 *
 *   caller -> owner   C1, SHA-256(C1 | C2)    in the ring
 *   owner  -> caller  I | E                   the caller checks I against the slug
 *   caller -> owner   C1 | C2                 the owner checks the commitment
 */
import { concatBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import type { Role } from '../protocol/signalling.ts';
import { deriveKey, hashWithLabel, KEY_BYTES } from './derivation.ts';
import { deriveSlug, type KeyPair } from './link-identity.ts';
import { deriveSafetyCode } from './safety-code.ts';
import { x25519 } from './x25519.ts';

export interface DirectionalKeys {
  send: Uint8Array;
  receive: Uint8Array;
}

export interface SessionKeys {
  frames: DirectionalKeys;
  signals: DirectionalKeys;
  safetyCode: string;
}

/** The caller's first message, in base64. */
export interface KeyCommitment {
  callerKey: string;
  commitment: string;
}

export interface KeyExchange {
  role: Role;
  /** This side's two public keys, 64 bytes. */
  publicKeys: Uint8Array;
  /** Throws if `peerKeys` fails verification or contains a low-order point. */
  deriveSessionKeys(peerKeys: Uint8Array): SessionKeys;
}

export interface CallerKeyExchange extends KeyExchange {
  keyCommitment: KeyCommitment;
}

type KeyPairs = readonly [KeyPair, KeyPair];

function computeKeyCommitment(callerKeys: Uint8Array): KeyCommitment {
  return {
    callerKey: base64.encode(callerKeys.subarray(0, KEY_BYTES)),
    commitment: base64.encode(hashWithLabel('commitment', callerKeys)),
  };
}

function createKeyExchange(
  role: Role,
  [firstPair, secondPair]: KeyPairs,
  verifyPeerKeys: (peerKeys: Uint8Array) => void,
): KeyExchange {
  const publicKeys = concatBytes(firstPair.publicKey, secondPair.publicKey);
  const peerRole: Role = role === 'caller' ? 'owner' : 'caller';

  function deriveSessionKeys(peerKeys: Uint8Array): SessionKeys {
    if (peerKeys.length !== 2 * KEY_BYTES) {
      throw new Error(`peerKeys has ${peerKeys.length} bytes, expected ${2 * KEY_BYTES}`);
    }
    verifyPeerKeys(peerKeys);

    const sharedSecret = concatBytes(
      x25519.getSharedSecret(firstPair.secretKey, peerKeys.subarray(0, KEY_BYTES)),
      x25519.getSharedSecret(secondPair.secretKey, peerKeys.subarray(KEY_BYTES)),
    );
    const callerKeys = role === 'caller' ? publicKeys : peerKeys;
    const ownerKeys = role === 'caller' ? peerKeys : publicKeys;
    const transcript = hashWithLabel('transcript', callerKeys, ownerKeys);
    const deriveDirectionalKeys = (purpose: string): DirectionalKeys => ({
      send: deriveKey(`${purpose}/${role}`, sharedSecret, transcript),
      receive: deriveKey(`${purpose}/${peerRole}`, sharedSecret, transcript),
    });

    return {
      frames: deriveDirectionalKeys('frames'),
      signals: deriveDirectionalKeys('signals'),
      safetyCode: deriveSafetyCode(callerKeys, ownerKeys),
    };
  }

  return { role, publicKeys, deriveSessionKeys };
}

/** `slug` is null in Nearby Talk, where only the safety code authenticates the other side. */
export function createCallerKeyExchange(
  slug: string | null,
  keyPairs: KeyPairs = [x25519.keygen(), x25519.keygen()],
): CallerKeyExchange {
  const keyExchange = createKeyExchange('caller', keyPairs, (ownerKeys) => {
    if (slug !== null && deriveSlug(ownerKeys.subarray(0, KEY_BYTES)) !== slug) {
      throw new Error('The identity key in peerKeys does not hash to the slug');
    }
  });
  return { ...keyExchange, keyCommitment: computeKeyCommitment(keyExchange.publicKeys) };
}

export function createOwnerKeyExchange(
  identity: KeyPair,
  expected: KeyCommitment,
  ephemeralPair: KeyPair = x25519.keygen(),
): KeyExchange {
  return createKeyExchange('owner', [identity, ephemeralPair], (callerKeys) => {
    const actual = computeKeyCommitment(callerKeys);
    if (actual.commitment !== expected.commitment || actual.callerKey !== expected.callerKey) {
      throw new Error('peerKeys does not match the commitment in the ring');
    }
  });
}
