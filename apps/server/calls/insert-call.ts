/** Stores a call attempt, provided that the facts on which it was decided still hold. */
import type { UnansweredOutcome } from '@call-link/core/protocol/api.ts';
import type { RoomEndReason } from '@call-link/core/protocol/signalling.ts';
import { sql, type Insertable } from 'kysely';
import type { Queries } from '../database/database.ts';
import type { Tables } from '../database/tables.ts';
import type { RelayEndpoint } from '../relay/relay.ts';
import type { CallTarget } from './admission.ts';
import { LEASE_DURATION_MS } from './leases.ts';

export interface CallAttempt {
  callId: string;
  target: CallTarget;
  callerFingerprint: string;
  callerKey: string;
  startedAt: number;
  ringDeadline: number;
}

export interface RefusalRecord {
  reason: RoomEndReason;
  outcome: UnansweredOutcome;
}

type NewCall = Insertable<Tables['calls']>;

/**
 * The share lock orders the insert against a change to the link: either the change sees this call
 * and ends it, or the insert sees the new `version` and does nothing. The unique index on a
 * device's live call does the same for a concurrent caller.
 */
async function insertCall(
  queries: Queries,
  attempt: CallAttempt,
  stateColumns: Partial<NewCall> & Pick<NewCall, 'state'>,
): Promise<boolean> {
  const { target, startedAt } = attempt;
  const row: NewCall = {
    id: attempt.callId,
    link_id: target.id,
    device_id: target.device_id,
    caller_fingerprint: attempt.callerFingerprint,
    created_at: startedAt,
    deadline: attempt.ringDeadline,
    lease_expires_at: startedAt + LEASE_DURATION_MS,
    ...stateColumns,
  };
  const { numAffectedRows } = await sql`
    insert into calls (${sql.join(Object.keys(row).map((column) => sql.id(column)))})
    select ${sql.join(Object.values(row))} from links
    where id = ${target.id} and version = ${target.version} and expires_at > ${startedAt}
    for share
    on conflict do nothing`.execute(queries);
  return numAffectedRows === 1n;
}

/** Returns false if the link has changed or another call has taken the line. */
export function insertRingingCall(
  queries: Queries,
  attempt: CallAttempt,
  relay: RelayEndpoint,
): Promise<boolean> {
  return insertCall(queries, attempt, { state: 'ringing', caller_key: attempt.callerKey, relay });
}

/** Stores the record of an attempt that does not ring. Returns false if the link has changed. */
export function insertRefusedCall(
  queries: Queries,
  attempt: CallAttempt,
  { reason, outcome }: RefusalRecord,
): Promise<boolean> {
  return insertCall(queries, attempt, {
    state: 'ended',
    ended_at: attempt.startedAt,
    end_reason: reason,
    outcome,
    is_record_pending: true,
    notice_due_at: attempt.startedAt,
  });
}
