/** Keeps the gate of this process's relay equal to the state in each call's row. */
import { isLeaseExpired } from '@call-link/core/protocol/signalling.ts';
import type { Queries } from '../database/database.ts';
import type { Relay } from '../relay/relay.ts';
import { readSnapshots, type CallSnapshot } from './call-snapshot.ts';

export interface RelayGate {
  applySnapshot(call: CallSnapshot): void;
  /** Reads the row of every relayed call, in case the bus has lost an event. */
  reconcile(): Promise<void>;
}

export function createRelayGate({
  database,
  relay,
}: {
  database: Queries;
  relay: Relay;
}): RelayGate {
  /** The live calls that were assigned to this relay. An ended call's row names no relay. */
  const assignedCallIds = new Set<string>();

  function setCallState({ id, status }: CallSnapshot): void {
    relay.setCallState(id, status.state);
    if (status.state === 'ended') assignedCallIds.delete(id);
    else assignedCallIds.add(id);
  }

  function isAssigned(call: CallSnapshot): boolean {
    if (assignedCallIds.has(call.id)) return true;
    return relay.listHealthyEndpoints().some(({ id, isGated }) => isGated && id === call.relay?.id);
  }

  return {
    applySnapshot: (call) => {
      if (isAssigned(call) && !isLeaseExpired(call.status)) setCallState(call);
    },
    reconcile: async () => {
      const relayedCalls = await relay.listCalls();
      const activeCallIds = new Set(
        relayedCalls.filter(({ isActive }) => isActive).map(({ callId }) => callId),
      );
      const callIds = new Set([...assignedCallIds, ...relayedCalls.map(({ callId }) => callId)]);
      for (const call of await readSnapshots(database, [...callIds])) {
        if (!isLeaseExpired(call.status) || !activeCallIds.has(call.id)) setCallState(call);
      }
    },
  };
}
