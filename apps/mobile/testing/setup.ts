jest.setTimeout(30_000);

require('react-native-gesture-handler/jestSetup');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('../services/secrets', () => {
  const keychain = new Map<string, string>();
  return {
    secrets: {
      getItem: async (key: string) => keychain.get(key) ?? null,
      setItem: async (key: string, value: string) => keychain.set(key, value),
      removeItem: async (key: string) => keychain.delete(key),
    },
  };
});
