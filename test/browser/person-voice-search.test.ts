import { expect, test } from 'vitest';
import { spyOnAudio } from '../support/browser/audio-spy';
import { expectHeading, expectText, getButton } from '../support/browser/page-actions';
import { pressPersonButton } from '../support/browser/person-actions';
import { startSuiteBrowser } from '../support/browser/suite-browser';
import { startSuiteServer } from '../support/suite-server';
import { createTuneClip } from '../support/test-clips';
import { addFamilySong, addHumTake, TAKE_CLIP } from '../support/test-takes';
import { createOwner, exhaustSearchQuota } from '../support/test-users';

const server = await startSuiteServer();
const { openApp, setMicrophoneAudio } = await startSuiteBrowser(server);
const INVITATION = "Let's listen to songs of those days.";

test('acceptance 3: with no searches left, Find by voice offers the songs and no paywall', async () => {
  const owner = await createOwner(server);
  await exhaustSearchQuota(server, owner);
  const page = await openApp({ user: owner, isPersonMode: true });
  await pressPersonButton(page, 'Find by voice');
  await expectText(page, INVITATION);
  await getButton(page, 'Songs of those days').waitFor();
  const screenText = (await page.locator('body').innerText()).replace(/[^\w'.]+/g, ' ').trim();
  expect(screenText).toBe(`Menu ${INVITATION} Songs of those days`);
});

test('a hum shows the top song without a percentage, and the big button plays it', async () => {
  await setMicrophoneAudio(createTuneClip('furusato', { durationSeconds: 15 }));
  const page = await openApp({ user: await createOwner(server), isPersonMode: true });
  const searchRequest = page.waitForRequest('**/search/hum?type=voice_person*');
  await pressPersonButton(page, 'Find by voice');
  await searchRequest;
  await expectHeading(page, 'Furusato');
  expect(await page.locator('body').innerText()).not.toContain('%');

  const getSounds = await spyOnAudio(page);
  await pressPersonButton(page, 'Play');
  await expect.poll(getSounds).toMatchObject([{ url: expect.stringContaining('/furusato/') }]);
});

test('a match without sound is named, and leads on to the songs', async () => {
  const owner = await createOwner(server);
  await addHumTake(owner, await addFamilySong(owner, 'Festival'));
  await setMicrophoneAudio(TAKE_CLIP);
  const page = await openApp({ user: owner, isPersonMode: true });
  await pressPersonButton(page, 'Find by voice');
  await expectHeading(page, 'Festival');
  await pressPersonButton(page, 'Songs of those days');
  await getButton(page, 'Next').waitFor();
});

test('a denied microphone offers the songs, and no link to the system settings', async () => {
  const page = await openApp({
    user: await createOwner(server),
    isPersonMode: true,
    isMicrophoneAllowed: false,
  });
  await pressPersonButton(page, 'Find by voice');
  await expectText(page, INVITATION);
  expect(await getButton(page, 'Open settings').count()).toBe(0);
});
