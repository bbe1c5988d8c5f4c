import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { ImportError } from './import-error';
import { readCsv } from './read-csv';
import { parseRow } from './row-schema';

const readText = (text: string) => readCsv(Buffer.from(text), 'utf-8');
/** `title`, a line feed and 故郷. */
const SHIFT_JIS_FILE = Buffer.from('7469746c650a8ccc8bbd', 'hex');

describe('readCsv', () => {
  it.each([
    ['a byte order mark', '\ufefftitle,year\n"Hello, Dolly!",1964'],
    ['CRLF', 'title,year\r\n"Hello, Dolly!",1964\r\n'],
    ['tabs', 'title\tyear\nHello, Dolly!\t1964'],
    ['tabs around an empty cell', 'id\ttitle\tartist\tyear\n\tHello, Dolly!\t\t1964'],
    ['semicolons', 'title;year\nHello, Dolly!;1964'],
    ['headers in another case and width', ' Title ,ＹＥＡＲ\n"Hello, Dolly!",1964'],
    ['Japanese headers', '曲名,発売年\n"Hello, Dolly!",1964'],
    ['blank rows', '\ntitle,year\n,\n\n"Hello, Dolly!",1964\n , \n'],
    ['a heading above the header', 'Title\n\ntitle,year\n"Hello, Dolly!",1964'],
    ['spaces after commas', 'year, title\n1964, "Hello, Dolly!"'],
    ['empty trailing columns', 'title,year,,\n"Hello, Dolly!",1964,,,'],
    ['a repeated header', 'title,year\n"Hello, Dolly!",1964\ntitle,year'],
  ])('reads a file with %s', (_name, text) => {
    expect(readText(text).rows.map((row) => row.cells)).toEqual([
      { title: 'Hello, Dolly!', year: '1964' },
    ]);
  });

  it('numbers rows by file line, past blank lines and cells of several lines', () => {
    const { rows } = readText('Songs\r\ntitle,lyrics\r\nA,"one\r\ntwo"\r\n\r\nB,');
    expect(rows.map((row) => row.line)).toEqual([3, 6]);
  });

  it('lists the headers that it ignores', () => {
    expect(readText('title,mellody\nA,a.mid').unknownHeaders).toEqual(['mellody']);
  });

  it('decodes Shift_JIS when told to', () => {
    expect(readCsv(SHIFT_JIS_FILE, 'shift_jis').rows[0].cells).toEqual({ title: '故郷' });
  });

  it('names the --encoding option for bytes that are not UTF-8', () => {
    expect(() => readCsv(SHIFT_JIS_FILE, 'utf-8')).toThrow('--encoding shift_jis');
  });

  it.each([
    ['no title column', 'name,year\nA,1964', 'No header with a title column'],
    ['a column twice', 'title,Title\nA,B', 'more than one title column'],
    ['an unclosed quote', 'title\nA\n"B\nC', 'Line 3: a quotation mark is unmatched'],
  ])('rejects a file with %s', (_name, text, expected) => {
    expect(() => readText(text)).toThrow(expected);
  });

  it('throws nothing but ImportError for any text', () => {
    const token = fc.constantFrom(
      'title',
      'year',
      'id',
      'genre',
      ',',
      ';',
      '\t',
      '"',
      '\n',
      '\r',
      ' ',
      '\0',
      '海',
      '1961',
    );
    const property = fc.property(fc.array(token, { size: 'medium' }), (tokens) => {
      try {
        readText(`title,${tokens.join('')}`).rows.forEach(parseRow);
      } catch (error) {
        expect(error).toBeInstanceOf(ImportError);
      }
    });
    fc.assert(property, { seed: 1961, numRuns: 300 });
  });
});
