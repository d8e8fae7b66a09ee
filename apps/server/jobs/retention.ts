/** How long each row is kept, and the sweep that deletes the rest. docs/limits.md lists the same. */
import { MAX_CALL_DURATION_MS } from '@call-link/core/protocol/timeouts.ts';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../context.ts';
import type { Queries } from '../database/database.ts';
import type { Tables } from '../database/tables.ts';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** Keeps each statement far below the query timeout. */
const BATCH_ROW_COUNT = 1_000;
/** Bounds one sweep, which a shutdown waits for. The next sweep continues it. */
const MAX_BATCH_COUNT = 200;

/** A row that meets `condition` is deleted `retentionMs` after the time in its `timeColumn`. */
interface RetentionRule {
  table: keyof Tables;
  timeColumn: string;
  retentionMs: number;
  condition?: RawBuilder<boolean>;
}

/** Calls precede links and links precede devices, because each keeps the next from deletion. */
const RETENTION_RULES: RetentionRule[] = [
  // This covers the follow-up window, and a phone whose ring push arrives minutes late.
  {
    table: 'calls',
    timeColumn: 'ended_at',
    retentionMs: 15 * MINUTE_MS,
    condition: sql`not is_record_pending and end_reason <> 'connection-lost'`,
  },
  // Voice may flow past an expired lease, and the relay drops a call that has no row.
  {
    table: 'calls',
    timeColumn: 'ended_at',
    retentionMs: MAX_CALL_DURATION_MS,
    condition: sql`not is_record_pending`,
  },
  {
    table: 'calls',
    timeColumn: 'ended_at',
    retentionMs: 30 * DAY_MS,
    condition: sql`is_record_pending`,
  },
  {
    table: 'links',
    timeColumn: 'expires_at',
    retentionMs: 0,
    condition: sql`not exists (select from calls where calls.link_id = links.id)`,
  },
  {
    table: 'devices',
    timeColumn: 'last_seen_at',
    retentionMs: 180 * DAY_MS,
    condition: sql`not exists (select from links where links.device_id = devices.id)`,
  },
  { table: 'blocks', timeColumn: 'created_at', retentionMs: 90 * DAY_MS },
  { table: 'test_rings', timeColumn: 'due_at', retentionMs: 60 * MINUTE_MS },
  { table: 'rate_limits', timeColumn: 'expires_at', retentionMs: 0 },
  { table: 'request_nonces', timeColumn: 'expires_at', retentionMs: 0 },
];

async function deleteObsoleteRows(
  queries: Queries,
  rule: RetentionRule,
  nowMs: number,
): Promise<void> {
  const table = sql.table(rule.table);
  const timeColumn = sql.ref(rule.timeColumn);
  for (let batchIndex = 0; batchIndex < MAX_BATCH_COUNT; batchIndex += 1) {
    // DELETE has no LIMIT, so the batch is selected by row location (ctid). Without ORDER BY, the
    // planner may prefer a scan of the whole table to the index on `timeColumn`.
    const { numAffectedRows } = await sql`
      delete from ${table} where ctid = any(array(
        select ctid from ${table}
        where ${timeColumn} <= ${nowMs - rule.retentionMs} and ${rule.condition ?? sql`true`}
        order by ${timeColumn} limit ${BATCH_ROW_COUNT} for update skip locked
      ))`.execute(queries);
    if (Number(numAffectedRows) < BATCH_ROW_COUNT) return;
  }
}

export async function sweepTables({ database, clock }: ServerContext): Promise<void> {
  for (const rule of RETENTION_RULES) await deleteObsoleteRows(database, rule, clock.now());
}
