import type { ErrorCode } from '@anouta/core';

/** A refusal that the client sees as `{code, message}`, with the code's HTTP status. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}
