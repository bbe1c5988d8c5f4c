import { closeFamilySocket, openFamilySocket } from '../services/realtime/family-socket';
import { getAccount, useAccountStore } from './account-store';
import { useSessionStore } from './session-store';

let connectedFamilyId: string | undefined;

/** Keeps a socket open for as long as the session is active, in person mode too. */
export function startFamilyConnection(): void {
  useSessionStore.subscribe(updateConnection);
  useAccountStore.subscribe(updateConnection);
}

/** Reconnects without waiting for a timeout or a backoff. Does nothing without a session. */
export function renewFamilyConnection(): void {
  if (connectedFamilyId) openFamilySocket();
}

function updateConnection(): void {
  const isActive = useSessionStore.getState().status === 'active';
  const familyId = isActive ? getAccount()?.family?.id : undefined;
  if (familyId === connectedFamilyId) return;
  connectedFamilyId = familyId;
  if (familyId) openFamilySocket();
  else closeFamilySocket();
}
