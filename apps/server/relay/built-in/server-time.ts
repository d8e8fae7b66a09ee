/**
 * Reads the server's clock from the worker thread, which cannot call it. A cached or extrapolated
 * time would be wrong after the clock steps, so every reading is taken after it was requested.
 * Requests are batched: at most one query is on its way to the main thread, whatever the load.
 */

type ServerTimeCallback = (serverTimeMs: number) => void;

export interface ServerTimeReader {
  requestServerTime: (onServerTime: ServerTimeCallback) => void;
  /** Takes the main thread's answer to `sendQuery`. */
  receiveServerTime: ServerTimeCallback;
}

export function createServerTimeReader(sendQuery: () => void): ServerTimeReader {
  let currentBatch: ServerTimeCallback[] = [];
  let nextBatch: ServerTimeCallback[] = [];

  function startNextBatch(): void {
    currentBatch = nextBatch;
    nextBatch = [];
    if (currentBatch.length > 0) sendQuery();
  }

  return {
    requestServerTime(onServerTime) {
      nextBatch.push(onServerTime);
      if (currentBatch.length === 0) startNextBatch();
    },
    receiveServerTime(serverTimeMs) {
      for (const onServerTime of currentBatch) onServerTime(serverTimeMs);
      startNextBatch();
    },
  };
}
