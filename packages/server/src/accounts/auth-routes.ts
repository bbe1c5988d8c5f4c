import {
  appleSignInRequestSchema,
  codeSentSchema,
  emailSignInRequestSchema,
  refreshRequestSchema,
  sessionTokensSchema,
} from '@anouta/core';
import type { ServerContext } from '../context';
import { normalizeClientIp } from '../http/client-ip';
import type { HttpApp } from '../http/http-app';
import { NO_CONTENT } from '../http/open-api';
import { requireUser } from './access';
import { signInWithApple } from './apple-sign-in-rules';
import { sendSignInCode, SIGN_IN_CODE_SECONDS, signInWithCode } from './email-sign-in-rules';
import { endSession, refreshSession } from './session-rules';

export function registerAuthRoutes(app: HttpApp, context: ServerContext): void {
  app.post('/auth/email', {
    schema: {
      summary: 'Mail a sign-in code, or exchange one for a session',
      security: [],
      body: emailSignInRequestSchema,
      response: { 200: sessionTokensSchema.or(codeSentSchema) },
    },
    handler: async (request) => {
      const { body } = request;
      const clientIp = normalizeClientIp(request.ip);
      if (body.code) return signInWithCode(context, body.email, body.code, clientIp);
      await sendSignInCode(context, body.email, body.language, clientIp);
      return { expiresInSeconds: SIGN_IN_CODE_SECONDS };
    },
  });

  app.post('/auth/apple', {
    schema: {
      summary: 'Exchange an Apple identity token for a session',
      security: [],
      body: appleSignInRequestSchema,
      response: { 200: sessionTokensSchema },
    },
    handler: ({ body }) => signInWithApple(context, body),
  });

  app.post('/auth/refresh', {
    schema: {
      summary: "Rotate the session's tokens",
      security: [],
      body: refreshRequestSchema,
      response: { 200: sessionTokensSchema },
    },
    handler: ({ body }) => refreshSession(context, body.refreshToken),
  });

  app.post('/auth/sign-out', {
    schema: { summary: 'End the session', response: NO_CONTENT },
    handler: async (request, reply) => {
      const caller = await requireUser(context, request);
      await endSession(context, caller.sessionId);
      reply.status(204);
    },
  });
}
