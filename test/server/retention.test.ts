import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { registerTestDevice } from '../support/test-device.ts';
import {
  advanceAndRunJobs,
  DAY_MS,
  dumpDatabase,
  HOUR_MS,
  MINUTE_MS,
  setUpConnectedCall,
  setUpLink,
  startFileServer,
} from './scenarios.ts';

const server = await startFileServer();

/** Checks that the database holds `value` a minute before `retentionMs` from now, and not a minute after. */
async function expectRetention(value: string, retentionMs: number) {
  await advanceAndRunJobs(server, retentionMs - MINUTE_MS);
  expect(await dumpDatabase(server)).toContain(value);
  await advanceAndRunJobs(server, 2 * MINUTE_MS);
  expect(await dumpDatabase(server)).not.toContain(value);
}

async function listTablesWithRows() {
  const names: string[] = [];
  for (const { name } of await server.database.introspection.getTables()) {
    const { rows } = await sql`select from ${sql.table(name)} limit 1`.execute(server.database);
    if (rows.length > 0) names.push(name);
  }
  return names;
}

test('an answered call is kept for 15 minutes', async () => {
  const { callId, callerSocket } = await setUpConnectedCall(server);
  callerSocket.send({ type: 'leave', reason: 'hang-up' });
  await callerSocket.closed;
  await expectRetention(callId, 15 * MINUTE_MS);
});

test("the caller's key is kept only while the call is live", async () => {
  const { caller, callerSocket } = await setUpConnectedCall(server);
  expect(await dumpDatabase(server)).toContain(caller.keys.callerKey);
  callerSocket.send({ type: 'leave', reason: 'hang-up' });
  await callerSocket.closed;
  expect(await dumpDatabase(server)).not.toContain(caller.keys.callerKey);
});

test('an acknowledged record is kept for 15 minutes', async () => {
  const { device, link, caller } = await setUpLink(server);
  const { callId } = await caller.missCall(link.slug);
  await device.takeRecords();
  await expectRetention(callId, 15 * MINUTE_MS);
});

test('an unacknowledged record is kept for 30 days', async () => {
  const { link, caller } = await setUpLink(server);
  await expectRetention((await caller.missCall(link.slug)).callId, 30 * DAY_MS);
});

test('a link is kept until it expires', async () => {
  await expectRetention((await setUpLink(server)).link.id, 30 * MINUTE_MS);
});

test('an expired link is kept until the phone has fetched its records', async () => {
  const { device, link, caller } = await setUpLink(server);
  await caller.missCall(link.slug);
  await advanceAndRunJobs(server, DAY_MS);
  expect(await device.takeRecords()).toMatchObject([{ linkId: link.id }]);
  await server.runJobs();
  expect(await dumpDatabase(server)).not.toContain(link.id);
});

test('a Block is kept for 90 days, even when its device is deleted', async () => {
  const { device, link } = await setUpLink(server);
  await device.deleteLink(link, { reason: 'spam', callerFingerprint: null });
  await device.request('device/delete', {});
  await expectRetention(link.id, 90 * DAY_MS);
});

test('a device is kept for 180 days after its latest sync', async () => {
  const device = await registerTestDevice(server);
  server.clock.advance(100 * DAY_MS);
  await device.sync();
  await expectRetention(device.id, 180 * DAY_MS);
});

test('a test ring is kept for an hour', async () => {
  const { testRingId } = await (await registerTestDevice(server)).request('test-ring/schedule', {});
  await expectRetention(testRingId, HOUR_MS);
});

test('a nonce is kept for 2 minutes', async () => {
  await registerTestDevice(server);
  const { nonce } = await server.database
    .selectFrom('request_nonces')
    .select('nonce')
    .orderBy('expires_at', 'desc')
    .executeTakeFirstOrThrow();
  await expectRetention(nonce, 2 * MINUTE_MS);
});

test('a rate limit counter is kept for its window', async () => {
  await advanceAndRunJobs(server, 2 * DAY_MS);
  await registerTestDevice(server);
  const { key } = await server.database
    .selectFrom('rate_limits')
    .select('key')
    .executeTakeFirstOrThrow();
  await expectRetention(key, HOUR_MS);
});

test('one sweep deletes more rows than fit one batch', async () => {
  await advanceAndRunJobs(server, HOUR_MS);
  await sql`insert into request_nonces select n::text, 0 from generate_series(1, 2500) as n`.execute(
    server.database,
  );
  await server.runJobs();
  expect(await listTablesWithRows()).not.toContain('request_nonces');
});

test('after a year without use only slug hashes and the running relay remain', async () => {
  const { link, caller } = await setUpLink(server);
  await caller.missCall(link.slug);
  await advanceAndRunJobs(server, 365 * DAY_MS);
  expect(await listTablesWithRows()).toEqual(['relays', 'used_slug_hashes']);
});
