import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

/** More workers could exhaust PostgreSQL's default of 100 connections. */
const MAX_WORKERS = 6;

export default defineConfig({
  test: {
    include: ['{packages,apps,dev,test,bench}/**/*.test.ts'],
    // These have their own runners: see the `test` scripts in package.json.
    exclude: ['**/node_modules/**', 'test/{phone-entry,native,interop}/**'],
    setupFiles: ['test/support/seed-property-tests.ts'],
    // Many tests wait for PostgreSQL or a socket. On two cores, the default would be one worker.
    maxWorkers: Math.min(availableParallelism() + 1, MAX_WORKERS),
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
