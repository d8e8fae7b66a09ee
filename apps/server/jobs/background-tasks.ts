import type { Logger } from 'pino';
import { describeError } from '../monitoring/describe-error.ts';

/** Work that no response waits for, but that a shutdown does. A failure is logged. */
export interface BackgroundTasks {
  start(name: string, task: () => Promise<void>): void;
  waitUntilIdle(): Promise<void>;
}

export function createBackgroundTasks({ logger }: { logger: Logger }): BackgroundTasks {
  const runningTasks = new Set<Promise<void>>();
  return {
    start: (name, task) => {
      const runningTask = task()
        .catch((error) => logger.error({ task: name, error: describeError(error) }, 'task failed'))
        .finally(() => runningTasks.delete(runningTask));
      runningTasks.add(runningTask);
    },
    waitUntilIdle: async () => {
      await Promise.all(runningTasks);
    },
  };
}
