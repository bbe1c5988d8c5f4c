import {
  createMessageRequestSchema,
  talkPageSchema,
  talkPostSchema,
  talkQuerySchema,
  uuidParamsSchema,
} from '@anouta/core';
import { requireMember } from '../accounts/access';
import type { ServerContext } from '../context';
import type { HttpApp } from '../http/http-app';
import { NO_CONTENT } from '../http/open-api';
import { listPosts } from './post-queries';
import { deletePost, postMessage } from './talk-rules';

export function registerTalkRoutes(app: HttpApp, context: ServerContext): void {
  app.get('/talk', {
    schema: {
      summary: 'A page of Memory Talk, newest first',
      querystring: talkQuerySchema,
      response: { 200: talkPageSchema },
    },
    handler: async (request) => {
      const member = await requireMember(context, request);
      return listPosts(context.database, member.familyId, request.query);
    },
  });

  app.post('/talk', {
    schema: {
      summary: 'Post a message',
      body: createMessageRequestSchema,
      response: { 200: talkPostSchema },
    },
    handler: async (request) =>
      postMessage(context, await requireMember(context, request), request.body),
  });

  app.delete('/talk/:id', {
    schema: {
      summary: "Delete one's own post, and its reaction if it has one",
      params: uuidParamsSchema,
      response: NO_CONTENT,
    },
    handler: async (request, reply) => {
      await deletePost(context, await requireMember(context, request), request.params.id);
      reply.status(204);
    },
  });
}
