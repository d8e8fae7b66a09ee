/** How long each row is kept, and the sweep that deletes the rest. docs/limits.md lists the same. */
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../context.ts';
import type { Queries } from '../database/database.ts';
import type { Tables } from '../database/tables.ts';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** Covers the follow-up window, and a phone whose ring push arrives minutes late. */
const ENDED_CALL_RETENTION_MS = 15 * MINUTE_MS;
const PENDING_RECORD_RETENTION_MS = 30 * DAY_MS;
const BLOCK_RETENTION_MS = 90 * DAY_MS;
const IDLE_DEVICE_RETENTION_MS = 180 * DAY_MS;
const TEST_RING_RETENTION_MS = 60 * MINUTE_MS;

/** Keeps each statement far below the query timeout. */
const BATCH_ROW_COUNT = 1_000;
/** Bounds one sweep, which a shutdown waits for. The next sweep continues it. */
const MAX_BATCH_COUNT = 200;

interface RetentionRule {
  table: keyof Tables;
  isObsolete: RawBuilder<unknown>;
}

/** Calls precede links and links precede devices, because each keeps the next from deletion. */
function listRetentionRules(nowMs: number): RetentionRule[] {
  return [
    {
      table: 'calls',
      isObsolete: sql`not is_record_pending and ended_at <= ${nowMs - ENDED_CALL_RETENTION_MS}`,
    },
    {
      table: 'calls',
      isObsolete: sql`is_record_pending and ended_at <= ${nowMs - PENDING_RECORD_RETENTION_MS}`,
    },
    {
      table: 'links',
      isObsolete: sql`expires_at <= ${nowMs}
        and not exists (select from calls where calls.link_id = links.id)`,
    },
    {
      table: 'devices',
      isObsolete: sql`last_seen_at <= ${nowMs - IDLE_DEVICE_RETENTION_MS}
        and not exists (select from links where links.device_id = devices.id)`,
    },
    { table: 'blocks', isObsolete: sql`created_at <= ${nowMs - BLOCK_RETENTION_MS}` },
    { table: 'test_rings', isObsolete: sql`due_at <= ${nowMs - TEST_RING_RETENTION_MS}` },
    { table: 'rate_limits', isObsolete: sql`expires_at <= ${nowMs}` },
    { table: 'request_nonces', isObsolete: sql`expires_at <= ${nowMs}` },
  ];
}

async function deleteObsoleteRows(queries: Queries, rule: RetentionRule): Promise<void> {
  const table = sql.table(rule.table);
  for (let batchIndex = 0; batchIndex < MAX_BATCH_COUNT; batchIndex += 1) {
    // DELETE has no LIMIT, so the batch is selected by row location (ctid).
    const { numAffectedRows } = await sql`
      delete from ${table} where ctid = any(array(
        select ctid from ${table} where ${rule.isObsolete}
        limit ${BATCH_ROW_COUNT} for update skip locked
      ))`.execute(queries);
    if (Number(numAffectedRows) < BATCH_ROW_COUNT) return;
  }
}

export async function sweepTables({ database, clock }: ServerContext): Promise<void> {
  for (const rule of listRetentionRules(clock.now())) await deleteObsoleteRows(database, rule);
}
