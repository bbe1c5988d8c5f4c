import type { Family, UpdatePersonRequest } from '@anouta/core';
import type { Member } from '../accounts/caller';
import type { ServerContext } from '../context';
import { getEntitlement } from '../plans/entitlement-rules';
import { getFamilyRow, getPerson, updateInviteCode, updatePersonProfile } from './family-queries';
import { runFamilyTransaction } from './family-transaction';
import { generateUnusedInviteCode } from './invite-code';
import { listMembers } from './membership-queries';

export async function getFamily(context: ServerContext, member: Member): Promise<Family> {
  const { database } = context;
  const [{ id, inviteCode }, person, members, entitlement] = await Promise.all([
    getFamilyRow(database, member.familyId),
    getPerson(database, member.familyId),
    listMembers(database, member.familyId),
    getEntitlement(database, member, context.getNow()),
  ]);
  return { id, inviteCode, person, members, entitlement };
}

export async function updatePerson(
  context: ServerContext,
  member: Member,
  changes: UpdatePersonRequest,
): Promise<Family> {
  await runFamilyTransaction(context.database, member, (transaction) =>
    updatePersonProfile(transaction, member.familyId, changes),
  );
  context.realtime.emitToFamily(member.familyId, 'family:changed');
  return getFamily(context, member);
}

export async function renewInviteCode(context: ServerContext, member: Member): Promise<Family> {
  await runFamilyTransaction(context.database, member, async (transaction) => {
    await updateInviteCode(
      transaction,
      member.familyId,
      await generateUnusedInviteCode(transaction),
    );
  });
  context.realtime.emitToFamily(member.familyId, 'family:changed');
  return getFamily(context, member);
}
