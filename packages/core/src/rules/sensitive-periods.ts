import type { Region } from '../regions';
import type { CardSetting } from '../schemas/cards';
import { includesYear, type YearRange } from './era-years';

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

export function isSensitiveSetting({ year, region }: CardSetting): boolean {
  return SENSITIVE_PERIODS.some(
    (period) => includesYear(period, year) && (period.regions?.includes(region) ?? true),
  );
}
