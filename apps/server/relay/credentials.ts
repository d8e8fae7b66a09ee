/** Time-limited TURN credentials, in the format of coturn's `use-auth-secret`. */
import { createHmac } from 'node:crypto';
import type { RelayAccess, Role } from '@call-link/core/protocol/signalling.ts';

/** Credentials only open an allocation. An open one is refreshed past this limit. */
export const CREDENTIAL_LIFETIME_SEC = 120;

const USERNAME_PATTERN = /^(\d{1,12}):([\w-]{1,64})\.(caller|owner)$/;

/** What a username states. It is trustworthy only once the password has been verified. */
export interface RelayIdentity {
  callId: string;
  role: Role;
  expiresAtMs: number;
}

export function parseRelayUsername(username: string): RelayIdentity | null {
  const [, expirySec, callId, role] = USERNAME_PATTERN.exec(username) ?? [];
  if (!callId) return null;
  return { callId, role: role as Role, expiresAtMs: Number(expirySec) * 1000 };
}

export function deriveRelayPassword(secret: string, username: string): string {
  return createHmac('sha1', secret).update(username).digest('base64');
}

export function createRelayAccess(options: {
  urls: string[];
  secret: string;
  callId: string;
  role: Role;
  nowMs: number;
}): RelayAccess {
  const { urls, secret, callId, role, nowMs } = options;
  const expirySec = Math.floor(nowMs / 1000) + CREDENTIAL_LIFETIME_SEC;
  const username = `${expirySec}:${callId}.${role}`;
  return { urls, username, credential: deriveRelayPassword(secret, username) };
}
