import { expect, test } from 'vitest';
import { openFurusato } from '../support/browser/family-journeys';
import { restartOffline } from '../support/browser/offline';
import {
  expectText,
  fillField,
  getButton,
  getText,
  pressButton,
  selectChip,
  selectTab,
} from '../support/browser/page-actions';
import { startSuiteBrowser } from '../support/browser/suite-browser';
import { startSuiteServer } from '../support/suite-server';
import { listPosts, listReactions, postReaction } from '../support/test-reactions';
import { addMember, createOwner, expirePremium } from '../support/test-users';

const server = await startSuiteServer();
const { openApp } = await startSuiteBrowser(server);

async function openSongAsOwner() {
  const owner = await createOwner(server, { isPremium: true });
  const page = await openApp({ user: owner });
  await openFurusato(page);
  return { owner, page };
}

test("acceptance 8: Smiled is saved, adds the song to the Album and appears on a second member's device", async () => {
  const { owner, page } = await openSongAsOwner();
  const secondPage = await openApp({ user: await addMember(server, owner), language: 'ja' });
  await selectTab(secondPage, 'トーク');
  await expectText(secondPage, '家族グループに参加しました。');

  await pressButton(page, 'Smiled');

  await expectText(secondPage, '笑顔になった');
  expect(await listReactions(owner)).toMatchObject([{ type: 'smiled' }]);
  await selectTab(page, 'Album');
  await getButton(page, /^Furusato.*Smiled: 1$/).waitFor();
});

test('acceptance 9: a reaction recorded in airplane mode changes from local to synced', async () => {
  const { owner, page } = await openSongAsOwner();
  await page.context().setOffline(true);
  await pressButton(page, 'Sang along');
  await expectText(page, 'Saved locally');
  const reconnectTime = Date.now();

  await page.context().setOffline(false);

  await expectText(page, 'Synced');
  const reactions = await listReactions(owner);
  expect(reactions).toMatchObject([{ type: 'sang_along' }]);
  expect(Date.parse(reactions[0].at)).toBeLessThan(reconnectTime);
});

test('a queued reaction and its note survive a restart', async () => {
  const { owner, page } = await openSongAsOwner();
  await page.context().setOffline(true);
  await pressButton(page, 'Calm');
  await pressButton(page, 'Add a note');
  await fillField(page, 'Note', 'Fell asleep smiling');
  await pressButton(page, 'Save');

  await restartOffline(page);
  await selectTab(page, 'Talk');
  await expectText(page, 'Saved locally');
  await page.context().setOffline(false);

  await expect.poll(() => listReactions(owner)).toMatchObject([{ note: 'Fell asleep smiling' }]);
});

test('a refused reaction stays visible with its reason until it is discarded', async () => {
  const { owner, page } = await openSongAsOwner();
  await page.context().setOffline(true);
  await pressButton(page, 'Smiled');
  await selectTab(page, 'Album');
  await expirePremium(server, owner);
  await page.context().setOffline(false);

  await pressButton(page, 'Review');
  await page.getByRole('alert').getByText('This is part of Premium.').waitFor();
  await pressButton(page, 'Discard');
  await expectText(page, 'Nothing here yet.');
});

test('undo after a double tap leaves no reaction', async () => {
  const { owner, page } = await openSongAsOwner();
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await getButton(page, 'Teared up').dblclick();
  await page.clock.resume();
  await expectText(page, 'Synced');

  await pressButton(page, 'Undo');

  await expect.poll(() => listPosts(owner)).toEqual([]);
});

test('Save to album adds the song without a reaction', async () => {
  const { page } = await openSongAsOwner();
  await pressButton(page, 'Save to album');
  await selectTab(page, 'Album');
  await expectText(page, '1 song');
});

test("Don't suggest this song can be reverted", async () => {
  const { owner, page } = await openSongAsOwner();
  const listHiddenSongs = async () => (await owner.get('/hidden-songs')).body.songs;
  await pressButton(page, "Don't suggest this song");
  await expect.poll(listHiddenSongs).toMatchObject([{ id: 'furusato' }]);
  await pressButton(page, 'Suggest this song again');
  await expect.poll(listHiddenSongs).toEqual([]);
});

test('the owner removes a song with its reactions after confirming', async () => {
  const { owner, page } = await openSongAsOwner();
  await postReaction(await addMember(server, owner));
  await pressButton(page, 'Remove from album');
  await pressButton(page, 'Delete');
  await getButton(page, 'Save to album').waitFor();
  expect(await listPosts(owner)).toEqual([]);
});

test("the history lets a member delete their own reaction, and nobody else's", async () => {
  const { owner, page } = await openSongAsOwner();
  await postReaction(owner, { type: 'calm' });
  await postReaction(await addMember(server, owner, 'Kenichi'));
  await pressButton(page, /^Reaction history/);
  await expectText(page, 'Kenichi');

  await getButton(page, 'Delete this reaction').click();
  await pressButton(page, 'Delete');

  await getButton(page, 'Delete this reaction').waitFor({ state: 'detached' });
  await expect.poll(() => listReactions(owner)).toMatchObject([{ type: 'smiled' }]);
});

test('the whole album can be filtered after a start with no network', async () => {
  const owner = await createOwner(server, { isPremium: true });
  await postReaction(owner, { type: 'teared_up' });
  const { songs } = (await owner.get('/songs/era?from=1955&to=1975')).body;
  await Promise.all(songs.slice(0, 100).map(({ id }) => owner.put(`/albums/${id}`)));
  const page = await openApp({ user: owner });
  await selectTab(page, 'Album');
  await expectText(page, '101 songs');

  await restartOffline(page);
  await selectTab(page, 'Album');
  await selectChip(page, 'Teared up');

  await expectText(page, 'Furusato');
  expect(await getText(page, '1 song').count()).toBe(1);
});
