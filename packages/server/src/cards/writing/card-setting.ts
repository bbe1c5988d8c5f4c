import type { CardSetting, Person, Region, YearRange } from '@anouta/core';

const MIN_AGE_AT_RELEASE = 5;
/** In order of preference. The first that falls outside `WAR_YEARS` is used. */
const CHILDHOOD_AGES = [10, 11, 12, 9, 8, 7, 6];

const WAR_YEARS: YearRange = { from: 1937, to: 1947 };

/** Naming one of these years with its place would itself point to a war or a disaster. */
const SENSITIVE_PERIODS: (YearRange & { regions?: Region[] })[] = [
  { from: 1944, to: 1945 },
  { from: 1937, to: 1949, regions: ['JP-34', 'JP-42', 'JP-47'] }, // Hiroshima, Nagasaki, Okinawa
  { from: 1948, to: 1948, regions: ['JP-18'] }, // Fukui earthquake
  { from: 1959, to: 1959, regions: ['JP-23', 'JP-24'] }, // Isewan typhoon
  { from: 1995, to: 1995, regions: ['JP-28'] }, // Kobe earthquake
  { from: 2011, to: 2012, regions: ['JP-03', 'JP-04', 'JP-07'] }, // Tohoku earthquake
  { from: 2016, to: 2016, regions: ['JP-43'] }, // Kumamoto earthquakes
  { from: 2024, to: 2024, regions: ['JP-17'] }, // Noto earthquake
];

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

export function includesYear({ from, to }: YearRange, year: number): boolean {
  return from <= year && year <= to;
}

export function isWarYear(year: number): boolean {
  return includesYear(WAR_YEARS, year);
}

export function isSensitiveSetting({ year, region }: CardSetting): boolean {
  return SENSITIVE_PERIODS.some(
    (period) => includesYear(period, year) && (period.regions?.includes(region) ?? true),
  );
}
