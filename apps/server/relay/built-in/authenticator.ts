/** STUN's long-term credential mechanism (RFC 8489, section 9.2), with no state per client. */
import { createHmac, randomBytes } from 'node:crypto';
import { deriveRelayPassword, parseRelayUsername, type RelayIdentity } from '../credentials.ts';
import {
  AttributeType,
  ErrorCode,
  type StunAttribute,
  type TransportAddress,
} from '../stun/attributes.ts';
import {
  deriveLongTermKey,
  findAttribute,
  verifyIntegrity,
  type ParsedStunMessage,
} from '../stun/message.ts';

// The realm and the nonce are short so that a challenge is barely larger than its request.
const REALM = 'call';
const NONCE_CHARACTERS = 12;
/** A nonce is valid in the period in which it was issued, and in the next. */
const NONCE_PERIOD_MS = 30 * 60_000;

/** Credentials whose password has been verified. They may have expired. */
export interface Credentials extends RelayIdentity {
  username: string;
  /** The key of MESSAGE-INTEGRITY. */
  key: Buffer;
}

type Authentication =
  { outcome: 'verified'; credentials: Credentials } | { outcome: 'refused'; errorCode: number };

export interface Authenticator {
  authenticateRequest(request: ParsedStunMessage, client: TransportAddress): Authentication;
  /** Returns the REALM and NONCE attributes that `client` needs to sign a request. */
  createChallenge(client: TransportAddress): StunAttribute[];
}

export function createAuthenticator(options: {
  secret: string;
  getMonotonicMs: () => number;
}): Authenticator {
  const { secret, getMonotonicMs } = options;
  const nonceKey = randomBytes(32);

  /** Bound to the client's address, so a signed request proves that its source is not spoofed. */
  function computeNonce(client: TransportAddress, periodOffset: 0 | -1): string {
    const period = Math.floor(getMonotonicMs() / NONCE_PERIOD_MS) + periodOffset;
    return createHmac('sha256', nonceKey)
      .update(`${period}:${client.port}:`)
      .update(client.ip)
      .digest('base64url')
      .slice(0, NONCE_CHARACTERS);
  }

  function verifyCredentials(request: ParsedStunMessage): Credentials | null {
    const username = findAttribute(request, AttributeType.username)?.toString() ?? '';
    const identity = parseRelayUsername(username);
    if (!identity) return null;
    const key = deriveLongTermKey(username, REALM, deriveRelayPassword(secret, username));
    return verifyIntegrity(request, key) ? { ...identity, username, key } : null;
  }

  return {
    authenticateRequest(request, client) {
      if (!request.integrity) return { outcome: 'refused', errorCode: ErrorCode.unauthenticated };

      const nonce = findAttribute(request, AttributeType.nonce)?.toString();
      if (nonce !== computeNonce(client, 0) && nonce !== computeNonce(client, -1)) {
        return { outcome: 'refused', errorCode: ErrorCode.staleNonce };
      }
      const credentials = verifyCredentials(request);
      if (!credentials) return { outcome: 'refused', errorCode: ErrorCode.unauthenticated };
      return { outcome: 'verified', credentials };
    },
    createChallenge: (client) => [
      { type: AttributeType.realm, value: Buffer.from(REALM) },
      { type: AttributeType.nonce, value: Buffer.from(computeNonce(client, 0)) },
    ],
  };
}
