import { ERA_LIMITS } from '@anouta/server/catalog/song-list-queries';
import { describe, expect, test } from 'vitest';
import { startSuiteServer } from '../support/suite-server';
import { createUnknownTuneClip } from '../support/test-clips';
import { postReaction } from '../support/test-reactions';
import { createOwner } from '../support/test-users';

const server = await startSuiteServer();
const owner = await createOwner(server);
const takeClip = createUnknownTuneClip();
const catalogRows = await server.database.selectFrom('songs').selectAll().execute();
const rowsById = new Map(catalogRows.map((row) => [row.id, row]));
const unplayableSongId = catalogRows.find((row) => row.isSuggestible && !row.hasPreview).id;
const militarySong = catalogRows.find(
  (row) => row.genre === 'military' && row.hasPreview && row.year,
);

const listSongs = async (path, member = owner) => (await member.get(path)).body.songs;
const listItems = async (member, language = 'ja') =>
  (await member.get(`/songs/playlist?language=${language}`)).body.items;
const getIds = (songs) => songs.map(({ id }) => id);

async function listAllHummableSongs(member) {
  const songs = [];
  for (let cursor = '0'; cursor !== null;) {
    const { body } = await member.get(`/songs/hummable?limit=100&cursor=${cursor}`);
    songs.push(...body.songs);
    cursor = body.nextCursor;
  }
  return songs;
}

async function listSuggestedIds(member, year) {
  return getIds([
    ...(await listSongs(`/songs/era?from=${year}&to=${year}`, member)),
    ...(await listAllHummableSongs(member)),
    ...(await listItems(member)).map(({ song }) => song),
  ]);
}

test('a hidden song is left out of every list, for that family alone', async () => {
  const member = await createOwner(server, { isPremium: true });
  await postReaction(member, { songId: 'furusato', type: 'smiled' });
  await member.put('/hidden-songs/furusato');
  expect(await listSuggestedIds(member, 1914)).not.toContain('furusato');
  expect((await listSuggestedIds(owner, 1914)).filter((id) => id === 'furusato')).toHaveLength(3);
});

test('a military song is in no list, and text search finds it', async () => {
  expect(await listSuggestedIds(owner, militarySong.year)).not.toContain(militarySong.id);
  expect(getIds(await listSongs(`/songs?q=${militarySong.title}`))).toContain(militarySong.id);
});

test("a song's detail has its composer and verse", async () => {
  expect((await owner.get('/songs/furusato')).body).toMatchObject({
    composer: '岡野貞一',
    lyrics: [
      { language: 'ja', lyricist: '高野辰之', lines: expect.arrayContaining(['兎追いしかの山']) },
    ],
  });
});

describe('era hits', () => {
  test('cover every year of the range, in order', async () => {
    const years = (await listSongs('/songs/era?from=1960&to=1980')).map(({ year }) => year);
    expect(years).toEqual(years.toSorted());
    expect([...new Set(years)]).toEqual(Array.from({ length: 21 }, (_, index) => 1960 + index));
  });

  test("list a year's best-known songs first", async () => {
    const ranks = (await listSongs('/songs/era?from=1961&to=1961')).map(
      ({ id }) => rowsById.get(id).popularityRank,
    );
    expect(ranks).toEqual(ranks.toSorted((first, second) => first - second));
  });

  test("keep a playable song beyond a year's maximum", async () => {
    const rows = Array.from({ length: 100 }, (_, index) => ({
      id: `song-${index}`,
      title: '歌',
      year: 2050,
      popularityRank: index,
      previewUrl: index === 99 ? `${server.url}/songs/furusato/preview` : null,
    }));
    await server.database.insertInto('songs').values(rows).execute();
    const expectedIds = [...getIds(rows.slice(0, ERA_LIMITS.songsPerYear)), 'song-99'];
    expect(getIds(await listSongs('/songs/era?from=2050&to=2050'))).toEqual(expectedIds);
  });

  test.each(['from=1980&to=1960', 'from=1960', 'from=1500&to=2100'])('refuse %s', async (query) => {
    expect((await owner.get(`/songs/era?${query}`)).status).toBe(400);
  });
});

describe('hummable songs', () => {
  test('are paged so that each song with a tune appears once', async () => {
    const expectedIds = getIds(catalogRows.filter((row) => row.melodyId && row.isSuggestible));
    expect(getIds(await listAllHummableSongs(owner)).sort()).toEqual(expectedIds.sort());
  });

  test.each(['ja', 'en'])('start with the childhood songs of %s', async (language) => {
    const songs = await listSongs(`/songs/hummable?limit=10&language=${language}`);
    expect(
      songs.filter(({ id }) => rowsById.get(id).tags.includes(`childhood-${language}`)),
    ).toHaveLength(10);
  });

  test.each([true, false])(
    'include a taught song only if it plays (keepRecording=%s)',
    async (keepRecording) => {
      const member = await createOwner(server);
      await member.uploadClip(
        `/songs/${unplayableSongId}/takes?keepRecording=${keepRecording}`,
        takeClip,
      );
      expect(getIds(await listAllHummableSongs(member)).includes(unplayableSongId)).toBe(
        keepRecording,
      );
    },
  );
});

describe('the playlist', () => {
  test('omits a song that shares its melody with a hidden one', async () => {
    const member = await createOwner(server);
    const listIds = async () => (await listItems(member)).map(({ song }) => song.id);
    expect(await listIds()).toContain('love-me-tender');
    await member.put('/hidden-songs/aura-lea');
    expect(await listIds()).not.toContain('love-me-tender');
  });

  test('plays a melody that two songs share once', async () => {
    const member = await createOwner(server, { isPremium: true });
    await postReaction(member, { songId: 'aura-lea' });
    const songIds = (await listItems(member)).map(({ song }) => song.id);
    expect(songIds.filter((id) => ['aura-lea', 'love-me-tender'].includes(id))).toEqual([
      'aura-lea',
    ]);
  });

  test("has the person's era first, then childhood songs", async () => {
    const isInEra = (await listItems(owner)).map(
      ({ song }) => song.year >= 1955 && song.year <= 1975,
    );
    expect(isInEra[0]).toBe(true);
    expect(isInEra.indexOf(false)).toBe(isInEra.lastIndexOf(true) + 1);
  });

  test('starts with the songs that the person smiled at or sang along to, most often first', async () => {
    const member = await createOwner(server, { isPremium: true });
    await postReaction(member, { songId: 'akatonbo', type: 'sang_along' });
    await postReaction(member, { songId: 'akatonbo', type: 'smiled' });
    await postReaction(member, { songId: 'furusato', type: 'smiled' });
    await postReaction(member, { songId: 'sakura-sakura', type: 'teared_up' });
    const [firstEraItem] = await listItems(owner);
    const songIds = (await listItems(member)).map(({ song }) => song.id);
    expect(songIds.slice(0, 3)).toEqual(['akatonbo', 'furusato', firstEraItem.song.id]);
  });

  test('leaves out a liked song that does not play', async () => {
    const member = await createOwner(server, { isPremium: true });
    await postReaction(member, { songId: unplayableSongId, type: 'smiled' });
    expect(await listItems(member)).toEqual(await listItems(owner));
  });

  test('plays a kept recording and names its singer', async () => {
    const member = await createOwner(server, { displayName: '孫' });
    await member.uploadClip(`/songs/${unplayableSongId}/takes?keepRecording=true`, takeClip);
    const [item] = await listItems(member);
    expect(item).toMatchObject({
      song: { id: unplayableSongId },
      isRecording: true,
      sungBy: { displayName: '孫' },
    });
    expect((await server.anonymous.get(item.audioUrl)).body).toHaveLength(takeClip.length);
  });

  test.each([
    ['ja', '蛍の光窓の雪'],
    ['en', 'Should auld acquaintance be forgot'],
  ])('gives the words in %s where the song has them', async (language, expectedLine) => {
    const item = (await listItems(owner, language)).find(
      ({ song }) => song.id === 'hotaru-no-hikari',
    );
    expect(item.lyricLines[0]).toBe(expectedLine);
  });
});
