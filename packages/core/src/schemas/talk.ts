import { z } from 'zod';
import { LIMITS } from '../limits';
import { reactionSchema } from './album';
import { authorSchema, createTextSchema, pageQuerySchema, uuidSchema } from './common';
import { songSummarySchema } from './songs';

export const messageTextSchema = createTextSchema(1, LIMITS.maxMessageLength);

/** `id` is made on the phone, so that a repeated request posts once. */
export const createMessageRequestSchema = z.object({
  id: uuidSchema.optional(),
  text: messageTextSchema,
  forPersonMode: z.boolean().default(false),
});
export type CreateMessageRequest = z.infer<typeof createMessageRequestSchema>;

/** Only a message has `text`. The app words the other kinds in each reader's language. */
export const talkPostSchema = z.object({
  id: z.string(),
  /** Increases with each post, and orders the feed. */
  sequence: z.number(),
  kind: z.enum(['reaction', 'message', 'member_joined']),
  author: authorSchema.nullable(),
  text: z.string(),
  forPersonMode: z.boolean(),
  reaction: reactionSchema.nullable(),
  song: songSummarySchema.nullable(),
  createdAt: z.string(),
});
export type TalkPost = z.infer<typeof talkPostSchema>;

export const talkQuerySchema = pageQuerySchema.extend({
  forPersonMode: z.stringbool().default(false),
});
export type TalkQuery = z.infer<typeof talkQuerySchema>;

/** Newest first. */
export const talkPageSchema = z.object({
  posts: z.array(talkPostSchema),
  nextCursor: z.string().nullable(),
});
export type TalkPage = z.infer<typeof talkPageSchema>;
