/** Runs asynchronous tasks one at a time, in order. A task must not await its own queue. */
export interface SerialQueue {
  run: <Result>(task: () => Promise<Result>) => Promise<Result>;
}

export function createSerialQueue(): SerialQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return {
    run: (task) => {
      const result = tail.then(task);
      // The rejection belongs to the caller of `run`, and must not fail the next task.
      tail = result.catch(() => undefined);
      return result;
    },
  };
}

/**
 * Returns a function that schedules `task`. Runs never overlap, and all the calls that arrive before
 * a run starts share that run.
 */
export function coalesceRuns(task: () => Promise<void>): () => Promise<void> {
  const queue = createSerialQueue();
  let pendingRun: Promise<void> | null = null;
  return () => {
    pendingRun ??= queue.run(() => {
      pendingRun = null;
      return task();
    });
    return pendingRun;
  };
}
