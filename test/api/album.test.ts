import { beforeEach, expect, test } from 'vitest';
import { startSuiteServer } from '../support/suite-server';
import { listPosts, listReactions, postReaction } from '../support/test-reactions';
import { addMember, createOwner, expirePremium } from '../support/test-users';

const server = await startSuiteServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server, { isPremium: true });
});

async function listSongIds(query = '') {
  return (await owner.get(`/albums${query}`)).body.entries.map(({ song }) => song.id);
}

test('saving a song twice keeps one entry', async () => {
  await Promise.all([owner.put('/albums/furusato'), owner.put('/albums/furusato')]);
  expect(await listSongIds()).toEqual(['furusato']);
});

test('saving a song needs a plan', async () => {
  await expirePremium(server, owner);
  expect((await owner.put('/albums/furusato')).body.code).toBe('plan_required');
});

test('a reaction moves its song to the top', async () => {
  await owner.put('/albums/furusato');
  await owner.put('/albums/akatonbo');
  await postReaction(owner);
  expect(await listSongIds()).toEqual(['furusato', 'akatonbo']);
});

test('the filter lists only songs with that reaction', async () => {
  await postReaction(owner, { songId: 'furusato', type: 'teared_up' });
  await postReaction(owner, { songId: 'akatonbo', type: 'smiled' });
  expect(await listSongIds('?reaction=teared_up')).toEqual(['furusato']);
});

test('the cursor continues after the previous page', async () => {
  for (const songId of ['furusato', 'akatonbo', 'hato']) await owner.put(`/albums/${songId}`);
  const { nextCursor } = (await owner.get('/albums?limit=2')).body;
  expect((await owner.get(`/albums?limit=2&cursor=${nextCursor}`)).body).toMatchObject({
    entries: [{ song: { id: 'furusato' } }],
    nextCursor: null,
  });
});

test('deleting an entry removes its reactions and their posts, also after a lapse', async () => {
  await postReaction(await addMember(server, owner));
  await expirePremium(server, owner);
  await owner.delete('/albums/furusato');
  expect([await listSongIds(), await listReactions(owner), await listPosts(owner)]).toEqual([
    [],
    [],
    [],
  ]);
});

test('a delayed repeat of a reaction does not restore a deleted entry', async () => {
  const { id } = (await postReaction(owner)).body;
  await owner.delete('/albums/furusato');
  await postReaction(owner, { id });
  expect(await listSongIds()).toEqual([]);
});

test('only the owner can delete an entry', async () => {
  const member = await addMember(server, owner);
  await member.put('/albums/furusato');
  expect((await member.delete('/albums/furusato')).status).toBe(403);
});

test('a song can be hidden without a plan', async () => {
  await expirePremium(server, owner);
  await owner.put('/hidden-songs/furusato');
  expect((await owner.get('/hidden-songs')).body.songs).toMatchObject([{ id: 'furusato' }]);
});

test('a hidden song can be brought back', async () => {
  await owner.put('/hidden-songs/furusato');
  await owner.delete('/hidden-songs/furusato');
  expect((await owner.get('/hidden-songs')).body.songs).toEqual([]);
});
