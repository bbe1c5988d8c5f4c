import type { Reaction } from '@anouta/core';
import { deleteReaction, patchReactionNote, postReaction } from '../services/api/album-api';
import { replaceFetchedReaction } from '../services/api/reaction-queries';
import {
  getFailureReason,
  isTransientFailure,
  type FailureReason,
} from '../services/errors/app-error';
import { logError } from '../services/errors/log-error';
import { createEmitter } from '../services/events/emitter';
import { refetchNeeded } from '../services/realtime/family-socket';
import { createSyncTask } from '../services/sync/sync-task';
import { refreshAlbumSong } from './album-sync';
import { familyDataCleared } from './persisted-store';
import {
  completeQueuedReaction,
  findQueuedReaction,
  isPending,
  isRemoval,
  upsertQueuedReaction,
  useReactionQueueStore,
  type QueuedReaction,
} from './reaction-queue-store';
import { createProvisionalPost, findPost, upsertPosts } from './talk-store';
import { applyPostChange, applyPostDeletion } from './talk-sync';

/** Fires when the server refuses an item for good. */
export const reactionRefused = createEmitter();

const queueTask = createSyncTask(sendPendingItems);

export function startReactionSync(): void {
  refetchNeeded.subscribe(queueTask.restartRun);
  familyDataCleared.subscribe(queueTask.cancelRuns);
}

export function flushReactionQueue(): void {
  queueTask.requestRun();
}

async function sendPendingItems(signal: AbortSignal): Promise<void> {
  for (;;) {
    const item = useReactionQueueStore.getState().queue.find(isPending);
    if (!item) return;
    // If the write failed, the item is sent all the same: the server is then its only copy.
    await useReactionQueueStore.waitForWrite().catch(logError);
    try {
      await (isRemoval(item) ? sendRemoval(item, signal) : sendReaction(item, signal));
    } catch (error) {
      const refusal = getFailureReason(error);
      if (!isPermanentRefusal(refusal)) throw error;
      if (findQueuedReaction(item.reaction.id) === item) upsertQueuedReaction({ ...item, refusal });
      reactionRefused.emit();
    }
    refreshAlbumSong(item.song.id);
  }
}

/** A session failure is not one: the item is sent once the user has signed in again. */
function isPermanentRefusal(reason: FailureReason): boolean {
  return !isTransientFailure(reason) && reason !== 'unauthorized' && reason !== 'session_ended';
}

async function sendRemoval(item: QueuedReaction, signal: AbortSignal): Promise<void> {
  await deleteReaction(item.reaction, signal);
  applyPostDeletion([item.reaction.id]);
  replaceFetchedReaction(item.reaction, null);
  completeQueuedReaction(item, null);
}

async function sendReaction(item: QueuedReaction, signal: AbortSignal): Promise<void> {
  const isNew = item.operation === 'create';
  const reaction = await (isNew ? postReaction : patchReactionNote)(item.reaction, signal);
  const post = findPost(reaction.id);
  if (post) applyPostChange({ ...post, reaction });
  else if (isNew) upsertPosts([createProvisionalPost(reaction, item.song)]);
  replaceFetchedReaction(reaction, reaction);
  completeQueuedReaction(item, getFollowUpItem(reaction));
}

/** What is left to send if the user changed the reaction after its request had left. */
function getFollowUpItem(savedReaction: Reaction): QueuedReaction | null {
  const item = findQueuedReaction(savedReaction.id);
  if (!item) return null;
  if (isRemoval(item)) return { ...item, operation: 'delete' };
  return item.reaction.note === savedReaction.note ? null : { ...item, operation: 'update' };
}
