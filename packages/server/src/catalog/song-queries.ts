import type { Song } from '@anouta/core';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Member } from '../accounts/caller';
import type { Database } from '../database/connection';
import type { CatalogTables, Verse } from './tables';

export const SONG_COLUMNS = [
  'id',
  'title',
  'titleEn',
  'artist',
  'artistEn',
  'year',
  'genre',
  'familyId',
  'melodyId',
  'hasPreview',
  'previewUrl',
  'artworkUrl',
  'artworkMediaId',
] as const;

export type SongRow = Pick<Selectable<CatalogTables['songs']>, (typeof SONG_COLUMNS)[number]>;

interface SongCredits {
  composer: string | null;
  lyrics: Verse[];
  addedByUserId: string | null;
}

export function convertToSong(row: SongRow, baseUrl: string): Song {
  const { id, title, titleEn, artist, artistEn, year, genre } = row;
  return {
    id,
    title,
    titleEn,
    artist,
    artistEn,
    year,
    genre,
    previewUrl: row.previewUrl ?? (row.hasPreview ? `${baseUrl}/songs/${id}/preview` : null),
    artworkUrl: row.artworkUrl ?? (row.artworkMediaId && `${baseUrl}/songs/${id}/artwork`),
    hasMelody: row.melodyId !== null,
    isFamilySong: row.familyId !== null,
  };
}

/**
 * A condition on `songs`: the family has marked neither this song nor one with the same melody
 * "Don't suggest this song". Songs that share a melody play the same preview.
 */
export function isNotHidden(familyId: string): RawBuilder<boolean> {
  return sql`(
    songs.id not in (select song_id from hidden_songs where family_id = ${familyId})
    and coalesce(songs.melody_id, '') not in (
      select hidden.melody_id from hidden_songs join songs hidden on hidden.id = song_id
      where hidden_songs.family_id = ${familyId} and hidden.melody_id is not null
    )
  )`;
}

/** The songs of `songIds` that the member may see: the catalog's, and their own family's. */
export async function findSongs(
  database: Database,
  member: Member,
  songIds: string[],
): Promise<Map<string, Song>> {
  const rows = await database
    .selectFrom('songs')
    .select(SONG_COLUMNS)
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(songIds))))
    .where((eb) => eb.or([eb('familyId', 'is', null), eb('familyId', '=', member.familyId)]))
    .execute();
  return new Map(rows.map((row) => [row.id, convertToSong(row, member.baseUrl)]));
}

export async function findSongContents(
  database: Database,
  songIds: string[],
): Promise<Map<string, { lyrics: Verse[]; melodyId: string | null }>> {
  if (songIds.length === 0) return new Map();
  const rows = await database
    .selectFrom('songs')
    .select(['id', 'lyrics', 'melodyId'])
    .where('id', 'in', songIds)
    .execute();
  return new Map(rows.map(({ id, ...content }) => [id, content]));
}

export function getSongCredits(database: Database, songId: string): Promise<SongCredits> {
  return database
    .selectFrom('songs')
    .leftJoin('melodies', 'melodies.id', 'songs.melodyId')
    .select(['composer', 'lyrics', 'addedBy as addedByUserId'])
    .where('songs.id', '=', songId)
    .executeTakeFirstOrThrow();
}
