import type { CreateFamilyRequest, JoinFamilyRequest, TextScale } from '@anouta/core';
import { createFamily, joinFamily, updatePerson } from '../services/api/accounts-api';
import { getFailureReason } from '../services/errors/app-error';
import { logError } from '../services/errors/log-error';
import { getTimeZone } from '../services/locale/time-zone';
import { getAccount, updateFamily } from './account-store';
import { setTextScale } from './preferences-store';
import { finishSetup, refreshAccount } from './session-store';

type FamilyRequest = Omit<CreateFamilyRequest, 'timeZone'> | JoinFamilyRequest;

/** Joins the family that `request.code` names, or else creates one. */
export async function enterFamily(request: FamilyRequest): Promise<void> {
  try {
    if ('code' in request) setTextScale((await joinFamily(request)).person.textScale);
    else await createFamily({ ...request, timeZone: getTimeZone() });
  } catch (error) {
    // `already_in_family` means that an earlier attempt succeeded and its response was lost.
    if (getFailureReason(error) !== 'already_in_family') throw error;
  }
  await refreshAccount();
}

/** Leaves Setup. The owner's `textScale` becomes the size that new members start with. */
export function confirmTextScale(textScale: TextScale): void {
  const account = getAccount();
  if (account?.user.role === 'owner' && account.family?.person.textScale !== textScale) {
    updatePerson({ textScale }).then(updateFamily).catch(logError);
  }
  finishSetup();
}
