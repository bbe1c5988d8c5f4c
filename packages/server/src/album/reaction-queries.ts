import type { PageQuery, Reaction, ReactionPage } from '@anouta/core';
import type { Insertable } from 'kysely';
import { selectAuthor } from '../accounts/user-queries';
import type { Database } from '../database/connection';
import { createPage } from '../database/pagination';
import type { AlbumTables } from './tables';

const REACTION_COLUMNS = [
  'id',
  'songId',
  'type',
  'note',
  'at',
  selectAuthor('reactions.authorId').as('author'),
] as const;

/** Ordered by the time of the tap, latest first. The cursor is an offset. */
export async function listReactions(
  database: Database,
  familyId: string,
  songId: string,
  { cursor, limit }: PageQuery,
): Promise<ReactionPage> {
  const offset = Number(cursor ?? 0);
  const result = await database
    .selectFrom('reactions')
    .select(REACTION_COLUMNS)
    .where('familyId', '=', familyId)
    .where('songId', '=', songId)
    .orderBy('at', 'desc')
    .orderBy('id')
    .offset(offset)
    .limit(limit + 1)
    .execute();
  const { rows, nextCursor } = createPage(result, limit, () => String(offset + limit));
  return { reactions: rows.map((row) => ({ ...row, at: row.at.toISOString() })), nextCursor };
}

export async function findReaction(
  database: Database,
  id: string,
): Promise<(Reaction & { familyId: string }) | undefined> {
  const row = await database
    .selectFrom('reactions')
    .select([...REACTION_COLUMNS, 'familyId'])
    .where('id', '=', id)
    .executeTakeFirst();
  return row && { ...row, at: row.at.toISOString() };
}

export async function insertReaction(
  database: Database,
  values: Insertable<AlbumTables['reactions']>,
): Promise<void> {
  await database.insertInto('reactions').values(values).execute();
}

export async function updateNote(
  database: Database,
  id: string,
  note: string | null,
): Promise<void> {
  await database.updateTable('reactions').set({ note }).where('id', '=', id).execute();
}

export async function clearNotesByAuthor(database: Database, authorId: string): Promise<void> {
  await database
    .updateTable('reactions')
    .set({ note: null })
    .where('authorId', '=', authorId)
    .execute();
}

export async function deleteReactionRow(database: Database, id: string): Promise<void> {
  await database.deleteFrom('reactions').where('id', '=', id).execute();
}

/** Returns the ids of the deleted reactions. */
export async function deleteSongReactions(
  database: Database,
  familyId: string,
  songId: string,
): Promise<string[]> {
  const rows = await database
    .deleteFrom('reactions')
    .where('familyId', '=', familyId)
    .where('songId', '=', songId)
    .returning('id')
    .execute();
  return rows.map(({ id }) => id);
}
