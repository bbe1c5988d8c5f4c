import type { Account, SessionTokens, User } from '@anouta/core';
import { create } from 'zustand';
import {
  deleteMember,
  deleteUser,
  fetchAccount,
  fetchAccountWithToken,
  revokeSession,
} from '../services/api/accounts-api';
import {
  deleteTokens,
  loadTokens,
  saveTokens,
  sessionEnded,
} from '../services/auth/session-tokens';
import { getFailureReason, type FailureReason } from '../services/errors/app-error';
import { logError } from '../services/errors/log-error';
import { getAccount, setAccount, useAccountStore } from './account-store';
import { familyDataCleared } from './persisted-store';

/**
 * Invariants:
 * - In `setup` the account store has an account, and in `active` that account has a family.
 * - Only sign-out, the server or an empty token store leads to `signed_out`. A network failure or
 *   an unreadable token store never does.
 * - `unavailable` means that the account could not be fetched and none is cached.
 * - An expired session keeps its cached data, so unsent work survives signing in again.
 */
export type Session =
  | { status: 'starting' }
  | { status: 'signed_out'; hasExpired: boolean }
  | { status: 'unavailable'; reason: FailureReason }
  | { status: 'setup' }
  | { status: 'active' };

export const useSessionStore = create<Session>(() => ({ status: 'starting' }));

let latestRequestId = 0;
let appliedRequestId = 0;

function getStatus(): Session['status'] {
  return useSessionStore.getState().status;
}

function setSession(session: Session): void {
  useSessionStore.setState(session, true);
}

sessionEnded.subscribe(() => {
  if (getStatus() !== 'signed_out') setSession({ status: 'signed_out', hasExpired: true });
});

function applyAccount(account: Account): void {
  setAccount(account);
  // Setup has one more step after the family exists, so only finishSetup leaves it.
  const isInSetup = account.family === null || getStatus() === 'setup';
  setSession({ status: isInSetup ? 'setup' : 'active' });
}

/** Fetches the account. A response that is overtaken by a later request's is dropped. */
export async function refreshAccount(): Promise<void> {
  const requestId = ++latestRequestId;
  const account = await fetchAccount();
  if (requestId < appliedRequestId) return;
  appliedRequestId = requestId;
  applyAccount(account);
}

/** Fetches the account when there is none to show meanwhile. A failure leads to `unavailable`. */
export async function loadAccount(): Promise<void> {
  try {
    await refreshAccount();
  } catch (error) {
    logError(error);
    const reason = getFailureReason(error);
    const isSessionGone = reason === 'session_ended' || reason === 'cancelled';
    if (!isSessionGone) setSession({ status: 'unavailable', reason });
  }
}

async function isTokenStoreEmpty(): Promise<boolean> {
  try {
    return (await loadTokens()) === null;
  } catch (error) {
    logError(error);
    return false;
  }
}

/** Leaves `starting`. With a cached account it does not wait for the network. */
export async function restoreSession(): Promise<void> {
  if (await isTokenStoreEmpty()) return setSession({ status: 'signed_out', hasExpired: false });
  const cachedAccount = getAccount();
  if (!cachedAccount) return loadAccount();
  applyAccount(cachedAccount);
  refreshAccount().catch(logError);
}

/** The account is stored before the tokens, so they never sit beside another user's cache. */
export async function openSession(tokens: SessionTokens): Promise<void> {
  const account = await fetchAccountWithToken(tokens.accessToken);
  setAccount(account);
  await saveTokens(tokens);
  applyAccount(account);
}

export function finishSetup(): void {
  if (getStatus() === 'setup' && getAccount()?.family) setSession({ status: 'active' });
}

/** Leads to Setup. The server deletes the family if `user` was its last member. */
export async function leaveFamily(user: User): Promise<void> {
  await deleteMember(user.id);
  // An account request that is still in flight could bring the family back.
  appliedRequestId = ++latestRequestId;
  applyAccount({ user: { ...user, familyId: null, role: null }, family: null });
  useAccountStore.setState({ wasRemoved: false });
}

/** Removes the session and all family data from the device, without telling the server. */
export async function clearSession(): Promise<void> {
  await deleteTokens();
  setSession({ status: 'signed_out', hasExpired: false });
  familyDataCleared.emit();
}

/** Works offline too: the server's copy of the session then expires by itself. */
export async function signOut(): Promise<void> {
  await revokeSession().catch(logError);
  await clearSession();
}

export async function deleteAccount(): Promise<void> {
  try {
    await deleteUser();
  } catch (error) {
    // The deletion ends the session, and another request can find that out first.
    if (getStatus() === 'signed_out') familyDataCleared.emit();
    throw error;
  }
  await clearSession();
}
