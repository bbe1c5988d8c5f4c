import type { Family, UpdatePersonRequest } from '@anouta/core';
import type { Member } from '../accounts/caller';
import type { ServerContext } from '../context';
import { getEntitlement } from '../plans/entitlement-rules';
import { getFamilyRow, getPerson, updateInvitation, updatePersonProfile } from './family-queries';
import { runFamilyTransaction } from './family-transaction';
import { generateInvitation } from './invite-code';
import { listMembers } from './membership-queries';

export async function getFamily(context: ServerContext, member: Member): Promise<Family> {
  const { database } = context;
  const [family, person, members, entitlement] = await Promise.all([
    getFamilyRow(database, member.familyId),
    getPerson(database, member.familyId),
    listMembers(database, member.familyId),
    getEntitlement(database, member, context.getNow()),
  ]);
  const inviteCode = family.inviteCodeExpiresAt > context.getNow() ? family.inviteCode : null;
  return { id: family.id, inviteCode, person, members, entitlement };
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
    await updateInvitation(
      transaction,
      member.familyId,
      await generateInvitation(transaction, context.getNow()),
    );
  });
  context.realtime.emitToFamily(member.familyId, 'family:changed');
  return getFamily(context, member);
}
