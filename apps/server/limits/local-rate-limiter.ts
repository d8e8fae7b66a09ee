import type { Clock } from '../clock.ts';
import type { Rate } from '../config.ts';

export interface LocalRateLimiter {
  /** Adds `amount`, by default 1, to the count of `key`. Returns null when that is admitted. */
  consume(key: string, amount?: number): { retryAfterSec: number } | null;
}

/**
 * Counts in this process's memory, so that a flood costs no query. All keys share one fixed window
 * and are forgotten at its end.
 */
export function createLocalRateLimiter({
  rate,
  clock,
}: {
  rate: Rate;
  clock: Clock;
}): LocalRateLimiter {
  const windowMs = rate.windowSec * 1000;
  const countsByKey = new Map<string, number>();
  let windowStartedAt = -Infinity;

  return {
    consume: (key, amount = 1) => {
      const nowMs = clock.now();
      if (nowMs >= windowStartedAt + windowMs || nowMs < windowStartedAt) {
        windowStartedAt = nowMs;
        countsByKey.clear();
      }
      const count = (countsByKey.get(key) ?? 0) + amount;
      if (count > rate.count) {
        return { retryAfterSec: Math.ceil((windowStartedAt + windowMs - nowMs) / 1000) };
      }
      countsByKey.set(key, count);
      return null;
    },
  };
}
