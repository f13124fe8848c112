import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';
import type {ApiErrorCode} from '../api/apiError';

export interface QueryError {
  /** `local` is a failure on the phone, such as a storage error. */
  code: ApiErrorCode | 'local';
}

/** Each area adds its endpoints with `injectEndpoints` and `createQueryFn`. */
export const baseApi = createApi({
  baseQuery: fakeBaseQuery<QueryError>(),
  tagTypes: ['Health', 'Route', 'BloodPressureTag'],
  endpoints: () => ({}),
});
