import { Migrator, type Migration } from 'kysely';
import type { Database } from './connection';
import * as accountsAndFamilies from './migrations/0001-accounts-and-families';
import * as catalog from './migrations/0002-catalog';
import * as albumAndTalk from './migrations/0003-album-and-talk';
import * as searchesAndTakes from './migrations/0004-searches-and-takes';
import * as cards from './migrations/0005-cards';

const MIGRATIONS: Record<string, Migration> = {
  '0001-accounts-and-families': accountsAndFamilies,
  '0002-catalog': catalog,
  '0003-album-and-talk': albumAndTalk,
  '0004-searches-and-takes': searchesAndTakes,
  '0005-cards': cards,
};

/** Safe to call from several processes at once: Kysely holds an advisory lock while it migrates. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
