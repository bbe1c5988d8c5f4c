import { once } from 'node:events';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import { createPool, QUERY_TIMEOUT_CONFIG } from '../database/connection';
import type { Logger } from '../logger';
import type { SocketServer } from './socket-server';

/** One connection listens and one publishes. A single publisher keeps events in order. */
const CONNECTION_COUNT = 2;
/** PostgreSQL's limit. The adapter's default is one byte more, and loses an event of that size. */
const MAX_NOTIFY_BYTES = 7999;

/**
 * The adapter (0.5) replaces a lost LISTEN connection but never releases it, so each PostgreSQL
 * restart would take a pool slot for good. This pool releases it, and calls `onListenerRestored`
 * at the first notification on its replacement. The adapter's heartbeat guarantees one.
 */
export function createAdapterPool(
  databaseUrl: string,
  logger: Logger,
  onListenerRestored: () => void,
): pg.Pool {
  const pool = createPool(databaseUrl, logger, { ...QUERY_TIMEOUT_CONFIG, max: CONNECTION_COUNT });
  let isListenerLost = false;
  const checkedOutClients = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => checkedOutClients.add(client));
  pool.on('release', (_error, client) => checkedOutClients.delete(client));
  pool.on('connect', (client) => {
    client.on('end', () => {
      if (!checkedOutClients.has(client)) return;
      client.release(true);
      isListenerLost = true;
    });
    client.once('notification', () => {
      if (isListenerLost) onListenerRestored();
      isListenerLost = false;
    });
  });
  return pool;
}

/**
 * Resolves once the adapter is listening. An adapter that is closed before then keeps its
 * connection, and `pool.end()` never returns.
 */
export async function attachAdapter(
  io: SocketServer,
  pool: pg.Pool,
  errorHandler: (error: unknown) => void,
): Promise<void> {
  // With one idle connection in the pool, the first to be acquired is the adapter's listener.
  (await pool.connect()).release();
  io.adapter(createAdapter(pool, { errorHandler, payloadThreshold: MAX_NOTIFY_BYTES }));
  const [listener] = await once(pool, 'acquire');
  await once(listener, 'drain');
}
