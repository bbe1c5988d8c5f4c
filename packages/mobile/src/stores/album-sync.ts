import type { AlbumPage } from '@anouta/core';
import { fetchAlbumEntry, fetchAlbumPage } from '../services/api/album-api';
import { invalidateReactionQueries } from '../services/api/reaction-queries';
import { refetchNeeded, subscribeToFamilyEvent } from '../services/realtime/family-socket';
import { createSyncTask } from '../services/sync/sync-task';
import { removeAlbumItem, upsertAlbumItem, useAlbumStore, type AlbumItem } from './album-store';
import { familyDataCleared } from './persisted-store';
import { findIdleBaseline, removeBaseline, useReactionQueueStore } from './reaction-queue-store';

const staleSongIds = new Set<string>();
let isAlbumStale = false;

/** One task makes every fetch, so an older response never overwrites a newer one. */
const albumTask = createSyncTask(synchronizeAlbum, (failure) =>
  useAlbumStore.setState({ failure }),
);

export function startAlbumSync(): void {
  refetchNeeded.subscribe(refreshAlbum);
  subscribeToFamilyEvent('album:changed', ({ songId }) => refreshAlbumSong(songId));
  familyDataCleared.subscribe(() => {
    albumTask.cancelRuns();
    staleSongIds.clear();
  });
}

export function refreshAlbum(): void {
  isAlbumStale = true;
  for (const { song } of useReactionQueueStore.getState().baselines) staleSongIds.add(song.id);
  albumTask.restartRun();
  invalidateReactionQueries();
}

export function refreshAlbumSong(songId: string): void {
  staleSongIds.add(songId);
  albumTask.requestRun();
  invalidateReactionQueries(songId);
}

async function synchronizeAlbum(signal: AbortSignal): Promise<void> {
  if (isAlbumStale) {
    await refetchAllItems(signal);
    isAlbumStale = false;
  }
  for (const songId of [...staleSongIds]) {
    // Deleted before the request, so that a change during the request marks the song again.
    staleSongIds.delete(songId);
    try {
      await refetchItem(songId, signal);
    } catch (error) {
      staleSongIds.add(songId);
      throw error;
    }
  }
}

async function refetchAllItems(signal: AbortSignal): Promise<void> {
  let items: AlbumItem[] = [];
  let cursor: string | null = null;
  do {
    const page: AlbumPage = await fetchAlbumPage(cursor, signal);
    items = items.concat(
      page.entries.map(({ song, reactionCounts }) => ({ song, reactionCounts })),
    );
    if (!useAlbumStore.getState().isLoaded && cursor === null) useAlbumStore.setState({ items });
    cursor = page.nextCursor;
  } while (cursor !== null);
  useAlbumStore.setState({ items, isLoaded: true });
}

async function refetchItem(songId: string, signal: AbortSignal): Promise<void> {
  const baseline = findIdleBaseline(songId);
  const entry = await fetchAlbumEntry(songId, signal);
  if (entry) upsertAlbumItem(entry);
  else removeAlbumItem(songId);
  // The server's counts are exact only if the queue sent nothing for this song in the meantime.
  if (baseline && baseline === findIdleBaseline(songId)) removeBaseline(songId);
}
