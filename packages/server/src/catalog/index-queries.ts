import type { Melody } from '@anouta/melody';
import type { Database } from '../database/connection';
import type { SearchableSong } from '../search/text/song-document';

const SEARCHABLE_COLUMNS = [
  'id',
  'title',
  'reading',
  'titleEn',
  'aliases',
  'artist',
  'artistReading',
  'artistEn',
  'lyrics',
] as const;

/** Best known first. */
export function listSearchableCatalogSongs(database: Database): Promise<SearchableSong[]> {
  return database
    .selectFrom('songs')
    .select(SEARCHABLE_COLUMNS)
    .where('familyId', 'is', null)
    .where('isRetired', '=', false)
    .orderBy('popularityRank')
    .orderBy('hasPreview', 'desc')
    .orderBy('id')
    .execute();
}

export function listSearchableFamilySongs(
  database: Database,
  familyId: string,
): Promise<SearchableSong[]> {
  return database
    .selectFrom('songs')
    .select(SEARCHABLE_COLUMNS)
    .where('familyId', '=', familyId)
    .orderBy('title')
    .execute();
}

/** A melody that no song uses is left out, since it could take confidence but give no candidate. */
export async function listUsedMelodies(database: Database): Promise<Melody[]> {
  const rows = await database
    .selectFrom('melodies')
    .select(['id', 'score'])
    .where('id', 'in', (eb) =>
      eb.selectFrom('songs').select('melodyId').$narrowType<{ melodyId: string }>(),
    )
    .orderBy('id', (order) => order.collate('C'))
    .execute();
  return rows.map(({ id, score }) => ({ id, notes: score.notes }));
}
