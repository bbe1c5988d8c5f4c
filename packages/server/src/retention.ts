import type { ServerContext } from './context';
import type { Database } from './database/connection';
import { addDays } from './time';

const RETENTION_DAYS = 90;
const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;

export async function deleteExpiredRecords(database: Database, now: Date): Promise<void> {
  const cutoff = addDays(now, -RETENTION_DAYS);
  await database.deleteFrom('signInCodes').where('expiresAt', '<', now).execute();
  await database.deleteFrom('sessions').where('expiresAt', '<', now).execute();
  await database.deleteFrom('rateLimits').where('expire', '<', String(now.getTime())).execute();
  await database.deleteFrom('tombstones').where('deletedAt', '<', cutoff).execute();
  await database.deleteFrom('searchEvents').where('createdAt', '<', cutoff).execute();
}

/** Runs now and then hourly, on every server. Returns a function that stops it. */
export function scheduleCleanup({ database, getNow, logger }: ServerContext): () => Promise<void> {
  const runCleanup = (): Promise<void> =>
    deleteExpiredRecords(database, getNow()).catch((err: unknown) =>
      logger.warn({ err }, 'deleting expired records failed'),
    );
  let latestRun = runCleanup();
  const timer = setInterval(() => (latestRun = runCleanup()), CLEANUP_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return latestRun;
  };
}
