/** Browsers that lack something that a call needs. */
import { waitForCallCode } from './caller/call-code.ts';
import { expect, test } from './caller/fixtures.ts';
import { expectAccessible } from './support/accessibility.ts';
import {
  expectMediaRecord,
  expectToneHeard,
  expectToneNeverHeard,
  expectVoiceBothWays,
} from './support/audio.ts';

const REMOVE_SCRIPT_TRANSFORM = 'delete window.RTCRtpScriptTransform;';
const REMOVE_ENCODED_STREAMS = 'delete RTCRtpSender.prototype.createEncodedStreams;';
const REMOVE_MEDIA_DEVICES = 'delete Navigator.prototype.mediaDevices;';

function holdMicrophonePrompt() {
  const { getUserMedia } = navigator.mediaDevices;
  navigator.mediaDevices.getUserMedia = (constraints) =>
    new Promise((resolve) => {
      window.allowMicrophone = () => getUserMedia(constraints).then(resolve);
    });
}

async function expectNoAttempt(server) {
  expect(server.push.pushes).toEqual([]);
  expect(await server.database.selectFrom('calls').select('id').execute()).toEqual([]);
}

test.describe('a browser that cannot call', () => {
  for (const [missingApi, initScript, expectedCause] of [
    ['mediaDevices', REMOVE_MEDIA_DEVICES, 'It gives this page no microphone.'],
    [
      'either frame transform API',
      REMOVE_SCRIPT_TRANSFORM + REMOVE_ENCODED_STREAMS,
      'It cannot encrypt a call.',
    ],
  ]) {
    test(`says so before any ring, without ${missingApi}`, async ({ server, link, openCaller }) => {
      const caller = await openCaller(link.url, { initScript });
      await caller.expectText('This browser cannot call');
      await caller.expectText(expectedCause);
      await caller.expectText('Open in your browser');
      await expect(caller.page.getByRole('button')).toHaveText(['Copy link']);
      await expectAccessible(caller.page);
      await expectNoAttempt(server);
    });
  }

  test('says so when the script does not run at all', async ({ browser, link }) => {
    const page = await browser.newPage({ javaScriptEnabled: false });
    await page.goto(link.url);
    const visibleText = await page.getByRole('main').innerText();
    expect(visibleText).toMatch(
      /This browser cannot call\s+JavaScript is turned off\.\s+Open in your browser/,
    );
    await expect(page.getByRole('button')).toHaveCount(0);
    await page.close();
  });

  for (const [description, clipboardScript] of [
    ['with the Clipboard API', ''],
    ['where the Clipboard API refuses', 'navigator.clipboard.writeText = () => Promise.reject();'],
  ]) {
    test(`copies the link without its query ${description}`, async ({ link, openCaller }) => {
      const caller = await openCaller(`${link.url}?fbclid=IwAR0x`, {
        initScript: REMOVE_MEDIA_DEVICES,
      });
      await caller.page.evaluate(clipboardScript + 'undefined');
      await caller.getButton('Copy link').click();
      await caller.expectText('Link copied');
      expect(await caller.page.evaluate(() => navigator.clipboard.readText())).toBe(link.url);
    });
  }
});

test.describe('microphone help', () => {
  for (const [errorName, expectedStatus] of [
    ['NotFoundError', 'No microphone found'],
    ['NotReadableError', 'The microphone is in use'],
  ]) {
    test(`says "${expectedStatus}" and rings nobody`, async ({ server, link, openCaller }) => {
      const caller = await openCaller(link.url);
      await caller.page.evaluate((name) => {
        navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('', name));
      }, errorName);
      await caller.call();
      await caller.expectStatus(expectedStatus);
      await expectNoAttempt(server);
    });
  }

  test("gives an in-app browser's steps, with Copy link", async ({ server, link, openCaller }) => {
    const userAgent = 'Mozilla/5.0 (Linux; Android 15; wv) Chrome/140.0 Instagram 390.0';
    const caller = await openCaller(link.url, {
      isMicrophoneDenied: true,
      contextOptions: { userAgent },
    });
    await caller.call();
    await caller.expectStatus('The microphone is blocked');
    await caller.expectText('Choose “Open in your browser”');
    await expect(caller.getButton('Copy link')).toBeVisible();
    await expectNoAttempt(server);
  });

  test('rings on Try again once the microphone is allowed', async ({
    device,
    link,
    openCaller,
  }) => {
    const caller = await openCaller(link.url, { isMicrophoneDenied: true });
    await caller.call();
    await caller.expectStatus('The microphone is blocked');

    await caller.page.context().grantPermissions(['microphone']);
    await caller.getButton('Try again').click();
    await expect.poll(device.listRings).toHaveLength(1);
  });

  test('appears for a prompt that does not settle, which can still be allowed', async ({
    server,
    device,
    link,
    openCaller,
  }) => {
    const caller = await openCaller(link.url, { preparePage: (page) => page.clock.install() });
    await waitForCallCode(caller.page);
    await caller.page.evaluate(holdMicrophonePrompt);
    await caller.call();
    await caller.expectStatus('Waiting for the microphone…');
    await caller.page.clock.fastForward(8_000);
    await caller.expectStatus('Allow the microphone to call');
    await expectNoAttempt(server);

    await caller.page.evaluate(() => window.allowMicrophone());
    await expect.poll(device.listRings).toHaveLength(1);
  });

  test('a prompt that is allowed after Cancel rings nobody', async ({
    server,
    link,
    openCaller,
  }) => {
    const caller = await openCaller(link.url);
    await waitForCallCode(caller.page);
    await caller.page.evaluate(holdMicrophonePrompt);
    await caller.call();
    await caller.cancel();
    await caller.page.evaluate(() => window.allowMicrophone());

    await expectMediaRecord(caller.page, { getUserMediaCallCount: 1, openMicrophoneCount: 0 });
    await expect(caller.getButton('Call')).toBeEnabled();
    await expectNoAttempt(server);
  });
});

test('without RTCRtpScriptTransform, createEncodedStreams carries an encrypted call', async ({
  phone,
  linkUrl,
  openCaller,
}) => {
  const caller = await openCaller(linkUrl, { initScript: REMOVE_SCRIPT_TRANSFORM });
  await caller.call();
  await phone.accept();
  // The phone drops each frame that does not decrypt, so a tone that it plays was encrypted.
  await expectVoiceBothWays(phone, caller);
  expect(caller.page.workers()).toEqual([]);
});

test('without RTCRtpScriptTransform, a call survives a network change', async ({
  phone,
  linkUrl,
  openCaller,
}) => {
  const caller = await openCaller(linkUrl, { initScript: REMOVE_SCRIPT_TRANSFORM });
  const getRemoteUfrag = () =>
    caller.page.evaluate(
      () => /a=ice-ufrag:.*/.exec(window.mediaProbe.peerConnections[0].remoteDescription.sdp)[0],
    );
  await caller.call();
  await phone.accept();
  await expectVoiceBothWays(phone, caller);
  const firstUfrag = await getRemoteUfrag();

  await caller.page.evaluate(() => window.dispatchEvent(new Event('online')));

  await expect.poll(getRemoteUfrag).not.toBe(firstUfrag);
  await expectVoiceBothWays(phone, caller);
});

test('"Tap to hear" brings the sound that the browser refused to play', async ({
  phone,
  ringingCaller: caller,
}) => {
  await caller.page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      const isInsideTap = window.event?.type === 'click';
      return isInsideTap
        ? play.call(this)
        : Promise.reject(new DOMException('', 'NotAllowedError'));
    };
  });
  await phone.accept();
  await expectToneHeard(phone, caller);
  await expectToneNeverHeard(caller, phone);

  await caller.getButton('Tap to hear').click();
  await expectToneHeard(caller, phone);
  await expect(caller.getButton('Tap to hear')).toHaveCount(0);
});
