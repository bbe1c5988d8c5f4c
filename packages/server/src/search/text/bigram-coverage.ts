/** The distinct pairs of adjacent characters. A single character stands for itself. */
export function listBigrams(key: string): string[] {
  const bigrams = Array.from({ length: Math.max(1, key.length - 1) }, (_, index) =>
    key.slice(index, index + 2),
  );
  return [...new Set(bigrams)];
}

/** The share of `bigrams`, from 0 to 1, that occur in `text`. */
export function getBigramCoverage(bigrams: string[], text: string): number {
  return bigrams.filter((bigram) => text.includes(bigram)).length / bigrams.length;
}
