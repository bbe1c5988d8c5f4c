import { LIMITS, type TalkPost } from '@anouta/core';
import { fetchPersonMessages } from '../services/api/person-mode-api';
import { refetchNeeded, subscribeToFamilyEvent } from '../services/realtime/family-socket';
import { createSyncTask } from '../services/sync/sync-task';
import { createPersistedStore, familyDataCleared } from './persisted-store';

interface PersonMessagesState {
  /** The latest messages that are marked for person mode, newest first. */
  messages: TalkPost[];
  /** The `sequence` of the newest message that this device has shown. */
  lastReadSequence: number;
}

export const usePersonMessagesStore = createPersistedStore<PersonMessagesState>({
  name: 'person-messages',
  version: 1,
  scope: 'family',
  initialState: { messages: [], lastReadSequence: 0 },
});

const messagesTask = createSyncTask(async (signal) => {
  const { posts } = await fetchPersonMessages(signal);
  usePersonMessagesStore.setState({ messages: posts });
});

/** Runs outside person mode too, so that the messages are there if the mode starts offline. */
export function startPersonMessagesSync(): void {
  refetchNeeded.subscribe(messagesTask.restartRun);
  familyDataCleared.subscribe(messagesTask.cancelRuns);
  subscribeToFamilyEvent('talk:posted', (post) => {
    if (post.forPersonMode) applyLiveChange([post, ...listMessagesExcept([post.id])]);
  });
  subscribeToFamilyEvent('talk:deleted', ({ postIds }) =>
    applyLiveChange(listMessagesExcept(postIds)),
  );
}

function listMessagesExcept(postIds: string[]): TalkPost[] {
  return usePersonMessagesStore.getState().messages.filter(({ id }) => !postIds.includes(id));
}

function applyLiveChange(messages: TalkPost[]): void {
  usePersonMessagesStore.setState({ messages: messages.slice(0, LIMITS.maxPageSize) });
  // A response that is in flight predates the change, and would undo it.
  messagesTask.restartRun();
}

export function markMessageRead(sequence: number): void {
  if (sequence > usePersonMessagesStore.getState().lastReadSequence) {
    usePersonMessagesStore.setState({ lastReadSequence: sequence });
  }
}

export function useHasUnreadMessage(): boolean {
  return usePersonMessagesStore(({ messages, lastReadSequence }) =>
    messages.some(({ sequence }) => sequence > lastReadSequence),
  );
}
