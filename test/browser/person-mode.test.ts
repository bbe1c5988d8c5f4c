import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { VIEWPORTS } from '../support/browser/open-app';
import { expectText, getButton, pressButton, selectTab } from '../support/browser/page-actions';
import { holdEnd, pressPersonButton, startEndHold } from '../support/browser/person-actions';
import { startSuiteBrowser } from '../support/browser/suite-browser';
import { startSuiteServer } from '../support/suite-server';
import { createOwner } from '../support/test-users';

const server = await startSuiteServer();
const { openApp } = await startSuiteBrowser(server);

/** Opens the menu and stops the page's clock, so that a hold lasts exactly as long as a test says. */
async function openMenuWithPausedClock() {
  const page = await openApp({ user: await createOwner(server), isPersonMode: true });
  await getButton(page, 'End').hover();
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 120_000);
  return page;
}

function isPersonModeActive(page: Page) {
  return page.evaluate(
    () => JSON.parse(localStorage.getItem('anouta.person-mode')!).state.isActive,
  );
}

async function holdEndFor(page: Page, durationMs: number) {
  await startEndHold(page);
  await page.clock.fastForward(durationMs);
  await page.mouse.up();
}

test('acceptance 4: holding End for 1 second stays in person mode, and 2 seconds opens Home', async () => {
  const page = await openMenuWithPausedClock();
  await holdEndFor(page, 1000);
  await page.clock.fastForward(5000);
  expect(await isPersonModeActive(page)).toBe(true);
  await getButton(page, 'Find by voice').waitFor();

  await holdEndFor(page, 2000);
  await page.clock.resume();
  await getButton(page, 'Hum to find').waitFor();
});

test('an early release resets the hold', async () => {
  const page = await openMenuWithPausedClock();
  await holdEndFor(page, 1990);
  await holdEndFor(page, 1990);
  expect(await isPersonModeActive(page)).toBe(true);
});

test('a trembling finger that stays on End completes the hold', async () => {
  const page = await openMenuWithPausedClock();
  const { x, y } = (await getButton(page, 'End').boundingBox())!;
  await startEndHold(page);
  for (const offset of [15, 80, 20, 75]) {
    await page.mouse.move(x + 50 + offset, y + offset);
    await page.clock.fastForward(500);
  }
  await expect.poll(() => isPersonModeActive(page)).toBe(false);
});

test('sliding off End cancels the hold', async () => {
  const page = await openMenuWithPausedClock();
  await startEndHold(page);
  await page.mouse.move(5, 5, { steps: 5 });
  await page.clock.fastForward(3000);
  expect(await isPersonModeActive(page)).toBe(true);
});

test('a thumb resting on the screen does not disturb the hold', async () => {
  const page = await openMenuWithPausedClock();
  const { x, y } = (await getButton(page, 'End').boundingBox())!;
  const session = await page.context().newCDPSession(page);
  const thumb = { id: 0, x: 4, y: 30 };
  const finger = { id: 1, x: x + 100, y: y + 40 };
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [thumb] });
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [thumb, finger],
  });
  await expectText(page, 'Hold');
  await page.clock.fastForward(2000);
  await expect.poll(() => isPersonModeActive(page)).toBe(false);
});

test('the second half of a double tap does not press a button of the next screen', async () => {
  const page = await openMenuWithPausedClock();
  await getButton(page, 'Messages from family').click();
  await page.clock.fastForward(300);
  await getButton(page, 'Menu').click();
  expect(await getButton(page, 'Find by voice').count()).toBe(0);
});

test('Back leads to the menu, and neither Back nor a restart leads further', async () => {
  const page = await openApp({ user: await createOwner(server), isPersonMode: true });
  await pressPersonButton(page, 'Messages from family');
  await getButton(page, 'Menu').waitFor();
  await page.keyboard.press('Escape');
  await getButton(page, 'End').waitFor();
  await page.keyboard.press('Escape');
  await page.reload();
  await getButton(page, 'End').waitFor();
});

test('without a session, sign-in appears only after End', async () => {
  const page = await openApp({ isPersonMode: true });
  await pressPersonButton(page, 'Find by voice');
  await expectText(page, "Let's listen to songs of those days.");
  await pressPersonButton(page, 'Menu');
  await holdEnd(page);
  await getButton(page, 'Continue with email').waitFor();
});

test('a render error shows a gentle sentence and leads back to the menu', async () => {
  const page = await openApp({ isPersonMode: true });
  await getButton(page, 'End').waitFor();
  const state = { messages: [{ id: 'corrupt', sequence: 1, text: { length: 1 } }] };
  await page.evaluate(
    (json) => localStorage.setItem('anouta.person-messages', json),
    JSON.stringify({ version: 1, state }),
  );
  await page.reload();
  await pressPersonButton(page, 'Messages from family');
  await expectText(page, "Let's go back to the menu.");
  await pressPersonButton(page, 'Menu');
  await getButton(page, 'Find by voice').waitFor();
});

test.each(['ja', 'en'] as const)(
  'the four buttons fit 320×568 at double text size in %s',
  async (language) => {
    const page = await openApp({
      isPersonMode: true,
      language,
      viewport: VIEWPORTS.small,
      fontScale: 2,
    });
    await getButton(page, /^(End|終了)$/).waitFor();
    const buttons = await page.getByRole('button').evaluateAll((elements) =>
      elements.map((element) => ({
        isLargeEnough: element.getBoundingClientRect().height >= 96,
        isOnScreen: element.getBoundingClientRect().bottom <= innerHeight,
        hasOverflow:
          element.scrollHeight > element.clientHeight || element.scrollWidth > element.clientWidth,
      })),
    );
    expect(buttons).toEqual(
      Array(4).fill({ isLargeEnough: true, isOnScreen: true, hasOverflow: false }),
    );
  },
);

test('a refused microphone is explained before person mode starts', async () => {
  const page = await openApp({ user: await createOwner(server), isMicrophoneAllowed: false });
  await selectTab(page, 'Settings');
  await pressButton(page, 'Start person mode');
  await expectText(page, /^Without the microphone, Find by voice will not work/);
  await pressButton(page, 'Start anyway');
  await getButton(page, 'Songs of those days').waitFor();
});
