/**
 * What the two sides do to a call: ringing -> connected -> ended, or ringing -> ended. Each
 * transition is a conditional update, and a side that loses a race is told the stored state.
 */
import type { LeaveReason, Role } from '@call-link/core/protocol/signalling.ts';
import { sql } from 'kysely';
import type { ServerContext } from '../context.ts';
import type { Queries } from '../database/database.ts';
import { compileStatement, type GetPlaceholder } from '../database/statement.ts';
import { readSnapshot, SNAPSHOT_COLUMNS, toSnapshot, type CallSnapshot } from './call-snapshot.ts';
import { endCall, type EndRule } from './end-calls.ts';
import { LEASE_DURATION_MS } from './leases.ts';
import { isLinkExpired, listRingTimeoutRules } from './timeouts.ts';

/** A client's own ring timer may fire this much before the server's, and it leaves as `failed`. */
const RING_TIMER_TOLERANCE_MS = 2_000;

const setOwnerJoined = compileStatement((builder, param: GetPlaceholder<{ callId: string }>) =>
  builder
    .updateTable('calls')
    .set({ has_owner_joined: true })
    .where('id', '=', param('callId'))
    .where('has_owner_joined', '=', false)
    .returning(SNAPSHOT_COLUMNS),
);

const setConnected = compileStatement(
  (builder, param: GetPlaceholder<{ callId: string; nowMs: number; deadline: number }>) =>
    builder
      .updateTable('calls')
      .set({
        state: 'connected',
        version: sql`version + 1`,
        deadline: param('deadline'),
        lease_expires_at: sql`${param('nowMs')}::bigint + ${LEASE_DURATION_MS}`,
      })
      .where('id', '=', param('callId'))
      .where('state', '=', 'ringing')
      .where('deadline', '>', param('nowMs'))
      .where(sql<boolean>`not ${isLinkExpired(param('nowMs'))}`)
      .returning(SNAPSHOT_COLUMNS),
);

/** Records that the phone is ringing, which turns a later "Not reachable" into "No answer". */
export async function markOwnerJoined(queries: Queries, callId: string): Promise<CallSnapshot> {
  const [row] = await setOwnerJoined(queries, { callId });
  return row ? toSnapshot(row) : readSnapshot(queries, callId);
}

export async function acceptCall(
  { database, clock, config, bus }: ServerContext,
  callId: string,
): Promise<void> {
  const nowMs = clock.now();
  const deadline = nowMs + config.limits.maxCallDurationMs;
  const [row] = await setConnected(database, { callId, nowMs, deadline });
  const call = row ? toSnapshot(row) : await readSnapshot(database, callId);
  bus.publish({ type: 'call-changed', call });
}

/** The first rule that matches applies. For a live call, one always does. */
function listLeaveRules(role: Role, reason: LeaveReason, nowMs: number): EndRule[] {
  if (reason === 'hang-up') {
    return [
      { reason: role === 'owner' ? 'declined' : 'cancelled', condition: sql`state = 'ringing'` },
      { reason: 'hung-up', condition: sql`state = 'connected'` },
    ];
  }
  if (reason === 'busy' && role === 'owner') return [{ reason: 'busy', condition: sql`true` }];
  return [
    ...listRingTimeoutRules(nowMs + RING_TIMER_TOLERANCE_MS),
    { reason: 'failed', condition: sql`true` },
  ];
}

/** Makes the end of a call final if it was only an expired lease. Returns the stored state. */
async function finalizeCallEnd(queries: Queries, callId: string): Promise<CallSnapshot> {
  const row = await queries
    .updateTable('calls')
    .set({ end_reason: 'hung-up', version: sql`version + 1` })
    .where('id', '=', callId)
    .where('end_reason', '=', 'connection-lost')
    .returning(SNAPSHOT_COLUMNS)
    .executeTakeFirst();
  return row ? toSnapshot(row) : readSnapshot(queries, callId);
}

export async function leaveCall(
  context: ServerContext,
  callId: string,
  role: Role,
  reason: LeaveReason,
): Promise<void> {
  const rules = listLeaveRules(role, reason, context.clock.now());
  if (await endCall(context, callId, ...rules)) return;
  const call = await finalizeCallEnd(context.database, callId);
  context.bus.publish({ type: 'call-changed', call });
}
