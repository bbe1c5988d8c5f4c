import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

const STACK_FRAME = /(?<=^ +)at .+/gm;

/** Log errors as `logger.error({ err }, 'fixed text')`, so that they pass `serializeError`. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    { level, base: { pid: process.pid }, serializers: { err: serializeError } },
    destination,
  );
}

/** Omits the message: PostgreSQL and SMTP errors quote addresses and users' text in it. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, responseCode } = error as Error & { code?: string; responseCode?: number };
  return {
    type: error.constructor.name,
    code,
    smtpStatus: responseCode,
    stack: error.stack?.replace(error.message, '').match(STACK_FRAME),
  };
}
