/** The server's clock as the phone estimates it. All stored times are on this clock. */
import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from '../state/readonly-store.ts';

/** Smaller errors are ignored, so that network jitter causes no writes and no redraws. */
const OFFSET_TOLERANCE_MS = 250;

export interface ServerClock {
  store: ReadonlyStore<{ offsetMs: number }>;
  getServerTime: () => number;
  /** Converts `serverTimeMs` for a timer that the operating system runs. */
  toDeviceTime: (serverTimeMs: number) => number;
}

/** The server read `serverTimeMs` between `sentAt` and `receivedAt`, which are on the phone's clock. */
export interface ClockSample {
  serverTimeMs: number;
  sentAt: number;
  receivedAt: number;
}

export interface AdjustableServerClock extends ServerClock {
  applySample: (sample: ClockSample) => void;
}

export function createServerClock(initialOffsetMs: number): AdjustableServerClock {
  const store = createStore(() => ({ offsetMs: initialOffsetMs }));
  return {
    store,
    getServerTime: () => Date.now() + store.getState().offsetMs,
    toDeviceTime: (serverTimeMs) => serverTimeMs - store.getState().offsetMs,
    applySample: ({ serverTimeMs, sentAt, receivedAt }) => {
      const offsetMs = Math.round(serverTimeMs - (sentAt + receivedAt) / 2);
      const uncertaintyMs = Math.abs(receivedAt - sentAt) / 2 + OFFSET_TOLERANCE_MS;
      if (Math.abs(offsetMs - store.getState().offsetMs) > uncertaintyMs) {
        store.setState({ offsetMs });
      }
    },
  };
}
