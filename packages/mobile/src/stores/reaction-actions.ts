import {
  noteSchema,
  songSchema,
  type Author,
  type Reaction,
  type ReactionType,
  type Song,
} from '@anouta/core';
import { randomUUID } from 'expo-crypto';
import {
  findQueuedReaction,
  upsertQueuedReaction,
  useReactionQueueStore,
  type QueuedReaction,
} from './reaction-queue-store';
import { flushReactionQueue } from './reaction-sync';

// These actions work offline: each one only changes the queue.

function enqueueOperation(
  operation: QueuedReaction['operation'],
  reaction: Reaction,
  song: Song,
): void {
  // Parsing drops the fields of a song's subtypes, such as lyrics, which the queue need not store.
  upsertQueuedReaction({ operation, reaction, song: songSchema.parse(song), refusal: null });
  flushReactionQueue();
}

function isUnconfirmed({ id }: Reaction): boolean {
  return findQueuedReaction(id)?.operation === 'create';
}

export function recordReaction(
  song: Song,
  type: ReactionType,
  { id, displayName }: Author,
): Reaction {
  const reaction = {
    id: randomUUID(),
    songId: song.id,
    type,
    note: null,
    author: { id, displayName },
    at: new Date().toISOString(),
  };
  enqueueOperation('create', reaction, song);
  return reaction;
}

/** A blank `text` removes the note. Throws unless `noteSchema` accepts it. */
export function changeReactionNote(reaction: Reaction, song: Song, text: string): void {
  const note = noteSchema.parse(text) || null;
  enqueueOperation(isUnconfirmed(reaction) ? 'create' : 'update', { ...reaction, note }, song);
}

export function removeReaction(reaction: Reaction, song: Song): void {
  enqueueOperation(isUnconfirmed(reaction) ? 'cancel' : 'delete', reaction, song);
}

export function retryRefusedReaction({ operation, reaction, song }: QueuedReaction): void {
  enqueueOperation(operation, reaction, song);
}

export function retryPlanRefusals(): void {
  const { queue } = useReactionQueueStore.getState();
  queue.filter(({ refusal }) => refusal === 'plan_required').forEach(retryRefusedReaction);
}
