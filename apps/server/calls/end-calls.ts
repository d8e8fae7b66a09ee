/** How a call ends, and which record and notice that leaves. */
import type { UnansweredOutcome } from '@call-link/core/protocol/api.ts';
import type { RoomEndReason } from '@call-link/core/protocol/signalling.ts';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../context.ts';
import type { Queries } from '../database/database.ts';
import { SNAPSHOT_COLUMNS, toSnapshot, type CallSnapshot } from './call-snapshot.ts';

/** Null means that the call was answered, which only the phone records. */
const OUTCOMES_BY_REASON: Record<RoomEndReason, UnansweredOutcome | null> = {
  'hung-up': null,
  'connection-lost': null,
  'time-limit': null,
  declined: 'declined',
  cancelled: 'missed',
  'no-answer': 'missed',
  'not-reachable': 'missed',
  busy: 'missed',
  unavailable: 'missed',
  inactive: 'missed',
  failed: 'missed',
};

/** The live calls whose row meets `condition` end with `reason`. */
export interface EndRule {
  reason: RoomEndReason;
  condition: RawBuilder<boolean>;
}

/** A conditional update: of several concurrent transitions, one gets the call's snapshot back. */
export async function storeCallEnd(
  queries: Queries,
  { reason, condition }: EndRule,
  nowMs: number,
): Promise<CallSnapshot[]> {
  const outcome = OUTCOMES_BY_REASON[reason];
  // The owner knows of a call that they declined, so only its note is worth a notice.
  const needsNotice = outcome === 'declined' ? sql`note is not null` : sql.lit(outcome !== null);
  const rows = await queries
    .updateTable('calls')
    .set({
      state: 'ended',
      version: sql`version + 1`,
      caller_key: null,
      relay: null,
      ended_at: nowMs,
      end_reason: reason,
      outcome,
      is_record_pending: outcome !== null,
      notice_due_at: sql`case when ${needsNotice} then ${nowMs}::bigint end`,
    })
    // Locking in the order of ids keeps two processes that end the same calls from deadlocking.
    .where(
      sql<boolean>`id = any(array(
        select id from calls where ended_at is null and (${condition}) order by id for update
      ))`,
    )
    .returning(SNAPSHOT_COLUMNS)
    .execute();
  return rows.map(toSnapshot);
}

/** Tells both sides and the relay. Call it after the transaction that ended `calls` has committed. */
export function announceEndedCalls({ bus, metrics }: ServerContext, calls: CallSnapshot[]): void {
  for (const call of calls) {
    if (call.status.state === 'ended') metrics.endedCalls.inc({ reason: call.status.reason });
    bus.publish({ type: 'call-changed', call });
  }
}

/** Returns whether any call ended. */
export async function endCalls(context: ServerContext, rule: EndRule): Promise<boolean> {
  const endedCalls = await storeCallEnd(context.database, rule, context.clock.now());
  announceEndedCalls(context, endedCalls);
  return endedCalls.length > 0;
}

/** Applies `rule` to one call, and returns whether it ended. */
export function endCall(
  context: ServerContext,
  callId: string,
  { reason, condition }: EndRule,
): Promise<boolean> {
  return endCalls(context, { reason, condition: sql`id = ${callId} and (${condition})` });
}
