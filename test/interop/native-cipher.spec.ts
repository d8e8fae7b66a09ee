/** The caller page's frame cipher against the native one, with decoded audio on both sides. */
import {
  CALLER_TONE_HZ,
  expectToneHeard,
  getMediaRecord,
  getPeakLevelDb,
  PHONE_TONES_HZ,
  SILENT_LEVEL_DB,
} from '../browser/support/audio.ts';
import { expect, test as base } from '../browser/support/fixtures.ts';
import { startHarnessHost } from '../browser/support/harness-host.ts';
import { startLiveKitSignalling } from './support/livekit-signalling.ts';
import { connectNativePeer } from './support/native-peer.ts';

const FRAME_KEY = Uint8Array.from({ length: 32 }, (_, index) => index);
const WRONG_FRAME_KEY = FRAME_KEY.with(0, 1);
/** As fractions of full scale. The tones are sent at 0.5. */
const AUDIBLE_AMPLITUDE = 0.25;
const SILENT_AMPLITUDE = 0.002;
/** At least one second of audio. */
const OBSERVED_PACKET_COUNT = 50;

const test = base.extend({
  nativeFrameKey: [FRAME_KEY, { option: true }],

  peers: async ({ openPage, nativeFrameKey }, use) => {
    const host = await startHarnessHost(new URL('support/cipher-page.ts', import.meta.url));
    const page = await openPage(host.url, CALLER_TONE_HZ);
    await page.addScriptTag({ url: '/harness.js' });
    const cipherPeer = await page.evaluateHandle(
      (key) => window.createCipherPeer(key),
      [...FRAME_KEY],
    );
    const signalling = await startLiveKitSignalling(cipherPeer);
    const native = await connectNativePeer({
      url: signalling.url,
      frameKey: nativeFrameKey,
      toneHz: PHONE_TONES_HZ[0],
    });
    await cipherPeer.evaluate((peer) => peer.sendTone());

    await use({ browser: { page, toneHz: CALLER_TONE_HZ }, native });
    await native.close();
    signalling.close();
    await host.close();
  },
});

test("the page decrypts the native cipher's audio", async ({ peers: { browser, native } }) => {
  await expectToneHeard(browser, native);
});

test("the native cipher decrypts the page's audio", async ({ peers: { browser, native } }) => {
  await expect
    .poll(() => native.getToneAmplitude(browser.toneHz))
    .toBeGreaterThan(AUDIBLE_AMPLITUDE);
});

test.describe('with keys that differ in one bit', () => {
  test.use({ nativeFrameKey: WRONG_FRAME_KEY });

  test('both sides play silence', async ({ peers: { browser, native } }) => {
    await expect
      .poll(async () => {
        const { sentPacketCount, receivedPacketCount } = await getMediaRecord(browser.page);
        return Math.min(sentPacketCount, receivedPacketCount);
      })
      .toBeGreaterThan(OBSERVED_PACKET_COUNT);

    expect(await getPeakLevelDb(browser.page)).toBeLessThan(SILENT_LEVEL_DB);
    expect(native.getPeakAmplitude()).toBeLessThan(SILENT_AMPLITUDE);
  });
});
