import {
  createFamilyRequestSchema,
  familySchema,
  joinFamilyRequestSchema,
  updatePersonRequestSchema,
  uuidParamsSchema,
} from '@anouta/core';
import { requireMember, requireUser } from '../accounts/access';
import type { ServerContext } from '../context';
import { normalizeClientIp } from '../http/client-ip';
import type { HttpApp } from '../http/http-app';
import { NO_CONTENT } from '../http/open-api';
import { renewInviteCode, updatePerson } from './family-rules';
import { createFamily, joinFamily, removeMember } from './membership-rules';

const response = { 200: familySchema };

export function registerFamilyRoutes(app: HttpApp, context: ServerContext): void {
  app.post('/families', {
    schema: {
      summary: 'Create a family and its person profile',
      body: createFamilyRequestSchema,
      response,
    },
    handler: async (request) =>
      createFamily(context, await requireUser(context, request), request.body),
  });

  app.post('/families/join', {
    schema: { summary: 'Join a family by invite code', body: joinFamilyRequestSchema, response },
    handler: async (request) =>
      joinFamily(
        context,
        await requireUser(context, request),
        request.body,
        normalizeClientIp(request.ip),
      ),
  });

  app.patch('/families/current/person', {
    schema: { summary: 'Change the person profile', body: updatePersonRequestSchema, response },
    handler: async (request) =>
      updatePerson(context, await requireMember(context, request), request.body),
  });

  app.post('/families/current/invite-code', {
    schema: { summary: 'Replace the invite code', response },
    handler: async (request) => renewInviteCode(context, await requireMember(context, request)),
  });

  app.delete('/families/current/members/:id', {
    schema: {
      summary: 'Leave the family, or remove a member',
      params: uuidParamsSchema,
      response: NO_CONTENT,
    },
    handler: async (request, reply) => {
      await removeMember(context, await requireMember(context, request), request.params.id);
      reply.status(204);
    },
  });
}
