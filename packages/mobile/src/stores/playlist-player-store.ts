import type { PlaylistItem } from '@anouta/core';
import { create } from 'zustand';
import {
  isPlaybackActive,
  playTrack,
  stopTrack,
  trackFinished,
  usePlayerStore,
  type PlayerState,
} from './player-store';
import { listPlayableItems, refreshPlaylist, usePersonPlaylistStore } from './playlist-store';

const MAX_CONSECUTIVE_FAILURES = 3;

/** 1 is the next song, and -1 the previous one. */
type SkipDirection = 1 | -1;

/**
 * loading → ready or unavailable. `retryPlaylist` leads from unavailable back to loading.
 *
 * Invariants:
 * - Only `ready` plays, and `item` is then a song of the current playlist.
 * - A song that fails is skipped. Only repeated failures or a lost connection are `unavailable`.
 * - Nothing starts by itself from `unavailable`: sudden music, much later, would startle.
 */
export type PlaylistPlayerState =
  { status: 'loading' } | { status: 'ready'; item: PlaylistItem } | { status: 'unavailable' };

export const usePlaylistPlayerStore = create<PlaylistPlayerState>(() => ({ status: 'loading' }));

let currentIndex = 0;
let failureCount = 0;
let skipDirection: SkipDirection = 1;

/** Plays the playlist from its first song, in a loop, until the returned function is called. */
export function openPlaylist(): () => void {
  const unsubscribers = [
    trackFinished.subscribe(() => skipSong(1)),
    usePlayerStore.subscribe(handlePlayerChange),
    usePersonPlaylistStore.subscribe(handlePlaylistChange),
  ];
  handlePlaylistChange();

  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe();
    stopTrack();
    currentIndex = 0;
    skipDirection = 1;
    failureCount = 0;
    setPlaylistPlayerState({ status: 'loading' });
  };
}

export function skipSong(direction: SkipDirection): void {
  skipDirection = direction;
  currentIndex += direction;
  playCurrentSong();
}

export function playCurrentSong(): void {
  const item = selectCurrentItem();
  if (item) playTrack({ url: item.audioUrl, song: item.song });
}

export function retryPlaylist(): void {
  failureCount = 0;
  setPlaylistPlayerState({ status: 'loading' });
  // The fetch updates the playlist store whether it succeeds or fails, which ends `loading`.
  refreshPlaylist();
}

function setPlaylistPlayerState(state: PlaylistPlayerState): void {
  usePlaylistPlayerStore.setState(state, true);
}

function selectCurrentItem(): PlaylistItem | null {
  const items = listPlayableItems();
  if (items.length === 0) {
    setPlaylistPlayerState({
      status: usePersonPlaylistStore.getState().isSettled ? 'unavailable' : 'loading',
    });
    return null;
  }
  currentIndex = (currentIndex + items.length) % items.length;
  setPlaylistPlayerState({ status: 'ready', item: items[currentIndex] });
  return items[currentIndex];
}

function handlePlaylistChange(): void {
  const state = usePlaylistPlayerStore.getState();
  if (state.status === 'loading') return playCurrentSong();
  if (state.status === 'unavailable') return;
  const index = listPlayableItems().findIndex(({ song }) => song.id === state.item.song.id);
  if (index === -1) replaceRemovedSong();
  else currentIndex = index;
}

/** The family hid or deleted the current song, so its successor now has `currentIndex`. */
function replaceRemovedSong(): void {
  const wasPlaying = isPlaybackActive(usePlayerStore.getState());
  stopTrack();
  if (wasPlaying) playCurrentSong();
  else selectCurrentItem();
}

function handlePlayerChange({ status, failure }: PlayerState): void {
  if (status === 'playing') failureCount = 0;
  if (status !== 'failed') return;
  failureCount += 1;
  if (failure === 'playback_failed' && failureCount < MAX_CONSECUTIVE_FAILURES)
    skipSong(skipDirection);
  else setPlaylistPlayerState({ status: 'unavailable' });
}
