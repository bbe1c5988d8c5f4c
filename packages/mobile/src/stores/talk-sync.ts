import type { TalkPage, TalkPost } from '@anouta/core';
import { deletePost, fetchTalkPage } from '../services/api/talk-api';
import { refetchNeeded, subscribeToFamilyEvent } from '../services/realtime/family-socket';
import { createSyncTask } from '../services/sync/sync-task';
import { useAccountStore } from './account-store';
import { familyDataCleared } from './persisted-store';
import { CACHED_POST_COUNT, findPost, removePosts, upsertPosts, useTalkStore } from './talk-store';

/** Posts that changed while a page was in flight. That page's copy of them is out of date. */
const changedPostIds = new Set<string>();
let isFeedStale = false;
let isOlderPageRequested = false;

const talkTask = createSyncTask(synchronizeTalk, (failure) => useTalkStore.setState({ failure }));

export function startTalkSync(): void {
  refetchNeeded.subscribe(refreshTalk);
  familyDataCleared.subscribe(talkTask.cancelRuns);
  subscribeToFamilyEvent('talk:posted', applyPostChange);
  subscribeToFamilyEvent('talk:updated', updateLoadedPost);
  subscribeToFamilyEvent('talk:deleted', ({ postIds }) => applyPostDeletion(postIds));
  // Deleting an account erases its name and notes from reaction posts without an event for each.
  useAccountStore.subscribe(({ account }, previous) => {
    const previousCount = previous.account?.family?.members.length ?? 0;
    if (account?.family && account.family.members.length < previousCount) refreshTalk();
  });
}

export function refreshTalk(): void {
  isFeedStale = true;
  talkTask.restartRun();
}

export function loadOlderPosts(): void {
  isOlderPageRequested = true;
  talkTask.requestRun();
}

export function applyPostChange(post: TalkPost): void {
  changedPostIds.add(post.id);
  upsertPosts([post]);
}

/** Ignores a post beyond the loaded pages, which would appear out of context. */
function updateLoadedPost(post: TalkPost): void {
  if (findPost(post.id)) applyPostChange(post);
}

export function applyPostDeletion(postIds: string[]): void {
  for (const postId of postIds) changedPostIds.add(postId);
  removePosts(({ id }) => postIds.includes(id));
}

export async function deleteMessage(postId: string): Promise<void> {
  await deletePost(postId);
  applyPostDeletion([postId]);
}

async function synchronizeTalk(signal: AbortSignal): Promise<void> {
  if (isFeedStale) {
    await refetchLoadedPosts(signal);
    isFeedStale = false;
  }
  const cursor = useTalkStore.getState().nextCursor;
  if (isOlderPageRequested && cursor !== null) {
    const { nextCursor } = await loadPage(cursor, signal);
    useTalkStore.setState({ nextCursor });
  }
  isOlderPageRequested = false;
}

/** Fetches as many posts as are loaded, and drops those that the server no longer returns. */
async function refetchLoadedPosts(signal: AbortSignal): Promise<void> {
  const missingPostIds = new Set(useTalkStore.getState().posts.map(({ id }) => id));
  let remainingCount = Math.max(missingPostIds.size, CACHED_POST_COUNT);
  let nextCursor: string | null = null;
  do {
    const page = await loadPage(nextCursor, signal);
    for (const { id } of page.posts) missingPostIds.delete(id);
    remainingCount -= page.posts.length;
    nextCursor = page.nextCursor;
  } while (nextCursor !== null && remainingCount > 0);
  removePosts(({ id }) => missingPostIds.has(id));
  useTalkStore.setState({ nextCursor, isLoaded: true });
}

async function loadPage(cursor: string | null, signal: AbortSignal): Promise<TalkPage> {
  changedPostIds.clear();
  const page = await fetchTalkPage(cursor, signal);
  upsertPosts(page.posts.filter(({ id }) => !changedPostIds.has(id)));
  return page;
}
