import type { SongSummary, TalkPage, TalkPost, TalkQuery } from '@anouta/core';
import { sql, type Insertable } from 'kysely';
import { selectAuthor } from '../accounts/user-queries';
import type { Database } from '../database/connection';
import { createPage } from '../database/pagination';
import type { TalkTables } from './tables';

const REACTION_SONG = sql<SongSummary | null>`(
  select json_build_object(
    'id', id, 'title', title, 'titleEn', title_en, 'artist', artist, 'artistEn', artist_en,
    'year', year, 'genre', genre
  )
  from songs where songs.id = reactions.song_id
)`;

export async function listPosts(
  database: Database,
  familyId: string,
  query: TalkQuery,
): Promise<TalkPage> {
  const posts = await selectPosts(database, familyId, { ...query, limit: query.limit + 1 });
  const { rows, nextCursor } = createPage(posts, query.limit, (post) => String(post.sequence));
  return { posts: rows, nextCursor };
}

export async function findPost(
  database: Database,
  familyId: string,
  id: string,
): Promise<TalkPost | undefined> {
  const [post] = await selectPosts(database, familyId, { id, limit: 1 });
  return post;
}

export async function insertPost(
  database: Database,
  values: Insertable<TalkTables['talkPosts']>,
): Promise<TalkPost> {
  const { id } = await database
    .insertInto('talkPosts')
    .values(values)
    .returning('id')
    .executeTakeFirstOrThrow();
  const [post] = await selectPosts(database, values.familyId, { id, limit: 1 });
  return post;
}

export async function deletePostRow(database: Database, id: string): Promise<void> {
  await database.deleteFrom('talkPosts').where('id', '=', id).execute();
}

/** Deletes them in every family that the author has been in. Returns the ids in `familyId`. */
export async function deleteNonReactionPosts(
  database: Database,
  authorId: string,
  familyId: string | null | undefined,
): Promise<string[]> {
  const rows = await database
    .deleteFrom('talkPosts')
    .where('authorId', '=', authorId)
    .where('kind', '!=', 'reaction')
    .returning(['id', 'familyId'])
    .execute();
  return rows.filter((row) => row.familyId === familyId).map(({ id }) => id);
}

async function selectPosts(
  database: Database,
  familyId: string,
  filter: Partial<TalkQuery> & { id?: string; limit: number },
): Promise<TalkPost[]> {
  let query = database
    .selectFrom('talkPosts')
    .leftJoin('reactions', 'reactions.id', 'talkPosts.reactionId')
    .selectAll('talkPosts')
    .select([
      'type',
      'note',
      'at',
      selectAuthor('talkPosts.authorId').as('author'),
      REACTION_SONG.as('song'),
    ])
    .where('talkPosts.familyId', '=', familyId)
    .orderBy('talkPosts.sequence', 'desc')
    .limit(filter.limit);
  if (filter.id) query = query.where('talkPosts.id', '=', filter.id);
  if (filter.cursor) query = query.where('talkPosts.sequence', '<', filter.cursor);
  if (filter.forPersonMode) query = query.where('forPersonMode', '=', true);

  return (await query.execute()).map((row) => {
    const { id, kind, author, text, forPersonMode, song, type, note, at } = row;
    return {
      id,
      sequence: Number(row.sequence),
      kind,
      author,
      text,
      forPersonMode,
      song,
      reaction: song &&
        type &&
        at && { id, songId: song.id, type, note, author, at: at.toISOString() },
      createdAt: row.createdAt.toISOString(),
    };
  });
}
