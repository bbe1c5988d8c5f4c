import pTimeout from 'p-timeout';
import { startCardQueue } from './cards/card-queue';
import { startCatalog } from './catalog/live-catalog';
import type { ServerContext, ServerServices } from './context';
import { createDatabase, createPool, QUERY_TIMEOUT_CONFIG } from './database/connection';
import { prepareDatabase } from './database/prepare-database';
import { createHttpApp, type HttpApp } from './http/http-app';
import { createRateLimiter } from './http/rate-limiter';
import { startPreviews } from './previews/preview-service';
import { startRealtime } from './realtime/realtime';
import { scheduleCleanup } from './retention';
import { registerRoutes } from './routes';
import { startRecognizer } from './search/recognizer';
import type { Settings } from './settings';

/** Closing a pool can wait for ever on a connection that has gone silent. */
const RELEASE_TIMEOUT_MS = 8000;

export interface Server {
  app: HttpApp;
  context: ServerContext;
  /** Starts to accept requests, and resolves to the server's URL. */
  listen(): Promise<string>;
  /** Finishes the requests in progress, then releases every resource. */
  stop(): Promise<void>;
}

/** Migrates the database, loads the catalog and starts the workers. */
export async function createServer(settings: Settings, services: ServerServices): Promise<Server> {
  const { logger, getNow } = services;
  await prepareDatabase(settings.databaseUrl, logger);
  const pool = createPool(settings.databaseUrl, logger, QUERY_TIMEOUT_CONFIG);
  const database = createDatabase(pool);

  const app = await createHttpApp(settings, logger);
  const realtime = await startRealtime(app.server, { settings, database, getNow }, logger);
  const rateLimiter = createRateLimiter(pool, settings.tokenSecret);
  const context: ServerContext = { ...services, settings, database, realtime, rateLimiter };

  const previews = await startPreviews(context);
  const [catalog, cardQueue] = await Promise.all([startCatalog(context), startCardQueue(context)]);
  const recognizer = await startRecognizer(context, catalog);
  const stopCleanup = scheduleCleanup(context);
  registerRoutes(app, context, { catalog, recognizer, previews, cardQueue });

  async function releaseResources(): Promise<void> {
    await Promise.all([recognizer.stop(), previews.stop(), cardQueue.stop(), catalog.stop()]);
    await Promise.all([realtime.stop(), stopCleanup()]);
    await database.destroy();
  }

  return {
    app,
    context,
    listen: () => app.listen({ host: settings.host, port: settings.port }),
    async stop() {
      realtime.drain();
      await app.close();
      await pTimeout(releaseResources(), {
        milliseconds: RELEASE_TIMEOUT_MS,
        fallback: () => logger.warn('releasing workers and connections timed out'),
      });
    },
  };
}
