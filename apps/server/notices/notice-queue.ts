/**
 * The `notice_due_at` column of `calls` and of `links` is a queue. A process claims a due row by
 * moving that time into the future, so one process sends each notice, and another takes over if it
 * dies. The repeat that this can cause replaces the first notice, since both have one `collapseId`.
 */
import type { Notice } from '@call-link/core/protocol/push.ts';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../context.ts';
import { deliverNotice, type PushRecipient } from '../push/delivery.ts';

const BATCH_ROW_COUNT = 200;
const CLAIM_TIMEOUT_MS = 60_000;
const MIN_RETRY_DELAY_MS = 30_000;

type NoticeTable = 'calls' | 'links';

export interface Claim {
  nowMs: number;
  /** The value of `notice_due_at` that marks the rows of this claim. */
  claimedUntil: number;
  /** Selects and locks one batch of due rows. */
  isInBatch: RawBuilder<boolean>;
}

export interface ClaimedNotice {
  rowId: string;
  recipient: PushRecipient;
  /** Null when the notice is out of date. */
  notice: Notice | null;
  /** When the row's following notice is due. */
  nextDueAt: number | null;
}

/** Returns the row's new `notice_due_at`. */
async function sendNotice(
  context: ServerContext,
  { recipient, notice, nextDueAt }: ClaimedNotice,
): Promise<number | null> {
  if (!notice) return nextDueAt;
  const result = await deliverNotice(context, recipient, notice);
  if (result.status !== 'unavailable') return nextDueAt;
  return context.clock.now() + Math.max(MIN_RETRY_DELAY_MS, Math.ceil(result.retryAfterMs ?? 0));
}

export async function drainNoticeQueue(
  context: ServerContext,
  tableName: NoticeTable,
  claimNotices: (claim: Claim) => Promise<ClaimedNotice[]>,
): Promise<void> {
  const table = sql.table(tableName);
  let batch: ClaimedNotice[];
  do {
    const nowMs = context.clock.now();
    const claimedUntil = nowMs + CLAIM_TIMEOUT_MS;
    const isInBatch = sql<boolean>`${table}.id = any(array(
      select id from ${table} where notice_due_at <= ${nowMs}
      order by notice_due_at limit ${BATCH_ROW_COUNT} for no key update skip locked
    ))`;
    batch = await claimNotices({ nowMs, claimedUntil, isInBatch });
    if (batch.length === 0) return;

    const rowIds = batch.map(({ rowId }) => rowId);
    const dueTimes = await Promise.all(batch.map((claimed) => sendNotice(context, claimed)));
    // A note or a changed expiry has overwritten `claimedUntil` with its own due time, which stays.
    await sql`
      update ${table} set notice_due_at = sent.due_at
      from unnest(${rowIds}::uuid[], ${dueTimes}::bigint[]) as sent (id, due_at)
      where ${table}.id = sent.id and notice_due_at = ${claimedUntil}`.execute(context.database);
  } while (batch.length === BATCH_ROW_COUNT);
}
