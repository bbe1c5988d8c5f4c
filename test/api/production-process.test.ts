import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import { afterAll, describe, expect, test } from 'vitest';
import { createApiClient } from '../support/api-client';
import { createFamilyRecords, PRIVATE_TEXT } from '../support/family-records';
import {
  listAccountRequests,
  listFamilyRequests,
  listPublicRequests,
  sendRequests,
} from '../support/route-requests';
import { spawnNpmStart, startServerProcess } from '../support/server-process';
import { startSuiteServer } from '../support/suite-server';
import { connectSocket } from '../support/test-socket';
import { createOwner } from '../support/test-users';

// The test server provides the database, the SMTP inbox and the users.
const testServer = await startSuiteServer();
const production = await startServerProcess({
  DATABASE_URL: testServer.databaseUrl,
  SMTP_URL: testServer.context.settings.smtpUrl,
  TRUSTED_PROXIES: 'loopback',
});
afterAll(production.stop);
const anonymous = createApiClient(production.url);
const createClient = (user) => createApiClient(production.url, user.tokens.accessToken);

test('npm start names each missing setting and exits', async () => {
  const { outputLines, exitCode } = spawnNpmStart({});
  expect(await exitCode).toBe(1);
  expect(outputLines).toEqual([
    'DATABASE_URL is not set.',
    'SMTP_URL is not set.',
    'TOKEN_SECRET is not set.',
  ]);
});

test('no request grants a plan', async () => {
  const records = await createFamilyRecords(await createOwner(testServer, { isPremium: true }), {
    catalogSongId: 'ringo-no-uta',
  });
  const listPlans = () =>
    Promise.all(
      ['subscriptions', 'trials'].map((table) =>
        testServer.database.selectFrom(table).selectAll().execute(),
      ),
    );
  const plansBefore = await listPlans();
  const planFields = { plan: 'premium', expiresAt: '2100-01-01T00:00:00Z' };
  const requests = [...listFamilyRequests(records), ...listAccountRequests('AAAAAA')].map(
    (request) => ({ ...request, body: request.body && { ...request.body, ...planFields } }),
  );

  await sendRequests(
    createClient(await createOwner(testServer)),
    requests.filter(({ route }) => !route.startsWith('DELETE')),
  );

  expect(await listPlans()).toEqual(plansBefore);
});

test.each([
  ['POST', '/dev/apple-token'],
  ['GET', '/dev/hum/furusato'],
])('the dev route %s %s does not exist', async (method, path) => {
  expect((await anonymous.request(method, path)).status).toBe(404);
});

test('the log holds no token, code, address, name or message', async () => {
  const clientIp = '192.0.2.44';
  const owner = await createOwner(testServer, { isPremium: true, displayName: PRIVATE_TEXT });
  const { email, inviteCode } = owner;
  await anonymous.post('/auth/email', { email }, { 'x-forwarded-for': clientIp });
  const code = testServer.getSignInCode(email);
  const { body: tokens } = await anonymous.post('/auth/email', { email, code });
  const client = createClient({ tokens });
  const records = await createFamilyRecords(client);
  await sendRequests(client, [
    ...listPublicRequests(records),
    ...listFamilyRequests(records),
    ...listAccountRequests(inviteCode),
  ]);

  await expect
    .poll(() => production.outputLines.join())
    .toContain('"method":"DELETE","route":"/me"');
  const japaneseText = '[ぁ-龠]|%E3';
  const jwtPrefix = 'eyJ';
  const privatePattern = new RegExp(
    [japaneseText, jwtPrefix, '@example', clientIp, inviteCode, `"${code}"`].join('|'),
  );
  expect(production.outputLines.filter((line) => privatePattern.test(line))).toEqual([]);
});

describe('SIGTERM to npm', () => {
  /** Sends the headers of a POST, and resolves once the server is waiting for its body. */
  async function startPost(path, { tokens }) {
    const headers = {
      authorization: `Bearer ${tokens.accessToken}`,
      'content-type': 'application/json',
      expect: '100-continue',
    };
    const post = request(new URL(path, production.url), { method: 'POST', headers });
    await once(post, 'continue');
    return post;
  }

  test('closes the sockets, finishes the request in progress, and exits with 0', async () => {
    const owner = await createOwner(testServer);
    const { socket } = await connectSocket(production.url, owner.tokens.accessToken);
    const otherServerSocket = await connectSocket(testServer.url, owner.tokens.accessToken);
    const silentConnection = connect(Number(new URL(production.url).port), '127.0.0.1');
    await once(silentConnection, 'connect');
    const post = await startPost('/talk', owner);

    production.npm.kill('SIGTERM');
    // After this reason, and not after 'io server disconnect', the client reconnects by itself.
    expect(await new Promise((resolve) => socket.on('disconnect', resolve))).toBe(
      'transport close',
    );
    const [response] = await once(post.end(JSON.stringify({ text: 'in flight' })), 'response');

    expect(response.statusCode).toBe(200);
    expect(await production.exitCode).toBe(0);
    await expect
      .poll(() => otherServerSocket.getPayloads('talk:posted'))
      .toMatchObject([{ text: 'in flight' }]);
  });
});
