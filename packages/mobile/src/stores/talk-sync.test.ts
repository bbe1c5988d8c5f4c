import { setImmediate } from 'node:timers/promises';
import { beforeEach, expect, test, vi } from 'vitest';
import { fetchTalkPage } from '../services/api/talk-api';
import { familyDataCleared } from './persisted-store';
import { useTalkStore } from './talk-store';
import { applyPostChange, applyPostDeletion, loadOlderPosts, refreshTalk } from './talk-sync';

vi.mock('@react-native-async-storage/async-storage', async () => {
  const { createMemoryStorage } = await import('../../../../test/support/memory-storage');
  return { default: createMemoryStorage() };
});
vi.mock('../services/api/talk-api');

beforeEach(() => familyDataCleared.emit());

function createPosts(newestSequence: number, count = newestSequence) {
  return Array.from({ length: count }, (_, index) => newestSequence - index).map((sequence) => ({
    id: `post-${sequence}`,
    sequence,
  }));
}

/** The first page is in flight until the caller awaits the result. */
function refreshFrom(serverPosts: ReturnType<typeof createPosts>) {
  vi.mocked(fetchTalkPage).mockImplementation(async (cursor) => {
    const end = Number(cursor) + 100;
    return {
      posts: serverPosts.slice(Number(cursor), end),
      nextCursor: end < serverPosts.length ? String(end) : null,
    };
  });
  refreshTalk();
  return setImmediate();
}

test('a long absence leaves no gap between new and cached posts', async () => {
  await refreshFrom(createPosts(10));
  await refreshFrom(createPosts(1000));
  loadOlderPosts();
  await setImmediate();
  expect(useTalkStore.getState().posts).toEqual(createPosts(1000, 400));
});

test('a page in flight does not restore a post that was deleted meanwhile', async () => {
  const refresh = refreshFrom(createPosts(2));
  applyPostDeletion(['post-2']);
  await refresh;
  expect(useTalkStore.getState().posts).toEqual(createPosts(1));
});

test('a page in flight does not remove a post that arrived meanwhile', async () => {
  const refresh = refreshFrom(createPosts(1));
  applyPostChange(createPosts(2)[0]);
  await refresh;
  expect(useTalkStore.getState().posts).toEqual(createPosts(2));
});
