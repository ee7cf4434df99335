import { defineConfig } from 'vitest/config';

export default defineConfig({
  // An install from git fetches every package and builds the web app.
  test: { root: import.meta.dirname, testTimeout: 300_000, hookTimeout: 1_500_000 },
});
