import { RATE_LIMITS, type RateLimitName } from '@anouta/server/http/rate-limiter';
import type { TestServer } from './test-server';

/** Leaves `key` with no points of the limit `name`, and resets every other limit. */
export async function exhaustRateLimit(
  { database, context }: TestServer,
  name: RateLimitName,
  key: string,
) {
  await database.deleteFrom('rateLimits').execute();
  await context.rateLimiter.consume(name, key);
  await database.updateTable('rateLimits').set({ points: RATE_LIMITS[name].points }).execute();
}
