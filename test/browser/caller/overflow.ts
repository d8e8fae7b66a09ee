import { expect, type Page } from '@playwright/test';

/** Fails if the page scrolls sideways, or a visible element's content is wider than its box. */
export async function expectNoOverflow(page: Page, description: string) {
  const overflowingElements = await page.evaluate(() =>
    Array.from(document.querySelectorAll('html, body *'))
      .filter((element) => element instanceof HTMLElement && element.checkVisibility())
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return left < 0 || right > innerWidth || element.scrollWidth > element.clientWidth;
      })
      .map((element) => element.outerHTML.slice(0, 100)),
  );
  expect(overflowingElements, `overflowing elements in ${description}`).toEqual([]);
}
