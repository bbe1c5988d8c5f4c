import { expect, test } from 'vitest';
import { parseYear } from './year-input';

test.each([
  '1945',
  '１９４５',
  ' 1945年 ',
  '西暦1945年',
  '一九四五',
  '昭和20',
  '昭和２０年',
  '昭和 二十 年生まれ',
  'S20',
  's.20',
  'Ｓ２０',
  '㍼20',
  'Showa 20',
])('%j is read as 1945', (input) => {
  expect(parseYear(input)).toBe(1945);
});

test.each([
  ['昭和元年', 1926],
  ['大正15年', 1926],
  ['大正九年', 1920],
  ['昭和十五年', 1940],
  ['昭和四十五年', 1970],
  ['平成2', 1990],
])('%j is read as %i', (input, expectedYear) => {
  expect(parseYear(input)).toBe(expectedYear);
});

test.each(['', '20', '45', '昭和', '昭和0', '大正16', '昭和65', '19455', '1945.5', 'x1945'])(
  '%j is refused as unreadable or ambiguous',
  (input) => {
    expect(parseYear(input)).toBeNull();
  },
);
