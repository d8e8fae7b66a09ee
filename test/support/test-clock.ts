import type { Clock } from '@call-link/server/clock.ts';

/** Runs in real time from wherever it was last moved to. */
export interface TestClock extends Clock {
  advance(durationMs: number): void;
  /** Takes epoch milliseconds or an ISO 8601 time. */
  set(time: number | string): void;
}

export function createTestClock(): TestClock {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    advance: (durationMs) => {
      offsetMs += durationMs;
    },
    set: (time) => {
      offsetMs = new Date(time).getTime() - Date.now();
    },
  };
}
