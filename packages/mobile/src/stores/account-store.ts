import { type Account, type Entitlement, type Family, type User } from '@anouta/core';
import { createPersistedStore, familyDataCleared } from './persisted-store';

interface AccountState {
  /** The last account that the server sent. It identifies the owner of all cached family data. */
  account: Account | null;
  /** True from a removal that this device did not request until the user has a family again. */
  wasRemoved: boolean;
}

export const useAccountStore = createPersistedStore<AccountState>({
  name: 'account',
  version: 1,
  scope: 'family',
  initialState: { account: null, wasRemoved: false },
});

export function getAccount(): Account | null {
  return useAccountStore.getState().account;
}

/** Stores `account`, first clearing any data that belongs to another user or family. */
export function setAccount(account: Account): void {
  const previous = getAccount();
  const isSameUser = previous?.user.id === account.user.id;
  if (isSameUser && previous.family?.id === account.family?.id) {
    useAccountStore.setState({ account });
    return;
  }
  familyDataCleared.emit();
  useAccountStore.setState({ account, wasRemoved: isSameUser && account.family === null });
}

/** Merges a server response into the current family. Does nothing without one. */
export function updateFamily(changes: Partial<Family>): void {
  const account = getAccount();
  if (account?.family) setAccount({ ...account, family: { ...account.family, ...changes } });
}

/** For screens behind sign-in. */
export function useUser(): User {
  const user = useAccountStore(({ account }) => account?.user);
  if (!user) throw new Error('useUser requires a signed-in session.');
  return user;
}

/** For screens behind Setup. Person mode can outlive the family, and reads the store instead. */
export function useFamily(): Family {
  const family = useAccountStore(({ account }) => account?.family);
  if (!family) throw new Error('useFamily requires an account with a family.');
  return family;
}

/** Whether the family of `account` has a trial or Premium. */
export function hasPlan(account: Account | null): boolean {
  return (account?.family?.entitlement.plan ?? 'free') !== 'free';
}

export function useHasPlan(): boolean {
  return useAccountStore(({ account }) => hasPlan(account));
}

/** An entitlement cached in an earlier month is not exhausted: the server decides. */
export function isQuotaExhausted({ searchesLeft, periodStart }: Entitlement): boolean {
  // Not `getMonthStart`: on iOS, Hermes only approximates `formatToParts` and rejects some zones.
  const now = new Date();
  const monthStart = Date.UTC(now.getFullYear(), now.getMonth());
  return searchesLeft === 0 && Date.parse(periodStart) >= monthStart;
}
