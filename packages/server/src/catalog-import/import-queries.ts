import type { Score } from '@anouta/melody';
import { type Insertable, sql } from 'kysely';
import type { CatalogTables } from '../catalog/tables';
import type { Database } from '../database/connection';
import type { SongColumns, SongRecord } from './song-records';

export type NewSong = Insertable<CatalogTables['songs']>;

/** Bounds the parameters of an insert, and the scores that are in memory at once. */
const BATCH_SIZE = 1000;

export function listCatalogSongs(database: Database): Promise<SongRecord[]> {
  return database.selectFrom('songs').selectAll().where('familyId', 'is', null).execute();
}

export async function isFamilySongId(database: Database, id: string): Promise<boolean> {
  const song = await database
    .selectFrom('songs')
    .select('familyId')
    .where('id', '=', id)
    .executeTakeFirst();
  return Boolean(song?.familyId);
}

export async function* iterateScores(
  database: Database,
  melodyIds: string[],
): AsyncGenerator<{ id: string; score: Score }> {
  for (const ids of splitIntoBatches(melodyIds)) {
    yield* await database
      .selectFrom('melodies')
      .select(['id', 'score'])
      .where('id', 'in', ids)
      .execute();
  }
}

export async function insertMelody(
  transaction: Database,
  id: string,
  scoreJson: string,
): Promise<void> {
  await transaction
    .insertInto('melodies')
    .values({ id, score: scoreJson })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function insertSongs(transaction: Database, songs: NewSong[]): Promise<void> {
  for (const batch of splitIntoBatches(songs))
    await transaction.insertInto('songs').values(batch).execute();
}

export async function updateSongColumns(
  transaction: Database,
  id: string,
  columns: SongColumns,
): Promise<void> {
  await transaction.updateTable('songs').set(columns).where('id', '=', id).execute();
}

export async function deleteUnusedMelodies(transaction: Database): Promise<void> {
  await sql`
    delete from melodies
    where not is_built_in and not exists (select from songs where melody_id = melodies.id)
  `.execute(transaction);
}

/** After a bulk load, stale statistics would give slow plans until autovacuum next runs. */
export async function analyzeCatalogTables(transaction: Database): Promise<void> {
  await sql`analyze songs, melodies (id, is_built_in), media (id)`.execute(transaction);
}

export async function createSavepoint(transaction: Database): Promise<void> {
  await sql`savepoint before_import`.execute(transaction);
}

export async function rollBackToSavepoint(transaction: Database): Promise<void> {
  await sql`rollback to savepoint before_import`.execute(transaction);
}

function* splitIntoBatches<Item>(items: Item[]): Generator<Item[]> {
  for (let offset = 0; offset < items.length; offset += BATCH_SIZE)
    yield items.slice(offset, offset + BATCH_SIZE);
}
