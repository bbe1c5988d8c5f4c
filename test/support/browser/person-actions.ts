import { setTimeout } from 'node:timers/promises';
import type { Page } from 'playwright-core';
import { DOUBLE_TAP_INTERVAL_MS } from '../../../packages/mobile/src/services/input/tap-guard';
import { getButton, pressButton } from './page-actions';

const END_BUTTON_NAME = /^(End|終了)/;

/** Waits first, so that person mode does not treat the press as the second half of a double tap. */
export async function pressPersonButton(page: Page, name: string | RegExp) {
  await setTimeout(DOUBLE_TAP_INTERVAL_MS);
  await pressButton(page, name);
}

/** Puts the pointer down on End and leaves it there. */
export async function startEndHold(page: Page) {
  await getButton(page, END_BUTTON_NAME).hover();
  await page.mouse.down();
}

/** Holds End until person mode closes. */
export async function holdEnd(page: Page) {
  await startEndHold(page);
  await getButton(page, END_BUTTON_NAME).waitFor({ state: 'detached' });
  await page.mouse.up();
}
