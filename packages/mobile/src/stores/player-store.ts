import { LIMITS, type Song } from '@anouta/core';
import type { AudioStatus } from 'expo-audio';
import { create } from 'zustand';
import { startAudioStream } from '../services/audio/audio-stream';
import { logError } from '../services/errors/log-error';
import { createEmitter } from '../services/events/emitter';
import { checkConnection, isDeviceOnline } from './connectivity-store';

/** `url` identifies the track: a song's preview, or a member's recording of it. */
export interface Track {
  url: string;
  song: Song;
}

export type PlaybackFailure = 'offline' | 'timeout' | 'playback_failed';

/**
 * Invariants:
 * - At most one stream is open, and only in `loading`, `playing` or `interrupted`.
 * - `track` is null only in `idle`, and `failure` is set only in `failed`.
 * - `interrupted` is a pause by the system, such as a call or unplugged headphones.
 */
export interface PlayerState {
  status: 'idle' | 'loading' | 'playing' | 'interrupted' | 'finished' | 'failed';
  track: Track | null;
  positionSeconds: number;
  failure: PlaybackFailure | null;
}

const IDLE_STATE: PlayerState = { status: 'idle', track: null, positionSeconds: 0, failure: null };

export const usePlayerStore = create<PlayerState>(() => IDLE_STATE);

/** Fires when a track plays to its end or to the preview limit. Not when it is stopped. */
export const trackFinished = createEmitter<Track>();

let stopStream: (() => void) | null = null;
let stallTimer: ReturnType<typeof setTimeout> | undefined;
let playbackId = 0;

export function isPlaybackActive({ status }: PlayerState): boolean {
  return status === 'loading' || status === 'playing';
}

/** Plays `track` from its start in place of any other sound. Failures appear in the store. */
export function playTrack(track: Track): void {
  closeStream();
  // Read before the store update, because a subscriber can stop the playback.
  const expectedId = playbackId;
  usePlayerStore.setState({ ...IDLE_STATE, status: 'loading', track });
  openStream(track, expectedId).catch((error: unknown) => {
    logError(error);
    failPlayback('playback_failed');
  });
}

export function stopTrack(): void {
  closeStream();
  usePlayerStore.setState(IDLE_STATE);
}

/** Stops playback only if the current track belongs to `songId`. */
export function stopSongPlayback(songId: string): void {
  if (usePlayerStore.getState().track?.song.id === songId) stopTrack();
}

async function openStream(track: Track, expectedId: number): Promise<void> {
  const isConnected = await checkConnection();
  if (playbackId !== expectedId) return;
  if (!isConnected) return failPlayback('offline');
  restartStallTimer();
  stopStream = startAudioStream(track.url, (status) => handleStreamStatus(track, status));
}

function closeStream(): void {
  playbackId += 1;
  clearTimeout(stallTimer);
  stopStream?.();
  stopStream = null;
}

function failPlayback(failure: PlaybackFailure): void {
  closeStream();
  usePlayerStore.setState({ status: 'failed', failure });
}

function restartStallTimer(): void {
  clearTimeout(stallTimer);
  stallTimer = setTimeout(() => {
    if (usePlayerStore.getState().status === 'interrupted') stopTrack();
    else failPlayback('timeout');
  }, LIMITS.requestTimeoutMs);
}

function handleStreamStatus(track: Track, stream: AudioStatus): void {
  const positionSeconds = Math.min(stream.currentTime, LIMITS.previewSeconds);
  if (stream.error) {
    failPlayback(isDeviceOnline() ? 'playback_failed' : 'offline');
  } else if (stream.didJustFinish || positionSeconds === LIMITS.previewSeconds) {
    closeStream();
    usePlayerStore.setState({ status: 'finished', positionSeconds });
    trackFinished.emit(track);
  } else if (stream.playing && positionSeconds > usePlayerStore.getState().positionSeconds) {
    restartStallTimer();
    usePlayerStore.setState({ status: 'playing', positionSeconds });
  } else if (!stream.playing && !stream.isBuffering && positionSeconds > 0) {
    usePlayerStore.setState({ status: 'interrupted' });
  }
}
