/** Wires together what one process holds of the live calls: sockets, leases and the relay's gate. */
import type { ServerContext } from '../context.ts';
import type { Job } from '../jobs/scheduler.ts';
import type { Relay } from '../relay/relay.ts';
import type { RoomEvent } from '../signalling/room-events.ts';
import { createRooms, type Rooms } from '../signalling/rooms.ts';
import { readSnapshots } from './call-snapshot.ts';
import { createLeases } from './leases.ts';
import { moveCallsOffDeadRelays } from './relay-failover.ts';
import { createRelayGate } from './relay-gate.ts';
import { RELAY_HEARTBEAT_INTERVAL_MS } from './relay-registry.ts';
import { endOverdueCalls } from './timeouts.ts';

export function trackLiveCalls(
  context: ServerContext,
  relay: Relay,
): { rooms: Rooms; jobs: Job[] } {
  const { database, clock, bus, relayRegistry, backgroundTasks } = context;
  const rooms = createRooms();
  const gate = createRelayGate({ database, relay });
  const leases = createLeases({ database, clock, relay, rooms });

  function handleEvent(event: RoomEvent): void {
    // The gate opens before a side learns of Accept, so that its first words are not dropped.
    if (event.type !== 'message') gate.applySnapshot(event.call);
    rooms.handleEvent(event);
  }

  /** Recovers the changes whose event was lost, as when a process dies right after its commit. */
  async function reconcileWithDatabase(): Promise<void> {
    const callIds = rooms.listCalls().map(({ id }) => id);
    for (const call of await readSnapshots(database, callIds))
      handleEvent({ type: 'call-changed', call });
    await gate.reconcile();
  }

  async function refreshRelays(): Promise<void> {
    await relayRegistry.refresh();
    await moveCallsOffDeadRelays(context, rooms.listCalls());
  }

  bus.addListener(handleEvent);
  bus.addReconnectListener(() => {
    leases.reportLostContact();
    for (const { id: callId } of rooms.listCalls()) {
      bus.publish({ type: 'message', callId, recipient: 'caller', message: { type: 'resend' } });
      bus.publish({ type: 'message', callId, recipient: 'owner', message: { type: 'resend' } });
    }
    backgroundTasks.start('reconcile-calls', reconcileWithDatabase);
  });

  return {
    rooms,
    jobs: [
      { name: 'refresh-relays', intervalMs: RELAY_HEARTBEAT_INTERVAL_MS, run: refreshRelays },
      { name: 'renew-leases', intervalMs: 5_000, run: () => leases.renew() },
      { name: 'end-overdue-calls', intervalMs: 1_000, run: () => endOverdueCalls(context, leases) },
      { name: 'reconcile-calls', intervalMs: 5_000, run: reconcileWithDatabase },
    ],
  };
}
