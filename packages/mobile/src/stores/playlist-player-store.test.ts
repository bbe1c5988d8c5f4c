import type { PlaylistItem } from '@anouta/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { stopTrack, trackFinished, usePlayerStore } from './player-store';
import { openPlaylist, skipSong, usePlaylistPlayerStore } from './playlist-player-store';
import { usePersonPlaylistStore } from './playlist-store';

vi.mock('@react-native-async-storage/async-storage', async () => ({
  default: (await import('../../../../test/support/memory-storage')).createMemoryStorage(),
}));
vi.mock('../services/api/person-mode-api', () => ({}));
vi.mock('../services/audio/audio-stream', () => ({ startAudioStream: vi.fn() }));
vi.mock('./connectivity-store', () => ({ checkConnection: async () => true }));
vi.mock('./preferences-store', () => ({}));

const ITEMS = ['a', 'b', 'c', 'd'].map(
  (id) => ({ song: { id, previewUrl: `${id}.mp3` }, audioUrl: `${id}.mp3` }) as PlaylistItem,
);
const FOUR_HOURS_AGO = Date.now() - 4 * 60 * 60_000;

function startPlaylist(items = ITEMS, fetchedAt = Date.now()) {
  usePersonPlaylistStore.setState({ items, fetchedAt, isSettled: true });
  onTestFinished(openPlaylist());
}

function getTrackUrl() {
  return usePlayerStore.getState().track?.url;
}

function failTrack() {
  usePlayerStore.setState({ status: 'failed', failure: 'playback_failed' });
}

test('the first song follows the last', () => {
  startPlaylist();
  skipSong(-1);
  trackFinished.emit(usePlayerStore.getState().track!);
  expect(getTrackUrl()).toBe('a.mp3');
});

test('a song that fails is skipped in the direction of travel', () => {
  startPlaylist();
  skipSong(-1);
  failTrack();
  expect(getTrackUrl()).toBe('c.mp3');
});

test('three consecutive failures stop the playlist', () => {
  startPlaylist();
  for (let count = 0; count < 3; count++) failTrack();
  expect(usePlaylistPlayerStore.getState().status).toBe('unavailable');
});

test('a reordered playlist does not interrupt the current song', () => {
  startPlaylist();
  const { track } = usePlayerStore.getState();
  usePersonPlaylistStore.setState({ items: [...ITEMS].reverse() });
  expect(usePlayerStore.getState().track).toBe(track);
});

test('removing a stopped song starts no sound', () => {
  startPlaylist();
  stopTrack();
  usePersonPlaylistStore.setState({ items: ITEMS.slice(1) });
  expect(getTrackUrl()).toBeUndefined();
});

test('a playlist that arrives after a failure starts no sound', () => {
  startPlaylist([]);
  usePersonPlaylistStore.setState({ items: ITEMS });
  expect(getTrackUrl()).toBeUndefined();
});

test("an expired recording is replaced by the song's preview", () => {
  startPlaylist([{ ...ITEMS[0], audioUrl: 'recording', isRecording: true }], FOUR_HOURS_AGO);
  expect(getTrackUrl()).toBe('a.mp3');
});

test('an expired recording of a song without a preview is omitted', () => {
  const recording = {
    song: { id: 'family', previewUrl: null },
    audioUrl: 'recording',
  } as PlaylistItem;
  startPlaylist([recording, ITEMS[1]], FOUR_HOURS_AGO);
  expect(getTrackUrl()).toBe('b.mp3');
});
