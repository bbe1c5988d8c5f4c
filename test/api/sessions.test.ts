import { expect, test } from 'vitest';
import { createApiClient } from '../support/api-client';
import { startSuiteServer } from '../support/suite-server';
import { connectSocket } from '../support/test-socket';
import { createOwner, createUser } from '../support/test-users';

const server = await startSuiteServer();

const refreshTokens = ({ refreshToken }) =>
  server.anonymous.post('/auth/refresh', { refreshToken });
const getAccount = (accessToken) => createApiClient(server.url, accessToken).get('/me');

test('an access token expires after 15 minutes', async () => {
  const user = await createUser(server);
  server.clock.advanceSeconds(16 * 60);
  expect((await user.get('/me')).body.code).toBe('unauthorized');
});

test('a refresh gives a working access token and a new refresh token', async () => {
  const { tokens } = await createUser(server);
  server.clock.advanceSeconds(16 * 60);
  const { body } = await refreshTokens(tokens);
  expect(body.refreshToken).not.toBe(tokens.refreshToken);
  expect((await getAccount(body.accessToken)).status).toBe(200);
});

test('a refresh whose response was lost can be repeated a day later', async () => {
  const { tokens } = await createUser(server);
  await refreshTokens(tokens);
  server.clock.advanceSeconds(86_400);
  const { body: repeatedTokens } = await refreshTokens(tokens);
  expect((await refreshTokens(repeatedTokens)).status).toBe(200);
});

test('reusing a refresh token after its successor was used ends the session', async () => {
  const { tokens: firstTokens } = await createUser(server);
  const { body: secondTokens } = await refreshTokens(firstTokens);
  const { body: thirdTokens } = await refreshTokens(secondTokens);
  expect((await refreshTokens(firstTokens)).body.code).toBe('session_ended');
  expect((await getAccount(thirdTokens.accessToken)).body.code).toBe('session_ended');
});

test('access and refresh tokens are not interchangeable', async () => {
  const { tokens } = await createUser(server);
  expect((await getAccount(tokens.refreshToken)).status).toBe(401);
  expect((await refreshTokens({ refreshToken: tokens.accessToken })).status).toBe(401);
});

test('signing out invalidates both tokens at once', async () => {
  const user = await createUser(server);
  expect((await user.post('/auth/sign-out')).status).toBe(204);
  expect((await user.get('/me')).body.code).toBe('session_ended');
  expect((await refreshTokens(user.tokens)).body.code).toBe('session_ended');
});

test("signing out leaves the user's other device signed in", async () => {
  const firstDevice = await createUser(server);
  const secondDevice = await createUser(server, firstDevice.email);
  await firstDevice.post('/auth/sign-out');
  expect((await secondDevice.get('/me')).status).toBe(200);
});

test("signing out disconnects the session's socket", async () => {
  const owner = await createOwner(server);
  const { socket } = await connectSocket(server.url, owner.tokens.accessToken);
  await owner.post('/auth/sign-out');
  await expect.poll(() => socket.connected).toBe(false);
});

test('a session that was refreshed after a backup survives the restore', async () => {
  const { userId, tokens } = await createUser(server);
  const { body: secondTokens } = await refreshTokens(tokens);
  const { body: thirdTokens } = await refreshTokens(secondTokens);
  await server.database
    .updateTable('sessions')
    .set({ generation: 0 })
    .where('userId', '=', userId)
    .execute();
  expect((await refreshTokens(thirdTokens)).status).toBe(200);
});
