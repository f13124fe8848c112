export type GpxErrorCode = 'unreadable' | 'tooLarge';

export class GpxError extends Error {
  override name = 'GpxError';

  constructor(
    readonly code: GpxErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
