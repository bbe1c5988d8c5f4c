import { sql } from 'kysely';
import { loadBuiltInCatalog } from '../catalog/built-in/load-catalog';
import type { Logger } from '../logger';
import { SettingsError } from '../settings';
import { createDatabase, createPool, type Database } from './connection';
import { migrateDatabase } from './migrate';

/** SQL_ASCII, the default under locale C, stores UTF-8 bytes unchanged. */
const SUPPORTED_ENCODINGS = ['UTF8', 'SQL_ASCII'];

/**
 * Migrates the database and loads the built-in catalog. It has its own pool, with no query
 * timeout, because a migration can take long or wait for another server's.
 */
export async function prepareDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const database = createDatabase(createPool(databaseUrl, logger));
  try {
    await requireSupportedEncoding(database);
    await migrateDatabase(database);
    await loadBuiltInCatalog(database);
  } finally {
    await database.destroy();
  }
}

async function requireSupportedEncoding(database: Database): Promise<void> {
  const { rows } = await sql<{ serverEncoding: string }>`show server_encoding`.execute(database);
  const [{ serverEncoding }] = rows;
  if (!SUPPORTED_ENCODINGS.includes(serverEncoding)) {
    throw new SettingsError(
      `DATABASE_URL must name a database with encoding UTF8, not ${serverEncoding}.`,
    );
  }
}
