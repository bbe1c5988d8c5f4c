import type { Language, MemoryCard } from '@anouta/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import { fetchCard, postCard, postCardRegeneration, type CardKey } from '../services/api/cards-api';
import { createPersistedStore, familyDataCleared } from './persisted-store';

interface CardState {
  /** Keyed by `formatKey`. */
  cards: Partial<Record<string, MemoryCard>>;
  /** The languages whose cards have all been fetched at least once. */
  loadedLanguages: Language[];
}

export const useCardStore = createPersistedStore<CardState>({
  name: 'cards',
  version: 1,
  scope: 'family',
  initialState: { cards: {}, loadedLanguages: [] },
});

let latestRevision = 0;
/** Requests up to this revision were sent for a previous family. */
let clearedRevision = 0;
const storedRevisions = new Map<string, number>();

familyDataCleared.subscribe(() => {
  clearedRevision = latestRevision;
  storedRevisions.clear();
});

function formatKey({ songId, language }: CardKey): string {
  return `${language}:${songId}`;
}

export function useCard(key: CardKey): MemoryCard | undefined {
  return useCardStore(({ cards }) => cards[formatKey(key)]);
}

export function findCard(key: CardKey): MemoryCard | undefined {
  return useCardStore.getState().cards[formatKey(key)];
}

/** A request takes its revision when it is sent, and a socket event when it arrives. */
export function createRevision(): number {
  return ++latestRevision;
}

/** Skips each card that a later revision has stored: a socket event can overtake a response. */
export function storeCards(cards: MemoryCard[], revision: number): void {
  const updates: CardState['cards'] = {};
  for (const card of cards) {
    const key = formatKey(card);
    if (revision <= (storedRevisions.get(key) ?? clearedRevision)) continue;
    storedRevisions.set(key, revision);
    updates[key] = card;
  }
  // An unchanged result keeps its identity, which spares a write of the whole cache.
  useCardStore.setState((state) => ({
    cards: replaceEqualDeep(state.cards, { ...state.cards, ...updates }),
  }));
}

async function requestCard(
  sendCardRequest: (key: CardKey) => Promise<MemoryCard>,
  key: CardKey,
): Promise<MemoryCard> {
  const revision = createRevision();
  const card = await sendCardRequest(key);
  storeCards([card], revision);
  return card;
}

export function openCard(key: CardKey): Promise<MemoryCard> {
  return requestCard(postCard, key);
}

export function refreshCard(key: CardKey): Promise<MemoryCard> {
  return requestCard(fetchCard, key);
}

export function regenerateCard(key: CardKey): Promise<MemoryCard> {
  return requestCard(postCardRegeneration, key);
}
