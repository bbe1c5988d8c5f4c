import type { Language, MemoryCard } from '@anouta/core';
import { expect } from 'vitest';
import type { ApiClient } from './api-client';

/** Released in 1961, when the default test person was 16. */
export const CARD_SONG_ID = 'ue-o-muite-aruko';

/** The card routes for one user, song and language. */
export function createCardClient(
  user: ApiClient,
  { songId = CARD_SONG_ID, language = 'ja' as Language } = {},
) {
  const path = `/songs/${songId}/card`;
  const get = () => user.get(`${path}?language=${language}`);
  const open = () => user.post(path, { language });
  const regenerate = () => user.post(`${path}/regenerate`, { language });

  async function waitUntilSettled(): Promise<MemoryCard> {
    await expect.poll(async () => (await get()).body.status).toMatch(/ready|failed/);
    return (await get()).body;
  }

  return {
    get,
    open,
    regenerate,
    waitUntilSettled,
    openAndWait: () => open().then(waitUntilSettled),
    regenerateAndWait: () => regenerate().then(waitUntilSettled),
  };
}
