import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,apps/api,ai}/**/*.test.ts', 'scripts/*.test.ts'],
    // A test file may start servers of its own, each with a gigabyte of models.
    maxWorkers: availableParallelism() >= 4 ? 3 : 2,
    testTimeout: 120_000,
    hookTimeout: 300_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
