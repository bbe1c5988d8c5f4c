import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CacheNotice } from '../../components/cache-notice';
import { EmptyState } from '../../components/empty-state';
import { FetchState } from '../../components/fetch-state';
import { ListScreen } from '../../components/list-screen';
import {
  ReactionDialog,
  type ReactionDialogRequest,
} from '../../components/reactions/reaction-dialog';
import { useDebouncedValue } from '../../hooks/use-debounced-value';
import { overlayPosts } from '../../stores/queue-overlay';
import { useReactionQueueStore } from '../../stores/reaction-queue-store';
import { useTalkStore } from '../../stores/talk-store';
import { loadOlderPosts, refreshTalk } from '../../stores/talk-sync';
import { Composer } from './composer';
import { DeleteMessageDialog } from './delete-message-dialog';
import { PostCard } from './post-card';
import { useFeedScroll } from './use-feed-scroll';

export function TalkScreen(): ReactNode {
  const { t } = useTranslation('talk');
  const { posts: syncedPosts, nextCursor, isLoaded, failure } = useTalkStore();
  // Delayed, so that a tap in Jot is confirmed before this list is laid out again.
  const queue = useDebouncedValue(useReactionQueueStore((state) => state.queue));
  const posts = useMemo(() => overlayPosts(syncedPosts, queue), [syncedPosts, queue]);
  const { listRef, handleScroll, scrollToTop } = useFeedScroll(posts.at(0)?.id);
  const [dialogRequest, setDialogRequest] = useState<ReactionDialogRequest | null>(null);
  const [postIdToDelete, setPostIdToDelete] = useState<string | null>(null);

  function renderListEnd(): ReactNode {
    if (!isLoaded) return <FetchState failure={failure} onRetry={refreshTalk} />;
    if (nextCursor !== null) return <FetchState failure={failure} onRetry={loadOlderPosts} />;
    return (
      posts.length === 0 && (
        <EmptyState icon="message-circle" message={t('empty')} detail={t('emptyDetail')} />
      )
    );
  }

  return (
    <>
      <ListScreen
        ref={listRef}
        title={t('title')}
        header={isLoaded && <CacheNotice hasFetchFailed={failure !== null} />}
        data={posts}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => (
          <View className="pb-3">
            <PostCard
              post={item}
              onRequestDialog={setDialogRequest}
              onDeleteMessage={setPostIdToDelete}
            />
          </View>
        )}
        maintainVisibleContentPosition={{ disabled: false }}
        keyboardDismissMode="on-drag"
        onScroll={handleScroll}
        onEndReached={loadOlderPosts}
        onEndReachedThreshold={5}
        ListFooterComponent={<>{renderListEnd()}</>}
        footer={<Composer onSent={scrollToTop} />}
      />
      {dialogRequest && (
        <ReactionDialog {...dialogRequest} onClose={() => setDialogRequest(null)} />
      )}
      {postIdToDelete !== null && (
        <DeleteMessageDialog postId={postIdToDelete} onClose={() => setPostIdToDelete(null)} />
      )}
    </>
  );
}
