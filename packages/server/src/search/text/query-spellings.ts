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
/** In folded text, as in 坂本九の歌, ひばりちゃん and 青い山脈 1949. */
const TRAILING_FILLER = /(さん|ちゃん)?((の|という)(歌|曲|うた)|songs?|\d{4}年?)?$/;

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

/** The query without a filler word or year at its end, and without an unfinished syllable. */
export function listShortenedQueries(query: string): string[] {
  const foldedQuery = foldText(query);
  const kana = convertRomaji(foldedQuery).replace(TRAILING_CONSONANTS, '');
  return [foldedQuery.replace(TRAILING_FILLER, ''), LATIN_LETTER.test(kana) ? '' : kana].filter(
    (shortened) => shortened && shortened !== foldedQuery,
  );
}

function convertRomaji(foldedText: string): string {
  if (!LATIN_LETTER.test(foldedText)) return foldedText;
  // Traditional Hepburn writes "tombo" for とんぼ, and passports write "ohno" for おおの.
  const keyboardRomaji = foldedText.replace(/m(?=[bmp])/g, 'n').replace(/oh(?![aeiouy])/g, 'o');
  return foldText(toKana(keyboardRomaji));
}
