import { dirname } from 'node:path';
import { createTuneOutline } from '@anouta/melody/scores';
import { lockCatalog } from '../catalog/catalog-state-queries';
import type { Database } from '../database/connection';
import { ImportError } from './import-error';
import { IMPORT_LIMITS } from './import-limits';
import type { ImportRow, RowResult } from './import-model';
import {
  createSavepoint,
  isFamilySongId,
  iterateScores,
  listCatalogSongs,
  rollBackToSavepoint,
} from './import-queries';
import { loadRow } from './load-row';
import { planImport } from './plan-import';
import { type CsvRow, readCsv } from './read-csv';
import { readInputFile } from './read-input-file';
import { saveResults } from './save-results';
import { SongIndex } from './song-index';
import { convertToCatalogSong } from './song-records';
import type { AssetStore } from './store-assets';

export interface ImportOptions {
  csvPath: string;
  encoding?: string;
  isDryRun?: boolean;
  onProgress?: (loadedRowCount: number, rowCount: number) => void;
}

export interface ImportReport {
  /** One for each row, in line order. */
  results: RowResult[];
  unknownHeaders: string[];
}

/**
 * Imports the good rows of a CSV file in one transaction, and skips the bad ones. Throws
 * `ImportError` if the file itself is unusable.
 */
export async function importCatalog(
  database: Database,
  options: ImportOptions,
): Promise<ImportReport> {
  const { csvPath, encoding = 'utf-8', isDryRun } = options;
  const { rows, unknownHeaders } = readCsv(
    await readInputFile(csvPath, IMPORT_LIMITS.maxCsvBytes),
    encoding,
  );
  if (rows.length === 0) throw new ImportError('The file has no rows below its header.');

  return database.transaction().execute(async (transaction) => {
    await lockCatalog(transaction);
    await createSavepoint(transaction);
    const store: AssetStore = { transaction, outlines: new Map() };
    const { loadedRows, failures } = await loadRows(rows, store, options);

    const records = await listCatalogSongs(transaction);
    const songs = new SongIndex();
    for (const record of records) songs.addSong(convertToCatalogSong(record));
    await loadCandidateOutlines(loadedRows, songs, store);
    const results = [...failures, ...planImport(loadedRows, songs, store.outlines)];

    const hasChanges = results.some(({ outcome }) => outcome === 'added' || outcome === 'updated');
    if (hasChanges && !isDryRun) await saveResults(transaction, results, records);
    else await rollBackToSavepoint(transaction);
    return { results: results.sort((first, second) => first.line - second.line), unknownHeaders };
  });
}

async function loadRows(
  rows: CsvRow[],
  store: AssetStore,
  { csvPath, onProgress }: ImportOptions,
): Promise<{ loadedRows: ImportRow[]; failures: RowResult[] }> {
  const loadedRows: ImportRow[] = [];
  const failures: RowResult[] = [];
  for (const [index, csvRow] of rows.entries()) {
    try {
      const row = await loadRow(csvRow, dirname(csvPath), store);
      if (row.id && (await isFamilySongId(store.transaction, row.id))) {
        throw new ImportError(`the id "${row.id}" belongs to a family's own song`);
      }
      loadedRows.push(row);
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      failures.push({ line: csvRow.line, outcome: 'skipped', cause: error.message });
    }
    onProgress?.(index + 1, rows.length);
  }
  return { loadedRows, failures };
}

/** Adds the outlines of the stored melodies with which a row's melody may be compared. */
async function loadCandidateOutlines(
  rows: ImportRow[],
  songs: SongIndex,
  { transaction, outlines }: AssetStore,
): Promise<void> {
  const melodyIds = rows
    .filter(({ fields }) => fields.melodyId)
    .flatMap((row) => [
      songs.findById(row.id ?? row.derivedId),
      ...songs.findByTitle(row.fields).keys(),
    ])
    .flatMap((song) => song?.fields.melodyId ?? [])
    .filter((melodyId) => !outlines.has(melodyId));
  for await (const { id, score } of iterateScores(transaction, [...new Set(melodyIds)])) {
    outlines.set(id, createTuneOutline(score.notes));
  }
}
