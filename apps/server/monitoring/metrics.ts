/** The Prometheus metrics of one process. Every label takes its values from a fixed list. */
import { Counter, Gauge, Histogram, Registry } from 'prom-client';
import type { Relay, RelayStatistics } from '../relay/relay.ts';

export interface Metrics {
  registry: Registry;
  requestDuration: Histogram<'route' | 'status'>;
  callAttempts: Counter<'result'>;
  endedCalls: Counter<'reason'>;
  pushes: Counter<'kind' | 'status'>;
  jobFailures: Counter<'job'>;
  openSockets: Gauge;
}

function registerRelayMetrics(registry: Registry, relay: Relay): void {
  function addGauge(name: string, help: string, statistic: keyof RelayStatistics): void {
    const gauge: Gauge = new Gauge({
      name,
      help,
      registers: [registry],
      collect: async () => gauge.set((await relay.getStatistics())[statistic]),
    });
  }

  function addCounter(name: string, help: string, statistic: keyof RelayStatistics): void {
    const counter: Counter = new Counter({
      name,
      help,
      registers: [registry],
      collect: async () => {
        const total = (await relay.getStatistics())[statistic];
        counter.reset();
        counter.inc(total);
      },
    });
  }

  addGauge('call_link_relay_calls', 'Calls on the built-in relay.', 'callCount');
  addGauge('call_link_relay_allocations', 'Open TURN allocations.', 'allocationCount');
  addCounter('call_link_relay_packets_total', 'Packets forwarded.', 'forwardedPacketCount');
  addCounter('call_link_relay_bytes_total', 'Bytes forwarded.', 'forwardedByteCount');
  addCounter('call_link_relay_dropped_packets_total', 'Packets dropped.', 'droppedPacketCount');
}

export function createMetrics({ relay }: { relay: Relay }): Metrics {
  const registry = new Registry();
  const registers = [registry];
  registerRelayMetrics(registry, relay);
  return {
    registry,
    requestDuration: new Histogram({
      name: 'call_link_request_duration_seconds',
      help: 'HTTP requests by route pattern and status code.',
      labelNames: ['route', 'status'],
      buckets: [0.002, 0.005, 0.015, 0.05, 0.1, 0.25, 1, 5],
      registers,
    }),
    callAttempts: new Counter({
      name: 'call_link_call_attempts_total',
      help: 'Call attempts on live links that passed the rate limit, by admission result.',
      labelNames: ['result'],
      registers,
    }),
    endedCalls: new Counter({
      name: 'call_link_ended_calls_total',
      help: 'Admitted calls that this process ended, by reason.',
      labelNames: ['reason'],
      registers,
    }),
    pushes: new Counter({
      name: 'call_link_pushes_total',
      help: 'Rings and notices handed to a push service, by its answer.',
      labelNames: ['kind', 'status'],
      registers,
    }),
    jobFailures: new Counter({
      name: 'call_link_job_failures_total',
      help: 'Failed runs of periodic jobs.',
      labelNames: ['job'],
      registers,
    }),
    openSockets: new Gauge({
      name: 'call_link_open_sockets',
      help: 'Open signalling sockets.',
      registers,
    }),
  };
}
