import { expect, test } from './owner/fixtures.ts';
import { createOwnerApp } from './owner/owner-app.ts';
import { visitEveryScreen } from './owner/screen-tour.ts';
import { expectAccessible } from './support/accessibility.ts';

const VIEWPORT = { width: 320, height: 568 };
const MIN_TARGET_SIZE = 44;
// A switch is the system's own control, so its size is not the app's to choose.
const TARGETS = '[role=button], [role=radio], [role=checkbox], input:not([role=switch]), textarea';
const TEXTS = '[dir=auto]';

function measureElements(owner, selector) {
  return owner.app
    .locator(selector)
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements.map((element) => ({
        name: element.ariaLabel ?? element.textContent,
        ...element.getBoundingClientRect().toJSON(),
      })),
    );
}

async function expectUsableLayout(owner) {
  const targets = await measureElements(owner, TARGETS);
  const texts = await measureElements(owner, TEXTS);
  expect(targets).not.toEqual([]);
  expect(
    targets.filter(({ width, height }) => Math.round(Math.min(width, height)) < MIN_TARGET_SIZE),
    'small targets',
  ).toEqual([]);
  expect(
    [...targets, ...texts].filter(({ left, right }) => left < 0 || right > VIEWPORT.width),
    'elements beyond the screen',
  ).toEqual([]);
}

test('every screen is accessible on a small phone, light and dark', async ({
  openPhone,
  openCaller,
}) => {
  test.slow();
  const owner = createOwnerApp(
    await openPhone('owner', { contextOptions: { viewport: VIEWPORT } }),
  );
  await visitEveryScreen({
    owner,
    openCaller,
    inspectScreen: (screenName) =>
      test.step(screenName, async () => {
        await expectUsableLayout(owner);
        for (const colorScheme of ['light', 'dark'] as const) {
          await owner.page.emulateMedia({ colorScheme });
          await expectAccessible(owner.page, '[data-testid=app-window]');
        }
      }),
  });
});

test('an error scrolls into view when it appears below the visible part of a form', async ({
  openOwner,
}) => {
  const owner = await openOwner({ contextOptions: { viewport: VIEWPORT } });
  await owner.pressButton('New link');
  await owner.selectOption('Other');
  await owner.getField('Duration').evaluate((field) => field.scrollIntoView({ block: 'end' }));
  await owner.getField('Duration').fill('10');
  await expect(owner.getText('A link must last at least 15 minutes.')).toBeInViewport();
});

test('Share shows all its actions without scrolling on a short phone', async ({ openOwner }) => {
  const owner = await openOwner({ contextOptions: { viewport: { width: 375, height: 667 } } });
  await owner.createLink();
  await expect(owner.getText('Copy')).toBeInViewport({ ratio: 1 });
});
