import { expect, test } from 'vitest';
import { requestSignInCode, signInByEmail } from '../support/browser/journeys';
import {
  expectHeading,
  expectText,
  fillField,
  pressButton,
  selectChip,
} from '../support/browser/page-actions';
import { startSuiteBrowser } from '../support/browser/suite-browser';
import { startSuiteServer } from '../support/suite-server';
import { createOwner } from '../support/test-users';

const server = await startSuiteServer();
const { openApp } = await startSuiteBrowser(server);

test("Welcome starts in the device's language and keeps a switch across a restart", async () => {
  const page = await openApp({ language: 'ja' });
  await expectHeading(page, 'あのうた');
  await selectChip(page, 'English');
  await page.reload();
  await expectHeading(page, 'Anouta');
});

test('signing in offline says that a connection is needed', async () => {
  const page = await openApp();
  await pressButton(page, 'Continue with email');
  await page.context().setOffline(true);
  await fillField(page, 'Email address', 'daughter@example.com');
  await pressButton(page, 'Send code');
  await expectText(page, 'Connection needed to sign in.');
});

test('a wrong code is explained beside the field', async () => {
  const page = await openApp();
  const code = await requestSignInCode(page, server);
  await fillField(page, '6-digit code', code === '000000' ? '111111' : '000000');
  await pressButton(page, 'Sign in');
  await expectText(page, 'That code is wrong or has expired.');
});

test('a returning member goes straight to Home', async () => {
  const owner = await createOwner(server);
  const page = await openApp();
  await signInByEmail(page, server, owner.email);
  await expectText(page, 'Hum to find');
});

test('Apple sign-in leads a new user to Setup', async () => {
  const page = await openApp();
  await pressButton(page, 'Continue with Apple');
  await expectText(page, 'Step 1 of 3');
});

test('parallel requests with an expired access token share one unnoticed refresh', async () => {
  const page = await openApp({ user: await createOwner(server) });
  await expectText(page, 'See all by year');
  await expectText(page, 'See all songs');
  const requestPaths: string[] = [];
  page.on('request', (request) => requestPaths.push(new URL(request.url()).pathname));

  server.clock.advanceSeconds(24 * 60 * 60);
  await page.reload();

  await expectText(page, 'See all by year');
  await expectText(page, 'See all songs');
  expect(requestPaths.filter((path) => path === '/auth/refresh')).toHaveLength(1);
});

test('a session that the server has ended leads to Welcome with an explanation', async () => {
  const owner = await createOwner(server);
  await owner.post('/auth/sign-out');
  const page = await openApp({ user: owner });
  await expectText(page, 'You were signed out. Please sign in again.');
});

test('the app restarts into Home while the server is unreachable', async () => {
  const page = await openApp({ user: await createOwner(server) });
  await expectText(page, 'Hum to find');
  await page.route(`${server.url}/**`, (route) => route.abort());
  await page.reload();
  await expectText(page, '3 searches left this month');
});
