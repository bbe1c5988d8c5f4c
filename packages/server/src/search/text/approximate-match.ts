import { getBigramCoverage, listBigrams } from './bigram-coverage';
import type { SearchField } from './song-document';
import type { SongCollection } from './text-index';

/** Latin bigrams are few and so occur by chance, as any bigram does in a long text. */
const THRESHOLDS = {
  latinName: { minBigramCount: 7, minCoverage: 0.78 },
  japaneseName: { minBigramCount: 3, minCoverage: 0.65 },
  japaneseLyrics: { minBigramCount: 5, minCoverage: 0.78 },
};
/** Bounds the time of one search. It is not below the number of songs that a family can have. */
const MAX_CHECKED_SONGS = 1000;

export interface ApproximateMatch {
  songId: string;
  field: SearchField;
  coverage: number;
}

/**
 * Finds the songs with a field that holds most bigrams of `key`. That covers a typing mistake, and
 * a mix of kanji and kana that is neither the title's nor the reading's, such as 上をむいて歩こう.
 */
export function findApproximateMatches(
  collection: SongCollection,
  key: string,
): ApproximateMatch[] {
  if (/[^\p{L}\p{N}]/u.test(key)) return [];
  const isLatin = /^[a-z\d]*$/.test(key);
  const nameThreshold = isLatin ? THRESHOLDS.latinName : THRESHOLDS.japaneseName;
  const bigrams = listBigrams(key);
  return [
    ...matchField(collection, 'title', bigrams, nameThreshold),
    ...matchField(collection, 'artist', bigrams, nameThreshold),
    ...(isLatin ? [] : matchField(collection, 'lyrics', bigrams, THRESHOLDS.japaneseLyrics)),
  ];
}

function matchField(
  collection: SongCollection,
  field: SearchField,
  bigrams: string[],
  { minBigramCount, minCoverage }: typeof THRESHOLDS.latinName,
): ApproximateMatch[] {
  if (bigrams.length < minBigramCount) return [];
  const hitCounts = new Uint8Array(collection.songCount);
  for (const bigram of bigrams) {
    for (const songIndex of collection.findCandidates(field, bigram)) hitCounts[songIndex]++;
  }
  const songIndexes: number[] = [];
  hitCounts.forEach((hitCount, songIndex) => {
    if (hitCount >= minCoverage * bigrams.length) songIndexes.push(songIndex);
  });
  return songIndexes
    .sort((first, second) => hitCounts[second] - hitCounts[first])
    .slice(0, MAX_CHECKED_SONGS)
    .map((songIndex) => ({
      songId: collection.getSongId(songIndex),
      field,
      coverage: getBigramCoverage(bigrams, collection.getField(songIndex, field)),
    }))
    .filter(({ coverage }) => coverage >= minCoverage);
}
