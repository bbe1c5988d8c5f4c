import { z } from 'zod';
import { authorSchema, uuidSchema } from './common';
import { pitchLineSchema } from './pitch-line';

export const takeSchema = z.object({
  id: z.string(),
  songId: z.string(),
  /** `sung` was taught on purpose, and `hum` is a search that the family chose to keep. */
  source: z.enum(['sung', 'hum']),
  singer: authorSchema.nullable(),
  pitchLine: pitchLineSchema,
  /** A signed address that expires, or null when the sound was not kept. */
  recordingUrl: z.string().nullable(),
  createdAt: z.string(),
});
export type Take = z.infer<typeof takeSchema>;

export const takeListSchema = z.object({ takes: z.array(takeSchema) });
export type TakeList = z.infer<typeof takeListSchema>;

/** `takeId` is made on the phone, so that a repeated upload stores one take. */
export const sungTakeQuerySchema = z.object({
  takeId: uuidSchema.optional(),
  keepRecording: z.stringbool().default(false),
});

export const humTakeRequestSchema = z.object({
  id: uuidSchema.optional(),
  pitchLine: pitchLineSchema,
});
export type HumTakeRequest = z.infer<typeof humTakeRequestSchema>;

/** The tune that the server hears in a clip, for the singer to see before saving a take. */
export const takeAnalysisSchema = z.object({ pitchLine: pitchLineSchema });
export type TakeAnalysis = z.infer<typeof takeAnalysisSchema>;
