import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Advance widths in em, rounded up, that hold for both weights of BIZ UDPGothic. */
const NARROW_CHARACTERS: [width: number, characters: string][] = [
  [0.35, " ',.:;_i"],
  [0.4, '!jl'],
  [0.5, 'Irt-’“”「」（）・'],
  [0.55, 'f"()'],
  [0.65, 'Jszcvxy1L、。'],
  [0.7, 'Faegk'],
  [0.75, 'ESTYZbdhnopqu'],
  [0.8, '023456789?ABKPRVト'],
  [0.85, 'ょィイドュョ'],
  [0.9, 'CDGHNOQUXwくしっゃゅりァェォクタッヌノヒミャリレ'],
  [0.95, 'うえこじらアウオコシソツニネフマムメヨン'],
];
const WIDTHS_BY_CHARACTER = new Map(
  NARROW_CHARACTERS.flatMap(([width, characters]) =>
    [...characters].map((character) => [character, width] as const),
  ),
);
const FULL_WIDTH = 1;
/** Emoji come from a system font, in which they are wider than a kanji. */
const EMOJI_WIDTH = 1.4;
const SYMBOL_PATTERN = /[\u2300-\u2bff]/;

/** Returns an upper bound, in em, of the width of `text` without its trailing whitespace. */
export function estimateTextWidth(text: string): number {
  return estimateAdvanceWidth(text.trimEnd());
}

/** The same bound, with trailing whitespace. */
export function estimateAdvanceWidth(text: string): number {
  return [...splitGraphemes(text)].reduce((sum, grapheme) => sum + getGraphemeWidth(grapheme), 0);
}

/** Also true of any other grapheme of several code units. */
function isEmoji(grapheme: string): boolean {
  return grapheme.length > 1 || SYMBOL_PATTERN.test(grapheme);
}

function getGraphemeWidth(grapheme: string): number {
  if (isEmoji(grapheme)) return EMOJI_WIDTH;
  return WIDTHS_BY_CHARACTER.get(grapheme) ?? FULL_WIDTH;
}
