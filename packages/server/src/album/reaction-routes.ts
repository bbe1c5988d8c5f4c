import {
  createReactionRequestSchema,
  pageQuerySchema,
  reactionPageSchema,
  reactionSchema,
  songParamsSchema,
  updateReactionRequestSchema,
  uuidParamsSchema,
} from '@anouta/core';
import { requireMember } from '../accounts/access';
import { requireSong } from '../catalog/song-rules';
import type { ServerContext } from '../context';
import type { HttpApp } from '../http/http-app';
import { NO_CONTENT } from '../http/open-api';
import { listReactions } from './reaction-queries';
import { changeNote, deleteReaction, recordReaction } from './reaction-rules';

export function registerReactionRoutes(app: HttpApp, context: ServerContext): void {
  app.get('/albums/:id/reactions', {
    schema: {
      summary: "A page of a song's reactions",
      params: songParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: reactionPageSchema },
    },
    handler: async (request) => {
      const member = await requireMember(context, request);
      const song = await requireSong(context.database, member, request.params.id);
      return listReactions(context.database, member.familyId, song.id, request.query);
    },
  });

  app.post('/albums/:id/reactions', {
    schema: {
      summary: 'Record a reaction to a song',
      params: songParamsSchema,
      body: createReactionRequestSchema,
      response: { 200: reactionSchema },
    },
    handler: async (request) => {
      const member = await requireMember(context, request);
      return recordReaction(context, member, request.params.id, request.body);
    },
  });

  app.patch('/reactions/:id', {
    schema: {
      summary: "Change the note of one's own reaction",
      params: uuidParamsSchema,
      body: updateReactionRequestSchema,
      response: { 200: reactionSchema },
    },
    handler: async (request) => {
      const member = await requireMember(context, request);
      return changeNote(context, member, request.params.id, request.body.note || null);
    },
  });

  app.delete('/reactions/:id', {
    schema: {
      summary: "Delete one's own reaction and its post",
      params: uuidParamsSchema,
      response: NO_CONTENT,
    },
    handler: async (request, reply) => {
      await deleteReaction(context, await requireMember(context, request), request.params.id);
      reply.status(204);
    },
  });
}
