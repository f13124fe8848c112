import {
  FunctionsError,
  httpsCallable,
  type Functions,
} from 'firebase/functions';
import {
  callableSchemas,
  type CallableName,
  type CallableRequest,
  type CallableResult,
} from '../../common/callables';
import type {Connectivity} from '../services/system';
import {ApiError, type ApiErrorCode} from './apiError';

export const REQUEST_TIMEOUT_MS = 10_000;

const API_ERROR_CODES: Partial<Record<string, ApiErrorCode>> = {
  'functions/deadline-exceeded': 'timeout',
  'functions/out-of-range': 'outOfRange',
  'functions/not-found': 'notFound',
  'functions/invalid-argument': 'invalidArgument',
};

/** The app's only access to the network. Failures reject with an `ApiError`. */
export interface FunctionsClient {
  invoke<Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
  ): Promise<CallableResult<Name>>;
}

export function createFunctionsClient(
  functions: Functions,
  connectivity: Connectivity,
): FunctionsClient {
  // An unreachable server surfaces as `functions/internal`, so only connectivity identifies `offline`.
  async function getErrorCode(error: unknown): Promise<ApiErrorCode> {
    if (!(await connectivity.isOnline())) {
      return 'offline';
    }
    return (
      (error instanceof FunctionsError && API_ERROR_CODES[error.code]) ||
      'unavailable'
    );
  }

  return {
    async invoke<Name extends CallableName>(
      name: Name,
      request: CallableRequest<Name>,
    ) {
      const schemas = callableSchemas[name];
      // Validated before sending, so that a field outside the schema never leaves the phone.
      const parsedRequest = schemas.request.safeParse(request);
      if (!parsedRequest.success) {
        throw new ApiError('invalidArgument', name);
      }
      if (!(await connectivity.isOnline())) {
        throw new ApiError('offline', name);
      }
      try {
        const callable = httpsCallable(functions, name, {
          timeout: REQUEST_TIMEOUT_MS,
        });
        const response = await callable(parsedRequest.data);
        return schemas.result.parse(response.data) as CallableResult<Name>;
      } catch (error) {
        throw new ApiError(await getErrorCode(error), name);
      }
    },
  };
}
