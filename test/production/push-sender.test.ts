/** What holds for APNs and FCM alike. */
import { MAX_NAME_LENGTH } from '@call-link/core/links/name.ts';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { MINUTE_MS } from '../server/scenarios.ts';
import { createApnsRefusal } from '../support/push-mocks/apns-mock.ts';
import { createFcmRefusal } from '../support/push-mocks/fcm-mock.ts';
import { createTestCaller } from '../support/test-caller.ts';
import { registerTestDevice } from '../support/test-device.ts';
import { startTestServer } from '../support/test-server.ts';
import {
  ANDROID,
  createMissedCallNotice,
  createRing,
  freezeDate,
  IPHONE,
  recordPushes,
  SENT,
  setUpSender,
  TIMED_OUT,
  withholdReply,
} from './push-scenarios.ts';

describe.each([
  { service: 'apns', target: IPHONE, deadTokenReply: createApnsRefusal(400, 'BadDeviceToken') },
  {
    service: 'fcm',
    target: ANDROID,
    deadTokenReply: createFcmRefusal(404, 'NOT_FOUND', 'UNREGISTERED'),
  },
])('$service', ({ service, target, deadTokenReply }) => {
  /** A link server with the real sender, and a link whose device rings at `target`. */
  async function setUpLink(sender) {
    const server = await startTestServer({ push: sender, clock: { now: () => Date.now() } });
    onTestFinished(() => server.close());
    const device = await registerTestDevice(
      server,
      target.platform === 'ios'
        ? { voipToken: target.token, apnsEnvironment: target.environment }
        : { platform: 'android', pushToken: target.token },
    );
    const link = await device.createLink({ preset: 'business', name: 'Marker name' });
    return { server, device, startCall: () => createTestCaller(server).startCall(link.slug) };
  }

  test('any link name arrives as typed, in a ring and in a notice', async () => {
    const { mocks, sender } = await setUpSender();
    const pushes = recordPushes(mocks);
    const names = fc.string({
      unit: 'binary',
      minLength: 1,
      maxLength: MAX_NAME_LENGTH,
      size: 'max',
    });

    await fc.assert(
      fc.asyncProperty(names, fc.boolean(), async (linkName, isQuietHours) => {
        const ring = createRing(linkName);
        const notice = createMissedCallNotice({ linkName, isQuietHours });
        await sender.sendRing(target, ring);
        await sender.sendNotice(target, notice);
        expect(pushes.splice(0)).toEqual([
          { kind: 'ring', target, ring },
          { kind: 'notice', target, notice },
        ]);
      }),
      {
        numRuns: 25,
        examples: [
          ['🚪'.repeat(MAX_NAME_LENGTH), false],
          ['<b>"\\n %@ {0}</b>', true],
        ],
      },
    );
  });

  test('pushes at 45, 56 and 120 minutes are all delivered, and the device does not go stale', async () => {
    const { mocks, sender } = await setUpSender();
    const startMs = freezeDate();
    const pushes = recordPushes(mocks);
    const { server, device, startCall } = await setUpLink(sender);

    for (const elapsedMinutes of [0, 45, 56, 120]) {
      vi.setSystemTime(startMs + elapsedMinutes * MINUTE_MS);
      const { socket } = await startCall();
      await server.runJobs();
      socket.send({ type: 'leave', reason: 'hang-up' });
      await socket.waitForEnd();
    }

    expect(pushes.filter(({ kind }) => kind === 'ring')).toHaveLength(4);
    expect(await device.sync()).toMatchObject({ isPushStale: false });
  });

  test('a push that gets no reply does not delay another', async () => {
    const { [service]: mock, sender } = await setUpSender();
    const responder = vi.fn(withholdReply);
    mock.setResponder('slow', responder);
    void sender.sendRing({ ...target, token: 'slow' }, createRing());
    await expect.poll(() => responder.mock.calls).toHaveLength(1);

    expect(await sender.sendRing(target, createRing())).toEqual(SENT);
  });

  test('a push that gets no reply times out', async () => {
    const { [service]: mock, sender } = await setUpSender({ timeoutMs: 100 });
    mock.setResponder(target.token, withholdReply);

    expect(await sender.sendRing(target, createRing())).toEqual(TIMED_OUT);
  });

  test('a service that refuses connections is unavailable', async () => {
    const { [service]: mock, sender } = await setUpSender();
    await mock.close();

    const result = await sender.sendRing(target, createRing());

    expect(result).toMatchObject({ status: 'unavailable', detail: 'ConnectionFailed' });
  });

  test('a service that is not configured keeps the token', async () => {
    const { sender } = await setUpSender({ [service]: null });

    expect(await sender.sendRing(target, createRing())).toMatchObject({ status: 'misconfigured' });
  });

  test('the caller is told when the service fails', async () => {
    const { [service]: mock, sender } = await setUpSender();
    const { startCall } = await setUpLink(sender);
    mock.setResponder(target.token, () => ({ status: 503, body: {} }));

    const { socket } = await startCall();

    expect(await socket.waitForEnd()).toBe('failed');
  });

  test('the log of a refused push holds neither the token nor the name', async () => {
    const { [service]: mock, sender } = await setUpSender();
    const { server, startCall } = await setUpLink(sender);
    mock.setResponder(target.token, () => deadTokenReply);

    await (await startCall()).socket.waitForEnd();

    const log = [...server.logLines, ...sender.logLines].join('');
    expect(log).toContain('push refused');
    expect(log).not.toContain(target.token);
    expect(log).not.toContain('Marker name');
  });
});
