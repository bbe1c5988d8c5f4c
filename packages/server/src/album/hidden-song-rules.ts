import type { SongList } from '@anouta/core';
import type { Member } from '../accounts/caller';
import { findSongs } from '../catalog/song-queries';
import { requireSong } from '../catalog/song-rules';
import type { ServerContext } from '../context';
import { runFamilyTransaction } from '../families/family-transaction';
import { deleteHiddenSong, insertHiddenSong, listHiddenSongIds } from './hidden-song-queries';

export async function listHiddenSongs(
  { database }: ServerContext,
  member: Member,
): Promise<SongList> {
  const songIds = await listHiddenSongIds(database, member.familyId);
  const songs = await findSongs(database, member, songIds);
  return { songs: songIds.flatMap((songId) => songs.get(songId) ?? []) };
}

export async function setSongHidden(
  context: ServerContext,
  member: Member,
  songId: string,
  isHidden: boolean,
): Promise<void> {
  await runFamilyTransaction(context.database, member, async (transaction) => {
    await requireSong(transaction, member, songId);
    if (isHidden) await insertHiddenSong(transaction, member.familyId, songId);
    else await deleteHiddenSong(transaction, member.familyId, songId);
  });
  context.realtime.emitToFamily(member.familyId, 'song:changed', { songId });
}
