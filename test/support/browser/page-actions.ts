import type { Page } from 'playwright-core';

// Screens lower in a stack stay in the DOM, so these helpers match visible elements only.

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).first().click();
}

export function selectTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function selectChip(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function fillField(page: Page, name: string, value: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(value);
}

export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Fails the test unless `text` becomes visible. */
export function expectText(page: Page, text: string | RegExp) {
  return getText(page, text).first().waitFor();
}

/** Fails the test unless a heading called `name` becomes visible. */
export function expectHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name, exact: true }).first().waitFor();
}

/** Waits until the recording countdown shows `secondsLeft` or less. */
export async function waitForCountdown(page: Page, secondsLeft: number) {
  await page.waitForFunction(
    (limit) => Number(document.querySelector('[role=timer]')?.textContent) <= limit,
    secondsLeft,
  );
}
