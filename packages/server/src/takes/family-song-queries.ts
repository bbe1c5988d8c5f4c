import { sql, type Insertable, type RawBuilder } from 'kysely';
import type { Member } from '../accounts/caller';
import type { CatalogTables } from '../catalog/tables';
import type { Database } from '../database/connection';

export interface FamilySongUse {
  addedBy: string | null;
  isUsedByOthers: boolean;
}

/** A condition on `songs`: someone other than the user has saved it, reacted to it or sung it. */
export function isUsedByOthers(userId: string): RawBuilder<boolean> {
  const ofThisSong = sql`family_id = songs.family_id and song_id = songs.id`;
  return sql`(
    exists (select from album_entries where ${ofThisSong} and added_by is distinct from ${userId})
    or exists (select from reactions where ${ofThisSong} and author_id is distinct from ${userId})
    or exists (select from takes where ${ofThisSong} and singer_id <> ${userId})
  )`;
}

export function findFamilySongUse(
  database: Database,
  { familyId, userId }: Member,
  songId: string,
): Promise<FamilySongUse | undefined> {
  return database
    .selectFrom('songs')
    .select(['addedBy', isUsedByOthers(userId).as('isUsedByOthers')])
    .where('id', '=', songId)
    .where('familyId', '=', familyId)
    .executeTakeFirst();
}

export async function countFamilySongs(database: Database, familyId: string): Promise<number> {
  const { songCount } = await database
    .selectFrom('songs')
    .select(({ fn }) => fn.countAll().as('songCount'))
    .where('familyId', '=', familyId)
    .executeTakeFirstOrThrow();
  return Number(songCount);
}

export async function insertFamilySong(
  database: Database,
  song: Insertable<CatalogTables['songs']>,
): Promise<void> {
  await database.insertInto('songs').values(song).execute();
}

/** Its takes, album entry, cards and hidden mark go with it. */
export async function deleteFamilySongRow(
  database: Database,
  familyId: string,
  songId: string,
): Promise<void> {
  await database
    .deleteFrom('songs')
    .where('id', '=', songId)
    .where('familyId', '=', familyId)
    .execute();
}
