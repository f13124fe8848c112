import {
  deleteReadingTag,
  insertReadingTag,
  listReadingTags,
  listUsedTags,
} from '../../db/user/bloodPressureTagRepository';
import {
  attachTags,
  type BloodPressureReading,
  type ReadingTag,
} from '../../lib/bloodPressure/tags';
import type {DateRange} from '../../models/localDate';
import {baseApi} from '../baseApi';
import {createQueryFn} from '../createQueryFn';

export const bloodPressureApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getBloodPressureRange: build.query<DateRange | null, void>({
      queryFn: createQueryFn((_, {history}) => history.getBloodPressureRange()),
      providesTags: ['Health'],
    }),
    listUsedTags: build.query<string[], void>({
      queryFn: createQueryFn((_, {databases}) => listUsedTags(databases.user)),
      providesTags: ['BloodPressureTag'],
    }),
    /** Newest first. */
    listBloodPressureReadings: build.query<BloodPressureReading[], DateRange>({
      queryFn: createQueryFn(async (range, {history, databases}) =>
        attachTags(
          await history.listBloodPressureRecords(range),
          await listReadingTags(databases.user),
        ),
      ),
      providesTags: ['Health', 'BloodPressureTag'],
    }),
    addReadingTag: build.mutation<null, ReadingTag>({
      queryFn: createQueryFn(async (readingTag, {databases}) => {
        await insertReadingTag(databases.user, readingTag);
        return null;
      }),
      invalidatesTags: ['BloodPressureTag'],
    }),
    removeReadingTag: build.mutation<null, ReadingTag>({
      queryFn: createQueryFn(async (readingTag, {databases}) => {
        await deleteReadingTag(databases.user, readingTag);
        return null;
      }),
      invalidatesTags: ['BloodPressureTag'],
    }),
  }),
});

export const {
  useGetBloodPressureRangeQuery,
  useListUsedTagsQuery,
  useListBloodPressureReadingsQuery,
  useAddReadingTagMutation,
  useRemoveReadingTagMutation,
} = bloodPressureApi;
