import { basename } from 'node:path';
import type { Genre } from '@anouta/core';
import { readScore, ScoreError, type Score } from '@anouta/melody/scores';
import type { SongTag, Verse } from '../tables';
import {
  BUILT_IN_DIRECTORY,
  CatalogError,
  readCatalogFiles,
  type CatalogFile,
} from './catalog-files';
import { parseRows, songRowSchema, verseRowSchema, type LocatedRow } from './catalog-rows';

/** Hits are ranked within a year, traditional songs within a file. This puts both on one scale. */
const TRADITIONAL_RANKS_PER_HIT_RANK = 20;

type SongRow = LocatedRow<typeof songRowSchema>;
type VerseRow = LocatedRow<typeof verseRowSchema>;

export interface BuiltInSong {
  id: string;
  title: string;
  reading: string;
  titleEn: string;
  aliases: string[];
  artist: string;
  artistReading: string;
  artistEn: string;
  year: number | null;
  genre: Genre;
  tags: SongTag[];
  popularityRank: number;
  lyrics: (Verse & { lyricistDeathYear: number | null })[];
  melodyId: string | null;
}

export interface BuiltInTune {
  id: string;
  /** As the file credits it, with the year of death: `岡野貞一 (d. 1941)`. */
  composerCredit: string;
  score: Score;
}

export interface BuiltInCatalog {
  /** Best known first. */
  songs: BuiltInSong[];
  /** By id, as the server indexes them. The order affects the ranking of weak matches. */
  tunes: BuiltInTune[];
}

/** Throws a `CatalogError` that names the file and line of the first invalid row. */
export function readBuiltInCatalog(directory = BUILT_IN_DIRECTORY): BuiltInCatalog {
  const tunes = readCatalogFiles(directory, 'tunes')
    .map(parseTune)
    .sort((first, second) => (first.id < second.id ? -1 : 1));
  const tuneIds = new Set(tunes.map(({ id }) => id));
  const songRows = readCatalogFiles(directory, 'songs').flatMap((file) =>
    parseRows(file, songRowSchema),
  );
  const verseRows = readCatalogFiles(directory, 'lyrics').flatMap((file) =>
    parseRows(file, verseRowSchema),
  );

  const songs = new Map<string, BuiltInSong>();
  for (const row of songRows.sort(comparePopularity)) {
    if (songs.has(row.id)) {
      const firstRow = songRows.find(({ id }) => id === row.id);
      throw new CatalogError(
        row.location,
        `the id "${row.id}" is also used at ${firstRow?.location}`,
      );
    }
    if (row.tune && !tuneIds.has(row.tune))
      throw new CatalogError(row.location, `tunes/${row.tune}.abc does not exist`);
    songs.set(row.id, createSong(row, songs.size + 1));
  }
  for (const row of verseRows) {
    const song = songs.get(row.song);
    if (!song) throw new CatalogError(row.location, `no song has the id "${row.song}"`);
    song.lyrics.push(createVerse(row));
  }
  return { songs: [...songs.values()], tunes };
}

function parseTune({ path, bytes }: CatalogFile): BuiltInTune {
  const composerCredit = /^C:(.+)$/m.exec(bytes.toString())?.[1].trim();
  if (!composerCredit)
    throw new CatalogError(path, 'the C: field, which names the composer, is missing');
  try {
    return { id: basename(path, '.abc'), composerCredit, score: readScore(bytes, path) };
  } catch (error) {
    if (error instanceof ScoreError) throw new CatalogError(path, error.message);
    throw error;
  }
}

function comparePopularity(first: SongRow, second: SongRow): number {
  return (
    getScaledRank(first) - getScaledRank(second) ||
    Number(first.genre === 'western') - Number(second.genre === 'western')
  );
}

function getScaledRank({ rank, location }: SongRow): number {
  return location.startsWith('songs/traditional-') ? rank / TRADITIONAL_RANKS_PER_HIT_RANK : rank;
}

function createSong(row: SongRow, popularityRank: number): BuiltInSong {
  return {
    id: row.id,
    title: row.title,
    reading: row.reading,
    titleEn: row.title_en,
    aliases: row.aliases,
    artist: row.artist,
    artistReading: row.artist_reading,
    artistEn: row.artist_en,
    year: row.year ?? null,
    genre: row.genre,
    tags: row.tags,
    popularityRank,
    lyrics: [],
    melodyId: row.tune ?? null,
  };
}

function createVerse(row: VerseRow): BuiltInSong['lyrics'][number] {
  return {
    language: row.language,
    lines: row.verse,
    readings: row.reading,
    lyricist: row.lyricist,
    lyricistDeathYear: row.lyricist_died ?? null,
  };
}
