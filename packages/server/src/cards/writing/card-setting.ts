import { includesYear, type CardSetting, type Person, type YearRange } from '@anouta/core';

const MIN_AGE_AT_RELEASE = 5;
/** In order of preference. The first that falls outside `WAR_YEARS` is used. */
const CHILDHOOD_AGES = [10, 11, 12, 9, 8, 7, 6];

const WAR_YEARS: YearRange = { from: 1937, to: 1947 };

/** A `songYear` after `currentYear` is a typing error, and is treated as missing. */
export function getCardSetting(
  {
    birthYear,
    hometownRegion,
    youthRegion,
  }: Pick<Person, 'birthYear' | 'hometownRegion' | 'youthRegion'>,
  songYear: number | null,
  currentYear: number,
): CardSetting {
  const createSetting = (year: number, framing: CardSetting['framing']): CardSetting => ({
    year,
    age: year - birthYear,
    region: youthRegion ?? hometownRegion,
    framing,
  });
  if (songYear === null || songYear > currentYear) {
    const birthDecade = Math.floor(birthYear / 10) * 10;
    return createSetting(birthDecade + 20, 'estimated');
  }
  if (songYear - birthYear >= MIN_AGE_AT_RELEASE) return createSetting(songYear, 'release');
  const childhoodYears = CHILDHOOD_AGES.map((age) => birthYear + age);
  return createSetting(
    childhoodYears.find((year) => !isWarYear(year)) ?? childhoodYears[0],
    'childhood',
  );
}

export function isWarYear(year: number): boolean {
  return includesYear(WAR_YEARS, year);
}
