import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { spyOnAudio } from '../support/browser/audio-spy';
import { completeSetup, signInByEmail } from '../support/browser/journeys';
import {
  expectHeading,
  expectText,
  getButton,
  pressButton,
  waitForCountdown,
} from '../support/browser/page-actions';
import { startSuiteBrowser } from '../support/browser/suite-browser';
import { startSuiteServer } from '../support/suite-server';
import { createTuneClip } from '../support/test-clips';
import { createOwner, exhaustSearchQuota } from '../support/test-users';

const server = await startSuiteServer();
const { openApp, setMicrophoneAudio } = await startSuiteBrowser(server);
const HUM_URL = '**/search/hum?*';
/** Longer than a search, so that Chromium does not loop it during one. */
const FURUSATO_HUM = createTuneClip('furusato', { durationSeconds: 15, transposeSemitones: -5 });

async function recordFourSeconds(page: Page) {
  await pressButton(page, 'Hum to find');
  await waitForCountdown(page, 6);
  await pressButton(page, 'Search now');
}

test('acceptance 6: a hum of 故郷 lists it first, and its preview stops after 30 seconds', async () => {
  await setMicrophoneAudio(FURUSATO_HUM);
  const page = await openApp();
  await signInByEmail(page, server);
  await completeSetup(page);

  await pressButton(page, 'Hum to find');
  await expectHeading(page, 'Results');
  const candidates = await page.getByRole('listitem').allInnerTexts();
  expect(candidates.length).toBeLessThanOrEqual(5);
  expect(candidates[0]).toMatch(/^Furusato\n故郷\n.*1914\n\d+% match/m);

  const getSounds = await spyOnAudio(page, 8);
  await pressButton(page, 'Play Furusato');
  await expect
    .poll(getSounds)
    .toMatchObject([{ positionSeconds: expect.closeTo(30, 0), isPlaying: false }]);
  await getButton(page, 'Play Furusato').waitFor();
});

test('acceptance 5: a denied microphone is explained, with a link to the system settings', async () => {
  const page = await openApp({ user: await createOwner(server), isMicrophoneAllowed: false });
  await pressButton(page, 'Hum to find');
  await expectText(page, 'Anouta needs the microphone to hear the tune.');

  const dialogMessage = page.waitForEvent('dialog').then(async (dialog) => {
    await dialog.dismiss();
    return dialog.message();
  });
  await pressButton(page, 'Open settings');
  expect(await dialogMessage).toContain('system settings');
});

test('the level meter follows the voice', async () => {
  await setMicrophoneAudio(FURUSATO_HUM);
  const page = await openApp({ user: await createOwner(server) });
  await pressButton(page, 'Hum to find');
  const meter = page.getByRole('meter', { name: 'Sound level' });
  await expect
    .poll(async () => Number(await meter.getAttribute('aria-valuenow')))
    .toBeGreaterThan(50);
});

test('stopping before 3 seconds asks for a longer hum', async () => {
  const page = await openApp({ user: await createOwner(server) });
  // With Date frozen, the recorder reports no elapsed time however slowly the test runs.
  await page.clock.setFixedTime(Date.now());
  await pressButton(page, 'Hum to find');
  await pressButton(page, 'Search now');
  await expectText(page, 'Please hum a little longer.');
});

test('a clip that matches nothing offers another try and a search by words', async () => {
  const page = await openApp({ user: await createOwner(server) });
  await recordFourSeconds(page);
  await expectText(page, 'We may not know this tune yet.');
  await getButton(page, 'Try again').waitFor();
  await pressButton(page, 'Search by words');
  await expectHeading(page, 'Search by words');
});

test('recognition is refused offline, before any recording', async () => {
  const page = await openApp({ user: await createOwner(server) });
  await expectText(page, 'See all by year');
  await expectText(page, 'See all songs');
  await page.context().setOffline(true);
  await expectText(page, /^You are offline/);
  await pressButton(page, 'Hum to find');
  await expectText(page, 'Connection needed to find a song.');
  expect(await page.getByText('We kept the recording').count()).toBe(0);
});

test('a search without a response times out, and "Try again" completes it', async () => {
  const page = await openApp({ user: await createOwner(server) });
  await page.route(HUM_URL, () => undefined, { times: 1 });
  await recordFourSeconds(page);
  await expectHeading(page, 'Finding the song...');
  await expectText(page, 'That took too long. Please try again.');
  await pressButton(page, 'Try again');
  await expectHeading(page, 'Results');
});

test('retrying after a lost response re-sends the clip and spends one search', async () => {
  await setMicrophoneAudio(FURUSATO_HUM);
  const page = await openApp({ user: await createOwner(server) });
  // The first upload reaches the server, and the app sees a network error in place of the response.
  await page.evaluate(() => {
    const send = XMLHttpRequest.prototype.send;
    XMLHttpRequest.prototype.send = function (body) {
      if (body instanceof FormData) {
        XMLHttpRequest.prototype.send = send;
        this.onloadend = this.onerror;
      }
      send.call(this, body);
    };
  });
  await recordFourSeconds(page);
  await expectText(page, /^We kept the recording/);
  await pressButton(page, 'Try again');
  await expectHeading(page, 'Results');
  await pressButton(page, 'Back');
  await expectText(page, '2 searches left this month');
});

test('a 402 opens the paywall when another member has spent the last search', async () => {
  await setMicrophoneAudio(FURUSATO_HUM);
  const owner = await createOwner(server);
  const page = await openApp({ user: owner });
  await pressButton(page, 'Hum to find');
  await waitForCountdown(page, 6);
  await exhaustSearchQuota(server, owner);
  await pressButton(page, 'Search now');
  await expectHeading(page, /Premium/);
});
