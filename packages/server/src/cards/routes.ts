import {
  cardPageSchema,
  cardRequestSchema,
  languageQuerySchema,
  memoryCardSchema,
  pageQuerySchema,
  songParamsSchema,
} from '@anouta/core';
import { requireMember } from '../accounts/access';
import type { ServerContext, Subsystems } from '../context';
import type { HttpApp } from '../http/http-app';
import { listCards } from './card-queries';
import { openCard, regenerateCard, requireCard } from './card-rules';

const optionalBodySchema = cardRequestSchema
  .nullish()
  .transform((body) => body ?? cardRequestSchema.parse({}));
const cardRouteSchema = { params: songParamsSchema, response: { 200: memoryCardSchema } };

export function registerCardRoutes(
  app: HttpApp,
  context: ServerContext,
  { cardQueue }: Subsystems,
): void {
  app.post('/songs/:id/card', {
    schema: {
      ...cardRouteSchema,
      summary: "Return a song's memory card, starting it if there is none",
      body: optionalBodySchema,
    },
    handler: async (request) => {
      const member = await requireMember(context, request);
      return openCard(context, cardQueue, { member, songId: request.params.id, ...request.body });
    },
  });

  app.get('/songs/:id/card', {
    schema: {
      ...cardRouteSchema,
      summary: "A song's memory card",
      querystring: languageQuerySchema,
    },
    handler: async (request) => {
      const member = await requireMember(context, request);
      return requireCard(context.database, { member, songId: request.params.id, ...request.query });
    },
  });

  app.post('/songs/:id/card/regenerate', {
    schema: {
      ...cardRouteSchema,
      summary: 'Regenerate a memory card, or retry a failed one',
      body: optionalBodySchema,
    },
    handler: async (request) => {
      const member = await requireMember(context, request);
      return regenerateCard(context, cardQueue, {
        member,
        songId: request.params.id,
        ...request.body,
      });
    },
  });

  app.get('/cards', {
    schema: {
      summary: "A page of the family's memory cards, newest first",
      querystring: pageQuerySchema.extend(languageQuerySchema.shape),
      response: { 200: cardPageSchema },
    },
    handler: async (request) => {
      const { familyId } = await requireMember(context, request);
      return listCards(context.database, familyId, request.query);
    },
  });
}
