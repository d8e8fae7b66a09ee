import { TEST_RING_DELAY_MS } from '@call-link/core/protocol/api.ts';
import { MAX_SOCKET_MESSAGE_BYTES } from '@call-link/core/protocol/signalling.ts';
import { RING_TIMEOUT_MS } from '@call-link/core/protocol/timeouts.ts';
import { createDatabase } from '@call-link/server/database/database.ts';
import { migrateToLatest } from '@call-link/server/database/migrate.ts';
import { afterAll, describe, expect, test } from 'vitest';
import { postText } from '../support/api-request.ts';
import { createTestDatabase } from '../support/database.ts';
import { createTestCaller } from '../support/test-caller.ts';
import { createTestDevice, registerTestDevice } from '../support/test-device.ts';
import { startSecondServer } from '../support/test-server.ts';
import { joinRoom } from '../support/test-socket.ts';
import {
  addInstance,
  createSignal,
  holdPushes,
  MINUTE_MS,
  readCall,
  setUpConnectedCall,
  setUpLink,
  setUpRingingCall,
  startFileServer,
} from './scenarios.ts';

const first = await startFileServer();
const second = await startSecondServer(first);
const instances = [first, second];
afterAll(() => second.close());

async function runJobsOnBoth(advanceMs = 0) {
  first.clock.advance(advanceMs);
  await Promise.all(instances.map((instance) => instance.runJobs()));
}

async function countEndedCalls(reason: string) {
  const metrics = await Promise.all(
    instances.map(({ metricsRegistry }) =>
      metricsRegistry.getSingleMetric('call_link_ended_calls_total')!.get(),
    ),
  );
  return metrics
    .flatMap(({ values }) => values)
    .filter(({ labels }) => labels.reason === reason)
    .reduce((sum, { value }) => sum + value, 0);
}

describe('with the owner and the caller on different instances', () => {
  test('Accept and hang-up reach the other side', async () => {
    const { callerSocket, ownerSocket } = await setUpConnectedCall(first, second);
    callerSocket.send({ type: 'leave', reason: 'hang-up' });
    expect(await ownerSocket.waitForEnd()).toBe('hung-up');
  });

  test('a burst of signals arrives complete and in order', async () => {
    const { callerSocket, ownerSocket } = await setUpConnectedCall(first, second);
    const signals = Array.from({ length: 100 }, (_, index) =>
      createSignal(index, 'x'.repeat(1 + index * 20)),
    );
    signals.forEach(ownerSocket.send);
    for (const signal of signals) expect(await callerSocket.takeMessage('signal')).toEqual(signal);
  });

  test('a signal of the maximum size that is all escapes arrives', async () => {
    const { callerSocket, ownerSocket } = await setUpConnectedCall(first, second);
    const freeBytes = MAX_SOCKET_MESSAGE_BYTES - JSON.stringify(createSignal(1, '')).length;
    const signal = createSignal(1, '"'.repeat(freeBytes / 2));
    callerSocket.send(signal);
    expect(await ownerSocket.takeMessage('signal')).toEqual(signal);
  });
});

describe('across two instances', () => {
  test('exactly one of 20 callers rings', async () => {
    const { device, link } = await setUpLink(first);
    await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        createTestCaller(instances[index % 2]).ring(link.slug),
      ),
    );
    expect(device.listRings()).toHaveLength(1);
  });

  test('one caller has five attempts in all', async () => {
    const { link, caller } = await setUpLink(first);
    const results = await Promise.allSettled(
      Array.from({ length: 20 }, (_, index) =>
        createTestCaller(instances[index % 2], caller).ring(link.slug),
      ),
    );
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(5);
  });

  test('a replayed request is refused', async () => {
    const headers = { authorization: createTestDevice(first).sign('device/delete', '{}') };
    await postText(first.url, 'device/delete', '{}', headers);
    const replay = await postText(second.url, 'device/delete', '{}', headers);
    expect(await replay.json()).toMatchObject({ error: 'replayed-request' });
  });

  test('each ring times out once, with one notice', async () => {
    const calls = await Promise.all(
      Array.from({ length: 8 }, () => setUpRingingCall(first, second)),
    );
    const countBefore = await countEndedCalls('no-answer');
    await runJobsOnBoth(RING_TIMEOUT_MS);
    await runJobsOnBoth();
    expect((await countEndedCalls('no-answer')) - countBefore).toBe(8);
    expect(calls.map(({ device }) => device.listNotices().length)).toEqual(Array(8).fill(1));
  });

  test('each expiry notice is sent once', async () => {
    const device = await registerTestDevice(first);
    const links = await Promise.all(Array.from({ length: 10 }, () => device.createLink()));
    await runJobsOnBoth(21 * MINUTE_MS);
    expect(
      device
        .listNotices()
        .map(({ data }) => data.linkId)
        .sort(),
    ).toEqual(links.map(({ id }) => id).sort());
  });

  test('Accept against the timeout has one winner, which both sides are told', async () => {
    // Only `timeoutInstance` sees the deadline as passed, so both transitions are valid at once.
    let leadMs = 0;
    const clock = { ...first.clock, now: () => first.clock.now() + leadMs };
    const timeoutInstance = await addInstance(first, { clock });
    for (let round = 0; round < 12; round += 1) {
      const { device, callId, callerSocket, ownerSocket } = await setUpRingingCall(first, second);
      await first.database
        .updateTable('calls')
        .set({ deadline: first.clock.now() + 10_000 })
        .where('id', '=', callId)
        .execute();
      leadMs = 10_000;
      setTimeout(() => ownerSocket.send({ type: 'accept' }), round * 2);
      await timeoutInstance.runJobs();
      leadMs = 0;

      const { status } = await ownerSocket.takeMessage('status');
      expect((await callerSocket.takeMessage('status')).status).toEqual(status);
      expect(await readCall(first, callId)).toMatchObject({ state: status.state, version: 1 });
      expect(await device.takeRecords()).toHaveLength(status.state === 'ended' ? 1 : 0);
    }
  });
});

describe('an instance that stops', () => {
  test('is no longer ready', async () => {
    const instance = await addInstance(first);
    expect((await instance.app.inject('/readyz')).statusCode).toBe(200);
    const closing = instance.close();
    const response = await new Promise((resolve) =>
      instance.app.inject('/readyz', (_error, result) => resolve(result)),
    );
    await closing;
    expect(response).toMatchObject({ statusCode: 503 });
  });

  test('closes its sockets, and their call goes on through another instance', async () => {
    const instance = await addInstance(first);
    const { ticket, callerSocket } = await setUpConnectedCall(first, instance);
    await instance.close();
    expect(await callerSocket.closed).toEqual({ code: 1012, reason: 'server-stopping' });
    expect((await joinRoom(second.url, ticket)).messages[0]).toMatchObject({
      status: { state: 'connected' },
    });
  });

  test('waits for the ring push in progress', async () => {
    const instance = await addInstance(first);
    const { device, link, caller } = await setUpLink(instance);
    const answerPushes = holdPushes(instance, device.voipToken);
    const { callId, socket } = await caller.startCall(link.slug);
    const closing = instance.close();
    await socket.closed;
    answerPushes({ status: 'misconfigured', detail: 'BadTopic' });
    await closing;
    expect(await readCall(first, callId)).toMatchObject({ end_reason: 'failed' });
  });

  test('leaves its test ring to the others, which send it once', async () => {
    const instance = await addInstance(first);
    const device = await registerTestDevice(instance);
    await device.request('test-ring/schedule', {});
    await instance.close();
    await runJobsOnBoth(TEST_RING_DELAY_MS);
    expect(device.listRings()).toHaveLength(1);
  });
});

test('three instances can migrate an empty database at once', async ({ onTestFinished }) => {
  const { url, drop } = await createTestDatabase();
  const database = createDatabase(url);
  onTestFinished(() => database.destroy().then(drop));
  await Promise.all([1, 2, 3].map(() => migrateToLatest(database)));
  expect(await database.selectFrom('links').selectAll().execute()).toEqual([]);
});
