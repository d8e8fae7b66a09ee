import {
  expectMediaRecord,
  getPeakLevelDb,
  resetPeakLevels,
  SILENT_LEVEL_DB,
  getLevelDb,
} from './support/audio.ts';
import { expect, test } from './support/call-fixtures.ts';

/** Runs in the page: changes one bit of the key with which it decrypts the owner's frames. */
function corruptDecryptionKey() {
  window.RTCRtpScriptTransform = class extends RTCRtpScriptTransform {
    constructor(worker, options) {
      if (options.operation === 'decrypt') options.aesKey[0] ^= 1;
      super(worker, options);
    }
  };
}

test('a side with the wrong frame key hears silence, then "Call failed, try again"', async ({
  phone,
  linkUrl,
  openCaller,
}) => {
  const caller = await openCaller(linkUrl, { initScript: corruptDecryptionKey });
  await caller.call();
  await caller.expectStatus('Ringing…');
  await phone.accept();
  await expect(caller.getButton('Hang up')).toBeVisible();
  // The ringback must have left the analyser before the peak is measured.
  await expect.poll(() => getLevelDb(caller.page)).toBeLessThan(SILENT_LEVEL_DB);
  await resetPeakLevels(caller.page);

  await caller.expectStatus('Call failed, try again');
  expect(await getPeakLevelDb(caller.page)).toBeLessThan(SILENT_LEVEL_DB);
  await expectMediaRecord(phone.page, { getUserMediaCallCount: 1, openMicrophoneCount: 0 });
});
