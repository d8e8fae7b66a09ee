/** Decides what an attempt on a link would meet. It reads, and changes nothing. */
import { getLinkStatus } from '@call-link/core/links/status.ts';
import type { ServerLink } from '@call-link/core/protocol/api.ts';
import { sql } from 'kysely';
import type { ServerContext } from '../context.ts';
import { compileStatement, type GetPlaceholder } from '../database/statement.ts';
import type { RateLimitBucket } from '../limits/shared-rate-limit.ts';
import { SERVER_LINK_COLUMNS } from '../links/read-links.ts';
import { findPushTarget, RECIPIENT_COLUMNS, type PushRecipient } from '../push/delivery.ts';

/** A live link with its device, as one query read them. */
export interface CallTarget extends ServerLink, PushRecipient {
  name: string;
  version: number;
  isLineBusy: boolean;
  pendingRecordCount: number;
}

export type Admission =
  'ring' | 'paused' | 'too-many-records' | 'quiet' | 'busy' | 'stale-device' | 'no-relay';

const selectCallTarget = compileStatement(
  (builder, param: GetPlaceholder<{ slugHash: string; nowMs: number }>) =>
    builder
      .selectFrom('links')
      .innerJoin('devices', 'devices.id', 'links.device_id')
      .select([...SERVER_LINK_COLUMNS, 'links.name', 'links.version', ...RECIPIENT_COLUMNS])
      .select([
        sql<boolean>`exists (
        select from calls where calls.device_id = devices.id and ended_at is null
      )`.as('isLineBusy'),
        sql<number>`(
        select count(*) from calls where calls.link_id = links.id and is_record_pending
      )`.as('pendingRecordCount'),
      ])
      .where('links.slug_hash', '=', param('slugHash'))
      .where('links.expires_at', '>', param('nowMs')),
);

/** Returns undefined for an unknown, deleted or expired link. */
export async function findCallTarget(
  { database, clock }: ServerContext,
  slugHash: string,
): Promise<CallTarget | undefined> {
  const [target] = await selectCallTarget(database, { slugHash, nowMs: clock.now() });
  return target;
}

export function getAttemptBucket(linkId: string, callerFingerprint: string): RateLimitBucket {
  return { limit: 'callAttemptsPerCaller', subject: `${linkId} ${callerFingerprint}` };
}

/** The steps that follow the check for an inactive link and the rate limit, in order. */
export function decideAdmission(
  { clock, config, relayRegistry }: ServerContext,
  target: CallTarget,
): Admission {
  const status = getLinkStatus(target, clock.now());
  if (status === 'paused') return 'paused';
  if (target.pendingRecordCount >= config.limits.maxPendingRecordsPerLink)
    return 'too-many-records';
  if (status === 'quiet') return 'quiet';
  if (target.isLineBusy) return 'busy';
  if (!findPushTarget(target, 'ring')) return 'stale-device';
  return relayRegistry.pickRelay() ? 'ring' : 'no-relay';
}
