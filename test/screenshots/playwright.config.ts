/** `npm run screenshots`: runs the product as the browser tests do, and writes docs/images. */
import { defineConfig } from '@playwright/test';
import browserTestConfig from '../../playwright.config.ts';

export default defineConfig({
  ...browserTestConfig,
  testDir: '.',
  testMatch: 'take-screenshots.ts',
  globalSetup: '../browser/support/global-setup.ts',
  outputDir: '../../test-results/screenshots',
  use: { ...browserTestConfig.use, deviceScaleFactor: 2 },
});
