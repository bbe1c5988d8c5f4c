import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/empty-state';
import { ErrorState } from '../../components/error-state';
import { ListScreen } from '../../components/list-screen';
import { LoadingState } from '../../components/loading-state';
import { ReactionCard } from '../../components/reactions/reaction-card';
import {
  ReactionDialog,
  type ReactionDialogRequest,
} from '../../components/reactions/reaction-dialog';
import { useSongText } from '../../hooks/use-song-text';
import { useAppNavigation, type RouteProps } from '../../navigation/routes';
import { getFailureReason } from '../../services/errors/app-error';
import { useSongHistory } from './use-song-history';

export function SongHistoryScreen({ route }: RouteProps<'SongHistory'>): ReactNode {
  const { song } = route.params;
  const { t } = useTranslation('songHistory');
  const navigation = useAppNavigation();
  const { title } = useSongText(song);
  const { query, reactions } = useSongHistory(song.id);
  const [dialogRequest, setDialogRequest] = useState<ReactionDialogRequest | null>(null);

  async function loadNextPage(): Promise<void> {
    if (query.hasNextPage) await query.fetchNextPage();
  }

  function renderFooter(): ReactNode {
    if (query.error) {
      const retry = query.isFetchNextPageError ? loadNextPage : query.refetch;
      return (
        <ErrorState
          reason={getFailureReason(query.error)}
          onRetry={retry}
          isRetrying={query.isFetching}
        />
      );
    }
    if (query.isPending || query.hasNextPage) return <LoadingState />;
    return reactions.length === 0 && <EmptyState icon="smile" message={t('empty')} />;
  }

  return (
    <>
      <ListScreen
        title={t('title')}
        subtitle={title}
        onBack={navigation.goBack}
        data={reactions}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View className="pb-3">
            <ReactionCard reaction={item} song={song} onRequestDialog={setDialogRequest} />
          </View>
        )}
        onEndReached={loadNextPage}
        onEndReachedThreshold={2}
        ListFooterComponent={<>{renderFooter()}</>}
      />
      {dialogRequest && (
        <ReactionDialog {...dialogRequest} onClose={() => setDialogRequest(null)} />
      )}
    </>
  );
}
