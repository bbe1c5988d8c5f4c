import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { spyOnAudio } from '../support/browser/audio-spy';
import {
  expectHeading,
  expectText,
  getButton,
  pressButton,
  selectChip,
  selectTab,
} from '../support/browser/page-actions';
import { startSuiteBrowser } from '../support/browser/suite-browser';
import { startSuiteServer } from '../support/suite-server';
import { createOwner } from '../support/test-users';

const server = await startSuiteServer();
const { openApp } = await startSuiteBrowser(server);

async function openHome() {
  return openApp({ user: await createOwner(server, { person: { birthYear: 1950 } }) });
}

async function searchByWords(page: Page, query: string) {
  await pressButton(page, 'Search by words');
  await page.getByRole('searchbox').fill(query);
}

async function playFurusato(page: Page) {
  const getSounds = await spyOnAudio(page);
  await searchByWords(page, 'ふるさと');
  await pressButton(page, 'Play Furusato');
  await expect.poll(getSounds).toMatchObject([{ isPlaying: true }]);
  return getSounds;
}

test('acceptance 10: Era Hits for birth year 1950 shows 1960 to 1980', async () => {
  const page = await openHome();
  await pressButton(page, 'See all by year');
  const yearHeadings = page.getByRole('heading', { name: /^\d{4} / });
  expect(await yearHeadings.first().innerText()).toBe('1960 (Showa 35) · age 10');

  const expectedYears = Array.from({ length: 21 }, (_, index) => String(1960 + index));
  expect(await page.getByRole('radio').allInnerTexts()).toEqual(['All', ...expectedYears]);
  await selectChip(page, '1980');
  await expectHeading(page, '1980 (Showa 55) · age 30');
});

test('a search by lyric shows the line that matched', async () => {
  const page = await openHome();
  await searchByWords(page, 'うさぎおいし');
  await getButton(page, /^Furusato.*“.*かの山/).waitFor();
});

test('results arrive during Japanese composition without committing it', async () => {
  const page = await openHome();
  await searchByWords(page, '');
  const session = await page.context().newCDPSession(page);
  await session.send('Input.imeSetComposition', {
    text: 'ふるさと',
    selectionStart: 4,
    selectionEnd: 4,
  });
  await expectText(page, 'Furusato');
  await session.send('Input.insertText', { text: '故郷' });
  expect(await page.getByRole('searchbox').inputValue()).toBe('故郷');
});

test('Song Detail shows the words and credits of a free song', async () => {
  const page = await openHome();
  await searchByWords(page, 'うさぎおいし');
  await pressButton(page, /^Furusato/);
  await expectHeading(page, 'Lyrics');
  await expectText(page, /岡野貞一/);
});

test('Song Detail says when a song has no preview', async () => {
  const page = await openHome();
  await searchByWords(page, '川の流れのように');
  await pressButton(page, /Hibari Misora/);
  await expectText(page, 'Preview not available for this song.');
});

test('the mini player opens the playing song from another tab', async () => {
  const page = await openHome();
  await playFurusato(page);
  await selectTab(page, 'Album');
  await pressButton(page, 'Open Furusato');
  await getButton(page, 'Stop preview').waitFor();
});

test('a preview stops when recording starts', async () => {
  const page = await openHome();
  const getSounds = await playFurusato(page);
  await pressButton(page, 'Back');
  await pressButton(page, 'Hum to find');
  await page.getByRole('timer').waitFor();
  expect(await getSounds()).toMatchObject([{ isPlaying: false }]);
});

test('playing offline says that a connection is needed', async () => {
  const page = await openHome();
  await searchByWords(page, 'ふるさと');
  await expectText(page, 'Furusato');
  await page.context().setOffline(true);
  await pressButton(page, 'Play Furusato');
  await expectText(page, 'Connection needed to play songs.');
});

test('the list of songs to hum loads its next page on scrolling', async () => {
  const page = await openHome();
  await pressButton(page, 'See all songs');
  await getButton(page, /^Play /)
    .first()
    .hover();
  const nextPage = page.waitForResponse(/\/songs\/hummable.*cursor=/);
  await page.mouse.wheel(0, 5000);
  expect((await (await nextPage).json()).songs).not.toHaveLength(0);
});
