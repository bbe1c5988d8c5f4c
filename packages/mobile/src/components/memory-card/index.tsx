import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/use-announcement';
import { Card } from '../card';
import { IconLabel } from '../icon-label';
import { LoadingState } from '../loading-state';
import { CardContent } from './card-content';
import { FailedCard, LockedCard, PendingCard, UnavailableCard } from './card-states';
import { RegenerationControls } from './regeneration-controls';
import { useMemoryCard, type MemoryCardState } from './use-memory-card';

interface MemoryCardPanelProps {
  songId: string;
  /** Shown beneath the questions of a readable card. */
  children: ReactNode;
}

export function MemoryCardPanel({ songId, children }: MemoryCardPanelProps): ReactNode {
  const { t } = useTranslation('memoryCard');
  const state = useMemoryCard(songId);
  useReadyAnnouncement(state);
  return (
    <Card tone="memory">
      <View role="heading" accessible>
        <IconLabel icon="book-open" label={t('title')} variant="label" color="memory" />
      </View>
      {state.status === 'readable' && (
        <>
          <CardContent card={state.card} />
          {children}
          <RegenerationControls card={state.card} />
        </>
      )}
      {state.status === 'loading' && <LoadingState />}
      {state.status === 'pending' && <PendingCard />}
      {state.status === 'locked' && <LockedCard />}
      {state.status === 'failed' && <FailedCard card={state.card} />}
      {state.status === 'unavailable' && (
        <UnavailableCard reason={state.reason} onRetry={state.retryRequest} />
      )}
    </Card>
  );
}

/** Announces a card that the user has waited for, but not one that was ready from the start. */
function useReadyAnnouncement(state: MemoryCardState): void {
  const { t } = useTranslation('memoryCard');
  const status = state.status === 'readable' ? state.card.status : state.status;
  const [wasPending, setWasPending] = useState(false);
  if (status === 'pending' && !wasPending) setWasPending(true);
  useAnnouncement(wasPending && status === 'ready' ? t('ready') : null);
}
