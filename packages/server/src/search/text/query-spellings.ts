import { toKana } from 'wanakana';
import { foldText } from '../../catalog/fold-text';
import { createPhoneticKey } from './phonetic-key';
import { listNameKeys } from './song-document';

/** NFKD can expand a query of legal length many times over. */
const MAX_KEY_LENGTH = 200;
/** A shorter phonetic key occurs by chance inside too many names. */
const MIN_PARTIAL_PHONETIC_LENGTH = 3;
const LATIN_LETTER = /[a-z]/;
/** The start of a syllable that is still being typed. */
const TRAILING_CONSONANTS = /(?<=[^a-z]{2})[a-z]{1,2}$/;

export interface QuerySpellings {
  /** The folded query. */
  typed: string[];
  /** Romaji as kana, and phonetic keys, that may match a part of a name. */
  inferred: string[];
  /** Every spelling, for a match of a whole name. */
  all: string[];
}

export function listQuerySpellings(query: string): QuerySpellings {
  const typed = listNameKeys(query).map((key) => key.slice(0, MAX_KEY_LENGTH));
  const kana = typed.map(convertRomaji).filter((key) => !LATIN_LETTER.test(key));
  const phonetic = kana.map(createPhoneticKey).filter(Boolean);
  return {
    typed,
    inferred: [
      ...kana,
      ...phonetic.filter((key) => key.length >= MIN_PARTIAL_PHONETIC_LENGTH),
    ].filter((key) => !typed.includes(key)),
    all: [...new Set([...typed, ...kana, ...phonetic])],
  };
}

/** Returns `ふる` for `ふるs` and for `hurus`, or null if the query does not end in that way. */
export function removeUnfinishedSyllable(query: string): string | null {
  const kana = convertRomaji(foldText(query));
  const shortened = kana.replace(TRAILING_CONSONANTS, '');
  return shortened === kana || LATIN_LETTER.test(shortened) ? null : shortened;
}

function convertRomaji(foldedText: string): string {
  if (!LATIN_LETTER.test(foldedText)) return foldedText;
  // Traditional Hepburn writes "tombo" for とんぼ, and passports write "ohno" for おおの.
  const keyboardRomaji = foldedText.replace(/m(?=[bmp])/g, 'n').replace(/oh(?![aeiouy])/g, 'o');
  return foldText(toKana(keyboardRomaji));
}
