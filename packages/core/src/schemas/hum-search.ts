import { z } from 'zod';
import { languageSchema } from './common';
import { pitchLineSchema } from './pitch-line';
import { entitlementSchema } from './plans';
import { songSchema } from './songs';

/** `language` is that of the memory card which a confident match starts. */
export const humSearchQuerySchema = z.object({
  type: z.enum(['hum', 'voice_person']).default('hum'),
  language: languageSchema.default('ja'),
});
export type HumSearchQuery = z.infer<typeof humSearchQuerySchema>;

export const candidateSchema = songSchema.omit({ id: true }).extend({
  songId: z.string(),
  /** The probability, in percent, that this is the tune. Songs that share a tune share it. */
  confidence: z.number(),
  /** Signed address of a member's recording of the song, if the family keeps one. */
  recordingUrl: z.string().nullable(),
  /** The family has marked it, or a song with the same melody, "Don't suggest this song". */
  isHidden: z.boolean(),
});
export type Candidate = z.infer<typeof candidateSchema>;

export const humSearchResultSchema = z.object({
  status: z.enum(['matched', 'no_match']),
  candidates: z.array(candidateSchema),
  /** Null when the clip held no tune. The server keeps no copy. */
  pitchLine: pitchLineSchema.nullable(),
  entitlement: entitlementSchema,
});
export type HumSearchResult = z.infer<typeof humSearchResultSchema>;
