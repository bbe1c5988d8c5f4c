import { buildMelodyIndex, type MelodyIndex } from '@anouta/melody';
import type { Database } from '../database/connection';
import { buildTextIndex, type TextIndex } from '../search/text/text-index';
import { getCatalogState } from './catalog-state-queries';
import { listSearchableCatalogSongs, listUsedMelodies } from './index-queries';

/** The search indexes of one revision of the catalog. */
export interface CatalogSnapshot {
  revision: number;
  melodyIndex: MelodyIndex;
  textIndex: TextIndex;
}

export async function buildCatalogSnapshot(database: Database): Promise<CatalogSnapshot> {
  // Read first, so that a change during the other reads leads to another rebuild.
  const { revision } = await getCatalogState(database);
  const melodyIndex = buildMelodyIndex(await listUsedMelodies(database));
  const textIndex = buildTextIndex(await listSearchableCatalogSongs(database));
  return { revision, melodyIndex, textIndex };
}
