import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/empty-state';
import { ErrorState } from '../components/error-state';
import { ListScreen } from '../components/list-screen';
import { LoadingState } from '../components/loading-state';
import { QueryState } from '../components/query-state';
import { SongRow } from '../components/song-row';
import { useAppNavigation, useOpenSong } from '../navigation/routes';
import { useHummableSongs } from '../services/api/song-queries';
import { getFailureReason } from '../services/errors/app-error';
import { useLanguage } from '../stores/preferences-store';

export function HummableSongsScreen(): ReactNode {
  const { t } = useTranslation('hummableSongs');
  const navigation = useAppNavigation();
  const openSong = useOpenSong();
  const query = useHummableSongs(useLanguage());

  async function loadNextPage(): Promise<void> {
    if (query.hasNextPage) await query.fetchNextPage({ cancelRefetch: false });
  }

  function renderFooter(): ReactNode {
    if (query.isFetchingNextPage) return <LoadingState />;
    if (!query.isFetchNextPageError) return null;
    return <ErrorState reason={getFailureReason(query.error)} onRetry={loadNextPage} />;
  }

  return (
    <ListScreen
      title={t('title')}
      subtitle={t('subtitle')}
      onBack={navigation.goBack}
      data={query.data ?? []}
      keyExtractor={(song) => song.id}
      renderItem={({ item }) => <SongRow song={item} onPress={openSong} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1.5}
      ListEmptyComponent={
        <QueryState query={query}>
          <EmptyState icon="music" message={t('empty')} />
        </QueryState>
      }
      ListFooterComponent={<>{renderFooter()}</>}
    />
  );
}
