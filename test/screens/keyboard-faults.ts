import type { Page } from 'playwright-core';
import { VIEWPORTS } from '../support/browser/open-app';
import { DISPLAYS, type Display } from './display';
import { CONTROL_SELECTOR } from './layout-faults';

/** The iOS keyboard with its suggestion bar, on a 320×568 screen. */
const KEYBOARD_HEIGHT = 253;

/** The small displays, reduced to the area above the keyboard. The keyboard covers the tab bar. */
export async function listKeyboardDisplays(page: Page): Promise<Display[]> {
  const tabBarHeight = await page.evaluate(() =>
    document.querySelector('[role=dialog]')
      ? 0
      : (document.querySelector('[role=tablist]')?.offsetHeight ?? 0),
  );
  const { width, height } = VIEWPORTS.small;
  const viewport = { width, height: height - KEYBOARD_HEIGHT + tabBarHeight };
  return DISPLAYS.filter((display) => display.viewport === VIEWPORTS.small).map((display) => ({
    ...display,
    viewport,
  }));
}

export function hasTextField(page: Page) {
  return page.evaluate(() => {
    const root = document.querySelector('[role=dialog]') ?? document.body;
    return [...root.querySelectorAll('input, textarea')].some(
      (field) => field.checkVisibility() && !field.closest('[aria-hidden=true]'),
    );
  });
}

/** Lists the controls that no scrolling brings under a finger. A text field must be visible whole. */
export function findUnreachableControls(page: Page) {
  return page.evaluate((controlSelector) => {
    const root = document.querySelector('[role=dialog]') ?? document.body;
    return [...root.querySelectorAll(controlSelector)]
      .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
      .filter((control) => {
        for (let parent = control.parentElement; parent; parent = parent.parentElement) {
          if (getComputedStyle(parent).overflowY !== 'auto') continue;
          parent.scrollTop +=
            control.getBoundingClientRect().top - parent.getBoundingClientRect().top;
        }
        const { left, top, width, height } = control.getBoundingClientRect();
        const requiredHeight = control.matches('input, textarea') ? height : Math.min(height, 56);
        return [top + 2, top + requiredHeight - 2].some(
          (y) => !control.contains(document.elementFromPoint(left + width / 2, y)),
        );
      })
      .map((control) => `unreachable: ${control.ariaLabel ?? control.textContent}`);
  }, CONTROL_SELECTOR);
}
