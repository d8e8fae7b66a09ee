import { createHmac } from 'node:crypto';

type HashPurpose = 'token' | 'fingerprint' | 'rate-limit';

/** Returns the base64url HMAC-SHA-256 of `fields`, none of which may contain a line feed. */
export function computeKeyedHash(secret: string, purpose: HashPurpose, fields: string[]): string {
  return createHmac('sha256', secret)
    .update([purpose, ...fields].join('\n'))
    .digest('base64url');
}
