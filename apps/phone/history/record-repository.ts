/** The SQL of the `call_records` table. A row whose `ended_at` is NULL is a call in progress. */
import type { UnansweredCall } from '@call-link/core/protocol/api.ts';
import type { SqlExecutor } from '../storage/database.ts';
import type { CallRecord } from './call-record.ts';

export type RingRecord = Pick<CallRecord, 'id' | 'linkId' | 'startedAt'>;
/** The fields that the phone learns during a call. */
export type CallProgress = Omit<CallRecord, 'startedAt' | 'note'>;

const SELECT_RECORDS = `
  SELECT id, link_id AS linkId, started_at AS startedAt, ended_at AS endedAt, outcome,
    duration_sec AS durationSec, safety_code AS safetyCode, caller_fingerprint AS callerFingerprint,
    note, missed_cause AS missedCause
  FROM call_records`;

/** Repeats the condition of the partial index `missed_call_records`, so that SQLite uses it. */
const IS_MISSED = `outcome IN ('missed', 'blockedDuringQuiet') AND ended_at IS NOT NULL`;

const SELECT_MISSED_COUNTS = `
  SELECT link_id AS linkId, COUNT(*) AS totalCount, SUM(NOT is_seen) AS unseenCount
  FROM call_records
  WHERE ${IS_MISSED}`;

/** The missed calls of one link, including those in quiet hours. */
export interface MissedCounts {
  linkId: string;
  totalCount: number;
  /** The calls that were missed, or got a note, since the owner last looked at the link. */
  unseenCount: number;
}

export async function readRecord({ execute }: SqlExecutor, id: string): Promise<CallRecord | null> {
  const [record] = await execute<CallRecord>(`${SELECT_RECORDS} WHERE id = ?`, [id]);
  return record ?? null;
}

/** Returns up to `limit` ended calls of one link, newest first, that are older than `cursor`. */
export function listRecords(
  { execute }: SqlExecutor,
  linkId: string,
  limit: number,
  cursor: Pick<CallRecord, 'id' | 'startedAt'> = { id: '', startedAt: Number.MAX_SAFE_INTEGER },
): Promise<CallRecord[]> {
  return execute<CallRecord>(
    `${SELECT_RECORDS}
     WHERE link_id = ? AND (started_at, id) < (?, ?) AND ended_at IS NOT NULL
     ORDER BY started_at DESC, id DESC
     LIMIT ?`,
    [linkId, cursor.startedAt, cursor.id, limit],
  );
}

/** Returns the calls of all links that ended after `timeMs`, most recently ended first. */
export function listRecordsEndedAfter(
  { execute }: SqlExecutor,
  timeMs: number,
): Promise<CallRecord[]> {
  return execute<CallRecord>(`${SELECT_RECORDS} WHERE ended_at > ? ORDER BY ended_at DESC`, [
    timeMs,
  ]);
}

/** Counts for `linkIds`, or for every link without it. A link with no missed call has no row. */
export function countMissedCalls(
  { execute }: SqlExecutor,
  linkIds?: string[],
): Promise<MissedCounts[]> {
  const linkFilter = linkIds ? `AND link_id IN (${linkIds.map(() => '?').join(', ')})` : '';
  return execute<MissedCounts>(`${SELECT_MISSED_COUNTS} ${linkFilter} GROUP BY link_id`, linkIds);
}

export async function updateSeenFlags({ execute }: SqlExecutor, linkId: string): Promise<void> {
  await execute(
    `UPDATE call_records SET is_seen = 1 WHERE link_id = ? AND ${IS_MISSED} AND NOT is_seen`,
    [linkId],
  );
}

/** Stores a ring as a missed call in progress. Does nothing if its link has been deleted. */
export async function insertRing({ execute }: SqlExecutor, ring: RingRecord): Promise<void> {
  await execute(
    `INSERT INTO call_records (id, link_id, started_at, outcome)
     SELECT ?, id, ?, 'missed' FROM links WHERE id = ?`,
    [ring.id, ring.startedAt, ring.linkId],
  );
}

/** Keeps the fingerprint, and the note, that a sync may have stored meanwhile. */
export async function updateProgress(
  { execute }: SqlExecutor,
  progress: CallProgress,
): Promise<void> {
  await execute(
    `UPDATE call_records
     SET outcome = ?, duration_sec = ?, safety_code = ?, missed_cause = ?,
       ended_at = COALESCE(?, ended_at), caller_fingerprint = COALESCE(?, caller_fingerprint)
     WHERE id = ?`,
    [
      progress.outcome,
      progress.durationSec,
      progress.safetyCode,
      progress.missedCause,
      progress.endedAt,
      progress.callerFingerprint,
      progress.id,
    ],
  );
}

/** Ends the calls that were in progress when the app last stopped. */
export async function closeInterruptedRecords({ execute }: SqlExecutor): Promise<void> {
  await execute(
    'UPDATE call_records SET ended_at = started_at + duration_sec * 1000 WHERE ended_at IS NULL',
  );
}

/** Skips the calls of unknown links, and never replaces what the owner did with `missed`. */
export async function upsertServerCalls(
  { execute }: SqlExecutor,
  calls: readonly UnansweredCall[],
): Promise<void> {
  const rowPlaceholders = calls.map(() => '(?, ?, ?, ?, ?, ?, ?)').join(', ');
  await execute(
    `INSERT INTO call_records (id, link_id, started_at, ended_at, outcome, caller_fingerprint, note)
     SELECT * FROM (VALUES ${rowPlaceholders}) WHERE column2 IN (SELECT id FROM links)
     ON CONFLICT (id) DO UPDATE SET
       outcome = IIF(outcome IN ('answered', 'declined'), outcome, excluded.outcome),
       ended_at = IIF(outcome = 'answered', ended_at, excluded.ended_at),
       caller_fingerprint = excluded.caller_fingerprint,
       is_seen = is_seen AND (note IS NOT NULL OR excluded.note IS NULL),
       note = COALESCE(excluded.note, note)`,
    calls.flatMap((call) => [
      call.callId,
      call.linkId,
      call.startedAt,
      call.endedAt,
      call.outcome,
      call.callerFingerprint,
      call.note,
    ]),
  );
}
