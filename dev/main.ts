/** `npm run dev`: the link server, its relay and the dev phone, on loopback, until a signal. */
import { startExpoDevServer } from './server/expo-cli.ts';
import { prepareDevDatabase } from './server/local-postgres.ts';
import { assertPortsAvailable, parsePorts } from './server/port-check.ts';
import { SetupError } from './setup-error.ts';

/** They run in reverse order, however far the start has come. */
const cleanups: (() => Promise<unknown>)[] = [];

/** The listeners stay, because Ctrl-C arrives twice: from the terminal, and forwarded by npm. */
function waitForStopSignal(): Promise<unknown> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });
}

async function serve(): Promise<never> {
  const ports = parsePorts(process.env.PORT);
  await assertPortsAvailable(ports);
  const databaseUrl = await prepareDevDatabase(process.env.DATABASE_URL);

  console.log('Starting. The first run takes longer, because it compiles the app.');
  const expo = startExpoDevServer(ports.phone);
  cleanups.push(() => expo.close());

  // Metro is the slowest part, so it starts before the server's modules are loaded.
  const { startBackend } = await import('./server/backend.ts');
  await Promise.all([
    startBackend({ ports, databaseUrl, addCleanup: (cleanup) => cleanups.push(cleanup) }),
    expo.waitUntilBundled(),
  ]);
  console.log(`Phone: ${expo.url}`);

  await expo.exited;
  throw new SetupError("Expo's dev server has exited.");
}

try {
  await Promise.race([serve(), waitForStopSignal()]);
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
}
for (const cleanup of cleanups.toReversed()) await cleanup().catch(console.error);
process.exit();
