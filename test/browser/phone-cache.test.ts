import { expect, test } from 'vitest';
import { TOKEN_STORAGE_KEY } from '../../dev/app/src/browser/token-storage-key';
import phoneCache from '../fixtures/phone-cache/1.0.0.json';
import { restartOffline } from '../support/browser/offline';
import { expectText, pressButton, selectTab } from '../support/browser/page-actions';
import { readPhoneCache, writePhoneCache } from '../support/browser/phone-cache';
import { startSuiteBrowser } from '../support/browser/suite-browser';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();
const { openApp } = await startSuiteBrowser(server);

async function openFixtureOffline() {
  const page = await openApp();
  await page.getByRole('button').first().waitFor();
  await writePhoneCache(page, {
    ...phoneCache,
    [TOKEN_STORAGE_KEY]: { accessToken: 'unused', refreshToken: 'unused' },
  });
  await restartOffline(page);
  await selectTab(page, 'トーク');
  return page;
}

test('no store of the 1.0.0 phone cache is discarded at start', async () => {
  const page = await openFixtureOffline();
  const storedCache = await readPhoneCache(page);
  for (const [key, { state }] of Object.entries(phoneCache)) {
    expect(storedCache[key].state, key).toMatchObject(state);
  }
});

test('the 1.0.0 phone cache shows its talk, draft, queue, album and card', async () => {
  const page = await openFixtureOffline();
  await expectText(page, '送信待ち');
  await expectText(page, '日曜日に会いに行きます。');
  expect(await page.getByRole('textbox').inputValue()).toBe('書きかけのメッセージ');

  await selectTab(page, 'アルバム');
  await pressButton(page, /^故郷.*笑顔になった 1回, 穏やかだった 1回/);
  await expectText(page, phoneCache['anouta.cards'].state.cards['ja:furusato'].story);
});
