import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Counts grapheme clusters. Hermes has no Intl.Segmenter, so a library does it on both sides. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}
