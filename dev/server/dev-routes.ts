import type { HttpApp } from '@anouta/server/http/http-app';
import { z } from 'zod';
import type { LocalAppleIssuer } from './local-apple-issuer';

/** The routes that the dev app's stand-ins call. */
export function registerDevRoutes(app: HttpApp, appleIssuer: LocalAppleIssuer): void {
  app.post('/dev/apple-token', {
    schema: { hide: true, body: z.object({ hashedNonce: z.string() }) },
    handler: async ({ body }) => ({
      identityToken: await appleIssuer.signIdentityToken({ nonce: body.hashedNonce }),
    }),
  });
}
