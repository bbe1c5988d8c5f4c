import pg from 'pg';
import { isDatabaseUnavailableError } from './database/connection';
import { SettingsError } from './settings';

/** SQLSTATE: invalid authorisation, unknown database, insufficient privilege. */
const ACCESS_SQLSTATE = /^(28|3D|42501)/;

/** Prints a sentence for an error that the operator can correct, and exits. Rethrows any other. */
export function exitOnStartupError(error: unknown): never {
  const description = describeStartupError(error);
  if (!description) throw error;
  console.error(description);
  process.exit(1);
}

export function describeStartupError(error: unknown): string | undefined {
  if (error instanceof SettingsError) return error.message;
  if (isDatabaseUnavailableError(error)) {
    return 'PostgreSQL is not reachable: start it, or set DATABASE_URL to the address of a running one.';
  }
  if (error instanceof pg.DatabaseError && ACCESS_SQLSTATE.test(error.code ?? '')) {
    return `PostgreSQL refused access (${error.message}): correct DATABASE_URL, or create the role as the README shows.`;
  }
  if (error instanceof Error && (error as NodeJS.ErrnoException).code === 'EADDRINUSE') {
    return `The port is taken (${error.message}): stop the other program, or set PORT.`;
  }
  return undefined;
}
