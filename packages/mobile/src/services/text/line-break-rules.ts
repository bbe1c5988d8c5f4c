/** Decides whether a line may break between the texts `before` and `after`. */
export type BreakRule = (before: string, after: string) => boolean;

const NO_BREAK_BEFORE =
  /^[\s、。，．！？!?,.…・：」』）)%〜～ーぁぃぅぇぉっゃゅょァィゥェォッャュョ々]/;
const NO_BREAK_AFTER = /[「『（(]$/;

/** Each pair matches the end of one phrase and the start of the next. */
const PHRASE_BOUNDARIES = [
  // Punctuation, or an emoji.
  [/[、。，．！？・：\u2300-\u2bff\udc00-\udfff-]\ufe0f?$/, /^/],
  [/$/, /^[「『（]/],
  [/を$/, /^/],
  // Hiragana before another script, except in an honorific (お名前) or a compound (思い出).
  [/[ぁ-ゖ](?<![おご]|[一-鿿][いきちみり])$/, /^[一-鿿]/],
  [/[ぁ-ゖ](?<![おご])$/, /^([ァ-ヺA-Za-z0-9０-９]|[おご][一-鿿])/],
  // A particle before a common word that is written in hiragana.
  [
    /[はがにのでともら]$/,
    /^([こそあど]の|[こそど]れ|いつ|いま|まだ|また|もう|すべて|すでに|すぐ|ほか|おすすめ|きっかけ|あり|ある|ない|でき|なり)/,
  ],
];

/** Where to break a phrase that is longer than a line. */
const WORD_BOUNDARIES = [
  [/[ぁ-ゖ](?<![おご])$/, /^[一-鿿]/],
  [/[一-鿿]$/, /^[ァ-ヺ0-9]/],
  [/[ァ-ヺー]$/, /^[一-鿿0-9]/],
  [/[てで]$/, /^[いみ][まる]/],
  [
    /$/,
    /^(くださ|ござい|いただ|でき|あり|なり|しま[すしせ]|され|かも|です|よう|ところ|とき|について)/,
  ],
];

/** From the most to the least desirable point at which to break a line. */
export const BREAK_RULES: BreakRule[] = [
  isPhraseBoundary,
  isWordBoundary,
  isBreakWithoutOrphan,
  isBreakAllowed,
  (): boolean => true,
];

/** From 0 to 1: how awkward it is for a line to end as `line` does. */
export function getBreakCost(line: string): number {
  if (/[。！？.!?]\s*$/.test(line)) return 0;
  if (/[、,]\s*$|[ぁ-ー一-鿿]\s+$/.test(line)) return 0.1;
  const endsWithModifier = /([のなたる]|ない|もう|また|少し)$/.test(line);
  return endsWithModifier ? 0.42 : 0.35;
}

function isBreakAllowed(before: string, after: string): boolean {
  return !NO_BREAK_AFTER.test(before) && !NO_BREAK_BEFORE.test(after);
}

function isBreakWithoutOrphan(before: string, after: string): boolean {
  return isBreakAllowed(before, after) && after.trim().length > 1;
}

function isPhraseBoundary(before: string, after: string): boolean {
  if (/\s$/.test(before)) return /^\S/.test(after);
  return matchesBoundary(PHRASE_BOUNDARIES, before, after);
}

function isWordBoundary(before: string, after: string): boolean {
  return matchesBoundary(WORD_BOUNDARIES, before, after);
}

function matchesBoundary(boundaries: RegExp[][], before: string, after: string): boolean {
  return (
    isBreakAllowed(before, after) &&
    boundaries.some(([end, start]) => end.test(before) && start.test(after))
  );
}
