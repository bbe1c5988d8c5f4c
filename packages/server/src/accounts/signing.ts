import { createHmac } from 'node:crypto';
import { errors, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import type { ServerContext } from '../context';
import { addSeconds } from '../time';

export type SigningContext = Pick<ServerContext, 'settings' | 'getNow'>;

/** The JWT audience. It stops a token of one kind from being accepted as another. */
export type TokenPurpose = 'access' | 'refresh' | 'recording';

export function computeKeyedHash(secret: string, purpose: string, value: string): string {
  return createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url');
}

export function signToken(
  context: SigningContext,
  purpose: TokenPurpose,
  claims: JWTPayload,
  lifetimeSeconds: number,
): Promise<string> {
  return new SignJWT(claims)
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(purpose)
    .setExpirationTime(addSeconds(context.getNow(), lifetimeSeconds))
    .sign(Buffer.from(context.settings.tokenSecret));
}

/** Returns null for a token that is malformed, forged, expired or for another purpose. */
export async function verifyToken<Claims>(
  context: SigningContext,
  purpose: TokenPurpose,
  token: string,
): Promise<Claims | null> {
  try {
    const { payload } = await jwtVerify<Claims>(token, Buffer.from(context.settings.tokenSecret), {
      algorithms: ['HS256'],
      audience: purpose,
      currentDate: context.getNow(),
    });
    return payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
