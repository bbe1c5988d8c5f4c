import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import cors from '@fastify/cors';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { Settings } from '../settings';
import { ApiError } from './api-error';
import { drainConnectionsOnClose } from './connection-drain';
import { handleError } from './error-handler';
import { registerMultipart } from './multipart';
import { registerOpenApi } from './open-api';

export type HttpApp = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

const MAX_JSON_BODY_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;
const CORS_MAX_AGE_SECONDS = 7200;

export async function createHttpApp(
  settings: Settings,
  logger: FastifyBaseLogger,
): Promise<HttpApp> {
  const app = Fastify({
    loggerInstance: logger,
    // Fastify's own request log holds the client address and the query string.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
    // During a graceful stop, requests on open connections are still served.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `No ${request.method} route has this path.`);
  });
  app.addHook('onRequest', async (_request, reply) => {
    // Without it, iOS keeps family data in its HTTP cache after sign-out. Media routes override it.
    reply.header('cache-control', 'no-store');
  });
  app.addHook('onResponse', async (request, reply) => {
    const { method, routeOptions } = request;
    const durationMs = Math.round(reply.elapsedTime);
    request.log.info(
      { method, route: routeOptions.url, status: reply.statusCode, durationMs },
      'request',
    );
  });

  drainConnectionsOnClose(app);
  if (settings.corsOrigins.length > 0) {
    await app.register(cors, {
      origin: settings.corsOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['retry-after'],
      maxAge: CORS_MAX_AGE_SECONDS,
    });
  }
  await registerMultipart(app);
  await registerOpenApi(app);
  return app;
}
