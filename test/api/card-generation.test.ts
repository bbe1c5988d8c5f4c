import { MAX_CONCURRENT_JOBS } from '@anouta/server/cards/card-worker';
import { createChatTextGenerator } from '@anouta/server/cards/text-generator';
import { afterAll, beforeEach, expect, test } from 'vitest';
import {
  createValidDraft,
  replyWithValidDraft,
  startScriptedModelServer,
  type ModelScript,
} from '../support/scripted-model-server';
import { startSuiteServer } from '../support/suite-server';
import { createCardClient } from '../support/test-cards';
import { addMember, createOwner } from '../support/test-users';

const model = await startScriptedModelServer();
const server = await startSuiteServer({
  services: { textGenerator: createChatTextGenerator(model) },
});
beforeEach(() => model.setScript(replyWithValidDraft));
afterAll(model.stop);

const createPremiumOwner = () => createOwner(server, { isPremium: true });
const replyWithError: ModelScript = () => ({ status: 503 });

test.each<[string, ModelScript]>([
  ['is unavailable', replyWithError],
  ['is rate-limited', () => ({ status: 429 })],
  ['returns cut-off text', () => ({ content: '{"story": "「上を向いて', finishReason: 'length' })],
  [
    'returns unsafe text',
    (request) => {
      const draft = createValidDraft(request);
      return {
        content: JSON.stringify({ ...draft, story: `${draft.story}歌は認知症の予防になります。` }),
      };
    },
  ],
])(
  'a model server that %s fails the card, keeps its story and spends nothing',
  async (_fault, script) => {
    const client = createCardClient(await createPremiumOwner());
    const goodCard = await client.openAndWait();
    model.setScript(script);
    expect(await client.regenerateAndWait()).toEqual({
      ...goodCard,
      status: 'failed',
      regenerationsLeft: 3,
    });
  },
);

test('opening a failed card does not retry it', async () => {
  const client = createCardClient(await createPremiumOwner());
  model.setScript(replyWithError);
  await client.openAndWait();
  expect((await client.open()).body.status).toBe('failed');
});

test('retrying a failed first card spends no regeneration', async () => {
  const client = createCardClient(await createPremiumOwner());
  model.setScript(replyWithError);
  await client.openAndWait();
  model.setScript(replyWithValidDraft);
  expect(await client.regenerateAndWait()).toMatchObject({ status: 'ready', regenerationsLeft: 3 });
});

test('a regeneration that succeeds on retry is counted once', async () => {
  const client = createCardClient(await createPremiumOwner());
  await client.openAndWait();
  model.setScript(replyWithError);
  await client.regenerateAndWait();
  model.setScript(replyWithValidDraft);
  expect(await client.regenerateAndWait()).toMatchObject({ status: 'ready', regenerationsLeft: 2 });
});

test('retrying a failed profile correction spends no regeneration', async () => {
  const owner = await createPremiumOwner();
  const client = createCardClient(owner);
  await client.openAndWait();
  await owner.patch('/families/current/person', { birthYear: 1940 });
  model.setScript(replyWithError);
  expect(await client.openAndWait()).toMatchObject({ status: 'failed', setting: { age: 16 } });
  model.setScript(replyWithValidDraft);
  expect(await client.regenerateAndWait()).toMatchObject({
    setting: { age: 21 },
    regenerationsLeft: 3,
  });
});

test('a job that started before a profile correction cannot overwrite the corrected card', async () => {
  const owner = await createPremiumOwner();
  const client = createCardClient(owner);
  const resumeReplies = model.pauseReplies();
  await client.open();
  await expect.poll(() => model.requests.length).toBe(1);
  await owner.patch('/families/current/person', { birthYear: 1940 });
  await client.open();
  resumeReplies();
  expect((await client.waitUntilSettled()).story).toContain('21歳');
});

test('two members who open a song at once get one card from one model request', async () => {
  const owner = await createPremiumOwner();
  const member = await addMember(server, owner);
  const [ownerCard, memberCard] = await Promise.all(
    [owner, member].map((user) => createCardClient(user).openAndWait()),
  );
  expect(memberCard).toEqual(ownerCard);
  expect(model.requests).toHaveLength(1);
});

test('parallel regenerations of one card share a job and spend one regeneration', async () => {
  const client = createCardClient(await createPremiumOwner());
  await client.openAndWait();
  const resumeReplies = model.pauseReplies();
  await Promise.all(Array.from({ length: 5 }, client.regenerate));
  resumeReplies();
  expect((await client.waitUntilSettled()).regenCount).toBe(1);
});

test('only one of parallel requests in both languages gets the last regeneration', async () => {
  const owner = await createPremiumOwner();
  const japanese = createCardClient(owner);
  const english = createCardClient(owner, { language: 'en' });
  for (const client of [japanese, english]) {
    await client.openAndWait();
    await client.regenerateAndWait();
  }
  const responses = await Promise.all(
    [japanese, english, japanese, english].map((client) => client.regenerate()),
  );
  await Promise.all([japanese.waitUntilSettled(), english.waitUntilSettled()]);
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
});

test('cards run concurrently up to the bound, and the rest wait in the queue', async () => {
  const owners = await Promise.all(
    Array.from({ length: MAX_CONCURRENT_JOBS + 2 }, createPremiumOwner),
  );
  const clients = owners.map((owner) => createCardClient(owner));
  const resumeReplies = model.pauseReplies();
  for (const client of clients) await client.open();
  await expect.poll(() => model.requests.length).toBe(MAX_CONCURRENT_JOBS);
  resumeReplies();
  const cards = await Promise.all(clients.map((client) => client.waitUntilSettled()));
  expect(cards.filter(({ status }) => status !== 'ready')).toEqual([]);
});

test("a family's backlog does not delay another family's first card", async () => {
  const busyOwner = await createPremiumOwner();
  const otherClient = createCardClient(
    await createOwner(server, { isPremium: true, person: { hometownRegion: 'JP-02' } }),
  );
  const { songs } = (await busyOwner.get('/songs/era?from=1965&to=1965')).body;
  const busyClients = Array.from({ length: MAX_CONCURRENT_JOBS + 2 }, (_, index) =>
    createCardClient(busyOwner, { songId: songs[index].id }),
  );
  const resumeFirstReply = model.pauseReplies();
  await busyClients[0].open();
  await expect.poll(() => model.requests.length).toBe(1);
  const resumeOtherReplies = model.pauseReplies();
  for (const client of [...busyClients, otherClient]) await client.open();

  resumeFirstReply();
  await expect.poll(() => JSON.stringify(model.requests)).toContain('青森県');

  resumeOtherReplies();
  await Promise.all([...busyClients, otherClient].map((client) => client.waitUntilSettled()));
});

test("the person's name is not sent to the model", async () => {
  const owner = await createOwner(server, { isPremium: true, person: { name: '山田ハナ' } });
  await createCardClient(owner).openAndWait();
  expect(model.requests).toHaveLength(1);
  expect(JSON.stringify(model.requests)).not.toContain('山田ハナ');
});
