/** The main thread's side of one worker thread, from its start to its exit. */
import { randomUUID } from 'node:crypto';
import { Worker } from 'node:worker_threads';
import type { Clock } from '../../clock.ts';
import { EMPTY_RELAY_STATISTICS } from '../relay.ts';
import type { RelayPorts } from '../urls.ts';
import type {
  MessageFromWorker,
  MessageToWorker,
  RelaySnapshot,
  WorkerSettings,
} from './worker-messages.ts';

/** A packet is garbage at once, so V8's default of 48 MB would only add resident memory. */
const RESOURCE_LIMITS = { maxYoungGenerationSizeMb: 3 };
const EMPTY_SNAPSHOT: RelaySnapshot = { calls: [], statistics: EMPTY_RELAY_STATISTICS };

export interface WorkerHandle {
  readonly id: string;
  /** Resolves with the bound ports. Stays pending if the thread exits first. */
  readonly listening: Promise<RelayPorts>;
  /** Resolves with the cause, once the thread has exited and its sockets are closed. */
  readonly exited: Promise<Error>;
  isListening(): boolean;
  hasCapacity(): boolean;
  postMessage(message: MessageToWorker): void;
  /** Reflects every message posted before it. Empty if the thread exits without answering. */
  getSnapshot(): Promise<RelaySnapshot>;
  terminate(): Promise<void>;
}

export function spawnWorker(options: {
  workerUrl: URL;
  settings: WorkerSettings;
  clock: Clock;
}): WorkerHandle {
  const { workerUrl, settings, clock } = options;
  const worker = new Worker(workerUrl, { workerData: settings, resourceLimits: RESOURCE_LIMITS });
  const postMessage = (message: MessageToWorker): void => worker.postMessage(message);
  const snapshotResolvers: ((snapshot: RelaySnapshot) => void)[] = [];
  let state: 'starting' | 'listening' | 'exited' = 'starting';
  let hasCapacity = true;

  const listening = new Promise<RelayPorts>((resolve) => {
    worker.on('message', (message: MessageFromWorker) => {
      switch (message.type) {
        case 'listening':
          state = 'listening';
          resolve(message.ports);
          break;
        case 'capacity':
          hasCapacity = message.hasCapacity;
          break;
        case 'server-time-query':
          postMessage({ type: 'server-time', serverTimeMs: clock.now() });
          break;
        case 'snapshot':
          snapshotResolvers.shift()?.(message.snapshot);
          break;
      }
    });
  });

  const exited = new Promise<Error>((resolve) => {
    let uncaughtError: Error | undefined;
    worker.on('error', (error) => {
      uncaughtError = error;
    });
    worker.on('exit', (exitCode) => {
      state = 'exited';
      for (const resolveSnapshot of snapshotResolvers.splice(0)) resolveSnapshot(EMPTY_SNAPSHOT);
      resolve(uncaughtError ?? new Error(`The relay worker exited with code ${exitCode}`));
    });
  });

  return {
    id: randomUUID(),
    listening,
    exited,
    isListening: () => state === 'listening',
    hasCapacity: () => hasCapacity,
    postMessage,
    getSnapshot() {
      if (state === 'exited') return Promise.resolve(EMPTY_SNAPSHOT);
      postMessage({ type: 'snapshot-query' });
      return new Promise((resolve) => snapshotResolvers.push(resolve));
    },
    async terminate() {
      await worker.terminate();
    },
  };
}
