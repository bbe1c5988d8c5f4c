import { publishCatalogChange } from '../catalog/catalog-state-queries';
import type { Database } from '../database/connection';
import { deleteUnusedMedia } from '../previews/media-queries';
import type { CatalogSong, RowResult, SongFields } from './import-model';
import {
  analyzeCatalogTables,
  deleteUnusedMelodies,
  insertSongs,
  type NewSong,
  updateSongColumns,
} from './import-queries';
import { convertToColumns, type SongRecord } from './song-records';

/** Writes the changes in `results`. `records` are the songs as they were before the import. */
export async function saveResults(
  transaction: Database,
  results: RowResult[],
  records: SongRecord[],
): Promise<void> {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const newSongs: NewSong[] = [];
  for (const [{ id, melodyPath, fields }, changes] of collectChanges(results)) {
    const record = recordsById.get(id);
    const columns = { ...convertToColumns(changes, record), melodyPath };
    if (record) await updateSongColumns(transaction, id, columns);
    else newSongs.push({ ...columns, id, title: fields.title });
  }
  await insertSongs(transaction, newSongs);
  await analyzeCatalogTables(transaction);
  await deleteUnusedMelodies(transaction);
  await deleteUnusedMedia(transaction);
  await publishCatalogChange(transaction);
}

function collectChanges(results: RowResult[]): Map<CatalogSong, Partial<SongFields>> {
  const changesBySong = new Map<CatalogSong, Partial<SongFields>>();
  for (const { song, changedFields } of results.filter((result) => result.outcome !== 'skipped')) {
    for (const field of changedFields) {
      changesBySong.set(song, { ...changesBySong.get(song), [field]: song.fields[field] });
    }
  }
  return changesBySong;
}
