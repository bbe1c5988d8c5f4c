import type { ReactionType } from '@anouta/core';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CacheNotice } from '../../components/cache-notice';
import { ListScreen } from '../../components/list-screen';
import { ReactionTally } from '../../components/reactions/reaction-tally';
import { RefusalNotice } from '../../components/reactions/refusal-notice';
import { SongRow } from '../../components/song-row';
import { useAppNavigation, useOpenSong } from '../../navigation/routes';
import { useAlbumStore, type AlbumItem } from '../../stores/album-store';
import { useAlbumItems } from '../../stores/queue-overlay';
import { AlbumFilters } from './album-filters';
import { EmptyAlbum } from './empty-album';

export function AlbumScreen(): ReactNode {
  const { t } = useTranslation('album');
  const navigation = useAppNavigation();
  const openSong = useOpenSong();
  const listRef = useRef<FlashListRef<AlbumItem>>(null);
  useScrollToTop(listRef);

  const { isLoaded, failure } = useAlbumStore();
  const allItems = useAlbumItems();
  const hasSongs = allItems.length > 0;
  const [filter, setFilter] = useState<ReactionType | null>(null);
  const items = useMemo(
    () => allItems.filter(({ reactionCounts }) => filter === null || reactionCounts[filter] > 0),
    [allItems, filter],
  );

  const renderItem = useCallback<ListRenderItem<AlbumItem>>(
    ({ item }) => (
      <SongRow song={item.song} onPress={openSong}>
        <ReactionTally counts={item.reactionCounts} />
      </SongRow>
    ),
    [openSong],
  );

  return (
    <ListScreen
      ref={listRef}
      title={t('title')}
      subtitle={hasSongs ? t('songCount', { count: items.length }) : undefined}
      header={
        <>
          {isLoaded && <CacheNotice hasFetchFailed={failure !== null} />}
          <RefusalNotice
            onReview={() => navigation.navigate('TalkTab', { screen: 'Talk', pop: true })}
          />
          {hasSongs && <AlbumFilters filter={filter} onChange={setFilter} />}
        </>
      }
      data={items}
      keyExtractor={({ song }) => song.id}
      renderItem={renderItem}
      ListEmptyComponent={<EmptyAlbum filter={filter} onClearFilter={() => setFilter(null)} />}
    />
  );
}
