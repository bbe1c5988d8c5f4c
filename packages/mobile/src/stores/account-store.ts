import {
  getMonthStart,
  type Account,
  type Entitlement,
  type Family,
  type User,
} from '@anouta/core';
import { getTimeZone } from '../services/locale/time-zone';
import { createPersistedStore, familyDataCleared } from './persisted-store';

/** The last account that the server sent. It identifies the owner of all cached family data. */
export const useAccountStore = createPersistedStore<{ account: Account | null }>({
  name: 'account',
  version: 1,
  scope: 'family',
  initialState: { account: null },
});

export function getAccount(): Account | null {
  return useAccountStore.getState().account;
}

/** Stores `account`, first clearing any data that belongs to another user or family. */
export function setAccount(account: Account): void {
  const previous = getAccount();
  const hasSameOwner =
    previous?.user.id === account.user.id && previous.family?.id === account.family?.id;
  if (!hasSameOwner) familyDataCleared.emit();
  useAccountStore.setState({ account });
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

/** An entitlement cached in an earlier month is not exhausted: the server decides. */
export function isQuotaExhausted({ searchesLeft, periodStart }: Entitlement): boolean {
  return searchesLeft === 0 && periodStart >= getMonthStart(new Date(), getTimeZone());
}
