// Usage: npx tsx test/support/browser/record-phone-cache.ts OUTPUT_FILE
// Run it once per release. Later releases must open the file unchanged.
import { writeFile } from 'node:fs/promises';
import { waitForCard } from '../family-records';
import { postReaction } from '../test-reactions';
import { startTestServer, type TestServer } from '../test-server';
import { addMember, createOwner } from '../test-users';
import { launchChromium } from './chromium';
import serveApp from './global-setup';
import { openAppPage } from './open-app';
import { expectText, fillField, pressButton, selectTab } from './page-actions';
import { readPhoneCache, writePhoneCache } from './phone-cache';

/** Keeps the fixture small. */
const PLAYLIST_ITEM_COUNT = 2;

async function createSampleFamily(server: TestServer) {
  const owner = await createOwner(server, { isPremium: true });
  const member = await addMember(server, owner);
  await postReaction(member, { note: '二番まで歌いました。' });
  await member.post('/talk', { text: '日曜日に会いに行きます。', forPersonMode: true });
  await owner.post('/songs/furusato/card', { language: 'ja' });
  await waitForCard(owner, 'furusato');
  return owner;
}

const outputFile = process.argv[2];
const stopServingApp = await serveApp();
const server = await startTestServer();
const browser = await launchChromium();
try {
  const user = await createSampleFamily(server);
  const page = await openAppPage(browser, server.url, { user, language: 'ja', isPersonMode: true });
  await page.waitForFunction(() =>
    localStorage.getItem('anouta.person-playlist')?.includes('furusato'),
  );
  await writePhoneCache(page, {
    'anouta.preferences': { state: { chosenLanguage: 'ja', textScale: 'xlarge' }, version: 1 },
    'anouta.person-mode': { state: { isActive: false }, version: 1 },
  });
  await page.reload({ waitUntil: 'networkidle' });

  await selectTab(page, 'トーク');
  await expectText(page, '二番まで歌いました。');
  await page.context().setOffline(true);
  await fillField(page, 'メッセージ', '書きかけのメッセージ');
  await pressButton(page, '「故郷」を開く');
  await pressButton(page, '穏やかだった');

  const cache = await readPhoneCache(page);
  cache['anouta.person-playlist'].state.items.splice(PLAYLIST_ITEM_COUNT);
  const json = JSON.stringify(cache, null, 2);
  await writeFile(outputFile, `${json.replaceAll(server.url, 'https://anouta.invalid')}\n`);
} finally {
  await browser.close();
  await server.stop();
  await stopServingApp();
}
