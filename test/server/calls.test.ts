import { RING_TIMEOUT_MS } from '@call-link/core/protocol/timeouts.ts';
import { describe, expect, test } from 'vitest';
import { createTestCaller } from '../support/test-caller.ts';
import { joinRoom } from '../support/test-socket.ts';
import {
  advanceAndRunJobs,
  MINUTE_MS,
  readCall,
  setUpConnectedCall,
  setUpLink,
  setUpRingingCall,
  startFileServer,
} from './scenarios.ts';

const server = await startFileServer();

describe('an answered call', () => {
  test.each(['callerSocket', 'ownerSocket'] as const)(
    'ends for both sides when %s hangs up',
    async (side) => {
      const call = await setUpConnectedCall(server);
      call[side].send({ type: 'leave', reason: 'hang-up' });
      expect(await call.callerSocket.waitForEnd()).toBe('hung-up');
      expect(await call.ownerSocket.waitForEnd()).toBe('hung-up');
    },
  );

  test('leaves no record and no notice', async () => {
    const { device, callerSocket } = await setUpConnectedCall(server);
    callerSocket.send({ type: 'leave', reason: 'hang-up' });
    await callerSocket.closed;
    await server.runJobs();
    expect(await device.takeRecords()).toEqual([]);
    expect(device.listNotices()).toEqual([]);
  });

  test('frees the line when it ends', async () => {
    const { link, caller, callerSocket } = await setUpConnectedCall(server);
    callerSocket.send({ type: 'leave', reason: 'hang-up' });
    await callerSocket.closed;
    expect(await caller.ring(link.slug)).toMatchObject({ result: 'admitted' });
  });

  test('leaves a missed record when the two never talked', async () => {
    const { device, callId, callerSocket, ownerSocket } = await setUpConnectedCall(server);
    callerSocket.send({ type: 'leave', reason: 'failed' });
    expect(await ownerSocket.waitForEnd()).toBe('failed');
    expect(await device.takeRecords()).toMatchObject([{ callId, outcome: 'missed' }]);
  });

  test('ends when a side sends its hang-up and closes its socket at once', async () => {
    const { callerSocket, ownerSocket } = await setUpConnectedCall(server);
    callerSocket.send({ type: 'refresh-relay' });
    callerSocket.send({ type: 'leave', reason: 'hang-up' });
    await callerSocket.disconnect();
    expect(await ownerSocket.waitForEnd()).toBe('hung-up');
  });
});

describe('a ring', () => {
  test('cannot be accepted by the caller', async () => {
    const { callId, callerSocket } = await setUpRingingCall(server);
    callerSocket.send({ type: 'accept' });
    await callerSocket.closed;
    expect(await readCall(server, callId)).toMatchObject({ state: 'ringing' });
  });

  test('that the owner declines is "no answer" to the caller', async () => {
    const { device, callerSocket, ownerSocket } = await setUpRingingCall(server);
    ownerSocket.send({ type: 'leave', reason: 'hang-up' });
    expect(await callerSocket.waitForEnd()).toBe('no-answer');
    expect(await ownerSocket.waitForEnd()).toBe('declined');
    expect(await device.takeRecords()).toMatchObject([{ outcome: 'declined' }]);
  });

  test('is "busy" when Nearby Talk holds the line', async () => {
    const { device, callerSocket, ownerSocket } = await setUpRingingCall(server);
    ownerSocket.send({ type: 'leave', reason: 'busy' });
    expect(await callerSocket.waitForEnd()).toBe('busy');
    expect(await device.takeRecords()).toMatchObject([{ outcome: 'missed' }]);
  });

  test('that was cancelled before the phone woke leaves one record and one push', async () => {
    const { device, link, caller } = await setUpLink(server);
    const { callId } = await caller.missCall(link.slug);
    await advanceAndRunJobs(server, 2_000);
    expect(await device.request('calls/join', { callId })).toMatchObject({
      result: 'ended',
      reason: 'cancelled',
    });
    expect(await device.takeRecords()).toMatchObject([{ callId, outcome: 'missed' }]);
    expect(device.listRings()).toHaveLength(1);
  });

  test('is still known to a phone whose push arrives 5 minutes late', async () => {
    const { device, link, caller } = await setUpLink(server);
    const { callId } = await caller.missCall(link.slug);
    await device.takeRecords();
    await advanceAndRunJobs(server, 5 * MINUTE_MS);
    expect(await device.request('calls/join', { callId })).toMatchObject({ result: 'ended' });
  });

  test('goes on before 45 seconds have passed', async () => {
    const { callId } = await setUpRingingCall(server);
    await advanceAndRunJobs(server, RING_TIMEOUT_MS - 5_000);
    expect(await readCall(server, callId)).toMatchObject({ state: 'ringing' });
  });

  test('acceptance check 10: ignored for 45 seconds, is "no answer" and a missed record', async () => {
    const { device, callId, callerSocket } = await setUpRingingCall(server);
    server.clock.advance(RING_TIMEOUT_MS);
    expect(await callerSocket.waitForEnd()).toBe('no-answer');
    expect(await device.takeRecords()).toMatchObject([{ callId, outcome: 'missed' }]);
  });

  test('on a phone that never wakes is "not reachable" after 45 seconds', async () => {
    const { device, link, caller } = await setUpLink(server);
    const { socket } = await caller.startCall(link.slug);
    await advanceAndRunJobs(server, RING_TIMEOUT_MS);
    expect(await socket.waitForEnd()).toBe('not-reachable');
    expect(await device.takeRecords()).toMatchObject([{ outcome: 'missed' }]);
  });

  test('is "no answer" when the ring timer of the phone fires just before the deadline', async () => {
    const { device, callerSocket, ownerSocket } = await setUpRingingCall(server);
    server.clock.set(device.listRings()[0].deadline - 1_000);
    ownerSocket.send({ type: 'leave', reason: 'failed' });
    expect(await callerSocket.waitForEnd()).toBe('no-answer');
  });

  test('cannot be accepted after its deadline', async () => {
    const { ownerSocket } = await setUpRingingCall(server);
    server.clock.advance(RING_TIMEOUT_MS);
    ownerSocket.send({ type: 'accept' });
    expect(await ownerSocket.waitForEnd()).toBe('no-answer');
  });
});

describe('a change to the link', () => {
  test('pause ends a ring', async () => {
    const { device, link, callerSocket } = await setUpRingingCall(server);
    await device.request('links/update', { linkId: link.id, paused: true });
    expect(await callerSocket.waitForEnd()).toBe('unavailable');
  });

  test('pause leaves a connected call alone', async () => {
    const { device, link, callId } = await setUpConnectedCall(server);
    await device.request('links/update', { linkId: link.id, paused: true });
    expect(await readCall(server, callId)).toMatchObject({ state: 'connected' });
  });

  test('pausing another link leaves a ring alone', async () => {
    const { device, callId } = await setUpRingingCall(server);
    const otherLink = await device.createLink();
    await device.request('links/update', { linkId: otherLink.id, paused: true });
    expect(await readCall(server, callId)).toMatchObject({ state: 'ringing' });
  });

  test('expiry ends a ring, even one that the owner then accepts', async () => {
    const { device, link, caller } = await setUpLink(server);
    server.clock.set(link.expiresAt - 10_000);
    const { callId, socket } = await caller.startCall(link.slug);
    const ownerSocket = await device.joinCall(callId);
    server.clock.set(link.expiresAt);
    ownerSocket.send({ type: 'accept' });
    expect(await socket.waitForEnd()).toBe('inactive');
  });

  test('expiry leaves a connected call alone', async () => {
    const { callId } = await setUpConnectedCall(server);
    await advanceAndRunJobs(server, 31 * MINUTE_MS);
    expect(await readCall(server, callId)).toMatchObject({ state: 'connected' });
  });

  test('delete ends a ring and leaves no record', async () => {
    const { device, link, callerSocket } = await setUpRingingCall(server);
    await device.deleteLink(link);
    expect(await callerSocket.waitForEnd()).toBe('inactive');
    expect(await device.takeRecords()).toEqual([]);
  });

  test('acceptance check 7: Report & block ends the call, and a repeat finds the link inactive', async () => {
    const { device, link, callerSocket, ownerSocket } = await setUpConnectedCall(server);
    await device.deleteLink(link, { reason: 'threat', callerFingerprint: null });
    expect(await callerSocket.waitForEnd()).toBe('inactive');
    expect(await ownerSocket.waitForEnd()).toBe('inactive');
    await expect(createTestCaller(server).ring(link.slug)).rejects.toThrow('link-inactive');
  });

  test('a valid token for a call whose link is gone gets "inactive"', async () => {
    const { device, link, ticket } = await setUpRingingCall(server);
    await device.deleteLink(link);
    const socket = await joinRoom(server.url, ticket);
    expect(await socket.waitForEnd()).toBe('inactive');
  });
});
