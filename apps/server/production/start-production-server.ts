/** Hands the real parts to the link server, and opens its listeners. */
import type { Server as HttpsServer } from 'node:https';
import { DAY_SEC } from '@call-link/core/links/lifetime.ts';
import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import { createDatabase } from '../database/database.ts';
import { migrateToLatest } from '../database/migrate.ts';
import { createPlatformPushSender } from '../push/platform-push-sender.ts';
import { createServer } from '../server.ts';
import { getUrlHost, isLoopbackHost } from '../settings/addresses.ts';
import { readCertificate } from '../settings/certificate-files.ts';
import type { Settings } from '../settings/settings.ts';
import { startCertificateReloader } from './certificate-reloader.ts';
import { startConfiguredRelay } from './configured-relay.ts';
import { startMetricsListener } from './metrics-listener.ts';
import { createDatabaseError, createListenError } from './startup-errors.ts';

const HSTS_MAX_AGE_SEC = 365 * DAY_SEC;

export interface ProductionServer {
  /** Drains this process and ends no call. */
  close(): Promise<void>;
}

/** Not on loopback, where it would force HTTPS on every other local port too. */
function addHstsHeader(app: FastifyInstance, publicUrl: string): void {
  if (isLoopbackHost(getUrlHost(new URL(publicUrl)))) return;
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('strict-transport-security', `max-age=${HSTS_MAX_AGE_SEC}`);
    done();
  });
}

export async function startProductionServer({
  settings,
  pageDirectory,
  relayWorkerUrl,
  logger,
}: {
  settings: Settings;
  pageDirectory: string;
  relayWorkerUrl: URL;
  logger: Logger;
}): Promise<ProductionServer> {
  const clock = { now: Date.now };
  const { host, port, certificateFiles } = settings.http;
  const certificate = certificateFiles ? readCertificate(certificateFiles) : undefined;
  const config = { ...settings.config, pageDirectory, certificate };

  const database = createDatabase(settings.database.url, settings.database);
  await migrateToLatest(database).catch((error: unknown) => {
    throw createDatabaseError(error);
  });
  const relay = await startConfiguredRelay({
    settings: settings.relay,
    secret: config.relaySecret,
    workerUrl: relayWorkerUrl,
    clock,
    logger,
  });
  const push = createPlatformPushSender({ settings: settings.push, clock, logger });
  const server = await createServer({ database, clock, push, relay, config, logger });
  addHstsHeader(server.app, config.publicUrl);
  let metricsListener: FastifyInstance | undefined;

  async function close(): Promise<void> {
    await server.close();
    push.close();
    await Promise.all([metricsListener?.close(), relay.close(), database.destroy()]);
  }

  try {
    await server.app.listen({ host, port }).catch((error: unknown) => {
      throw createListenError(error, { host: 'HOST', port: 'PORT' });
    });
    if (settings.metrics) {
      metricsListener = await startMetricsListener(server.metricsRegistry, settings.metrics);
    }
  } catch (error) {
    // The relay is already advertised, and other processes would give it calls.
    await close();
    throw error;
  }

  if (certificateFiles && certificate) {
    startCertificateReloader({
      files: certificateFiles,
      certificate,
      applyCertificate: (renewed) => (server.app.server as HttpsServer).setSecureContext(renewed),
      logger: logger.child({ listener: 'https' }),
    });
  }
  return { close };
}
