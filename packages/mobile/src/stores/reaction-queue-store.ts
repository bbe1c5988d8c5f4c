import type { Reaction, Song } from '@anouta/core';
import type { FailureReason } from '../services/errors/app-error';
import { findAlbumItem, ZERO_COUNTS, type AlbumItem } from './album-store';
import { createPersistedStore } from './persisted-store';

export type SyncState = 'local' | 'synced' | 'refused';

export interface QueuedReaction {
  /** `update` changes the note. `cancel` undoes a `create` that may have reached the server. */
  operation: 'create' | 'update' | 'delete' | 'cancel';
  /** The reaction as the user last left it. */
  reaction: Reaction;
  song: Song;
  /** Why the server refused the operation. Null while it is pending. */
  refusal: FailureReason | null;
}

/**
 * Invariants:
 * - `queue` has at most one item per reaction, in the order of the taps.
 * - A song with a pending item has a baseline: its album item with no pending item counted. The
 *   app shows that baseline plus the pending items. It cannot add them to the server's counts,
 *   which already include a reaction whose response was lost.
 */
export interface ReactionQueueState {
  queue: QueuedReaction[];
  /** Latest activity first. */
  baselines: AlbumItem[];
}

const COUNT_DELTAS = { create: 1, update: 0, delete: -1, cancel: 0 };

export const useReactionQueueStore = createPersistedStore<ReactionQueueState>({
  name: 'reaction-queue',
  version: 1,
  scope: 'family',
  initialState: { queue: [], baselines: [] },
});

/** How many reactions have a change that signing out would lose, refused ones included. */
export function useUnsentReactionCount(): number {
  return useReactionQueueStore(
    ({ queue }) => queue.filter(({ operation }) => operation !== 'cancel').length,
  );
}

/** Undefined once the reaction is synced. */
export function useQueuedReaction(reactionId: string | null): QueuedReaction | undefined {
  return useReactionQueueStore(({ queue }) =>
    queue.find(({ reaction }) => reaction.id === reactionId),
  );
}

export function useHasLocalReaction(songId: string): boolean {
  return useReactionQueueStore(({ queue }) =>
    queue.some((item) => item.song.id === songId && item.operation === 'create' && isPending(item)),
  );
}

export function getSyncState(item: QueuedReaction | undefined): SyncState {
  if (!item) return 'synced';
  return isPending(item) ? 'local' : 'refused';
}

export function isPending({ refusal }: QueuedReaction): boolean {
  return refusal === null;
}

export function isRemoval({ operation }: QueuedReaction): boolean {
  return operation === 'delete' || operation === 'cancel';
}

export function findQueuedReaction(reactionId: string): QueuedReaction | undefined {
  return useReactionQueueStore.getState().queue.find(({ reaction }) => reaction.id === reactionId);
}

/** Returns `baseline` with the operation counted, if that belongs to its song. */
export function applyOperation(
  baseline: AlbumItem,
  { operation, reaction }: QueuedReaction,
): AlbumItem {
  const { song, reactionCounts } = baseline;
  if (song.id !== reaction.songId) return baseline;
  const count = Math.max(0, reactionCounts[reaction.type] + COUNT_DELTAS[operation]);
  return { song, reactionCounts: { ...reactionCounts, [reaction.type]: count } };
}

/** Appends `item`, or replaces the item of the same reaction in place. */
export function upsertQueuedReaction(item: QueuedReaction): void {
  const { song } = item;
  const previous = findQueuedReaction(item.reaction.id);
  useReactionQueueStore.setState(({ queue, baselines }) => ({
    queue: previous ? queue.map((other) => (other === previous ? item : other)) : [...queue, item],
    baselines: baselines.some((baseline) => baseline.song.id === song.id)
      ? baselines
      : [findAlbumItem(song.id) ?? { song, reactionCounts: ZERO_COUNTS }, ...baselines],
  }));
}

/** Counts `sentItem` into its baseline and replaces it with `nextItem`, in a single write. */
export function completeQueuedReaction(
  sentItem: QueuedReaction,
  nextItem: QueuedReaction | null,
): void {
  useReactionQueueStore.setState(({ queue, baselines }) => ({
    queue: queue.flatMap((item) =>
      item.reaction.id === sentItem.reaction.id ? (nextItem ?? []) : item,
    ),
    baselines: baselines.map((baseline) => applyOperation(baseline, sentItem)),
  }));
}

export function removeQueuedReaction(reactionId: string): void {
  useReactionQueueStore.setState(({ queue }) => ({
    queue: queue.filter(({ reaction }) => reaction.id !== reactionId),
  }));
}

/** The song's baseline, provided that none of the song's items is pending. */
export function findIdleBaseline(songId: string): AlbumItem | undefined {
  const { queue, baselines } = useReactionQueueStore.getState();
  if (queue.some((item) => item.song.id === songId && isPending(item))) return undefined;
  return baselines.find(({ song }) => song.id === songId);
}

export function removeBaseline(songId: string): void {
  useReactionQueueStore.setState(({ baselines }) => ({
    baselines: baselines.filter(({ song }) => song.id !== songId),
  }));
}

/** After the song's entry is deleted, an unsent reaction must not bring it back. */
export function cancelSongReactions(songId: string): void {
  useReactionQueueStore.setState(({ queue, baselines }) => ({
    queue: queue.map((item) =>
      item.song.id === songId ? { ...item, operation: 'cancel', refusal: null } : item,
    ),
    baselines: baselines.map((baseline) =>
      baseline.song.id === songId ? { ...baseline, reactionCounts: ZERO_COUNTS } : baseline,
    ),
  }));
}
