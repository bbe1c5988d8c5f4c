import { expect, test } from 'vitest';
import { findPageIndex, paginateText } from './paginate-text';
import { estimateTextWidth } from './text-width';

const CAPACITY = { widthEm: 7, lineCount: 4 };

test.each([
  ['kanji', '歌'.repeat(500)],
  ['one long word', 'W'.repeat(500)],
  ['punctuation', '！'.repeat(500)],
  ['emoji sequences', '👨‍👩‍👧'.repeat(500)],
  ['short lines', 'a\n'.repeat(250)],
])('a message of %s fits its pages and loses nothing', (_name, body) => {
  const pages = paginateText({ title: '花子より', body }, CAPACITY);
  const lines = pages.flatMap((page) => page.body.split('\n'));
  expect(Math.max(...pages.map((page) => page.lineCount))).toBe(CAPACITY.lineCount);
  expect(Math.max(...lines.map(estimateTextWidth))).toBeLessThanOrEqual(CAPACITY.widthEm);
  expect(lines.join('')).toBe(body.replaceAll('\n', ''));
});

test('a short heading is repeated on every page', () => {
  const pages = paginateText({ title: '花子より', body: '歌'.repeat(30) }, CAPACITY);
  expect(pages.map(({ title }) => title)).toEqual(['花子より', '花子より']);
});

test('a heading that would crowd the body appears once', () => {
  const pages = paginateText(
    { title: '花子より', caption: '1月8日', body: '歌'.repeat(30) },
    CAPACITY,
  );
  expect(pages.map(({ title }) => title)).toEqual(['花子より', '']);
});

test('a character index maps to the page that shows it', () => {
  const pages = paginateText({ body: '歌'.repeat(63) }, CAPACITY);
  expect([-5, 27, 28, 59].map((index) => findPageIndex(pages, index))).toEqual([0, 0, 1, 2]);
});
