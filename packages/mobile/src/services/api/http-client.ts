import { errorResponseSchema, LIMITS, TIME_ZONE_HEADER } from '@anouta/core';
import axios, { AxiosError, type AxiosRequestConfig } from 'axios';
import { getAppServices } from '../app-services';
import { AppError } from '../errors/app-error';
import { createEmitter } from '../events/emitter';
import { getTimeZone } from '../locale/time-zone';

/** Fires on each successful response, which proves that the device is online. */
export const serverResponded = createEmitter();

const httpClient = axios.create({
  timeout: LIMITS.requestTimeoutMs,
  transitional: { clarifyTimeoutError: true },
});

/** Sends a request without credentials and returns the response body. Rejects with an AppError. */
export async function sendPublicRequest<Body = void>(config: AxiosRequestConfig): Promise<Body> {
  const deadline = Date.now() + (config.timeout ?? LIMITS.requestTimeoutMs);
  try {
    const response = await httpClient.request<Body>({
      ...config,
      baseURL: getAppServices().apiUrl,
      headers: { ...config.headers, [TIME_ZONE_HEADER]: getTimeZone() },
    });
    serverResponded.emit();
    return response.data;
  } catch (error) {
    throw axios.isAxiosError(error) ? convertAxiosError(error, deadline) : error;
  }
}

function convertAxiosError({ code, message, response }: AxiosError, deadline: number): AppError {
  if (code === AxiosError.ERR_CANCELED) return new AppError('cancelled');
  if (!response) {
    // React Native on Android reports an expired request as a plain network error.
    const isTimeout = code === AxiosError.ETIMEDOUT || Date.now() >= deadline;
    return new AppError(isTimeout ? 'timeout' : 'offline', message);
  }

  const body = errorResponseSchema.safeParse(response.data);
  // A body in another format comes from a proxy in front of the API.
  if (!body.success) return new AppError('service_unavailable', `HTTP ${response.status}`);
  return new AppError(body.data.code, body.data.message);
}
