import type { Page } from 'playwright-core';
import { afterEach, expect, test, vi } from 'vitest';
import { templateTextGenerator } from '../../dev/server/template-text-generator';
import { openFurusato } from '../support/browser/family-journeys';
import { restartOffline } from '../support/browser/offline';
import {
  expectHeading,
  expectText,
  getButton,
  getText,
  pressButton,
  selectTab,
} from '../support/browser/page-actions';
import { startSuiteBrowser } from '../support/browser/suite-browser';
import { startSuiteServer } from '../support/suite-server';
import { createCardClient } from '../support/test-cards';
import { createTuneClip } from '../support/test-clips';
import { createOwner, expirePremium, type TestMember } from '../support/test-users';

const generateText = vi.fn(templateTextGenerator.generateText);
const server = await startSuiteServer({ services: { textGenerator: { generateText } } });
const { openApp, setMicrophoneAudio } = await startSuiteBrowser(server);
const RECALL_QUESTION = /remember|recall|what year|who sang|name of/i;
/** Furusato is older than the test person, so its card is set in the year that they were 10. */
const CARD_YEAR = 'Showa 30';

afterEach(() => generateText.mockReset());

function createFurusatoCard(user: TestMember) {
  return createCardClient(user, { songId: 'furusato', language: 'en' }).openAndWait();
}

async function openSongAs(user: TestMember) {
  const page = await openApp({ user });
  await openFurusato(page);
  return page;
}

async function regenerateCard(page: Page) {
  await pressButton(page, 'Rewrite');
  await pressButton(page, 'Write a new card');
}

test('acceptance 7: a matched song shows a card with 1 story and 3 questions, none of them recall', async () => {
  await setMicrophoneAudio(createTuneClip('furusato', { durationSeconds: 15 }));
  const owner = await createOwner(server, { isPremium: true });
  const page = await openApp({ user: owner });
  await pressButton(page, 'Hum to find');
  await expectHeading(page, 'Results');
  await pressButton(page, /^Furusato/);

  await expectText(page, CARD_YEAR);
  await expectText(page, 'Age 10 · Osaka');
  await expectText(page, (await owner.get('/songs/furusato/card?language=en')).body.story);
  await pressButton(page, 'Open the card');
  await expectText(page, /There are no right answers/);
  const questions = await page.getByRole('listitem').allInnerTexts();
  expect(questions).toHaveLength(3);
  expect(questions.join(' ')).not.toMatch(RECALL_QUESTION);
});

test('the third regeneration is the last that is offered', async () => {
  const page = await openSongAs(await createOwner(server, { isPremium: true }));
  for (const hint of ['3 rewrites left', '2 rewrites left', '1 rewrite left']) {
    await expectText(page, hint);
    await regenerateCard(page);
  }
  await expectText(page, 'No rewrites left for this song');
  expect(await getButton(page, 'Rewrite').count()).toBe(0);
});

test('a failed card can be retried', async () => {
  generateText.mockRejectedValue(new Error('The model is down.'));
  const page = await openSongAs(await createOwner(server, { isPremium: true }));
  await expectText(page, 'We could not write the card this time.');

  generateText.mockReset();
  await pressButton(page, 'Try again');
  await expectText(page, '3 rewrites left');
});

test('a failed regeneration keeps the last good card', async () => {
  const owner = await createOwner(server, { isPremium: true });
  const { story } = await createFurusatoCard(owner);
  generateText.mockRejectedValue(new Error('The model is down.'));
  const page = await openSongAs(owner);
  await regenerateCard(page);
  await expectText(page, /We could not write a new card/);
  await expectText(page, story!);
});

test('a pending card arrives by polling when WebSockets are blocked', async () => {
  const page = await openApp({ user: await createOwner(server, { isPremium: true }) });
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();
  await openFurusato(page);
  await expectText(page, CARD_YEAR);
});

test('a locked card is written once the trial starts', async () => {
  const page = await openSongAs(await createOwner(server));
  await pressButton(page, 'See Premium');
  await pressButton(page, 'Start the free trial');
  await expectText(page, CARD_YEAR);
});

test('a lapsed family reads, offline, a card that this device never opened', async () => {
  const owner = await createOwner(server, { isPremium: true });
  await owner.put('/albums/furusato');
  const { story } = await createFurusatoCard(owner);
  await expirePremium(server, owner);
  const page = await openApp({ user: owner });
  await page.waitForFunction(() =>
    ['anouta.album', 'anouta.cards'].every((key) =>
      localStorage.getItem(key)?.includes('furusato'),
    ),
  );

  await restartOffline(page);
  await selectTab(page, 'Album');
  await pressButton(page, /^Furusato/);
  await expectText(page, story!);
});

test('a card set in a sensitive period shows neither year nor age', async () => {
  const person = { birthYear: 1949, hometownRegion: 'JP-23' } as const;
  const page = await openSongAs(await createOwner(server, { person, isPremium: true }));
  await expectText(page, 'Aichi');
  expect(await getText(page, /1959|Age 10/).count()).toBe(0);
});
