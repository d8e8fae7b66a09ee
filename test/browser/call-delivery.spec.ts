/** Calls whose ring push arrives late or never. */
import { RING_TIMEOUT_MS } from '@call-link/core/protocol/timeouts.ts';
import { expectMediaRecord } from './support/audio.ts';
import { expect, test } from './support/call-fixtures.ts';

test('a phone that wakes after the caller has cancelled ends the ring despite Accept', async ({
  server,
  phone,
  caller,
}) => {
  await phone.setSwitch('Offline', true);
  await phone.setSwitch('App killed', true);
  await caller.call();
  await expect.poll(server.listRings).toHaveLength(1);
  await server.advanceClock(1_000);
  await caller.cancel();
  await server.advanceClock(2_000);

  // The join request is held, so that Accept precedes the news that the call has ended.
  const heldRoutes = [];
  await phone.page.route('**/calls/join', (route) => void heldRoutes.push(route), { times: 1 });
  await phone.setSwitch('Offline', false);
  await phone.accept();
  await expect.poll(() => heldRoutes.length).toBe(1);
  await heldRoutes[0].continue();

  await phone.getVisible('link-row').click();
  await expect(phone.callRecords).toHaveText([/Missed/]);
  await expectMediaRecord(phone.page, { getUserMediaCallCount: 0 });
  expect(server.listRings()).toHaveLength(1);
});

test('a phone that never wakes is "Not reachable", and gets the record later', async ({
  server,
  phone,
  caller,
}) => {
  await phone.setSwitch('Offline', true);
  const statusTexts = await caller.page
    .getByRole('status', { includeHidden: true })
    .evaluateHandle((status) => {
      const texts = [];
      const observer = new MutationObserver(() => texts.push(status.textContent));
      observer.observe(status, { childList: true, characterData: true, subtree: true });
      return texts;
    });

  await caller.call();
  await expect.poll(server.listRings).toHaveLength(1);
  await server.advanceClock(RING_TIMEOUT_MS);

  await caller.expectStatus('Not reachable');
  expect(await statusTexts.jsonValue()).toContain('Calling…');
  expect(await statusTexts.jsonValue()).not.toContain('Ringing…');
  await phone.setSwitch('Offline', false);
  await phone.openHistoryFromShare();
  await expect(phone.callRecords).toHaveText([/Missed/]);
});

test('a refused push token is "Not reachable" until the app starts again', async ({
  phone,
  caller,
}) => {
  await phone.setSwitch('App killed', true);
  await phone.setSwitch('Push token refused', true);
  await caller.call();
  await caller.expectStatus('Not reachable');

  await phone.setSwitch('Push token refused', false);
  const registration = phone.page.waitForResponse('**/device/register');
  await phone.getButton('Call Link').click();
  await registration;
  await caller.callAgain();

  await phone.expectRinging('Delivery');
});
