import { AppError } from './app-error';

/** Logs the failure of background work that has no screen to show it. */
export function logError(error: unknown): void {
  // An AppError is an expected condition, such as being offline.
  if (error instanceof AppError) console.info(error.message);
  else console.error(error);
}
