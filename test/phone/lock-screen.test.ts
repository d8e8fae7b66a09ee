import { describe, expect, test } from 'vitest';
import { createTestCaller } from '../support/test-caller.ts';
import {
  advanceTime,
  createLink,
  createOwnerPhone,
  createPhone,
  createPhoneWithLink,
  DAY_MS,
  HOUR_MS,
  listLinks,
  matchTime,
  MINUTE_MS,
  ringPhone,
  server,
  setUpServer,
} from './suite.ts';

setUpServer();

describe('notices', () => {
  function buildEvent(action, link) {
    return { action, data: { type: 'reminder', linkId: link.id, at: '2027-01-01T10:00:00Z' } };
  }

  async function createMissedNotice() {
    const { phone, link } = await createPhoneWithLink();
    await createTestCaller(server).missCall(link.slug);
    await server.runJobs();
    expect(phone.lockScreen.listNotices()).toHaveLength(1);
    return { phone, link };
  }

  test('the tap that starts the app opens its link', async () => {
    const { phone, link } = await createPhoneWithLink();
    const { notices } = await phone.launchApp(buildEvent('opened', link));
    expect(notices.store.getState().linkIdToOpen).toBe(link.id);
  });

  test('a notice that is only received opens nothing', async () => {
    const { phone } = await createMissedNotice();
    expect(phone.services.notices.store.getState().linkIdToOpen).toBeNull();
  });

  test("a tap on a deleted link's notice opens nothing", async () => {
    const { phone, link } = await createPhoneWithLink();
    await phone.services.links.deleteLink(link.id);
    phone.lockScreen.emitNotificationEvent(buildEvent('opened', link));
    expect(phone.services.notices.store.getState().linkIdToOpen).toBeNull();
  });

  test('"Extend 30 days" extends the link on the same address', async () => {
    const { phone, link } = await createPhoneWithLink();
    const { notices } = await phone.launchApp(buildEvent('extend', link));
    await expect
      .poll(notices.store.getState)
      .toMatchObject({ extensionResult: { status: 'extended' } });
    expect(listLinks(phone)).toMatchObject([
      { url: link.url, expiresAt: matchTime(Date.now() + 30 * DAY_MS) },
    ]);
  });

  test('"Extend 30 days" says that it failed offline', async () => {
    const { phone, link } = await createPhoneWithLink();
    phone.network.setOnline(false);
    phone.lockScreen.emitNotificationEvent(buildEvent('extend', link));
    await expect
      .poll(() => phone.services.notices.store.getState().extensionResult)
      .toMatchObject({ status: 'failed', error: { id: 'network-error' } });
  });

  test('they are dismissed with their link', async () => {
    const { phone, link } = await createMissedNotice();
    await phone.services.links.deleteLink(link.id);
    expect(phone.lockScreen.listNotices()).toEqual([]);
  });

  test('they are dismissed by "Delete all data"', async () => {
    const { phone } = await createMissedNotice();
    await phone.services.deleteAllData();
    expect(phone.lockScreen.listNotices()).toEqual([]);
  });

  test("a local expiry notice is due 10 minutes ahead, on the phone's clock", async () => {
    server.clock.advance(HOUR_MS);
    const phone = await createOwnerPhone({ hasLocalNotices: true });
    await createLink(phone);
    await expect
      .poll(() => phone.scheduledNotices)
      .toMatchObject([
        {
          dueAt: matchTime(Date.now() + 20 * MINUTE_MS),
          notice: { body: 'This link expires in 10 minutes.' },
        },
      ]);
  });

  test('local notices follow a changed expiry', async () => {
    const phone = await createOwnerPhone({ hasLocalNotices: true });
    await phone.services.links.extendLink((await createLink(phone)).id);
    await expect
      .poll(() => phone.scheduledNotices.map(({ notice }) => notice.data.type))
      .toEqual(['reminder', 'reminder', 'expiring']);
  });
});

describe('Live Activity', () => {
  async function createRunningActivity(values = {}) {
    const { phone, link } = await createPhoneWithLink(values);
    await expect.poll(phone.lockScreen.listActivities, { interval: 1 }).toHaveLength(1);
    return { phone, link };
  }

  /** A sync takes a round trip, which outlasts the reconciliation that the restart begins. */
  async function restartApp(phone) {
    await (await phone.launchApp()).syncNow();
  }

  test('it is on by default for every preset but QR sign', async () => {
    const phone = await createOwnerPhone();
    for (const preset of ['delivery', 'meetup', 'business', 'qrSign', 'custom']) {
      const link = await phone.services.links.createFromPreset(preset);
      expect(link.liveActivity).toBe(preset !== 'qrSign');
    }
  });

  test("it counts down on the phone's clock", async () => {
    server.clock.advance(10 * MINUTE_MS);
    const { phone, link } = await createRunningActivity();
    expect(phone.lockScreen.listActivities()).toEqual([
      {
        linkId: link.id,
        linkName: 'Delivery',
        expiresAt: matchTime(Date.now() + 30 * MINUTE_MS),
        safetyCode: null,
      },
    ]);
  });

  test('it shows the safety code during a call, also after a start in the background', async () => {
    const { phone, link } = await createRunningActivity();
    phone.setForeground(false);
    await phone.launchApp();
    const call = await ringPhone(link);
    const { safetyCode } = call.getState();
    await expect.poll(phone.lockScreen.listActivities).toMatchObject([{ safetyCode }]);
    call.hangUp();
    await expect.poll(phone.lockScreen.listActivities).toMatchObject([{ safetyCode: null }]);
  });

  test.each([
    ['its toggle', ({ links }, link) => links.setLiveActivity(link.id, false)],
    ['the deletion of its link', ({ links }, link) => links.deleteLink(link.id)],
    ['"Delete all data"', ({ deleteAllData }) => deleteAllData()],
  ])('it is removed by %s', async (_, action) => {
    const { phone, link } = await createRunningActivity();
    await action(phone.services, link);
    await expect.poll(phone.lockScreen.listActivities).toEqual([]);
  });

  test('it stays for an hour after the expiry', async () => {
    const { phone } = await createRunningActivity();
    await advanceTime(phone, 31 * MINUTE_MS);
    expect(phone.lockScreen.listActivities()[0].expiresAt).toBeLessThan(Date.now());
    await advanceTime(phone, HOUR_MS);
    expect(phone.lockScreen.listActivities()).toEqual([]);
  });

  test('a restart of the app keeps the running one', async () => {
    const { phone } = await createRunningActivity();
    await restartApp(phone);
    expect(phone.listOperations('liveActivities.start')).toHaveLength(1);
    expect(phone.lockScreen.listActivities()).toHaveLength(1);
  });

  test('one that the system has ended starts again in the foreground only', async () => {
    const { phone } = await createRunningActivity();
    phone.setForeground(false);
    phone.lockScreen.activitiesById.clear();
    await restartApp(phone);
    expect(phone.listOperations('liveActivities.start')).toHaveLength(1);
    phone.setForeground(true);
    await expect.poll(phone.lockScreen.listActivities).toHaveLength(1);
  });

  test('one that iOS would end before its link is replaced', async () => {
    const { phone } = await createRunningActivity({ lifetimeSec: 24 * 3600 });
    await advanceTime(phone, 7 * HOUR_MS);
    expect(phone.listOperations('liveActivities.start')).toHaveLength(2);
    expect(phone.lockScreen.listActivities()).toHaveLength(1);
  });

  test('only the five links that expire first have one', async () => {
    const { phone } = await createRunningActivity({ name: 'Last', lifetimeSec: 7200 });
    for (let index = 0; index < 5; index += 1) await createLink(phone, { name: 'Earlier' });
    await expect
      .poll(() => phone.lockScreen.listActivities().map(({ linkName }) => linkName))
      .toEqual(Array(5).fill('Earlier'));
  });

  test('a system error that names the link is reported without that name', async () => {
    const phone = await createOwnerPhone();
    phone.setInterceptor('liveActivities.start', (_, { parameters }) =>
      Promise.reject(new Error(JSON.stringify(parameters, null, 4))),
    );
    await createLink(phone, { name: 'Marker' });
    await expect.poll(() => phone.reportedErrors[0]?.message).toBe('live-activity-failed');
    expect(phone.reportedErrors[0].stack).not.toContain('Marker');
  });
});

describe('test ring', () => {
  async function sendTestRing(phone) {
    await phone.services.testRing.scheduleRing();
    server.clock.advance(5_000);
    await server.runJobs();
  }

  test('it rings through the push path, also with the age gate declined', async () => {
    const phone = createPhone();
    await (await phone.launchApp()).device.declineAge();
    await sendTestRing(phone);
    expect(phone.callUi.getLastCall()).toMatchObject({ label: 'Test ring', endReason: null });
    expect(phone.services.testRing.store.getState()).toEqual({ status: 'ringing' });
  });

  test('Accept ends it as a success, with no microphone', async () => {
    const phone = await createOwnerPhone();
    await sendTestRing(phone);
    phone.callUi.pressAccept();
    await expect.poll(phone.services.testRing.store.getState).toEqual({ status: 'succeeded' });
    expect(phone.callUi.getLastCall()).toMatchObject({
      isConnected: true,
      endReason: 'remote-hang-up',
    });
    expect(phone.microphone.openCount).toBe(0);
  });

  test('a refused token is named as the cause, and renewed', async () => {
    const phone = await createOwnerPhone();
    server.push.setResponder(phone.tokens.voipToken, () => ({ status: 'token-dead' }));
    await sendTestRing(phone);
    await expect
      .poll(phone.services.testRing.store.getState)
      .toEqual({ status: 'failed', cause: 'token-dead' });
    expect(phone.listOperations('pushTokens.renewTokens')).toHaveLength(1);
  });
});
