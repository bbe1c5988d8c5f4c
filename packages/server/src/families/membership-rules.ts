import {
  getMonthStart,
  LIMITS,
  type CreateFamilyRequest,
  type Family,
  type JoinFamilyRequest,
} from '@anouta/core';
import type { Caller, Member } from '../accounts/caller';
import { updateUser } from '../accounts/user-queries';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { ApiError } from '../http/api-error';
import { consumeLimits, refundLimits } from '../http/rate-limiter';
import { insertPost } from '../talk/post-queries';
import {
  deleteFamily,
  findFamilyByInviteCode,
  insertFamily,
  lockFamily,
  updateInvitation,
} from './family-queries';
import { getFamily } from './family-rules';
import { runFamilyTransaction } from './family-transaction';
import { generateInvitation } from './invite-code';
import {
  deleteMembership,
  findRole,
  insertMembership,
  listMembers,
  promoteToOwner,
} from './membership-queries';

export async function createFamily(
  context: ServerContext,
  caller: Caller,
  { person, timeZone, displayName }: CreateFamilyRequest,
): Promise<Family> {
  const owner = await context.database.transaction().execute(async (transaction) => {
    const invitation = await generateInvitation(transaction, context.getNow());
    const quotaMonth = getMonthStart(context.getNow(), timeZone);
    const familyId = await insertFamily(
      transaction,
      { ...invitation, timeZone, quotaMonth },
      person,
    );
    const member: Member = { ...caller, familyId, role: 'owner' };
    await attachMember(transaction, member, displayName);
    return member;
  });
  return getFamily(context, owner);
}

export async function joinFamily(
  context: ServerContext,
  caller: Caller,
  { code, displayName }: JoinFamilyRequest,
  clientIp: string,
): Promise<Family> {
  const familyId = await resolveInviteCode(context, code, caller.userId, clientIp);
  const member: Member = { ...caller, familyId, role: 'member' };
  const post = await context.database.transaction().execute(async (transaction) => {
    await lockFamily(transaction, familyId);
    const members = await listMembers(transaction, familyId);
    const isRepeatedRequest = members.some(({ id }) => id === member.userId);
    if (isRepeatedRequest) return undefined;
    if (members.length >= LIMITS.maxFamilyMembers) {
      throw new ApiError('family_full', `A family has at most ${LIMITS.maxFamilyMembers} members.`);
    }
    await attachMember(transaction, member, displayName);
    return insertPost(transaction, {
      familyId,
      authorId: member.userId,
      kind: 'member_joined',
      createdAt: context.getNow(),
    });
  });
  if (post) context.realtime.emitToFamily(familyId, 'talk:posted', post);
  context.realtime.emitToFamily(familyId, 'family:changed');
  return getFamily(context, member);
}

/** A member may remove themself, and the owner anyone. */
export async function removeMember(
  context: ServerContext,
  member: Member,
  userId: string,
): Promise<void> {
  const { familyId } = member;
  const isLeaving = userId === member.userId;
  if (!isLeaving && member.role !== 'owner')
    throw new ApiError('forbidden', 'Only the owner can remove another member.');
  await runFamilyTransaction(context.database, member, async (transaction) => {
    if (!(await findRole(transaction, familyId, userId))) {
      throw new ApiError('not_found', `The family has no member with the id ${userId}.`);
    }
    await detachMember(transaction, familyId, userId);
    // A removed member knows the invite code, and could otherwise join again.
    if (!isLeaving)
      await updateInvitation(
        transaction,
        familyId,
        await generateInvitation(transaction, context.getNow()),
      );
  });
  context.realtime.disconnectUser(userId);
  context.realtime.emitToFamily(familyId, 'family:changed');
}

/**
 * Ownership passes to the earliest remaining member, and a family with none is deleted.
 * The caller holds the family's lock.
 */
export async function detachMember(
  transaction: Database,
  familyId: string,
  userId: string,
): Promise<void> {
  await deleteMembership(transaction, familyId, userId);
  const members = await listMembers(transaction, familyId);
  if (members.length === 0) await deleteFamily(transaction, familyId);
  else if (!members.some(({ role }) => role === 'owner'))
    await promoteToOwner(transaction, members[0].id);
}

async function attachMember(
  transaction: Database,
  { familyId, userId, role }: Member,
  displayName: string | undefined,
): Promise<void> {
  if (!(await insertMembership(transaction, familyId, userId, role))) {
    throw new ApiError('already_in_family', 'The user already belongs to a family.');
  }
  if (displayName) await updateUser(transaction, userId, { displayName });
}

/** Only wrong codes count against the limits. Points are taken first, to cover parallel guesses. */
async function resolveInviteCode(
  { database, rateLimiter, getNow }: ServerContext,
  code: string,
  userId: string,
  clientIp: string,
): Promise<string> {
  const limits = {
    inviteFailuresPerUser: userId,
    inviteFailuresPerIp: clientIp,
    dailyInviteFailuresPerIp: clientIp,
  };
  await consumeLimits(rateLimiter, limits);
  const family = await findFamilyByInviteCode(database, code);
  if (!family || family.inviteCodeExpiresAt <= getNow()) {
    throw new ApiError('invite_code_not_found', 'code is unknown or has expired.');
  }
  await refundLimits(rateLimiter, limits);
  return family.id;
}
