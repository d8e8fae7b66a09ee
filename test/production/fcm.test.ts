import { createIncomingCallEnvelope } from '@call-link/core/protocol/push.ts';
import { describe, expect, test, vi } from 'vitest';
import { createFcmRefusal } from '../support/push-mocks/fcm-mock.ts';
import {
  ANDROID,
  createLinkExpiryNotice,
  createMissedCallNotice,
  createRing,
  createSender,
  freezeDate,
  recordPushes,
  SENT,
  setUpSender,
  startTrustedMocks,
  TIMED_OUT,
  withholdReply,
} from './push-scenarios.ts';

describe('requests', () => {
  test('a ring is a high-priority data message that lives as long as the ring', async () => {
    const { fcm, sender } = await setUpSender();
    freezeDate();
    const pushes = recordPushes(fcm);
    const ring = createRing();

    await sender.sendRing(ANDROID, ring);

    expect(pushes[0].android).toEqual({ priority: 'HIGH', ttl: '45s' });
    expect(pushes[0].data).toEqual({
      messageType: 'incomingCall',
      incomingCall: JSON.stringify(createIncomingCallEnvelope(ring)),
    });
  });

  test('a notice is a data message, with no field that gets past Do Not Disturb', async () => {
    const { fcm, sender } = await setUpSender();
    const pushes = recordPushes(fcm);
    const notice = createMissedCallNotice();

    await sender.sendNotice(ANDROID, notice);

    expect(pushes[0].android).toEqual({ priority: 'HIGH', ttl: '86400s' });
    expect(pushes[0].data).toEqual({
      title: 'Front door',
      message: 'Missed call',
      body: JSON.stringify(notice.data),
      channelId: 'notices',
      tag: notice.collapseId,
    });
  });

  test('a reminder names the category of the "Extend 30 days" action', async () => {
    const { fcm, sender } = await setUpSender();
    const pushes = recordPushes(fcm);

    await sender.sendNotice(ANDROID, createLinkExpiryNotice('reminder', 86_400_000));

    expect(pushes[0].data.categoryId).toBe('reminder');
  });

  test('an expiry notice lives no longer than its link', async () => {
    const { fcm, sender } = await setUpSender();
    freezeDate();
    const pushes = recordPushes(fcm);

    await sender.sendNotice(ANDROID, createLinkExpiryNotice('expiring', 600_000));

    expect(pushes[0].android.ttl).toBe('600s');
  });
});

describe('replies', () => {
  test.each([
    [404, 'NOT_FOUND', 'UNREGISTERED', 'token-dead'],
    [400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT', 'misconfigured'],
    [401, 'UNAUTHENTICATED', undefined, 'misconfigured'],
    [403, 'PERMISSION_DENIED', 'SENDER_ID_MISMATCH', 'misconfigured'],
    [429, 'RESOURCE_EXHAUSTED', 'QUOTA_EXCEEDED', 'unavailable'],
    [500, 'INTERNAL', 'INTERNAL', 'unavailable'],
    [503, 'UNAVAILABLE', 'UNAVAILABLE', 'unavailable'],
  ])('%i %s with the code %s is %s', async (statusCode, rpcStatus, errorCode, status) => {
    const { fcm, sender } = await setUpSender();
    fcm.setResponder(ANDROID.token, () => createFcmRefusal(statusCode, rpcStatus, errorCode));

    const result = await sender.sendRing(ANDROID, createRing());

    expect(result).toMatchObject({ status, detail: errorCode ?? rpcStatus });
  });

  test.each([
    ['seconds', () => '90', 90_000],
    ['a date', () => new Date(Date.now() + 90_000).toUTCString(), 90_000],
    ['neither form', () => 'soon', null],
  ])('Retry-After in %s gives the delay', async (_form, getHeader, retryAfterMs) => {
    const { fcm, sender } = await setUpSender();
    freezeDate();
    const headers = { 'retry-after': getHeader() };
    fcm.setResponder(ANDROID.token, () => ({ ...createFcmRefusal(503, 'UNAVAILABLE'), headers }));

    expect(await sender.sendRing(ANDROID, createRing())).toMatchObject({ retryAfterMs });
  });

  test("a gateway's HTML page is classified by its status code", async () => {
    const { fcm, sender } = await setUpSender();
    fcm.setResponder(ANDROID.token, () => ({ status: 502, body: '<title>Error 502</title>' }));

    const result = await sender.sendRing(ANDROID, createRing());

    expect(result).toMatchObject({ status: 'unavailable', detail: 'Http502' });
  });

  test.each([
    [{ projectId: 'other-project' }, 'NOT_FOUND'],
    [{ clientEmail: 'deleted@example.com' }, 'OAuth_invalid_grant'],
  ])('the wrong service account %o keeps the token', async (overrides, detail) => {
    const mocks = await startTrustedMocks();
    const serviceAccount = { ...mocks.fcm.settings.serviceAccount, ...overrides };
    const sender = createSender(mocks, { fcm: { ...mocks.fcm.settings, serviceAccount } });

    expect(await sender.sendRing(ANDROID, createRing())).toEqual({
      status: 'misconfigured',
      detail,
    });
  });

  test('a payload over the limit keeps the token', async () => {
    const { sender } = await setUpSender();

    const result = await sender.sendRing(ANDROID, createRing('x'.repeat(3_000)));

    expect(result).toEqual({ status: 'misconfigured', detail: 'INVALID_ARGUMENT' });
  });

  test('a push on a connection that FCM has closed is sent again', async () => {
    const { fcm, sender } = await setUpSender();
    const responder = vi.fn().mockImplementationOnce(({ socket }) => void socket.destroy());
    fcm.setResponder(ANDROID.token, responder);

    expect(await sender.sendRing(ANDROID, createRing())).toEqual(SENT);
  });
});

describe('access tokens', () => {
  test('concurrent and later pushes share one OAuth request', async () => {
    const { fcm, sender } = await setUpSender();

    await Promise.all(Array.from({ length: 20 }, () => sender.sendRing(ANDROID, createRing())));
    await sender.sendRing(ANDROID, createRing());

    expect(fcm.getTokenRequestCount()).toBe(1);
  });

  test('a revoked access token is replaced within the same push', async () => {
    const { fcm, sender } = await setUpSender();
    await sender.sendRing(ANDROID, createRing());

    fcm.revokeAccessTokens();

    expect(await sender.sendRing(ANDROID, createRing())).toEqual(SENT);
  });

  test('a refused OAuth request is not cached', async () => {
    const { fcm, sender } = await setUpSender();
    fcm.setTokenResponder(vi.fn().mockReturnValueOnce({ status: 403 }));

    expect(await sender.sendRing(ANDROID, createRing())).toMatchObject({ detail: 'OAuth_Http403' });
    expect(await sender.sendRing(ANDROID, createRing())).toEqual(SENT);
  });

  test('an OAuth endpoint that never answers makes the push time out', async () => {
    const { fcm, sender } = await setUpSender({ timeoutMs: 100 });
    fcm.setTokenResponder(withholdReply);

    expect(await sender.sendRing(ANDROID, createRing())).toEqual(TIMED_OUT);
  });
});
