import type { AxiosRequestConfig } from 'axios';
import { getAppServices } from '../app-services';
import {
  assertSessionVersion,
  endSession,
  getAccessToken,
  getSessionVersion,
  refreshAccessToken,
} from '../auth/session-tokens';
import { getFailureReason } from '../errors/app-error';
import { createEmitter } from '../events/emitter';
import { sendPublicRequest } from './http-client';

/** Fires when the server says that the user has no family, as it does after a removal. */
export const familyAccessLost = createEmitter();

/**
 * Sends a request as the signed-in user, and once more with a refreshed token if the access
 * token has expired. A response that arrives after sign-out rejects with `cancelled`.
 */
export async function sendRequest<Body = void>(config: AxiosRequestConfig): Promise<Body> {
  const accessToken = await getAccessToken();
  try {
    return await sendWithToken<Body>(config, accessToken);
  } catch (error) {
    if (getFailureReason(error) !== 'unauthorized') throw error;
    return sendWithToken<Body>(config, await refreshAccessToken(accessToken));
  }
}

/** Posts the recording at `clipUri` as the multipart field `clip`. */
export async function uploadClip<Body>(clipUri: string, config: AxiosRequestConfig): Promise<Body> {
  const form = new FormData();
  form.append('clip', await getAppServices().clipFiles.createFormPart(clipUri));
  return sendRequest<Body>({ ...config, method: 'POST', data: form });
}

async function sendWithToken<Body>(config: AxiosRequestConfig, token: string): Promise<Body> {
  const sessionVersion = getSessionVersion();
  try {
    const body = await sendPublicRequest<Body>({
      ...config,
      headers: { ...config.headers, Authorization: `Bearer ${token}` },
    });
    assertSessionVersion(sessionVersion);
    return body;
  } catch (error) {
    assertSessionVersion(sessionVersion);
    const reason = getFailureReason(error);
    if (reason === 'session_ended') await endSession();
    if (reason === 'family_required') familyAccessLost.emit();
    throw error;
  }
}
