import type { ReactNode } from 'react';
import { useUser } from '../../stores/account-store';
import { deleteAccount, leaveFamily } from '../../stores/session-store';
import { DeparturePage } from './departure-page';

export function LeaveFamilyScreen(): ReactNode {
  const user = useUser();
  return <DeparturePage kind="leave" onConfirm={() => leaveFamily(user)} />;
}

export function DeleteAccountScreen(): ReactNode {
  return <DeparturePage kind="deleteAccount" onConfirm={deleteAccount} />;
}
