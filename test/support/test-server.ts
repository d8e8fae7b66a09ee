/** The real link server on a free loopback port, with a real database and stand-ins for the rest. */
import { DEFAULT_LIMITS, type Limits, type ServerConfig } from '@call-link/server/config.ts';
import { createDatabase, type Database } from '@call-link/server/database/database.ts';
import { migrateToLatest } from '@call-link/server/database/migrate.ts';
import type { Relay } from '@call-link/server/relay/relay.ts';
import { createServer, type LinkServer } from '@call-link/server/server.ts';
import { pino } from 'pino';
import { createTestDatabase } from './database.ts';
import { createRecordingPushSender, type RecordingPushSender } from './recording-push-sender.ts';
import { createRecordingRelay } from './recording-relay.ts';
import { createTestClock, type TestClock } from './test-clock.ts';

export const TEST_POOL_SIZE = 4;
export const TEST_RELAY_SECRET = 'relay-secret-for-tests';

export interface TestServerOptions {
  /** By default the server gets a database of its own, which `close` drops. */
  databaseUrl?: string;
  port?: number;
  clock?: TestClock;
  push?: RecordingPushSender;
  /** By default a `RecordingRelay`. Whoever hands one in closes it. */
  relay?: Relay;
  limits?: Partial<Limits>;
  /** By default loopback is a trusted proxy, so that a test caller can choose its address. */
  config?: Partial<Omit<ServerConfig, 'limits'>>;
  /** The last chance to add a plugin or a hook to the Fastify instance. */
  beforeListen?: (app: LinkServer['app']) => unknown;
}

export interface TestServer extends LinkServer {
  /** Where it listens. Also `config.publicUrl`, unless the options name another. */
  url: string;
  config: ServerConfig;
  clock: TestClock;
  push: RecordingPushSender;
  database: Database;
  /** Every line logged, at every level. */
  logLines: string[];
}

async function startOnDatabase(
  databaseUrl: string,
  options: TestServerOptions,
): Promise<TestServer> {
  const {
    clock = createTestClock(),
    push = createRecordingPushSender(),
    relay = createRecordingRelay(),
  } = options;
  const database = createDatabase(databaseUrl, { maxConnections: TEST_POOL_SIZE });
  await migrateToLatest(database);

  const config: ServerConfig = {
    publicUrl: `http://127.0.0.1:${options.port ?? 80}`,
    secret: 'server-secret-for-tests',
    relaySecret: TEST_RELAY_SECRET,
    trustedProxies: ['127.0.0.1'],
    pageDirectory: null,
    ...options.config,
    limits: { ...DEFAULT_LIMITS, ...options.limits },
  };
  const logLines: string[] = [];
  const logger = pino({ level: 'trace' }, { write: (line) => void logLines.push(line) });
  const server = await createServer({ database, clock, push, relay, config, logger });
  await options.beforeListen?.(server.app);
  const url = await server.app.listen({ host: '127.0.0.1', port: options.port ?? 0 });
  // A free port is known only now.
  config.publicUrl = options.config?.publicUrl ?? url;

  const close = () => server.close().then(() => database.destroy());
  return { ...server, url, config, clock, push, database, logLines, close };
}

export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  if (options.databaseUrl) return startOnDatabase(options.databaseUrl, options);
  const { url, drop } = await createTestDatabase();
  try {
    const server = await startOnDatabase(url, options);
    return { ...server, close: () => server.close().finally(drop) };
  } catch (error) {
    await drop();
    throw error;
  }
}

/** Starts another instance of the same service: one database, clock, push service and public URL. */
export function startSecondServer(first: TestServer, options: TestServerOptions = {}) {
  const { limits, ...config } = first.config;
  return startTestServer({
    databaseUrl: first.database.url,
    clock: first.clock,
    push: first.push,
    config,
    limits,
    ...options,
  });
}
