// React Native provides this global, and its type declarations omit it.
declare const performance: { now(): number };

/** Unlike `Date.now`, this does not jump when the phone's clock is set. */
export function getMonotonicTimeMs(): number {
  return performance.now();
}
