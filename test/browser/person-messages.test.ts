import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { spyOnSpeech } from '../support/browser/device-spies';
import { restartOffline } from '../support/browser/offline';
import { VIEWPORTS, type AppOptions } from '../support/browser/open-app';
import {
  expectHeading,
  expectText,
  fillField,
  getButton,
  pressButton,
  selectTab,
} from '../support/browser/page-actions';
import { pressPersonButton } from '../support/browser/person-actions';
import { startSuiteBrowser } from '../support/browser/suite-browser';
import { startSuiteServer } from '../support/suite-server';
import { createOwner } from '../support/test-users';

const server = await startSuiteServer();
const { openApp } = await startSuiteBrowser(server);
const LAYOUT_DELAY_MS = 1500;
const LONG_MESSAGE = `${'庭の梅が咲きました🌸Sunday に、みんなで会いに行きます。'.repeat(4)}お大事に`;

async function openMessages(texts: string[], options?: AppOptions) {
  const owner = await createOwner(server, { displayName: 'Hanako' });
  for (const text of texts) await owner.post('/talk', { text, forPersonMode: true });
  const page = await openApp({ user: owner, isPersonMode: true, ...options });
  await pressPersonButton(page, 'Messages from family');
  await expectHeading(page, 'From Hanako');
  return { owner, page };
}

function readMessagePage(page: Page) {
  return page.getByRole('article').evaluate((element) => ({
    text: element.textContent,
    hasOverflow: element.scrollHeight > element.clientHeight,
  }));
}

test('acceptance 12: a message marked for person mode appears under Messages from family', async () => {
  const owner = await createOwner(server, { displayName: 'Hanako' });
  await owner.post('/talk', { text: 'For the family only' });
  const page = await openApp({ user: owner });
  await selectTab(page, 'Talk');
  await fillField(page, 'Message', 'See you on Sunday');
  await page.getByRole('checkbox', { name: 'For person mode' }).click();
  await pressButton(page, 'Send');
  await selectTab(page, 'Settings');
  await pressButton(page, 'Start person mode');

  await pressPersonButton(page, 'Messages from family');
  await expectHeading(page, 'From Hanako');
  await expectText(page, 'See you on Sunday');
  expect(await getButton(page, 'Next').count()).toBe(0);
});

test('a new message arrives live, ahead of the older one', async () => {
  const { page, owner } = await openMessages(['Good morning']);
  await owner.post('/talk', { text: 'Good night', forPersonMode: true });
  await expectText(page, 'Good night');
  await pressPersonButton(page, 'Next');
  await expectText(page, 'Good morning');
});

test('a message that its sender deletes disappears', async () => {
  const { page, owner } = await openMessages(['Good morning']);
  const { posts } = (await owner.get('/talk?forPersonMode=true')).body;
  await owner.delete(`/talk/${posts[0].id}`);
  await expectText(page, 'Messages will appear here.');
});

test('messages are readable after a restart in airplane mode', async () => {
  const { page } = await openMessages(['Good morning']);
  await restartOffline(page);
  await pressPersonButton(page, 'Messages from family');
  await expectText(page, 'Good morning');
});

test('a Japanese message is read by a Japanese voice, whatever the language of the app', async () => {
  const { page } = await openMessages(['お元気ですか']);
  const { listUtterances } = await spyOnSpeech(page);
  await pressPersonButton(page, 'Read aloud');
  await expect
    .poll(listUtterances)
    .toEqual([{ text: 'Hanakoからのメッセージです。お元気ですか', lang: 'ja-JP' }]);
});

test('leaving a message stops its speech', async () => {
  const { page } = await openMessages(['Good morning']);
  const { listUtterances } = await spyOnSpeech(page);
  await pressPersonButton(page, 'Read aloud');
  await expect.poll(listUtterances).toHaveLength(1);
  await pressPersonButton(page, 'Menu');
  await expect.poll(listUtterances).toEqual([]);
});

test('the pages of a long message follow the voice', async () => {
  const { page } = await openMessages([LONG_MESSAGE]);
  const { listUtterances, emitBoundary } = await spyOnSpeech(page);
  await pressPersonButton(page, 'Read aloud');
  await expect.poll(listUtterances).toHaveLength(1);
  await emitBoundary('お大事に');
  await expectText(page, /お大事に$/);
});

test('a long message pages without overflow or loss at 320×568 and double text size', async () => {
  const { page } = await openMessages([LONG_MESSAGE], { viewport: VIEWPORTS.small, fontScale: 2 });
  // Pagination follows layout events, which can arrive after the heading is visible.
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  const pages = [await readMessagePage(page)];
  while (await getButton(page, 'More').isVisible()) {
    await pressPersonButton(page, 'More');
    await expect.poll(() => readMessagePage(page)).not.toEqual(pages.at(-1));
    pages.push(await readMessagePage(page));
  }
  expect(pages.filter(({ hasOverflow }) => hasOverflow)).toEqual([]);
  const shownText = pages.map(({ text }) => text).join('');
  expect(shownText.replace(/\s/g, '')).toContain(LONG_MESSAGE.replace(/\s/g, ''));
});
