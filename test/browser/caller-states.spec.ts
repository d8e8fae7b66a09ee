/** The caller page from the tap on Call to the end of the attempt. */
import { nameSafetyCode } from '@call-link/core/crypto/safety-emoji-names.ts';
import { createTestCaller } from '../support/test-caller.ts';
import { createDeferred } from './caller/deferred.ts';
import { expect, test } from './caller/fixtures.ts';
import {
  expectMediaRecord,
  expectToneHeard,
  expectToneNeverHeard,
  expectToneStopped,
  resetPeakLevels,
  silenceMicrophone,
} from './support/audio.ts';

const RINGBACK_HZ = 425;

function recordWakeLocks() {
  window.wakeLocks = [];
  navigator.wakeLock.request = async () => {
    const sentinel = { released: false, release: async () => void (sentinel.released = true) };
    window.wakeLocks.push(sentinel);
    return sentinel;
  };
}

async function expectEnding(caller, status) {
  await caller.expectStatus(status);
  await expectMediaRecord(caller.page, { openMicrophoneCount: 0 });
}

test.describe('an attempt that ends says why and releases the microphone', () => {
  test('busy line', async ({ server, link, openCaller }) => {
    await createTestCaller(server).ring(link.slug);
    const caller = await openCaller(link.url);
    await caller.call();
    await expectEnding(caller, 'Busy');
    await caller.expectText('Leave a note');
  });

  test('paused link, with no notes', async ({ device, link, openCaller }) => {
    await device.request('links/update', { linkId: link.id, paused: true });
    const caller = await openCaller(link.url);
    await caller.call();
    await expectEnding(caller, 'Not available right now');
    await expect(caller.page.getByRole('button')).toHaveText(['Call again']);
  });

  test('link deleted since the load, with no Call again', async ({ device, link, openCaller }) => {
    const caller = await openCaller(link.url);
    await device.deleteLink(link);
    await caller.call();
    await expectEnding(caller, 'This link is no longer active');
    await expect(caller.page.getByRole('button')).toHaveCount(0);
    await expect(caller.page.getByRole('status')).toBeFocused();
  });

  test('dead push token', async ({ server, device, link, openCaller }) => {
    server.push.setResponder(device.voipToken, () => ({
      status: 'token-dead',
      detail: 'Unregistered',
      invalidatedAt: null,
    }));
    const caller = await openCaller(link.url);
    await caller.call();
    await expectEnding(caller, 'Not reachable');
  });

  test('sixth attempt', async ({ server, link, openCaller }) => {
    const sameAddress = createTestCaller(server, { address: '127.0.0.1' });
    for (let attemptCount = 0; attemptCount < 5; attemptCount += 1)
      await sameAddress.ring(link.slug);
    const caller = await openCaller(link.url);
    await caller.call();
    await expectEnding(caller, 'Too many tries. Try again in 10 minutes.');
  });

  test('unplugged microphone', async ({ device, link, openCaller }) => {
    const caller = await openCaller(link.url);
    const stream = await caller.page.evaluateHandle(async () => {
      const microphoneStream = await navigator.mediaDevices.getUserMedia({ audio: true });
      navigator.mediaDevices.getUserMedia = async () => microphoneStream;
      return microphoneStream;
    });
    await caller.call();
    await expect.poll(device.listRings).toHaveLength(1);
    await stream.evaluate((value) => value.getTracks()[0].dispatchEvent(new Event('ended')));
    await expectEnding(caller, 'Call failed, try again');
  });

  test('unreachable server', async ({ link, openCaller }) => {
    const caller = await openCaller(link.url);
    await caller.page.route('**/v1/calls/ring', (route) => route.abort());
    await caller.call();
    await expectEnding(caller, 'Call failed, try again');
  });
});

test('a double tap rings once and does not cancel', async ({ device, link, openCaller }) => {
  const caller = await openCaller(link.url);
  await caller.getButton('Call').dblclick();
  await expect(caller.getButton('Cancel')).toBeEnabled();
  await expect.poll(device.listRings).toHaveLength(1);
  await expectMediaRecord(caller.page, { getUserMediaCallCount: 1, openMicrophoneCount: 1 });
});

test('the main button keeps the keyboard focus from Call to Call again', async ({
  device,
  link,
  openCaller,
}) => {
  const caller = await openCaller(link.url);
  await caller.page.keyboard.press('Tab');
  await caller.page.keyboard.press('Enter');
  await expect.poll(device.listRings).toHaveLength(1);
  await expect(caller.getButton('Cancel')).toBeEnabled();
  await caller.page.keyboard.press('Enter');
  await expect(caller.getButton('Call again')).toBeFocused();
});

test('Call again rings with new keys', async ({ device, link, openCaller }) => {
  const caller = await openCaller(link.url);
  await caller.call();
  await expect.poll(device.listRings).toHaveLength(1);
  await caller.cancel();
  await caller.callAgain();

  await expect.poll(device.listRings).toHaveLength(2);
  const [firstRing, secondRing] = device.listRings();
  expect(secondRing.callerKey).not.toBe(firstRing.callerKey);
  expect(secondRing.commitment).not.toBe(firstRing.commitment);
});

test('on a slow network, Call again is not busy with its own cancelled call', async ({
  device,
  link,
  openCaller,
}) => {
  const caller = await openCaller(link.url);
  const firstResponse = createDeferred();
  await caller.page.route('**/v1/calls/ring', async (route) => {
    const response = await route.fetch();
    await firstResponse.promise;
    await route.fulfill({ response });
  });
  await caller.call();
  await expect.poll(device.listRings).toHaveLength(1);
  await caller.cancel();
  await caller.callAgain();
  await caller.expectStatus('Calling…');

  firstResponse.resolve();
  await expect.poll(device.listRings).toHaveLength(2);
  // The handler may still hold the second response, and would throw once the page has closed.
  await caller.page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a page that is restored from the back/forward cache can call again', async ({
  device,
  link,
  openCaller,
}) => {
  const caller = await openCaller(link.url);
  await caller.call();
  await expect.poll(device.listRings).toHaveLength(1);
  // Playwright turns the real cache off.
  await caller.page.evaluate(() => {
    window.dispatchEvent(new PageTransitionEvent('pagehide', { persisted: true }));
    window.dispatchEvent(new PageTransitionEvent('pageshow', { persisted: true }));
  });
  await expectEnding(caller, 'Call ended');

  await caller.callAgain();
  await expect.poll(device.listRings).toHaveLength(2);
});

test('the wake lock is taken again when the page is shown, and released at the end', async ({
  device,
  link,
  openCaller,
}) => {
  const caller = await openCaller(link.url);
  const listReleasedFlags = () =>
    caller.page.evaluate(() => window.wakeLocks.map(({ released }) => released));
  await caller.page.evaluate(recordWakeLocks);
  await caller.call();
  await expect.poll(listReleasedFlags).toEqual([false]);

  // A browser releases the lock of a page that it hides. A headless page is never hidden.
  await caller.page.evaluate(async () => {
    await window.wakeLocks[0].release();
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect.poll(listReleasedFlags).toEqual([true, false]);

  await device.deleteLink(link);
  await expect.poll(listReleasedFlags).toEqual([true, true]);
});

test('the ringback tone stops when the call connects', async ({ phone, ringingCaller: caller }) => {
  const ringback = { page: caller.page, toneHz: RINGBACK_HZ };
  // A dropout in the owner's tone would be a click, with energy at the ringback's frequency too.
  await silenceMicrophone(phone.page);
  await expectToneHeard(caller, ringback);
  await phone.accept();
  await caller.expectStatus('Connected');

  await expectToneStopped(caller, ringback);
  await resetPeakLevels(caller.page);
  // The ringback repeats every 4 seconds, so a shorter silence could be its pause.
  await expect(caller.page.getByRole('timer')).toHaveText(/^0:(?!0[0-4])\d\d$/);
  await expectToneNeverHeard(caller, ringback);
});

test('a connected call shows the emoji with their names', async ({
  phone,
  connectedCaller: caller,
}) => {
  const safetyCode = await phone.readSafetyCode();
  await expect(caller.page.getByTestId('safety-code')).toHaveText(safetyCode);
  await expect(caller.page.getByRole('listitem')).toHaveText(
    nameSafetyCode(safetyCode).map(({ name }) => name),
  );
});

test('leaving the page ends the call at once', async ({ server, device, link, openCaller }) => {
  const caller = await openCaller(link.url);
  const roomJoined = caller.page
    .waitForEvent('websocket')
    .then((socket) =>
      socket.waitForEvent('framereceived', ({ payload }) => payload.includes('status')),
    );
  await caller.call();
  await roomJoined;
  const call = await server.database.selectFrom('calls').select('id').executeTakeFirstOrThrow();
  const ownerSocket = await device.joinCall(call.id);

  await caller.page.goto('about:blank');
  expect(await ownerSocket.waitForEnd()).toBe('cancelled');
});
