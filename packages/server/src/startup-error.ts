import pg from 'pg';
import { CatalogError } from './catalog/built-in/catalog-files';
import { isDatabaseUnavailableError } from './database/connection';
import { SettingsError } from './settings';

/** SQLSTATE: invalid authorisation, unknown database, insufficient privilege. */
const ACCESS_SQLSTATE = /^(28|3D|42501)/;
/** Kysely gives this error no class or code. */
const UNKNOWN_MIGRATION_MESSAGE = /^corrupted migrations: previously executed/;

/** Prints a sentence for an error that the operator can correct, and exits. Rethrows any other. */
export function exitOnStartupError(error: unknown): never {
  const description = describeStartupError(error);
  if (!description) throw error;
  console.error(description);
  process.exit(1);
}

export function describeStartupError(error: unknown): string | undefined {
  if (error instanceof SettingsError || error instanceof CatalogError) return error.message;
  if (isDatabaseUnavailableError(error)) {
    return 'PostgreSQL is not reachable: start it, or set DATABASE_URL to the address of a running one.';
  }
  if (error instanceof pg.DatabaseError && ACCESS_SQLSTATE.test(error.code ?? '')) {
    return `PostgreSQL refused access (${error.message}): correct DATABASE_URL, or create the role as the README shows.`;
  }
  if (!(error instanceof Error)) return undefined;
  const { code, syscall, message } = error as NodeJS.ErrnoException;
  if (code === 'EADDRINUSE') {
    return `The port is taken (${message}): stop the other program, or set PORT.`;
  }
  if (syscall === 'listen') return `The server cannot listen (${message}): correct HOST or PORT.`;
  if (UNKNOWN_MIGRATION_MESSAGE.test(message)) {
    return 'The database belongs to a later release: run that release, or restore a backup.';
  }
  return undefined;
}
