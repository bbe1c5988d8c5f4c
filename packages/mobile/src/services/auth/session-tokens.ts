import type { SessionTokens } from '@anouta/core';
import { sendPublicRequest } from '../api/http-client';
import { getAppServices } from '../app-services';
import { AppError, getFailureReason } from '../errors/app-error';
import { logError } from '../errors/log-error';
import { createEmitter } from '../events/emitter';

/** Fires when the server or the token store says that the session is gone. Not on sign-out. */
export const sessionEnded = createEmitter();

let tokens: SessionTokens | null = null;
let pendingRefresh: Promise<string> | null = null;
let sessionVersion = 0;

/** Changes at each sign-in and sign-out, so that a late response can be told from a current one. */
export function getSessionVersion(): number {
  return sessionVersion;
}

export function assertSessionVersion(expectedVersion: number): void {
  if (sessionVersion !== expectedVersion) throw new AppError('cancelled');
}

function replaceSession(newTokens: SessionTokens | null): void {
  sessionVersion += 1;
  pendingRefresh = null;
  tokens = newTokens;
}

export async function saveTokens(newTokens: SessionTokens): Promise<void> {
  await getAppServices().tokenStore.writeTokens(newTokens);
  replaceSession(newTokens);
}

export async function deleteTokens(): Promise<void> {
  await getAppServices().tokenStore.deleteTokens();
  replaceSession(null);
}

/** Rejects when the token store is unreadable. The next call reads it again. */
export async function loadTokens(): Promise<SessionTokens | null> {
  if (tokens) return tokens;
  const version = sessionVersion;
  const storedTokens = await getAppServices().tokenStore.readTokens();
  assertSessionVersion(version);
  tokens ??= storedTokens;
  return tokens;
}

export async function endSession(): Promise<void> {
  await deleteTokens();
  sessionEnded.emit();
}

async function requireTokens(): Promise<SessionTokens> {
  const currentTokens = await loadTokens();
  if (currentTokens) return currentTokens;
  sessionEnded.emit();
  throw new AppError('session_ended');
}

export async function getAccessToken(): Promise<string> {
  return (await requireTokens()).accessToken;
}

/** Returns the successor of `rejectedToken`. Concurrent callers share one refresh request. */
export async function refreshAccessToken(rejectedToken: string): Promise<string> {
  const { accessToken, refreshToken } = await requireTokens();
  if (accessToken !== rejectedToken) return accessToken;
  pendingRefresh ??= rotateTokens(refreshToken).finally(() => {
    pendingRefresh = null;
  });
  return pendingRefresh;
}

async function rotateTokens(refreshToken: string): Promise<string> {
  const version = sessionVersion;
  try {
    const newTokens = await sendPublicRequest<SessionTokens>({
      method: 'POST',
      url: '/auth/refresh',
      data: { refreshToken },
    });
    assertSessionVersion(version);
    tokens = newTokens;
    // The tokens in memory still work if the write fails, and the next rotation writes again.
    await getAppServices().tokenStore.writeTokens(newTokens).catch(logError);
    return newTokens.accessToken;
  } catch (error) {
    assertSessionVersion(version);
    if (getFailureReason(error) === 'session_ended') await endSession();
    throw error;
  }
}
