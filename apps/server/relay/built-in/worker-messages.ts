/** What the main thread and the relay's worker thread send each other. Order is preserved. */
import type { RelayCallActivity, RelayCallState, RelayStatistics } from '../relay.ts';
import type { RelayPorts } from '../urls.ts';
import type { RelayCertificate } from './certificate.ts';
import type { RelayLimits } from './limits.ts';

/** The worker's `workerData`. */
export interface WorkerSettings {
  secret: string;
  hosts: string[];
  ports: RelayPorts;
  certificate: RelayCertificate | undefined;
  limits: RelayLimits;
}

export interface RelaySnapshot {
  calls: RelayCallActivity[];
  statistics: RelayStatistics;
}

export type MessageToWorker =
  | { type: 'call-state'; callId: string; state: RelayCallState; serverTimeMs: number }
  | { type: 'certificate'; certificate: RelayCertificate }
  | { type: 'server-time'; serverTimeMs: number }
  | { type: 'snapshot-query' };

export type MessageFromWorker =
  | { type: 'listening'; ports: RelayPorts }
  | { type: 'capacity'; hasCapacity: boolean }
  | { type: 'server-time-query' }
  | { type: 'snapshot'; snapshot: RelaySnapshot };
