import type { ReactionType } from '@anouta/core';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CacheNotice } from '../../components/cache-notice';
import { ListScreen } from '../../components/list-screen';
import { RefusalNotice } from '../../components/reactions/refusal-notice';
import { useDebouncedValue } from '../../hooks/use-debounced-value';
import { useAppNavigation } from '../../navigation/routes';
import { useAlbumStore, type AlbumItem } from '../../stores/album-store';
import { useAlbumItems } from '../../stores/queue-overlay';
import { AlbumFilters } from './album-filters';
import { AlbumRow } from './album-row';
import { EmptyAlbum } from './empty-album';

export function AlbumScreen(): ReactNode {
  const { t } = useTranslation('album');
  const navigation = useAppNavigation();
  const listRef = useRef<FlashListRef<AlbumItem>>(null);
  useScrollToTop(listRef);

  const { isLoaded, failure } = useAlbumStore();
  // Delayed, so that a tap in Jot is confirmed before this list is laid out again.
  const allItems = useDebouncedValue(useAlbumItems());
  const hasSongs = allItems.length > 0;
  const [filter, setFilter] = useState<ReactionType | null>(null);
  const items = useMemo(
    () => allItems.filter(({ reactionCounts }) => filter === null || reactionCounts[filter] > 0),
    [allItems, filter],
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
      renderItem={({ item }) => <AlbumRow item={item} />}
      ListEmptyComponent={<EmptyAlbum filter={filter} onClearFilter={() => setFilter(null)} />}
    />
  );
}
