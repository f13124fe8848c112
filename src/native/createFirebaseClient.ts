import {initializeApp} from 'firebase/app';
import {getFunctions} from 'firebase/functions';
import {ApiError} from '../api/apiError';
import {
  createFunctionsClient,
  type FunctionsClient,
} from '../api/functionsClient';
import type {Connectivity} from '../services/system';

/** Callables without authentication need only `projectId`. A build that lacks it keeps every offline feature. */
export function createFirebaseClient(
  projectId: string | undefined,
  connectivity: Connectivity,
): FunctionsClient {
  if (!projectId) {
    return {
      async invoke(name) {
        throw new ApiError(
          (await connectivity.isOnline()) ? 'unavailable' : 'offline',
          name,
        );
      },
    };
  }
  return createFunctionsClient(
    getFunctions(initializeApp({projectId})),
    connectivity,
  );
}
