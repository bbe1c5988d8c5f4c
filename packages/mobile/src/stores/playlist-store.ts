import type { PlaylistItem } from '@anouta/core';
import { fetchPlaylist } from '../services/api/person-mode-api';
import {
  RECORDING_URL_MAX_AGE_MS,
  RECORDING_URL_REFRESH_MS,
} from '../services/audio/recording-url';
import { refetchNeeded, subscribeToFamilyEvent } from '../services/realtime/family-socket';
import { createSyncTask } from '../services/sync/sync-task';
import { createPersistedStore, familyDataCleared } from './persisted-store';
import { getLanguage } from './preferences-store';

interface PersonPlaylistState {
  items: PlaylistItem[];
  fetchedAt: number;
  /** False until the first fetch succeeds or fails. */
  isSettled: boolean;
}

const EMPTY_STATE: PersonPlaylistState = { items: [], fetchedAt: 0, isSettled: false };

/** "Songs of those days". Previews are public, so this copy still plays after the session ends. */
export const usePersonPlaylistStore = createPersistedStore<PersonPlaylistState>({
  name: 'person-playlist',
  version: 1,
  scope: 'family',
  initialState: EMPTY_STATE,
  partialize: ({ items, fetchedAt }) => ({ items, fetchedAt }),
});

const playlistTask = createSyncTask(
  async (signal) => {
    const { items } = await fetchPlaylist(getLanguage(), signal);
    usePersonPlaylistStore.setState({ items, fetchedAt: Date.now() });
  },
  () => usePersonPlaylistStore.setState({ isSettled: true }),
);

export function refreshPlaylist(): void {
  playlistTask.restartRun();
}

/** Keeps the playlist current until the returned function is called. */
export function startPlaylistSync(): () => void {
  const refreshTimer = setInterval(refreshPlaylist, RECORDING_URL_REFRESH_MS);
  const unsubscribers = [
    refetchNeeded.subscribe(refreshPlaylist),
    familyDataCleared.subscribe(refreshPlaylist),
    subscribeToFamilyEvent('song:changed', playlistTask.requestRun),
    subscribeToFamilyEvent('album:changed', playlistTask.requestRun),
    subscribeToFamilyEvent('family:changed', playlistTask.requestRun),
  ];
  refreshPlaylist();

  return () => {
    clearInterval(refreshTimer);
    for (const unsubscribe of unsubscribers) unsubscribe();
    playlistTask.cancelRuns();
  };
}

export function clearPlaylist(): void {
  usePersonPlaylistStore.setState(EMPTY_STATE);
}

/** Once its URL has expired, a recording is replaced by the song's preview, or else omitted. */
export function listPlayableItems(): PlaylistItem[] {
  const { items, fetchedAt } = usePersonPlaylistStore.getState();
  if (Date.now() - fetchedAt < RECORDING_URL_MAX_AGE_MS) return items;
  return items.flatMap((item) => {
    const audioUrl = item.song.previewUrl;
    return audioUrl === null ? [] : [{ ...item, audioUrl, isRecording: false, sungBy: null }];
  });
}
