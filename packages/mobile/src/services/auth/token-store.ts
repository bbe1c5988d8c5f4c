import type { SessionTokens } from '@anouta/core';
import * as SecureStore from 'expo-secure-store';

export interface TokenStore {
  /** Resolves to null when no tokens exist, and rejects when the store is unreadable for now. */
  readTokens(): Promise<SessionTokens | null>;
  writeTokens(tokens: SessionTokens): Promise<void>;
  deleteTokens(): Promise<void>;
}

const STORAGE_KEY = 'session-tokens';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  async readTokens() {
    // On Android an entry that no longer decrypts reads as null, which leads to sign-in.
    const json = await SecureStore.getItemAsync(STORAGE_KEY, OPTIONS);
    return json === null ? null : (JSON.parse(json) as SessionTokens);
  },
  writeTokens: (tokens) => SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(tokens), OPTIONS),
  deleteTokens: () => SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS),
};
