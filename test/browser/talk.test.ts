import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { restartOffline } from '../support/browser/offline';
import {
  expectHeading,
  expectText,
  fillField,
  getText,
  pressButton,
  selectTab,
} from '../support/browser/page-actions';
import { startSuiteBrowser } from '../support/browser/suite-browser';
import { startSuiteServer } from '../support/suite-server';
import { listPosts, postReaction } from '../support/test-reactions';
import { addMember, createOwner } from '../support/test-users';

const server = await startSuiteServer();
const { openApp } = await startSuiteBrowser(server);

async function openTalk() {
  const owner = await createOwner(server, { isPremium: true });
  const member = await addMember(server, owner, 'Kenichi');
  const page = await openApp({ user: owner });
  await selectTab(page, 'Talk');
  await expectText(page, 'Joined the family group.');
  return { owner, member, page };
}

/** What the browser's stand-in for the push service has logged. */
async function listPushLogs(page: Page) {
  const messages = await page.consoleMessages();
  return messages.map((message) => message.text()).filter((text) => text.startsWith('[push]'));
}

test('a message is posted with its mark for person mode', async () => {
  const { owner, page } = await openTalk();
  await fillField(page, 'Message', 'See you on Sunday');
  await page.getByRole('checkbox', { name: 'For person mode' }).click();
  await pressButton(page, 'Send');
  await expect.poll(() => page.getByRole('textbox').inputValue()).toBe('');
  expect(await listPosts(owner)).toMatchObject([
    { text: 'See you on Sunday', forPersonMode: true },
  ]);
});

test('the counter counts an emoji as one character', async () => {
  const { page } = await openTalk();
  await fillField(page, 'Message', '👨‍👩‍👧'.repeat(501));
  await expectText(page, '501/500');
  await expectText(page, 'Please use 500 characters or fewer.');
});

test('a failed message keeps its text and its id across a restart', async () => {
  const { owner, page } = await openTalk();
  await page.context().setOffline(true);
  await fillField(page, 'Message', 'On my way');
  const failedRequest = page.waitForRequest((request) => request.method() === 'POST');
  await pressButton(page, 'Send');
  await expectText(page, "We can't connect. Please check your connection.");
  const { id } = (await failedRequest).postDataJSON();

  await page.context().setOffline(false);
  await page.reload();
  await selectTab(page, 'Talk');
  await pressButton(page, 'Send');

  await expect.poll(() => listPosts(owner)).toMatchObject([{ id, text: 'On my way' }]);
});

test('a member deletes their own message after confirming', async () => {
  const { owner, page } = await openTalk();
  await owner.post('/talk', { text: 'Wrong family' });
  await pressButton(page, 'Delete this message');
  await pressButton(page, 'Delete');
  await getText(page, 'Wrong family').waitFor({ state: 'detached' });
  expect(await listPosts(owner)).toEqual([]);
});

test('a reaction post opens its song after a start with no network', async () => {
  const { member, page } = await openTalk();
  await postReaction(member);
  await expectText(page, 'Smiled');

  await restartOffline(page);
  await selectTab(page, 'Talk');
  await pressButton(page, 'Open Furusato');

  await expectHeading(page, 'Furusato');
});

test('a reconnect drops the posts that were deleted meanwhile', async () => {
  const { member, page } = await openTalk();
  const { body: post } = await member.post('/talk', { text: 'Never mind' });
  await expectText(page, 'Never mind');
  await restartOffline(page);
  await selectTab(page, 'Talk');
  await expectText(page, 'Never mind');

  await member.delete(`/talk/${post.id}`);
  await page.context().setOffline(false);

  await getText(page, 'Never mind').waitFor({ state: 'detached' });
});

test('the socket recovers from a server-side disconnect although its token has expired', async () => {
  const { owner, page } = await openTalk();
  server.clock.advanceSeconds(60 * 60);
  const socketReopened = page.waitForEvent('websocket');
  server.context.realtime.disconnectUser(owner.userId);
  await socketReopened;
  const member = await addMember(server, owner, 'Yumi');

  // Only a post that arrives by socket is pushed, so a refetch cannot satisfy this.
  await expect
    .poll(
      async () => {
        await member.post('/talk', { text: 'Hello' });
        return listPushLogs(page);
      },
      { interval: 500 },
    )
    .toContain('[push] Yumi: Hello');
});

test("another member's post reaches the push service, and one's own does not", async () => {
  const { owner, member, page } = await openTalk();
  await owner.post('/talk', { text: 'My own' });
  await postReaction(member);
  await expect
    .poll(() => listPushLogs(page))
    .toEqual(['[push] registered, canPrompt: true', '[push] Kenichi: Furusato: Smiled']);
});

test('person mode gets no permission prompt, and only the messages that are meant for it', async () => {
  const owner = await createOwner(server, { isPremium: true });
  const member = await addMember(server, owner, 'Kenichi');
  await member.post('/talk', { text: 'Good morning', forPersonMode: true });
  const page = await openApp({ user: owner, isPersonMode: true });
  await pressButton(page, /^Messages from family/);
  await expectText(page, 'Good morning');

  await postReaction(member);
  await member.post('/talk', { text: 'She seems tired' });
  await member.post('/talk', { text: 'Hello Mum', forPersonMode: true });

  await expect
    .poll(() => listPushLogs(page))
    .toEqual(['[push] registered, canPrompt: false', '[push] Kenichi: Hello Mum']);
});
