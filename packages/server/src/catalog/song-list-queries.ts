import type { Language, PageQuery, SongList, SongPage, YearRange } from '@anouta/core';
import { sql, type RawBuilder } from 'kysely';
import type { Member } from '../accounts/caller';
import type { Database } from '../database/connection';
import { createPage } from '../database/pagination';
import { convertToSong, isNotHidden, SONG_COLUMNS, type SongRow } from './song-queries';
import type { SongTag } from './tables';

/** A year lists its best-known songs, and its best-known songs that play if they are not among them. */
export const ERA_LIMITS = { songsPerYear: 40, playableSongsPerYear: 15 };

/** The songs of a childhood in each language, most familiar first. */
export const LEADING_TAGS: Record<Language, SongTag[]> = {
  ja: ['childhood-ja'],
  en: ['childhood-en', 'known-en', 'childhood-ja'],
};

const COLUMN_LIST = sql.join(
  [...SONG_COLUMNS, 'popularityRank'].map((column) => sql.ref(`songs.${column}`)),
);

/** A sort key: the index of the first of `tags` that the song has, or else their count. */
export function selectTagIndex(tags: SongTag[]): RawBuilder<number> {
  const cases = tags.map((tag, index) => sql`when ${tag} = any(songs.tags) then ${sql.lit(index)}`);
  return sql`case ${sql.join(cases, sql` `)} else ${sql.lit(tags.length)} end`;
}

export async function listEraSongs(
  database: Database,
  member: Member,
  { from, to }: YearRange,
): Promise<SongList> {
  const songsOfYear = sql`
    select ${COLUMN_LIST} from songs
    where is_suggestible and year = era_year and ${isNotHidden(member.familyId)}
  `;
  const { rows } = await sql<SongRow>`
    select hits.*
    from generate_series(${from}::integer, ${to}::integer) era_year,
    lateral (
      select distinct on (id) * from (
        (${songsOfYear} order by popularity_rank, id limit ${ERA_LIMITS.songsPerYear})
        union all
        (${songsOfYear} and has_preview order by popularity_rank, id limit ${ERA_LIMITS.playableSongsPerYear})
      ) listed
    ) hits
    order by year, popularity_rank, id
  `.execute(database);
  return { songs: rows.map((row) => convertToSong(row, member.baseUrl)) };
}

/**
 * The songs that a hum can find and that play: those with a score, and the taught ones with a
 * preview or a recording. Taught songs follow the childhood songs. The cursor is an offset.
 */
export async function listHummableSongs(
  database: Database,
  member: Member,
  { language, cursor, limit }: PageQuery & { language: Language },
): Promise<SongPage> {
  const offset = Number(cursor ?? 0);
  const isShown = isNotHidden(member.familyId);
  const { rows } = await sql<SongRow>`
    select ${COLUMN_LIST} from (
      select * from songs where is_suggestible and melody_id is not null and tags <> '{}'
      union all (
        select * from songs where is_suggestible and melody_id is not null and tags = '{}' and ${isShown}
        order by popularity_rank, id limit ${offset + limit + 1}
      )
      union all
      select * from songs where melody_id is null and genre <> 'military' and exists (
        select from takes
        where takes.family_id = ${member.familyId} and takes.song_id = songs.id
          and (songs.has_preview or takes.recording is not null)
      )
    ) songs
    where ${isShown}
    order by ${selectTagIndex(LEADING_TAGS[language])}, melody_id is not null, popularity_rank, id
    offset ${offset} limit ${limit + 1}
  `.execute(database);
  const page = createPage(rows, limit, () => String(offset + limit));
  return {
    songs: page.rows.map((row) => convertToSong(row, member.baseUrl)),
    nextCursor: page.nextCursor,
  };
}
