import { z } from 'zod';
import { LIMITS } from '../limits';
import { normalizeCode } from '../rules/code-input';
import { languageSchema, nameSchema } from './common';
import { familySchema, roleSchema } from './families';

export const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(LIMITS.maxEmailLength, { abort: true })
  // The HTML pattern accepts the repeated dots of older Japanese carrier addresses.
  .regex(z.regexes.html5Email, 'must be an email address')
  .refine((email) => /@.+\./.test(email), 'must have a full domain name');

export const signInCodeSchema = z
  .string()
  .overwrite(normalizeCode)
  .regex(
    new RegExp(`^\\d{${LIMITS.signInCodeLength}}$`),
    `must be ${LIMITS.signInCodeLength} digits`,
  );

/** Without `code` the server mails one, in `language`. With `code` it opens a session. */
export const emailSignInRequestSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema.optional(),
  language: languageSchema.default('ja'),
});
export type EmailSignInRequest = z.input<typeof emailSignInRequestSchema>;

/** `nonce` is the raw value. The identity token must carry its SHA-256 digest in hex. */
export const appleSignInRequestSchema = z.object({
  identityToken: z.string().min(1).max(4096),
  nonce: z.string().min(1).max(256),
  displayName: nameSchema.optional(),
});
export type AppleSignInRequest = z.input<typeof appleSignInRequestSchema>;

export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(512) });

export const codeSentSchema = z.object({ expiresInSeconds: z.number() });

export const sessionTokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type SessionTokens = z.infer<typeof sessionTokensSchema>;

export const userSchema = z.object({
  id: z.string(),
  email: z.string().nullable(),
  /** Empty until the member gives one. */
  displayName: z.string(),
  familyId: z.string().nullable(),
  role: roleSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

export const accountSchema = z.object({ user: userSchema, family: familySchema.nullable() });
export type Account = z.infer<typeof accountSchema>;

export const updateUserRequestSchema = z.object({ displayName: nameSchema });
