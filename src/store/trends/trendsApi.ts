import type {Trend} from '../../lib/trends/buildTrend';
import type {TrendMetricKey} from '../../lib/trends/trendMetrics';
import type {DateRange} from '../../models/localDate';
import {baseApi} from '../baseApi';
import {createQueryFn} from '../createQueryFn';
import {loadTrend} from './loadTrend';

const trendsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getTrend: build.query<
      Trend | null,
      {metricKey: TrendMetricKey; range: DateRange}
    >({
      queryFn: createQueryFn(({metricKey, range}, {history}) =>
        loadTrend(history, metricKey, range),
      ),
      providesTags: ['Health'],
    }),
  }),
});

export const {useGetTrendQuery} = trendsApi;
