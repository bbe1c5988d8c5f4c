import { z } from 'zod';
import { LIMITS } from '../limits';
import { isTimeZone } from '../rules/quota-month';
import { countCharacters } from '../rules/text-length';

export const LANGUAGES = ['ja', 'en'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** The longest emoji sequences take 15 UTF-16 code units. */
const MAX_CODE_UNITS_PER_CHARACTER = 16;
const LONE_SURROGATE = /[\ud800-\udfff]/u;

/** PostgreSQL rejects NUL in text, and lone surrogates in jsonb. */
export function isStorableText(text: string): boolean {
  return !text.includes('\0') && !LONE_SURROGATE.test(text);
}

/** Trimmed user text of `minLength` to `maxLength` grapheme clusters. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  const tooLong = { error: `must be at most ${maxLength} characters`, abort: true };
  return z
    .string()
    .trim()
    .min(minLength, 'must not be empty')
    .max(maxLength * MAX_CODE_UNITS_PER_CHARACTER, tooLong)
    .refine((text) => countCharacters(text) <= maxLength, tooLong)
    .refine(isStorableText, 'must not contain NUL or a lone surrogate');
}

export const nameSchema = createTextSchema(1, LIMITS.maxNameLength);
export const uuidSchema = z.uuid().toLowerCase();
export const songIdSchema = z.string().regex(/^[\w-]{1,100}$/);
export const timestampSchema = z.iso.datetime({ offset: true });
export const timeZoneSchema = z.string().max(64).refine(isTimeZone, 'must be an IANA time zone');

/** Carries the device's IANA time zone, which decides when the quota month turns. */
export const TIME_ZONE_HEADER = 'x-time-zone';

export const uuidParamsSchema = z.object({ id: uuidSchema });
export const songParamsSchema = z.object({ id: songIdSchema });
export const languageQuerySchema = z.object({ language: languageSchema.default('ja') });

/** `cursor` is the `nextCursor` of the previous page, which is null on the last page. */
export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional(),
  limit: z.coerce.number().int().min(1).max(LIMITS.maxPageSize).default(LIMITS.defaultPageSize),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

/** Who wrote or sang something. Null where it is used means that the account was deleted. */
export const authorSchema = z.object({ id: z.string(), displayName: z.string() });
export type Author = z.infer<typeof authorSchema>;
