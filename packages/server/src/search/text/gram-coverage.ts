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

/** The share of the characters of `key` that lie in a run of three which occurs in `text`. */
export function getTrigramCoverage(key: string, text: string): number {
  const isCovered = new Array<boolean>(key.length).fill(false);
  for (let index = 0; index + 3 <= key.length; index++) {
    if (text.includes(key.slice(index, index + 3))) isCovered.fill(true, index, index + 3);
  }
  return isCovered.filter(Boolean).length / key.length;
}
