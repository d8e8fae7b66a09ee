import { constants } from 'node:http2';
import { createIncomingCallEnvelope } from '@call-link/core/protocol/push.ts';
import { describe, expect, test, vi } from 'vitest';
import { createApnsRefusal } from '../support/push-mocks/apns-mock.ts';
import { startTcpProxy } from '../support/tcp-proxy.ts';
import {
  createLinkExpiryNotice,
  createMissedCallNotice,
  createRing,
  createSender,
  freezeDate,
  IPHONE,
  recordPushes,
  SENT,
  setUpSender,
  SHORT_TIMEOUT_MS,
  startTrustedMocks,
  TIMED_OUT,
} from './push-scenarios.ts';

function createProductionSender(mocks, overrides, timeout = {}) {
  const production = { ...mocks.apns.production.settings, ...overrides };
  return createSender(mocks, {
    apns: { production, sandbox: mocks.apns.sandbox.settings },
    ...timeout,
  });
}

describe('requests', () => {
  test('a ring is an immediate VoIP push that expires in 10 seconds', async () => {
    const { apns, sender } = await setUpSender();
    const nowMs = freezeDate();
    const pushes = recordPushes(apns);

    await sender.sendRing(IPHONE, createRing());

    expect(pushes[0].headers).toMatchObject({
      ':path': `/3/device/${IPHONE.token}`,
      'apns-push-type': 'voip',
      'apns-topic': 'com.example.calllink.voip',
      'apns-priority': '10',
      'apns-expiration': String(nowMs / 1000 + 10),
    });
  });

  test("a ring's payload is the call library's envelope", async () => {
    const { apns, sender } = await setUpSender();
    const pushes = recordPushes(apns);
    const ring = createRing();

    await sender.sendRing(IPHONE, ring);

    expect(pushes[0].payload).toEqual({ aps: {}, incomingCall: createIncomingCallEnvelope(ring) });
  });

  test('a notice is an ordinary alert, with no field that gets past Focus', async () => {
    const { apns, sender } = await setUpSender();
    const pushes = recordPushes(apns);
    const notice = createMissedCallNotice();

    await sender.sendNotice(IPHONE, notice);

    expect(pushes[0].headers['apns-push-type']).toBe('alert');
    expect(pushes[0].payload).toEqual({
      aps: {
        alert: { title: 'Front door', body: 'Missed call' },
        'thread-id': notice.data.linkId,
        sound: 'default',
      },
      body: notice.data,
    });
  });

  test('a notice in quiet hours is passive and has no sound', async () => {
    const { apns, sender } = await setUpSender();
    const pushes = recordPushes(apns);

    await sender.sendNotice(IPHONE, createMissedCallNotice({ isQuietHours: true }));

    expect(pushes[0].payload.aps['interruption-level']).toBe('passive');
    expect(pushes[0].payload.aps).not.toHaveProperty('sound');
  });

  test('a reminder names the category of the "Extend 30 days" action', async () => {
    const { apns, sender } = await setUpSender();
    const pushes = recordPushes(apns);

    await sender.sendNotice(IPHONE, createLinkExpiryNotice('reminder', 86_400_000));

    expect(pushes[0].payload.aps.category).toBe('reminder');
  });

  test("a sandbox token goes to the sandbox, under the sandbox's key", async () => {
    const { mocks, sender } = await setUpSender();
    const pushes = recordPushes(mocks);
    const target = { ...IPHONE, environment: 'sandbox' };

    await sender.sendRing(target, createRing());

    expect(pushes).toMatchObject([{ target }]);
  });
});

describe('replies', () => {
  test.each([
    [410, 'Unregistered', 'token-dead'],
    [410, 'ExpiredToken', 'token-dead'],
    [400, 'BadDeviceToken', 'token-dead'],
    [400, 'BadTopic', 'misconfigured'],
    [403, 'Forbidden', 'misconfigured'],
    [429, 'TooManyRequests', 'unavailable'],
    [500, 'InternalServerError', 'unavailable'],
    [503, 'ServiceUnavailable', 'unavailable'],
  ])('%i %s is %s', async (statusCode, reason, status) => {
    const { apns, sender } = await setUpSender();
    apns.setResponder(IPHONE.token, () => createApnsRefusal(statusCode, reason));

    expect(await sender.sendRing(IPHONE, createRing())).toMatchObject({ status });
  });

  test('a 410 reports when the token became invalid', async () => {
    const { apns, sender } = await setUpSender();
    apns.setResponder(IPHONE.token, () =>
      createApnsRefusal(410, 'Unregistered', 1_800_000_000_123),
    );

    expect(await sender.sendRing(IPHONE, createRing())).toEqual({
      status: 'token-dead',
      detail: 'Unregistered',
      invalidatedAt: 1_800_000_000_123,
    });
  });

  test('BadDeviceToken is logged as an error that names the environment', async () => {
    const { apns, sender } = await setUpSender();
    apns.setResponder(IPHONE.token, () => createApnsRefusal(400, 'BadDeviceToken'));

    await sender.sendRing(IPHONE, createRing());

    expect(JSON.parse(sender.logLines[0])).toMatchObject({ level: 50, environment: 'production' });
  });

  test.each([
    [{ keyId: 'WRONG12345' }, 'InvalidProviderToken'],
    [{ teamId: 'WRONG12345' }, 'InvalidProviderToken'],
    [{ bundleId: 'com.example.other' }, 'DeviceTokenNotForTopic'],
  ])('the wrong setting %o keeps the token', async (overrides, detail) => {
    const sender = createProductionSender(await startTrustedMocks(), overrides);

    expect(await sender.sendRing(IPHONE, createRing())).toEqual({
      status: 'misconfigured',
      detail,
    });
  });

  test("a signature by the other environment's key keeps the token", async () => {
    const mocks = await startTrustedMocks();
    const sender = createProductionSender(mocks, { key: mocks.apns.sandbox.settings.key });

    const result = await sender.sendRing(IPHONE, createRing());

    expect(result).toEqual({ status: 'misconfigured', detail: 'InvalidProviderToken' });
  });

  test('a payload over the limit keeps the token', async () => {
    const { sender } = await setUpSender();

    const result = await sender.sendRing(IPHONE, createRing('x'.repeat(3_000)));

    expect(result).toEqual({ status: 'misconfigured', detail: 'PayloadTooLarge' });
  });

  test('after ExpiredProviderToken the push is sent again under a new token', async () => {
    const { apns, sender } = await setUpSender();
    const responder = vi.fn().mockReturnValueOnce(createApnsRefusal(403, 'ExpiredProviderToken'));
    apns.setResponder(IPHONE.token, responder);

    expect(await sender.sendRing(IPHONE, createRing())).toEqual(SENT);

    const [first, second] = responder.mock.calls.map(([push]) => push.headers.authorization);
    expect(second).not.toBe(first);
  });

  test('a second ExpiredProviderToken is final', async () => {
    const { apns, sender } = await setUpSender();
    const responder = vi.fn(() => createApnsRefusal(403, 'ExpiredProviderToken'));
    apns.setResponder(IPHONE.token, responder);

    const result = await sender.sendRing(IPHONE, createRing());

    expect(result).toEqual({ status: 'misconfigured', detail: 'ExpiredProviderToken' });
    expect(responder).toHaveBeenCalledTimes(2);
  });
});

describe('connections', () => {
  test('a push in progress completes across a GOAWAY, and the next one reconnects', async () => {
    const { apns, sender } = await setUpSender();
    apns.setResponder(IPHONE.token, ({ stream }) => stream.session.goaway());

    expect(await sender.sendRing(IPHONE, createRing())).toEqual(SENT);
    expect(await sender.sendRing(IPHONE, createRing())).toEqual(SENT);
  });

  test('a ring whose stream was refused unprocessed is sent again', async () => {
    const { apns, sender } = await setUpSender();
    const responder = vi
      .fn()
      .mockImplementationOnce(({ stream }) => stream.close(constants.NGHTTP2_REFUSED_STREAM));
    apns.setResponder(IPHONE.token, responder);

    expect(await sender.sendRing(IPHONE, createRing())).toEqual(SENT);
  });

  test('a ring whose connection closes before the reply is not sent again', async () => {
    const { apns, sender } = await setUpSender();
    const responder = vi.fn(({ stream }) => stream.session.destroy());
    apns.setResponder(IPHONE.token, responder);

    expect(await sender.sendRing(IPHONE, createRing())).toMatchObject({ status: 'unavailable' });
    expect(responder).toHaveBeenCalledTimes(1);
  });

  test('a connection that drops every packet is replaced after one timeout', async ({
    onTestFinished,
  }) => {
    const mocks = await startTrustedMocks();
    const proxy = await startTcpProxy({ host: '127.0.0.1', port: mocks.apns.production.port });
    onTestFinished(() => proxy.close());
    const url = `https://localhost:${proxy.port}`;
    const sender = createProductionSender(mocks, { url }, { timeoutMs: SHORT_TIMEOUT_MS });
    await sender.sendRing(IPHONE, createRing());

    proxy.blackhole();
    proxy.restore();

    expect(await sender.sendRing(IPHONE, createRing())).toEqual(TIMED_OUT);
    expect(await sender.sendRing(IPHONE, createRing())).toEqual(SENT);
  });
});
