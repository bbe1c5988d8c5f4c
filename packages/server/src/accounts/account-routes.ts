import { accountSchema, updateUserRequestSchema } from '@anouta/core';
import type { ServerContext } from '../context';
import type { HttpApp } from '../http/http-app';
import { NO_CONTENT } from '../http/open-api';
import { requireUser } from './access';
import { deleteAccount, getAccount, renameUser } from './account-rules';

export function registerAccountRoutes(app: HttpApp, context: ServerContext): void {
  app.get('/me', {
    schema: { summary: 'The user and their family', response: { 200: accountSchema } },
    handler: async (request) => getAccount(context, await requireUser(context, request)),
  });

  app.patch('/me', {
    schema: {
      summary: 'Change the display name',
      body: updateUserRequestSchema,
      response: { 200: accountSchema },
    },
    handler: async (request) =>
      renameUser(context, await requireUser(context, request), request.body.displayName),
  });

  app.delete('/me', {
    schema: { summary: 'Delete the account', response: NO_CONTENT },
    handler: async (request, reply) => {
      await deleteAccount(context, await requireUser(context, request));
      reply.status(204);
    },
  });
}
