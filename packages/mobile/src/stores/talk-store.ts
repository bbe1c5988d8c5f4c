import type { Reaction, SongSummary, TalkPost } from '@anouta/core';
import type { FailureReason } from '../services/errors/app-error';
import { createPersistedStore } from './persisted-store';

/** How many of the newest posts are kept for offline use. */
export const CACHED_POST_COUNT = 300;

interface TalkState {
  /** Newest first. */
  posts: TalkPost[];
  /** Null at the end of the feed, and after a restart until the feed is refetched. */
  nextCursor: string | null;
  /** False until the first complete fetch. */
  isLoaded: boolean;
  /** Why the latest fetch failed. */
  failure: FailureReason | null;
}

export const useTalkStore = createPersistedStore<TalkState>({
  name: 'talk',
  version: 1,
  scope: 'family',
  initialState: { posts: [], nextCursor: null, isLoaded: false, failure: null },
  partialize: ({ posts, isLoaded }) => ({ posts: posts.slice(0, CACHED_POST_COUNT), isLoaded }),
});

export function findPost(postId: string): TalkPost | undefined {
  return useTalkStore.getState().posts.find(({ id }) => id === postId);
}

export function upsertPosts(newPosts: TalkPost[]): void {
  const newPostIds = new Set(newPosts.map(({ id }) => id));
  useTalkStore.setState(({ posts }) => ({
    posts: [...newPosts, ...posts.filter(({ id }) => !newPostIds.has(id))].sort(
      (first, second) => second.sequence - first.sequence,
    ),
  }));
}

export function removePosts(isRemoved: (post: TalkPost) => boolean): void {
  useTalkStore.setState(({ posts }) => ({ posts: posts.filter((post) => !isRemoved(post)) }));
}

/** Tops the feed until the server's post, which has the same id, replaces it. */
export function createProvisionalPost(reaction: Reaction, song: SongSummary): TalkPost {
  return {
    id: reaction.id,
    sequence: (useTalkStore.getState().posts.at(0)?.sequence ?? 0) + 1,
    kind: 'reaction',
    author: reaction.author,
    text: '',
    forPersonMode: false,
    reaction,
    song,
    createdAt: reaction.at,
  };
}
