import {
  eraQuerySchema,
  languageQuerySchema,
  pageQuerySchema,
  playlistSchema,
  songDetailSchema,
  songListSchema,
  songPageSchema,
  songParamsSchema,
} from '@anouta/core';
import { requireMember } from '../accounts/access';
import type { ServerContext, Subsystems } from '../context';
import type { HttpApp } from '../http/http-app';
import { getPlaylist } from './playlist-rules';
import { listEraSongs, listHummableSongs } from './song-list-queries';
import { getSongDetail } from './song-rules';

export function registerCatalogRoutes(
  app: HttpApp,
  context: ServerContext,
  { recognizer }: Subsystems,
): void {
  const { database } = context;

  app.get('/songs/era', {
    schema: {
      summary: 'The hits of a range of years, by year and best known first',
      querystring: eraQuerySchema,
      response: { 200: songListSchema },
    },
    handler: async (request) =>
      listEraSongs(database, await requireMember(context, request), request.query),
  });

  app.get('/songs/hummable', {
    schema: {
      summary: 'The songs that can be hummed and played, childhood songs first',
      querystring: pageQuerySchema.extend(languageQuerySchema.shape),
      response: { 200: songPageSchema },
    },
    handler: async (request) => {
      const member = await requireMember(context, request);
      // The app loads this list and the playlist on the screens from which a hum starts.
      recognizer.prepareTakeIndex(member.familyId);
      return listHummableSongs(database, member, request.query);
    },
  });

  app.get('/songs/playlist', {
    schema: {
      summary: 'The songs that person mode plays',
      querystring: languageQuerySchema,
      response: { 200: playlistSchema },
    },
    handler: async (request) => {
      const member = await requireMember(context, request);
      recognizer.prepareTakeIndex(member.familyId);
      return getPlaylist(context, member, request.query.language);
    },
  });

  app.get('/songs/:id', {
    schema: {
      summary: 'A song with its lyrics and credits',
      params: songParamsSchema,
      response: { 200: songDetailSchema },
    },
    handler: async (request) =>
      getSongDetail(database, await requireMember(context, request), request.params.id),
  });
}
