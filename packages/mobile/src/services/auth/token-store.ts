import type { SessionTokens } from '@anouta/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

export interface TokenStore {
  /** Resolves to null when no tokens exist, and rejects when the store is unreadable for now. */
  readTokens(): Promise<SessionTokens | null>;
  writeTokens(tokens: SessionTokens): Promise<void>;
  deleteTokens(): Promise<void>;
}

const STORAGE_KEY = 'session-tokens';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS keychain outlives an uninstall. This marker does not, so a reinstall starts signed out. */
const INSTALLATION_MARKER_KEY = 'anouta.has-signed-in';

export const secureTokenStore: TokenStore = {
  async readTokens() {
    if ((await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) === null) return null;
    // On Android an entry that no longer decrypts reads as null, which leads to sign-in.
    const json = await SecureStore.getItemAsync(STORAGE_KEY, OPTIONS);
    return json === null ? null : (JSON.parse(json) as SessionTokens);
  },

  async writeTokens(tokens) {
    await SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(tokens), OPTIONS);
    await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
  },

  deleteTokens: () => SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS),
};
