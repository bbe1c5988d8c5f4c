import { createHash, randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createLocalAppleIssuer } from '../../dev/server/local-apple-issuer';
import { createApiClient } from '../support/api-client';
import { startSuiteServer } from '../support/suite-server';
import { createUser } from '../support/test-users';

const server = await startSuiteServer();

async function signInWithApple(claims = {}, issuer = server.appleIssuer) {
  const nonce = randomUUID();
  const hashedNonce = createHash('sha256').update(nonce).digest('hex');
  const identityToken = await issuer.signIdentityToken({
    sub: randomUUID(),
    nonce: hashedNonce,
    ...claims,
  });
  return server.anonymous.post('/auth/apple', { identityToken, nonce });
}

async function getAppleUserId(claims) {
  const { body: tokens } = await signInWithApple(claims);
  const { body } = await createApiClient(server.url, tokens.accessToken).get('/me');
  return body.user.id;
}

test('the same Apple subject signs in to the same account', async () => {
  const sub = randomUUID();
  expect(await getAppleUserId({ sub })).toBe(await getAppleUserId({ sub }));
});

test.each([true, 'true'])(
  'email_verified %j leads to the account with that address',
  async (isVerified) => {
    const { email, userId } = await createUser(server);
    expect(await getAppleUserId({ email, email_verified: isVerified })).toBe(userId);
  },
);

test.each([false, 'false', undefined])(
  'email_verified %j leads to a separate account',
  async (isVerified) => {
    const { email, userId } = await createUser(server);
    expect(await getAppleUserId({ email, email_verified: isVerified })).not.toBe(userId);
  },
);

test.each([
  ['another issuer', { iss: 'https://example.com' }],
  ['another audience', { aud: 'com.example.other' }],
  ['a past expiry', { exp: 1_000_000 }],
  ['no expiry', { exp: undefined }],
  ['another nonce', { nonce: 'other' }],
  ['no nonce', { nonce: undefined }],
])('an identity token with %s is refused', async (_description, claims) => {
  expect((await signInWithApple(claims)).body.code).toBe('apple_token_invalid');
});

test('an identity token signed with another key is refused', async () => {
  const otherIssuer = await createLocalAppleIssuer(server.context.settings.appleBundleId);
  expect((await signInWithApple({}, otherIssuer)).body.code).toBe('apple_token_invalid');
});
