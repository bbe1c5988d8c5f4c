import type { Reaction, TalkPost } from '@anouta/core';
import { useMemo } from 'react';
import { mergeAlbumItem, sumCounts, useAlbumStore, type AlbumItem } from './album-store';
import {
  applyOperation,
  isPending,
  isRemoval,
  useReactionQueueStore,
  type QueuedReaction,
  type ReactionQueueState,
} from './reaction-queue-store';
import { createProvisionalPost } from './talk-store';

// The other stores hold what the server sent. These functions add what is still in the queue.

export function overlayAlbumItems(
  items: AlbumItem[],
  { queue, baselines }: ReactionQueueState,
): AlbumItem[] {
  const pendingItems = queue.filter(isPending);
  return baselines
    .map((baseline) => pendingItems.reduce(applyOperation, baseline))
    .filter(
      ({ song, reactionCounts }) =>
        sumCounts(reactionCounts) > 0 || items.some((item) => item.song.id === song.id),
    )
    .reduceRight(mergeAlbumItem, items);
}

export function useAlbumItems(): AlbumItem[] {
  const items = useAlbumStore((album) => album.items);
  const queueState = useReactionQueueStore();
  return useMemo(() => overlayAlbumItems(items, queueState), [items, queueState]);
}

export function useAlbumItem(songId: string): AlbumItem | undefined {
  return useAlbumItems().find(({ song }) => song.id === songId);
}

/** A queued reaction that has no post among `posts` comes first. */
export function overlayPosts(posts: TalkPost[], queue: QueuedReaction[]): TalkPost[] {
  if (queue.length === 0) return posts;
  const postsById = new Map(posts.map((post) => [post.id, post]));
  const newPosts: TalkPost[] = [];
  for (const item of queue) {
    const { reaction, song } = item;
    const post = postsById.get(reaction.id);
    if (isPendingRemoval(item)) postsById.delete(reaction.id);
    else if (post) postsById.set(reaction.id, { ...post, reaction });
    else newPosts.unshift(createProvisionalPost(reaction, song));
  }
  return [...newPosts, ...postsById.values()];
}

/** Latest tap first. Of several `reactions` with one id, the last is used. */
export function overlayReactions(reactions: Reaction[], queue: QueuedReaction[]): Reaction[] {
  const reactionsById = new Map(reactions.map((reaction) => [reaction.id, reaction]));
  for (const item of queue) {
    if (isPendingRemoval(item)) reactionsById.delete(item.reaction.id);
    else reactionsById.set(item.reaction.id, item.reaction);
  }
  return [...reactionsById.values()].sort(
    (first, second) => Date.parse(second.at) - Date.parse(first.at),
  );
}

function isPendingRemoval(item: QueuedReaction): boolean {
  return isPending(item) && isRemoval(item);
}
