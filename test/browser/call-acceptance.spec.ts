/** The acceptance checks of one call, through the real screens. */
import { setTimeout as sleep } from 'node:timers/promises';
import { RING_TIMEOUT_MS } from '@call-link/core/protocol/timeouts.ts';
import { expectMediaRecord, expectVoiceBothWays } from './support/audio.ts';
import { expect, test } from './support/call-fixtures.ts';

const MAX_RING_DELAY_MS = 5_000;
const POLL_INTERVAL_MS = 50;

/**
 * Returns the time until the phone rings, without the time that the pages and the database take to
 * answer each poll. A slow machine therefore adds little to it, and a timer in the product adds its
 * whole delay.
 */
async function measureIdleMsUntilRing(server, phone, caller) {
  let idleMs = 0;
  while (idleMs <= MAX_RING_DELAY_MS && !(await phone.incomingCall.isVisible())) {
    await caller.page.title();
    await server.database.selectFrom('calls').select('id').execute();
    await sleep(POLL_INTERVAL_MS);
    idleMs += POLL_INTERVAL_MS;
  }
  return idleMs;
}

test.use({ opensCaptureDevice: true });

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
  server,
  phone,
  caller,
}) => {
  await phone.setSwitch('Locked', true);
  await phone.setSwitch('App killed', true);

  await caller.call();

  expect(await measureIdleMsUntilRing(server, phone, caller)).toBeLessThanOrEqual(
    MAX_RING_DELAY_MS,
  );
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
