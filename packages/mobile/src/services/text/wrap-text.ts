import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { BREAK_RULES, getBreakCost, type BreakRule } from './line-break-rules';
import { estimateAdvanceWidth, estimateTextWidth } from './text-width';

/** How many UTF-16 code units a rule sees on each side of a possible break. */
const CONTEXT_LENGTH = 4;

/** Outweighs every other cost, so that text takes as few lines as it can. */
const LINE_COST = 10;

interface LineBreak {
  /** The index of the first segment of the next line. */
  endIndex: number;
  /** The cost of this line and of all that follow it. */
  totalCost: number;
}

/**
 * Splits `text` into lines of at most `maxWidthEm`, of even length and ending at punctuation where
 * possible. Whitespace stays at the end of each line.
 */
export function wrapText(text: string, maxWidthEm: number): string[] {
  const segments = splitToFit(text, maxWidthEm, BREAK_RULES);
  const lineBreaks = findLineBreaks(segments, maxWidthEm);
  const lines: string[] = [];
  for (let index = 0; index < segments.length; index = lineBreaks[index].endIndex) {
    lines.push(segments.slice(index, lineBreaks[index].endIndex).join(''));
  }
  return lines;
}

/** Joins wrapped lines for display. Blank lines are dropped. */
export function joinLines(lines: string[]): string {
  return lines.map((line) => line.trim()).join('\n');
}

/** For each segment, the best end of a line that starts with it. */
function findLineBreaks(segments: string[], maxWidthEm: number): LineBreak[] {
  const metrics = segments.map((segment) => ({
    width: estimateTextWidth(segment),
    advanceWidth: estimateAdvanceWidth(segment),
    breakCost: getBreakCost(segment),
    endsLine: segment.includes('\n'),
  }));
  const lineBreaks = segments.map((_, index) => ({ endIndex: index + 1, totalCost: Infinity }));
  for (let startIndex = segments.length - 1; startIndex >= 0; startIndex--) {
    let offset = 0;
    for (let endIndex = startIndex + 1; endIndex <= segments.length; endIndex++) {
      const { width, advanceWidth, breakCost, endsLine } = metrics[endIndex - 1];
      const unusedRatio = 1 - (offset + width) / maxWidthEm;
      if (unusedRatio < 0 && endIndex > startIndex + 1) break;

      const remainingCost = lineBreaks.at(endIndex)?.totalCost ?? 0;
      const totalCost = LINE_COST + unusedRatio ** 2 + breakCost + remainingCost;
      if (totalCost <= lineBreaks[startIndex].totalCost)
        lineBreaks[startIndex] = { endIndex, totalCost };
      if (endsLine) break;
      offset += advanceWidth;
    }
  }
  return lineBreaks;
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
