import { readFile } from 'node:fs/promises';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { openFurusato } from '../support/browser/family-journeys';
import {
  expectHeading,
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
import {
  addMember,
  createOwner,
  TEST_PERSON,
  type TestMember,
  expireInviteCode,
} from '../support/test-users';

const server = await startSuiteServer();
const { openApp } = await startSuiteBrowser(server);
const REMOVAL_NOTICE = /You are no longer a member of the family group/;

async function openSettings(user: TestMember) {
  const page = await openApp({ user });
  await selectTab(page, 'Settings');
  return page;
}

function readDeviceStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('a saved profile shows in Settings', async () => {
  const page = await openSettings(await createOwner(server));
  await pressButton(page, /^Profile/);
  await fillField(page, 'Birth year', '昭和２５');
  await pressButton(page, 'Save');
  await expectText(page, /Born 1950 · Osaka/);
});

test('going back from an edited form asks first, and cancelling keeps the text', async () => {
  const owner = await createOwner(server);
  const page = await openSettings(owner);
  await pressButton(page, /^Your name/);
  await fillField(page, 'Your name', 'Daughter');
  await pressButton(page, 'Back');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Save');
  await expectHeading(page, 'Settings');
  expect((await owner.get('/me')).body.user.displayName).toBe('Daughter');
});

test('the chosen language survives a restart', async () => {
  const page = await openSettings(await createOwner(server));
  await selectChip(page, '日本語');
  await expectHeading(page, '設定');
  await page.reload();
  await getButton(page, '鼻歌で探す').waitFor();
});

test('removing a member shows the renewed invite code', async () => {
  const owner = await createOwner(server);
  await addMember(server, owner, 'Son');
  const page = await openSettings(owner);
  await pressButton(page, /^Members and invites/);
  await pressButton(page, 'Remove Son');
  await pressButton(page, 'Remove');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await expect.poll(() => page.getByRole('listitem').count()).toBe(1);

  const { inviteCode } = (await owner.get('/me')).body.family;
  expect(inviteCode).not.toBe(owner.inviteCode);
  await expectText(page, inviteCode);
});

test('an expired invite code can be replaced', async () => {
  const owner = await createOwner(server);
  await expireInviteCode(server, owner);
  const page = await openSettings(owner);
  await pressButton(page, /^Members and invites/);
  await pressButton(page, 'Make a code');
  await getButton(page, 'Share code').waitFor();
  await expectText(page, (await owner.get('/me')).body.family.inviteCode);
});

test('a removed member lands in Setup with an explanation, and no open screen throws', async () => {
  const owner = await createOwner(server);
  const member = await addMember(server, owner);
  const page = await openApp({ user: member });
  for (const tabName of ['Album', 'Talk', 'Settings']) await selectTab(page, tabName);
  await pressButton(page, /^Profile/);
  await fillField(page, 'Their name', 'Unsaved');

  await owner.delete(`/families/current/members/${member.userId}`);
  await expectText(page, REMOVAL_NOTICE);
  expect(await page.pageErrors()).toEqual([]);
});

test('the last member is warned that leaving deletes the album', async () => {
  const page = await openSettings(await createOwner(server));
  await pressButton(page, /^Members and invites/);
  await pressButton(page, 'Leave the group');
  await expectText(page, /You are the last member, so the whole album will be deleted/);
  await getButton(page, 'Export').waitFor();

  await pressButton(page, 'Leave the group');
  await pressButton(page, 'Leave');
  await expectHeading(page, 'Who are the songs for?');
  await expect.poll(() => getText(page, REMOVAL_NOTICE).count()).toBe(0);
});

test('a song that is not suggested can be brought back', async () => {
  const owner = await createOwner(server);
  await owner.put('/hidden-songs/furusato');
  const page = await openSettings(owner);
  await pressButton(page, 'Songs not suggested');
  await pressButton(page, 'Suggest again: Furusato');
  await expectText(page, 'Every song can be suggested.');
});

test('the export delivers a ZIP file even when the access token has expired', async () => {
  const page = await openSettings(await createOwner(server));
  await getButton(page, 'Export').waitFor();
  server.clock.advanceSeconds(24 * 60 * 60);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export'),
  ]);
  expect(download.suggestedFilename()).toBe('anouta-album.zip');
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^PK.*album\.html/s);
});

test('signing out warns of an unsent reaction', async () => {
  const page = await openApp({ user: await createOwner(server, { isPremium: true }) });
  await openFurusato(page);
  await page.context().setOffline(true);
  await pressButton(page, 'Smiled');
  await selectTab(page, 'Settings');
  await pressButton(page, 'Sign out');
  await expectText(page, '1 reaction has not been sent yet, and will be lost.');

  await pressButton(page, 'Discard and sign out');
  await getButton(page, 'Continue with email').waitFor();
});

test('deleting the account leaves no family data on the device', async () => {
  const owner = await createOwner(server);
  const page = await openSettings(owner);
  expect(await readDeviceStorage(page)).toContain(TEST_PERSON.name);
  await pressButton(page, 'Delete account');
  await expectText(page, /does not cancel a subscription/);
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete for good');

  await getButton(page, 'Continue with email').waitFor();
  await expect.poll(() => readDeviceStorage(page)).not.toContain(TEST_PERSON.name);
  expect((await owner.get('/me')).body.code).toBe('session_ended');
});
