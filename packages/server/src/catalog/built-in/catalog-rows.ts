import { genreSchema, languageSchema, songYearSchema } from '@anouta/core';
import { CsvError, parse, type Info } from 'csv-parse/sync';
import { z } from 'zod';
import { SONG_TAGS } from '../tables';
import { CatalogError, type CatalogFile } from './catalog-files';

const textSchema = z.string('must not be empty');
const idSchema = textSchema
  .max(100)
  .regex(/^[a-z\d]+(-[a-z\d]+)*$/, 'must be lower-case kebab-case');
const yearSchema = z.coerce.number().pipe(songYearSchema);

function createListSchema(separator: string): z.ZodType<string[]> {
  return z
    .string()
    .transform((text) =>
      text
        .split(separator)
        .map((item) => item.trim())
        .filter(Boolean),
    )
    .default([]);
}

export const songRowSchema = z.object({
  id: idSchema,
  year: yearSchema.optional(),
  rank: z.coerce.number().int().min(1),
  title: textSchema,
  reading: textSchema,
  title_en: textSchema,
  artist: textSchema,
  artist_reading: textSchema,
  artist_en: textSchema,
  genre: genreSchema,
  tune: idSchema.optional(),
  aliases: createListSchema('|'),
  tags: createListSchema('|').pipe(z.array(z.enum(SONG_TAGS))),
});

export const verseRowSchema = z
  .object({
    song: idSchema,
    language: languageSchema,
    lyricist: textSchema,
    lyricist_died: yearSchema.optional(),
    verse: createListSchema(' / ').refine((lines) => lines.length > 0, 'must not be empty'),
    reading: createListSchema(' / '),
  })
  .refine(({ verse, reading }) => reading.length === 0 || reading.length === verse.length, {
    path: ['reading'],
    error: 'must have as many lines as the verse',
  });

/** `location` is the file and line, such as `songs/western-1950s.csv:12`. */
export type LocatedRow<Schema> = z.output<Schema> & { location: string };

export function parseRows<Schema extends z.ZodObject>(
  file: CatalogFile,
  schema: Schema,
): LocatedRow<Schema>[] {
  return parseCsv(file).map(({ record, info }) => {
    const location = `${file.path}:${info.lines}`;
    const filledCells = Object.entries(record).filter(([, value]) => value !== '');
    const result = schema.safeParse(Object.fromEntries(filledCells));
    if (result.success) return { ...result.data, location };
    const problems = result.error.issues.map(
      ({ path, message }) => `${String(path[0])}: ${message}`,
    );
    throw new CatalogError(location, problems.join('; '));
  });
}

function parseCsv({ path, bytes }: CatalogFile): { record: Record<string, string>; info: Info }[] {
  try {
    return parse(bytes, {
      bom: true,
      columns: true,
      info: true,
      trim: true,
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
    });
  } catch (error) {
    if (error instanceof CsvError) throw new CatalogError(`${path}:${error.lines}`, error.message);
    throw error;
  }
}
