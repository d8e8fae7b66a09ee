/** Rings this phone through the real push path, and tells the owner where that path fails. */
import { TEST_RING_DELAY_MS, type TestRingStatus } from '@call-link/core/protocol/api.ts';
import type { TestRingPush } from '@call-link/core/protocol/push.ts';
import { RING_TIMEOUT_MS } from '@call-link/core/protocol/timeouts.ts';
import { createStore } from 'zustand/vanilla';
import type { DeviceApi } from '../api/device-api.ts';
import type { ServerClock } from '../api/server-clock.ts';
import type { Line } from '../calls/line.ts';
import type { RingHandler, StartRing, SystemCallHandle } from '../calls/ring-dispatcher.ts';
import type { SystemCallEndReason } from '../calls/system-calls.ts';
import type { ReportError } from '../monitoring/report-error.ts';
import type { ReadonlyStore } from '../state/readonly-store.ts';
import type { TestRingFailure, TestRingState } from './test-ring-state.ts';

const POLL_INTERVAL_MS = 1_000;
/** From the time of the push until its absence counts as a failure. A later ring still shows. */
const DELIVERY_TIMEOUT_MS = 15_000;

export interface TestRingService {
  store: ReadonlyStore<TestRingState>;
  /** Resolves once the ring is scheduled. Does nothing while a test is in progress. */
  scheduleRing: () => Promise<void>;
  /** Discards the last result, or stops waiting for a ring. */
  resetState: () => void;
  /** For the ring dispatcher. */
  startRing: StartRing<TestRingPush>;
}

interface TestRingServiceParts {
  api: DeviceApi;
  clock: ServerClock;
  line: Line;
  reportError: ReportError;
}

/** `serverStatus` is null if the server did not answer. Returns null while the ring may still come. */
function getFailureCause(
  serverStatus: TestRingStatus | null,
  isOverdue: boolean,
): TestRingFailure | null {
  switch (serverStatus) {
    case null:
      return isOverdue ? 'server-unreachable' : null;
    case 'pending':
      return isOverdue ? 'unavailable' : null;
    case 'sent':
      return isOverdue ? 'not-delivered' : null;
    default:
      return serverStatus;
  }
}

export function createTestRingService(parts: TestRingServiceParts): TestRingService {
  const { api, clock, line, reportError } = parts;
  const store = createStore<TestRingState>(() => ({ status: 'idle' }));
  let pollTimer: ReturnType<typeof setTimeout> | undefined;

  function setState(state: TestRingState): void {
    clearTimeout(pollTimer);
    store.setState(state, true);
  }

  async function fetchStatus(testRingId: string): Promise<TestRingStatus | null> {
    try {
      return (await api.sendRequest('test-ring/get', { testRingId })).status;
    } catch (error) {
      reportError('test-ring-status-failed', error);
      return null;
    }
  }

  async function pollStatus(testRingId: string, ringAt: number): Promise<void> {
    const waitingState = store.getState();
    // Read before the request: locking the phone suspends a request, and its result is then stale.
    const isOverdue = clock.getServerTime() >= ringAt + DELIVERY_TIMEOUT_MS;
    const serverStatus = await fetchStatus(testRingId);
    if (store.getState() !== waitingState) return;

    const cause = getFailureCause(serverStatus, isOverdue);
    if (!cause) {
      pollTimer = setTimeout(() => void pollStatus(testRingId, ringAt), POLL_INTERVAL_MS);
      return;
    }
    setState({ status: 'failed', cause });
    if (cause === 'token-dead') {
      api.renewRegistration().catch((error) => reportError('token-renewal-failed', error));
    }
  }

  async function scheduleRing(): Promise<void> {
    if (['scheduling', 'waiting', 'ringing'].includes(store.getState().status)) return;
    setState({ status: 'scheduling' });
    try {
      await api.updateRegistration();
      const { testRingId } = await api.sendRequest('test-ring/schedule', {});
      const ringAt = clock.getServerTime() + TEST_RING_DELAY_MS;
      setState({ status: 'waiting', ringAt });
      pollTimer = setTimeout(() => void pollStatus(testRingId, ringAt), POLL_INTERVAL_MS);
    } catch (error) {
      setState({ status: 'idle' });
      throw error;
    }
  }

  function startRing(ring: TestRingPush, systemCall: SystemCallHandle): RingHandler | null {
    const remainingMs = Math.min(ring.deadline - clock.getServerTime(), RING_TIMEOUT_MS);
    const releaseLine = remainingMs > 0 ? line.tryAcquire() : null;
    if (!releaseLine) {
      systemCall.endCall('unanswered');
      setState({ status: 'failed', cause: remainingMs > 0 ? 'busy' : 'not-delivered' });
      return null;
    }

    const endRing = (reason: SystemCallEndReason, result: TestRingState): void => {
      clearTimeout(ringTimer);
      releaseLine();
      systemCall.endCall(reason);
      setState(result);
    };
    const endUnanswered = (): void =>
      endRing('unanswered', { status: 'failed', cause: 'unanswered' });
    const ringTimer = setTimeout(endUnanswered, remainingMs);
    setState({ status: 'ringing' });

    return {
      // Accept is completed first, because the system shows an abandoned Accept as a failed call.
      onAccept: () =>
        void systemCall
          .reportConnected()
          .then(() => endRing('remote-hang-up', { status: 'succeeded' })),
      onHangUp: () => endRing('local-hang-up', { status: 'succeeded' }),
      onRemoved: endUnanswered,
    };
  }

  return { store, scheduleRing, resetState: () => setState({ status: 'idle' }), startRing };
}
