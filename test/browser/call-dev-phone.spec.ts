/** The operating system that the dev phone simulates. */
import { getLevelDb, getPeakLevelDb, resetPeakLevels, SILENT_LEVEL_DB } from './support/audio.ts';
import { expect, test } from './support/call-fixtures.ts';

/** Longer than the pause between two repeats of the ring tone. */
const SILENCE_OBSERVATION_MS = 1_500;

test('the ring tone plays until the ring ends', async ({ phone, ringingCaller }) => {
  await expect.poll(() => getPeakLevelDb(phone.page)).toBeGreaterThan(SILENT_LEVEL_DB);

  await ringingCaller.cancel();

  await expect(phone.incomingCall).toBeHidden();
  await expect.poll(() => getLevelDb(phone.page)).toBe(-Infinity);
  await resetPeakLevels(phone.page);
  await phone.page.waitForTimeout(SILENCE_OBSERVATION_MS);
  expect(await getPeakLevelDb(phone.page)).toBe(-Infinity);
});

test('Focus suppresses the ring and silences the missed-call notice', async ({ phone, caller }) => {
  await phone.setSwitch('Locked', true);
  await phone.setSwitch('Focus', true);
  await phone.setSwitch('App killed', true);

  await caller.call();

  // The push has arrived once it has started the app.
  await expect(phone.getSwitch('App killed')).not.toBeChecked();
  expect(await phone.incomingCall.count()).toBe(0);
  await caller.cancel();
  await expect(phone.notifications).toHaveText([/Missed call.*Silent/]);
});

test('another phone name in the same browser is a fresh install', async ({ phone }) => {
  await phone.completeOnboarding();

  const secondTab = await phone.page.context().newPage();
  await secondTab.goto(phone.page.url().replace('phone=owner', 'phone=second'));

  await expect(secondTab.getByRole('button', { name: 'I am 18 or older' })).toBeVisible();
});

test('a second tab of one phone waits for the first to close, and then has its data', async ({
  phone,
}) => {
  await phone.completeOnboarding();
  await phone.createLink('Business');
  const secondTab = await phone.page.context().newPage();
  await secondTab.goto(phone.page.url());
  await expect(secondTab.getByText('This phone is open in another tab')).toHaveCSS('opacity', '1');

  await phone.page.close();

  await expect(secondTab.getByTestId('link-row')).toContainText('Business');
});
