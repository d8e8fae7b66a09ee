/** Starts the built-in TURN relay in a worker thread, and replaces that thread if it crashes. */
import { isIP } from 'node:net';
import type { Logger } from 'pino';
import type { Clock } from '../../clock.ts';
import { describeError } from '../../monitoring/describe-error.ts';
import type { Relay } from '../relay.ts';
import { formatRelayUrls, type RelayPorts } from '../urls.ts';
import { createRelaySecureContext, type RelayCertificate } from './certificate.ts';
import { DEFAULT_RELAY_LIMITS, type RelayLimits } from './limits.ts';
import { spawnWorker } from './worker-handle.ts';
import type { WorkerSettings } from './worker-messages.ts';

/** Keeps a worker that fails at once from restarting in a busy loop. */
const MIN_RESTART_INTERVAL_MS = 1_000;

export interface BuiltInRelayOptions {
  secret: string;
  clock: Clock;
  logger: Pick<Logger, 'error'>;
  /** A JavaScript module that runs `worker.ts`. */
  workerUrl: URL;
  /** `hosts` are IP addresses; `::` takes IPv4 too. Port 0 picks a free port. */
  listen: { hosts: string[]; ports: RelayPorts };
  /** What clients are told. `ports` replaces the bound ports, as behind a port mapping. */
  advertise: { host: string; ports?: RelayPorts };
  /** Required with `listen.ports.tls`. */
  tls?: RelayCertificate;
  limits?: Partial<RelayLimits>;
}

export interface BuiltInRelay extends Relay {
  /** The bound ports. A restarted worker binds the same ones. */
  readonly ports: RelayPorts;
  /** Applies to new TLS connections. Throws, and changes nothing, if `certificate` is invalid. */
  replaceCertificate(certificate: RelayCertificate): void;
}

function validateOptions({ listen, tls }: BuiltInRelayOptions): void {
  if (listen.hosts.length === 0 || !listen.hosts.every((host) => isIP(host))) {
    throw new Error(`listen.hosts must be IP addresses, received ${JSON.stringify(listen.hosts)}`);
  }
  if (listen.ports.tls !== undefined && !tls) {
    throw new Error('listen.ports.tls is set, but the tls certificate is missing');
  }
}

/** Resolves once every listener is bound, and rejects with the cause if one cannot be. */
export async function startBuiltInRelay(options: BuiltInRelayOptions): Promise<BuiltInRelay> {
  validateOptions(options);
  const { secret, clock, logger, workerUrl, listen, advertise } = options;
  const settings: WorkerSettings = {
    secret,
    hosts: listen.hosts,
    ports: listen.ports,
    certificate: options.tls,
    limits: { ...DEFAULT_RELAY_LIMITS, ...options.limits },
  };

  let worker = spawnWorker({ workerUrl, settings, clock });
  const startResult = await Promise.race([worker.listening, worker.exited]);
  if (startResult instanceof Error) throw startResult;
  settings.ports = startResult;

  const urls = formatRelayUrls(advertise.host, advertise.ports ?? settings.ports);
  let isClosed = false;
  let restartTimer: NodeJS.Timeout | undefined;
  let restartedAtMs = -Infinity;

  function restartWorker(): void {
    restartedAtMs = performance.now();
    worker = spawnWorker({ workerUrl, settings, clock });
    void worker.exited.then(handleExit);
  }

  function handleExit(error: Error): void {
    if (isClosed) return;
    logger.error({ error: describeError(error) }, 'The relay worker exited and will be restarted');
    const delayMs = restartedAtMs + MIN_RESTART_INTERVAL_MS - performance.now();
    if (delayMs > 0) restartTimer = setTimeout(restartWorker, delayMs);
    else restartWorker();
  }

  void worker.exited.then(handleExit);

  return {
    ports: settings.ports,
    listHealthyEndpoints() {
      if (!worker.isListening()) return [];
      return [{ id: worker.id, urls, isGated: true, hasCapacity: worker.hasCapacity() }];
    },
    setCallState(callId, state) {
      // This is the worker's default state, so it is not worth waking the thread.
      if (state === 'ringing') return;
      worker.postMessage({ type: 'call-state', callId, state, serverTimeMs: clock.now() });
    },
    listCalls: async () => (await worker.getSnapshot()).calls,
    getStatistics: async () => (await worker.getSnapshot()).statistics,
    replaceCertificate(certificate) {
      // Validated on this thread, since an exception in the worker would drop every call.
      createRelaySecureContext(certificate);
      settings.certificate = certificate;
      worker.postMessage({ type: 'certificate', certificate });
    },
    async close() {
      isClosed = true;
      clearTimeout(restartTimer);
      await worker.terminate();
    },
  };
}
