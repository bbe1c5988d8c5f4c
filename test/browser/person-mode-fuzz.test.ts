import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { createSeededRandom } from '../../dev/seeded-random';
import errorMessages from '../../packages/mobile/src/locales/en/errors.json';
import { injectFault, type Fault } from '../support/browser/fault-injection';
import { VIEWPORTS } from '../support/browser/open-app';
import { getButton } from '../support/browser/page-actions';
import { startSuiteBrowser } from '../support/browser/suite-browser';
import { startSuiteServer } from '../support/suite-server';
import { createSilentClip, createTuneClip } from '../support/test-clips';
import { createOwner } from '../support/test-users';

const server = await startSuiteServer();
const { openApp } = await startSuiteBrowser(server);
const random = createSeededRandom(1);

const ACTION_COUNT = 1000;
const ACTIONS_PER_PHASE = 25;
/** An ended session is final, so it comes last. */
const SESSION_END_INDEX = 900;
const FAULTS: Fault[] = [
  'quota_exhausted',
  'plan_required',
  'unauthorized',
  'family_required',
  'rate_limited',
  'internal_error',
  'network_error',
  'proxy_error',
  'no_response',
];
const FORBIDDEN_TEXT = /[¥$%]|\b[45]\d\d\b|\w_\w|premium|trial|subscri|settings|sign.in|error/i;
/** Each screen of person mode, by its visible words. Any other text fails the test. */
const SCREEN_PATTERNS = {
  menu: /^Anouta Find by voice Songs of those days Messages from family (End|Hold)$/,
  listening: /^Menu (Hum or sing|Finding your song)/,
  noMatch: /^Menu Thank you/,
  invitation: /^Menu Let's listen to songs of those days/,
  songsUnavailable: /^Menu (Just a moment|The songs will be back later)/,
  songs: /^Menu .+ Back (Play|Stop) Next$/,
  message: /^Menu From Hanako/,
  match: /^Menu .*Furusato .*(Play|Stop)$/,
};

/** Phases without a fault alternate with one phase for each fault. */
function getFault(actionIndex: number) {
  if (actionIndex >= SESSION_END_INDEX) return 'session_ended';
  const phaseIndex = Math.floor(actionIndex / ACTIONS_PER_PHASE);
  return phaseIndex % 2 === 0 ? null : FAULTS[phaseIndex % FAULTS.length];
}

/** Runs in the page. A recording then ends at once, and no tap is dropped as a double tap. */
function accelerateClocks() {
  const speed = 100;
  const startTime = Date.now();
  const getElapsedMs = performance.now.bind(performance);
  performance.now = () => getElapsedMs() * speed;
  Date.now = () => Math.round(startTime + performance.now());
}

function getRandomPoint() {
  const { width, height } = VIEWPORTS.regular;
  return [random.nextUniform() * width, random.nextUniform() * height] as const;
}

async function performRandomAction(page: Page) {
  const roll = random.nextUniform();
  if (roll < 0.01) {
    await page.reload();
    await getButton(page, 'End').waitFor();
  } else if (roll < 0.13) {
    await page.keyboard.press('Escape');
  } else if (roll < 0.28) {
    // The events are sent together, so that a slow machine cannot turn a swipe into a hold.
    const { mouse } = page;
    await Promise.all([
      mouse.move(...getRandomPoint()),
      mouse.down(),
      mouse.move(...getRandomPoint()),
      mouse.up(),
    ]);
  } else {
    await page.touchscreen.tap(...getRandomPoint());
  }
}

/** Asserts that the screen shows nothing forbidden, and returns its name if it is a known one. */
async function inspectScreen(page: Page) {
  const rawText = await page.evaluate(() => document.body.innerText);
  // Icons are glyphs of the private use area.
  const text = rawText.replace(/[\s\ue000-\uf8ff]+/g, ' ').trim();
  expect(text).not.toMatch(FORBIDDEN_TEXT);
  expect(Object.values(errorMessages).filter((message) => text.includes(message))).toEqual([]);
  return {
    text,
    screenName: Object.entries(SCREEN_PATTERNS).find(([, pattern]) => pattern.test(text))?.[0],
  };
}

/** A new screen has no text until its first layout. */
async function waitForKnownScreen(page: Page) {
  const deadline = Date.now() + 20_000;
  for (;;) {
    const { text, screenName } = await inspectScreen(page);
    if (screenName) return screenName;
    if (Date.now() > deadline) throw new Error(`Not a screen of person mode: "${text}"`);
  }
}

test('1,000 random actions under failing responses never leave person mode or show a price or an error', async () => {
  const owner = await createOwner(server, { displayName: 'Hanako' });
  for (const text of ['Good morning', 'See you on Sunday. '.repeat(20)]) {
    await owner.post('/talk', { text, forPersonMode: true });
  }
  const { body: matchResult } = await owner.uploadClip('/search/hum', createTuneClip('furusato'));
  const searchResults = [matchResult, { ...matchResult, status: 'no_match', candidates: [] }];
  const previewBytes = Buffer.from(createSilentClip(30));
  const page = await openApp({ user: owner, isPersonMode: true });
  await getButton(page, 'End').waitFor();

  let fault: Fault | null = null;
  let searchCount = 0;
  const injectedFaults = new Set<Fault>();
  await page.route(`${server.url}/**`, (route) => {
    const { pathname } = new URL(route.request().url());
    if (fault) {
      injectedFaults.add(fault);
      return injectFault(route, fault);
    }
    // An accelerated recording is too short to recognise, and rendering previews is slow.
    if (pathname === '/search/hum')
      return route.fulfill({ json: searchResults[searchCount++ % searchResults.length] });
    if (pathname.endsWith('/preview')) return route.fulfill({ body: previewBytes });
    return route.continue();
  });
  await page.addInitScript(accelerateClocks);
  await page.reload();
  await getButton(page, 'End').waitFor();

  const visitedScreens = new Set<string>();
  for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex++) {
    fault = getFault(actionIndex);
    await performRandomAction(page);
    // Half of the recordings run to their end, and the next action interrupts the others.
    const shouldAwaitSearch = actionIndex % 2 === 0 && fault !== 'no_response';
    let screenName;
    do {
      screenName = await waitForKnownScreen(page);
      visitedScreens.add(screenName);
    } while (screenName === 'listening' && shouldAwaitSearch);
  }

  expect(injectedFaults).toEqual(new Set([...FAULTS, 'session_ended']));
  expect(visitedScreens).toEqual(new Set(Object.keys(SCREEN_PATTERNS)));
}, 600_000);
