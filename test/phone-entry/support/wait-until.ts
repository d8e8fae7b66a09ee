import { setTimeout as sleep } from 'node:timers/promises';

export const WAIT_TIMEOUT_MS = 15_000;
const POLL_INTERVAL_MS = 5;

/** Returns the result of `assertion` once it stops throwing. */
export async function waitUntil<Result>(assertion: () => Result | Promise<Result>) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (Date.now() < deadline) {
    try {
      return await assertion();
    } catch {
      await sleep(POLL_INTERVAL_MS);
    }
  }
  return assertion();
}
