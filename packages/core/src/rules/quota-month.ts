/** Constructing an Intl.DateTimeFormat is slow, and every request names a time zone. */
const monthFormats = new Map<string, Intl.DateTimeFormat>();

/** The first day (YYYY-MM-01) of the calendar month that `instant` falls in, in `timeZone`. */
export function getMonthStart(instant: Date, timeZone: string): string {
  const parts = getMonthFormat(timeZone).formatToParts(instant);
  const values = Object.fromEntries(parts.map(({ type, value }) => [type, value]));
  return `${values.year}-${values.month}-01`;
}

export function isTimeZone(name: string): boolean {
  try {
    getMonthFormat(name);
    return true;
  } catch {
    return false;
  }
}

/** Throws a RangeError for an unknown time zone. */
function getMonthFormat(timeZone: string): Intl.DateTimeFormat {
  // Zone names are case-insensitive, so only a lower-case key keeps the cache bounded.
  const key = timeZone.toLowerCase();
  const format =
    monthFormats.get(key) ??
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit' });
  monthFormats.set(key, format);
  return format;
}
