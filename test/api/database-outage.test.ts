import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, afterEach, beforeEach, expect, test } from 'vitest';
import { createApiClient } from '../support/api-client';
import { startDatabaseRelay } from '../support/database-relay';
import { createFamilyRecords, waitForCard } from '../support/family-records';
import { listFamilyRequests, sendRequests } from '../support/route-requests';
import { startSuiteServer } from '../support/suite-server';
import { listPosts, postReaction } from '../support/test-reactions';
import { connectSocket } from '../support/test-socket';
import { createOwner } from '../support/test-users';

const directServer = await startSuiteServer();
const relay = await startDatabaseRelay(directServer.databaseUrl);
afterAll(relay.stop);
const server = await startSuiteServer({
  databaseUrl: relay.databaseUrl,
  environment: { LOG_LEVEL: 'silent' },
});

const getStatus = async (path) => (await server.anonymous.get(path)).status;

async function restoreDatabase() {
  relay.restore();
  await expect.poll(() => getStatus('/ready')).toBe(200);
}

let owner;
beforeEach(async () => {
  owner = await createOwner(server, { isPremium: true });
});
afterEach(restoreDatabase);

// The pool of the socket adapter has two connections, so a leak shows at the second outage.
test.each(['first', 'second'])(
  'after the %s outage, sockets are made to reconnect and get events again',
  async () => {
    const { accessToken } = owner.tokens;
    const postElsewhere = (text) =>
      createApiClient(directServer.url, accessToken).post('/talk', { text });
    const { socket } = await connectSocket(server.url, accessToken);
    const disconnectReason = new Promise((resolve) => socket.on('disconnect', resolve));

    relay.disconnect();
    await postElsewhere('missed');
    await restoreDatabase();
    expect(await disconnectReason).toBe('transport close');

    const { getPayloads } = await connectSocket(server.url, accessToken);
    await postElsewhere('delivered');
    await expect.poll(() => getPayloads('talk:posted')).toMatchObject([{ text: 'delivered' }]);
  },
);

test('without PostgreSQL the server is healthy but not ready', async () => {
  relay.disconnect();
  expect([await getStatus('/health'), await getStatus('/ready')]).toEqual([200, 503]);
});

test('without PostgreSQL every family route answers service_unavailable', async () => {
  const requests = listFamilyRequests(await createFamilyRecords(owner));
  relay.disconnect();
  const results = await sendRequests(owner, requests);
  expect(new Set(results.map(({ body }) => body.code))).toEqual(new Set(['service_unavailable']));
});

test('without PostgreSQL a token refresh does not end the session', async () => {
  relay.disconnect();
  const { body } = await server.anonymous.post('/auth/refresh', owner.tokens);
  expect(body.code).toBe('service_unavailable');
});

test('a reaction that is cut off in its transaction is stored once by the retry', async () => {
  const { database } = directServer;
  const id = randomUUID();
  const countBlockedQueries = async () =>
    (
      await sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`.execute(
        database,
      )
    ).rows.length;
  await database.transaction().execute(async (transaction) => {
    await sql`lock table talk_posts`.execute(transaction);
    const response = postReaction(owner, { id });
    await expect.poll(countBlockedQueries).toBe(1);
    relay.disconnect();
    expect((await response).status).toBe(503);
  });

  await restoreDatabase();
  await postReaction(owner, { id });
  expect(await listPosts(owner)).toMatchObject([{ id }]);
});

test('cards are generated again after an outage', async () => {
  relay.disconnect();
  await restoreDatabase();
  await owner.post('/songs/furusato/card', { language: 'ja' });
  expect((await waitForCard(owner, 'furusato')).status).toBe('ready');
});

test('a database that stops answering gives 503, and its connections are not reused', async () => {
  const POOL_SIZE = 10;
  relay.stall();
  const statuses = await Promise.all(Array.from({ length: POOL_SIZE }, () => getStatus('/ready')));
  relay.restore();
  expect([...new Set(statuses), await getStatus('/ready')]).toEqual([503, 200]);
});
