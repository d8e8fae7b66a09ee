/** Runs the periodic jobs. Every process runs all of them, and the database decides who acts. */
import type { ServerContext } from '../context.ts';
import { describeError } from '../monitoring/describe-error.ts';

export interface Job {
  name: string;
  /** The pause between the end of one run and the start of the next. */
  intervalMs: number;
  run: () => Promise<void> | void;
}

export interface Scheduler {
  /** Runs every job once more, in order. A job never overlaps itself, and never rejects. */
  runNow(): Promise<void>;
  /** Waits for the runs in progress. */
  stop(): Promise<void>;
}

function startJob({ logger, metrics }: ServerContext, job: Job): Scheduler {
  let latestRun = Promise.resolve();
  let isFailing = false;
  let isStopped = false;
  const timer = setTimeout(() => void runNow(), job.intervalMs);

  async function runOnce(): Promise<void> {
    if (isStopped) return;
    try {
      await job.run();
      if (isFailing) logger.info({ job: job.name }, 'job recovered');
      isFailing = false;
    } catch (error) {
      metrics.jobFailures.inc({ job: job.name });
      // An outage is logged once, not on every run.
      if (!isFailing) logger.error({ job: job.name, error: describeError(error) }, 'job failed');
      isFailing = true;
    }
    if (!isStopped) timer.refresh();
  }

  function runNow(): Promise<void> {
    latestRun = latestRun.then(runOnce);
    return latestRun;
  }

  return {
    runNow,
    stop: () => {
      isStopped = true;
      clearTimeout(timer);
      return latestRun;
    },
  };
}

export function startScheduler(context: ServerContext, jobs: Job[]): Scheduler {
  const startedJobs = jobs.map((job) => startJob(context, job));
  return {
    runNow: async () => {
      for (const job of startedJobs) await job.runNow();
    },
    stop: async () => {
      await Promise.all(startedJobs.map((job) => job.stop()));
    },
  };
}
