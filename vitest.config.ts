import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,apps/api,ai}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 300_000,
  },
});
