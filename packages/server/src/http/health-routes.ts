import { sql } from 'kysely';
import { z } from 'zod';
import type { ServerContext } from '../context';
import type { HttpApp } from './http-app';

const response = { 200: z.object({ status: z.string() }) };

export function registerHealthRoutes(app: HttpApp, context: ServerContext): void {
  app.get(
    '/health',
    { schema: { summary: 'The process is running', security: [], response } },
    async () => ({ status: 'ok' }),
  );

  app.get(
    '/ready',
    { schema: { summary: 'The catalog is loaded and PostgreSQL answers', security: [], response } },
    async () => {
      await sql`select 1`.execute(context.database);
      return { status: 'ready' };
    },
  );
}
