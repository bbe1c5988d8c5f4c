import { z } from 'zod';
import { languageSchema } from './common';
import { regionSchema } from './families';

export const cardRequestSchema = z.object({ language: languageSchema.default('ja') });

/** The time and place that a card describes. */
export const cardSettingSchema = z.object({
  year: z.number(),
  age: z.number(),
  region: regionSchema,
  /** `childhood`: the song is older than the person's memories. `estimated`: it has no year. */
  framing: z.enum(['release', 'childhood', 'estimated']),
});
export type CardSetting = z.infer<typeof cardSettingSchema>;

/** While `status` is pending or failed, `story` and `questions` hold the last good card, if any. */
export const memoryCardSchema = z.object({
  id: z.string(),
  songId: z.string(),
  language: languageSchema,
  status: z.enum(['pending', 'ready', 'failed']),
  story: z.string().nullable(),
  questions: z.array(z.string()),
  setting: cardSettingSchema,
  regenCount: z.number(),
  regenerationsLeft: z.number(),
});
export type MemoryCard = z.infer<typeof memoryCardSchema>;

export const cardPageSchema = z.object({
  cards: z.array(memoryCardSchema),
  nextCursor: z.string().nullable(),
});
export type CardPage = z.infer<typeof cardPageSchema>;
