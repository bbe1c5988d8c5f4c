import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { completeSetup, signInByEmail, submitProfile } from '../support/browser/journeys';
import {
  expectText,
  fillField,
  getText,
  pressButton,
  selectChip,
} from '../support/browser/page-actions';
import { startSuiteBrowser } from '../support/browser/suite-browser';
import { startSuiteServer } from '../support/suite-server';
import { createOwner, createUser, TEST_PERSON } from '../support/test-users';

const server = await startSuiteServer();
const { openApp } = await startSuiteBrowser(server);

async function submitInviteCode(page: Page, inviteCode: string) {
  await fillField(page, 'Your name', 'Son');
  await fillField(page, 'Invite code', inviteCode);
  await pressButton(page, 'Join the group');
}

test('acceptance 1: after Setup with birth year 1945, Home shows 3 searches left', async () => {
  const page = await openApp();
  await signInByEmail(page, server);
  await completeSetup(page, '1945');
  await expectText(page, '3 searches left this month');
});

test('acceptance 11: an invalid invite code shows "Code not found" and Setup does not advance', async () => {
  const page = await openApp({ user: await createUser(server) });
  await pressButton(page, 'I have an invite code');
  await submitInviteCode(page, 'XXXXXX');
  await expectText(page, 'Code not found');
  await expectText(page, 'Step 2 of 3');
});

test('a birth year typed as 昭和20 is saved as 1945', async () => {
  const user = await createUser(server);
  await completeSetup(await openApp({ user }), '昭和20');
  expect((await user.get('/me')).body.family.person.birthYear).toBe(1945);
});

test('a birth year out of range is refused with the range', async () => {
  const page = await openApp({ user: await createUser(server) });
  await submitProfile(page, '1971');
  await expectText(page, 'Please enter a year from 1920 to 1970.');
});

test("joining after typing a profile keeps the family's own", async () => {
  const owner = await createOwner(server);
  const user = await createUser(server);
  const page = await openApp({ user });
  await submitProfile(page, '1930');
  await selectChip(page, 'Use a code');
  await submitInviteCode(page, owner.inviteCode.toLowerCase());
  await selectChip(page, 'Extra large');
  await pressButton(page, 'Get started');
  await expectText(page, 'See all by year');
  expect((await user.get('/me')).body.family.person).toMatchObject({
    ...TEST_PERSON,
    textScale: 'large',
  });
});

test('going back a step keeps what was typed', async () => {
  const page = await openApp({ user: await createUser(server) });
  await submitProfile(page, '１９４５');
  await pressButton(page, 'Back');
  expect(await page.getByRole('textbox', { name: 'Birth year' }).inputValue()).toBe('１９４５');
});

test("the system's font scale multiplies the app's text size", async () => {
  const page = await openApp({
    user: await createUser(server),
    textScale: 'xlarge',
    fontScale: 1.5,
  });
  const fontSize = await getText(page, 'Step 1 of 3').evaluate(
    (text) => getComputedStyle(text).fontSize,
  );
  expect(fontSize).toBe('31.5px');
});
