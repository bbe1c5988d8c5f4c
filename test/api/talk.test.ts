import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { startSuiteServer } from '../support/suite-server';
import { listPosts } from '../support/test-reactions';
import { connectSocket } from '../support/test-socket';
import { addMember, createOwner } from '../support/test-users';

const server = await startSuiteServer();
let owner;
let message;

beforeEach(async () => {
  owner = await createOwner(server);
  message = { id: randomUUID(), text: '日曜日に会いに行きます' };
});

const listTexts = async (query) =>
  (await owner.get(`/talk${query}`)).body.posts.map(({ text }) => text);

test('a free family can post, and the text is stored as typed', async () => {
  const text = `<b>"100%"</b>\n'); -- _`;
  await owner.post('/talk', { text });
  expect(await listPosts(owner)).toMatchObject([
    { kind: 'message', text, author: { displayName: '長女' } },
  ]);
});

test.each([
  [500, 200],
  [501, 400],
])('a message of %i family emoji gives %i', async (count, expectedStatus) => {
  expect((await owner.post('/talk', { text: '👨‍👩‍👧‍👦'.repeat(count) })).status).toBe(expectedStatus);
});

test('a repeated request posts once', async () => {
  await Promise.all([owner.post('/talk', message), owner.post('/talk', message)]);
  expect(await listPosts(owner)).toHaveLength(1);
});

test('a delayed repeat does not restore a deleted message', async () => {
  await owner.post('/talk', message);
  await owner.delete(`/talk/${message.id}`);
  await owner.post('/talk', message);
  expect(await listPosts(owner)).toEqual([]);
});

test("a member cannot delete another's message", async () => {
  await owner.post('/talk', message);
  const member = await addMember(server, owner);
  expect((await member.delete(`/talk/${message.id}`)).status).toBe(403);
});

test("a deletion reaches the family's sockets", async () => {
  await owner.post('/talk', message);
  const { getPayloads } = await connectSocket(server.url, owner.tokens.accessToken);
  await owner.delete(`/talk/${message.id}`);
  await expect.poll(() => getPayloads('talk:deleted')).toEqual([{ postIds: [message.id] }]);
});

test('forPersonMode lists only the marked messages', async () => {
  await owner.post('/talk', { text: 'marked', forPersonMode: true });
  await owner.post('/talk', { text: 'unmarked' });
  expect(await listTexts('?forPersonMode=true')).toEqual(['marked']);
});

test('a post that arrives between two pages does not shift the second', async () => {
  for (const text of ['1', '2', '3']) await owner.post('/talk', { text });
  const { nextCursor } = (await owner.get('/talk?limit=2')).body;
  await owner.post('/talk', { text: '4' });
  expect(await listTexts(`?limit=2&cursor=${nextCursor}`)).toEqual(['1']);
});
