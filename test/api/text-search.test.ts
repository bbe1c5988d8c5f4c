import { MAX_TEXT_MATCHES } from '@anouta/server/search/text/match-songs';
import { expect, test } from 'vitest';
import { startSuiteServer } from '../support/suite-server';
import { createOwner } from '../support/test-users';

const server = await startSuiteServer();
const owner = await createOwner(server);

async function searchSongs(query, member = owner) {
  return (await member.get(`/songs?q=${encodeURIComponent(query)}`)).body.songs;
}

test.each(['故郷', 'ふるさと', 'フルサト', 'ﾌﾙｻﾄ', 'furusato', 'うさぎおいし'])(
  '%s finds 故郷 first',
  async (query) => {
    expect((await searchSongs(query))[0].id).toBe('furusato');
  },
);

test.each(['リンゴの唄', 'りんごのうた', 'りんごの歌'])(
  '%s finds リンゴの唄 first',
  async (query) => {
    expect((await searchSongs(query))[0].title).toBe('リンゴの唄');
  },
);

test.each(['美空 ひばり', 'みそらひばり', 'Hibari Misora'])(
  '%s finds the songs of 美空ひばり',
  async (query) => {
    const songs = await searchSongs(query);
    expect(songs[0].artist).toBe('美空ひばり');
    expect(songs).toEqual(await searchSongs('美空ひばり'));
  },
);

test('a match in the lyrics carries the line as it is written', async () => {
  expect(await searchSongs('こぶなつりし')).toMatchObject([
    { id: 'furusato', matchedLyric: '小鮒釣りしかの川' },
  ]);
});

test('a match in the title carries no lyric', async () => {
  expect((await searchSongs('故郷'))[0].matchedLyric).toBeNull();
});

test('a query of one character returns the maximum number of songs', async () => {
  expect(await searchSongs('の')).toHaveLength(MAX_TEXT_MATCHES);
});

test("a family's song is found by that family alone", async () => {
  const { body: song } = await owner.post('/songs', { title: '緑ヶ丘小学校校歌' });
  expect(await searchSongs('緑が丘')).toMatchObject([{ id: song.id, isFamilySong: true }]);
  expect(await searchSongs('緑が丘', await createOwner(server))).toEqual([]);
});

test.each(['', '%20', '%00', 'あ'.repeat(101)])('the query "%s" is refused', async (query) => {
  expect((await owner.get(`/songs?q=${query}`)).body.code).toBe('invalid_request');
});

test('a search leaves an event with its query', async () => {
  const member = await createOwner(server);
  await searchSongs('うさぎおいし', member);
  const events = await server.database
    .selectFrom('searchEvents')
    .selectAll()
    .where('familyId', '=', member.familyId)
    .execute();
  expect(events).toMatchObject([
    {
      type: 'text',
      query: 'うさぎおいし',
      status: 'matched',
      candidates: [{ songId: 'furusato' }],
    },
  ]);
});
