export type JapaneseEraName = 'meiji' | 'taisho' | 'showa' | 'heisei' | 'reiwa';

interface JapaneseEra {
  name: JapaneseEraName;
  kanji: string;
  firstYear: number;
  lastYear: number;
  spellings: string[];
}

export interface JapaneseEraYear {
  era: JapaneseEraName;
  eraYear: number;
  /** For example 昭和40年 or 平成元年. */
  label: string;
}

/** Newest first, so that a year shared by two eras takes the later one. */
const ERAS: JapaneseEra[] = [
  {
    name: 'reiwa',
    kanji: '令和',
    firstYear: 2019,
    lastYear: Infinity,
    spellings: ['令', 'れいわ', 'r'],
  },
  {
    name: 'heisei',
    kanji: '平成',
    firstYear: 1989,
    lastYear: 2019,
    spellings: ['平', 'へいせい', 'h'],
  },
  {
    name: 'showa',
    kanji: '昭和',
    firstYear: 1926,
    lastYear: 1989,
    spellings: ['昭', 'しょうわ', 's'],
  },
  {
    name: 'taisho',
    kanji: '大正',
    firstYear: 1912,
    lastYear: 1926,
    spellings: ['大', 'たいしょう', 't'],
  },
  {
    name: 'meiji',
    kanji: '明治',
    firstYear: 1868,
    lastYear: 1912,
    spellings: ['明', 'めいじ', 'm'],
  },
];

/** Returns null for years before the Meiji era. */
export function getJapaneseEraYear(year: number): JapaneseEraYear | null {
  const era = ERAS.find(({ firstYear }) => year >= firstYear);
  if (!era) return null;
  const eraYear = year - era.firstYear + 1;
  return { era: era.name, eraYear, label: `${era.kanji}${eraYear === 1 ? '元' : eraYear}年` };
}

/** Returns null when `eraText` (lower case) names no era, or the era has no such year. */
export function convertEraYear(eraText: string, eraYear: number): number | null {
  const era = ERAS.find(({ name, kanji, spellings }) =>
    [name, kanji, ...spellings].includes(eraText),
  );
  if (!era || eraYear < 1) return null;
  const year = era.firstYear + eraYear - 1;
  return year <= era.lastYear ? year : null;
}
