import type { Page } from 'playwright-core';
import { expectHeading, pressButton } from './page-actions';

/** From Home to the Song Detail of Furusato, in English. */
export async function openFurusato(page: Page) {
  await pressButton(page, 'Search by words');
  await page.getByRole('searchbox').fill('うさぎおいし');
  await pressButton(page, /^Furusato/);
  await expectHeading(page, 'Jot a reaction');
}
