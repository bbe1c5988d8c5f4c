import { LIMITS } from '@anouta/core';
import { z } from 'zod';

const cardDraftSchema = z.object({
  story: z.string().trim(),
  questions: z.array(z.string().trim()),
});
export type CardDraft = z.infer<typeof cardDraftSchema>;

/** Has no `maxLength`: constrained decoding would meet it by ending the story in mid-sentence. */
export const CARD_JSON_SCHEMA = {
  type: 'object',
  properties: {
    story: { type: 'string' },
    questions: {
      type: 'array',
      items: { type: 'string' },
      minItems: LIMITS.cardQuestionCount,
      maxItems: LIMITS.cardQuestionCount,
    },
  },
  required: ['story', 'questions'],
  additionalProperties: false,
};

/** Returns undefined unless `text` is JSON of the form `{story, questions}`. */
export function parseCardDraft(text: string): CardDraft | undefined {
  try {
    return cardDraftSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
