import { LIMITS } from '@anouta/core';
import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';
import { ApiError } from './api-error';

const MAX_FRAMING_BYTES = 64 * 1024;
const MAX_UPLOAD_BYTES = LIMITS.maxClipBytes + MAX_FRAMING_BYTES;

export async function registerMultipart(app: FastifyInstance): Promise<void> {
  await app.register(multipart, {
    limits: { fileSize: LIMITS.maxClipBytes, files: 1, fields: 10, fieldSize: 1024 },
  });
  // The parser reports an oversized file only after it has received all of it.
  app.addHook('preValidation', async (request) => {
    if (request.isMultipart() && Number(request.headers['content-length']) > MAX_UPLOAD_BYTES) {
      throw new ApiError('clip_too_large', `Content-Length is above ${MAX_UPLOAD_BYTES} bytes.`);
    }
  });
}
