import { joinLines, wrapText } from './wrap-text';

/** The heading is repeated on every page unless it takes more than this share of one. */
const MAX_REPEATED_HEADING_RATIO = 0.25;
const SENTENCE_END = /[\n。！？.!?]\s*$/;

/** `title` and `caption` form the heading. */
export interface TextContent {
  title?: string;
  caption?: string;
  body?: string;
}

export interface TextPage extends Required<TextContent> {
  lineCount: number;
  /** The index, in the whole body, of the page's first body character. */
  startIndex: number;
}

interface PageCapacity {
  widthEm: number;
  lineCount: number;
}

interface Line {
  field: keyof TextContent;
  text: string;
}

/** Splits `content` into one or more pages, each of which fits `capacity`. */
export function paginateText(content: TextContent, capacity: PageCapacity): TextPage[] {
  const wrapField = (field: Line['field']): Line[] =>
    wrapText(content[field] ?? '', capacity.widthEm).map((text) => ({ field, text }));
  const heading = [...wrapField('title'), ...wrapField('caption')];
  const isHeadingRepeated = heading.length <= capacity.lineCount * MAX_REPEATED_HEADING_RATIO;
  const repeatedLines = isHeadingRepeated ? heading : [];
  const remainingLines = [...(isHeadingRepeated ? [] : heading), ...wrapField('body')];
  const maxLineCount = Math.max(1, capacity.lineCount - repeatedLines.length);

  const pages: TextPage[] = [];
  let startIndex = 0;
  do {
    const lines = [
      ...repeatedLines,
      ...remainingLines.splice(0, countPageLines(remainingLines, maxLineCount)),
    ];
    const bodyLines = selectLines(lines, 'body');
    pages.push({
      title: joinLines(selectLines(lines, 'title')),
      caption: joinLines(selectLines(lines, 'caption')),
      body: joinLines(bodyLines),
      lineCount: lines.length,
      startIndex,
    });
    startIndex += bodyLines.join('').length;
  } while (remainingLines.length > 0);
  return pages;
}

/** Returns the index of the page that shows the body character at `characterIndex`. */
export function findPageIndex(pages: TextPage[], characterIndex: number): number {
  return Math.max(
    0,
    pages.findLastIndex((page) => page.startIndex <= characterIndex),
  );
}

/** Prefers to end a page with a sentence, if the page is then more than half full. */
function countPageLines(lines: Line[], maxLineCount: number): number {
  if (lines.length <= maxLineCount) return lines.length;
  const sentenceLineCount =
    lines.slice(0, maxLineCount).findLastIndex(({ text }) => SENTENCE_END.test(text)) + 1;
  return sentenceLineCount > maxLineCount / 2 ? sentenceLineCount : maxLineCount;
}

function selectLines(lines: Line[], field: Line['field']): string[] {
  return lines.filter((line) => line.field === field).map((line) => line.text);
}
