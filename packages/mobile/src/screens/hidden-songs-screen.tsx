import type { Song } from '@anouta/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../components/button';
import { Card } from '../components/card';
import { EmptyState } from '../components/empty-state';
import { ErrorText } from '../components/error-text';
import { ListScreen } from '../components/list-screen';
import { QueryState } from '../components/query-state';
import { Sleeve } from '../components/sleeve';
import { Text } from '../components/text';
import { useErrorMessage } from '../hooks/use-error-message';
import { useSongText } from '../hooks/use-song-text';
import { useIsStackedLayout } from '../hooks/use-text-size';
import { useAppNavigation } from '../navigation/routes';
import { setSongHidden, useHiddenSongs } from '../services/api/song-queries';
import { showSuccessToast } from '../stores/toast-store';
import { SIZES } from '../theme';

export function HiddenSongsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const query = useHiddenSongs();
  return (
    <ListScreen
      title={t('hiddenSongs.title')}
      subtitle={t('hiddenSongs.subtitle')}
      onBack={navigation.goBack}
      data={query.data?.songs}
      keyExtractor={(song) => song.id}
      // The key keeps a recycled row from inheriting another song's request state.
      renderItem={({ item }) => <HiddenSongCard key={item.id} song={item} />}
      ListEmptyComponent={
        <QueryState query={query}>
          <EmptyState
            icon="eye"
            message={t('hiddenSongs.empty')}
            detail={t('hiddenSongs.emptyDetail')}
          />
        </QueryState>
      }
    />
  );
}

/** It has no play button, because the person may be within earshot. */
function HiddenSongCard({ song }: { song: Song }): ReactNode {
  const { t } = useTranslation(['settings', 'songDetail']);
  const { title, byline } = useSongText(song);
  const layout = useIsStackedLayout() ? 'flex-col' : 'flex-row items-center';
  const restoration = useMutation({
    mutationFn: () => setSongHidden(song.id, false),
    onSuccess: () => showSuccessToast(t('songDetail:hide.restored')),
  });
  const errorMessage = useErrorMessage(restoration.error);
  return (
    <View className="py-1.5">
      <Card>
        <View accessible className={`gap-3 ${layout}`}>
          <Sleeve song={song} size={SIZES.target} />
          <View className="shrink">
            <Text variant="label">{title}</Text>
            {byline ? <Text variant="caption">{byline}</Text> : null}
          </View>
        </View>
        <Button
          label={t('hiddenSongs.restore')}
          accessibilityLabel={t('hiddenSongs.restoreSong', { title })}
          variant="secondary"
          isBusy={restoration.isPending}
          onPress={restoration.mutate}
        />
        <ErrorText message={errorMessage} />
      </Card>
    </View>
  );
}
