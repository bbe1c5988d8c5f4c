import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { isUsedByOthers } from './family-song-queries';

export interface ChangedSong {
  familyId: string;
  songId: string;
}

/**
 * Deletes the user's takes and recordings, in every family that they have been in, and the songs
 * they added. A song stays if another member has used it, or if it has reactions, which the family
 * keeps. Returns the songs that lost a take or were deleted.
 */
export async function deleteTakesAndSongsByUser(
  database: Database,
  userId: string,
): Promise<ChangedSong[]> {
  const { rows } = await sql<ChangedSong>`
    with deleted_takes as (
      delete from takes where singer_id = ${userId} returning family_id, song_id
    ), deleted_songs as (
      delete from songs
      where added_by = ${userId} and not ${isUsedByOthers(userId)}
        and not exists (select from reactions where family_id = songs.family_id and song_id = songs.id)
      returning family_id, id as song_id
    )
    select * from deleted_takes union select * from deleted_songs
  `.execute(database);
  return rows;
}
