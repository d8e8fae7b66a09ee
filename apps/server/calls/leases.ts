/**
 * A live call holds its owner's line through a lease, which lasts from the call's latest activity.
 * Whatever dies, the renewals stop and the line is freed.
 */
import { sql } from 'kysely';
import type { Clock } from '../clock.ts';
import type { Queries } from '../database/database.ts';
import type { Relay } from '../relay/relay.ts';
import type { Rooms } from '../signalling/rooms.ts';

export const LEASE_DURATION_MS = 25_000;
/** How old the packets may be for which the relay reports a call as active. */
const RELAY_ACTIVITY_AGE_MS = 10_000;

export interface Leases {
  /** Extends the leases of the calls that have a socket or relay traffic on this process. */
  renew(): Promise<void>;
  /** Whether this process has had one full lease of unbroken contact with the database. */
  canExpire(): boolean;
  /** During an outage no process could renew, so each gets a full lease in which to catch up. */
  reportLostContact(): void;
}

export function createLeases({
  database,
  clock,
  relay,
  rooms,
}: {
  database: Queries;
  clock: Clock;
  relay: Relay;
  rooms: Rooms;
}): Leases {
  let contactStartedAt = clock.now();

  async function renew(): Promise<void> {
    const relayActivity = (await relay.listCalls())
      .filter(({ isActive }) => isActive)
      .map(({ callId }) => ({
        callId,
        source: 'relay',
        activeAt: clock.now() - RELAY_ACTIVITY_AGE_MS,
      }));
    const activity = [...rooms.takeActivity(), ...relayActivity];
    if (activity.length === 0) return;

    // The owner's socket does not renew a ring: a phone must stop ringing for a caller who is gone.
    // The caller's does not renew a connected call: a stranger must not hold a dead phone's line.
    // Locking in the order of ids keeps the renewals of two processes from deadlocking.
    await sql`
      with activity as (
        select "callId" as call_id,
          max("activeAt") filter (where source <> 'owner') as caller_active_at,
          max("activeAt") filter (where source <> 'caller') as owner_active_at
        from json_to_recordset(${JSON.stringify(activity)})
          as ("callId" uuid, source text, "activeAt" bigint)
        group by "callId"
      ), renewals as (
        select id,
          case state when 'ringing' then caller_active_at else owner_active_at end as active_at
        from calls join activity on call_id = id
        where ended_at is null
        order by id for no key update of calls
      )
      update calls
      set lease_expires_at = greatest(lease_expires_at, active_at + ${LEASE_DURATION_MS})
      from renewals where calls.id = renewals.id`.execute(database);
  }

  return {
    renew,
    canExpire: () => {
      // A backward step of the clock must not suspend expiry for the length of that step.
      contactStartedAt = Math.min(contactStartedAt, clock.now());
      return clock.now() - contactStartedAt >= LEASE_DURATION_MS;
    },
    reportLostContact: () => {
      contactStartedAt = clock.now();
    },
  };
}
