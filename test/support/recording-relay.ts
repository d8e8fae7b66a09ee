import { randomUUID } from 'node:crypto';
import type {
  Relay,
  RelayCallActivity,
  RelayCallState,
  RelayEndpoint,
} from '@call-link/server/relay/relay.ts';

/** A relay that carries no packets. Tests read its gate and assign what it reports. */
export interface RecordingRelay extends Relay {
  endpoint: RelayEndpoint & { hasCapacity: boolean };
  isHealthy: boolean;
  calls: RelayCallActivity[];
  gateStatesByCallId: Map<string, RelayCallState>;
}

export function createRecordingRelay({ isGated = true } = {}): RecordingRelay {
  const id = randomUUID();
  const relay: RecordingRelay = {
    endpoint: { id, urls: [`turn:${id}.localhost:3478`], isGated, hasCapacity: true },
    isHealthy: true,
    calls: [],
    gateStatesByCallId: new Map(),
    listHealthyEndpoints: () => (relay.isHealthy ? [relay.endpoint] : []),
    setCallState: (callId, state) => void relay.gateStatesByCallId.set(callId, state),
    listCalls: async () => relay.calls,
    getStatistics: async () => ({
      callCount: relay.calls.length,
      allocationCount: 0,
      forwardedPacketCount: 0,
      forwardedByteCount: 0,
      droppedPacketCount: 0,
    }),
    close: async () => {},
  };
  return relay;
}
