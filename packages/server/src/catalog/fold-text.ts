import { getCommonKanji } from './kanji-variants';

/** The distance in code points from a hiragana to its katakana. */
export const KATAKANA_OFFSET = 0x60;

const LATIN_DIACRITICS = /[\u0300-\u036f]/g;
/** Spaces, punctuation and decoration. `%`, `_` and `#` are read aloud, so they stay. */
const IGNORED_CHARACTERS = /(?![%_#])[\p{Z}\p{P}\p{C}\p{Sk}\p{Variation_Selector}~−♪☆★♡♥ʻ]/gu;
/** A character, its voicing mark if it has one, and a mark that repeats the character. */
const ITERATION_MARK = /(.)(\u3099?)[々ゝヽ]/gu;

const KANA_SPELLINGS: Record<string, string> = {
  ゔぁ: 'ば',
  ゔぃ: 'び',
  ゔぇ: 'べ',
  ゔぉ: 'ぼ',
  ゔ: 'ぶ',
  ゐ: 'い',
  ゑ: 'え',
  ぢ: 'じ',
  づ: 'ず',
  ゖ: 'が',
};
const VARIANT_KANA = new RegExp(Object.keys(KANA_SPELLINGS).join('|'), 'g');

/**
 * Maps the ways of writing one name to one string. It ignores width, case, accents, spaces,
 * punctuation, the choice of kana script and old kanji forms. The result can be empty.
 */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(LATIN_DIACRITICS, '')
    .replaceAll('&', 'and')
    .replace(IGNORED_CHARACTERS, '')
    .replace(ITERATION_MARK, '$1$2$1')
    .normalize('NFC')
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET))
    .replace(VARIANT_KANA, (kana) => KANA_SPELLINGS[kana])
    .replace(/\p{Script=Han}/gu, getCommonKanji);
}
