import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/native/*.test.ts'],
    // Metro already uses every core.
    fileParallelism: false,
    testTimeout: 600_000,
    hookTimeout: 600_000,
  },
});
