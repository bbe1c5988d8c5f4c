import { songListSchema, songParamsSchema } from '@anouta/core';
import { requireMember } from '../accounts/access';
import type { ServerContext } from '../context';
import type { HttpApp } from '../http/http-app';
import { NO_CONTENT } from '../http/open-api';
import { listHiddenSongs, setSongHidden } from './hidden-song-rules';

export function registerHiddenSongRoutes(app: HttpApp, context: ServerContext): void {
  app.get('/hidden-songs', {
    schema: {
      summary: 'The songs that are not suggested to the family',
      response: { 200: songListSchema },
    },
    handler: async (request) => listHiddenSongs(context, await requireMember(context, request)),
  });

  app.put('/hidden-songs/:id', {
    schema: { summary: 'Stop suggesting a song', params: songParamsSchema, response: NO_CONTENT },
    handler: async (request, reply) => {
      await setSongHidden(context, await requireMember(context, request), request.params.id, true);
      reply.status(204);
    },
  });

  app.delete('/hidden-songs/:id', {
    schema: { summary: 'Suggest a song again', params: songParamsSchema, response: NO_CONTENT },
    handler: async (request, reply) => {
      await setSongHidden(context, await requireMember(context, request), request.params.id, false);
      reply.status(204);
    },
  });
}
