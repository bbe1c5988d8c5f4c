import type { Database } from '../database/connection';

/** The songs marked "Don't suggest this song", latest first. */
export async function listHiddenSongIds(database: Database, familyId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('hiddenSongs')
    .select('songId')
    .where('familyId', '=', familyId)
    .orderBy('hiddenAt', 'desc')
    .execute();
  return rows.map(({ songId }) => songId);
}

export async function insertHiddenSong(
  database: Database,
  familyId: string,
  songId: string,
): Promise<void> {
  await database
    .insertInto('hiddenSongs')
    .values({ familyId, songId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteHiddenSong(
  database: Database,
  familyId: string,
  songId: string,
): Promise<void> {
  await database
    .deleteFrom('hiddenSongs')
    .where('familyId', '=', familyId)
    .where('songId', '=', songId)
    .execute();
}
