import { randomUUID } from 'node:crypto';
import { LIMITS } from '@anouta/core';
import { expect, test } from 'vitest';
import { startSuiteServer } from '../support/suite-server';
import { createSilentClip, createTuneClip, createUnknownTuneClip } from '../support/test-clips';
import { connectSocket } from '../support/test-socket';
import {
  addFamilySong,
  addHumTake,
  listTakes,
  TAKE_CLIP,
  TAKE_PITCH_LINE,
} from '../support/test-takes';
import { addMember, createOwner, exhaustSearchQuota } from '../support/test-users';

const server = await startSuiteServer();
const humClip = createUnknownTuneClip({ seed: 2, transposeSemitones: -4, tempoRatio: 0.9 });

async function listCandidateIds(client) {
  const { body } = await client.uploadClip('/search/hum', humClip);
  return body.candidates.map(({ songId }) => songId);
}

async function createOwnerWithSong() {
  const owner = await createOwner(server);
  return { owner, songId: await addFamilySong(owner) };
}

test('a taught song is found by a hum in another key, for that family alone', async () => {
  const { owner, songId } = await createOwnerWithSong();
  await owner.uploadClip(`/songs/${songId}/takes`, TAKE_CLIP);
  expect((await listCandidateIds(owner))[0]).toBe(songId);
  expect(await listCandidateIds(await createOwner(server))).not.toContain(songId);
});

test("a search's pitch line becomes a take that the next hum finds", async () => {
  const { owner, songId } = await createOwnerWithSong();
  const { body } = await owner.uploadClip('/search/hum', createUnknownTuneClip({ seed: 3 }));
  await owner.post(`/songs/${songId}/takes/from-hum`, { pitchLine: body.pitchLine });
  expect((await listCandidateIds(owner))[0]).toBe(songId);
});

test('a take that replaces another is matched, although the count is unchanged', async () => {
  const { owner, songId } = await createOwnerWithSong();
  const { body: take } = await addHumTake(owner, songId);
  expect((await listCandidateIds(owner))[0]).toBe(songId);

  const secondSongId = await addFamilySong(owner);
  await owner.delete(`/takes/${take.id}`);
  await addHumTake(owner, secondSongId);
  expect((await listCandidateIds(owner))[0]).toBe(secondSongId);
});

test("a take of a song with a score puts it first among that tune's songs, at one confidence", async () => {
  const owner = await createOwner(server);
  const clip = createTuneClip('aura-lea');
  const [first, second] = (await owner.uploadClip('/search/hum', clip)).body.candidates;
  await owner.uploadClip(`/songs/${second.songId}/takes`, createTuneClip('aura-lea', { seed: 2 }));
  const { candidates } = (await owner.uploadClip('/search/hum', clip)).body;
  expect(candidates.slice(0, 2)).toMatchObject([
    { songId: second.songId },
    { songId: first.songId, confidence: candidates[0].confidence },
  ]);
});

test('teaching needs no plan and no free search', async () => {
  const { owner, songId } = await createOwnerWithSong();
  await exhaustSearchQuota(server, owner);
  const { body } = await owner.uploadClip(`/songs/${songId}/takes`, TAKE_CLIP);
  expect(body).toMatchObject({
    songId,
    source: 'sung',
    singer: { id: owner.userId },
    pitchLine: TAKE_PITCH_LINE,
  });
});

test('an analysis returns the pitch line and stores nothing', async () => {
  const owner = await createOwner(server);
  expect((await owner.uploadClip('/takes/analysis', TAKE_CLIP)).body).toEqual({
    pitchLine: TAKE_PITCH_LINE,
  });
  expect(
    await server.database
      .selectFrom('takes')
      .select('id')
      .where('familyId', '=', owner.familyId)
      .execute(),
  ).toEqual([]);
});

test.each(['/takes/analysis', '/songs/furusato/takes'])(
  'POST %s refuses a clip with no tune',
  async (path) => {
    const owner = await createOwner(server);
    expect(await owner.uploadClip(path, createSilentClip())).toMatchObject({
      status: 422,
      body: { code: 'take_without_tune' },
    });
  },
);

test.each([
  ['no frames', []],
  ['one held note', Array(500).fill(6000)],
])('a pitch line with %s is refused', async (_description, pitchLine) => {
  const owner = await createOwner(server);
  expect((await owner.post('/songs/furusato/takes/from-hum', { pitchLine })).body.code).toBe(
    'take_without_tune',
  );
});

test('a repeated upload stores one take', async () => {
  const { owner, songId } = await createOwnerWithSong();
  const takeId = randomUUID();
  await Promise.all(
    [1, 2].map(() => owner.uploadClip(`/songs/${songId}/takes?takeId=${takeId}`, TAKE_CLIP)),
  );
  expect(await listTakes(owner, songId)).toMatchObject([{ id: takeId }]);
});

test("the id of someone else's take cannot replace it", async () => {
  const owner = await createOwner(server);
  const { body: take } = await addHumTake(owner, 'furusato');
  for (const other of [await addMember(server, owner), await createOwner(server)]) {
    expect((await addHumTake(other, 'furusato', take.id)).body.code).toBe('id_conflict');
  }
  expect(await listTakes(owner, 'furusato')).toEqual([take]);
});

test('a delayed duplicate does not bring a deleted take back', async () => {
  const { owner, songId } = await createOwnerWithSong();
  const { body: take } = await addHumTake(owner, songId);
  await owner.delete(`/takes/${take.id}`);
  expect((await addHumTake(owner, songId, take.id)).status).toBe(410);
});

test.each([
  ['singer', 204, 0],
  ['owner', 204, 0],
  ['sibling', 403, 1],
  ['stranger', 404, 1],
])(
  'a delete by the %s gets %i and leaves %i takes',
  async (caller, expectedStatus, expectedCount) => {
    const { owner, songId } = await createOwnerWithSong();
    const callers = {
      owner,
      singer: await addMember(server, owner),
      sibling: await addMember(server, owner),
      stranger: await createOwner(server),
    };
    const { body: take } = await addHumTake(callers.singer, songId);
    expect((await callers[caller].delete(`/takes/${take.id}`)).status).toBe(expectedStatus);
    expect(await listTakes(owner, songId)).toHaveLength(expectedCount);
  },
);

test("a catalog song does not list another family's takes", async () => {
  await addHumTake(await createOwner(server), 'furusato');
  expect(await listTakes(await createOwner(server), 'furusato')).toEqual([]);
});

test('adding and deleting a take are announced', async () => {
  const owner = await createOwner(server);
  const { getPayloads } = await connectSocket(server.url, owner.tokens.accessToken);
  const { body: take } = await addHumTake(owner, 'furusato');
  await owner.delete(`/takes/${take.id}`);
  await expect
    .poll(() => getPayloads('song:changed'))
    .toEqual([{ songId: 'furusato' }, { songId: 'furusato' }]);
});

test("parallel takes stop at the song's limit", async () => {
  const { owner, songId } = await createOwnerWithSong();
  const responses = await Promise.all(
    Array.from({ length: LIMITS.maxTakesPerSong + 1 }, () => addHumTake(owner, songId)),
  );
  expect(responses.filter(({ status }) => status !== 200)).toMatchObject([
    { body: { code: 'song_take_limit_reached' } },
  ]);
});

test("a take beyond the family's limit is refused", async () => {
  const { owner, songId } = await createOwnerWithSong();
  const take = {
    familyId: owner.familyId,
    songId: 'furusato',
    singerId: owner.userId,
    source: 'hum',
    pitchLine: '[]',
    createdAt: new Date(),
  };
  await server.database
    .insertInto('takes')
    .values(Array.from({ length: LIMITS.maxTakesPerFamily }, () => ({ ...take, id: randomUUID() })))
    .execute();
  expect((await addHumTake(owner, songId)).body.code).toBe('family_take_limit_reached');
});
