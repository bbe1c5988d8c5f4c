import { includesYear, LANGUAGES, LIMITS, REGION_NAMES, REGIONS } from '@anouta/core';
import { expect, test } from 'vitest';
import { checkDates } from '../check/check-dates';
import { checkStoryWording, normalizeText } from '../check/check-wording';
import { ALMANAC } from './almanac';

const YEARS = Array.from({ length: 76 }, (_, index) => 1925 + index);

test('each year from 1925 to 2000 has at least 5 facts, not counting those that are still true', () => {
  const datedEntries = ALMANAC.japanYears.filter(({ to }) => to < LIMITS.maxSongYear);
  const sparseYears = YEARS.filter(
    (year) => datedEntries.filter((entry) => includesYear(entry, year)).length < 5,
  );
  expect(sparseYears).toEqual([]);
});

test('each region has at least 6 facts', () => {
  const sparseRegions = REGIONS.filter(
    (region) => ALMANAC.places.filter((entry) => entry.region === region).length < 6,
  );
  expect(sparseRegions).toEqual([]);
});

test.each(LANGUAGES)('every fact passes the card check in %s', (language) => {
  const violations = Object.values(ALMANAC)
    .flat()
    .map((entry) => normalizeText(entry[language].text))
    .flatMap((text) =>
      [...checkStoryWording(text, language), ...checkDates(text, null)].map((violation) => ({
        text,
        ...violation,
      })),
    );
  expect(violations).toEqual([]);
});

test.each(LANGUAGES)(
  "a prefecture's name alone does not count as one of its facts in %s",
  (language) => {
    const keywordsInName = ALMANAC.places.flatMap((entry) =>
      entry[language].keywords.filter((keyword) =>
        REGION_NAMES[entry.region][language].toLowerCase().includes(keyword.toLowerCase()),
      ),
    );
    expect(keywordsInName).toEqual([]);
  },
);
