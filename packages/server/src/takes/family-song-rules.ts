import { randomUUID } from 'node:crypto';
import { LIMITS, uuidSchema, type CreateFamilySongRequest, type SongDetail } from '@anouta/core';
import type { Member } from '../accounts/caller';
import { deleteSongReactions } from '../album/reaction-queries';
import { getSongDetail, requireSong } from '../catalog/song-rules';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { runFamilyTransaction } from '../families/family-transaction';
import { ApiError } from '../http/api-error';
import { rejectDeletedId } from '../talk/authorship-rules';
import { hasTombstone, insertTombstones } from '../talk/tombstone-queries';
import {
  countFamilySongs,
  deleteFamilySongRow,
  findFamilySongUse,
  insertFamilySong,
  type FamilySongUse,
} from './family-song-queries';

/** A repeated request returns the stored song. */
export async function addFamilySong(
  context: ServerContext,
  member: Member,
  { id = randomUUID(), title, artist, year }: CreateFamilySongRequest,
): Promise<SongDetail> {
  const { familyId, userId } = member;
  const song = await runFamilyTransaction(context.database, member, async (transaction) => {
    if (await findFamilySongUse(transaction, member, id))
      return getSongDetail(transaction, member, id);
    await rejectDeletedId(transaction, familyId, id);
    if ((await countFamilySongs(transaction, familyId)) >= LIMITS.maxSongsPerFamily) {
      throw new ApiError(
        'family_song_limit_reached',
        `A family adds at most ${LIMITS.maxSongsPerFamily} songs.`,
      );
    }
    await insertFamilySong(transaction, { id, familyId, addedBy: userId, title, artist, year });
    return getSongDetail(transaction, member, id);
  });
  context.realtime.emitToFamily(familyId, 'song:changed', { songId: id });
  return song;
}

/** Deletes the song with all that the family has recorded about it. A repeated request succeeds. */
export async function deleteFamilySong(
  context: ServerContext,
  member: Member,
  songId: string,
): Promise<void> {
  const { familyId } = member;
  const postIds = await runFamilyTransaction(context.database, member, async (transaction) => {
    const use = await findFamilySongUse(transaction, member, songId);
    if (!use && (await isDeletedSong(transaction, familyId, songId))) return [];
    await requireSong(transaction, member, songId);
    requireRightToDelete(member, use);
    const reactionIds = await deleteSongReactions(transaction, familyId, songId);
    await insertTombstones(transaction, familyId, [songId, ...reactionIds], context.getNow());
    await deleteFamilySongRow(transaction, familyId, songId);
    return reactionIds;
  });
  if (postIds.length > 0) context.realtime.emitToFamily(familyId, 'talk:deleted', { postIds });
  context.realtime.emitToFamily(familyId, 'album:changed', { songId });
  context.realtime.emitToFamily(familyId, 'song:changed', { songId });
}

function requireRightToDelete(member: Member, use: FamilySongUse | undefined): void {
  if (!use) throw new ApiError('forbidden', 'A song of the catalog cannot be deleted.');
  if (member.role === 'owner') return;
  if (use.addedBy !== member.userId || use.isUsedByOthers) {
    throw new ApiError(
      'forbidden',
      'Only the owner can delete a song that another member has added or used.',
    );
  }
}

async function isDeletedSong(
  database: Database,
  familyId: string,
  songId: string,
): Promise<boolean> {
  return uuidSchema.safeParse(songId).success && hasTombstone(database, familyId, songId);
}
