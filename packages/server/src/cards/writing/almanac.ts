import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LIMITS, regionSchema, songYearSchema } from '@anouta/core';
import { z } from 'zod';
import { BUILT_IN_DIRECTORY } from '../../catalog/built-in/catalog-files';
import { parseRows } from '../../catalog/built-in/catalog-rows';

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

const yearSchema = z.coerce.number().pipe(songYearSchema);

const entrySchema = z.object({
  from: yearSchema,
  to: yearSchema.default(LIMITS.maxSongYear),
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

function readEntries<Schema extends z.ZodObject>(
  fileName: string,
  schema: Schema,
): z.output<Schema>[] {
  const path = `almanac/${fileName}`;
  return parseRows({ path, bytes: readFileSync(join(BUILT_IN_DIRECTORY, path)) }, schema);
}
