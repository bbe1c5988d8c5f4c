import { useMemo } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { paginateText, type TextContent, type TextPage } from '../services/text/paginate-text';
import { useTextScale } from '../stores/preferences-store';
import { FONT_SIZES, LINE_HEIGHT_RATIO } from '../theme';
import { useLayoutSize, type Size } from './use-layout-size';

export const MIN_PERSON_FONT_SIZE = FONT_SIZES.person.large;
/** The space between a page's heading and its body. */
export const HEADING_GAP = 8;

interface Pagination {
  /** Empty until the first layout. */
  pages: TextPage[];
  fontSize: number;
}

interface TextPages extends Pagination {
  /** The height that the longest page leaves unused. */
  freeHeight: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Follows the app's and the system's text size, within the bounds of person mode. */
export function usePersonFontSize(): number {
  const { fontScale } = useWindowDimensions();
  const fontSize = Math.round(FONT_SIZES.person[useTextScale()] * fontScale);
  return Math.min(FONT_SIZES.person.max, Math.max(MIN_PERSON_FONT_SIZE, fontSize));
}

/**
 * Paginates `content` for the view that receives `onLayout`. With `canShrink`, text that needs
 * several pages is set in the minimum font size.
 */
export function useTextPages(
  { title, caption, body }: TextContent,
  { canShrink = false } = {},
): TextPages {
  const { size, onLayout } = useLayoutSize();
  const preferredFontSize = usePersonFontSize();

  const { pages, fontSize } = useMemo((): Pagination => {
    if (!size?.width) return { pages: [], fontSize: preferredFontSize };
    const content = { title, caption, body };
    const pagination = paginateForSize(content, size, preferredFontSize);
    const shouldShrink = canShrink && pagination.pages.length > 1;
    return shouldShrink ? paginateForSize(content, size, MIN_PERSON_FONT_SIZE) : pagination;
  }, [title, caption, body, size, preferredFontSize, canShrink]);

  const lineCount = Math.max(0, ...pages.map((page) => page.lineCount));
  const freeHeight = (size?.height ?? 0) - HEADING_GAP - lineCount * fontSize * LINE_HEIGHT_RATIO;
  return { pages, fontSize, freeHeight, onLayout };
}

function paginateForSize(
  content: TextContent,
  { width, height }: Size,
  fontSize: number,
): Pagination {
  const lineCount = Math.floor((height - HEADING_GAP) / (fontSize * LINE_HEIGHT_RATIO));
  return { pages: paginateText(content, { widthEm: width / fontSize, lineCount }), fontSize };
}
