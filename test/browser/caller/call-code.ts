import type { Page } from '@playwright/test';

/** Waits until the call code has run, which shows in the second style sheet that it adds. */
export function waitForCallCode(page: Page) {
  return page.locator('style').nth(1).waitFor({ state: 'attached' });
}
