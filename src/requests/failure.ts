export type FailureReason =
  /** The text has more than `MAX_REQUEST_LENGTH` characters. */
  | 'tooLong'
  /** The text has more mentions than the model has labels, or expands past `MAX_OPERATION_COUNT`. */
  | 'tooManyChanges'
  | 'loadFailed'
  | 'timeout'
  /** The caller aborted, or the session was released. */
  | 'cancelled'
  /** The completion failed, or its output is not a plan. */
  | 'invalidOutput';

export class RequestError extends Error {
  constructor(
    readonly reason: FailureReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'RequestError';
  }
}
