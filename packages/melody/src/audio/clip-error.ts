export type ClipErrorReason = 'empty' | 'not_audio' | 'truncated' | 'too_short' | 'too_long';

/** A clip that cannot be analysed because of its content, as opposed to an internal failure. */
export class ClipError extends Error {
  override readonly name = 'ClipError';

  constructor(
    readonly reason: ClipErrorReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
