/** Runs real coturn on loopback, with the configuration that we ship. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { CoturnHost } from '@call-link/server/relay/coturn/coturn-relay.ts';
import { probeStunServer } from '@call-link/server/relay/coturn/stun-probe.ts';
import { allocateFreePort } from './free-port.ts';

const SHIPPED_CONFIG_URL = new URL(
  '../../apps/server/relay/coturn/turnserver.conf',
  import.meta.url,
);
const HOST = '127.0.0.1';
const START_TIMEOUT_MS = 20_000;
const PROBE_TIMEOUT_MS = 500;
const PROBE_INTERVAL_MS = 25;

export interface CoturnProcess extends CoturnHost {
  ports: { udp: number; tcp: number };
  pid: number;
  /** Returns coturn's output so far. It is complete once `stop` has resolved. */
  getLog(): string;
  stop(): Promise<void>;
}

async function waitUntilListening(port: number) {
  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  for (;;) {
    try {
      return await probeStunServer(HOST, port, PROBE_TIMEOUT_MS);
    } catch (error) {
      if (Date.now() > deadlineMs) throw error;
      await sleep(PROBE_INTERVAL_MS);
    }
  }
}

/** The result is a host for `createCoturnRelay`. `extraSettings` are lines of turnserver.conf. */
export async function startCoturn(options: {
  secret: string;
  port?: number;
  extraSettings?: string[];
}): Promise<CoturnProcess> {
  const { secret, port = await allocateFreePort(), extraSettings = [] } = options;
  const directory = await mkdtemp(join(tmpdir(), 'coturn-'));
  const configPath = join(directory, 'turnserver.conf');
  const settings = [
    await readFile(SHIPPED_CONFIG_URL, 'utf8'),
    // What an operator appends.
    `static-auth-secret=${secret}`,
    `relay-ip=${HOST}`,
    `allowed-peer-ip=${HOST}`,
    // What an unprivileged process on loopback needs.
    `listening-ip=${HOST}`,
    `listening-port=${port}`,
    'allow-loopback-peers',
    'no-tls',
    `pidfile=${join(directory, 'turnserver.pid')}`,
    `userdb=${join(directory, 'turndb')}`,
    ...extraSettings,
  ];
  await writeFile(configPath, `${settings.join('\n')}\n`);

  let log = '';
  const child = spawn('turnserver', ['-c', configPath]);
  child.stdout.on('data', (chunk) => (log += chunk));
  child.stderr.on('data', (chunk) => (log += chunk));
  const closed = new Promise((resolve) => child.once('close', resolve));

  async function stop() {
    child.kill('SIGKILL');
    await closed;
    await rm(directory, { recursive: true, force: true });
  }

  try {
    await once(child, 'spawn');
    await waitUntilListening(port);
  } catch (cause) {
    await stop();
    throw new Error(`turnserver did not start. Is coturn installed?\n${log}`, { cause });
  }
  return { host: HOST, ports: { udp: port, tcp: port }, pid: child.pid!, getLog: () => log, stop };
}
