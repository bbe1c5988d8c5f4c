import type { Candidate } from '@anouta/core';
import type { Page } from 'playwright-core';
import { requireSuccess } from '../support/family-records';
import { createTuneClip } from '../support/test-clips';
import type { StepContext } from './tour';
import { FEATURED_SONG } from './tour-family';

const TOAST_DURATION_MS = 5000;

/** Matches text that starts with `prefix`, wherever the app has broken its lines. */
function createPrefixPattern(prefix: string) {
  const characters = [...prefix.replace(/\s/g, '')];
  const escapedCharacters = characters.map((character) =>
    character.replace(/[$(-+./?[-^{-}]/, '\\$&'),
  );
  return new RegExp(`^${escapedCharacters.join('\\s*')}`);
}

export function findText(page: Page, prefix: string) {
  return page.getByText(createPrefixPattern(prefix)).filter({ visible: true }).first();
}

export function findButton(page: Page, labelPrefix: string) {
  return page.getByRole('button', { name: createPrefixPattern(labelPrefix) }).first();
}

/** Presses one button after another. */
export async function pressButtons(page: Page, ...labelPrefixes: string[]) {
  for (const labelPrefix of labelPrefixes) await findButton(page, labelPrefix).click();
}

/** Stops `Date.now()`, so that a recording lasts until `advanceRecording` ends it. */
export function freezeDate(page: Page) {
  return page.clock.setFixedTime(Date.now());
}

export async function advanceRecording(page: Page, seconds: number) {
  await page.locator('[role=meter]:not([aria-valuenow="0"])').waitFor();
  await page.clock.setFixedTime((await page.evaluate(() => Date.now())) + seconds * 1000);
}

/** The toast must have appeared after `freezeDate`. */
export function dismissToast(page: Page) {
  return page.clock.fastForward(TOAST_DURATION_MS);
}

/** Answers every later request that matches `urlPattern` with `json`. */
export function stubResponse(page: Page, urlPattern: RegExp, json: object) {
  return page.route(urlPattern, (route) => route.fulfill({ json }));
}

/** The server's own result for a synthesised hum of the featured song. */
function fetchHumResult({ user, language }: StepContext) {
  const clip = createTuneClip(FEATURED_SONG.id);
  return requireSuccess(user.uploadClip(`/search/hum?language=${language}`, clip));
}

/** Answers later hum searches with the server's result, after `transformCandidates`. */
export async function stubHumSearch(
  context: StepContext,
  transformCandidates = (candidates: Candidate[]) => candidates,
) {
  const result = await fetchHumResult(context);
  const candidates = transformCandidates(result.candidates);
  await stubResponse(context.page, /search\/hum/, { ...result, candidates });
}
