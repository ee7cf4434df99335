module.exports = {
  preset: 'jest-expo',
  setupFiles: ['./testing/setup.ts'],
};
