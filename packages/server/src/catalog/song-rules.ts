import type { Song, SongDetail } from '@anouta/core';
import type { Member } from '../accounts/caller';
import { listHiddenSongIds } from '../album/hidden-song-queries';
import type { Database } from '../database/connection';
import { ApiError } from '../http/api-error';
import { findSongs, getSongCredits } from './song-queries';

/** Another family's song gives the same 404 as an unknown id. */
export async function requireSong(
  database: Database,
  member: Member,
  songId: string,
): Promise<Song> {
  const song = (await findSongs(database, member, [songId])).get(songId);
  if (!song) throw new ApiError('song_not_found', `No song has the id "${songId}".`);
  return song;
}

export async function getSongDetail(
  database: Database,
  member: Member,
  songId: string,
): Promise<SongDetail> {
  const song = await requireSong(database, member, songId);
  const credits = await getSongCredits(database, songId);
  const hiddenSongIds = await listHiddenSongIds(database, member.familyId);
  return { ...song, ...credits, isHidden: hiddenSongIds.includes(songId) };
}
