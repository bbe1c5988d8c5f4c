import { buildMelodyIndex, type MelodyIndex } from '@anouta/melody';
import { createDatabase, createPool } from '../database/connection';
import { createLogger } from '../logger';
import { buildTextIndex, type TextIndex } from '../search/text/text-index';
import { getCatalogState } from './catalog-state-queries';
import { listSearchableCatalogSongs, listUsedMelodies } from './index-queries';

/** The search indexes of one revision of the catalog. */
export interface CatalogSnapshot {
  revision: number;
  melodyIndex: MelodyIndex;
  textIndex: TextIndex;
}

/** It has its own connection, with no query timeout, so that it can also run in a worker thread. */
export async function buildCatalogSnapshot(databaseUrl: string): Promise<CatalogSnapshot> {
  const database = createDatabase(createPool(databaseUrl, createLogger('silent')));
  try {
    // Read first, so that a change during the other reads leads to another rebuild.
    const { revision } = await getCatalogState(database);
    const melodyIndex = buildMelodyIndex(await listUsedMelodies(database));
    const textIndex = buildTextIndex(await listSearchableCatalogSongs(database));
    return { revision, melodyIndex, textIndex };
  } finally {
    await database.destroy();
  }
}
