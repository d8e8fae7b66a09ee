/** Every state of the caller page, checked for overflow in each language and with axe. */
import { LANGUAGES } from '@call-link/caller/languages/languages.ts';
import { expect, SMALL_VIEWPORT, test } from './caller/fixtures.ts';
import { expectNoOverflow } from './caller/overflow.ts';
import { PAGE_STATES } from './caller/page-states.ts';
import { installStateRenderer } from './caller/state-renderer.ts';
import { expectAccessible } from './support/accessibility.ts';

/** Shows each state of the page in `language`, and calls `checkState` with its name. */
async function visitEveryState(page, linkUrl, language, checkState) {
  await page.goto(`${linkUrl}?lang=${language}`);
  await expect(page.locator('html')).toHaveAttribute('lang', language);
  const renderState = await installStateRenderer(page);
  for (const [name, state] of Object.entries(PAGE_STATES)) {
    await renderState(state);
    await checkState(`${language} ${name}`);
  }

  await page.evaluate(() => {
    document.documentElement.dataset.support = 'no-microphone-api';
    document.querySelector('details').open = true;
  });
  await checkState(`${language} unsupported, with the language picker`);

  for (const path of ['/', '/unknown', '/c/unknown']) {
    await page.goto(new URL(`${path}?lang=${language}`, linkUrl).href);
    await checkState(`${language} ${path}`);
  }
}

test('no language overflows 320 pixels in any state', async ({ device, openCaller }) => {
  const { url } = await device.createLink({ preset: 'custom' });
  const { page } = await openCaller(url, { contextOptions: { viewport: SMALL_VIEWPORT } });
  for (const language of LANGUAGES) {
    await visitEveryState(page, url, language, (name) => expectNoOverflow(page, name));
  }
});

test('German at 200% text size overflows in no state', async ({ link, openCaller }) => {
  const { page } = await openCaller(link.url, { contextOptions: { viewport: SMALL_VIEWPORT } });
  await visitEveryState(page, link.url, 'de', async (name) => {
    await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));
    await expectNoOverflow(page, name);
  });
});

test('the five emoji stand in one row at 320 pixels', async ({ link, openCaller }) => {
  const { page } = await openCaller(link.url, { contextOptions: { viewport: SMALL_VIEWPORT } });
  const renderState = await installStateRenderer(page);
  await renderState(PAGE_STATES.connected);

  const topEdges = await page
    .locator('[data-testid=safety-code] > *')
    .evaluateAll((elements) => elements.map((element) => element.getBoundingClientRect().top));
  expect(topEdges).toEqual(Array(5).fill(topEdges[0]));
});

test('the main button does not cover a reply at 200% text size', async ({ link, openCaller }) => {
  const { page } = await openCaller(`${link.url}?lang=de`, {
    contextOptions: { viewport: SMALL_VIEWPORT },
  });
  const renderState = await installStateRenderer(page);
  await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));
  await renderState(PAGE_STATES['reply-try-later']);

  const replyBox = await page.locator('.reply').boundingBox();
  const controlsBox = await page.locator('.controls').boundingBox();
  expect(replyBox.y + replyBox.height).toBeLessThanOrEqual(controlsBox.y);
});

for (const [language, colorScheme] of [
  ['en', 'light'],
  ['ar', 'dark'],
] as const) {
  test(`axe finds nothing serious in any state: ${language}, ${colorScheme}`, async ({
    link,
    openCaller,
  }) => {
    const { page } = await openCaller(link.url, { contextOptions: { colorScheme } });
    await visitEveryState(page, link.url, language, (name) =>
      test.step(name, () => expectAccessible(page)),
    );
  });
}
