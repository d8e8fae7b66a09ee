/** The acceptance checks of one call, through the real screens. */
import { RING_TIMEOUT_MS } from '@call-link/core/protocol/timeouts.ts';
import { expectMediaRecord, expectVoiceBothWays } from './support/audio.ts';
import { expect, test } from './support/call-fixtures.ts';

test('acceptance check 2: a Delivery link shows its QR code and a countdown near 30:00', async ({
  phone,
}) => {
  await phone.completeOnboarding();

  await phone.createLink('Delivery');

  await expect(phone.getVisible('link-qr')).toBeVisible();
  await phone.getButton('Back').click();
  await expect(phone.getVisible('link-row').getByTestId('countdown')).toHaveText(
    /^(30:00|29:\d\d)/,
  );
});

test('acceptance check 3: a locked phone with a killed app rings, and only a tap answers', async ({
  phone,
  caller,
}) => {
  await phone.setSwitch('Locked', true);
  await phone.setSwitch('App killed', true);

  await caller.call();

  await expect(phone.incomingCall).toBeVisible({ timeout: 5_000 });
  await phone.expectRinging('Delivery');
  await expectMediaRecord(phone.page, {
    connectionStates: ['connected'],
    getUserMediaCallCount: 0,
  });
  await caller.expectStatus('Ringing…');
  await phone.accept();
  await expectVoiceBothWays(phone, caller);
});

test('acceptance check 4: both screens show the same five emoji', async ({
  phone,
  connectedCaller,
}) => {
  expect(await phone.readSafetyCode()).toBe(await connectedCaller.readSafetyCode());
});

test('acceptance check 10: a ring ignored for 45 seconds is a missed call and "No answer"', async ({
  server,
  phone,
  ringingCaller,
}) => {
  await server.advanceClock(RING_TIMEOUT_MS);

  await ringingCaller.expectStatus('No answer');
  await expect(phone.incomingCall).toBeHidden();
  await phone.openHistoryFromShare();
  await expect(phone.callRecords).toHaveText([/Missed/]);
});

test('acceptance check 12: a denied microphone shows instructions and creates no session', async ({
  server,
  linkUrl,
  openCaller,
}) => {
  const caller = await openCaller(linkUrl, { isMicrophoneDenied: true });

  await caller.call();

  await caller.expectStatus('The microphone is blocked');
  await expect(caller.page.getByRole('listitem').first()).toBeVisible();
  expect(await server.database.selectFrom('calls').select('id').execute()).toEqual([]);
  expect(server.listRings()).toEqual([]);
});
