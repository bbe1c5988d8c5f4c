import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { spyOnAudio } from '../support/browser/audio-spy';
import {
  expectHeading,
  expectText,
  fillField,
  getButton,
  pressButton,
} from '../support/browser/page-actions';
import { startSuiteBrowser } from '../support/browser/suite-browser';
import { startSuiteServer } from '../support/suite-server';
import { createUnknownTuneClip } from '../support/test-clips';
import { addFamilySong, addRecordedTake, listTakes, TAKE_CLIP } from '../support/test-takes';
import { addMember, createOwner, type TestMember } from '../support/test-users';

const server = await startSuiteServer();
const { openApp, setMicrophoneAudio } = await startSuiteBrowser(server);
/** A song of the catalog that has no melody. */
const SONG = { id: 'ringo-no-uta', title: 'Ringo no Uta' };
const TRANSPOSED_HUM = createUnknownTuneClip({
  durationSeconds: 15,
  transposeSemitones: -4,
  seed: 2,
});

async function searchByWords(page: Page, query: string) {
  await pressButton(page, 'Search by words');
  await page.getByRole('searchbox').fill(query);
}

async function findSong(page: Page, title: string) {
  await searchByWords(page, title);
  await pressButton(page, new RegExp(`^${title}`));
}

async function openSongDetail(user: TestMember, title = SONG.title) {
  const page = await openApp({ user });
  await findSong(page, title);
  return page;
}

/** "Finish" is disabled for the first 10 seconds, so pressing it waits that long. */
async function recordTake(page: Page) {
  await pressButton(page, 'Teach this song');
  await pressButton(page, 'Start singing');
  await pressButton(page, 'Finish');
}

function confirmDeletion(page: Page) {
  return page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
}

test('a taught song is found in another key, by the family that taught it and no other', async () => {
  const owner = await createOwner(server);
  await setMicrophoneAudio(TAKE_CLIP);
  const page = await openApp({ user: owner });
  await pressButton(page, 'Hum to find');
  await expectText(page, /^We may not know this tune yet/);
  await getButton(page, /^Teach the song/).waitFor();

  await findSong(page, SONG.title);
  await expectText(page, /^Humming can't find this song yet/);
  await recordTake(page);
  await page.getByRole('img', { name: 'The line of the tune' }).waitFor();
  await pressButton(page, 'Save this take');
  await expectText(page, 'Tune only');

  await setMicrophoneAudio(TRANSPOSED_HUM);
  await page.reload();
  await pressButton(page, 'Hum to find');
  await expectHeading(page, 'Results');
  expect(await page.getByRole('listitem').first().innerText()).toContain(SONG.title);

  const otherPage = await openApp({ user: await createOwner(server) });
  await pressButton(otherPage, 'Hum to find');
  await expectText(otherPage, /^We may not know this tune yet/);
  expect(await otherPage.getByText(SONG.title).count()).toBe(0);
}, 300_000);

test('a hum that missed becomes a take only when the family says yes', async () => {
  const owner = await createOwner(server);
  await setMicrophoneAudio(TAKE_CLIP);
  const page = await openApp({ user: owner });
  await pressButton(page, 'Hum to find');
  await expectHeading(page, 'Results');
  await findSong(page, SONG.title);
  await expectText(page, 'Was this the tune? Keep it for next time.');
  expect(await listTakes(owner, SONG.id)).toEqual([]);

  await pressButton(page, 'Yes, keep it');
  await expectText(page, 'A hum kept by 長女');
});

test('a recording that the singer chooses to keep plays from Song Detail', async () => {
  await setMicrophoneAudio(TAKE_CLIP);
  const page = await openSongDetail(await createOwner(server));
  await recordTake(page);
  await page.getByRole('checkbox', { name: 'Keep my recording', checked: false }).click();
  await pressButton(page, 'Save this take');

  const getSounds = await spyOnAudio(page);
  await pressButton(page, 'Play: Sung by 長女');
  await expect.poll(async () => (await getSounds())[0]?.positionSeconds).toBeGreaterThan(0);
});

test('leaving an unsaved take asks first, and stores nothing', async () => {
  const owner = await createOwner(server);
  await setMicrophoneAudio(TAKE_CLIP);
  const page = await openSongDetail(owner);
  await recordTake(page);
  await expectHeading(page, 'The tune we heard');
  await pressButton(page, 'Back');
  await pressButton(page, 'Leave');
  await getButton(page, 'Teach this song').waitFor();
  expect(await listTakes(owner, SONG.id)).toEqual([]);
});

test('a take without a tune is refused kindly', async () => {
  const page = await openSongDetail(await createOwner(server));
  await recordTake(page);
  await expectText(page, /^We could not quite hear the tune/);
});

test("a member can delete their own take, but not another singer's", async () => {
  const owner = await createOwner(server);
  const member = await addMember(server, owner);
  await addRecordedTake(owner, SONG.id);
  await addRecordedTake(member, SONG.id);
  const page = await openSongDetail(member);
  await expectText(page, 'Sung by 長女');
  expect(await getButton(page, 'Delete: Sung by 長女').count()).toBe(0);

  await pressButton(page, 'Delete: Sung by 長男');
  await confirmDeletion(page);
  await page.getByText('Sung by 長男').waitFor({ state: 'detached' });
});

test('a song that the catalog lacks is added, with its year as people type it', async () => {
  const page = await openApp({ user: await createOwner(server) });
  await searchByWords(page, 'Harbour Fair');
  await pressButton(page, /^Add a song/);
  await fillField(page, 'Year (optional)', '40');
  await pressButton(page, 'Add');
  await expectText(page, /^Please enter a year such as 1965/);

  await fillField(page, 'Artist (optional)', 'Choir');
  await fillField(page, 'Year (optional)', '昭和４０年');
  await pressButton(page, 'Add');
  await expectHeading(page, 'Harbour Fair');
  await expectText(page, 'Choir, 1965');
});

test('a deleted family song leaves the search results', async () => {
  const owner = await createOwner(server);
  await addFamilySong(owner, 'Harbour Fair');
  const page = await openSongDetail(owner, 'Harbour Fair');
  await pressButton(page, 'Delete this song');
  await confirmDeletion(page);
  await expectText(page, 'No songs found.');
});

test('cancelling Add a song asks before it drops what was typed', async () => {
  const page = await openApp({ user: await createOwner(server) });
  await searchByWords(page, 'Harbour Fair Song');
  await pressButton(page, /^Add a song/);
  await fillField(page, 'Artist (optional)', 'Choir');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Keep writing');
  expect(await page.getByRole('textbox', { name: 'Artist (optional)' }).inputValue()).toBe('Choir');
});
