import { expect, test } from 'vitest';
import { startSuiteServer } from '../support/suite-server';
import { CARD_SONG_ID, createCardClient } from '../support/test-cards';
import { connectSocket } from '../support/test-socket';
import { addMember, createOwner, expirePremium } from '../support/test-users';

const server = await startSuiteServer();
const createPremiumOwner = () => createOwner(server, { isPremium: true });

test('opening a song without a card returns a pending card with its setting', async () => {
  const { body } = await createCardClient(await createPremiumOwner()).open();
  expect(body).toMatchObject({
    status: 'pending',
    story: null,
    questions: [],
    regenerationsLeft: 3,
    setting: { year: 1961, age: 16, region: 'JP-27', framing: 'release' },
  });
});

test.each([
  ['ja', /1961年.*16歳.*大阪府/],
  ['en', /1961.*16.*Osaka/],
] as const)(
  'a ready card in %s has a story of the year, age and place, and 3 questions',
  async (language, storyPattern) => {
    const card = await createCardClient(await createPremiumOwner(), { language }).openAndWait();
    expect(card.story).toMatch(storyPattern);
    expect(card.questions).toHaveLength(3);
  },
);

test("another member's socket receives the pending card, then the ready one", async () => {
  const owner = await createPremiumOwner();
  const member = await addMember(server, owner);
  const { getPayloads } = await connectSocket(server.url, member.tokens.accessToken);
  const card = await createCardClient(owner).openAndWait();
  await expect.poll(() => getPayloads('card:changed')).toMatchObject([{ status: 'pending' }, card]);
});

test('a request without a body opens the Japanese card', async () => {
  const owner = await createPremiumOwner();
  expect((await owner.post(`/songs/${CARD_SONG_ID}/card`)).body.language).toBe('ja');
});

test('opening a song again returns the same card', async () => {
  const client = createCardClient(await createPremiumOwner());
  const card = await client.openAndWait();
  expect((await client.open()).body).toEqual(card);
});

test("a family cannot read another family's card", async () => {
  await createCardClient(await createPremiumOwner()).openAndWait();
  const response = await createCardClient(await createPremiumOwner()).get();
  expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
});

test('an unknown song gives song_not_found', async () => {
  const response = await createCardClient(await createPremiumOwner(), {
    songId: 'no-such-song',
  }).open();
  expect(response).toMatchObject({ status: 404, body: { code: 'song_not_found' } });
});

test('a free family gets 402', async () => {
  const response = await createCardClient(await createOwner(server)).open();
  expect(response).toMatchObject({ status: 402, body: { code: 'plan_required' } });
});

test('a lapsed family still reads its card, even after a profile change', async () => {
  const owner = await createPremiumOwner();
  const client = createCardClient(owner);
  const card = await client.openAndWait();
  await expirePremium(server, owner);
  await owner.patch('/families/current/person', { birthYear: 1940 });
  expect((await client.open()).body).toEqual(card);
});

test('a lapsed family cannot regenerate', async () => {
  const owner = await createPremiumOwner();
  const client = createCardClient(owner);
  await client.openAndWait();
  await expirePremium(server, owner);
  expect((await client.regenerate()).status).toBe(402);
});

test('each of 3 regenerations gives a new story', async () => {
  const client = createCardClient(await createPremiumOwner());
  const cards = [await client.openAndWait()];
  for (let count = 0; count < 3; count++) cards.push(await client.regenerateAndWait());
  expect(cards.map((card) => card.regenerationsLeft)).toEqual([3, 2, 1, 0]);
  expect(new Set(cards.map((card) => card.story)).size).toBe(4);
});

test('the fourth regeneration is 409', async () => {
  const client = createCardClient(await createPremiumOwner());
  await client.openAndWait();
  for (let count = 0; count < 3; count++) await client.regenerateAndWait();
  expect(await client.regenerate()).toMatchObject({
    status: 409,
    body: { code: 'regeneration_limit_reached' },
  });
});

test("the first card in the other language is free, and shares the song's count", async () => {
  const owner = await createPremiumOwner();
  const japanese = createCardClient(owner);
  await japanese.openAndWait();
  for (let count = 0; count < 3; count++) await japanese.regenerateAndWait();
  const card = await createCardClient(owner, { language: 'en' }).openAndWait();
  expect(card).toMatchObject({ status: 'ready', regenCount: 3, regenerationsLeft: 0 });
});

test.each([
  [{ birthYear: 1940 }, '21歳'],
  [{ youthRegion: 'JP-02' }, '青森県'],
])(
  'a card follows the correction %o without spending a regeneration',
  async (changes, expectedText) => {
    const owner = await createPremiumOwner();
    const client = createCardClient(owner);
    await client.openAndWait();
    await owner.patch('/families/current/person', changes);
    expect(await client.openAndWait()).toMatchObject({
      story: expect.stringContaining(expectedText),
      regenerationsLeft: 3,
    });
  },
);

test("a family song's title may hold words that the check refuses elsewhere", async () => {
  const owner = await createPremiumOwner();
  const { body: song } = await owner.post('/songs', { title: '戦争を覚えていますか (1945) <b>' });
  const card = await createCardClient(owner, { songId: song.id }).openAndWait();
  expect(card).toMatchObject({ status: 'ready', story: expect.stringContaining(song.title) });
});

test('GET /cards pages through the cards of one language, newest first', async () => {
  const owner = await createPremiumOwner();
  await createCardClient(owner).openAndWait();
  await createCardClient(owner, { language: 'en' }).openAndWait();
  await createCardClient(owner, { songId: 'furusato' }).openAndWait();
  const { body: firstPage } = await owner.get('/cards?language=ja&limit=1');
  const { body: secondPage } = await owner.get(
    `/cards?language=ja&limit=1&cursor=${firstPage.nextCursor}`,
  );
  expect(firstPage.cards).toMatchObject([{ songId: 'furusato' }]);
  expect(secondPage).toMatchObject({
    cards: [{ songId: CARD_SONG_ID, language: 'ja' }],
    nextCursor: null,
  });
});
