import { getBigramCoverage, getTrigramCoverage, listBigrams } from './gram-coverage';
import type { SearchField } from './song-document';
import type { SongCollection } from './text-index';

/** Latin bigrams are few and so occur by chance, as any bigram does in a long text. */
const THRESHOLDS = {
  latinName: { minBigramCount: 7, minCoverage: 0.78 },
  japaneseName: { minBigramCount: 3, minCoverage: 0.65 },
  japaneseLyrics: { minBigramCount: 5, minCoverage: 0.78 },
};
/** Bounds the time of one search. It is not below the number of songs that a family can have. */
const MAX_CHECKED_SONGS = 500;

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
  return [
    ...matchField(collection, 'title', key, nameThreshold),
    ...matchField(collection, 'artist', key, nameThreshold),
    ...(isLatin ? [] : matchField(collection, 'lyrics', key, THRESHOLDS.japaneseLyrics)),
  ];
}

function matchField(
  collection: SongCollection,
  field: SearchField,
  key: string,
  { minBigramCount, minCoverage }: typeof THRESHOLDS.latinName,
): ApproximateMatch[] {
  const bigrams = listBigrams(key);
  if (bigrams.length < minBigramCount) return [];
  return shortlistSongs(collection, field, bigrams, minCoverage * bigrams.length)
    .map((songIndex) => {
      const text = collection.getField(songIndex, field);
      const coverage =
        field === 'lyrics' ? getTrigramCoverage(key, text) : getBigramCoverage(bigrams, text);
      return { songId: collection.getSongId(songIndex), field, coverage };
    })
    .filter(({ coverage }) => coverage >= minCoverage);
}

/** The indexes of the songs that are candidates for the most bigrams. */
function shortlistSongs(
  collection: SongCollection,
  field: SearchField,
  bigrams: string[],
  minHitCount: number,
): number[] {
  const hitCounts = new Uint8Array(collection.songCount);
  const requiredHitCount = Math.ceil(minHitCount);
  const songIndexes: number[] = [];
  for (const bigram of bigrams) {
    for (const songIndex of collection.findCandidates(field, bigram)) {
      if (++hitCounts[songIndex] === requiredHitCount) songIndexes.push(songIndex);
    }
  }
  return songIndexes
    .sort((first, second) => hitCounts[second] - hitCounts[first] || first - second)
    .slice(0, MAX_CHECKED_SONGS);
}
