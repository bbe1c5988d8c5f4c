import { ERROR_STATUS } from '@anouta/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { NoResultError } from 'kysely';
import {
  isDatabaseUnavailableError,
  isForeignKeyViolation,
  isUniqueViolation,
} from '../database/connection';
import { ApiError } from './api-error';

const DATABASE_RETRY_SECONDS = 5;
const MAX_MESSAGE_LENGTH = 500;

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, retryAfterSeconds } = convertToApiError(error);
  if (code === 'internal_error') request.log.error({ err: error }, 'request failed');
  if (code === 'service_unavailable') request.log.warn({ err: error }, 'service unavailable');
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  reply.status(ERROR_STATUS[code]).send({ code, message: message.slice(0, MAX_MESSAGE_LENGTH) });
}

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  const statusCode = error.statusCode ?? 500;
  if (statusCode === 413) return new ApiError('body_too_large', error.message);
  if (statusCode === 415) return new ApiError('unsupported_media_type', error.message);
  if (statusCode < 500) return new ApiError('invalid_request', error.message);
  if (isDatabaseUnavailableError(error)) {
    return new ApiError(
      'service_unavailable',
      'The database is unavailable.',
      DATABASE_RETRY_SECONDS,
    );
  }
  if (isUniqueViolation(error)) return new ApiError('id_conflict', 'The id is already in use.');
  if (isForeignKeyViolation(error) || error instanceof NoResultError) {
    return new ApiError('not_found', 'A record that the request refers to has been deleted.');
  }
  return new ApiError('internal_error', 'The server failed to handle the request.');
}
