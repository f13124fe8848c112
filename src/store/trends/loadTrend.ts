import type {HealthHistory} from '../../db/health/healthHistory';
import {yieldToEventLoop} from '../../lib/async/yieldToEventLoop';
import {addDays} from '../../lib/time/localDate';
import {
  buildTrend,
  getTrendInputRange,
  type Trend,
} from '../../lib/trends/buildTrend';
import {
  TREND_METRICS,
  type TrendMetricKey,
} from '../../lib/trends/trendMetrics';
import {
  appendTrendSamples,
  type TrendSample,
} from '../../lib/trends/trendSamples';
import type {DateRange} from '../../models/localDate';

/** Few enough rows to parse within a frame; a month and its baseline window fit in one page. */
export const TREND_PAGE_DAY_COUNT = 120;

/** Reads the history one page at a time, so that a long range does not block input. */
export async function loadTrend(
  history: Pick<HealthHistory, 'listDailyMetrics'>,
  metricKey: TrendMetricKey,
  range: DateRange,
): Promise<Trend | null> {
  const samples: TrendSample[] = [];
  let {startDate} = getTrendInputRange(range);
  while (startDate <= range.endDate) {
    const pageEndDate = addDays(startDate, TREND_PAGE_DAY_COUNT - 1);
    const days = await history.listDailyMetrics({
      startDate,
      endDate: pageEndDate < range.endDate ? pageEndDate : range.endDate,
    });
    appendTrendSamples(samples, days, TREND_METRICS[metricKey]);
    await yieldToEventLoop();
    startDate = addDays(pageEndDate, 1);
  }
  return buildTrend(samples, metricKey, range);
}
