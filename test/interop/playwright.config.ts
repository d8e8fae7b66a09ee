import { defineConfig } from '@playwright/test';
import rootConfig from '../../playwright.config.ts';
import { startCoturnPool } from './support/coturn-pool.ts';

export default defineConfig({
  ...rootConfig,
  testDir: '.',
  globalSetup: '../browser/support/global-setup.ts',
  outputDir: `../../${rootConfig.outputDir}`,
  projects: [
    { name: 'interop' },
    {
      name: 'coturn',
      testDir: '../browser',
      testMatch: /(call-(acceptance|controls|frame-key)|fault-network)\.spec\.ts$/,
      // Check 3 expects a media path during the ring, which only the built-in relay allows.
      // Checks 2 and 12 place no call.
      grepInvert: /acceptance check (2|3|12):/,
      use: { serverOptions: { startRelay: ({ secret }) => startCoturnPool(secret, 1) } },
    },
  ],
});
