import type { Language, YearRange } from '@anouta/core';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/connection';
import { LEADING_TAGS, selectTagIndex } from './song-list-queries';
import { isNotHidden } from './song-queries';

const MAX_SONGS_PER_GROUP = 100;

/** Those that the person smiled at or sang along to, most often first, then the recorded ones. */
export function listFamilyFavoriteIds(database: Database, familyId: string): Promise<string[]> {
  return selectSongIds(
    database,
    sql`
      select songs.id from songs join (
        select song_id, at as liked_at, null as recorded_at from reactions
        where family_id = ${familyId} and type in ('smiled', 'sang_along')
        union all
        select song_id, null, created_at from takes
        where family_id = ${familyId} and recording is not null
      ) activity on activity.song_id = songs.id
      where genre <> 'military' and ${isNotHidden(familyId)}
      group by songs.id
      having songs.has_preview or count(recorded_at) > 0
      order by count(liked_at) desc, max(liked_at) desc, max(recorded_at) desc, songs.id
    `,
  );
}

/** In English, the songs that English speakers know come first. */
export function listPlayableEraSongIds(
  database: Database,
  familyId: string,
  { from, to }: YearRange,
  language: Language,
): Promise<string[]> {
  return selectSongIds(
    database,
    sql`
      select id from songs
      where is_suggestible and has_preview and year between ${from} and ${to} and ${isNotHidden(familyId)}
      order by ${language === 'en'} and 'known-en' = any(tags) desc, popularity_rank, id
    `,
  );
}

export function listChildhoodSongIds(
  database: Database,
  familyId: string,
  lastYear: number,
  language: Language,
): Promise<string[]> {
  const tags = LEADING_TAGS[language];
  return selectSongIds(
    database,
    sql`
      select id from songs
      where is_suggestible and has_preview and tags <> '{}' and tags && ${tags}
        and (year is null or year <= ${lastYear}) and ${isNotHidden(familyId)}
      order by ${selectTagIndex(tags)}, popularity_rank
    `,
  );
}

async function selectSongIds(database: Database, query: RawBuilder<unknown>): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`${query} limit ${MAX_SONGS_PER_GROUP}`.execute(
    database,
  );
  return rows.map(({ id }) => id);
}
