import type { SessionTokens } from '@anouta/core';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import { addSeconds, SECONDS_PER_DAY } from '../time';
import {
  advanceSession,
  deleteSession,
  findActiveSessions,
  insertSession,
  type ActiveSession,
} from './session-queries';
import { signToken, verifyToken, type SigningContext } from './signing';

const ACCESS_TOKEN_SECONDS = 15 * 60;
/** Long, because the person cannot sign in again on a phone that is left with them. */
const SESSION_IDLE_SECONDS = 365 * SECONDS_PER_DAY;

export type SessionContext = SigningContext & Pick<ServerContext, 'database'>;

type SessionClaims = { sessionId: string; generation: number };

export async function openSession(context: SessionContext, userId: string): Promise<SessionTokens> {
  const expiresAt = addSeconds(context.getNow(), SESSION_IDLE_SECONDS);
  const sessionId = await insertSession(context.database, userId, expiresAt);
  return signSessionTokens(context, { sessionId, generation: 0 });
}

/**
 * Each refresh advances the session's generation. A refresh token stays valid until its successor
 * is used, so a client whose response was lost can repeat the request. Any older token must be a
 * copy, and ends the session.
 */
export async function refreshSession(
  context: ServerContext,
  refreshToken: string,
): Promise<SessionTokens> {
  const claims = await verifyToken<SessionClaims>(context, 'refresh', refreshToken);
  if (!claims) throw new ApiError('session_ended', 'refreshToken is invalid or has expired.');
  const { sessionId } = claims;
  const generation = claims.generation + 1;
  const expiresAt = addSeconds(context.getNow(), SESSION_IDLE_SECONDS);
  if (!(await advanceSession(context.database, sessionId, generation, expiresAt))) {
    await endSession(context, sessionId);
    throw new ApiError('session_ended', 'The session of refreshToken has ended.');
  }
  return signSessionTokens(context, { sessionId, generation });
}

export async function endSession(context: ServerContext, sessionId: string): Promise<void> {
  await deleteSession(context.database, sessionId);
  context.realtime.disconnectSession(sessionId);
}

/** Reads the database on every call, so that a sign-out or a removal takes effect at once. */
export async function authenticateAccessToken(
  context: SessionContext,
  accessToken: string,
): Promise<ActiveSession> {
  const claims = await verifyToken<SessionClaims>(context, 'access', accessToken);
  if (!claims)
    throw new ApiError('unauthorized', 'The access token is missing, invalid or expired.');
  const [session] = await findActiveSessions(context.database, [claims.sessionId]);
  if (!session) throw new ApiError('session_ended', 'The session of the access token has ended.');
  return session;
}

async function signSessionTokens(
  context: SigningContext,
  claims: SessionClaims,
): Promise<SessionTokens> {
  return {
    accessToken: await signToken(context, 'access', claims, ACCESS_TOKEN_SECONDS),
    refreshToken: await signToken(context, 'refresh', claims, SESSION_IDLE_SECONDS),
  };
}
