/**
 * Sliding-window rate limits that hold across processes. A row's key is an HMAC of its subject, so
 * it names no address, device or link.
 */
import { sql } from 'kysely';
import type { ServerContext } from '../context.ts';
import type { Queries } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import { computeKeyedHash } from '../keyed-hash.ts';

export interface RateLimitBucket {
  limit:
    | 'registrationsPerAddress'
    | 'callAttemptsPerCaller'
    | 'linkCreationsPerDevice'
    | 'absentLinkDeletionsPerDevice'
    | 'testRingsPerDevice';
  /** Whose events are counted. */
  subject: string;
}

function getBucketKey(secret: string, { limit, subject }: RateLimitBucket): string {
  return computeKeyedHash(secret, 'rate-limit', [limit, subject]);
}

/** Returns 0 if the next event would be admitted now. */
export async function getRetryAfterSec(
  { config, clock }: ServerContext,
  queries: Queries,
  bucket: RateLimitBucket,
): Promise<number> {
  const { count, windowSec } = config.limits[bucket.limit];
  const row = await queries
    .selectFrom('rate_limits')
    .select(sql<number | null>`event_times[${count}]`.as('oldest_event_at'))
    .where('key', '=', getBucketKey(config.secret, bucket))
    .executeTakeFirst();
  const admittedAt = (row?.oldest_event_at ?? 0) + windowSec * 1000;
  return Math.max(0, Math.ceil((admittedAt - clock.now()) / 1000));
}

/** Counts one event, or throws `rate-limited`. A refused event does not extend the wait. */
export async function consumeRateLimit(
  context: ServerContext,
  queries: Queries,
  bucket: RateLimitBucket,
): Promise<void> {
  const { count, windowSec } = context.config.limits[bucket.limit];
  const key = getBucketKey(context.config.secret, bucket);
  const nowMs = context.clock.now();
  const windowMs = windowSec * 1000;

  // One statement checks and counts under the row's lock, so concurrent events cannot overshoot.
  const { numAffectedRows } = await sql`
    insert into rate_limits as stored (key, event_times, expires_at)
    values (${key}, ${[nowMs]}, ${nowMs + windowMs})
    on conflict (key) do update
    set event_times = (excluded.event_times || stored.event_times)[1:${count}],
        expires_at = excluded.expires_at
    where coalesce(stored.event_times[${count}], 0) <= ${nowMs - windowMs}`.execute(queries);
  if (numAffectedRows) return;

  const retryAfterSec = await getRetryAfterSec(context, queries, bucket);
  throw new ApiError('rate-limited', { retryAfterSec: Math.max(1, retryAfterSec) });
}
