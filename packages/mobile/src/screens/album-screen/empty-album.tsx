import type { ReactionType } from '@anouta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { FetchState } from '../../components/fetch-state';
import { REACTION_ICONS } from '../../components/reactions/reaction-icons';
import { useStartHum } from '../../hooks/use-start-hum';
import { useAlbumStore } from '../../stores/album-store';
import { refreshAlbum } from '../../stores/album-sync';

interface EmptyAlbumProps {
  filter: ReactionType | null;
  onClearFilter: () => void;
}

export function EmptyAlbum({ filter, onClearFilter }: EmptyAlbumProps): ReactNode {
  const { t } = useTranslation(['album', 'common']);
  const { items, isLoaded, failure } = useAlbumStore();
  const startHum = useStartHum();

  if (!isLoaded) return <FetchState failure={failure} onRetry={refreshAlbum} />;
  if (filter) {
    return (
      <EmptyState icon={REACTION_ICONS[filter]} message={t('emptyFilter')}>
        <Button label={t('showAll')} variant="secondary" onPress={onClearFilter} />
      </EmptyState>
    );
  }
  // The list lags briefly behind the store.
  if (items.length > 0) return null;
  return (
    <EmptyState icon="disc" message={t('empty')}>
      <Button label={t('common:humToFind')} icon="mic" onPress={startHum} />
    </EmptyState>
  );
}
