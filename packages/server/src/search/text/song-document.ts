import { foldText } from '../../catalog/fold-text';
import type { Verse } from '../../catalog/tables';
import { createPhoneticKey } from './phonetic-key';

/** Surrounds each key of a field, so that exact and prefix matches are substring matches too. */
export const KEY_BOUNDARY = '\n';

const LEADING_ARTICLE = /^(the\s|ざ[・\s]|ザ[・\s])(?=.)/i;

export interface SearchableSong {
  id: string;
  title: string;
  reading: string | null;
  titleEn: string | null;
  aliases: string[];
  artist: string;
  artistReading: string | null;
  artistEn: string | null;
  lyrics: Verse[];
}

export type SearchField = 'title' | 'artist' | 'lyrics';

/** For each field, the keys by which the song can be found. */
export type SongDocument = Record<SearchField, string>;

export function createSongDocument(song: SearchableSong): SongDocument {
  return {
    title: joinNames([song.title, song.reading, song.titleEn, ...song.aliases]),
    artist: joinNames([song.artist, song.artistReading, song.artistEn]),
    lyrics: song.lyrics.map(({ lines, readings }) => joinLyricLines(lines, readings)).join(''),
  };
}

/** The folded name with and without its article. A name of punctuation alone stands for itself. */
export function listNameKeys(name: string): string[] {
  const key = foldText(name) || name.normalize('NFKC').replace(/\s/g, '');
  const shortKey = LEADING_ARTICLE.test(name) && foldText(name.replace(LEADING_ARTICLE, ''));
  return [key, shortKey || ''].filter(Boolean);
}

/** The lines form one key, so that a phrase can run across a line break. */
export function joinLyricLines(lines: string[], readings: string[] = []): string {
  const reading = foldText(readings.join(''));
  return joinKeys([foldText(lines.join('')), reading, createPhoneticKey(reading)]);
}

function joinNames(names: (string | null)[]): string {
  const keys = names.flatMap((name) => (name ? listNameKeys(name) : []));
  return joinKeys([...keys, ...keys.map(createPhoneticKey)]);
}

function joinKeys(keys: string[]): string {
  return ['', ...new Set(keys.filter(Boolean)), ''].join(KEY_BOUNDARY);
}
