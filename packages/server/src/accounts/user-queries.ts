import type { Author, User } from '@anouta/core';
import { sql, type RawBuilder, type Updateable } from 'kysely';
import type { Database } from '../database/connection';
import type { AccountTables } from './tables';

export function findUser(database: Database, userId: string): Promise<User | undefined> {
  return database
    .selectFrom('users')
    .leftJoin('memberships', 'memberships.userId', 'users.id')
    .select(['id', 'email', 'displayName', 'familyId', 'role'])
    .where('id', '=', userId)
    .executeTakeFirst();
}

export async function findUserId(
  database: Database,
  column: 'email' | 'appleSubject',
  value: string,
): Promise<string | undefined> {
  const user = await database
    .selectFrom('users')
    .select('id')
    .where(column, '=', value)
    .executeTakeFirst();
  return user?.id;
}

/** Returns the id of the user with that value, who is created with `displayName` if new. */
export async function upsertUser(
  database: Database,
  column: 'email' | 'appleSubject',
  value: string,
  displayName = '',
): Promise<string> {
  const { id } = await database
    .insertInto('users')
    .values({ [column]: value, displayName })
    .onConflict((conflict) => conflict.column(column).doUpdateSet({ [column]: value }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateUser(
  database: Database,
  userId: string,
  changes: Updateable<AccountTables['users']>,
): Promise<void> {
  await database.updateTable('users').set(changes).where('id', '=', userId).execute();
}

export async function deleteUser(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('users').where('id', '=', userId).execute();
}

/** A select expression for the Author whose user id is in `column`, such as 'reactions.authorId'. */
export function selectAuthor(column: string): RawBuilder<Author | null> {
  return sql`(
    select json_build_object('id', author.id, 'displayName', author.display_name)
    from users author where author.id = ${sql.ref(column)}
  )`;
}
