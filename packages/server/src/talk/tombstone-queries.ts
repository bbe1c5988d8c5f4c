import { sql } from 'kysely';
import type { Database } from '../database/connection';

export async function insertTombstones(
  database: Database,
  familyId: string,
  ids: string[],
  deletedAt: Date,
): Promise<void> {
  await sql`
    insert into tombstones (family_id, id, deleted_at)
    select ${familyId}, unnest(${ids}::uuid[]), ${deletedAt}
    on conflict do nothing
  `.execute(database);
}

export async function hasTombstone(
  database: Database,
  familyId: string,
  id: string,
): Promise<boolean> {
  const row = await database
    .selectFrom('tombstones')
    .select('id')
    .where('familyId', '=', familyId)
    .where('id', '=', id)
    .executeTakeFirst();
  return row !== undefined;
}
