import { LIMITS, type CardPage, type Language, type MemoryCard } from '@anouta/core';
import { sendRequest } from './api-client';

/** A song has one card in each language. */
export type CardKey = Pick<MemoryCard, 'songId' | 'language'>;

/** Returns the card, and starts one if there is none or the profile has changed. */
export function postCard({ songId, language }: CardKey): Promise<MemoryCard> {
  return sendRequest({ method: 'POST', url: `/songs/${songId}/card`, data: { language } });
}

/** Also retries a failed card. */
export function postCardRegeneration({ songId, language }: CardKey): Promise<MemoryCard> {
  return sendRequest({
    method: 'POST',
    url: `/songs/${songId}/card/regenerate`,
    data: { language },
  });
}

export function fetchCard({ songId, language }: CardKey): Promise<MemoryCard> {
  return sendRequest({ url: `/songs/${songId}/card`, params: { language } });
}

/** Newest first. */
export function fetchCardPage(
  language: Language,
  cursor: string | null,
  signal: AbortSignal,
): Promise<CardPage> {
  const params = { language, cursor, limit: LIMITS.maxPageSize };
  return sendRequest({ url: '/cards', params, signal });
}
