import { expect, test } from 'vitest';
import { getCardSetting } from './card-setting';

const PERSON = { birthYear: 1945, hometownRegion: 'JP-02', youthRegion: null } as const;
const CURRENT_YEAR = 2026;

test('the age is the song year minus the birth year, in the hometown', () => {
  expect(getCardSetting(PERSON, 1964, CURRENT_YEAR)).toEqual({
    year: 1964,
    age: 19,
    region: 'JP-02',
    framing: 'release',
  });
});

test('the youth region takes precedence over the hometown', () => {
  expect(getCardSetting({ ...PERSON, youthRegion: 'JP-27' }, 1964, CURRENT_YEAR).region).toBe(
    'JP-27',
  );
});

test.each([1914, 1945, 1949])(
  'a song of %i is set in the childhood of someone born in 1945',
  (songYear) => {
    expect(getCardSetting(PERSON, songYear, CURRENT_YEAR)).toMatchObject({
      year: 1955,
      age: 10,
      framing: 'childhood',
    });
  },
);

test.each([
  [1928, 1936],
  [1936, 1948],
])(
  'a childhood that began in %i is set outside the war years, in %i',
  (birthYear, expectedYear) => {
    expect(getCardSetting({ ...PERSON, birthYear }, 1914, CURRENT_YEAR).year).toBe(expectedYear);
  },
);

test.each([null, 2100])('the song year %s gives the birth decade plus 20 years', (songYear) => {
  expect(getCardSetting(PERSON, songYear, CURRENT_YEAR)).toMatchObject({
    year: 1960,
    age: 15,
    framing: 'estimated',
  });
});
