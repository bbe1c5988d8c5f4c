import { convertEraYear } from './japanese-era';

const KANJI_DIGITS = '〇一二三四五六七八九';
const YEAR_PATTERN =
  /^(?:西暦)?(.*?)\.?(\d{1,4}|元|[〇一二三四五六七八九十]{1,4})年?(?:生まれ|生)?$/;

/** Reads a year as people type it: 1945, １９４５年, 昭和20, 昭和二十年, S20. Null if unreadable. */
export function parseYear(input: string): number | null {
  const match = YEAR_PATTERN.exec(input.normalize('NFKC').toLowerCase().replace(/\s/g, ''));
  if (!match) return null;
  const [, eraText, numeral] = match;
  const value = parseNumeral(numeral);
  if (eraText) return convertEraYear(eraText, value);
  // A bare "20" is ambiguous between 1920 and Showa 20.
  return value >= 1000 ? value : null;
}

function parseNumeral(numeral: string): number {
  if (numeral === '元') return 1;
  const digits = numeral.replace(/[^\d十]/g, (kanji) => String(KANJI_DIGITS.indexOf(kanji)));
  const tensMatch = /^(\d?)十(\d?)$/.exec(digits);
  return tensMatch ? Number(tensMatch[1] || 1) * 10 + Number(tensMatch[2]) : Number(digits);
}
