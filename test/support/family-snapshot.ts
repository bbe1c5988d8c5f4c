import type { Database } from '@anouta/server/database/connection';
import { sql } from 'kysely';

/** A hash of each row of the family and its members, by table. It covers new tables too. */
export async function hashFamilyRows(database: Database, familyId: string) {
  const memberIds = sql`(select user_id from memberships where family_id = ${familyId})`;
  const filters = { families: sql`id = ${familyId}`, users: sql`id in ${memberIds}` };
  for (const { name, columns } of await database.introspection.getTables()) {
    const columnNames = columns.map((column) => column.name);
    if (columnNames.includes('family_id')) filters[name] = sql`family_id = ${familyId}`;
    else if (columnNames.includes('user_id')) filters[name] = sql`user_id in ${memberIds}`;
  }
  const rowsByTable = {};
  for (const [table, filter] of Object.entries(filters)) {
    const query = sql`select md5(record::text) from ${sql.table(table)} record where ${filter} order by 1`;
    rowsByTable[table] = (await query.execute(database)).rows;
  }
  return rowsByTable;
}
