import { REACTION_TYPES, type AlbumEntry, type Song, type SongSummary } from '@anouta/core';
import type { FailureReason } from '../services/errors/app-error';
import { createPersistedStore } from './persisted-store';

export type ReactionCounts = AlbumEntry['reactionCounts'];
export type AlbumItem = Pick<AlbumEntry, 'song' | 'reactionCounts'>;

interface AlbumState {
  /** The whole album as the server last sent it, latest activity first. */
  items: AlbumItem[];
  /** False until the first complete fetch. */
  isLoaded: boolean;
  /** Why the latest fetch failed. */
  failure: FailureReason | null;
}

export const ZERO_COUNTS = Object.fromEntries(
  REACTION_TYPES.map((type) => [type, 0]),
) as ReactionCounts;

export const useAlbumStore = createPersistedStore<AlbumState>({
  name: 'album',
  version: 1,
  scope: 'family',
  initialState: { items: [], isLoaded: false, failure: null },
  partialize: ({ items, isLoaded }) => ({ items, isLoaded }),
});

export function sumCounts(counts: ReactionCounts): number {
  return REACTION_TYPES.reduce((total, type) => total + counts[type], 0);
}

export function findAlbumItem(songId: string): AlbumItem | undefined {
  return useAlbumStore.getState().items.find(({ song }) => song.id === songId);
}

/** Completes `summary` from the album. A song that is not there yet has no media URLs. */
export function resolveSong(summary: SongSummary): Song {
  const defaults = { previewUrl: null, artworkUrl: null, hasMelody: false, isFamilySong: false };
  return findAlbumItem(summary.id)?.song ?? { ...summary, ...defaults };
}

/** As on the server, a new song or a new reaction moves `item` to the top. */
export function mergeAlbumItem(items: AlbumItem[], item: AlbumItem): AlbumItem[] {
  const previous = items.find(({ song }) => song.id === item.song.id);
  const hasNewActivity =
    !previous || sumCounts(item.reactionCounts) > sumCounts(previous.reactionCounts);
  return hasNewActivity
    ? [item, ...items.filter((other) => other !== previous)]
    : items.map((other) => (other === previous ? item : other));
}

export function upsertAlbumItem({ song, reactionCounts }: AlbumItem): void {
  useAlbumStore.setState(({ items }) => ({
    items: mergeAlbumItem(items, { song, reactionCounts }),
  }));
}

export function removeAlbumItem(songId: string): void {
  useAlbumStore.setState(({ items }) => ({
    items: items.filter(({ song }) => song.id !== songId),
  }));
}
