import { expect, test } from 'vitest';
import { getJapaneseEraYear } from './japanese-era';

test.each([
  [1914, '大正3年'],
  [1965, '昭和40年'],
  [1988, '昭和63年'],
  [1989, '平成元年'],
  [2000, '平成12年'],
])('%i is labelled %s', (year, expectedLabel) => {
  expect(getJapaneseEraYear(year).label).toBe(expectedLabel);
});

test('a year before the Meiji era has no label', () => {
  expect(getJapaneseEraYear(1848)).toBeNull();
});
