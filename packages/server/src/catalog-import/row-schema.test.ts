import { describe, expect, it } from 'vitest';

import { parseRow } from './row-schema';

const parseCells = (cells: object, extraCellCount = 0) =>
  parseRow({ line: 2, cells: { title: 'A', ...cells }, extraCellCount });

describe('parseRow', () => {
  it.each(['1961', '１９６１年', '昭和36年', 'S36', '1961.0', '1,961', '1961-10-15', '15/10/1961'])(
    'reads the year %s',
    (year) => {
      expect(parseCells({ year }).year).toBe(1961);
    },
  );

  it('joins a title that is wrapped in its cell', () => {
    expect(parseCells({ title: 'Moon \nRiver' }).title).toBe('Moon River');
  });

  it('takes 不明 for no year', () => {
    expect(parseCells({ year: '不明' }).year).toBeUndefined();
  });

  it.each(['Enka', '演歌'])('reads the genre %s', (genre) => {
    expect(parseCells({ genre }).genre).toBe('enka');
  });

  it.each([
    ['an empty title', { title: undefined }, 'title is empty'],
    ['a two-digit year', { year: '61' }, 'year "61" must be a year'],
    ['an unknown genre', { genre: 'polka' }, 'genre "polka" must be one of'],
    ['an id that cannot be in a URL', { id: 'a/b' }, 'id "a/b" must be'],
    ['an overlong title', { title: 'a'.repeat(201) }, 'at most 200 characters'],
    ['a terminal colour code', { title: '\u001b[32mA' }, 'control characters'],
    ['NUL', { artist: 'a\0b' }, 'must not contain NUL'],
  ])('rejects %s', (_name, cells, expected) => {
    expect(() => parseCells(cells)).toThrow(expected);
  });

  it('rejects a row whose cells an unquoted delimiter has shifted', () => {
    expect(() => parseCells({}, 1)).toThrow('more cells than the header');
  });
});
