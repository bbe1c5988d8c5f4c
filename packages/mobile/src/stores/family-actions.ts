import type { UpdatePersonRequest } from '@anouta/core';
import {
  deleteMember,
  patchDisplayName,
  postInviteCode,
  updatePerson,
} from '../services/api/accounts-api';
import { getFailureReason } from '../services/errors/app-error';
import { updateFamily } from './account-store';
import { refreshAccount } from './session-store';

export async function saveProfile(changes: UpdatePersonRequest): Promise<void> {
  updateFamily(await updatePerson(changes));
}

export async function saveDisplayName(displayName: string): Promise<void> {
  await patchDisplayName(displayName);
  await refreshAccount();
}

export async function renewInviteCode(): Promise<void> {
  updateFamily(await postInviteCode());
}

/** The server also renews the invite code. Only the owner may remove a member. */
export async function removeMember(userId: string): Promise<void> {
  try {
    await deleteMember(userId);
  } catch (error) {
    // `not_found` means that the member has left, or that an earlier response was lost.
    if (getFailureReason(error) !== 'not_found') throw error;
  }
  await refreshAccount();
}
