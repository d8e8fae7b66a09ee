/** How a call ends, and which record and notice that leaves. */
import type { UnansweredOutcome } from '@call-link/core/protocol/api.ts';
import type { RoomEndReason } from '@call-link/core/protocol/signalling.ts';
import { sql, type Expression, type RawBuilder } from 'kysely';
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

/** Evaluates, for a row, to the value for the first of `rules` that the row meets. */
function selectByRule<Value>(
  rules: EndRule[],
  getValue: (reason: RoomEndReason) => Expression<Value>,
): RawBuilder<Value> {
  const branches = rules.map(
    ({ reason, condition }) => sql`when ${condition} then ${getValue(reason)}`,
  );
  return sql`case ${sql.join(branches, sql` `)} end`;
}

/** The owner knows of a call that they declined, so only its note is worth a notice. */
function needsNotice(reason: RoomEndReason): RawBuilder<boolean> {
  const outcome = OUTCOMES_BY_REASON[reason];
  return outcome === 'declined' ? sql`note is not null` : sql.lit(outcome !== null);
}

export function meetsAnyRule(rules: EndRule[]): RawBuilder<boolean> {
  const conditions = rules.map(({ condition }) => sql`(${condition})`);
  return sql`(${sql.join(conditions, sql` or `)})`;
}

/**
 * Ends each live call in `scope` by the first of `rules` that it meets. `scope` must match an index.
 * Of several concurrent transitions, one gets the call's snapshot back.
 */
export async function storeCallEnd(
  queries: Queries,
  scope: RawBuilder<boolean>,
  rules: EndRule[],
  nowMs: number,
): Promise<CallSnapshot[]> {
  const rows = await queries
    .updateTable('calls')
    .set({
      state: 'ended',
      version: sql`version + 1`,
      caller_key: null,
      relay: null,
      ended_at: nowMs,
      end_reason: selectByRule(rules, (reason) => sql.lit(reason)),
      outcome: selectByRule(rules, (reason) => sql.lit(OUTCOMES_BY_REASON[reason])),
      is_record_pending: selectByRule(rules, (reason) =>
        sql.lit(OUTCOMES_BY_REASON[reason] !== null),
      ),
      notice_due_at: sql`case when ${selectByRule(rules, needsNotice)} then ${nowMs}::bigint end`,
    })
    // Locking in the order of ids keeps two processes that end the same calls from deadlocking.
    // With `ended_at is null` here, the planner would search all live calls for a single id.
    .where(
      sql<boolean>`id = any(array(
        select id from calls where ${scope} and state <> 'ended' and ${meetsAnyRule(rules)}
        order by id for update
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
export async function endCalls(
  context: ServerContext,
  scope: RawBuilder<boolean>,
  rules: EndRule[],
): Promise<boolean> {
  const endedCalls = await storeCallEnd(context.database, scope, rules, context.clock.now());
  announceEndedCalls(context, endedCalls);
  return endedCalls.length > 0;
}

/** Applies `rules` to one call, and returns whether it ended. */
export function endCall(
  context: ServerContext,
  callId: string,
  ...rules: EndRule[]
): Promise<boolean> {
  return endCalls(context, sql`id = ${callId}`, rules);
}
