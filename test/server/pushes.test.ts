import { TEST_RING_DELAY_MS } from '@call-link/core/protocol/api.ts';
import type { PushResult } from '@call-link/server/push/push-sender.ts';
import { describe, expect, test } from 'vitest';
import { registerTestDevice, type TestDevice } from '../support/test-device.ts';
import {
  advanceAndRunJobs,
  holdPushes,
  MINUTE_MS,
  readCall,
  setUpLink,
  setUpRingingCall,
  startFileServer,
} from './scenarios.ts';

const server = await startFileServer();
const TOKEN_DEAD: PushResult = {
  status: 'token-dead',
  detail: 'Unregistered',
  invalidatedAt: null,
};
const MISCONFIGURED: PushResult = { status: 'misconfigured', detail: 'InvalidProviderToken' };
const UNAVAILABLE: PushResult = { status: 'unavailable', detail: 'Timeout', retryAfterMs: null };

/** Rings a new device whose push service answers with `result`, and waits for the call's end. */
async function ringWithPushResult(result: PushResult) {
  const { device, link, caller } = await setUpLink(server);
  server.push.setResponder(device.voipToken, () => result);
  const endReason = await (await caller.startCall(link.slug)).socket.waitForEnd();
  server.push.setResponder(device.voipToken, null);
  return { device, link, caller, endReason };
}

function getLatestRingTarget() {
  return server.push.pushes.findLast(({ kind }) => kind === 'ring')?.target;
}

describe('the ring push', () => {
  test("goes to an iPhone's VoIP token, in its environment", async () => {
    const { device } = await setUpRingingCall(server);
    expect(getLatestRingTarget()).toEqual({
      platform: 'ios',
      token: device.voipToken,
      environment: 'sandbox',
    });
  });

  test("goes to an Android phone's only token", async () => {
    const { device, link, caller } = await setUpLink(server);
    await device.register({ platform: 'android' });
    await caller.ring(link.slug);
    expect(getLatestRingTarget()).toEqual({ platform: 'android', token: device.pushToken });
  });

  test('holds up neither its own caller nor another call while it is slow', async () => {
    const slow = await setUpLink(server);
    const answerPushes = holdPushes(server, slow.device.voipToken);
    await slow.caller.startCall(slow.link.slug);
    expect((await setUpRingingCall(server)).device.listRings()).toHaveLength(1);
    answerPushes({ status: 'sent' });
  });

  test.each([
    { result: TOKEN_DEAD, expectedReason: 'not-reachable' },
    { result: MISCONFIGURED, expectedReason: 'failed' },
    { result: UNAVAILABLE, expectedReason: 'failed' },
  ])(
    'answered $result.status ends the call as $expectedReason, with a missed record',
    async ({ result, expectedReason }) => {
      const { device, endReason } = await ringWithPushResult(result);
      expect(endReason).toBe(expectedReason);
      expect(await device.takeRecords()).toMatchObject([{ outcome: 'missed' }]);
    },
  );

  test('that times out leaves the call alone if the phone has joined', async () => {
    const { device, link, caller } = await setUpLink(server);
    const answerPushes = holdPushes(server, device.voipToken);
    const { callId } = await caller.startCall(link.slug);
    await device.joinCall(callId);
    answerPushes(UNAVAILABLE);
    await server.runJobs();
    expect(await readCall(server, callId)).toMatchObject({ state: 'ringing' });
  });
});

describe('a stale device', () => {
  test.each([
    { result: TOKEN_DEAD, isPushStale: true },
    { result: MISCONFIGURED, isPushStale: false },
    { result: UNAVAILABLE, isPushStale: false },
  ])('after $result.status: isPushStale is $isPushStale', async ({ result, isPushStale }) => {
    const { device } = await ringWithPushResult(result);
    expect(await device.sync()).toMatchObject({ isPushStale });
  });

  test('is "not reachable" at once, with a record and no further push', async () => {
    const { device, link, caller } = await ringWithPushResult(TOKEN_DEAD);
    expect(await caller.ring(link.slug)).toMatchObject({
      result: 'refused',
      reason: 'not-reachable',
    });
    expect(device.listRings()).toHaveLength(1);
    expect(await device.takeRecords()).toHaveLength(2);
  });

  test('rings again once it has registered again', async () => {
    const { device, link, caller } = await ringWithPushResult(TOKEN_DEAD);
    await device.register();
    expect(await caller.ring(link.slug)).toMatchObject({ result: 'admitted' });
  });

  test('is not one whose token died before its latest registration', async () => {
    const { device } = await ringWithPushResult({
      ...TOKEN_DEAD,
      invalidatedAt: server.clock.now() - MINUTE_MS,
    });
    expect(await device.sync()).toMatchObject({ isPushStale: false });
  });

  test('is not one that registered again while the push was under way', async () => {
    const { device, link, caller } = await setUpLink(server);
    const answerPushes = holdPushes(server, device.voipToken);
    const { socket } = await caller.startCall(link.slug);
    await device.register();
    answerPushes(TOKEN_DEAD);
    await socket.waitForEnd();
    expect(await device.sync()).toMatchObject({ isPushStale: false });
  });

  test('still rings when only its alert token is dead', async () => {
    const { device, link, caller } = await setUpLink(server);
    server.push.setResponder(device.pushToken, () => TOKEN_DEAD);
    await caller.missCall(link.slug);
    await server.runJobs();
    expect(await device.sync()).toMatchObject({ isPushStale: true });
    expect(await caller.ring(link.slug)).toMatchObject({ result: 'admitted' });
  });
});

describe('a test ring', () => {
  async function runTestRing(device: TestDevice, delayMs = TEST_RING_DELAY_MS) {
    const testRing = await device.request('test-ring/schedule', {});
    await advanceAndRunJobs(server, delayMs);
    return { ...testRing, ...(await device.request('test-ring/get', testRing)) };
  }

  test('is pending before its five seconds have passed', async () => {
    const device = await registerTestDevice(server);
    expect(await runTestRing(device, 0)).toMatchObject({ status: 'pending' });
  });

  test('rings once after five seconds, even with the age gate declined', async () => {
    const device = await registerTestDevice(server, { ageConfirmed: false });
    const { testRingId, status } = await runTestRing(device);
    await server.runJobs();
    expect(status).toBe('sent');
    expect(device.listRings()).toMatchObject([{ type: 'test', sessionId: testRingId }]);
  });

  test.each([TOKEN_DEAD, MISCONFIGURED, UNAVAILABLE])(
    'reports the refusal $status',
    async (result) => {
      const device = await registerTestDevice(server);
      server.push.setResponder(device.voipToken, () => result);
      expect(await runTestRing(device)).toMatchObject({ status: result.status });
    },
  );

  test('reports a missing ring token as dead', async () => {
    const device = await registerTestDevice(server, { voipToken: null });
    expect(await runTestRing(device)).toMatchObject({ status: 'token-dead' });
  });

  test('is refused during a call', async () => {
    const { device } = await setUpRingingCall(server);
    await expect(runTestRing(device)).rejects.toThrow('line-busy');
  });

  test('yields to a call that starts during its delay', async () => {
    const { device, link, caller } = await setUpLink(server);
    const testRing = await device.request('test-ring/schedule', {});
    await caller.ring(link.slug);
    await advanceAndRunJobs(server, TEST_RING_DELAY_MS);
    expect(await device.request('test-ring/get', testRing)).toEqual({ status: 'busy' });
  });

  test('is not sent minutes late', async () => {
    const device = await registerTestDevice(server);
    expect(await runTestRing(device, 2 * MINUTE_MS)).toMatchObject({ status: 'unavailable' });
    expect(device.listRings()).toEqual([]);
  });
});
