import { sql } from 'kysely';
import { Piscina } from 'piscina';
import { expect, test, vi } from 'vitest';
import { createClipForm } from '../support/api-client';
import { startSuiteServer } from '../support/suite-server';
import { createSilentClip, createTuneClip, createUnknownTuneClip } from '../support/test-clips';
import { connectSocket } from '../support/test-socket';
import { addMember, createOwner, exhaustSearchQuota } from '../support/test-users';

const server = await startSuiteServer({ environment: { LOG_LEVEL: 'silent' } });
const clips = [1, 2, 3, 4, 5].map((seed) => createTuneClip('furusato', { seed }));

const searchClip = (member, clip, headers?) => member.uploadClip('/search/hum', clip, headers);
const getSearchesLeft = async (member) => (await member.get('/plans/current')).body.searchesLeft;

async function createOwnerWithOneSearch() {
  const owner = await createOwner(server);
  await server.database
    .updateTable('families')
    .set({ quotaSearchCount: 2 })
    .where('id', '=', owner.familyId)
    .execute();
  return owner;
}

test('members share three searches, and the fourth gets 402', async () => {
  const owner = await createOwner(server);
  const member = await addMember(server, owner);
  expect((await searchClip(owner, clips[0])).body.entitlement.searchesLeft).toBe(2);
  expect((await searchClip(member, clips[1])).body.entitlement.searchesLeft).toBe(1);
  expect((await searchClip(owner, clips[2])).body.entitlement.searchesLeft).toBe(0);
  expect(await searchClip(member, clips[3])).toMatchObject({
    status: 402,
    body: { code: 'quota_exhausted' },
  });
});

test('a tune that the catalog lacks spends a search', async () => {
  const owner = await createOwner(server);
  await searchClip(owner, createUnknownTuneClip());
  expect(await getSearchesLeft(owner)).toBe(2);
});

test('a family with a plan searches past the free quota', async () => {
  const owner = await createOwner(server, { isPremium: true });
  await exhaustSearchQuota(server, owner);
  expect((await searchClip(owner, clips[0])).status).toBe(200);
});

test('parallel searches cannot overspend', async () => {
  const owner = await createOwner(server);
  const responses = await Promise.all(clips.map((clip) => searchClip(owner, clip)));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 402, 402]);
});

test.each([
  ['a clip with no tune', createSilentClip()],
  ['a refused clip', Buffer.from('not audio')],
])('%s costs nothing', async (_description, clip) => {
  const owner = await createOwner(server);
  await searchClip(owner, clip);
  expect(await getSearchesLeft(owner)).toBe(3);
});

test('a search whose worker fails gets 503 and costs nothing', async () => {
  const owner = await createOwner(server);
  const runSpy = vi
    .spyOn(Piscina.prototype, 'run')
    .mockRejectedValue(new Error('The worker exited.'));
  const response = await searchClip(owner, clips[0]).finally(() => runSpy.mockRestore());
  expect(response).toMatchObject({ status: 503, body: { code: 'service_unavailable' } });
  expect(await getSearchesLeft(owner)).toBe(3);
});

test('a retry of the same upload costs nothing', async () => {
  const owner = await createOwner(server);
  await searchClip(owner, clips[0]);
  await searchClip(owner, clips[0]);
  expect(await getSearchesLeft(owner)).toBe(2);
});

test('a retry of the last free search gets the same result', async () => {
  const owner = await createOwnerWithOneSearch();
  const first = await searchClip(owner, clips[0]);
  expect(await searchClip(owner, clips[0])).toMatchObject({ status: 200, body: first.body });
});

test('parallel uploads of the last free search all succeed', async () => {
  const owner = await createOwnerWithOneSearch();
  const responses = await Promise.all([1, 2, 3].map(() => searchClip(owner, clips[0])));
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
});

test("another family's upload of the same clip is no retry", async () => {
  await searchClip(await createOwner(server), clips[0]);
  const owner = await createOwner(server);
  await exhaustSearchQuota(server, owner);
  expect((await searchClip(owner, clips[0])).status).toBe(402);
});

test('a search whose client has disconnected costs nothing', async () => {
  const owner = await createOwner(server);
  const controller = new AbortController();
  const blockedReads = sql`select from pg_locks where relation = 'takes'::regclass and not granted
    and database = (select oid from pg_database where datname = current_database())`;
  // The lock suspends the search between the upload and the recognition.
  await server.database.transaction().execute(async (transaction) => {
    await sql`lock table takes`.execute(transaction);
    const upload = fetch(`${server.url}/search/hum`, {
      method: 'POST',
      headers: { authorization: `Bearer ${owner.tokens.accessToken}` },
      body: createClipForm(clips[0]),
      signal: controller.signal,
    });
    await expect.poll(async () => (await blockedReads.execute(transaction)).rows).toHaveLength(1);
    controller.abort();
    await expect(upload).rejects.toThrow();
  });
  const events = server.database
    .selectFrom('searchEvents')
    .select('id')
    .where('familyId', '=', owner.familyId);
  await expect.poll(() => events.execute()).toHaveLength(1);
  expect(await getSearchesLeft(owner)).toBe(3);
});

test("the quota resets by the device's time zone, and an earlier zone cannot reset it again", async () => {
  server.clock.setTime('2030-01-31T14:30:00Z');
  const owner = await createOwner(server);
  await exhaustSearchQuota(server, owner);
  const inFebruary = await searchClip(owner, clips[0], { 'x-time-zone': 'Pacific/Auckland' });
  const inJanuary = await searchClip(owner, clips[1], { 'x-time-zone': 'Asia/Tokyo' });
  expect(inFebruary.body.entitlement).toMatchObject({ periodStart: '2030-02-01', searchesLeft: 2 });
  expect(inJanuary.body.entitlement).toMatchObject({ periodStart: '2030-02-01', searchesLeft: 1 });
});

test("a spent search is announced to the family's other devices", async () => {
  const owner = await createOwner(server);
  const { getPayloads } = await connectSocket(server.url, owner.tokens.accessToken);
  await searchClip(owner, clips[0]);
  await expect.poll(() => getPayloads('family:changed')).toHaveLength(1);
});

test.each(['/songs?q=a', '/songs/era?from=1960&to=1961', '/songs/hummable', '/songs/playlist'])(
  'GET %s works with no searches left',
  async (path) => {
    const owner = await createOwner(server);
    await exhaustSearchQuota(server, owner);
    expect((await owner.get(path)).status).toBe(200);
  },
);
