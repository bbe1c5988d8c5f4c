import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { BREAK_RULES, type BreakRule } from './line-break-rules';
import { estimateTextWidth } from './text-width';

/** How many UTF-16 code units a rule sees on each side of a possible break. */
const CONTEXT_LENGTH = 4;

/** Splits `text` into lines of at most `maxWidthEm`. Whitespace stays at the end of each line. */
export function wrapText(text: string, maxWidthEm: number): string[] {
  const lines: string[] = [];
  let line = '';
  for (const segment of splitToFit(text, maxWidthEm, BREAK_RULES)) {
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

function splitToFit(text: string, maxWidthEm: number, rules: BreakRule[]): string[] {
  const [rule, ...fallbackRules] = rules;
  if (!rule) return [text];
  return splitAtBoundaries(text, rule).flatMap((segment) =>
    estimateTextWidth(segment) <= maxWidthEm
      ? [segment]
      : splitToFit(segment, maxWidthEm, fallbackRules),
  );
}

function splitAtBoundaries(text: string, canBreak: BreakRule): string[] {
  const segments: string[] = [];
  let index = 0;
  for (const grapheme of splitGraphemes(text)) {
    const before = text.slice(Math.max(0, index - CONTEXT_LENGTH), index);
    const after = text.slice(index, index + CONTEXT_LENGTH);
    if (index === 0 || canBreak(before, after)) segments.push(grapheme);
    else segments[segments.length - 1] += grapheme;
    index += grapheme.length;
  }
  return segments;
}
