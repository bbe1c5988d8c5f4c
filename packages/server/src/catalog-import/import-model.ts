import type { Genre } from '@anouta/core';
import type { TuneOutline } from '@anouta/melody/scores';

/** What an import can set. A field is absent where the row or the song has no value. */
export interface SongFields {
  title: string;
  reading?: string;
  artist?: string;
  year?: number;
  genre?: Genre;
  /** Lines joined by line feeds. */
  japaneseLyrics?: string;
  englishLyrics?: string;
  melodyId?: string;
  /** A URL, or the id of stored media. */
  preview?: string;
  /** A URL, or the id of stored media. */
  artwork?: string;
  rights?: string;
}

export type FieldName = keyof SongFields;

export const LYRICS_FIELDS = { ja: 'japaneseLyrics', en: 'englishLyrics' } as const;

/** A valid row whose files have been read. */
export interface ImportRow {
  line: number;
  /** The row's id cell. */
  id: string | undefined;
  /** The id for a new song when there is no id cell. An unchanged row always yields the same. */
  derivedId: string;
  /** Absolute. */
  melodyPath: string | undefined;
  fields: SongFields;
}

export interface CatalogSong {
  id: string;
  isBuiltIn: boolean;
  /** The file from which its melody was imported. */
  melodyPath: string | undefined;
  /** The English title and the aliases. */
  otherTitles: string[];
  /** The artist's reading and English name. */
  otherArtistNames: string[];
  fields: SongFields;
}

export type OutlinesByMelodyId = Map<string, TuneOutline>;

/** `evidence` is a title together with an agreeing melody, artist or year. */
export type MatchBasis = 'id' | 'evidence' | 'title';

export type RowResult =
  | {
      line: number;
      outcome: 'added' | 'updated' | 'unchanged';
      song: CatalogSong;
      changedFields: FieldName[];
      basis?: MatchBasis;
    }
  | { line: number; outcome: 'skipped'; cause: string };

export function listGivenFields({ fields }: ImportRow | CatalogSong): FieldName[] {
  return (Object.keys(fields) as FieldName[]).filter((field) => fields[field] !== undefined);
}

export function hasSameMelodyFile(row: ImportRow, song: CatalogSong): boolean {
  return row.melodyPath !== undefined && row.melodyPath === song.melodyPath;
}

export function describeSong({ id, fields: { title, artist, year } }: CatalogSong): string {
  return `${id} (${[title, artist, year].filter(Boolean).join(', ')})`;
}

/** Returns the CSV column that sets `field`. */
export function getColumnName(field: FieldName): string {
  if (field === 'melodyId') return 'melody';
  return field.endsWith('Lyrics') ? 'lyrics' : field;
}

export function isUrl(reference: string): boolean {
  return /^[a-z][a-z\d+.-]+:\/\//i.test(reference);
}
