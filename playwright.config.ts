import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './test/browser/support/chromium.ts';

// Workers inherit it. Playwright empties its output directory, so concurrent runs need their own.
process.env.BROWSER_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  globalSetup: './test/browser/support/global-setup.ts',
  outputDir: `test-results/${process.env.BROWSER_RUN_ID}`,
  fullyParallel: true,
  // Twice the two cores that the tests must fit, since tests of outages and timeouts mostly wait.
  workers: 4,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    // Without a GPU, the caller page's pulse would take a large part of a core.
    contextOptions: { reducedMotion: 'reduce' },
    locale: 'en-US',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
  },
});
