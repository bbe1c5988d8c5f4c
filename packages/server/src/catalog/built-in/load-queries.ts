import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { BuiltInSong, BuiltInTune } from './read-catalog';

/** Keeps a statement below PostgreSQL's limit of 65,535 parameters. */
const ROWS_PER_INSERT = 1000;
const DEATH_YEAR = /\s*\(d\. \d+\)/g;

export async function upsertBuiltInMelodies(
  transaction: Database,
  tunes: BuiltInTune[],
): Promise<void> {
  const rows = tunes.map(({ id, score, composerCredit }) => ({
    id,
    score: JSON.stringify(score),
    composer: composerCredit.replace(DEATH_YEAR, ''),
    isBuiltIn: true,
  }));
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_INSERT) {
    await transaction
      .insertInto('melodies')
      .values(rows.slice(offset, offset + ROWS_PER_INSERT))
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet((eb) => ({
          score: eb.ref('excluded.score'),
          composer: eb.ref('excluded.composer'),
        })),
      )
      .execute();
  }
}

/** An existing song keeps the value of each column that an import has set. */
export async function upsertBuiltInSongs(
  transaction: Database,
  songs: BuiltInSong[],
): Promise<void> {
  const rows = songs.map((song) => ({
    ...song,
    lyrics: JSON.stringify(song.lyrics),
    isBuiltIn: true,
    isRetired: false,
  }));
  const updates = Object.keys(rows[0] ?? {}).map((column) => [
    column,
    sql`case when ${column} = any(songs.imported_fields)
      then ${sql.ref(`songs.${column}`)} else ${sql.ref(`excluded.${column}`)} end`,
  ]);
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_INSERT) {
    await transaction
      .insertInto('songs')
      .values(rows.slice(offset, offset + ROWS_PER_INSERT))
      .onConflict((conflict) => conflict.column('id').doUpdateSet(Object.fromEntries(updates)))
      .execute();
  }
}

/** A retired song loses its tune and words, which may have been withdrawn over their rights. */
export async function retireBuiltInSongsExcept(
  transaction: Database,
  songIds: string[],
): Promise<void> {
  await sql`
    update songs set is_retired = true, melody_id = null, lyrics = '[]'
    where is_built_in and imported_fields = '{}' and id <> all(${songIds})
  `.execute(transaction);
}

/** A melody that an import has assigned to a song stays. */
export async function deleteBuiltInMelodiesExcept(
  transaction: Database,
  melodyIds: string[],
): Promise<void> {
  await sql`
    delete from melodies
    where is_built_in and id <> all(${melodyIds}) and not exists (
      select from songs where melody_id = melodies.id and 'melodyId' = any(imported_fields)
    )
  `.execute(transaction);
}
