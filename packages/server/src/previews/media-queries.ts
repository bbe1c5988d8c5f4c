import type { Score } from '@anouta/melody';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import type { Media } from '../http/send-media';

export const PREVIEW_MEDIA_TYPE = 'audio/mpeg';

/** Increase the number when the arrangement or the sound changes, so that tunes are rendered anew. */
const RENDERING_ID_PREFIX = 'rendering-1-';

export interface MediaSources {
  previewUrl: string | null;
  previewMediaId: string | null;
  artworkUrl: string | null;
  artworkMediaId: string | null;
  melodyId: string | null;
  /** The id that the rendering of the song's present score has, or will have, in `media`. */
  renderingId: string | null;
}

export function findMediaSources(
  database: Database,
  songId: string,
): Promise<MediaSources | undefined> {
  return database
    .selectFrom('songs')
    .leftJoin('melodies', 'melodies.id', 'songs.melodyId')
    .select(['previewUrl', 'previewMediaId', 'artworkUrl', 'artworkMediaId', 'melodyId'])
    .select(sql<string | null>`${RENDERING_ID_PREFIX} || score_hash`.as('renderingId'))
    .where('songs.id', '=', songId)
    .where('familyId', 'is', null)
    .executeTakeFirst();
}

export async function getScore(database: Database, melodyId: string): Promise<Score> {
  const { score } = await database
    .selectFrom('melodies')
    .select('score')
    .where('id', '=', melodyId)
    .executeTakeFirstOrThrow();
  return score;
}

export function findMedia(database: Database, id: string): Promise<Media | undefined> {
  return database
    .selectFrom('media')
    .select(['mediaType', 'bytes'])
    .where('id', '=', id)
    .executeTakeFirst();
}

export async function hasMedia(database: Database, id: string): Promise<boolean> {
  return Boolean(
    await database.selectFrom('media').select('id').where('id', '=', id).executeTakeFirst(),
  );
}

/** Ids derive from content, so an existing row already holds the same media. */
export async function insertMedia(database: Database, id: string, media: Media): Promise<void> {
  await database
    .insertInto('media')
    .values({ id, ...media })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Deletes replaced imports, and renderings of scores that have changed. */
export async function deleteUnusedMedia(database: Database): Promise<void> {
  await sql`
    delete from media
    where not exists (select from songs where preview_media_id = media.id)
      and not exists (select from songs where artwork_media_id = media.id)
      and not exists (select from melodies where ${RENDERING_ID_PREFIX} || score_hash = media.id)
  `.execute(database);
}
