import { KATAKANA_OFFSET } from '../../catalog/fold-text';

/** Spellings that romaji does not tell apart, or that sound alike. */
const HOMOPHONES: Record<string, string> = {
  んあ: 'な',
  んい: 'に',
  んう: 'ぬ',
  んえ: 'ね',
  んへ: 'ね',
  んお: 'の',
  んを: 'の',
  んや: 'にゃ',
  んゆ: 'にゅ',
  んよ: 'にょ',
  は: 'わ',
  へ: 'え',
  を: 'お',
  ぁ: 'あ',
  ぃ: 'い',
  ぅ: 'う',
  ぇ: 'え',
  ぉ: 'お',
  っ: '',
  ー: '',
  林檎: 'りんご',
  薔薇: 'ばら',
  ...Object.fromEntries(
    [...'〇一二三四五六七八九'].map((numeral, digit) => [numeral, String(digit)]),
  ),
};
const HOMOPHONE = new RegExp(Object.keys(HOMOPHONES).join('|'), 'g');
const DOUBLED_N = /ん+(?=[なにぬねのん])/g;

const LONG_VOWEL = new RegExp(
  [
    '(?<=[あかがさざただなばぱまやゃらわ])あ+',
    '(?<=[いきぎしじちにひびぴみり])い+',
    '(?<=[うくぐすずつぬふぶぷむゆゅる])う+',
    '(?<=[えけげせぜてでねべぺめれ])[いえ]+',
    '(?<=[おこごそぞとどのほぼぽもよょろ])[うお]+',
  ].join('|'),
  'g',
);

/**
 * Reduces folded text to its approximate sound, so that とうきょう, とーきょー and the romaji
 * "tokyo" agree. The key is in katakana, which folded text never holds, so one index serves both.
 */
export function createPhoneticKey(foldedText: string): string {
  return foldedText
    .replace(HOMOPHONE, (spelling) => HOMOPHONES[spelling])
    .replace(DOUBLED_N, '')
    .replace(LONG_VOWEL, '')
    .replace(/[ぁ-ん]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_OFFSET));
}
