import { createSharedIntegers, createStringTable, type StringTable } from './string-table';

const BUCKET_BITS = 18;
const BUCKET_COUNT = 2 ** BUCKET_BITS;
const MAX_ASCII_CODE = 0x7f;
const FIBONACCI_HASH_MULTIPLIER = 0x9e3779b1;

/**
 * An inverted index from the hashes of characters and character pairs to the texts that hold them.
 * It has triples of ASCII too, whose pairs are too common to narrow a search.
 * It gives candidates: a caller checks each against the text itself.
 */
export interface GramIndex {
  texts: StringTable;
  /** The start of each bucket in `postings`, and the end of the last. */
  bucketOffsets: Uint32Array;
  /** Text indexes, ascending within a bucket. */
  postings: Uint32Array;
}

export function buildGramIndex(texts: string[]): GramIndex {
  const bucketOffsets = createSharedIntegers(BUCKET_COUNT + 1);
  visitPostings(texts, (bucket) => bucketOffsets[bucket + 1]++);
  for (let bucket = 0; bucket < BUCKET_COUNT; bucket++)
    bucketOffsets[bucket + 1] += bucketOffsets[bucket];

  const postings = createSharedIntegers(bucketOffsets[BUCKET_COUNT]);
  const writeOffsets = bucketOffsets.slice();
  visitPostings(texts, (bucket, textIndex) => (postings[writeOffsets[bucket]++] = textIndex));
  return { texts: createStringTable(texts), bucketOffsets, postings };
}

/** Returns, in ascending order, a superset of the texts that contain the non-empty `substring`. */
export function findCandidates(
  { bucketOffsets, postings }: GramIndex,
  substring: string,
): Uint32Array {
  const getSize = (bucket: number): number => bucketOffsets[bucket + 1] - bucketOffsets[bucket];
  let smallest = -1;
  visitBuckets(substring, (bucket) => {
    if (smallest < 0 || getSize(bucket) < getSize(smallest)) smallest = bucket;
  });
  return postings.subarray(bucketOffsets[smallest], bucketOffsets[smallest + 1]);
}

/** Visits each distinct pair of a bucket and a text once. */
function visitPostings(texts: string[], visit: (bucket: number, textIndex: number) => void): void {
  const lastTextIndexes = new Int32Array(BUCKET_COUNT).fill(-1);
  texts.forEach((text, textIndex) => {
    visitBuckets(text, (bucket) => {
      if (lastTextIndexes[bucket] === textIndex) return;
      lastTextIndexes[bucket] = textIndex;
      visit(bucket, textIndex);
    });
  });
}

function visitBuckets(text: string, visit: (bucket: number) => void): void {
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    visit(hashToBucket(code));
    if (index === 0) continue;
    const pair = (text.charCodeAt(index - 1) << 16) | code;
    visit(hashToBucket(pair));
    if (index > 1 && code <= MAX_ASCII_CODE)
      visit(hashToBucket(pair ^ (text.charCodeAt(index - 2) << 8)));
  }
}

function hashToBucket(value: number): number {
  return Math.imul(value, FIBONACCI_HASH_MULTIPLIER) >>> (32 - BUCKET_BITS);
}
