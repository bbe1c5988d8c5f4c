import {
  humSearchQuerySchema,
  humSearchResultSchema,
  songMatchListSchema,
  songSearchQuerySchema,
} from '@anouta/core';
import { requireMember } from '../accounts/access';
import type { ServerContext, Subsystems } from '../context';
import type { HttpApp } from '../http/http-app';
import { searchByHum } from './hum-search-rules';
import { CLIP_UPLOAD, readClip } from './read-clip';
import { searchByText } from './text-search-rules';

export function registerSearchRoutes(
  app: HttpApp,
  context: ServerContext,
  subsystems: Subsystems,
): void {
  app.post('/search/hum', {
    schema: {
      ...CLIP_UPLOAD,
      summary: 'Find the song that is hummed in a clip',
      querystring: humSearchQuerySchema,
      response: { 200: humSearchResultSchema },
    },
    handler: async (request) =>
      searchByHum(context, subsystems, await requireMember(context, request), {
        ...request.query,
        clip: await readClip(request),
        isClientConnected: () => !request.socket.destroyed,
      }),
  });

  app.get('/songs', {
    schema: {
      summary: 'Find songs by title, artist or lyric phrase',
      querystring: songSearchQuerySchema,
      response: { 200: songMatchListSchema },
    },
    handler: async (request) =>
      searchByText(
        context,
        subsystems.catalog,
        await requireMember(context, request),
        request.query.q,
      ),
  });
}
