import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const BUILT_IN_DIRECTORY = join(import.meta.dirname, '../../../../../catalog');

/** Increase it when unchanged files must be loaded again because they are read differently. */
const READER_VERSION = 1;
const EXTENSIONS = { songs: '.csv', lyrics: '.csv', tunes: '.abc' };

type CatalogSection = keyof typeof EXTENSIONS;

export interface CatalogFile {
  /** Relative to the catalog's directory. */
  path: string;
  bytes: Buffer;
}

/** An invalid file of the built-in catalog. `location` is its path, with the line if known. */
export class CatalogError extends Error {
  constructor(location: string, problem: string) {
    super(`catalog/${location}: ${problem}`);
  }
}

export function readCatalogFiles(directory: string, section: CatalogSection): CatalogFile[] {
  return readdirSync(join(directory, section))
    .filter((name) => name.endsWith(EXTENSIONS[section]) && !name.startsWith('.'))
    .sort()
    .map((name) => ({
      path: `${section}/${name}`,
      bytes: readFileSync(join(directory, section, name)),
    }));
}

export function computeCatalogDigest(directory: string): string {
  const hash = createHash('sha256').update(String(READER_VERSION));
  for (const section of Object.keys(EXTENSIONS) as CatalogSection[]) {
    for (const { path, bytes } of readCatalogFiles(directory, section))
      hash.update(path).update(bytes);
  }
  return hash.digest('hex');
}
