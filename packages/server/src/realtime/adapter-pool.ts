import { once } from 'node:events';
import type pg from 'pg';
import { createPool } from '../database/connection';
import type { Logger } from '../logger';

/** One connection listens and one publishes. A single publisher keeps events in order. */
const CONNECTION_COUNT = 2;

/**
 * The adapter (0.5) replaces a lost LISTEN connection but never releases it, so each PostgreSQL
 * restart would take a pool slot for good. This pool releases it, and calls `onListenerLost`.
 */
export function createAdapterPool(
  databaseUrl: string,
  logger: Logger,
  onListenerLost: () => void,
): pg.Pool {
  const pool = createPool(databaseUrl, logger, CONNECTION_COUNT);
  const checkedOutClients = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => checkedOutClients.add(client));
  pool.on('release', (_error, client) => checkedOutClients.delete(client));
  pool.on('connect', (client) => {
    client.on('end', () => {
      if (!checkedOutClients.has(client)) return;
      client.release(true);
      onListenerLost();
    });
  });
  return pool;
}

/** Resolves when the adapter's first connection has run LISTEN. Closing it earlier would hang. */
export async function waitUntilListening(pool: pg.Pool): Promise<void> {
  const [client] = await once(pool, 'connect');
  await once(client, 'drain');
}
