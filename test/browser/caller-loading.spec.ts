/** Opening a link, up to the first tap on Call. */
import { waitForCallCode } from './caller/call-code.ts';
import { createDeferred } from './caller/deferred.ts';
import { expect, SMALL_VIEWPORT, test } from './caller/fixtures.ts';
import { expectNoOverflow } from './caller/overflow.ts';
import { expectMediaRecord } from './support/audio.ts';

function holdAssets() {
  const { promise, resolve } = createDeferred();
  const preparePage = (page) =>
    page.route('**/assets/**', (route) => promise.then(() => route.continue()));
  return { preparePage, releaseAssets: resolve };
}

test('Call works before the call code has arrived', async ({ device, link, openCaller }) => {
  const { preparePage, releaseAssets } = holdAssets();
  const caller = await openCaller(link.url, { preparePage });
  await caller.call();
  await caller.expectStatus('Calling…');
  await expectMediaRecord(caller.page, { openMicrophoneCount: 1 });

  releaseAssets();
  await expect.poll(device.listRings).toHaveLength(1);
  await expectMediaRecord(caller.page, { getUserMediaCallCount: 1 });
});

test('Cancel before the call code has arrived rings nobody', async ({
  device,
  link,
  openCaller,
}) => {
  const { preparePage, releaseAssets } = holdAssets();
  const caller = await openCaller(link.url, { preparePage });
  await caller.call();
  await caller.cancel();
  releaseAssets();

  await waitForCallCode(caller.page);
  await expectMediaRecord(caller.page, { getUserMediaCallCount: 1, openMicrophoneCount: 0 });
  await expect(caller.getButton('Call')).toBeEnabled();
  expect(device.listRings()).toEqual([]);
});

test('Call again retries a failed download of the call code', async ({
  device,
  link,
  openCaller,
}) => {
  const preparePage = (page) => page.route('**/assets/**', (route) => route.abort());
  const caller = await openCaller(link.url, { preparePage });
  await caller.call();
  await caller.expectStatus('Call failed, try again');

  await caller.page.unrouteAll();
  await caller.callAgain();
  await expect.poll(device.listRings).toHaveLength(1);
  await expectMediaRecord(caller.page, { getUserMediaCallCount: 2, openMicrophoneCount: 1 });
});

test('Call again retries a stalled download of the call code', async ({
  device,
  link,
  openCaller,
}) => {
  const preparePage = async (page) => {
    await page.clock.install();
    await page.route('**/assets/call-*.js', () => undefined);
  };
  const caller = await openCaller(link.url, { preparePage });
  await caller.call();
  await caller.page.clock.fastForward(15_000);
  await caller.expectStatus('Call failed, try again');

  await caller.callAgain();
  await expect.poll(device.listRings).toHaveLength(1);
});

test('a ring takes one document, one script and no storage', async ({
  device,
  link,
  openCaller,
}) => {
  const paths: string[] = [];
  const preparePage = async (page) =>
    page.on('request', (request) => paths.push(new URL(request.url()).pathname));
  const caller = await openCaller(link.url, { preparePage });
  await caller.call();
  await expect.poll(device.listRings).toHaveLength(1);

  await expect
    .poll(() => paths)
    .toEqual([`/c/${link.slug}`, expect.stringMatching(/^\/assets\/call-/), '/v1/calls/ring']);
  expect(await caller.page.context().storageState({ indexedDB: true })).toEqual({
    cookies: [],
    origins: [],
  });
});

test('an address that a messenger has added to rings the same link', async ({
  device,
  link,
  openCaller,
}) => {
  const caller = await openCaller(`${link.url}.?fbclid=IwAR0x`);
  await caller.call();
  await expect.poll(device.listRings).toMatchObject([{ linkId: link.id }]);
});

test("a preview bot's fetches leave no ring, record or attempt", async ({
  device,
  link,
  openCaller,
}) => {
  for (let fetchCount = 0; fetchCount < 6; fetchCount += 1) {
    const response = await fetch(link.url, {
      headers: { 'user-agent': 'facebookexternalhit/1.1' },
    });
    const [head] = (await response.text()).split('</head>');
    expect(head).not.toContain(link.name);
  }
  expect(device.listRings()).toEqual([]);
  expect(await device.takeRecords()).toEqual([]);

  await (await openCaller(link.url)).call();
  await expect.poll(device.listRings).toHaveLength(1);
});

test('a paused link loads the same document as an active one', async ({ device, link }) => {
  const activeDocument = await (await fetch(link.url)).text();
  await device.request('links/update', { linkId: link.id, paused: true });
  expect(await (await fetch(link.url)).text()).toBe(activeDocument);
});

test('any name is shown as typed, within 320 pixels', async ({ device, link, openCaller }) => {
  const { page } = await openCaller(link.url, { contextOptions: { viewport: SMALL_VIEWPORT } });
  const names = [
    '<img src=x onerror=alert(1)>',
    '$& {{name}} {{preset}} &amp;',
    '🚪'.repeat(21),
    'باب المنزل 2',
    'W'.repeat(40),
  ];
  for (const name of names) {
    await page.goto((await device.createLink({ name })).url);
    await expect(page.getByRole('heading')).toHaveText(name);
    await expectNoOverflow(page, name);
  }
});

test('the language picker switches the page to Arabic, right to left', async ({
  link,
  openCaller,
}) => {
  const caller = await openCaller(link.url, { contextOptions: { locale: 'de-AT' } });
  await expect(caller.getButton('Anrufen')).toBeVisible();

  await caller.page.getByLabel('Sprache: Deutsch').click();
  await caller.page.getByRole('link', { name: 'العربية' }).click();
  await expect(caller.getButton('اتصال')).toBeVisible();
  await expect(caller.page.locator('body')).toHaveCSS('direction', 'rtl');
});
