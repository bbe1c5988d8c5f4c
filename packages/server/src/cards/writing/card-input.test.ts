import type { Region } from '@anouta/core';
import { expect, test } from 'vitest';
import { ALMANAC } from './almanac';
import { createCardInput } from './card-input';

const SONG = { id: 'furusato', title: '故郷', titleEn: 'Furusato' };

function createAllVersions(year: number, region: Region) {
  return [0, 1, 2, 3].map((version) =>
    createCardInput(SONG, { year, region, age: 19, framing: 'release' }, 'ja', version),
  );
}

function listFacts(year: number, region: Region) {
  return createAllVersions(year, region).flatMap(({ yearFacts, placeFacts }) => [
    ...yearFacts,
    ...placeFacts,
  ]);
}

test("the cards of 1964 draw that year's own events", () => {
  const keywords = listFacts(1964, 'JP-27').flatMap((fact) => fact.keywords);
  expect(keywords).toEqual(expect.arrayContaining(['新幹線', 'オリンピック']));
});

test('Osaka and Aomori share no fact of the place', () => {
  const texts = [...createAllVersions(1964, 'JP-27'), ...createAllVersions(1964, 'JP-02')].map(
    ({ placeFacts }) => placeFacts[0].text,
  );
  expect(new Set(texts).size).toBe(8);
});

test.each([1937, 1942, 1947])('the facts of %i keep to seasons, play and nature', (year) => {
  expect(
    listFacts(year, 'JP-27').filter(({ topic }) => !['season', 'play', 'nature'].includes(topic)),
  ).toEqual([]);
});

test.each([
  [1945, 'JP-13'],
  [1946, 'JP-34'],
  [1949, 'JP-42'],
  [1940, 'JP-47'],
  [1995, 'JP-28'],
] as const)('a card of %i in %s is given neither the year nor the age', (year, region) => {
  expect(createAllVersions(year, region)[0].time).toBeNull();
});

test.each(['abroad', 'JP-47'] as const)(
  "a card of 1964 in %s draws the world's year, not mainland Japan's",
  (region) => {
    const texts = createAllVersions(1964, region).flatMap(({ yearFacts }) =>
      yearFacts.map(({ text }) => text),
    );
    expect(ALMANAC.worldYears.map(({ ja }) => ja.text)).toEqual(expect.arrayContaining(texts));
  },
);
