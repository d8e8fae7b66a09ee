const FIRST_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** Schedules the retry of a failed task, with a delay that doubles until `reset`. */
export interface BackoffTimer {
  scheduleRetry: () => void;
  reset: () => void;
}

export function createBackoffTimer(retry: () => void): BackoffTimer {
  let delayMs = FIRST_DELAY_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    scheduleRetry: () => {
      clearTimeout(timer);
      // The jitter spreads out the phones that wait for the same server.
      timer = setTimeout(retry, delayMs * (1 + Math.random() / 2));
      delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
    },
    reset: () => {
      clearTimeout(timer);
      delayMs = FIRST_DELAY_MS;
    },
  };
}
