import type {BaseQueryApi} from '@reduxjs/toolkit/query';
import {ApiError} from '../api/apiError';
import type {HealthHistory} from '../db/health/healthHistory';
import type {QueryError} from './baseApi';
import {getVisibleHistory} from './health/getVisibleHistory';
import type {RootState, StoreDependencies} from './storeTypes';

export interface QueryContext extends StoreDependencies {
  state: RootState;
  history: HealthHistory;
}

type QueryFn<Argument, Result> = (
  argument: Argument,
  api: BaseQueryApi,
) => Promise<{data: Result} | {error: QueryError}>;

/** Adapts an operation that throws to RTK Query's `queryFn`, and reports local failures. */
export function createQueryFn<Argument, Result>(
  operation: (argument: Argument, context: QueryContext) => Promise<Result>,
): QueryFn<Argument, Result> {
  return async (argument, api) => {
    const dependencies = api.extra as StoreDependencies;
    const state = api.getState() as RootState;
    try {
      const history = getVisibleHistory(state, dependencies);
      return {
        data: await operation(argument, {...dependencies, state, history}),
      };
    } catch (error) {
      if (error instanceof ApiError) {
        return {error: {code: error.code}};
      }
      dependencies.services.crashReporter.record(error, api.endpoint);
      return {error: {code: 'local'}};
    }
  };
}
