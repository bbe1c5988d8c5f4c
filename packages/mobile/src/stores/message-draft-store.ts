import { randomUUID } from 'expo-crypto';
import { postMessage } from '../services/api/talk-api';
import { logError } from '../services/errors/log-error';
import { createPersistedStore } from './persisted-store';
import { findPost, useTalkStore } from './talk-store';
import { applyPostChange } from './talk-sync';

interface MessageDraft {
  /** Set by the first attempt to send and cleared by an edit, so a retry posts the message once. */
  id: string | null;
  text: string;
  forPersonMode: boolean;
}

const EMPTY_DRAFT: MessageDraft = { id: null, text: '', forPersonMode: false };

export const useMessageDraftStore = createPersistedStore({
  name: 'message-draft',
  version: 1,
  scope: 'family',
  initialState: EMPTY_DRAFT,
});

// The post can arrive by socket or by refetch although the request's response was lost.
useTalkStore.subscribe(() => {
  const { id } = useMessageDraftStore.getState();
  if (id !== null && findPost(id)) useMessageDraftStore.setState(EMPTY_DRAFT);
});

export function editDraft(changes: Partial<Omit<MessageDraft, 'id'>>): void {
  useMessageDraftStore.setState({ ...changes, id: null });
}

/** The draft stays until its post is in the feed. */
export async function sendDraft(): Promise<void> {
  const draft = useMessageDraftStore.getState();
  const id = draft.id ?? randomUUID();
  useMessageDraftStore.setState({ id });
  await useMessageDraftStore.waitForWrite().catch(logError);
  applyPostChange(await postMessage({ ...draft, id }));
}
