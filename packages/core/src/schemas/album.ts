import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  authorSchema,
  createTextSchema,
  pageQuerySchema,
  timestampSchema,
  uuidSchema,
} from './common';
import { songSchema } from './songs';

export const REACTION_TYPES = ['smiled', 'sang_along', 'teared_up', 'calm', 'no_response'] as const;
export const reactionTypeSchema = z.enum(REACTION_TYPES);
export type ReactionType = z.infer<typeof reactionTypeSchema>;

export const noteSchema = createTextSchema(0, LIMITS.maxNoteLength);

/** `id` is made on the phone and makes the request idempotent. `at` is the time of the tap. */
export const createReactionRequestSchema = z.object({
  id: uuidSchema,
  type: reactionTypeSchema,
  at: timestampSchema.optional(),
  note: noteSchema.nullish(),
});
export type CreateReactionRequest = z.infer<typeof createReactionRequestSchema>;

export const updateReactionRequestSchema = z.object({ note: noteSchema.nullable() });

export const reactionSchema = z.object({
  id: z.string(),
  songId: z.string(),
  type: reactionTypeSchema,
  note: z.string().nullable(),
  author: authorSchema.nullable(),
  at: z.string(),
});
export type Reaction = z.infer<typeof reactionSchema>;

export const reactionPageSchema = z.object({
  reactions: z.array(reactionSchema),
  nextCursor: z.string().nullable(),
});
export type ReactionPage = z.infer<typeof reactionPageSchema>;

export const albumEntrySchema = z.object({
  song: songSchema,
  addedBy: authorSchema.nullable(),
  addedAt: z.string(),
  reactionCounts: z.record(reactionTypeSchema, z.number()),
});
export type AlbumEntry = z.infer<typeof albumEntrySchema>;

export const albumQuerySchema = pageQuerySchema.extend({ reaction: reactionTypeSchema.optional() });
export type AlbumQuery = z.infer<typeof albumQuerySchema>;

export const albumPageSchema = z.object({
  entries: z.array(albumEntrySchema),
  nextCursor: z.string().nullable(),
});
export type AlbumPage = z.infer<typeof albumPageSchema>;
