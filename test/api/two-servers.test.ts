import { randomUUID } from 'node:crypto';
import { readScore } from '@anouta/melody/scores';
import { expect, test, vi } from 'vitest';
import { templateTextGenerator } from '../../dev/server/template-text-generator';
import { synthesizeHum } from '../../dev/synthesize-hum';
import { createApiClient } from '../support/api-client';
import { TAKE_CLIP, waitForCard } from '../support/family-records';
import { importCsv, TUNE_FILES } from '../support/import-files';
import { startSuiteServer } from '../support/suite-server';
import { createUnknownTuneClip } from '../support/test-clips';
import { listPosts, postReaction } from '../support/test-reactions';
import { connectSocket } from '../support/test-socket';
import { addMember, createOwner } from '../support/test-users';

const textGenerator = { generateText: vi.fn(templateTextGenerator.generateText) };
const firstServer = await startSuiteServer({ services: { textGenerator } });
const secondServer = await startSuiteServer({
  services: { textGenerator },
  databaseUrl: firstServer.databaseUrl,
});

const createClients = (user) =>
  [firstServer, secondServer].map(({ url }) => createApiClient(url, user.tokens.accessToken));
const createPremiumClients = async () =>
  createClients(await createOwner(firstServer, { isPremium: true }));
const listStatuses = async (requests) =>
  (await Promise.all(requests)).map(({ status }) => status).sort();
const searchSongId = async (client, clip) =>
  (await client.uploadClip('/search/hum', clip)).body.candidates[0]?.songId;

test('parallel requests for a card on both servers generate it once', async () => {
  const clients = await createPremiumClients();
  await Promise.all(
    clients.map((client) => client.post('/songs/furusato/card', { language: 'ja' })),
  );
  await waitForCard(clients[1], 'furusato');
  expect(textGenerator.generateText).toHaveBeenCalledOnce();
});

test('parallel searches on both servers share one quota', async () => {
  const clients = createClients(await createOwner(firstServer));
  const searches = [1, 2, 3, 4].map((seed) =>
    clients[seed % 2].uploadClip('/search/hum', createUnknownTuneClip({ seed })),
  );
  expect(await listStatuses(searches)).toEqual([200, 200, 200, 402]);
});

test('parallel code requests on both servers share one rate limit', async () => {
  const requests = [firstServer, secondServer].flatMap(({ anonymous }) =>
    [1, 2, 3].map(() => anonymous.post('/auth/email', { email: 'shared@example.com' })),
  );
  expect(await listStatuses(requests)).toEqual([200, 200, 200, 200, 200, 429]);
});

test('a reaction sent to both servers is stored once', async () => {
  const clients = await createPremiumClients();
  const id = randomUUID();
  await Promise.all(clients.map((client) => postReaction(client, { id })));
  expect(await listPosts(clients[0])).toMatchObject([{ id }]);
});

test.each([
  ['a short post', 'こんにちは'],
  ['a post that is too large for NOTIFY', '👨‍👩‍👧‍👦'.repeat(500)],
])('%s reaches a socket on the other server', async (_description, text) => {
  const owner = await createOwner(firstServer);
  const { getPayloads } = await connectSocket(secondServer.url, owner.tokens.accessToken);
  await owner.post('/talk', { text });
  await expect.poll(() => getPayloads('talk:posted')).toMatchObject([{ text }]);
});

test('events of every size around the limit of NOTIFY reach the other server', async () => {
  const owner = await createOwner(firstServer);
  const { events } = await connectSocket(secondServer.url, owner.tokens.accessToken);
  for (let length = 7700; length < 7900; length++) {
    firstServer.context.realtime.emitToFamily(owner.familyId, 'song:changed', {
      songId: 'a'.repeat(length),
    });
  }
  await expect.poll(() => events.length).toBe(200);
});

test("a removal ends the member's socket on the other server before the next post", async () => {
  const owner = await createOwner(firstServer);
  const member = await addMember(firstServer, owner);
  const { socket, events } = await connectSocket(secondServer.url, member.tokens.accessToken);
  await owner.delete(`/families/current/members/${member.userId}`);
  await owner.post('/talk', { text: 'after the removal' });
  await expect.poll(() => socket.connected).toBe(false);
  expect(JSON.stringify(events)).not.toContain('after the removal');
});

test('a take stored on one server is matched at once on the other', async () => {
  const [firstClient, secondClient] = await createPremiumClients();
  await searchSongId(secondClient, createUnknownTuneClip({ seed: 2 }));
  await firstClient.uploadClip('/songs/ringo-no-uta/takes', TAKE_CLIP);
  expect(await searchSongId(secondClient, createUnknownTuneClip({ seed: 3 }))).toBe('ringo-no-uta');
});

test('a take deleted on one server is no longer matched on the other', async () => {
  const [firstClient, secondClient] = await createPremiumClients();
  const { body: take } = await firstClient.uploadClip('/songs/ringo-no-uta/takes', TAKE_CLIP);
  await searchSongId(secondClient, createUnknownTuneClip({ seed: 2 }));
  await firstClient.delete(`/takes/${take.id}`);
  expect(await searchSongId(secondClient, createUnknownTuneClip({ seed: 3 }))).not.toBe(
    'ringo-no-uta',
  );
});

test('an imported melody becomes hummable on both servers', async () => {
  await importCsv(firstServer, 'title,melody\n上を向いて歩こう,march.abc');
  const clip = synthesizeHum(readScore(TUNE_FILES['march.abc'], 'march.abc').notes);
  for (const client of await createPremiumClients()) {
    await expect.poll(() => searchSongId(client, clip)).toBe('ue-o-muite-aruko');
  }
});

test('an imported preview is served by the other server', async () => {
  await importCsv(firstServer, 'title,preview\nリンゴの唄,preview.wav', {
    'preview.wav': TAKE_CLIP,
  });
  const { headers } = await secondServer.anonymous.get('/songs/ringo-no-uta/preview');
  expect(headers.get('content-type')).toBe('audio/mpeg');
});
