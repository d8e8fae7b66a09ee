/** Moves calls off a relay that has died. */
import { sql } from 'kysely';
import type { ServerContext } from '../context.ts';
import {
  readSnapshot,
  SNAPSHOT_COLUMNS,
  toSnapshot,
  type CallSnapshot,
  type SnapshotRow,
} from './call-snapshot.ts';

/** Returns the calls that this process moved. A call whose row has changed since is left alone. */
async function moveCalls(
  { database, relayRegistry }: ServerContext,
  calls: CallSnapshot[],
): Promise<CallSnapshot[]> {
  const moves = calls
    .map(({ id, version }) => ({
      call_id: id,
      read_version: version,
      new_relay: relayRegistry.pickRelay(),
    }))
    .filter((move) => move.new_relay !== null);
  if (moves.length === 0) return [];

  // Every process moves the same calls at once. Locking in the order of ids prevents a deadlock.
  const { rows } = await sql<SnapshotRow>`
    with locked_moves as (
      select call_id, new_relay
      from json_to_recordset(${JSON.stringify(moves)})
        as (call_id uuid, read_version integer, new_relay jsonb)
      join calls on id = call_id and version = read_version
      order by id for no key update of calls
    )
    update calls set relay = new_relay, version = version + 1
    from locked_moves where id = call_id
    returning ${sql.join(SNAPSHOT_COLUMNS.map((column) => sql.id(column)))}`.execute(database);
  return rows.map(toSnapshot);
}

/** Returns `call`, on another relay if its own is dead and a healthy one exists. */
export async function ensureHealthyRelay(
  context: ServerContext,
  call: CallSnapshot,
): Promise<CallSnapshot> {
  if (!call.relay || (await context.relayRegistry.isHealthy(call.relay.id))) return call;
  const [movedCall] = await moveCalls(context, [call]);
  return movedCall ?? readSnapshot(context.database, call.id);
}

/** Moves those of `calls` whose relay is dead, and tells both sides of each. */
export async function moveCallsOffDeadRelays(
  context: ServerContext,
  calls: CallSnapshot[],
): Promise<void> {
  for (const relayId of new Set(calls.map(({ relay }) => relay?.id))) {
    if (!relayId || (await context.relayRegistry.isHealthy(relayId))) continue;
    const affectedCalls = calls.filter(({ relay }) => relay?.id === relayId);
    for (const call of await moveCalls(context, affectedCalls)) {
      context.bus.publish({ type: 'call-changed', call });
    }
  }
}
