import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createApiClient } from '../support/api-client';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();

const createEmail = () => `${randomUUID()}@example.com`;
const submitCode = (email, code) => server.anonymous.post('/auth/email', { email, code });
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

async function requestCode(email = createEmail()) {
  await server.anonymous.post('/auth/email', { email });
  return { email, code: server.getSignInCode(email) };
}

test('a mailed code opens a session for that address', async () => {
  const { email, code } = await requestCode();
  const { body: tokens } = await submitCode(email, code);
  const { body } = await createApiClient(server.url, tokens.accessToken).get('/me');
  expect(body).toMatchObject({ user: { email, familyId: null }, family: null });
});

test.each([
  [undefined, '確認コード'],
  ['en', 'sign-in code'],
])('the mail for language %s has a subject with "%s"', async (language, expectedText) => {
  await server.anonymous.post('/auth/email', { email: createEmail(), language });
  expect(server.mails.at(-1).subject).toContain(expectedText);
});

test('capitals, full-width characters and spaces in the address are normalised', async () => {
  const { code } = await requestCode('typed@example.com');
  expect((await submitCode(' Ｔｙｐｅｄ＠EXAMPLE.com　', code)).status).toBe(200);
});

test('a code typed in full-width digits with a space is accepted', async () => {
  const { email, code } = await requestCode();
  const fullWidthCode = [...code].map((digit) => '０１２３４５６７８９'[digit]).join(' ');
  expect((await submitCode(email, fullWidthCode)).status).toBe(200);
});

test.each([
  'no-at-sign',
  'a@nodot',
  'a@example.com\r\nBcc: b@example.com',
  'a@example.com,b@example.com',
])('the address %j is refused', async (email) => {
  const { status, body } = await server.anonymous.post('/auth/email', { email });
  expect([status, body.message]).toEqual([400, expect.stringContaining('email')]);
});

test('the code is not stored in plain text', async () => {
  const { email, code } = await requestCode();
  const { codeHash } = await server.database
    .selectFrom('signInCodes')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
  expect(codeHash).not.toContain(code);
});

test('a code works once, even when submitted in parallel', async () => {
  const { email, code } = await requestCode();
  const responses = await Promise.all([1, 2, 3].map(() => submitCode(email, code)));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
});

test('a code expires after ten minutes', async () => {
  const { email, code } = await requestCode();
  server.clock.advanceSeconds(601);
  expect((await submitCode(email, code)).body.code).toBe('sign_in_code_invalid');
});

test.each([
  [4, 200],
  [5, 401],
])('after %i wrong attempts the correct code gives %i', async (attemptCount, expectedStatus) => {
  const { email, code } = await requestCode();
  for (let attempt = 0; attempt < attemptCount; attempt++)
    await submitCode(email, getWrongCode(code));
  expect((await submitCode(email, code)).status).toBe(expectedStatus);
});

test("one address's code does not sign in another", async () => {
  const { code } = await requestCode();
  expect((await submitCode(createEmail(), code)).status).toBe(401);
});

test('the sixth code request for an address is throttled, with Retry-After', async () => {
  const email = createEmail();
  await Promise.all([1, 2, 3, 4, 5].map(() => requestCode(email)));
  const { status, headers } = await server.anonymous.post('/auth/email', { email });
  expect(status).toBe(429);
  expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
});

test('sixty users behind one IP address can all sign in', async () => {
  const requests = await Promise.all(Array.from({ length: 60 }, () => requestCode()));
  const responses = await Promise.all(requests.map(({ email, code }) => submitCode(email, code)));
  expect(responses.filter(({ status }) => status === 200)).toHaveLength(60);
});
