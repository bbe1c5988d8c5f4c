import { randomUUID } from 'node:crypto';
import { LIMITS } from '@anouta/core';
import { describe, expect, test } from 'vitest';
import { startSuiteServer } from '../support/suite-server';
import { postReaction } from '../support/test-reactions';
import { connectSocket } from '../support/test-socket';
import { addFamilySong, addHumTake, listTakes } from '../support/test-takes';
import { addMember, createOwner } from '../support/test-users';

const server = await startSuiteServer();
const owner = await createOwner(server, { isPremium: true });
const member = await addMember(server, owner);

const addReaction = (author, songId) => postReaction(author, { songId });
const getSongStatus = async (songId) => (await owner.get(`/songs/${songId}`)).status;

const USES = [
  ['reacted to', addReaction],
  ['sung', addHumTake],
  ['saved', (user, songId) => user.put(`/albums/${songId}`)],
];

test('an added song is shown to the other members', async () => {
  const fields = { title: '第一小学校校歌', artist: '卒業生', year: 1952 };
  const { body: song } = await member.post('/songs', fields);
  expect((await owner.get(`/songs/${song.id}`)).body).toMatchObject({
    ...fields,
    isFamilySong: true,
    previewUrl: null,
    addedByUserId: member.userId,
  });
});

test('a repeated request adds the song once', async () => {
  const request = { id: randomUUID(), title: '二度送った歌' };
  await Promise.all([owner.post('/songs', request), owner.post('/songs', request)]);
  expect((await owner.get('/songs?q=二度送った歌')).body.songs).toMatchObject([{ id: request.id }]);
});

test('another family cannot read, teach or delete the song', async () => {
  const songId = await addFamilySong(owner);
  const stranger = await createOwner(server);
  const responses = await Promise.all([
    stranger.get(`/songs/${songId}`),
    stranger.get(`/songs/${songId}/takes`),
    addHumTake(stranger, songId),
    stranger.delete(`/songs/${songId}`),
  ]);
  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
});

test("adding a song with the id of another family's is refused", async () => {
  const stranger = await createOwner(server);
  const { body } = await stranger.post('/songs', { id: await addFamilySong(owner), title: '歌' });
  expect(body.code).toBe('id_conflict');
});

test("a song beyond the family's limit is refused", async () => {
  const { familyId, post } = await createOwner(server);
  const rows = Array.from({ length: LIMITS.maxSongsPerFamily }, () => ({
    id: randomUUID(),
    familyId,
    title: '歌',
  }));
  await server.database.insertInto('songs').values(rows).execute();
  expect((await post('/songs', { title: '歌' })).body.code).toBe('family_song_limit_reached');
});

describe('deleting a song', () => {
  test('is refused for a song of the catalog', async () => {
    expect((await owner.delete('/songs/furusato')).status).toBe(403);
  });

  test('is refused to a member who did not add it', async () => {
    expect((await member.delete(`/songs/${await addFamilySong(owner)}`)).status).toBe(403);
  });

  test.each(USES)(
    'is allowed to the member who added it and alone has %s it',
    async (_description, useSong) => {
      const songId = await addFamilySong(member);
      await useSong(member, songId);
      await member.delete(`/songs/${songId}`);
      expect(await getSongStatus(songId)).toBe(404);
    },
  );

  test.each(USES)(
    'is refused to the member who added it once another has %s it',
    async (_description, useSong) => {
      const songId = await addFamilySong(member);
      await useSong(owner, songId);
      expect((await member.delete(`/songs/${songId}`)).status).toBe(403);
    },
  );

  test('by the owner announces the posts of the reactions that go with it', async () => {
    const songId = await addFamilySong(member);
    const { body: reaction } = await addReaction(member, songId);
    const { getPayloads } = await connectSocket(server.url, member.tokens.accessToken);
    await owner.delete(`/songs/${songId}`);
    await expect.poll(() => getPayloads('talk:deleted')).toEqual([{ postIds: [reaction.id] }]);
  });

  test('answers a delayed duplicate of the song or its reaction with 410', async () => {
    const songId = await addFamilySong(owner);
    const { body: reaction } = await addReaction(owner, songId);
    await owner.delete(`/songs/${songId}`);
    expect((await owner.post('/songs', { id: songId, title: '歌' })).status).toBe(410);
    expect(
      (await owner.post(`/albums/${songId}/reactions`, { id: reaction.id, type: 'smiled' })).status,
    ).toBe(410);
  });

  test('succeeds when it is repeated', async () => {
    const songId = await addFamilySong(owner);
    await owner.delete(`/songs/${songId}`);
    expect((await owner.delete(`/songs/${songId}`)).status).toBe(204);
  });
});

describe('deleting an account', () => {
  test("deletes the member's takes and keeps the others'", async () => {
    const leaver = await addMember(server, owner);
    await addHumTake(leaver, 'furusato');
    const { body: ownersTake } = await addHumTake(owner, 'furusato');
    await leaver.delete('/me');
    expect(await listTakes(owner, 'furusato')).toEqual([ownersTake]);
  });

  test('deletes a song that only the member has used', async () => {
    const leaver = await addMember(server, owner);
    const songId = await addFamilySong(leaver);
    await addHumTake(leaver, songId);
    await leaver.delete('/me');
    expect(await getSongStatus(songId)).toBe(404);
  });

  test.each(USES)('keeps a song that another member has %s', async (_description, useSong) => {
    const leaver = await addMember(server, owner);
    const songId = await addFamilySong(leaver);
    await useSong(owner, songId);
    await leaver.delete('/me');
    expect(await getSongStatus(songId)).toBe(200);
  });

  test("of the last member deletes the family's songs", async () => {
    const lastMember = await createOwner(server, { isPremium: true });
    const songId = await addFamilySong(lastMember);
    await addReaction(lastMember, songId);
    await lastMember.delete('/me');
    expect(
      await server.database.selectFrom('songs').select('id').where('id', '=', songId).execute(),
    ).toEqual([]);
  });
});
