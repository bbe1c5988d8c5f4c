import { convertEraYear } from '@anouta/core';
import type { CardInput } from '../writing/card-input';
import type { Rule, Violation } from './violation';

type CardTime = NonNullable<CardInput['time']>;

interface DateFormat {
  rule: Rule;
  pattern: RegExp;
  isCorrect(match: RegExpMatchArray, time: CardTime): boolean;
}

const DATE_FORMATS: DateFormat[] = [
  {
    // 1964, 1960s, 1960年代
    rule: 'unknown_year',
    pattern: /(?<!\d)(1[5-9]\d\d|20\d\d)(?!\d)('?s|年代)?/g,
    isCorrect: ([, digits, decadeSuffix], { year }) =>
      isInPeriod(year, Number(digits), Boolean(decadeSuffix)),
  },
  {
    // the '60s
    rule: 'unknown_year',
    pattern: /\bthe (?:early |mid-|late )?'?(\d0)'?s\b/gi,
    isCorrect: ([, digits], { year }) => isInPeriod(year % 100, Number(digits), true),
  },
  {
    // 昭和39年, 昭和30年代, 平成元年
    rule: 'unknown_year',
    pattern: /(明治|大正|昭和|平成|令和) ?(\d+|元) ?年(代)?/g,
    isCorrect: ([, era, digits, decadeSuffix], { year }) => {
      const firstYear = convertEraYear(era, digits === '元' ? 1 : Number(digits));
      return firstYear !== null && isInPeriod(year, firstYear, Boolean(decadeSuffix));
    },
  },
  // The prompt gives digits, so a year or an age in kanji numerals was not copied from it.
  {
    rule: 'unknown_year',
    pattern: /(明治|大正|昭和|平成|令和|一九|二〇)[〇一二三四五六七八九十]+年/g,
    isCorrect: () => false,
  },
  { rule: 'wrong_age', pattern: /[一二三四五六七八九十]+[歳才]/g, isCorrect: () => false },
  {
    rule: 'wrong_age',
    pattern:
      /-?\d+(?= ?[歳才]|.years?.old)|(?<=\b(?:you were|aged?|age of|turned) (?:about |around |just |only )?)-?\d+/gi,
    isCorrect: ([digits], { age }) => Number(digits) === age,
  },
];

/** Finds each year, decade and age in `text` that contradicts `time`. A null `time` allows none. */
export function checkDates(text: string, time: CardTime | null): Violation[] {
  return DATE_FORMATS.flatMap(({ rule, pattern, isCorrect }) =>
    [...text.matchAll(pattern)]
      .filter((match) => !time || !isCorrect(match, time))
      .map(([excerpt]) => ({ rule, excerpt })),
  );
}

function isInPeriod(year: number, firstYear: number, isDecade: boolean): boolean {
  return year >= firstYear && year < firstYear + (isDecade ? 10 : 1);
}
