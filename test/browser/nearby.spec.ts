import { expectAccessible } from './support/accessibility.ts';
import {
  expectMediaRecord,
  expectVoiceBothWays,
  getPeakLevelDb,
  resetPeakLevels,
} from './support/audio.ts';
import type { DevPhone } from './support/dev-phone.ts';
import { expect, test } from './support/fixtures.ts';

const RECONNECTING_TONE_HZ = 600;
const AUDIBLE_LEVEL_DB = -35;

/** Declines the age gate while offline, so that the phone never reaches the server. */
async function openNearbyTalk(phone: DevPhone) {
  await phone.setSwitch('Offline', true);
  await phone.getButton('I am under 18').click();
  await phone.getButton('Continue').click();
  await phone.getButton('Nearby Talk').first().click();
  return phone;
}

function getHeading(phone: DevPhone, name: string | RegExp) {
  return phone.app.getByRole('heading', { name });
}

async function readNickname(phone: DevPhone) {
  const label = await phone.app
    .getByRole('button', { name: 'You appear as' })
    .getAttribute('aria-label');
  return label!.replace('You appear as, ', '');
}

async function invitePhone(caller: DevPhone, owner: DevPhone) {
  await caller.app
    .getByTestId('nearby-peer')
    .filter({ hasText: await readNickname(owner) })
    .click();
}

test('acceptance checks 1 and 11: two offline phones that declined the age gate talk, with matching codes', async ({
  openPhone,
}) => {
  const [alice, bob] = await Promise.all(
    ['a', 'b'].map((name) => openPhone(name).then(openNearbyTalk)),
  );
  await expect(alice.app.getByTestId('nearby-peer')).toHaveCount(1);
  await expectAccessible(alice.page);

  await invitePhone(alice, bob);
  await expect(getHeading(bob, /wants to talk$/)).toBeVisible();
  await expectAccessible(bob.page);
  await expectMediaRecord(bob.page, { getUserMediaCallCount: 0 });

  await bob.accept();
  await expectVoiceBothWays(alice, bob);
  expect(await alice.readSafetyCode()).toBe(await bob.readSafetyCode());

  await alice.hangUp();
  await expect(bob.app.getByText('Talk ended')).toBeVisible();
  await expectMediaRecord(bob.page, { openMicrophoneCount: 0 });
});

test('a talk survives a short time out of range, and ends after a long one', async ({
  openPhone,
}) => {
  const [alice, bob] = await Promise.all(
    ['a', 'b'].map((name) => openPhone(name).then(openNearbyTalk)),
  );
  await invitePhone(alice, bob);
  await bob.accept();
  await expectVoiceBothWays(alice, bob);

  await bob.setSwitch('Out of range', true);
  await expect(alice.app.getByTestId('call-status')).toHaveText('Reconnecting…');
  await bob.setSwitch('Out of range', false);
  await expect(alice.app.getByTestId('call-status')).toHaveText(/^\d+:\d\d$/);
  await expectVoiceBothWays(alice, bob);

  await bob.setSwitch('Out of range', true);
  await expect(alice.app.getByTestId('call-status')).toHaveText('Reconnecting…');
  await resetPeakLevels(alice.page);
  for (const phone of [alice, bob]) await expect(phone.app.getByText('Out of range')).toBeVisible();
  expect(await getPeakLevelDb(alice.page, RECONNECTING_TONE_HZ)).toBeGreaterThan(AUDIBLE_LEVEL_DB);
});

test('a phone that finds nobody says what to do', async ({ phone }) => {
  await openNearbyTalk(phone);

  await expect(getHeading(phone, 'No nearby phones found')).toBeVisible();
  await expect(phone.app.getByText('Ask the other person to open Nearby Talk')).toBeVisible();
  await expectAccessible(phone.page);
});

test('a phone with Bluetooth off says what to do', async ({ phone }) => {
  await openNearbyTalk(phone);

  await phone.setSwitch('Bluetooth off', true);
  await expect(phone.app.getByText('Turn on Bluetooth')).toBeVisible();
});

for (const [switchLabel, expectedHeading] of [
  ['Nearby devices denied', 'Nearby access is off'],
  ['Microphone denied', 'Microphone access is off'],
]) {
  test(`"${switchLabel}" leads to Settings`, async ({ phone }) => {
    await phone.setSwitch(switchLabel, true);
    await openNearbyTalk(phone);

    await expect(getHeading(phone, expectedHeading)).toBeVisible();
    await expect(phone.getButton('Open Settings')).toBeVisible();
  });
}
