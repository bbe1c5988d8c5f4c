import { readFileSync } from 'node:fs';
import { LIMITS, regionSchema } from '@anouta/core';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

const ALMANAC_DIRECTORY = new URL('../../../../../catalog/almanac/', import.meta.url);
const KEYWORD_MARKUP = /\[(.+?)\]/g;

const topicSchema = z.enum([
  'food',
  'play',
  'fashion',
  'radio',
  'television',
  'cinema',
  'music',
  'reading',
  'sport',
  'travel',
  'home',
  'town',
  'festival',
  'season',
  'nature',
]);
export type Topic = z.infer<typeof topicSchema>;

/** A story that contains one of `keywords` counts as using the fact. */
const sentenceSchema = z
  .string()
  .includes('[', 'must mark a keyword in [brackets]')
  .transform((markup) => ({
    text: markup.replace(KEYWORD_MARKUP, '$1'),
    keywords: Array.from(markup.matchAll(KEYWORD_MARKUP), (match) => match[1]),
  }));

const yearSchema = z
  .string()
  .regex(/^\d{4}$/)
  .transform(Number);

const entrySchema = z.object({
  from: yearSchema,
  to: yearSchema.or(z.literal('').transform((): number => LIMITS.maxSongYear)),
  topic: topicSchema,
  ja: sentenceSchema,
  en: sentenceSchema,
});
export type AlmanacEntry = z.infer<typeof entrySchema>;

export const ALMANAC = {
  japanYears: readEntries('years-japan.csv', entrySchema),
  worldYears: readEntries('years-world.csv', entrySchema),
  places: readEntries('places.csv', entrySchema.extend({ region: regionSchema })),
};

function readEntries<Entry>(fileName: string, schema: z.ZodType<Entry>): Entry[] {
  const rows = parse(readFileSync(new URL(fileName, ALMANAC_DIRECTORY)), {
    columns: true,
    bom: true,
    trim: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
  });
  return rows.map((row) => {
    const { data, error } = schema.safeParse(row);
    if (error)
      throw new Error(
        `Invalid row in ${fileName}: ${JSON.stringify(row)}\n${z.prettifyError(error)}`,
      );
    return data;
  });
}
