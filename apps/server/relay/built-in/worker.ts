/** The entry of the relay's worker thread, which keeps audio off the API's event loop. */
import { performance } from 'node:perf_hooks';
import type { SecureContext } from 'node:tls';
import { parentPort, workerData } from 'node:worker_threads';
import type { RelayPorts, RelayTransport } from '../urls.ts';
import { createCallTable } from './call-table.ts';
import { createRelaySecureContext } from './certificate.ts';
import { createConnectionLimiter } from './connection-limiter.ts';
import { createReadBatcher } from './read-batcher.ts';
import { createServerTimeReader } from './server-time.ts';
import { listenStream } from './stream-listener.ts';
import { createTurnServer } from './turn-server.ts';
import { listenUdp } from './udp-listener.ts';
import type { MessageFromWorker, MessageToWorker, WorkerSettings } from './worker-messages.ts';

const SWEEP_INTERVAL_MS = 5_000;

const { secret, hosts, ports, certificate, limits } = workerData as WorkerSettings;
const getMonotonicMs = (): number => performance.now();
const postMessage = (message: MessageFromWorker): void => parentPort?.postMessage(message);

const { requestServerTime, receiveServerTime } = createServerTimeReader(() =>
  postMessage({ type: 'server-time-query' }),
);
const callTable = createCallTable({
  limits,
  getMonotonicMs,
  onCapacityChange: (hasCapacity) => postMessage({ type: 'capacity', hasCapacity }),
});
const turnServer = createTurnServer({
  secret,
  limits,
  callTable,
  getMonotonicMs,
  requestServerTime,
});
const limiter = createConnectionLimiter(limits);
const neverNotified = new Int32Array(new SharedArrayBuffer(4));
const readBatcher = createReadBatcher({
  getMonotonicMs,
  sleepThread: (durationMs) => Atomics.wait(neverNotified, 0, 0, durationMs),
});
let secureContext: SecureContext;

function handleMessage(message: MessageToWorker): void {
  switch (message.type) {
    case 'call-state':
      callTable.setCallState(message.callId, message.state, message.serverTimeMs);
      break;
    case 'certificate':
      secureContext = createRelaySecureContext(message.certificate);
      break;
    case 'server-time':
      receiveServerTime(message.serverTimeMs);
      break;
    case 'snapshot-query':
      postMessage({
        type: 'snapshot',
        snapshot: { calls: callTable.listCalls(), statistics: turnServer.getStatistics() },
      });
      break;
  }
}

function startListener(transport: RelayTransport, host: string, port: number): Promise<number> {
  if (transport === 'udp') return listenUdp({ host, port, turnServer, readBatcher });
  const getSecureContext = transport === 'tls' ? (): SecureContext => secureContext : undefined;
  return listenStream({ host, port, turnServer, readBatcher, limiter, limits, getSecureContext });
}

async function startListeners(): Promise<RelayPorts> {
  const boundPorts: RelayPorts = {};
  for (const transport of ['udp', 'tcp', 'tls'] as const) {
    let port = ports[transport];
    if (port === undefined) continue;
    // For port 0, the other hosts take the port that the first one was given.
    for (const host of hosts) port = await startListener(transport, host, port);
    boundPorts[transport] = port;
  }
  return boundPorts;
}

if (certificate) secureContext = createRelaySecureContext(certificate);
parentPort?.on('message', handleMessage);
setInterval(() => {
  requestServerTime((serverTimeMs) => callTable.removeExpired(serverTimeMs));
}, SWEEP_INTERVAL_MS);
postMessage({ type: 'listening', ports: await startListeners() });
