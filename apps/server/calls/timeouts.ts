/** Ends the calls whose time is up: the ring, the link, the lease or the maximum duration. */
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../context.ts';
import { endCalls, meetsAnyRule, type EndRule } from './end-calls.ts';
import type { Leases } from './leases.ts';

const IS_LIVE = sql<boolean>`ended_at is null`;

/** A condition on a row of `calls`. */
export function isLinkExpired(nowMs: number | RawBuilder<number>): RawBuilder<boolean> {
  return sql`((select expires_at from links where links.id = calls.link_id) <= ${nowMs})`;
}

export function listRingTimeoutRules(nowMs: number): EndRule[] {
  const isRingOver = sql`state = 'ringing' and deadline <= ${nowMs}`;
  return [
    { reason: 'no-answer', condition: sql`${isRingOver} and has_owner_joined` },
    { reason: 'not-reachable', condition: sql`${isRingOver} and not has_owner_joined` },
  ];
}

function listDeadlineRules(nowMs: number): EndRule[] {
  return [
    { reason: 'inactive', condition: sql`state = 'ringing' and ${isLinkExpired(nowMs)}` },
    ...listRingTimeoutRules(nowMs),
    { reason: 'time-limit', condition: sql`state = 'connected' and deadline <= ${nowMs}` },
  ];
}

function listLeaseRules(nowMs: number): EndRule[] {
  const isLeaseExpired = sql`lease_expires_at <= ${nowMs}`;
  return [
    { reason: 'failed', condition: sql`state = 'ringing' and ${isLeaseExpired}` },
    { reason: 'connection-lost', condition: sql`state = 'connected' and ${isLeaseExpired}` },
  ];
}

export async function endOverdueCalls(context: ServerContext, leases: Leases): Promise<void> {
  const nowMs = context.clock.now();
  const rules = [...listDeadlineRules(nowMs), ...(leases.canExpire() ? listLeaseRules(nowMs) : [])];
  try {
    // Most runs find nothing, and cost this one read.
    const overdueCall = await context.database
      .selectFrom('calls')
      .select('id')
      .where(IS_LIVE)
      .where(meetsAnyRule(rules))
      .limit(1)
      .executeTakeFirst();
    if (!overdueCall) return;

    // After a forward step of the clock, even the leases of active calls have run out.
    await leases.renew();
    await endCalls(context, IS_LIVE, rules);
  } catch (error) {
    leases.reportLostContact();
    throw error;
  }
}
