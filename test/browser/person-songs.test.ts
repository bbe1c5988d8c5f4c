import { expect, test } from 'vitest';
import { spyOnAudio } from '../support/browser/audio-spy';
import { spyOnWakeLocks } from '../support/browser/device-spies';
import { expectHeading, expectText, getButton } from '../support/browser/page-actions';
import { pressPersonButton } from '../support/browser/person-actions';
import { startSuiteBrowser } from '../support/browser/suite-browser';
import { startSuiteServer } from '../support/suite-server';
import { addFamilySong, addRecordedTake } from '../support/test-takes';
import { createOwner } from '../support/test-users';

const server = await startSuiteServer();
const { openApp } = await startSuiteBrowser(server);
/** At this rate no song ends during a test. */
const SLOW_PLAYBACK_RATE = 0.1;

/** Opens the menu for a family whose playlist starts with recordings of Furusato and Festival. */
async function openMenu(playbackRate = SLOW_PLAYBACK_RATE) {
  const owner = await createOwner(server, { displayName: 'Hanako' });
  await addRecordedTake(owner, await addFamilySong(owner, 'Festival'));
  await addRecordedTake(owner, 'furusato');
  const page = await openApp({ user: owner, isPersonMode: true });
  return { owner, page, getSounds: await spyOnAudio(page, playbackRate) };
}

test('one tap plays, and the next song follows by itself', async () => {
  const { page, getSounds } = await openMenu(8);
  await pressPersonButton(page, 'Songs of those days');
  await expect
    .poll(async () => new Set((await getSounds()).map(({ url }) => url)).size)
    .toBeGreaterThan(1);
});

test('a song is shown with its words and the name of its singer', async () => {
  const { page } = await openMenu();
  await pressPersonButton(page, 'Songs of those days');
  await expectText(page, 'Sung by Hanako');
  await expectText(page, /^兎追いしかの山/);
});

test('the screen stays awake only while a song plays', async () => {
  const { page } = await openMenu();
  const countWakeLocks = await spyOnWakeLocks(page);
  await pressPersonButton(page, 'Songs of those days');
  await expect.poll(countWakeLocks).toBe(1);
  await pressPersonButton(page, 'Stop');
  await expect.poll(countWakeLocks).toBe(0);
});

test('a song that the family hides while it plays gives way to the next', async () => {
  const { page, owner } = await openMenu();
  await pressPersonButton(page, 'Songs of those days');
  await expectHeading(page, 'Furusato');
  await owner.put('/hidden-songs/furusato');
  await expectHeading(page, 'Festival');
});

test('offline the songs give way to a gentle sentence, and return with the connection', async () => {
  const { page, getSounds } = await openMenu();
  await getButton(page, 'End').waitFor();
  await page.context().setOffline(true);
  await pressPersonButton(page, 'Songs of those days');
  await expectText(page, 'The songs will be back later.');
  await page.context().setOffline(false);
  await pressPersonButton(page, 'Once more');
  // Any song may play: the app skips those that fail before it learns that it is offline.
  await expect.poll(getSounds).toContainEqual(expect.objectContaining({ isPlaying: true }));
});
