/** The real link server and relay, with the stand-ins for the push service and the radios. */
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildCallerPage } from '@call-link/caller/build/build-page.ts';
import { DEFAULT_LIMITS } from '@call-link/server/config.ts';
import { createDatabase } from '@call-link/server/database/database.ts';
import { migrateToLatest } from '@call-link/server/database/migrate.ts';
import { startBuiltInRelay } from '@call-link/server/relay/built-in/start-relay.ts';
import { createServer } from '@call-link/server/server.ts';
import { pino } from 'pino';
import { LOOPBACK_HOST, type DevPorts } from '../ports.ts';
import { allowDevPhoneOrigin } from './dev-phone-cors.ts';
import { startNearbyHub } from './nearby-hub.ts';
import { startPushService } from './push-service.ts';

// Constant, so that call tokens survive a restart. Everything listens on loopback only.
const SERVER_SECRET = 'development-only-server-secret-0000';
const RELAY_SECRET = 'development-only-relay-secret-00000';

export interface BackendOptions {
  ports: DevPorts;
  databaseUrl: string;
  /** Receives each part's cleanup as soon as that part has started. */
  addCleanup: (cleanup: () => Promise<unknown>) => void;
}

export async function startBackend({
  ports,
  databaseUrl,
  addCleanup,
}: BackendOptions): Promise<void> {
  const clock = { now: Date.now };
  const logger = pino({ level: 'warn' });

  const pageDirectory = await mkdtemp(join(tmpdir(), 'call-link-page-'));
  addCleanup(() => rm(pageDirectory, { recursive: true, force: true }));
  const database = createDatabase(databaseUrl);
  addCleanup(() => database.destroy());
  await Promise.all([buildCallerPage(pageDirectory), migrateToLatest(database)]);

  const pushService = await startPushService({ port: ports.pushService, clock });
  addCleanup(() => pushService.close());
  const nearbyHub = await startNearbyHub({ host: LOOPBACK_HOST, port: ports.nearbyHub });
  addCleanup(() => nearbyHub.close());
  const relay = await startBuiltInRelay({
    secret: RELAY_SECRET,
    clock,
    logger,
    workerUrl: new URL('relay-worker.js', import.meta.url),
    listen: { hosts: [LOOPBACK_HOST], ports: { udp: ports.relay, tcp: ports.relay } },
    advertise: { host: LOOPBACK_HOST },
  });
  addCleanup(() => relay.close());

  const server = await createServer({
    database,
    clock,
    push: pushService.sender,
    relay,
    logger,
    config: {
      publicUrl: `http://${LOOPBACK_HOST}:${ports.server}`,
      secret: SERVER_SECRET,
      relaySecret: RELAY_SECRET,
      trustedProxies: [],
      pageDirectory,
      limits: DEFAULT_LIMITS,
    },
  });
  addCleanup(() => server.close());
  await allowDevPhoneOrigin(server.app);
  await server.app.listen({ host: LOOPBACK_HOST, port: ports.server });
}
