import {error as logError} from 'firebase-functions/logger';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
} from 'firebase-functions/v2/https';
import {
  callableSchemas,
  type CallableName,
  type CallableRequest,
  type CallableResult,
} from '../../common/callables';
import {ServiceError} from './serviceError';

export type Callable = CallableFunction<unknown, Promise<unknown>>;

export type CallableHandler<Name extends CallableName> = (
  request: CallableRequest<Name>,
) => CallableResult<Name> | Promise<CallableResult<Name>>;

/** Validates the request and keeps error messages, which name values, out of logs and replies. */
export function defineCallable<Name extends CallableName>(
  name: Name,
  options: CallableOptions,
  handler: CallableHandler<Name>,
): Callable {
  return onCall<unknown, Promise<unknown>>(options, async ({data}) => {
    const request = callableSchemas[name].request.safeParse(data);
    if (!request.success) {
      throw new HttpsError(
        'invalid-argument',
        `Request does not match the ${name} schema`,
      );
    }
    try {
      return await handler(request.data as CallableRequest<Name>);
    } catch (error) {
      if (error instanceof ServiceError) {
        throw new HttpsError(
          error.code,
          `${name} failed with code ${error.code}`,
        );
      }
      logError(`${name} failed`, {
        errorClass: error instanceof Error ? error.name : typeof error,
      });
      throw new HttpsError('unavailable', `${name} failed`);
    }
  });
}
