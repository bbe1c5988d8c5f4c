import type { TextScale } from '@anouta/core';
import type { Page } from 'playwright-core';
import { VIEWPORTS } from '../support/browser/open-app';

/** A recording or a preview updates the page continuously, so waiting needs a limit. */
const MAX_SETTLING_FRAMES = 20;

export interface Display {
  viewport: { width: number; height: number };
  textScale: TextScale;
  /** The system's text size: 2 is 200%. */
  fontScale: number;
}

export const DEFAULT_DISPLAY: Display = {
  viewport: VIEWPORTS.regular,
  textScale: 'large',
  fontScale: 1,
};

const TEXT_SIZES = [
  { textScale: 'large', fontScale: 1 },
  { textScale: 'xlarge', fontScale: 1 },
  { textScale: 'xlarge', fontScale: 2 },
  { textScale: 'large', fontScale: 2 },
] as const;

/** Each differs from the previous one in one setting, and the last is the default display. */
export const DISPLAYS: Display[] = [
  ...TEXT_SIZES.map((size) => ({ ...size, viewport: VIEWPORTS.small })),
  ...TEXT_SIZES.toReversed().map((size) => ({ ...size, viewport: VIEWPORTS.regular })),
];

const displaysByPage = new WeakMap<Page, Display>();

export function formatDisplay({ viewport, textScale, fontScale }: Display) {
  return `${viewport.width}×${viewport.height} ${textScale} ${fontScale * 100}%`;
}

/** Changes the display of the running app, and waits for the new layout. */
export async function applyDisplay(page: Page, display: Display) {
  const { textScale, fontScale } = displaysByPage.get(page) ?? DEFAULT_DISPLAY;
  displaysByPage.set(page, display);
  await page.setViewportSize(display.viewport);
  if (display.textScale !== textScale || display.fontScale !== fontScale) {
    await page.evaluate((textSize) => window.setTextSize(textSize), display);
  }
  await waitForLayout(page);
}

/** A list drifts as its rows change height, which can unmount the row that the next step presses. */
export async function scrollToTop(page: Page) {
  await page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      if (element.scrollTop > 0) element.scrollTop = 0;
    }
  });
  await waitForLayout(page);
}

/** Resolves after a rendered frame in which the DOM did not change. */
export function waitForLayout(page: Page) {
  return page.evaluate(async (maxFrameCount) => {
    let hasChanged = true;
    const mutationObserver = new MutationObserver(() => (hasChanged = true));
    mutationObserver.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    for (let frameCount = 0; hasChanged && frameCount < maxFrameCount; frameCount++) {
      hasChanged = false;
      // `onLayout` runs in a timer after a ResizeObserver callback, so this follows the same path.
      await new Promise((resolve) => {
        new ResizeObserver((_entries, observer) => {
          observer.disconnect();
          setTimeout(resolve);
        }).observe(document.body);
      });
      // React renders in a task of normal priority, which runs before this one.
      await scheduler.postTask(() => {}, { priority: 'background' });
    }
    mutationObserver.disconnect();
  }, MAX_SETTLING_FRAMES);
}
