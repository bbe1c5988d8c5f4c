import { createTuneOutline, readScore } from '@anouta/melody/scores';
import { describe, expect, it } from 'vitest';
import { createAbcFile, TEST_TUNES } from '../../../../test/support/score-files';
import type { CatalogSong, SongFields } from './import-model';
import { planImport } from './plan-import';
import { SongIndex } from './song-index';

const OUTLINES = new Map(
  Object.entries({ ...TEST_TUNES, marchCopy: TEST_TUNES.march }).map(([melodyId, body]) => [
    melodyId,
    createTuneOutline(readScore(createAbcFile(body), 'a.abc').notes),
  ]),
);

function createSong(
  id: string,
  fields: SongFields,
  overrides: Partial<CatalogSong> = {},
): CatalogSong {
  return {
    id,
    isBuiltIn: true,
    melodyPath: undefined,
    otherTitles: [],
    otherArtistNames: [],
    fields,
    ...overrides,
  };
}

const HIT = createSong(
  'hit',
  { title: '上を向いて歩こう', reading: 'うえをむいてあるこう', artist: '坂本九', year: 1961 },
  { otherTitles: ['Sukiyaki'], otherArtistNames: ['Kyu Sakamoto'] },
);
const COVER = createSong('cover', {
  title: '上を向いて歩こう',
  artist: 'RCサクセション',
  year: 1979,
});
const SCHOOL_SONG = createSong('school', {
  title: '春の小川',
  artist: '文部省唱歌',
  genre: 'shoka',
  melodyId: 'march',
});

/** Rows start at line 2, and a new song's id is `new-` and its line. */
function planRows(songs: CatalogSong[], ...rows: (SongFields & { id?: string })[]) {
  const index = new SongIndex();
  for (const song of structuredClone(songs)) index.addSong(song);
  const importRows = rows.map(({ id, ...fields }, rowIndex) => ({
    line: rowIndex + 2,
    id,
    melodyPath: undefined,
    derivedId: `new-${rowIndex + 2}`,
    fields,
  }));
  return planImport(importRows, index, OUTLINES).sort((first, second) => first.line - second.line);
}

const listTargets = (...parameters: Parameters<typeof planRows>) =>
  planRows(...parameters).map((result) =>
    result.outcome === 'skipped' ? result.cause : result.song.id,
  );

describe('matching a row to a song', () => {
  it.each([
    ['title alone', { title: '上を向いて 歩こう' }],
    ['reading in katakana', { title: 'ウエヲムイテアルコウ' }],
    ['alias', { title: 'SUKIYAKI' }],
    ['artist with the family name first', { title: 'Sukiyaki', artist: 'Sakamoto Kyu' }],
    ['artist with a typo', { title: 'Sukiyaki', artist: 'Kyu Sakamato' }],
    ['artist in a joint credit', { title: 'Sukiyaki', artist: '坂本九、ダニー飯田' }],
    ['chart year', { title: 'Sukiyaki', year: 1962 }],
    ['artist, when the title has a subtitle', { title: 'Sukiyaki (Mono)', artist: '坂本九' }],
    ['artist, in a list with its own ids', { id: 'A-17', title: 'Sukiyaki', artist: '坂本九' }],
  ])('finds a built-in song by its %s', (_name, row) => {
    expect(listTargets([HIT], row)).toEqual(['hit']);
  });

  it.each([
    ['artist', { title: 'Sukiyaki', artist: 'A Taste of Honey' }],
    ['year', { title: 'Sukiyaki', year: 1981 }],
    ['melody', { title: '春の小川', melodyId: 'lament' }],
  ])('makes a new song of a shared title with another %s', (_name, row) => {
    expect(listTargets([HIT, SCHOOL_SONG], row)).toEqual(['new-2']);
  });

  it('accepts a typo in the title only if the melody agrees', () => {
    const rows = [
      { title: 'の小川', melodyId: 'marchCopy' },
      { title: '下を向いて歩こう', melodyId: 'lament' },
    ];
    expect(listTargets([HIT, SCHOOL_SONG], ...rows)).toEqual(['school', 'new-3']);
  });

  it('accepts a composer as the artist of a school song whose melody agrees', () => {
    expect(
      listTargets([SCHOOL_SONG], { title: '春の小川', artist: '岡野貞一', melodyId: 'marchCopy' }),
    ).toEqual(['school']);
  });

  it('names every song that an ambiguous title could be', () => {
    expect(listTargets([HIT, COVER], { title: '上を向いて歩こう' })).toEqual([
      expect.stringMatching(/could be cover .* or hit /),
    ]);
  });

  it('asks for an id when title and artist agree but the year does not', () => {
    expect(listTargets([HIT], { title: 'Sukiyaki', artist: '坂本九', year: 1985 })).toEqual([
      expect.stringContaining('has this title and artist but another year'),
    ]);
  });

  it('makes a new song of a bare title with an unused id', () => {
    expect(listTargets([HIT], { id: 'mine', title: 'Sukiyaki' })).toEqual(['mine']);
  });

  it('refuses an id that belongs to an unrelated song', () => {
    expect(listTargets([HIT], { id: 'hit', title: 'Venus' })).toEqual([
      expect.stringContaining('the id belongs to hit'),
    ]);
  });
});

describe('rows that share a title', () => {
  const rivals = [
    { title: 'Sukiyaki', melodyId: 'march' },
    { title: 'Sukiyaki', melodyId: 'lament' },
  ];

  it('become two songs if their tunes differ', () => {
    expect(listTargets([], ...rivals)).toEqual(['new-2', 'new-3']);
  });

  it('become one song if their tunes agree', () => {
    expect(listTargets([], rivals[0], { title: 'Sukiyaki', melodyId: 'marchCopy' })).toEqual([
      'new-2',
      'new-2',
    ]);
  });

  it('give a built-in song neither of two different tunes', () => {
    expect(listTargets([HIT], ...rivals)).toEqual(
      Array(2).fill(expect.stringContaining('lines 2 and 3 give different melodies')),
    );
  });

  it('leave a built-in song to the later row if that one names the artist', () => {
    expect(listTargets([HIT], rivals[0], { ...rivals[1], artist: '坂本九' })).toEqual([
      'new-2',
      'hit',
    ]);
  });

  it('cannot give one song two previews', () => {
    const rows = ['first', 'second'].map((preview) => ({ title: 'Sukiyaki', preview }));
    expect(listTargets([HIT], ...rows)).toEqual([
      'hit',
      expect.stringMatching(/line 2 .* preview/),
    ]);
  });
});

describe('what a row changes', () => {
  it('fills gaps, and leaves the built-in title and year alone', () => {
    const [result] = planRows([HIT], {
      title: 'Sukiyaki',
      year: 1962,
      genre: 'pop',
      melodyId: 'lament',
    });
    expect(result).toMatchObject({ outcome: 'updated', changedFields: ['genre', 'melodyId'] });
  });

  it('keeps a built-in tune', () => {
    const [result] = planRows([SCHOOL_SONG], { title: '春の小川', melodyId: 'marchCopy' });
    expect(result.outcome).toBe('unchanged');
  });

  it('replaces built-in values when it names the id', () => {
    const [result] = planRows([SCHOOL_SONG], {
      id: 'school',
      title: '春の小川',
      artist: '合唱団',
      melodyId: 'lament',
    });
    expect(result).toMatchObject({ outcome: 'updated', changedFields: ['artist', 'melodyId'] });
  });
});
