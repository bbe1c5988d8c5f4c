import { LIMITS } from '@anouta/core';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../http/api-error';

const CLIP_FIELD = 'clip';

/** The part of a route's schema that documents the upload. */
export const CLIP_UPLOAD = {
  consumes: ['multipart/form-data'],
  description: `The file field "${CLIP_FIELD}" holds m4a/AAC, WebM/Opus, WAV or MP3, of at most ${LIMITS.maxClipBytes} bytes.`,
};

/** Reads the uploaded clip into memory. */
export async function readClip(request: FastifyRequest): Promise<Buffer> {
  const clip = request.isMultipart() ? await readClipPart(request) : undefined;
  if (!clip)
    throw new ApiError('clip_missing', `The request has no multipart file field "${CLIP_FIELD}".`);
  if (clip.length === 0) throw new ApiError('clip_empty', 'The clip is empty.');
  return clip;
}

async function readClipPart(request: FastifyRequest): Promise<Buffer | undefined> {
  try {
    let clip: Buffer | undefined;
    for await (const part of request.files()) {
      const bytes = await part.toBuffer();
      if (part.fieldname === CLIP_FIELD) clip = bytes;
    }
    return clip;
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new ApiError('clip_too_large', `The clip is larger than ${LIMITS.maxClipBytes} bytes.`);
    }
    // The parser reads nothing but the request, so each of its errors is the client's.
    throw new ApiError(
      'invalid_request',
      `The multipart body is invalid: ${(error as Error).message}`,
    );
  } finally {
    // The parser stops reading at an error, which would block the connection's next request.
    request.raw.resume();
  }
}
