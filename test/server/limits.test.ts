import { randomBytes, randomUUID } from 'node:crypto';
import { SYNC_PAGE_SIZE } from '@call-link/core/protocol/api.ts';
import { DEFAULT_LIMITS, type Limits } from '@call-link/server/config.ts';
import { describe, expect, test } from 'vitest';
import { createClientAddress, postText } from '../support/api-request.ts';
import { createTestCaller } from '../support/test-caller.ts';
import { createTestDevice, registerTestDevice } from '../support/test-device.ts';
import { joinRoom, openTestSocket } from '../support/test-socket.ts';
import {
  addInstance,
  advanceAndRunJobs,
  createSignal,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  readCall,
  setUpConnectedCall,
  setUpLink,
  startFileServer,
} from './scenarios.ts';

const server = await startFileServer();
const addLimitedInstance = (limits: Partial<Limits>) => addInstance(server, { limits });

describe('request bodies', () => {
  test.each([
    [DEFAULT_LIMITS.maxBodyBytes, 'invalid-request'],
    [DEFAULT_LIMITS.maxBodyBytes + 1, 'body-too-large'],
  ])('of %d spaces get %s', async (byteCount, error) => {
    const response = await postText(server.url, 'calls/ring', ' '.repeat(byteCount));
    expect(await response.json()).toMatchObject({ error });
  });

  test('fit the acknowledgements of a full page of records', async () => {
    const { device, link } = await setUpConnectedCall(server);
    for (let recordCount = 0; recordCount < SYNC_PAGE_SIZE + 10; recordCount += 10) {
      await Promise.all(Array.from({ length: 10 }, () => createTestCaller(server).ring(link.slug)));
    }
    expect((await device.sync()).calls).toHaveLength(SYNC_PAGE_SIZE);
    expect(await device.takeRecords()).toHaveLength(SYNC_PAGE_SIZE + 10);
  });
});

describe('a socket is closed, and its call goes on, past', () => {
  test('the size of a signal', async () => {
    const { callId, callerSocket } = await setUpConnectedCall(server);
    callerSocket.send(createSignal(1, 'x'.repeat(DEFAULT_LIMITS.maxSignalBytes)));
    expect(await callerSocket.closed).toMatchObject({ code: 1009 });
    expect(await readCall(server, callId)).toMatchObject({ state: 'connected' });
  });

  test.each([
    {
      limit: 'the rate of signals',
      signalCount: 2 * DEFAULT_LIMITS.signalsPerSocket.count + 1,
      bodyBytes: 1,
    },
    { limit: 'the rate of signal bytes', signalCount: 90, bodyBytes: 6_000 },
  ])('$limit', async ({ signalCount, bodyBytes }) => {
    const { callId, callerSocket } = await setUpConnectedCall(server);
    for (let sequence = 0; sequence < signalCount; sequence += 1)
      callerSocket.send(createSignal(sequence, 'x'.repeat(bodyBytes)));
    expect(await callerSocket.closed).toEqual({ code: 1008, reason: 'rate-limited' });
    expect(await readCall(server, callId)).toMatchObject({ state: 'connected' });
  });
});

describe('per address', () => {
  test('a socket past the limit is refused until another closes', async () => {
    const { url } = await addLimitedInstance({ maxSocketsPerAddress: 1 });
    const address = createClientAddress();
    const socket = await openTestSocket(url, address);
    await openTestSocket(url, createClientAddress());
    await expect(openTestSocket(url, address)).rejects.toThrow('429');
    await socket.disconnect();
    await expect(openTestSocket(url, address)).resolves.toBeDefined();
  });

  test('sockets that are opened one after another are limited like requests', async () => {
    const { url } = await addLimitedInstance({ requestsPerAddress: { count: 1, windowSec: 60 } });
    const address = createClientAddress();
    const socket = await openTestSocket(url, address);
    await socket.disconnect();
    await expect(openTestSocket(url, address)).rejects.toThrow('429');
  });

  describe('after its last permitted signal', () => {
    async function reconnectAtSignalLimit() {
      const instance = await addLimitedInstance({ signalsPerAddress: { count: 1, windowSec: 60 } });
      const { caller, callerSocket, ownerSocket, ticket } = await setUpConnectedCall(instance);
      callerSocket.send(createSignal(0));
      await ownerSocket.takeMessage('signal');
      return joinRoom(instance.url, ticket, caller.address);
    }

    test('a new socket gets no new budget', async () => {
      const socket = await reconnectAtSignalLimit();
      socket.send(createSignal(1));
      socket.send({ type: 'leave', reason: 'hang-up' });
      expect(await socket.closed).toEqual({ code: 1008, reason: 'rate-limited' });
    });

    test('a hang-up still arrives', async () => {
      const socket = await reconnectAtSignalLimit();
      socket.send({ type: 'leave', reason: 'hang-up' });
      expect(await socket.waitForEnd()).toBe('hung-up');
    });
  });

  test('a request past the limit is refused until the next window', async () => {
    const instance = await addLimitedInstance({ requestsPerAddress: { count: 2, windowSec: 60 } });
    const { device } = await setUpLink(instance);
    await registerTestDevice(instance);
    await expect(device.sync()).rejects.toMatchObject({
      error: 'rate-limited',
      retryAfterSec: expect.any(Number),
    });
    server.clock.advance(MINUTE_MS);
    expect((await device.sync()).links).toHaveLength(1);
  });

  test('a new device past the limit is refused, while a known one may register again', async () => {
    const instance = await addLimitedInstance({
      registrationsPerAddress: { count: 1, windowSec: 3_600 },
    });
    const address = createClientAddress();
    const device = createTestDevice(instance, { address });
    const registration = await device.register();
    await expect(createTestDevice(instance, { address }).register()).rejects.toThrow(
      'rate-limited',
    );
    expect(await device.register()).toEqual(registration);
  });
});

describe('per device', () => {
  test('concurrent creates stop at the limit of live links', async () => {
    const device = await registerTestDevice(await addLimitedInstance({ maxLiveLinksPerDevice: 3 }));
    const results = await Promise.all(
      Array.from({ length: 8 }, () =>
        device.createLink().then(
          () => 'created',
          ({ error }) => error,
        ),
      ),
    );
    expect(results.sort()).toEqual([
      ...Array(3).fill('created'),
      ...Array(5).fill('too-many-links'),
    ]);
  });

  test('a refused create succeeds once a link has expired', async () => {
    const { device, link } = await setUpLink(
      await addLimitedInstance({ maxLiveLinksPerDevice: 1 }),
    );
    const linkId = randomUUID();
    await expect(device.createLink({ linkId })).rejects.toThrow('too-many-links');
    server.clock.set(link.expiresAt);
    expect(await device.createLink({ linkId })).toMatchObject({ id: linkId });
  });

  test('creations per day count deleted links, and not repeated requests', async () => {
    const instance = await addLimitedInstance({
      linkCreationsPerDevice: { ...DEFAULT_LIMITS.linkCreationsPerDevice, count: 1 },
    });
    const { device, link } = await setUpLink(instance);
    await device.createLink({ linkId: link.id });
    await device.deleteLink(link);
    await expect(device.createLink()).rejects.toThrow('rate-limited');
    server.clock.advance(DAY_MS);
    await expect(device.createLink()).resolves.toBeDefined();
  });

  test('deletions of absent links are limited, and those of stored links never are', async () => {
    const instance = await addLimitedInstance({
      absentLinkDeletionsPerDevice: { count: 1, windowSec: 60 },
    });
    const { device, link } = await setUpLink(instance);
    const deleteAbsentLink = () =>
      device.deleteLink({ id: randomUUID(), slugHash: randomBytes(32).toString('base64') });
    await deleteAbsentLink();
    await expect(deleteAbsentLink()).rejects.toThrow('rate-limited');
    expect(await device.deleteLink(link)).toEqual({});
  });

  test('the eleventh test ring in 10 minutes is refused', async () => {
    const device = await registerTestDevice(server);
    await Promise.all(Array.from({ length: 10 }, () => device.request('test-ring/schedule', {})));
    await expect(device.request('test-ring/schedule', {})).rejects.toThrow('rate-limited');
  });
});

test('a link with too many waiting records is unavailable until its phone has fetched them', async () => {
  const { device, link, caller } = await setUpLink(
    await addLimitedInstance({ maxPendingRecordsPerLink: 2 }),
  );
  await caller.missCall(link.slug);
  await caller.missCall(link.slug);
  expect(await caller.ring(link.slug)).toEqual({
    result: 'refused',
    reason: 'unavailable',
    followUpToken: null,
  });
  expect(await device.takeRecords()).toHaveLength(2);
  expect(await caller.ring(link.slug)).toMatchObject({ result: 'admitted' });
});

test('a call ends after 4 hours', async () => {
  const { callId, callerSocket } = await setUpConnectedCall(server);
  await advanceAndRunJobs(server, 4 * HOUR_MS - MINUTE_MS);
  expect(await readCall(server, callId)).toMatchObject({ state: 'connected' });
  await advanceAndRunJobs(server, MINUTE_MS);
  expect(await callerSocket.waitForEnd()).toBe('time-limit');
});
