import { readFile } from 'node:fs/promises';
import { expect, test } from './owner/fixtures.ts';
import { decodePdfPages, decodeQrCode } from './owner/qr-reader.ts';

test('the QR code holds the URL, on a dark screen and in the saved image', async ({
  openOwner,
}) => {
  const owner = await openOwner({ contextOptions: { colorScheme: 'dark' } });
  const url = await owner.createLink();
  expect(decodeQrCode(await owner.getByTestId('link-qr').screenshot())).toBe(url);

  const [download] = await Promise.all([
    owner.page.waitForEvent('download'),
    owner.pressButton('Save image'),
  ]);
  expect(decodeQrCode(await readFile(await download.path()))).toBe(url);
});

test('the sign of the widest name prints as one scannable page on A4 and Letter', async ({
  owner,
}) => {
  const url = await owner.createNamedLink('🚗'.repeat(40), { preset: 'QR sign' });
  const sign = await owner.printSign();

  for (const format of ['A4', 'Letter']) {
    const pdf = await sign.pdf({ format });
    expect(await decodePdfPages(pdf), format).toEqual([url]);
  }
});

test('Copy gives the bare URL, and the shared text adds when it expires', async ({
  server,
  openOwner,
}) => {
  server.clock.set('2030-05-01T10:00:00Z');
  const owner = await openOwner({ contextOptions: { timezoneId: 'America/New_York' } });
  const url = await owner.createLink('Delivery');

  await owner.pressButton('Copy');
  await owner.expectText('Link copied');
  expect(await owner.readClipboard()).toBe(url);

  await owner.pressButton('Share link');
  await expect(owner.shareSheet).toContainText(/expires on May 1, 2030 at 6:3\d\sAM EDT/);
  await expect(owner.shareSheet).toContainText(url);
});
