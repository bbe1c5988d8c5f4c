import type { Page } from 'playwright-core';

export interface LayoutLimits {
  minTargetSize: number;
  minPlayButtonSize: number;
  minFontSize: number;
  allowsSplitWords?: boolean;
}

export const FAMILY_LIMITS: LayoutLimits = {
  minTargetSize: 56,
  minPlayButtonSize: 56,
  minFontSize: 16,
};
export const PERSON_MODE_LIMITS: LayoutLimits = {
  minTargetSize: 96,
  minPlayButtonSize: 120,
  minFontSize: 32,
};

export const CONTROL_SELECTOR =
  'input, textarea, [role=button], [role=radio], [role=checkbox], [role=tab]';

/** Measures the open dialog, or else the visible screen, including what is scrolled out of view. */
export function findLayoutFaults(page: Page, limits: LayoutLimits) {
  return page.evaluate(measureLayout, { ...limits, controlSelector: CONTROL_SELECTOR });
}

/** Runs in the page, so it cannot refer to anything outside itself. */
function measureLayout({
  minTargetSize,
  minPlayButtonSize,
  minFontSize,
  allowsSplitWords,
  controlSelector,
}) {
  const TOLERANCE_PX = 1.5;
  const PLAY_LABEL = /^(Play|Stop|聴く|止める)$/;
  const root = document.querySelector('[role=dialog]') ?? document.body;
  const faults = new Set<string>();

  function addFault(kind: string, element: Element) {
    faults.add(`${kind}: ${(element.ariaLabel ?? element.textContent).slice(0, 40)}`);
  }

  function isExposed(element: Element) {
    return element.checkVisibility() && !element.closest('[aria-hidden=true]');
  }

  function listAncestors(element: Element): Element[] {
    return element === root ? [root] : [element, ...listAncestors(element.parentElement)];
  }

  function isScrollable(element: Element, property: 'overflowX' | 'overflowY') {
    return ['auto', 'scroll'].includes(getComputedStyle(element)[property]);
  }

  /** For each match of `pattern`, one rectangle for every line that it occupies. */
  function measureMatches(node: Text, pattern: RegExp) {
    return [...node.data.matchAll(pattern)].map((match) => {
      const range = document.createRange();
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      return [...range.getClientRects()];
    });
  }

  /** Whether `rects` leave an ancestor, up to the first one that scrolls along that axis. */
  function hasOverflow(element: Element, rects: DOMRect[], [property, start, end]) {
    for (const ancestor of listAncestors(element)) {
      if (isScrollable(ancestor, property)) return false;
      if (getComputedStyle(ancestor).display === 'contents') continue;
      const box = ancestor.getBoundingClientRect();
      if (
        rects.some(
          (rect) => Math.max(box[start] - rect[start], rect[end] - box[end]) > TOLERANCE_PX,
        )
      )
        return true;
    }
    return false;
  }

  function checkOverflow(element: Element, rects: DOMRect[]) {
    if (hasOverflow(element, rects, ['overflowX', 'left', 'right']))
      addFault('horizontal overflow', element);
    if (hasOverflow(element, rects, ['overflowY', 'top', 'bottom']))
      addFault('vertical overflow', element);
  }

  function areOverlapping(first: DOMRect, second: DOMRect) {
    const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
    const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
    return Math.min(width, height) > TOLERANCE_PX;
  }

  /** Scrolling content passes under the bars, and a toast covers the page, so each is a layer. */
  function findLayer(element: Element) {
    return listAncestors(element).find(
      (ancestor) => isScrollable(ancestor, 'overflowY') || ancestor.matches('[data-testid=toast]'),
    );
  }

  for (const control of [...root.querySelectorAll(controlSelector)].filter(isExposed)) {
    const rect = control.getBoundingClientRect();
    const minSize = PLAY_LABEL.test(control.ariaLabel) ? minPlayButtonSize : minTargetSize;
    if (Math.round(Math.min(rect.width, rect.height)) < minSize) addFault('small target', control);
    checkOverflow(control, [rect]);
  }

  const measuredTexts = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const element = node.parentElement;
    if (node.data.trim() === '' || !isExposed(element)) continue;

    // Spaces are left out, because they may hang past the end of a line.
    const rects = measureMatches(node, /\S+/g).flat();
    const layer = findLayer(element);
    checkOverflow(element, rects);
    if (parseFloat(getComputedStyle(element).fontSize) < minFontSize)
      addFault('small text', element);
    const wordRects = measureMatches(node, /(?<!\S)[A-Za-z']+(?=[.,?]*(\s|$))/g);
    if (!allowsSplitWords && wordRects.some((lineRects) => lineRects.length > 1))
      addFault('split word', element);
    const neighbourRects = measuredTexts
      .filter((text) => text.layer === layer)
      .flatMap((text) => text.rects);
    if (rects.some((rect) => neighbourRects.some((other) => areOverlapping(rect, other))))
      addFault('overlapping text', element);
    measuredTexts.push({ layer, rects });
  }
  return [...faults];
}
