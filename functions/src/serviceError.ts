export type ServiceErrorCode =
  'invalid-argument' | 'out-of-range' | 'not-found' | 'unavailable';

/** A failure that the caller is told about. Only its code is logged or sent. */
export class ServiceError extends Error {
  override name = 'ServiceError';

  constructor(
    readonly code: ServiceErrorCode,
    message: string,
  ) {
    super(message);
  }
}
