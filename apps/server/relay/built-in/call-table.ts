/** The calls that the relay carries: their admission, gate state and expiry. */
import type { Role } from '@call-link/core/protocol/signalling.ts';
import { CREDENTIAL_LIFETIME_SEC } from '../credentials.ts';
import type { RelayCallActivity, RelayCallState } from '../relay.ts';
import {
  createCallSide,
  removeAllocation,
  type Allocation,
  type CallSide,
  type RelayedCall,
} from './allocation.ts';
import type { RelayLimits } from './limits.ts';
import { createTokenBucket } from './token-bucket.ts';

const ACTIVITY_WINDOW_MS = 10_000;
/** A call without allocations keeps its slot and its state for longer than any reconnect takes. */
const EMPTY_CALL_TIMEOUT_MS = 60_000;
/** Outlasts all issued credentials, with a minute to spare for clock skew between processes. */
const STATE_RETENTION_MS = (CREDENTIAL_LIFETIME_SEC + 60) * 1000;
/** The remaining slots are for calls that were assigned to this relay and have yet to allocate. */
const ADVERTISED_CAPACITY_RATIO = 0.95;

/** The state of a call that is not in the table, because it has ended or has yet to allocate. */
interface RetainedState {
  state: 'connected' | 'ended';
  monotonicMs: number;
  serverTimeMs: number;
}

type Admission =
  { outcome: 'admitted'; call: RelayedCall } | { outcome: 'ended' | 'full' | 'over-quota' };

export interface CallTable {
  /** Returns the call, and adds it to the table if it is new. */
  admitCall(callId: string, networkKey: string): Admission;
  setCallState(callId: string, state: RelayCallState, serverTimeMs: number): void;
  listCalls(): RelayCallActivity[];
  getCounts(): { callCount: number; allocationCount: number };
  removeExpired(serverTimeMs: number): void;
}

function listAllocations({ sides }: RelayedCall): Allocation[] {
  return [...sides.caller.allocations.values(), ...sides.owner.allocations.values()];
}

export function createCallTable(options: {
  limits: RelayLimits;
  getMonotonicMs: () => number;
  onCapacityChange: (hasCapacity: boolean) => void;
}): CallTable {
  const { limits, getMonotonicMs, onCapacityChange } = options;
  const calls = new Map<string, RelayedCall>();
  /** Ordered from oldest to newest. */
  const retainedStates = new Map<string, RetainedState>();
  let hasCapacity = true;

  function updateCapacity(): void {
    const hadCapacity = hasCapacity;
    hasCapacity = calls.size < limits.maxCalls * ADVERTISED_CAPACITY_RATIO;
    if (hasCapacity !== hadCapacity) onCapacityChange(hasCapacity);
  }

  function addCall(callId: string, networkKey: string): RelayedCall {
    const nowMs = getMonotonicMs();
    const createSide = (role: Role): CallSide =>
      createCallSide(role, createTokenBucket(limits.maxBytesPerSecondPerSide, nowMs));
    const call: RelayedCall = {
      sides: { caller: createSide('caller'), owner: createSide('owner') },
      networkKey,
      isConnected: retainedStates.get(callId)?.state === 'connected',
      lastAllocatedAtMs: nowMs,
    };
    calls.set(callId, call);
    updateCapacity();
    return call;
  }

  function removeCall(callId: string, call: RelayedCall): void {
    listAllocations(call).forEach(removeAllocation);
    calls.delete(callId);
    updateCapacity();
  }

  function countNetworkCalls(networkKey: string): number {
    return [...calls.values()].filter((call) => call.networkKey === networkKey).length;
  }

  function hasEnded(callId: string): boolean {
    return retainedStates.get(callId)?.state === 'ended';
  }

  /** Both clocks must agree, so that a step of the server's clock cannot revive an ended call. */
  function removeExpiredStates(nowMs: number, serverTimeMs: number): void {
    for (const [callId, retained] of retainedStates) {
      if (nowMs - retained.monotonicMs < STATE_RETENTION_MS) return;
      if (serverTimeMs - retained.serverTimeMs >= STATE_RETENTION_MS) retainedStates.delete(callId);
    }
  }

  return {
    admitCall(callId, networkKey) {
      if (hasEnded(callId)) return { outcome: 'ended' };
      const call = calls.get(callId);
      if (call) return { outcome: 'admitted', call };
      if (calls.size >= limits.maxCalls) return { outcome: 'full' };
      if (countNetworkCalls(networkKey) >= limits.maxCallsPerAddress) {
        return { outcome: 'over-quota' };
      }
      return { outcome: 'admitted', call: addCall(callId, networkKey) };
    },

    setCallState(callId, state, serverTimeMs) {
      if (state === 'ringing' || hasEnded(callId)) return;
      const call = calls.get(callId);
      if (call && state === 'connected') {
        call.isConnected = true;
        return;
      }
      if (call) removeCall(callId, call);
      retainedStates.delete(callId);
      retainedStates.set(callId, { state, serverTimeMs, monotonicMs: getMonotonicMs() });
    },

    listCalls() {
      const activeSinceMs = getMonotonicMs() - ACTIVITY_WINDOW_MS;
      return Array.from(calls, ([callId, { sides }]) => ({
        callId,
        isActive: Math.min(sides.caller.lastPacketAtMs, sides.owner.lastPacketAtMs) > activeSinceMs,
      }));
    },

    getCounts: () => ({
      callCount: calls.size,
      allocationCount: [...calls.values()].flatMap(listAllocations).length,
    }),

    removeExpired(serverTimeMs) {
      const nowMs = getMonotonicMs();
      for (const [callId, call] of calls) {
        for (const allocation of listAllocations(call)) {
          call.lastAllocatedAtMs = nowMs;
          if (nowMs >= allocation.expiresAtMs) removeAllocation(allocation);
        }
        if (nowMs - call.lastAllocatedAtMs >= EMPTY_CALL_TIMEOUT_MS) removeCall(callId, call);
      }
      removeExpiredStates(nowMs, serverTimeMs);
    },
  };
}
