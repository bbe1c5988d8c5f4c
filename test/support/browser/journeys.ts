import { randomUUID } from 'node:crypto';
import type { Page } from 'playwright-core';
import type { TestServer } from '../test-server';
import { expectHeading, fillField, pressButton, selectChip } from './page-actions';

// These journeys use the English interface.

/** From Welcome to the code screen. Returns the code that was mailed. */
export async function requestSignInCode(
  page: Page,
  server: TestServer,
  email = `${randomUUID()}@example.com`,
) {
  await pressButton(page, 'Continue with email');
  await fillField(page, 'Email address', email);
  await pressButton(page, 'Send code');
  await expectHeading(page, 'Check your email');
  return server.getSignInCode(email);
}

export async function signInByEmail(page: Page, server: TestServer, email?: string) {
  await fillField(page, '6-digit code', await requestSignInCode(page, server, email));
  await pressButton(page, 'Sign in');
}

export async function submitProfile(page: Page, birthYear: string) {
  await fillField(page, 'Their name', 'Mother');
  await fillField(page, 'Birth year', birthYear);
  await pressButton(page, 'Hometown: Choose');
  await selectChip(page, 'Osaka');
  await pressButton(page, 'Next');
}

/** Goes through the three Setup steps as the owner of a new family. */
export async function completeSetup(page: Page, birthYear = '1945') {
  await submitProfile(page, birthYear);
  await fillField(page, 'Your name', 'Daughter');
  await pressButton(page, 'Create the group');
  await pressButton(page, 'Get started');
}
