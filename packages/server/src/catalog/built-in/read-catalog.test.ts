import { expect, test } from 'vitest';
import {
  createSongRow,
  SCALE_TUNE,
  writeCatalogDirectory,
} from '../../../../../test/support/catalog-directory';
import { readBuiltInCatalog } from './read-catalog';

const validRow = createSongRow('first');

test.each([
  [
    'an invalid cell',
    { songs: [validRow, '', createSongRow('second', { year: '昭和' })] },
    'songs/hits.csv:4: year:',
  ],
  ['a missing cell', { songs: [validRow, 'second,1960'] }, 'songs/hits.csv:3:'],
  [
    'a repeated id',
    { songs: [validRow, validRow] },
    'songs/hits.csv:3: the id "first" is also used at songs/hits.csv:2',
  ],
  [
    'an unknown tune',
    { songs: [createSongRow('first', { tune: 'absent' })] },
    'songs/hits.csv:2: tunes/absent.abc does not exist',
  ],
  [
    'a verse of an unknown song',
    { verses: ['absent,ja,作者不詳,,春,はる'] },
    'lyrics/hits.csv:2: no song has the id "absent"',
  ],
  [
    'a reading that lacks a line',
    { songs: [validRow], verses: ['first,ja,作者不詳,,春 / 夏,はる'] },
    'lyrics/hits.csv:2: reading:',
  ],
  [
    'a tune without a composer',
    { tunes: { scale: SCALE_TUNE.replace('C:Traditional\n', '') } },
    'tunes/scale.abc: the C: field',
  ],
  ['a tune without notes', { tunes: { scale: 'X:1\nC:Traditional\nK:C\n' } }, 'tunes/scale.abc:'],
])('%s is reported with its location', (_description, files, expectedMessage) => {
  expect(() => readBuiltInCatalog(writeCatalogDirectory(files))).toThrow(expectedMessage);
});

test('the empty rows that a spreadsheet saves are skipped', () => {
  const { songs } = readBuiltInCatalog(
    writeCatalogDirectory({ songs: [','.repeat(12), validRow] }),
  );
  expect(songs).toMatchObject([{ id: 'first', year: 1960 }]);
});
