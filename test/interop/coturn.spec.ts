/** What is particular to coturn. The `coturn` project runs the other call tests through it. */
import {
  expectMediaRecord,
  expectToneStopped,
  expectVoiceBothWays,
} from '../browser/support/audio.ts';
import { expect, test } from '../browser/support/call-fixtures.ts';
import { startCoturnPool } from './support/coturn-pool.ts';

test.use({ serverOptions: { startRelay: ({ secret }) => startCoturnPool(secret, 2) } });

test('coturn has no gate, so neither side connects before Accept', async ({
  phone,
  ringingCaller,
}) => {
  await expectMediaRecord(ringingCaller.page, { connectionStates: [] });
  await expectMediaRecord(phone.page, { connectionStates: [] });

  await phone.accept();

  await expectVoiceBothWays(phone, ringingCaller);
});

test('a call moves to the other coturn host when its own is killed', async ({
  server,
  phone,
  connectedCaller,
}) => {
  const safetyCode = await connectedCaller.readSafetyCode();
  const { relay } = await server.database.selectFrom('calls').select('relay').executeTakeFirst();

  await server.relay.hosts.find(({ ports }) => relay.id.endsWith(`:${ports.udp}`)).stop();
  await expectToneStopped(phone, connectedCaller);

  await expectVoiceBothWays(phone, connectedCaller);
  expect(await phone.readSafetyCode()).toBe(safetyCode);
  expect(server.listRings()).toHaveLength(1);
});
