import { deriveRelayPassword } from '@call-link/server/relay/credentials.ts';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { createRecordingRelay } from '../support/recording-relay.ts';
import { startDatabaseProxy } from '../support/tcp-proxy.ts';
import { createTestClock } from '../support/test-clock.ts';
import { TEST_POOL_SIZE, TEST_RELAY_SECRET } from '../support/test-server.ts';
import { joinRoom, type TestSocket } from '../support/test-socket.ts';
import {
  addInstance,
  advanceAndRunJobs,
  createSignal,
  disconnectSockets,
  readCall,
  setUpConnectedCall,
  setUpLink,
  setUpRingingCall,
  startFileServer,
} from './scenarios.ts';

const relay = createRecordingRelay();
const server = await startFileServer({ relay });

afterEach(async () => {
  vi.restoreAllMocks();
  relay.calls = [];
  await server.database.deleteFrom('relays').where('id', '!=', relay.endpoint.id).execute();
  await setCapacity(true);
});

async function setCapacity(hasCapacity: boolean) {
  relay.endpoint.hasCapacity = hasCapacity;
  await server.runJobs();
}

/** Adds an instance whose relay gets every new call. */
async function addSoleRelay({ isGated = true, databaseUrl = server.database.url } = {}) {
  const otherRelay = createRecordingRelay({ isGated });
  const instance = await addInstance(server, { relay: otherRelay, databaseUrl });
  await setCapacity(false);
  return { otherRelay, instance };
}

function listRelayAccess(socket: TestSocket) {
  return socket.messages.flatMap((message) => (message.type === 'relay' ? [message.relay] : []));
}

async function expectRelayUrls(sockets: TestSocket[], expectedUrls: string[]) {
  for (const socket of sockets) {
    await expect.poll(() => listRelayAccess(socket).at(-1)?.urls).toEqual(expectedUrls);
  }
}

describe('relay credentials', () => {
  test.each(['caller', 'owner'] as const)('of the %s name the call and that role', async (role) => {
    const call = await setUpRingingCall(server);
    const { username, credential } = (await call[`${role}Socket`].takeMessage('relay')).relay;
    expect(username.split(':')[1]).toBe(`${call.callId}.${role}`);
    expect(credential).toBe(deriveRelayPassword(TEST_RELAY_SECRET, username));
  });

  test('go to both sides when one asks for a refresh', async () => {
    const { callerSocket, ownerSocket } = await setUpConnectedCall(server);
    const countAll = () =>
      [callerSocket, ownerSocket].map((socket) => listRelayAccess(socket).length);
    const expectedCounts = countAll().map((count) => count + 1);
    ownerSocket.send({ type: 'refresh-relay' });
    await expect.poll(countAll).toEqual(expectedCounts);
  });

  test('for a relay with no gate are first issued at Accept', async () => {
    const { otherRelay } = await addSoleRelay({ isGated: false });
    const { callerSocket, ownerSocket } = await setUpRingingCall(server);
    callerSocket.send({ type: 'refresh-relay' });
    callerSocket.send(createSignal(0));
    await ownerSocket.takeMessage('signal');
    await callerSocket.flush();
    expect([callerSocket, ownerSocket].flatMap(listRelayAccess)).toEqual([]);

    ownerSocket.send({ type: 'accept' });
    await expectRelayUrls([callerSocket, ownerSocket], otherRelay.endpoint.urls);
  });
});

describe('the gate', () => {
  test('is closed while the call rings', async () => {
    const { callId } = await setUpRingingCall(server);
    expect(relay.gateStatesByCallId.get(callId)).toBe('ringing');
  });

  test('opens before either side is told of Accept', async () => {
    const { callId, callerSocket, ownerSocket } = await setUpRingingCall(server);
    const gateSpy = vi.spyOn(relay, 'setCallState').mock;
    const sendSpy = vi.spyOn(WebSocket.prototype, 'send').mock;
    ownerSocket.send({ type: 'accept' });
    await callerSocket.waitForState('connected');

    const gateIndex = gateSpy.calls.findIndex(
      ([id, state]) => id === callId && state === 'connected',
    );
    const sendIndex = sendSpy.calls.findIndex(([text]) => String(text).includes('"connected"'));
    expect(gateSpy.invocationCallOrder[gateIndex]).toBeLessThan(
      sendSpy.invocationCallOrder[sendIndex],
    );
  });

  test('is shut by the time Report & block is confirmed', async () => {
    const { device, link, callId } = await setUpConnectedCall(server);
    await device.deleteLink(link, { reason: 'threat', callerFingerprint: null });
    expect(relay.gateStatesByCallId.get(callId)).toBe('ended');
  });

  test('opens on an instance that holds neither socket', async () => {
    const { otherRelay } = await addSoleRelay();
    const { callId } = await setUpConnectedCall(server);
    await expect.poll(() => otherRelay.gateStatesByCallId.get(callId)).toBe('connected');
    expect(relay.gateStatesByCallId.has(callId)).toBe(false);
  });

  test('follows a change to the row whose event was lost', async () => {
    const { callId, callerSocket, ownerSocket } = await setUpConnectedCall(server);
    await disconnectSockets(server, [callerSocket, ownerSocket]);
    await server.database.deleteFrom('calls').where('id', '=', callId).execute();
    await server.runJobs();
    expect(relay.gateStatesByCallId.get(callId)).toBe('ended');
  });

  test.each([
    { isActive: true, expectedState: 'connected' },
    { isActive: false, expectedState: 'ended' },
  ])(
    'is $expectedState after an expired lease when isActive is $isActive',
    async ({ isActive, expectedState }) => {
      const { callId } = await setUpConnectedCall(server);
      relay.calls = [{ callId, isActive }];
      await server.database
        .updateTable('calls')
        .set({
          state: 'ended',
          end_reason: 'connection-lost',
          ended_at: server.clock.now(),
          version: 9,
        })
        .where('id', '=', callId)
        .execute();
      await server.runJobs();
      expect(relay.gateStatesByCallId.get(callId)).toBe(expectedState);
    },
  );
});

describe('relay traffic', () => {
  async function setUpCallWithoutSockets() {
    const { callId, callerSocket, ownerSocket } = await setUpConnectedCall(server);
    relay.calls = [{ callId, isActive: true }];
    await disconnectSockets(server, [callerSocket, ownerSocket]);
    await advanceAndRunJobs(server, 120_000);
    return callId;
  }

  test('keeps a call connected that has lost both sockets', async () => {
    expect(await readCall(server, await setUpCallWithoutSockets())).toMatchObject({
      state: 'connected',
    });
  });

  test('holds the line for under 20 seconds after the 10 in which the relay still reports it', async () => {
    const callId = await setUpCallWithoutSockets();
    relay.calls = [{ callId, isActive: false }];
    await advanceAndRunJobs(server, 19_000);
    expect(await readCall(server, callId)).toMatchObject({ end_reason: 'connection-lost' });
  });
});

describe('the relay registry', () => {
  test('spreads calls over the healthy relays', async () => {
    const otherRelay = createRecordingRelay();
    await addInstance(server, { relay: otherRelay });
    await server.runJobs();
    const relayIds = new Set();
    for (let callCount = 0; callCount < 40 && relayIds.size < 2; callCount += 1) {
      const { link, caller } = await setUpLink(server);
      relayIds.add((await readCall(server, (await caller.ring(link.slug)).roomId))!.relay!.id);
    }
    expect(relayIds).toEqual(new Set([relay.endpoint.id, otherRelay.endpoint.id]));
  });

  test('fails a call with a missed record and no ring when no relay has capacity', async () => {
    await setCapacity(false);
    const { device, link, caller } = await setUpLink(server);
    expect(await caller.ring(link.slug)).toMatchObject({ result: 'refused', reason: 'failed' });
    expect(await device.takeRecords()).toMatchObject([{ outcome: 'missed' }]);
    expect(device.listRings()).toEqual([]);
  });

  test('takes a note for a call that no relay had capacity for', async () => {
    await setCapacity(false);
    const { device, link, caller } = await setUpLink(server);
    const { followUpToken } = await caller.ring(link.slug);
    await caller.request('follow-up/send-note', { token: followUpToken, note: 'at-door' });
    expect(await device.takeRecords()).toMatchObject([{ note: 'at-door' }]);
  });

  test('withholds "Call me now" while no relay has capacity', async () => {
    const { device, link, caller } = await setUpLink(server);
    const { callId, followUpToken } = await caller.missCall(link.slug);
    await setCapacity(false);
    await caller.request('follow-up/poll', { token: followUpToken });
    expect(await device.request('replies/get', { callId })).toMatchObject({
      allowedReplies: ['on-my-way', 'try-later'],
    });
  });

  test('moves both sides off the relay of an instance that falls silent, with the gate open', async ({
    onTestFinished,
  }) => {
    const proxy = await startDatabaseProxy(server.database.url);
    onTestFinished(() => proxy.close());
    await addSoleRelay({ databaseUrl: proxy.url });
    const { callId, callerSocket, ownerSocket } = await setUpConnectedCall(server);
    await setCapacity(true);

    proxy.cut();
    await expectRelayUrls([callerSocket, ownerSocket], relay.endpoint.urls);
    expect(relay.gateStatesByCallId.get(callId)).toBe('connected');
  });

  test('gives a side that reconnects after a shutdown a healthy relay at once', async () => {
    const { instance } = await addSoleRelay();
    await instance.runJobs();
    const { ticket } = await setUpConnectedCall(instance);
    await instance.close();
    await setCapacity(true);

    const socket = await joinRoom(server.url, ticket);
    expect((await socket.takeMessage('relay')).relay.urls).toEqual(relay.endpoint.urls);
  });

  test("removes its killed predecessor's relay as it starts", async () => {
    const row = {
      id: 'killed',
      urls: [],
      is_gated: true,
      has_capacity: false,
      advertised_at: server.clock.now() - 2_000,
    };
    await server.database.insertInto('relays').values(row).execute();
    await addInstance(server);
    expect(await server.database.selectFrom('relays').select('id').execute()).not.toContainEqual({
      id: 'killed',
    });
  });

  test('goes on advertising a relay while every pooled connection is in use', async () => {
    const { otherRelay, instance } = await addSoleRelay();
    const readHeartbeat = () =>
      server.database
        .selectFrom('relays')
        .select('advertised_at')
        .where('id', '=', otherRelay.endpoint.id)
        .executeTakeFirst();
    const transactions = await Promise.all(
      Array.from({ length: TEST_POOL_SIZE }, () => instance.database.startTransaction().execute()),
    );
    const exhaustedAt = server.clock.now();
    await expect
      .poll(async () => (await readHeartbeat())?.advertised_at)
      .toBeGreaterThan(exhaustedAt);
    await Promise.all(transactions.map((transaction) => transaction.rollback().execute()));
  });

  test('keeps the relay of an instance whose clock is 10 seconds behind', async () => {
    const clock = createTestClock();
    clock.set(server.clock.now() - 10_000);
    const otherRelay = createRecordingRelay();
    await addInstance(server, { clock, relay: otherRelay });
    await setCapacity(false);
    await expectRelayUrls(
      [(await setUpRingingCall(server)).callerSocket],
      otherRelay.endpoint.urls,
    );
  });
});
