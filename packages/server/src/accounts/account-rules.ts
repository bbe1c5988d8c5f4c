import type { Account } from '@anouta/core';
import { clearNotesByAuthor } from '../album/reaction-queries';
import type { ServerContext } from '../context';
import { lockFamily } from '../families/family-queries';
import { getFamily } from '../families/family-rules';
import { detachMember } from '../families/membership-rules';
import { ApiError } from '../http/api-error';
import { deleteTakesAndSongsByUser } from '../takes/account-deletion-queries';
import { deleteNonReactionPosts } from '../talk/post-queries';
import type { Caller } from './caller';
import { deleteUser, findUser, updateUser } from './user-queries';

export async function getAccount(context: ServerContext, caller: Caller): Promise<Account> {
  const user = await findUser(context.database, caller.userId);
  if (!user) throw new ApiError('session_ended', 'The account has been deleted.');
  const { familyId, role } = user;
  const family = familyId && role ? await getFamily(context, { ...caller, familyId, role }) : null;
  return { user, family };
}

export async function renameUser(
  context: ServerContext,
  caller: Caller,
  displayName: string,
): Promise<Account> {
  await updateUser(context.database, caller.userId, { displayName });
  const account = await getAccount(context, caller);
  if (account.family) context.realtime.emitToFamily(account.family.id, 'family:changed');
  return account;
}

/**
 * Deletes the user with their messages, notes, takes and recordings. Their reactions describe the
 * person rather than the user, so the family keeps them, without an author.
 */
export async function deleteAccount(context: ServerContext, { userId }: Caller): Promise<void> {
  const familyId = (await findUser(context.database, userId))?.familyId;
  const { postIds, changedSongs } = await context.database
    .transaction()
    .execute(async (transaction) => {
      if (familyId) {
        await lockFamily(transaction, familyId);
        await detachMember(transaction, familyId, userId);
      }
      const postIds = await deleteNonReactionPosts(transaction, userId, familyId);
      await clearNotesByAuthor(transaction, userId);
      const changedSongs = await deleteTakesAndSongsByUser(transaction, userId);
      await deleteUser(transaction, userId);
      return { postIds, changedSongs };
    });
  context.realtime.disconnectUser(userId);
  for (const { familyId, songId } of changedSongs) {
    context.realtime.emitToFamily(familyId, 'song:changed', { songId });
    context.realtime.emitToFamily(familyId, 'album:changed', { songId });
  }
  if (!familyId) return;
  context.realtime.emitToFamily(familyId, 'talk:deleted', { postIds });
  context.realtime.emitToFamily(familyId, 'family:changed');
}
