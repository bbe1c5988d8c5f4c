import type { Database } from '../database/connection';
import type { CatalogTables } from './tables';

type CatalogState = CatalogTables['catalogState'];

export function getCatalogState(database: Database): Promise<CatalogState> {
  return database.selectFrom('catalogState').selectAll().executeTakeFirstOrThrow();
}

/** Makes other writers of the catalog wait until `transaction` ends. Readers do not wait. */
export function lockCatalog(transaction: Database): Promise<CatalogState> {
  return transaction.selectFrom('catalogState').selectAll().forUpdate().executeTakeFirstOrThrow();
}

/** Makes every running server index the catalog again once `transaction` has committed. */
export async function publishCatalogChange(transaction: Database): Promise<void> {
  await transaction
    .updateTable('catalogState')
    .set((eb) => ({ revision: eb('revision', '+', 1) }))
    .execute();
}

export async function updateBuiltInDigest(
  transaction: Database,
  builtInDigest: string,
): Promise<void> {
  await transaction.updateTable('catalogState').set({ builtInDigest }).execute();
}
