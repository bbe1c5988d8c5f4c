import type { SessionTokens } from '@anouta/core';
import type { ClipFileService, PushService, TokenStore } from '@anouta/mobile';
import { sharing } from './sharing';
import { TOKEN_STORAGE_KEY } from './token-storage-key';

const tokenStore: TokenStore = {
  async readTokens() {
    const json = localStorage.getItem(TOKEN_STORAGE_KEY);
    return json === null ? null : (JSON.parse(json) as SessionTokens);
  },
  writeTokens: async (tokens) => localStorage.setItem(TOKEN_STORAGE_KEY, JSON.stringify(tokens)),
  deleteTokens: async () => localStorage.removeItem(TOKEN_STORAGE_KEY),
};

const clipFiles: ClipFileService = {
  createFormPart: async (uri) => (await fetch(uri)).blob(),
  deleteClip: async (uri) => URL.revokeObjectURL(uri),
  // Object URLs do not outlive the page.
  deleteAllClips: () => Promise.resolve(),
};

/** expo-notifications cannot show a local notification in a browser. */
const push: PushService = {
  register: async ({ canPrompt }) => console.info(`[push] registered, canPrompt: ${canPrompt}`),
  onMessage: async ({ title, body }) => console.info(`[push] ${title}: ${body}`),
};

async function openSystemSettings(): Promise<void> {
  window.alert('A phone opens its system settings here. In a browser, use the site settings.');
}

export const browserServices = { tokenStore, clipFiles, sharing, push, openSystemSettings };
