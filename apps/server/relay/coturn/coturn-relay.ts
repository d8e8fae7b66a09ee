/** A pool of coturn hosts. coturn has no control channel, so this only tracks their health. */
import type { Logger } from 'pino';
import { describeError } from '../../monitoring/describe-error.ts';
import { EMPTY_RELAY_STATISTICS, type Relay, type RelayEndpoint } from '../relay.ts';
import { formatRelayUrls, type RelayPorts } from '../urls.ts';
import { probeStunServer } from './stun-probe.ts';

const DEFAULT_PROBE_INTERVAL_MS = 1_000;
const PROBE_TIMEOUT_MS = 1_000;
/** A probe is a single datagram, so one failure proves nothing. */
const UNHEALTHY_FAILURE_COUNT = 3;

export interface CoturnHost {
  /** The name or IP address at which clients and this server reach exactly one coturn. */
  host: string;
  ports: RelayPorts & { udp: number };
}

export interface CoturnRelayOptions {
  hosts: CoturnHost[];
  logger: Pick<Logger, 'error' | 'info'>;
  probeIntervalMs?: number;
}

interface HostMonitor {
  readonly endpoint: RelayEndpoint;
  isHealthy(): boolean;
  stop(): void;
}

async function startHostMonitor(
  { host, ports }: CoturnHost,
  { logger, probeIntervalMs = DEFAULT_PROBE_INTERVAL_MS }: CoturnRelayOptions,
): Promise<HostMonitor> {
  // Every server process derives the same id, so any of them can serve a call on this host.
  const relayId = `coturn:${host}:${ports.udp}`;
  let isHealthy = false;
  let isStopped = false;
  let failureCount = 0;
  let timer: NodeJS.Timeout | undefined;

  function recordSuccess(): void {
    if (!isHealthy) logger.info({ relayId }, 'The coturn host is healthy');
    isHealthy = true;
    failureCount = 0;
  }

  function recordFailure(error: unknown): void {
    failureCount += 1;
    if (failureCount !== UNHEALTHY_FAILURE_COUNT) return;
    isHealthy = false;
    logger.error(
      { relayId, error: describeError(error) },
      'The coturn host does not answer STUN probes',
    );
  }

  async function runProbe(): Promise<void> {
    await probeStunServer(host, ports.udp, PROBE_TIMEOUT_MS).then(recordSuccess, recordFailure);
    if (!isStopped) timer = setTimeout(() => void runProbe(), probeIntervalMs);
  }

  await runProbe();
  return {
    endpoint: { id: relayId, urls: formatRelayUrls(host, ports), isGated: false },
    isHealthy: () => isHealthy,
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}

/** Resolves after the first probe of every host, whether or not it answered. */
export async function createCoturnRelay(options: CoturnRelayOptions): Promise<Relay> {
  const monitors = await Promise.all(options.hosts.map((host) => startHostMonitor(host, options)));

  return {
    listHealthyEndpoints: () =>
      monitors
        .filter((monitor) => monitor.isHealthy())
        .map(({ endpoint }) => ({ ...endpoint, hasCapacity: true })),
    // coturn has no gate, and no packet passes through this process.
    setCallState: () => undefined,
    listCalls: () => Promise.resolve([]),
    getStatistics: () => Promise.resolve(EMPTY_RELAY_STATISTICS),
    close() {
      for (const monitor of monitors) monitor.stop();
      return Promise.resolve();
    },
  };
}
