import { songParamsSchema } from '@anouta/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { ServerContext, Subsystems } from '../context';
import type { HttpApp } from '../http/http-app';
import { sendMedia } from '../http/send-media';
import { getArtwork, getPreview, type SongMedia } from './media-rules';

/** An import can replace the media behind an unchanged URL. */
const CACHE_CONTROL = 'public, max-age=600';

export function registerPreviewRoutes(
  app: HttpApp,
  { database }: ServerContext,
  { previews }: Subsystems,
): void {
  // Otherwise the first play after a start would also wait for the worker to load.
  app.addHook('onReady', async () => previews.waitUntilReady());

  app.get('/songs/:id/preview', {
    schema: { summary: "A song's 30-second preview", params: songParamsSchema, security: [] },
    handler: async (request, reply) =>
      sendSongMedia(request, reply, await getPreview(database, previews, request.params.id)),
  });

  app.get('/songs/:id/artwork', {
    schema: { summary: "A song's imported artwork", params: songParamsSchema, security: [] },
    handler: async (request, reply) =>
      sendSongMedia(request, reply, await getArtwork(database, request.params.id)),
  });
}

function sendSongMedia(
  request: FastifyRequest,
  reply: FastifyReply,
  media: SongMedia,
): FastifyReply {
  return 'url' in media
    ? reply.redirect(media.url)
    : sendMedia(request, reply, media, CACHE_CONTROL);
}
