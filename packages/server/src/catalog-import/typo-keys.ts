/**
 * Returns `text`, and `text` without each of its characters in turn. Two texts that differ by one
 * character share a key, unless it is shorter than `minKeyLength`.
 */
export function listTypoKeys(text: string, minKeyLength: number): string[] {
  const characters = [...text];
  const shortened = characters.map((_, index) => characters.toSpliced(index, 1));
  return [characters, ...shortened]
    .filter((key) => key.length >= minKeyLength)
    .map((key) => key.join(''));
}
