import { readScore } from '@anouta/melody/scores';
import {
  BUILT_IN_DIRECTORY,
  readCatalogFiles,
} from '@anouta/server/catalog/built-in/catalog-files';
import { ApiError } from '@anouta/server/http/api-error';
import type { HttpApp } from '@anouta/server/http/http-app';
import { z } from 'zod';
import { synthesizeHum } from '../synthesize-hum';
import type { LocalAppleIssuer } from './local-apple-issuer';

/** The routes that the dev app's stand-ins call. */
export function registerDevRoutes(app: HttpApp, appleIssuer: LocalAppleIssuer): void {
  app.post('/dev/apple-token', {
    schema: { hide: true, body: z.object({ hashedNonce: z.string() }) },
    handler: async ({ body }) => ({
      identityToken: await appleIssuer.signIdentityToken({ nonce: body.hashedNonce }),
    }),
  });

  app.get('/dev/hum/:tuneId', {
    schema: { hide: true, params: z.object({ tuneId: z.string() }) },
    handler: async ({ params: { tuneId } }, reply) => {
      const file = readCatalogFiles(BUILT_IN_DIRECTORY, 'tunes').find(
        ({ path }) => path === `tunes/${tuneId}.abc`,
      );
      if (!file) throw new ApiError('not_found', `No built-in tune has the id "${tuneId}".`);
      return reply.type('audio/wav').send(synthesizeHum(readScore(file.bytes, file.path).notes));
    },
  });
}
