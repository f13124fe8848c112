import type {RouteSport} from '../../../common/schemas/routing';
import type {HistoryExtent} from '../../db/health/healthHistory';
import type {SportBaseline} from '../../lib/loops/sportBaseline';
import type {DailyMetrics, DayDetail} from '../../models/dailyMetrics';
import type {DateRange, LocalDate} from '../../models/localDate';
import type {
  PersonalBest,
  WorkoutDetail,
  WorkoutSummary,
} from '../../models/workout';
import {baseApi} from '../baseApi';
import {createQueryFn} from '../createQueryFn';

export const healthApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getHistoryExtent: build.query<HistoryExtent, void>({
      queryFn: createQueryFn((_, {history}) => history.getExtent()),
      providesTags: ['Health'],
    }),
    listDailyMetrics: build.query<DailyMetrics[], DateRange>({
      queryFn: createQueryFn((range, {history}) =>
        history.listDailyMetrics(range),
      ),
      providesTags: ['Health'],
    }),
    getDayDetail: build.query<DayDetail | null, LocalDate>({
      queryFn: createQueryFn((date, {history}) => history.getDayDetail(date)),
      providesTags: ['Health'],
    }),
    listWorkoutSummaries: build.query<WorkoutSummary[], DateRange | undefined>({
      queryFn: createQueryFn((range, {history}) =>
        history.listWorkoutSummaries(range),
      ),
      providesTags: ['Health'],
    }),
    getWorkoutDetail: build.query<WorkoutDetail | null, string>({
      queryFn: createQueryFn((workoutId, {history}) =>
        history.getWorkoutDetail(workoutId),
      ),
      providesTags: ['Health'],
    }),
    listPersonalBests: build.query<PersonalBest[], void>({
      queryFn: createQueryFn((_, {history}) => history.listPersonalBests()),
      providesTags: ['Health'],
    }),
    getSportBaselines: build.query<
      Record<RouteSport, SportBaseline>,
      LocalDate
    >({
      queryFn: createQueryFn((today, {history}) =>
        history.getSportBaselines(today),
      ),
      providesTags: ['Health'],
    }),
    listSleepSources: build.query<string[], void>({
      queryFn: createQueryFn((_, {history}) => history.listSleepSources()),
      providesTags: ['Health'],
    }),
  }),
});

export const {
  useGetHistoryExtentQuery,
  useListDailyMetricsQuery,
  useGetDayDetailQuery,
  useListWorkoutSummariesQuery,
  useGetWorkoutDetailQuery,
  useListPersonalBestsQuery,
  useGetSportBaselinesQuery,
  useListSleepSourcesQuery,
} = healthApi;
