import { randomInt } from 'node:crypto';
import { LIMITS, type Language, type SessionTokens } from '@anouta/core';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import { consumeLimits, refundLimits } from '../http/rate-limiter';
import { isUnknownRecipientError } from '../mail/mailer';
import { addSeconds } from '../time';
import { openSession } from './session-rules';
import { countSignInAttempt, deleteSignInCode, replaceSignInCode } from './sign-in-code-queries';
import { composeSignInMail } from './sign-in-mail';
import { computeKeyedHash } from './signing';
import { upsertUser } from './user-queries';

export const SIGN_IN_CODE_SECONDS = 10 * 60;
const MAX_ATTEMPTS_PER_CODE = 5;
const MAIL_RETRY_SECONDS = 30;

export async function sendSignInCode(
  context: ServerContext,
  email: string,
  language: Language,
  clientIp: string,
): Promise<void> {
  const { rateLimiter } = context;
  const emailLimits = { codesPerEmail: email, dailyCodesPerEmail: email };
  await consumeLimits(rateLimiter, { ...emailLimits, codesPerIp: clientIp });

  const code = String(randomInt(10 ** LIMITS.signInCodeLength)).padStart(
    LIMITS.signInCodeLength,
    '0',
  );
  try {
    await context.mailer.sendMail(
      composeSignInMail(email, language, code, SIGN_IN_CODE_SECONDS / 60),
    );
  } catch (err) {
    if (isUnknownRecipientError(err))
      throw new ApiError('invalid_request', 'The SMTP server reports that email does not exist.');
    context.logger.error({ err }, 'sending a sign-in code failed');
    await refundLimits(rateLimiter, emailLimits);
    throw new ApiError(
      'mail_unavailable',
      'The SMTP server did not accept the mail.',
      MAIL_RETRY_SECONDS,
    );
  }
  // Stored after sending, so that a failed send leaves the previous code valid.
  const expiresAt = addSeconds(context.getNow(), SIGN_IN_CODE_SECONDS);
  await replaceSignInCode(context.database, email, hashCode(context, email, code), expiresAt);
}

export async function signInWithCode(
  context: ServerContext,
  email: string,
  code: string,
  clientIp: string,
): Promise<SessionTokens> {
  const { database, rateLimiter } = context;
  const error = new ApiError(
    'sign_in_code_invalid',
    'code is wrong, expired, used, or out of attempts.',
  );
  // Checked first, so that repeats against a dead code cannot use up the limit of a shared address.
  if (!(await countSignInAttempt(database, email, MAX_ATTEMPTS_PER_CODE, context.getNow())))
    throw error;
  await rateLimiter.consume('signInFailuresPerIp', clientIp);
  if (!(await deleteSignInCode(database, email, hashCode(context, email, code)))) throw error;
  await rateLimiter.refund('signInFailuresPerIp', clientIp);
  return openSession(context, await upsertUser(database, 'email', email));
}

/** Keyed, because a plain hash of six digits is reversed by trying them all. */
function hashCode(context: ServerContext, email: string, code: string): string {
  return computeKeyedHash(context.settings.tokenSecret, 'sign-in-code', `${email}:${code}`);
}
