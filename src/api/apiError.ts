export type ApiErrorCode =
  | 'offline'
  | 'timeout'
  /** The map data does not cover the position. */
  | 'outOfRange'
  /** No loop or path exists for the request. */
  | 'notFound'
  | 'invalidArgument'
  /** The server refused, failed or sent a malformed result; a retry may succeed. */
  | 'unavailable';

export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    callableName: string,
  ) {
    super(`Callable ${callableName} failed with code ${code}`);
  }
}
