import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { matchSongs } from './match-songs';
import { createIndexedCollection, buildTextIndex, createScannedCollection } from './text-index';

function createSong(title, reading = null, fields = {}) {
  return {
    id: title,
    title,
    reading,
    titleEn: null,
    aliases: [],
    artist: '',
    artistReading: null,
    artistEn: null,
    lyrics: [],
    ...fields,
  };
}

const HIBARI = { artist: '美空ひばり', artistReading: 'みそらひばり', artistEn: 'Hibari Misora' };
const SONGS = [
  createSong('故郷', 'ふるさと', {
    lyrics: [
      {
        lines: ['兎追いしかの山', '小鮒釣りしかの川'],
        readings: ['うさぎおいしかのやま', 'こぶなつりしかのかわ'],
      },
    ],
  }),
  createSong('上を向いて歩こう', 'うえをむいてあるこう', {
    artist: '坂本九',
    aliases: ['Sukiyaki'],
  }),
  createSong('川の流れのように', 'かわのながれのように', HIBARI),
  createSong('柔', 'やわら', HIBARI),
  createSong('こんにちは赤ちゃん', 'こんにちはあかちゃん'),
  createSong('赤とんぼ', 'あかとんぼ'),
  createSong('荒城の月', 'こうじょうのつき'),
  createSong('今夜は踊ろう', 'こんやはおどろう'),
  createSong('蛍の光', 'ほたるのひかり'),
  createSong('高校三年生', 'こうこうさんねんせい'),
  createSong('リンゴの唄', 'りんごのうた'),
  createSong('ラヴ・ミー・テンダー', null, { titleEn: 'Love Me Tender' }),
  createSong('イエスタデイ', null, {
    titleEn: 'Yesterday',
    artist: 'ビートルズ',
    artistEn: 'The Beatles',
  }),
  createSong('勇気100%'),
  createSong('!!!'),
];

const indexedSongs = createIndexedCollection(buildTextIndex(SONGS));
const findTitles = (query, collection = indexedSongs) => [
  ...matchSongs([collection], query).keys(),
];

describe.each([
  [
    'romaji',
    {
      hurusato: '故郷',
      'ue wo muite arukou': '上を向いて歩こう',
      'Ue o Muite Arukō': '上を向いて歩こう',
      'konnichiwa akachan': 'こんにちは赤ちゃん',
      'konnitiha akatyan': 'こんにちは赤ちゃん',
      akatombo: '赤とんぼ',
      'kojo no tsuki': '荒城の月',
      "kon'ya wa odoro": '今夜は踊ろう',
    },
  ],
  [
    'another spelling',
    {
      螢の光: '蛍の光',
      高校３年生: '高校三年生',
      林檎の歌: 'リンゴの唄',
      ラブミーテンダー: 'ラヴ・ミー・テンダー',
      上をむいて歩こう: '上を向いて歩こう',
      'ザ・ビートルズ': 'イエスタデイ',
    },
  ],
  [
    'an English title or alias',
    {
      'love me tender': 'ラヴ・ミー・テンダー',
      sukiyaki: '上を向いて歩こう',
      yesterdy: 'イエスタデイ',
    },
  ],
  [
    'title and artist',
    {
      美空ひばり柔: '柔',
      '柔　ひばり': '柔',
      美空ひばりの柔: '柔',
      川の流れのように美空ひばり: '川の流れのように',
      'Misora Hibari yawara': '柔',
      'Yesterday by the Beatles': 'イエスタデイ',
    },
  ],
  ['lyrics', { 'usagi oishi': '故郷', うさぎ追いし: '故郷', 'かの山 小鮒': '故郷' }],
  [
    'extra or unfinished text',
    { 坂本九さんの歌: '上を向いて歩こう', '柔 1964': '柔', ふるｓ: '故郷' },
  ],
  ['symbols', { '%': '勇気100%', '!!!': '!!!' }],
])('%s', (_description, titlesByQuery) => {
  test.each(Object.entries(titlesByQuery))('%s finds only %s', (query, expectedTitle) => {
    expect(findTitles(query)).toEqual([expectedTitle]);
  });
});

test.each(['_', 'ふる_と', 'ふるさ_', 'ふ%と', '.*'])('%s is no wildcard', (query) => {
  expect(findTitles(query)).toEqual([]);
});

test('a title with the wrong artist finds nothing', () => {
  expect(findTitles('柔 坂本')).toEqual([]);
});

test('character pairs that are scattered over the lyrics are no match', () => {
  const song = createSong('歌', null, { lyrics: [{ lines: ['あい山いう川うえ空えお海おか'] }] });
  expect(findTitles('あいうえおか', createScannedCollection([song]))).toEqual([]);
});

test('whole names rank above prefixes, prefixes above other parts, and lyrics last', () => {
  const bestFirst = [
    createSong('海'),
    createSong('by 1', null, { artist: '海' }),
    createSong('海の声'),
    createSong('by 2', null, { artist: '海援隊' }),
    createSong('青い海'),
    createSong('words', null, { lyrics: [{ lines: ['海は広いな'] }] }),
  ];
  expect(findTitles('海', createScannedCollection(bestFirst.toReversed()))).toEqual(
    bestFirst.map(({ title }) => title),
  );
});

test('the index gives the same songs as a scan', () => {
  const text = fc.string({
    unit: fc.constantFrom(...'あうとー川𠮷ako %'),
    minLength: 1,
    maxLength: 6,
  });
  const songs = fc
    .sample(fc.tuple(text, text, text), { seed: 1, numRuns: 300 })
    .map(([title, artist, line], index) =>
      createSong(title, null, { id: String(index), artist, lyrics: [{ lines: [line] }] }),
    );
  const indexed = createIndexedCollection(buildTextIndex(songs));
  const scanned = createScannedCollection(songs);
  fc.assert(
    fc.property(text, (query) => {
      expect(findTitles(query, indexed)).toEqual(findTitles(query, scanned));
    }),
    { seed: 2, numRuns: 200 },
  );
});

test('any title finds its song', () => {
  const title = fc
    .string({ unit: 'grapheme', minLength: 1, maxLength: 100 })
    .filter((text) => text.trim() !== '');
  fc.assert(
    fc.property(title, (text) => {
      expect(findTitles(text, createScannedCollection([createSong(text)]))).toEqual([text]);
    }),
    { seed: 3, numRuns: 500 },
  );
});
