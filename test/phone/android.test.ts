/** What the services do differently on Android. */
import { expect, test } from 'vitest';
import {
  advanceTime,
  createLink,
  createOwnerPhone,
  getDeviceId,
  HOUR_MS,
  MINUTE_MS,
  readServerRows,
  requestRing,
  ringPhone,
  server,
  setUpServer,
} from './suite.ts';

setUpServer();

async function createAndroidPhoneWithLink(values = {}) {
  const phone = await createOwnerPhone({ os: 'android' });
  return { phone, link: await createLink(phone, values) };
}

test('the phone rings without a VoIP token', async () => {
  const { phone, link } = await createAndroidPhoneWithLink();
  await ringPhone(link);
  expect(phone.callUi.getLastCall()).toMatchObject({ label: 'Delivery', endReason: null });
});

test('a stale push token is renewed at the next launch', async () => {
  const { phone, link } = await createAndroidPhoneWithLink();
  const staleToken = phone.tokens.pushToken;
  phone.killApp();
  server.push.setResponder(staleToken, () => ({ status: 'token-dead' }));
  await requestRing(link);
  await server.runJobs();

  await (await phone.launchApp()).syncNow();
  expect(phone.tokens.pushToken).not.toBe(staleToken);
  expect(await readServerRows('devices', 'id', getDeviceId(phone))).toMatchObject([
    { push_token: phone.tokens.pushToken, is_push_token_stale: false },
  ]);
});

test('a long countdown is not restarted, because only iOS ends one', async () => {
  const { phone } = await createAndroidPhoneWithLink({ lifetimeSec: 24 * 3600 });
  await expect.poll(phone.lockScreen.listActivities).toHaveLength(1);
  await advanceTime(phone, 7 * HOUR_MS);
  expect(phone.listOperations('liveActivities.start')).toHaveLength(1);
});

test.each([
  ['that keeps running', () => Promise.resolve()],
  ['that starts after the expiry', (phone) => phone.launchApp()],
])('deleting a link cancels its pending "Expired", in an app %s', async (_, prepareApp) => {
  const { phone, link } = await createAndroidPhoneWithLink();
  await expect.poll(phone.lockScreen.listActivities).toHaveLength(1);
  const [activityId] = phone.lockScreen.activitiesById.keys();
  await advanceTime(phone, 31 * MINUTE_MS);
  // The system removes the countdown at zero.
  phone.lockScreen.activitiesById.clear();
  await prepareApp(phone);
  await phone.services.syncNow();

  await phone.services.links.deleteLink(link.id);

  await expect
    .poll(() => phone.listOperations('liveActivities.end'))
    .toMatchObject([{ parameters: [activityId] }]);
});
