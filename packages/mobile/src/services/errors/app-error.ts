import type { ErrorCode } from '@anouta/core';

export const DEVICE_FAILURE_REASONS = [
  'offline',
  'timeout',
  'cancelled',
  'microphone_denied',
  'microphone_unavailable',
  'recording_interrupted',
  'unexpected',
] as const;

/** Each reason is a key of errors.json in both languages. */
export type FailureReason = ErrorCode | (typeof DEVICE_FAILURE_REASONS)[number];

export class AppError extends Error {
  readonly reason: FailureReason;

  constructor(reason: FailureReason, detail?: string) {
    super(detail ? `${reason}: ${detail}` : reason);
    this.name = 'AppError';
    this.reason = reason;
  }
}

export function getFailureReason(error: unknown): FailureReason {
  return error instanceof AppError ? error.reason : 'unexpected';
}

const TRANSIENT_REASONS: readonly FailureReason[] = [
  'offline',
  'timeout',
  'cancelled',
  'unexpected',
  'rate_limited',
  'internal_error',
  'server_busy',
  'service_unavailable',
];

/** Whether the same request may succeed when it is sent again. */
export function isTransientFailure(reason: FailureReason): boolean {
  return TRANSIENT_REASONS.includes(reason);
}
