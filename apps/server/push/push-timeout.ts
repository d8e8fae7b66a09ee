import type { PushResult } from './push-sender.ts';

/** Resolves as `unavailable` after `timeoutMs`, and then aborts the signal that `send` received. */
export async function sendWithTimeout(
  timeoutMs: number,
  send: (signal: AbortSignal) => Promise<PushResult>,
): Promise<PushResult> {
  const controller = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  const timeoutResult = new Promise<PushResult>((resolve) => {
    timer = setTimeout(() => {
      resolve({ status: 'unavailable', detail: 'Timeout', retryAfterMs: null });
      controller.abort();
    }, timeoutMs);
  });
  try {
    return await Promise.race([send(controller.signal), timeoutResult]);
  } finally {
    clearTimeout(timer);
  }
}
