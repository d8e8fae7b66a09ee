/** The link server, assembled from the parts that an entry hands in. */
import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import type { Registry } from 'prom-client';
import { trackLiveCalls } from './calls/live-calls.ts';
import { createRelayRegistry } from './calls/relay-registry.ts';
import type { Clock } from './clock.ts';
import type { ServerConfig } from './config.ts';
import type { ServerContext } from './context.ts';
import { createBus } from './database/bus.ts';
import type { Database } from './database/database.ts';
import { sendDueTestRings } from './devices/test-rings.ts';
import { registerApiRoutes } from './http/api-routes.ts';
import { createApp } from './http/app.ts';
import { createClientAddressReader, type GetClientAddress } from './http/client-address.ts';
import { createBackgroundTasks } from './jobs/background-tasks.ts';
import { sweepTables } from './jobs/retention.ts';
import { startScheduler } from './jobs/scheduler.ts';
import { createLocalRateLimiter } from './limits/local-rate-limiter.ts';
import { findPageLink } from './links/read-links.ts';
import { registerHealthRoutes } from './monitoring/health-routes.ts';
import { createMetrics } from './monitoring/metrics.ts';
import { sendExpiryNotices } from './notices/expiry-notices.ts';
import { sendMissedNotices } from './notices/missed-notices.ts';
import { registerPageRoutes } from './page/page-routes.ts';
import type { PushSender } from './push/push-sender.ts';
import type { Relay } from './relay/relay.ts';
import { attachSignallingEndpoint } from './signalling/endpoint.ts';

/** For the requests in progress when the server stops. */
const DRAIN_TIMEOUT_MS = 2_000;

export interface ServerParts {
  /** Already migrated. */
  database: Database;
  clock: Clock;
  push: PushSender;
  relay: Relay;
  config: ServerConfig;
  logger: Logger;
}

export interface LinkServer {
  /** Not yet listening. */
  app: FastifyInstance;
  /** For a private listener. `app` does not serve it. */
  metricsRegistry: Registry;
  /** Runs every periodic job now, and waits for the pushes in progress. */
  runJobs(): Promise<void>;
  /** Drains this process and ends no call. The entry then closes the relay and the database. */
  close(): Promise<void>;
}

async function registerCallerPage(
  app: FastifyInstance,
  context: ServerContext,
  getClientAddress: GetClientAddress,
): Promise<void> {
  const { config, clock } = context;
  if (config.pageDirectory === null) return;
  const pageLimiter = createLocalRateLimiter({ rate: config.limits.pageLoadsPerAddress, clock });
  await registerPageRoutes(app, {
    directory: config.pageDirectory,
    publicUrl: config.publicUrl,
    findLink: (slug) => findPageLink(context, slug),
    admitPageLoad: (request) => pageLimiter.consume(getClientAddress(request.raw)),
  });
}

async function drainRequests(app: FastifyInstance): Promise<void> {
  const timer = setTimeout(() => app.server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await app.close();
  clearTimeout(timer);
}

export async function createServer({ relay, ...parts }: ServerParts): Promise<LinkServer> {
  const { database, clock, config, logger } = parts;
  const context: ServerContext = {
    ...parts,
    metrics: createMetrics({ relay }),
    bus: createBus({ databaseUrl: database.url, logger }),
    relayRegistry: createRelayRegistry({ databaseUrl: database.url, clock, relay, logger }),
    backgroundTasks: createBackgroundTasks({ logger }),
  };
  const { bus, relayRegistry, backgroundTasks } = context;
  const liveCalls = trackLiveCalls(context, relay);
  const getClientAddress = createClientAddressReader(config.trustedProxies);
  let closing: Promise<void> | null = null;

  const app = createApp(context);
  registerHealthRoutes(app, () => !closing && bus.isConnected() && relayRegistry.isReady());
  registerApiRoutes(app, context, getClientAddress);
  await registerCallerPage(app, context, getClientAddress);
  const signalling = attachSignallingEndpoint(context, {
    httpServer: app.server,
    rooms: liveCalls.rooms,
    getClientAddress,
  });

  await relayRegistry.refresh();
  await bus.ensureConnected();
  const scheduler = startScheduler(context, [
    { name: 'connect-bus', intervalMs: 1_000, run: () => bus.ensureConnected() },
    ...liveCalls.jobs,
    { name: 'send-test-rings', intervalMs: 1_000, run: () => sendDueTestRings(context) },
    { name: 'send-missed-notices', intervalMs: 1_000, run: () => sendMissedNotices(context) },
    { name: 'send-expiry-notices', intervalMs: 5_000, run: () => sendExpiryNotices(context) },
    { name: 'sweep-tables', intervalMs: 60_000, run: () => sweepTables(context) },
  ]);

  async function drainServer(): Promise<void> {
    await scheduler.stop();
    backgroundTasks.start('deregister-relay', () => relayRegistry.deregister());
    await Promise.all([signalling.close(), drainRequests(app)]);
    await backgroundTasks.waitUntilIdle();
    await Promise.all([bus.close(), relayRegistry.close()]);
  }

  return {
    app,
    metricsRegistry: context.metrics.registry,
    runJobs: async () => {
      await scheduler.runNow();
      await backgroundTasks.waitUntilIdle();
    },
    close: () => (closing ??= drainServer()),
  };
}
