module.exports = {
  preset: 'jest-expo',
  setupFiles: ['./testing/setup.ts'],
  testTimeout: 30_000,
};
