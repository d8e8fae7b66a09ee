/** A caller in Firefox, against the dev phone in Chromium. */
import {
  CALLER_TONE_HZ,
  expectToneStopped,
  expectVoiceBothWays,
} from '../browser/support/audio.ts';
import { expect, test as base } from '../browser/support/fault-fixtures.ts';
import { launchFirefox } from './support/firefox.ts';
import { installRecordingProbe } from './support/recording-probe.ts';

const test = base.extend({
  firefoxCaller: async ({ phone, linkUrl, pageProblems }, use) => {
    const firefox = await launchFirefox(CALLER_TONE_HZ);
    try {
      const page = await firefox.newPage();
      page.on('pageerror', (error) => pageProblems.push(`Uncaught error in Firefox: ${error}`));
      await page.evaluateOnNewDocument(installRecordingProbe);
      await page.goto(linkUrl);
      await page.locator('button::-p-text(Call)').click();
      await phone.accept();
      await use({
        page,
        toneHz: CALLER_TONE_HZ,
        readText: (selector: string) => page.$eval(selector, (element) => element.textContent),
      });
    } finally {
      await firefox.close();
    }
  },
});

test('a Firefox caller and the owner hear each other, and see the same code', async ({
  phone,
  firefoxCaller,
}) => {
  await expectVoiceBothWays(phone, firefoxCaller);

  const codeText = await firefoxCaller.readText('[data-testid=safety-code]');
  expect(codeText.replace(/\P{Extended_Pictographic}/gu, '')).toBe(await phone.readSafetyCode());
});

test("a Firefox caller restarts ICE after a change of the owner's network", async ({
  paths,
  phone,
  firefoxCaller,
}) => {
  await expectVoiceBothWays(phone, firefoxCaller);
  paths.owner.blackhole();
  await expectToneStopped(firefoxCaller, phone);
  await expectToneStopped(phone, firefoxCaller);

  paths.owner.changeNetwork();

  await expectVoiceBothWays(phone, firefoxCaller);
  await expect.poll(() => firefoxCaller.readText('[role=status]')).toBe('Connected');
});
