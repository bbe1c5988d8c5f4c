import { createDatabase, createPool } from '../database/connection';
import { createLogger } from '../logger';
import { buildCatalogSnapshot, type CatalogSnapshot } from './catalog-snapshot';

/** Runs in a worker thread, on its own connection, so that the rows never reach the main thread. */
export async function rebuildCatalogSnapshot(databaseUrl: string): Promise<CatalogSnapshot> {
  const database = createDatabase(createPool(databaseUrl, createLogger('silent')));
  try {
    return await buildCatalogSnapshot(database);
  } finally {
    await database.destroy();
  }
}
