import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from '../logger';
import type { Tables } from './tables';

/** A connection pool or a transaction. Identifiers are camelCase here and snake_case in SQL. */
export type Database = Kysely<Tables>;

/** For pools that serve requests: a stalled database gives 503 before the app's own timeout. */
export const QUERY_TIMEOUT_CONFIG = {
  statement_timeout: 9000,
  query_timeout: 10_000,
  // Only in pipeline mode does node-postgres close the connection of a query that has timed out.
  // Otherwise the connection returns to the pool blocked, and possibly inside a transaction.
  pipeline: true,
  // Releases the family locks of a server that has frozen or lost its network.
  idle_in_transaction_session_timeout: 30_000,
} satisfies pg.PoolConfig;

const CONNECTION_TIMEOUT_MS = 5000;
/** Detects a dead idle connection. The operating system's default is two hours. */
const KEEP_ALIVE_DELAY_MS = 10_000;
const NETWORK_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'ENOTFOUND',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'EAI_AGAIN',
];
/**
 * SQLSTATE: connection exception, read-only standby, idle transaction timeout, deadlock,
 * insufficient resources, and operator intervention, which includes the statement timeout.
 */
const UNAVAILABLE_SQLSTATE = /^(08|25006|25P03|40P01|53|57)/;
/** node-postgres gives these errors no code. */
const LOST_CONNECTION_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error|Query read timeout)/;

export function createPool(
  databaseUrl: string,
  logger: Logger,
  config: pg.PoolConfig = {},
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    ...config,
  });
  // An 'error' event without a listener ends the process. The pool emits it for idle clients,
  // and a checked-out client emits its own.
  const logLostConnection = (err: Error): void => logger.warn({ err }, 'database connection lost');
  pool.on('error', logLostConnection);
  pool.on('connect', (client) => client.on('error', logLostConnection));
  return pool;
}

/** `database.destroy()` ends the pool. */
export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

export function isDatabaseUnavailableError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = String((error as NodeJS.ErrnoException).code);
  return (
    NETWORK_ERROR_CODES.includes(code) ||
    UNAVAILABLE_SQLSTATE.test(code) ||
    LOST_CONNECTION_MESSAGE.test(error.message)
  );
}

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '23505';
}

export function isForeignKeyViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '23503';
}
