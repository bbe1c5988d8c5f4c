import {
  albumEntrySchema,
  albumPageSchema,
  albumQuerySchema,
  songParamsSchema,
} from '@anouta/core';
import { requireMember } from '../accounts/access';
import type { ServerContext } from '../context';
import type { HttpApp } from '../http/http-app';
import { NO_CONTENT } from '../http/open-api';
import { listEntries } from './entry-queries';
import { deleteEntry, requireEntry, saveToAlbum } from './entry-rules';

export function registerAlbumRoutes(app: HttpApp, context: ServerContext): void {
  app.get('/albums', {
    schema: {
      summary: 'A page of the album, latest activity first',
      querystring: albumQuerySchema,
      response: { 200: albumPageSchema },
    },
    handler: async (request) =>
      listEntries(context.database, await requireMember(context, request), request.query),
  });

  app.get('/albums/:id', {
    schema: {
      summary: "A song's album entry",
      params: songParamsSchema,
      response: { 200: albumEntrySchema },
    },
    handler: async (request) =>
      requireEntry(context.database, await requireMember(context, request), request.params.id),
  });

  app.put('/albums/:id', {
    schema: {
      summary: 'Save a song to the album',
      params: songParamsSchema,
      response: { 200: albumEntrySchema },
    },
    handler: async (request) =>
      saveToAlbum(context, await requireMember(context, request), request.params.id),
  });

  app.delete('/albums/:id', {
    schema: {
      summary: 'Delete an entry with its reactions and their posts',
      params: songParamsSchema,
      response: NO_CONTENT,
    },
    handler: async (request, reply) => {
      await deleteEntry(context, await requireMember(context, request), request.params.id);
      reply.status(204);
    },
  });
}
