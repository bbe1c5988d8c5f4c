import { findApproximateMatches } from './approximate-match';
import { listDirectPatterns, listSplitPatterns, type Pattern } from './query-patterns';
import { listQuerySpellings, listShortenedQueries } from './query-spellings';
import type { SearchField } from './song-document';
import type { SongCollection } from './text-index';

export const MAX_TEXT_MATCHES = 50;

/** The field that matched, by song id, best match first. */
export type TextMatches = Map<string, SearchField>;

/**
 * Each looser reading of the query is tried only when the stricter ones found nothing. Among equal
 * matches, an earlier collection comes first.
 */
export function matchSongs(collections: SongCollection[], query: string): TextMatches {
  const matches: TextMatches = new Map();
  for (const text of [query, ...listShortenedQueries(query)]) {
    if (matches.size === 0) addPatternMatches(matches, collections, listDirectPatterns(text));
    if (matches.size === 0) addPatternMatches(matches, collections, listSplitPatterns(text));
  }
  if (matches.size === 0) addApproximateMatches(matches, collections, query);
  return matches;
}

function addPatternMatches(
  matches: TextMatches,
  collections: SongCollection[],
  patterns: Pattern[],
): void {
  for (const pattern of patterns) {
    for (const collection of collections) {
      if (matches.size === MAX_TEXT_MATCHES) return;
      for (const songIndex of findPatternMatches(collection, pattern)) {
        addMatch(matches, collection.getSongId(songIndex), pattern[0].field);
      }
    }
  }
}

function addApproximateMatches(
  matches: TextMatches,
  collections: SongCollection[],
  query: string,
): void {
  const [key = ''] = listQuerySpellings(query).typed;
  collections
    .flatMap((collection) => findApproximateMatches(collection, key))
    .sort(
      (first, second) =>
        Number(first.field === 'lyrics') - Number(second.field === 'lyrics') ||
        second.coverage - first.coverage,
    )
    .forEach(({ songId, field }) => addMatch(matches, songId, field));
}

function addMatch(matches: TextMatches, songId: string, field: SearchField): void {
  if (matches.size < MAX_TEXT_MATCHES && !matches.has(songId)) matches.set(songId, field);
}

/** Returns song indexes in ascending order, the first `MAX_TEXT_MATCHES` matches among them. */
function findPatternMatches(collection: SongCollection, pattern: Pattern): number[] {
  const [rarestCandidateLists] = pattern
    .map(({ field, substrings }) =>
      substrings.map((substring) => collection.findCandidates(field, substring)),
    )
    .sort((first, second) => countCandidates(first) - countCandidates(second));

  return rarestCandidateLists
    .flatMap((candidates) => {
      const songIndexes: number[] = [];
      for (const songIndex of candidates) {
        if (isPatternMatch(collection, songIndex, pattern)) songIndexes.push(songIndex);
        if (songIndexes.length === MAX_TEXT_MATCHES) break;
      }
      return songIndexes;
    })
    .sort((first, second) => first - second);
}

function isPatternMatch(collection: SongCollection, songIndex: number, pattern: Pattern): boolean {
  return pattern.every(({ field, substrings }) => {
    const text = collection.getField(songIndex, field);
    return substrings.some((substring) => text.includes(substring));
  });
}

function countCandidates(candidateLists: Uint32Array[]): number {
  return candidateLists.reduce((count, candidates) => count + candidates.length, 0);
}
