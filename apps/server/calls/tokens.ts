/**
 * A token is `callId.HMAC`, for one call and one scope. Nothing stores it: the call's row decides
 * what it is still good for, so it dies with the call.
 */
import { timingSafeEqual } from 'node:crypto';
import type { Role } from '@call-link/core/protocol/signalling.ts';
import { computeKeyedHash } from '../keyed-hash.ts';

type TokenScope = Role | 'follow-up';

export function issueToken(secret: string, callId: string, scope: TokenScope): string {
  return `${callId}.${computeKeyedHash(secret, 'token', [callId, scope])}`;
}

/** Returns the id of the token's call, or null if `token` was not issued for `scope`. */
export function verifyToken(secret: string, token: string, scope: TokenScope): string | null {
  const [callId = ''] = token.split('.');
  const actual = Buffer.from(token);
  const expected = Buffer.from(issueToken(secret, callId, scope));
  return actual.length === expected.length && timingSafeEqual(actual, expected) ? callId : null;
}
