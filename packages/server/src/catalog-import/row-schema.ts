import {
  createTextSchema,
  type Genre,
  GENRES,
  LIMITS,
  parseYear,
  songIdSchema,
  songYearSchema,
} from '@anouta/core';
import { z } from 'zod';

import type { Column } from './csv-columns';
import { ImportError } from './import-error';
import { IMPORT_LIMITS } from './import-limits';
import type { CsvRow } from './read-csv';

const JAPANESE_GENRES = new Map<string, Genre>([
  ['歌謡曲', 'pop'],
  ['流行歌', 'pop'],
  ['ポップス', 'pop'],
  ['演歌', 'enka'],
  ['フォーク', 'folk'],
  ['洋楽', 'western'],
  ['唱歌', 'shoka'],
  ['童謡', 'doyo'],
  ['民謡', 'traditional'],
  ['軍歌', 'military'],
  ['その他', 'other'],
]);

const UNKNOWN_YEAR = /^(n\/?a|#n\/a|null|unknown|不明|不詳|[-–—?？])$/i;
/** A date, in either order, or a number that a spreadsheet formatted: 1961/10/15, 1961.0. */
const YEAR_IN_DATE = /^(\d{4})[-/.年]\d|^\d{1,2}[-/.]\d{1,2}[-/.](\d{4})\b/;
const MAX_QUOTED_LENGTH = 40;

const nameSchema = createTextSchema(1, IMPORT_LIMITS.maxNameLength)
  .normalize()
  .overwrite((text) => text.replace(/\s*[\t\n]\s*/g, ' '))
  .regex(/^\P{Cc}*$/u, 'must not contain control characters');
const referenceSchema = createTextSchema(1, IMPORT_LIMITS.maxReferenceLength);

const rowSchema = z.object({
  id: z
    .string()
    .refine(
      (id) => songIdSchema.safeParse(id).success,
      'must be at most 100 ASCII letters, digits, - or _',
    )
    .optional(),
  title: z.string('is empty').pipe(nameSchema),
  reading: nameSchema.optional(),
  artist: nameSchema.optional(),
  year: z
    .string()
    .transform(readYear)
    .refine(
      (year) => songYearSchema.optional().safeParse(year).success,
      `must be a year from ${LIMITS.minSongYear} to ${LIMITS.maxSongYear}, such as 1961 or 昭和36年`,
    )
    .optional(),
  genre: z
    .string()
    .normalize('NFKC')
    .transform((text) => JAPANESE_GENRES.get(text) ?? text.toLowerCase())
    .pipe(z.enum(GENRES, `must be one of ${GENRES.join(', ')}`))
    .optional(),
  lyrics: createTextSchema(1, IMPORT_LIMITS.maxLyricsLength).optional(),
  melody: referenceSchema.optional(),
  preview: referenceSchema.optional(),
  artwork: referenceSchema.optional(),
  rights: referenceSchema.optional(),
});

export type SongRow = z.infer<typeof rowSchema>;

/** Throws an `ImportError` that names every invalid cell of the row. */
export function parseRow({ cells, extraCellCount }: CsvRow): SongRow {
  if (extraCellCount > 0) {
    throw new ImportError(
      'the row has more cells than the header; put quotation marks around a cell that holds the delimiter',
    );
  }
  const { data, error } = rowSchema.safeParse(cells);
  if (data) return data;
  const problems = error.issues.map(({ path, message }) => {
    const column = path[0] as Column;
    const value = cells[column];
    return [column, value && JSON.stringify(value.slice(0, MAX_QUOTED_LENGTH)), message]
      .filter(Boolean)
      .join(' ');
  });
  throw new ImportError(problems.join('; '));
}

/** Returns NaN for text that is no year. */
function readYear(text: string): number | undefined {
  if (UNKNOWN_YEAR.test(text)) return undefined;
  const [, leadingYear, trailingYear] = YEAR_IN_DATE.exec(text.normalize('NFKC')) ?? [];
  return parseYear(leadingYear ?? trailingYear ?? text.replace(/^(\d),(\d{3})$/, '$1$2')) ?? NaN;
}
