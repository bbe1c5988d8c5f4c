import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRange from 'range-parser';

export interface Media {
  bytes: Buffer;
  mediaType: string;
}

/** Sends `media`, or the requested byte range of it, which iOS requires in order to play audio. */
export function sendMedia(
  request: FastifyRequest,
  reply: FastifyReply,
  { bytes, mediaType }: Media,
  cacheControl: string,
): FastifyReply {
  const ranges = parseRange(bytes.length, request.headers.range ?? '', { combine: true });
  const isUnsatisfiable = ranges === -1;
  if (isUnsatisfiable)
    return reply.status(416).header('content-range', `bytes */${bytes.length}`).send();

  reply.type(mediaType).headers({
    'accept-ranges': 'bytes',
    'cache-control': cacheControl,
    'x-content-type-options': 'nosniff',
  });
  const isSingleRange = ranges !== -2 && ranges.type === 'bytes' && ranges.length === 1;
  if (!isSingleRange) return reply.send(bytes);

  const [{ start, end }] = ranges;
  return reply
    .status(206)
    .header('content-range', `bytes ${start}-${end}/${bytes.length}`)
    .send(bytes.subarray(start, end + 1));
}
