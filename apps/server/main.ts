/** `npm start`: the production entry. It runs as part of the bundle that build/ writes. */
import { fileURLToPath } from 'node:url';
import { pino, stdTimeFunctions } from 'pino';
import { describeError } from './monitoring/describe-error.ts';
import { startProductionServer } from './production/start-production-server.ts';
import { loadEnvironment } from './settings/environment.ts';
import { exitOnSettingError } from './settings/setting-error.ts';
import { readSettings } from './settings/settings.ts';

/** Above the longest push, and below the 30 seconds after which orchestrators send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 20_000;

const logger = pino({
  timestamp: stdTimeFunctions.isoTime,
  formatters: { level: (level) => ({ level }) },
});

/** The listeners stay, so a repeated signal, as npm sends on Ctrl-C, cannot cut the drain short. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

async function runServer(): Promise<void> {
  const settings = readSettings(loadEnvironment());
  logger.level = settings.logLevel;
  const server = await startProductionServer({
    settings,
    pageDirectory: fileURLToPath(new URL('page', import.meta.url)),
    relayWorkerUrl: new URL('relay-worker.mjs', import.meta.url),
    logger,
  });

  const stopSignal = waitForStopSignal();
  logger.info(
    {
      port: settings.http.port,
      relay: settings.relay.type,
      hasApns: settings.push.apns !== null,
      hasFcm: settings.push.fcm !== null,
    },
    'server started',
  );
  logger.info({ signal: await stopSignal }, 'server draining');
  setTimeout(() => {
    logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'drain timed out');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  await server.close();
  logger.info('server stopped');
  // A connection to an unreachable push service or database may never finish closing.
  process.exit(0);
}

// Node's own report prints the error's message, which can quote a name or an address.
process.on('uncaughtException', (error) => {
  logger.fatal({ error: describeError(error) }, 'uncaught exception');
  process.exit(1);
});
// SIGHUP reloads certificates. Without a listener it would end a process that has none.
process.on('SIGHUP', () => logger.info('reload requested'));

await runServer().catch(exitOnSettingError);
