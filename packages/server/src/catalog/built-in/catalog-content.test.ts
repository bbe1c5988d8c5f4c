import { expect, test } from 'vitest';
import { readBuiltInCatalog } from './read-catalog';

/** Japan's term went from 50 to 70 years at the end of 2018, without reviving expired works. */
const LAST_FREE_DEATH_YEAR = 1967;
/** The works of Allied nationals have a wartime extension of up to 11 years. */
const LAST_FREE_FOREIGN_DEATH_YEAR = 1956;
const ANONYMOUS_CREDITS = ['Traditional', '作者不詳', '文部省唱歌'];

const { songs, tunes } = readBuiltInCatalog();

function listYearsBelowCount(from, to, minCount, isCounted = (_song) => true) {
  const years = Array.from({ length: to - from + 1 }, (_, index) => from + index);
  return years.filter(
    (year) => songs.filter((song) => song.year === year && isCounted(song)).length < minCount,
  );
}

function isPublicDomain(author, deathYear) {
  if (!deathYear) return ANONYMOUS_CREDITS.includes(author);
  return deathYear <= (/^[A-Z]/.test(author) ? LAST_FREE_FOREIGN_DEATH_YEAR : LAST_FREE_DEATH_YEAR);
}

test('the catalog has at least 1,500 songs', () => {
  expect(songs.length).toBeGreaterThanOrEqual(1500);
});

test('the catalog has at least 150 tunes', () => {
  expect(tunes.length).toBeGreaterThanOrEqual(150);
});

test('each year from 1946 to 2000 has at least 12 Japanese songs', () => {
  expect(listYearsBelowCount(1946, 2000, 12, ({ genre }) => genre !== 'western')).toEqual([]);
});

test('each year from 1946 to 2000 has at least 5 Western songs', () => {
  expect(listYearsBelowCount(1946, 2000, 5, ({ genre }) => genre === 'western')).toEqual([]);
});

test('each year from 1930 to 1945 has at least 5 songs that can be suggested', () => {
  expect(listYearsBelowCount(1930, 1945, 5, ({ genre }) => genre !== 'military')).toEqual([]);
});

test('at least 30 hits from 1952 to 1990 have a tune', () => {
  const playableHits = songs.filter(
    ({ year, melodyId }) => melodyId && year >= 1952 && year <= 1990,
  );
  expect(playableHits.length).toBeGreaterThanOrEqual(30);
});

test('every tune belongs to a song', () => {
  const usedIds = new Set(songs.map(({ melodyId }) => melodyId));
  expect(tunes.map(({ id }) => id).filter((id) => !usedIds.has(id))).toEqual([]);
});

test('every tune has chords', () => {
  expect(tunes.filter(({ score }) => score.chords.length === 0).map(({ id }) => id)).toEqual([]);
});

test('every reading is in hiragana', () => {
  const readings = songs.flatMap(({ reading, artistReading }) => [reading, artistReading]);
  expect(readings.filter((reading) => !/^[ぁ-ゖー]+$/.test(reading))).toEqual([]);
});

test('no song has an id that is a path of the API', () => {
  expect(songs.filter(({ id }) => ['era', 'hummable', 'playlist'].includes(id))).toEqual([]);
});

test("every tune's copyright has expired in Japan", () => {
  const credits = tunes.map(({ composerCredit }) => composerCredit);
  const getLastDeathYear = (credit) => Math.max(0, ...(credit.match(/(?<=d\. )\d{4}/g) ?? []));
  expect(credits.filter((credit) => !isPublicDomain(credit, getLastDeathYear(credit)))).toEqual([]);
});

test("every verse's copyright has expired in Japan", () => {
  const verses = songs.flatMap(({ lyrics }) => lyrics);
  expect(
    verses.filter(
      ({ lyricist, lyricistDeathYear }) => !isPublicDomain(lyricist, lyricistDeathYear),
    ),
  ).toEqual([]);
});
