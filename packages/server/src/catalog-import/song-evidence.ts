import type { Genre } from '@anouta/core';
import { isSameTune } from '@anouta/melody/scores';

import { isSameArtist } from './artist-comparison';
import {
  type CatalogSong,
  hasSameMelodyFile,
  type ImportRow,
  type OutlinesByMelodyId,
  type SongFields,
} from './import-model';

/** Whether a row and a song agree. `undefined` means that one of them does not say. */
export interface Evidence {
  melody: boolean | undefined;
  artist: boolean | undefined;
  year: boolean | undefined;
}

/** A chart year can be the year after the release. */
const MAX_YEAR_DIFFERENCE = 1;
/** Built-in songs of these genres have a category, such as 文部省唱歌, in place of an artist. */
const UNCREDITED_GENRES: (Genre | undefined)[] = ['shoka', 'doyo', 'traditional'];

export function collectEvidence(
  row: ImportRow,
  song: CatalogSong,
  outlines: OutlinesByMelodyId,
): Evidence {
  const melody = hasSameMelodyFile(row, song) || compareMelodies(row.fields, song.fields, outlines);
  const artist = compareArtists(row.fields, song);
  // A list may name the composer of such a song, which is no reason to doubt a matching tune.
  const isCreditOpen = melody && song.isBuiltIn && UNCREDITED_GENRES.includes(song.fields.genre);
  return {
    melody,
    artist: isCreditOpen && !artist ? undefined : artist,
    year: compareYears(row.fields, song.fields),
  };
}

export function compareMelodies(
  first: SongFields,
  second: SongFields,
  outlines: OutlinesByMelodyId,
): boolean | undefined {
  const firstOutline = first.melodyId && outlines.get(first.melodyId);
  const secondOutline = second.melodyId && outlines.get(second.melodyId);
  if (!firstOutline || !secondOutline) return undefined;
  return firstOutline === secondOutline || isSameTune(firstOutline, secondOutline);
}

export function listAspects(evidence: Evidence, verdict: boolean): (keyof Evidence)[] {
  return (['melody', 'artist', 'year'] as const).filter((aspect) => evidence[aspect] === verdict);
}

function compareArtists({ artist }: SongFields, song: CatalogSong): boolean | undefined {
  if (!artist || !song.fields.artist) return undefined;
  return [song.fields.artist, ...song.otherArtistNames].some((name) => isSameArtist(artist, name));
}

function compareYears(first: SongFields, second: SongFields): boolean | undefined {
  if (!first.year || !second.year) return undefined;
  return Math.abs(first.year - second.year) <= MAX_YEAR_DIFFERENCE;
}
