import type { CardPage } from '@anouta/core';
import { fetchCardPage } from '../services/api/cards-api';
import { refetchNeeded, subscribeToFamilyEvent } from '../services/realtime/family-socket';
import { createSyncTask } from '../services/sync/sync-task';
import { createRevision, findCard, storeCards, useCardStore } from './card-store';
import { familyDataCleared } from './persisted-store';
import { getLanguage, usePreferencesStore } from './preferences-store';
import { useSessionStore } from './session-store';

const cardTask = createSyncTask(fetchNewCards);

/** Keeps the family's cards in the current language on the device, for reading offline. */
export function startCardSync(): void {
  subscribeToFamilyEvent('card:changed', (card) => storeCards([card], createRevision()));
  refetchNeeded.subscribe(cardTask.restartRun);
  familyDataCleared.subscribe(cardTask.cancelRuns);
  usePreferencesStore.subscribe(({ chosenLanguage }, previous) => {
    const isActive = useSessionStore.getState().status === 'active';
    if (isActive && chosenLanguage !== previous.chosenLanguage) cardTask.restartRun();
  });
}

/**
 * After the first complete fetch, it stops at a page without a new card. An older card that was
 * regenerated while the device was offline is updated when its song is opened.
 */
async function fetchNewCards(signal: AbortSignal): Promise<void> {
  const language = getLanguage();
  const wasLoaded = useCardStore.getState().loadedLanguages.includes(language);
  const revision = createRevision();
  const cards: CardPage['cards'] = [];
  let cursor: string | null = null;
  do {
    const page: CardPage = await fetchCardPage(language, cursor, signal);
    cards.push(...page.cards);
    cursor = wasLoaded && page.cards.every(findCard) ? null : page.nextCursor;
  } while (cursor !== null);

  // Stored together, because a run that failed between pages would leave a gap behind known cards.
  storeCards(cards, revision);
  if (!wasLoaded) {
    useCardStore.setState(({ loadedLanguages }) => ({
      loadedLanguages: [...loadedLanguages, language],
    }));
  }
}
