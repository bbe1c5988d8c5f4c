import type { AlbumEntry } from '@anouta/core';
import type { Member } from '../accounts/caller';
import { requireSong } from '../catalog/song-rules';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { runFamilyTransaction } from '../families/family-transaction';
import { ApiError } from '../http/api-error';
import { requirePlan } from '../plans/entitlement-rules';
import { insertTombstones } from '../talk/tombstone-queries';
import { deleteEntryRow, findEntry, upsertEntry } from './entry-queries';
import { deleteSongReactions } from './reaction-queries';

export async function requireEntry(
  database: Database,
  member: Member,
  songId: string,
): Promise<AlbumEntry> {
  const entry = await findEntry(database, member, songId);
  if (!entry) throw new ApiError('not_found', `The album has no entry for the song "${songId}".`);
  return entry;
}

export async function saveToAlbum(
  context: ServerContext,
  member: Member,
  songId: string,
): Promise<AlbumEntry> {
  const entry = await runFamilyTransaction(context.database, member, async (transaction) => {
    const existing = await findEntry(transaction, member, songId);
    if (existing) return existing;
    await requireSong(transaction, member, songId);
    await requirePlan(transaction, member, context.getNow());
    await upsertEntry(transaction, member, songId, context.getNow());
    return requireEntry(transaction, member, songId);
  });
  context.realtime.emitToFamily(member.familyId, 'album:changed', { songId });
  return entry;
}

export async function deleteEntry(
  context: ServerContext,
  member: Member,
  songId: string,
): Promise<void> {
  if (member.role !== 'owner')
    throw new ApiError('forbidden', 'Only the owner can delete an album entry.');
  const { familyId } = member;
  const postIds = await runFamilyTransaction(context.database, member, async (transaction) => {
    await requireSong(transaction, member, songId);
    const reactionIds = await deleteSongReactions(transaction, familyId, songId);
    await insertTombstones(transaction, familyId, reactionIds, context.getNow());
    await deleteEntryRow(transaction, familyId, songId);
    return reactionIds;
  });
  context.realtime.emitToFamily(familyId, 'talk:deleted', { postIds });
  context.realtime.emitToFamily(familyId, 'album:changed', { songId });
}
