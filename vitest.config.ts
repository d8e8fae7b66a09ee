import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,apps,dev,test,bench}/**/*.test.ts'],
    // These have their own runners: see the `test` scripts in package.json.
    exclude: ['**/node_modules/**', 'test/{phone-entry,native,interop}/**'],
    setupFiles: ['test/support/seed-property-tests.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
