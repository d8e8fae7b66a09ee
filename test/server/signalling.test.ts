import { describe, expect, test } from 'vitest';
import { joinRoom, openTestSocket } from '../support/test-socket.ts';
import {
  advanceAndRunJobs,
  createSignal,
  disconnectSockets,
  HOUR_MS,
  readCall,
  setUpConnectedCall,
  setUpLink,
  setUpRingingCall,
  startFileServer,
} from './scenarios.ts';

const server = await startFileServer();

describe('joining a room', () => {
  test('is answered with the status, then the relay', async () => {
    const { link, caller } = await setUpLink(server);
    const { socket } = await caller.startCall(link.slug);
    await socket.flush();
    expect(socket.messages.map(({ type }) => type)).toEqual(['status', 'relay', 'pong']);
  });

  test('sends the other side the relay, and asks it to resend', async () => {
    const { callerSocket } = await setUpRingingCall(server);
    expect(callerSocket.messages.map(({ type }) => type)).toEqual([
      'status',
      'relay',
      'relay',
      'resend',
    ]);
  });

  test('need not be awaited before further messages', async () => {
    const { device, link, caller } = await setUpLink(server);
    const { callId, socket: callerSocket } = await caller.startCall(link.slug);
    const { token } = await device.request('calls/join', { callId });
    const ownerSocket = await openTestSocket(server.url);
    ownerSocket.send({ type: 'join', roomId: callId, token });
    ownerSocket.send(createSignal(0));
    ownerSocket.send({ type: 'accept' });
    await callerSocket.waitForState('connected');
    expect(callerSocket.messages.at(-2)).toEqual(createSignal(0));
  });

  test('fails with the token of another call', async () => {
    const { callId } = await setUpRingingCall(server);
    const { ticket } = await setUpRingingCall(server);
    const socket = await joinRoom(server.url, { roomId: callId, token: ticket.token });
    expect(await socket.waitForEnd()).toBe('failed');
  });

  test('fails with the follow-up token, and leaves the call alone', async () => {
    const { callId, followUpToken } = await setUpRingingCall(server);
    const socket = await joinRoom(server.url, { roomId: callId, token: followUpToken });
    expect(await socket.waitForEnd()).toBe('failed');
    expect(await readCall(server, callId)).toMatchObject({ state: 'ringing' });
  });

  test('after a decline gives the caller "no answer" and no relay credentials', async () => {
    const { ticket, ownerSocket } = await setUpRingingCall(server);
    ownerSocket.send({ type: 'leave', reason: 'hang-up' });
    await ownerSocket.closed;
    const socket = await joinRoom(server.url, ticket);
    await socket.closed;
    expect(socket.messages).toEqual([
      { type: 'status', status: { state: 'ended', reason: 'no-answer' } },
    ]);
  });

  test('closes the previous socket of the same side', async () => {
    const { ticket, callerSocket, ownerSocket } = await setUpConnectedCall(server);
    const newSocket = await joinRoom(server.url, ticket);
    expect(await callerSocket.closed).toMatchObject({ reason: 'replaced' });
    ownerSocket.send(createSignal(1));
    expect(await newSocket.takeMessage('signal')).toEqual(createSignal(1));
  });

  test('must come before any other message', async () => {
    const socket = await openTestSocket(server.url);
    socket.send({ type: 'accept' });
    expect(await socket.closed).toEqual({ code: 1008, reason: 'invalid-message' });
  });
});

describe('signals', () => {
  test('reach the other side in order', async () => {
    const { callerSocket, ownerSocket } = await setUpRingingCall(server);
    const signals = [createSignal(0), createSignal(1), createSignal(2)];
    signals.forEach(callerSocket.send);
    for (const signal of signals) expect(await ownerSocket.takeMessage('signal')).toEqual(signal);
  });

  test('reach neither their sender nor another call', async () => {
    const otherCall = await setUpRingingCall(server);
    const { callerSocket, ownerSocket } = await setUpRingingCall(server);
    callerSocket.send(createSignal(0));
    await ownerSocket.takeMessage('signal');
    for (const socket of [callerSocket, otherCall.ownerSocket]) {
      await socket.flush();
      expect(socket.messages).not.toContainEqual(createSignal(0));
    }
  });
});

describe('a side that reconnects', () => {
  test('is admitted an hour into the call with the same token and fresh relay credentials', async () => {
    const { ticket, callerSocket } = await setUpConnectedCall(server);
    await advanceAndRunJobs(server, HOUR_MS);
    await callerSocket.disconnect();
    const { relay } = await (await joinRoom(server.url, ticket)).takeMessage('relay');
    expect(parseInt(relay.username) * 1000).toBeGreaterThan(server.clock.now());
  });

  test('learns of a hang-up that it missed', async () => {
    const { ticket, callerSocket, ownerSocket } = await setUpConnectedCall(server);
    await callerSocket.disconnect();
    ownerSocket.send({ type: 'leave', reason: 'hang-up' });
    await ownerSocket.closed;
    expect(await (await joinRoom(server.url, ticket)).waitForEnd()).toBe('hung-up');
  });

  test('can repeat Accept without extending the call', async () => {
    const { device, callId, callerSocket } = await setUpConnectedCall(server);
    const { deadline } = (await readCall(server, callId))!;
    const ownerSocket = await device.joinCall(callId);
    ownerSocket.send({ type: 'accept' });
    ownerSocket.send(createSignal(1));
    await callerSocket.takeMessage('signal');
    expect(await readCall(server, callId)).toMatchObject({ state: 'connected', deadline });
  });
});

describe('the lease', () => {
  test('ends a ring within 30 seconds of losing its caller, with a missed record', async () => {
    const { device, callerSocket, ownerSocket } = await setUpRingingCall(server);
    await disconnectSockets(server, [callerSocket]);
    await advanceAndRunJobs(server, 29_000);
    expect(await ownerSocket.waitForEnd()).toBe('failed');
    expect(await device.takeRecords()).toMatchObject([{ outcome: 'missed' }]);
  });

  test('frees the line within 30 seconds of losing both sides', async () => {
    const { link, caller, callerSocket, ownerSocket } = await setUpConnectedCall(server);
    await disconnectSockets(server, [callerSocket, ownerSocket]);
    await advanceAndRunJobs(server, 29_000);
    expect(await caller.ring(link.slug)).toMatchObject({ result: 'admitted' });
  });

  test('holds for the 20 seconds in which both sides may reconnect', async () => {
    const { callId, callerSocket, ownerSocket } = await setUpConnectedCall(server);
    await advanceAndRunJobs(server, HOUR_MS);
    await disconnectSockets(server, [callerSocket, ownerSocket]);
    await advanceAndRunJobs(server, 20_000);
    expect(await readCall(server, callId)).toMatchObject({ state: 'connected' });
  });

  test("of a connected call is renewed by the owner's socket alone", async () => {
    const { callId, callerSocket } = await setUpConnectedCall(server);
    await disconnectSockets(server, [callerSocket]);
    await advanceAndRunJobs(server, 60_000);
    expect(await readCall(server, callId)).toMatchObject({ state: 'connected' });
  });

  test('frees the line within 30 seconds of losing the owner, though the caller stays', async () => {
    const { link, caller, ownerSocket } = await setUpConnectedCall(server);
    await disconnectSockets(server, [ownerSocket]);
    await advanceAndRunJobs(server, 29_000);
    expect(await caller.ring(link.slug)).toMatchObject({ result: 'admitted' });
  });
});

describe('a call that continues past its lease', () => {
  async function setUpExpiredLease() {
    const call = await setUpConnectedCall(server);
    const ownerTicket = await call.device.request('calls/join', { callId: call.callId });
    await disconnectSockets(server, [call.ownerSocket]);
    await advanceAndRunJobs(server, 29_000);
    expect(await readCall(server, call.callId)).toMatchObject({ end_reason: 'connection-lost' });
    return { ...call, ownerTicket };
  }

  test('passes a hang-up to the other side', async () => {
    const { callerSocket, ownerTicket } = await setUpExpiredLease();
    (await joinRoom(server.url, ownerTicket)).send({ type: 'leave', reason: 'hang-up' });
    await callerSocket.closed;
    expect(callerSocket.messages.at(-1)).toMatchObject({ status: { reason: 'hung-up' } });
  });

  test("keeps its row, which the relay's gate follows, for as long as a call can last", async () => {
    const { callId } = await setUpExpiredLease();
    await advanceAndRunJobs(server, 3.9 * HOUR_MS);
    expect(await readCall(server, callId)).toBeDefined();
    await advanceAndRunJobs(server, 0.1 * HOUR_MS);
    expect(await readCall(server, callId)).toBeUndefined();
  });
});
