import type { Song } from '@anouta/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { LoadingState } from '../../components/loading-state';
import { Notice } from '../../components/notice';
import { Section } from '../../components/section';
import { SongStrip } from '../../components/song-strip';
import { useErrorMessage } from '../../hooks/use-error-message';
import { useAppNavigation, useOpenSong } from '../../navigation/routes';
import { useEraSongs, useHummableSongs } from '../../services/api/song-queries';
import { useFamily } from '../../stores/account-store';
import { useLanguage } from '../../stores/preferences-store';
import { selectEraHighlights } from './era-highlights';

const STRIP_LENGTH = 10;

export function EraSection(): ReactNode {
  const { t } = useTranslation(['home', 'eraHits']);
  const query = useEraSongs(useFamily().person.birthYear);
  const songs = useMemo(
    () => query.data && selectEraHighlights(query.data.songs, STRIP_LENGTH),
    [query.data],
  );
  return (
    <Section title={t('eraHits:title')}>
      <StripContent songs={songs} query={query} listRoute="EraHits" listLabel={t('seeAllEra')} />
    </Section>
  );
}

export function HummableSection(): ReactNode {
  const { t } = useTranslation(['home', 'hummableSongs']);
  const query = useHummableSongs(useLanguage());
  return (
    <Section title={t('hummableSongs:title')}>
      <StripContent
        songs={query.data?.slice(0, STRIP_LENGTH)}
        query={query}
        listRoute="HummableSongs"
        listLabel={t('seeAllHummable')}
      />
    </Section>
  );
}

interface StripContentProps {
  songs: Song[] | undefined;
  query: Pick<UseQueryResult, 'error' | 'refetch'>;
  listRoute: 'EraHits' | 'HummableSongs';
  listLabel: string;
}

function StripContent({ songs, query, listRoute, listLabel }: StripContentProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openSong = useOpenSong();
  const errorMessage = useErrorMessage(query.error);

  if (songs) {
    return (
      <>
        <SongStrip songs={songs} onPressSong={openSong} />
        <Button
          label={listLabel}
          variant="secondary"
          onPress={() => navigation.navigate(listRoute)}
        />
      </>
    );
  }
  if (!errorMessage) return <LoadingState />;
  return (
    <Notice message={errorMessage}>
      <Button label={t('tryAgain')} variant="secondary" onPress={query.refetch} />
    </Notice>
  );
}
