import { z } from 'zod';

/** Every failure that the API reports, with its HTTP status. */
export const ERROR_STATUS = {
  invalid_request: 400,
  clip_missing: 400,
  clip_empty: 400,
  unauthorized: 401,
  sign_in_code_invalid: 401,
  apple_token_invalid: 401,
  session_ended: 401,
  quota_exhausted: 402,
  plan_required: 402,
  forbidden: 403,
  family_required: 403,
  purchases_unavailable: 403,
  receipt_invalid: 403,
  not_found: 404,
  song_not_found: 404,
  invite_code_not_found: 404,
  already_in_family: 409,
  family_full: 409,
  id_conflict: 409,
  trial_used: 409,
  receipt_used: 409,
  regeneration_limit_reached: 409,
  song_take_limit_reached: 409,
  family_take_limit_reached: 409,
  recording_storage_full: 409,
  family_song_limit_reached: 409,
  deleted: 410,
  body_too_large: 413,
  clip_too_large: 413,
  unsupported_media_type: 415,
  clip_not_audio: 415,
  clip_truncated: 422,
  clip_too_short: 422,
  clip_too_long: 422,
  take_without_tune: 422,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  server_busy: 503,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** `message` is for developers. The app translates `code`. */
export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
