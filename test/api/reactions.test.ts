import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { startSuiteServer } from '../support/suite-server';
import { listPosts, listReactions, postReaction } from '../support/test-reactions';
import { connectSocket } from '../support/test-socket';
import { addMember, createOwner, expirePremium } from '../support/test-users';

const server = await startSuiteServer();
let owner;
let member;
let id;

beforeEach(async () => {
  owner = await createOwner(server, { isPremium: true });
  member = await addMember(server, owner);
  id = randomUUID();
});

test('a reaction creates the album entry and a post', async () => {
  await postReaction(member, { id });
  expect((await owner.get('/albums/furusato')).body.reactionCounts).toMatchObject({
    smiled: 1,
    calm: 0,
  });
  expect(await listPosts(owner)).toMatchObject([
    { kind: 'reaction', reaction: { id, type: 'smiled' }, song: { title: '故郷' } },
  ]);
});

test("a reaction's post reaches another member's socket", async () => {
  const { getPayloads } = await connectSocket(server.url, member.tokens.accessToken);
  await postReaction(owner);
  await expect.poll(() => getPayloads('talk:posted')).toContainEqual((await listPosts(member))[0]);
});

test('parallel repeats of a request store one reaction and one post', async () => {
  const responses = await Promise.all(
    Array.from({ length: 20 }, () => postReaction(owner, { id })),
  );
  expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200]));
  expect(await listReactions(owner)).toHaveLength(1);
  expect(await listPosts(owner)).toHaveLength(1);
});

test('two members who react to a new song at once share one entry', async () => {
  await Promise.all([postReaction(owner), postReaction(member)]);
  expect((await owner.get('/albums')).body.entries).toMatchObject([
    { reactionCounts: { smiled: 2 } },
  ]);
});

test('an id cannot be reused for another song', async () => {
  await postReaction(owner, { id });
  expect((await postReaction(owner, { id, songId: 'akatonbo' })).body.code).toBe('id_conflict');
});

test('the history is ordered by the time of the tap, not of its arrival', async () => {
  await postReaction(owner, { at: '2024-05-02T10:00:00+09:00' });
  await postReaction(member, { at: '2024-05-01T10:00:00+09:00' });
  expect((await listReactions(owner)).map(({ at }) => at)).toEqual([
    '2024-05-02T01:00:00.000Z',
    '2024-05-01T01:00:00.000Z',
  ]);
});

test.each(['2999-01-01T00:00:00Z', '0000-01-01T00:00:00Z'])(
  "the tap time %s is replaced by the server's",
  async (at) => {
    const startTime = Date.now();
    const storedTime = Date.parse((await postReaction(owner, { at })).body.at);
    expect(storedTime).toBeGreaterThanOrEqual(startTime);
    expect(storedTime).toBeLessThanOrEqual(Date.now());
  },
);

test('a reaction to an unknown song is 404', async () => {
  expect((await postReaction(owner, { songId: 'unknown' })).body.code).toBe('song_not_found');
});

test('a note added afterwards shows in the post', async () => {
  await postReaction(owner, { id });
  await owner.patch(`/reactions/${id}`, { note: '二番まで歌いました' });
  expect((await listPosts(member))[0].reaction.note).toBe('二番まで歌いました');
});

test('a repeated request does not erase a later note', async () => {
  await postReaction(owner, { id });
  await owner.patch(`/reactions/${id}`, { note: 'メモ' });
  expect((await postReaction(owner, { id })).body.note).toBe('メモ');
});

test.each(['reactions', 'talk'])(
  'DELETE /%s/:id removes both the reaction and its post',
  async (collection) => {
    await postReaction(member, { id });
    expect((await member.delete(`/${collection}/${id}`)).status).toBe(204);
    expect([await listReactions(owner), await listPosts(owner)]).toEqual([[], []]);
  },
);

test('an undo that overtakes its reaction still cancels it', async () => {
  await owner.delete(`/reactions/${id}`);
  expect((await postReaction(owner, { id })).status).toBe(410);
});

test("a member cannot change or delete another's reaction", async () => {
  await postReaction(owner, { id });
  expect((await member.patch(`/reactions/${id}`, { note: 'メモ' })).status).toBe(403);
  expect((await member.delete(`/reactions/${id}`)).status).toBe(403);
});

test('after a lapse a new reaction is refused and writes nothing', async () => {
  await expirePremium(server, owner);
  expect((await postReaction(member)).status).toBe(402);
  expect((await owner.get('/albums')).body.entries).toEqual([]);
});

test('after a lapse the repeat of a stored reaction still succeeds', async () => {
  await postReaction(owner, { id });
  await expirePremium(server, owner);
  expect((await postReaction(owner, { id })).status).toBe(200);
});

test('after a lapse a reaction stays readable and deletable', async () => {
  await postReaction(owner, { id });
  await expirePremium(server, owner);
  expect(await listReactions(member)).toHaveLength(1);
  expect((await owner.delete(`/reactions/${id}`)).status).toBe(204);
});
