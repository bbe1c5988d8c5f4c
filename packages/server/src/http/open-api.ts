import { errorResponseSchema } from '@anouta/core';
import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** The `response` schema of a route that answers 204. */
export const NO_CONTENT = { 204: z.undefined().describe('No content') };

const FILE_CONTENT = {
  200: {
    description: 'The file',
    content: { '*/*': { schema: z.string().meta({ format: 'binary' }) } },
  },
};

/** Routes need a bearer token unless their schema says `security: []`. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Anouta API', version: '1.0.0' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearer: [] }],
    },
    transform: (route) => {
      const response = {
        ...(route.schema?.response ?? FILE_CONTENT),
        default: errorResponseSchema,
      };
      return jsonSchemaTransform({ ...route, schema: { ...route.schema, response } });
    },
  });
  app.get('/openapi.json', { schema: { summary: 'This document', security: [] } }, async () =>
    app.swagger(),
  );
}
