import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { importCatalog } from '@anouta/server/catalog-import/import-catalog';
import { onTestFinished } from 'vitest';
import { createAbcFile, TEST_TUNES } from './score-files';
import type { TestServer } from './test-server';

type Files = Record<string, string | Uint8Array>;

const HEADER = 'M:4/4\nL:1/4\nQ:1/4=120\nK:C';

export const TUNE_FILES = {
  'march.abc': createAbcFile(TEST_TUNES.march, HEADER),
  'lament.abc': createAbcFile(TEST_TUNES.lament, HEADER),
};

/** Writes a song list beside `TUNE_FILES` and `files`, for the current test, and returns its path. */
export async function writeImportFiles(csv: string | Uint8Array, files: Files = {}) {
  const directory = await mkdtemp(join(tmpdir(), 'anouta-import-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [name, content] of Object.entries({ ...TUNE_FILES, ...files, 'songs.csv': csv })) {
    await writeFile(join(directory, name), content);
  }
  return join(directory, 'songs.csv');
}

export async function importCsv(server: TestServer, csv: string, files?: Files) {
  const { results } = await importCatalog(server.database, {
    csvPath: await writeImportFiles(csv, files),
  });
  return results;
}
