/** `npm run dev`, run as a developer runs it. */
import { createServer } from 'node:net';
import { createTestDatabase } from '../support/database.ts';
import { arePortsAvailable, findAvailablePorts, spawnDevCommand } from '../support/dev-command.ts';
import { expectVoiceBothWays, PHONE_TONES_HZ } from './support/audio.ts';
import { createDevPhone } from './support/dev-phone.ts';
import { expect, test as base } from './support/fixtures.ts';

const test = base.extend<{ runDev: typeof spawnDevCommand }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  runDev: async ({}, use) => {
    // Dropped at once, so that the command has to create it.
    const database = await createTestDatabase();
    await database.drop();
    let command: ReturnType<typeof spawnDevCommand> | undefined;
    await use((settings) => {
      command = spawnDevCommand({ DATABASE_URL: database.url, ...settings });
      return command;
    });
    command?.sendSigterm();
    await command?.waitForExit();
    await database.drop();
  },
});

test('npm run dev serves a working phone and caller page until SIGINT', async ({
  runDev,
  openPage,
  openCaller,
}) => {
  // Metro's cache may be empty.
  test.slow();
  const ports = await findAvailablePorts();
  const command = runDev({ PORT: String(ports.server) });

  const [toneHz] = PHONE_TONES_HZ;
  const phone = createDevPhone(await openPage(await command.readPhoneUrl(), toneHz), toneHz);
  await phone.completeOnboarding();
  const caller = await openCaller(await phone.createLink());
  await caller.call();
  await phone.accept();
  await expectVoiceBothWays(phone, caller);

  command.sendSigintToGroup();
  await command.waitForExit();
  expect(await arePortsAvailable(ports)).toBe(true);
});

test('npm run dev names a port that is in use', async ({ runDev }) => {
  const ports = await findAvailablePorts();
  const listener = createServer().listen(ports.phone, '127.0.0.1');

  const result = await runDev({ PORT: String(ports.server) }).waitForExit();
  listener.close();

  expect(result).toEqual({
    exitCode: 1,
    errorOutput: `Port ${ports.phone} is in use. Set PORT to the first of 5 consecutive free ports.\n`,
  });
});

test('npm run dev says in one line what to do when PostgreSQL is unreachable', async ({
  runDev,
}) => {
  const ports = await findAvailablePorts();

  const { exitCode, errorOutput } = await runDev({
    PORT: String(ports.server),
    DATABASE_URL: `postgres://127.0.0.1:${ports.relay}/call_link`,
  }).waitForExit();

  expect(exitCode).toBe(1);
  expect(errorOutput).toMatch(/^Cannot use PostgreSQL \(.*ECONNREFUSED.*set DATABASE_URL.*\n$/);
});
