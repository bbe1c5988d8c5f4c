import { createHash } from 'node:crypto';
import { emailSchema, type AppleSignInRequest, type SessionTokens } from '@anouta/core';
import { errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { ApiError } from '../http/api-error';
import { openSession } from './session-rules';
import { findUserId, updateUser, upsertUser } from './user-queries';

export const APPLE_ISSUER = 'https://appleid.apple.com';
const KEY_SET_RETRY_SECONDS = 30;

interface AppleClaims {
  sub: string;
  nonce: string;
  email?: string;
  /** Apple documents both a boolean and the string "true". */
  email_verified?: boolean | string;
}

export async function signInWithApple(
  context: ServerContext,
  request: AppleSignInRequest,
): Promise<SessionTokens> {
  const claims = await verifyIdentityToken(context, request.identityToken);
  if (claims.nonce !== createHash('sha256').update(request.nonce).digest('hex')) {
    throw new ApiError(
      'apple_token_invalid',
      'identityToken does not carry the SHA-256 digest of nonce.',
    );
  }
  return openSession(
    context,
    await findOrCreateAppleUser(context.database, claims, request.displayName),
  );
}

async function verifyIdentityToken(
  context: ServerContext,
  identityToken: string,
): Promise<AppleClaims> {
  const getKey: JWTVerifyGetKey = async (header, token) => {
    try {
      return await context.getAppleKey(header, token);
    } catch (err) {
      if (err instanceof errors.JWKSNoMatchingKey || err instanceof errors.JWKSMultipleMatchingKeys)
        throw err;
      context.logger.error({ err }, "fetching Apple's key set failed");
      throw new ApiError(
        'service_unavailable',
        "Apple's key set is unavailable.",
        KEY_SET_RETRY_SECONDS,
      );
    }
  };
  try {
    const { payload } = await jwtVerify<AppleClaims>(identityToken, getKey, {
      algorithms: ['RS256'],
      issuer: APPLE_ISSUER,
      audience: context.settings.appleBundleId,
      requiredClaims: ['sub', 'exp', 'nonce'],
      currentDate: context.getNow(),
    });
    return payload;
  } catch (error) {
    if (!(error instanceof errors.JOSEError)) throw error;
    throw new ApiError('apple_token_invalid', `identityToken is invalid: ${error.message}.`);
  }
}

/** An address that Apple has verified leads to the same account as email sign-in. */
async function findOrCreateAppleUser(
  database: Database,
  claims: AppleClaims,
  displayName: string | undefined,
): Promise<string> {
  const existingUserId = await findUserId(database, 'appleSubject', claims.sub);
  if (existingUserId) return existingUserId;

  const email = emailSchema.safeParse(claims.email).data;
  if (!email || String(claims.email_verified) !== 'true') {
    return upsertUser(database, 'appleSubject', claims.sub, displayName);
  }
  const userId = await upsertUser(database, 'email', email, displayName);
  await updateUser(database, userId, { appleSubject: claims.sub });
  return userId;
}
