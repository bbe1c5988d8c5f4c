import { expect, test, vi } from 'vitest';
import { secureTokenStore } from './token-store';

const { appStorage, keychain } = vi.hoisted(() => ({ appStorage: new Map(), keychain: new Map() }));

vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getItem: async (key) => appStorage.get(key) ?? null,
    setItem: async (key, value) => appStorage.set(key, value),
  },
}));
vi.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: async (key) => keychain.get(key) ?? null,
  setItemAsync: async (key, value) => keychain.set(key, value),
}));

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

test('stored tokens are read back', async () => {
  await secureTokenStore.writeTokens(TOKENS);
  expect(await secureTokenStore.readTokens()).toEqual(TOKENS);
});

test('tokens that the keychain kept over a reinstall are ignored', async () => {
  await secureTokenStore.writeTokens(TOKENS);
  appStorage.clear();
  expect(await secureTokenStore.readTokens()).toBeNull();
});
