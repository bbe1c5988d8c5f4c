import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import {
  expectHeading,
  expectText,
  getText,
  pressButton,
  selectTab,
  waitForCountdown,
} from '../support/browser/page-actions';
import { startSuiteBrowser } from '../support/browser/suite-browser';
import { startSuiteServer } from '../support/suite-server';
import { createTuneClip } from '../support/test-clips';
import { createOwner, exhaustSearchQuota } from '../support/test-users';

const server = await startSuiteServer();
const { openApp, setMicrophoneAudio } = await startSuiteBrowser(server);
const RECEIPT_URL = '**/plans/receipts';

async function openPaywall(page: Page) {
  await selectTab(page, 'Settings');
  await pressButton(page, /^Your plan/);
}

/** Restarts the app with one of the dev entry's query parameters. */
async function restartWithParameter(page: Page, name: string, value: string) {
  const url = new URL(page.url());
  url.searchParams.set(name, value);
  await page.goto(url.href);
}

test('acceptance 2: with no search left Hum to find opens the paywall, and a trial goes on to recording', async () => {
  const owner = await createOwner(server);
  await exhaustSearchQuota(server, owner);
  const page = await openApp({ user: owner });
  await expectText(page, '0 searches left this month');

  await pressButton(page, 'Hum to find');
  await expectHeading(page, 'Anouta Premium');
  await expectText(page, 'Then ¥480 a month');

  await pressButton(page, 'Start the free trial');
  await page.getByRole('timer').waitFor();
  expect((await owner.get('/plans/current')).body.plan).toBe('trial');
});

test('a hum that the server refused is searched after the purchase without a new recording', async () => {
  await setMicrophoneAudio(createTuneClip('furusato'));
  const owner = await createOwner(server);
  const page = await openApp({ user: owner });
  await pressButton(page, 'Hum to find');
  await waitForCountdown(page, 6);
  await exhaustSearchQuota(server, owner);
  await pressButton(page, 'Search now');
  await expectHeading(page, 'Anouta Premium');

  await page.context().clearPermissions();
  await pressButton(page, 'Start the free trial');
  await expectHeading(page, 'Results');
});

test('a receipt that could not be sent reaches the server after a restart', async () => {
  const page = await openApp({ user: await createOwner(server) });
  await page.route(RECEIPT_URL, (route) => route.abort());
  await openPaywall(page);
  await pressButton(page, 'Start the free trial');
  await expectText(page, /The store has your purchase/);

  await page.reload();
  await expectText(page, '3 searches left this month');
  await page.unroute(RECEIPT_URL);
  await expectText(page, 'Search as often as you like');
});

test('a renewal in the store reaches the server without user action', async () => {
  const owner = await createOwner(server);
  const page = await openApp({ user: owner });
  await openPaywall(page);
  await pressButton(page, 'Start the free trial');
  await expectHeading(page, 'Settings');

  await restartWithParameter(page, 'plan', 'premium');
  await expect.poll(async () => (await owner.get('/plans/current')).body.plan).toBe('premium');
});

test('a family that has had its trial sees the price without trial terms', async () => {
  const owner = await createOwner(server);
  const expiredTrial = {
    transactionId: crypto.randomUUID(),
    plan: 'trial',
    expiresAt: new Date(0),
  };
  await owner.post('/plans/receipts', { receipt: JSON.stringify(expiredTrial) });
  const page = await openApp({ user: owner });
  await openPaywall(page);
  await expectText(page, '¥480 a month');
  expect(await getText(page, /trial/).count()).toBe(0);
});

test('restoring without a purchase says that there is none', async () => {
  const page = await openApp({ user: await createOwner(server) });
  await openPaywall(page);
  await pressButton(page, 'Restore purchases');
  await expectText(page, 'The store has no current purchase to restore.');
});

test('purchases_unavailable is shown as purchases not being open', async () => {
  const page = await openApp({ user: await createOwner(server) });
  await page.route(RECEIPT_URL, (route) =>
    route.fulfill({ status: 403, json: { code: 'purchases_unavailable', message: '' } }),
  );
  await openPaywall(page);
  await pressButton(page, 'Start the free trial');
  await expectText(page, 'Purchases are not open yet.');
});

test('without BillingService the paywall says that purchases are not open, and shows no price', async () => {
  const page = await openApp({ user: await createOwner(server) });
  await restartWithParameter(page, 'billing', 'off');
  await openPaywall(page);
  await expectText(page, 'Purchases are not open yet.');
  expect(await getText(page, /¥|trial/).count()).toBe(0);
});
