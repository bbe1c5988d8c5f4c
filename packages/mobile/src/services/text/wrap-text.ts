import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { estimateTextWidth, isEmoji } from './text-width';

const NO_BREAK_BEFORE =
  /[\s、。，．！？!?,.…・」』）)〜～ーぁぃぅぇぉっゃゅょァィゥェォッャュョ々]/;
const NO_BREAK_AFTER = /[「『（(]/;
const PHRASE_END = /[、。，．！？・：-]/;
const HIRAGANA = /[ぁ-ゖ]/;
const WORD_START = /^[一-鿿ァ-ヺA-Za-z0-9０-９「『（]/;
const HONORIFIC_PREFIX = /[おご]/;

type BoundaryRule = (previous: string, next: string) => boolean;

/** From the most to the least desirable point at which to break a line. */
const BOUNDARY_RULES: BoundaryRule[] = [isPhraseBoundary, isBreakAllowed, (): boolean => true];

/** Splits `text` into lines of at most `maxWidthEm`. Whitespace stays at the end of each line. */
export function wrapText(text: string, maxWidthEm: number): string[] {
  const lines: string[] = [];
  let line = '';
  for (const segment of splitToFit(text, maxWidthEm, BOUNDARY_RULES)) {
    const isLineComplete = line.includes('\n') || estimateTextWidth(line + segment) > maxWidthEm;
    if (line !== '' && isLineComplete) {
      lines.push(line);
      line = '';
    }
    line += segment;
  }
  return line === '' ? lines : [...lines, line];
}

/** Joins wrapped lines for display. Blank lines are dropped. */
export function joinLines(lines: string[]): string {
  return lines.map((line) => line.trim()).join('\n');
}

function splitToFit(text: string, maxWidthEm: number, rules: BoundaryRule[]): string[] {
  const [rule, ...fallbackRules] = rules;
  if (!rule) return [text];
  return splitAtBoundaries(text, rule).flatMap((segment) =>
    estimateTextWidth(segment) <= maxWidthEm
      ? [segment]
      : splitToFit(segment, maxWidthEm, fallbackRules),
  );
}

function splitAtBoundaries(text: string, isBoundary: BoundaryRule): string[] {
  const segments: string[] = [];
  let previous = '';
  for (const grapheme of splitGraphemes(text)) {
    if (previous === '' || isBoundary(previous, grapheme)) segments.push(grapheme);
    else segments[segments.length - 1] += grapheme;
    previous = grapheme;
  }
  return segments;
}

function isBreakAllowed(previous: string, next: string): boolean {
  return !NO_BREAK_AFTER.test(previous) && !NO_BREAK_BEFORE.test(next);
}

/** Japanese has no spaces, but a phrase usually ends where hiragana changes to another script. */
function isPhraseBoundary(previous: string, next: string): boolean {
  if (/\s/.test(previous)) return /\S/.test(next);
  const isHiraganaEnd =
    HIRAGANA.test(previous) && !HONORIFIC_PREFIX.test(previous) && WORD_START.test(next);
  return (
    isBreakAllowed(previous, next) &&
    (PHRASE_END.test(previous) || isEmoji(previous) || isHiraganaEnd)
  );
}
