import type {BaselineComparison} from '../../models/baseline';
import type {DailyMetrics, RecoveryStatus} from '../../models/dailyMetrics';
import type {DaySummary, SeriesValue} from '../../models/daySummary';
import {
  convertZToScore,
  createBaseline,
  getSum,
  getZScore,
  type DeviationFloor,
} from './baseline';
import {
  DEVIATION_FLOORS,
  MIN_BASELINE_DAY_COUNT,
  NO_HRV_NIGHT_COUNT,
} from './constants';
import {RollingWindow, SeriesWindows} from './rollingWindow';

export type RecoveryMetrics = Pick<
  DailyMetrics,
  | 'hrv'
  | 'restingHeartRate'
  | 'recovery'
  | 'recoveryStatus'
  | 'recoveryNightCount'
  | 'isSourceChanged'
>;

interface SelectedSeries<Method extends string> {
  /** Null when the series has no value on the day. */
  comparison: (BaselineComparison & SeriesValue<Method>) | null;
  sampleCount: number;
}

export function getRecovery(
  hrv: BaselineComparison,
  restingHeartRate: BaselineComparison,
): number {
  return convertZToScore(getZScore(hrv) - getZScore(restingHeartRate));
}

function getSeriesKey({source, method}: Omit<SeriesValue, 'value'>): string {
  return `${method}:${source}`;
}

function selectSeries<Method extends string>(
  windows: SeriesWindows,
  dayIndex: number,
  dayValues: readonly SeriesValue<Method>[],
  floor: DeviationFloor,
): SelectedSeries<Method> {
  const key = windows.selectKey(dayIndex);
  const dayValue = dayValues.find(value => getSeriesKey(value) === key);
  if (key === null || !dayValue) {
    return {comparison: null, sampleCount: windows.countValues(key, dayIndex)};
  }
  const baseline = createBaseline(
    windows.listValues(key, dayIndex),
    MIN_BASELINE_DAY_COUNT,
    floor,
  );
  return {
    comparison: {
      source: dayValue.source,
      method: dayValue.method,
      value: dayValue.value,
      baseline,
    },
    sampleCount: baseline.sampleCount,
  };
}

export class RecoveryScorer {
  private readonly hrvWindows = new SeriesWindows();
  private readonly nightHeartRateWindows = new SeriesWindows();
  private readonly storeHeartRateWindows = new SeriesWindows();
  /** For each night, the number of series that have HRV. */
  private readonly hrvSeriesCounts = new RollingWindow();

  addDay(dayIndex: number, day: DaySummary): void {
    const addValues = (
      windows: SeriesWindows,
      values: readonly SeriesValue[],
    ): void =>
      values.forEach(value =>
        windows.addValue(getSeriesKey(value), dayIndex, value.value),
      );
    addValues(this.hrvWindows, day.hrvValues);
    addValues(this.nightHeartRateWindows, day.nightHeartRates);
    addValues(this.storeHeartRateWindows, day.storeRestingHeartRates);
    if (day.night) {
      this.hrvSeriesCounts.addValue(dayIndex, day.hrvValues.length);
    }
  }

  /** Follows `addDay` for the same day. */
  scoreDay(dayIndex: number, day: DaySummary | undefined): RecoveryMetrics {
    const hrv = selectSeries(
      this.hrvWindows,
      dayIndex,
      day?.hrvValues ?? [],
      DEVIATION_FLOORS.hrv,
    );
    const resting = this.selectRestingSeries(dayIndex, day);
    const nightCount = Math.min(hrv.sampleCount, resting.sampleCount);
    const isReady = nightCount >= MIN_BASELINE_DAY_COUNT;
    const recovery =
      isReady && hrv.comparison && resting.comparison
        ? getRecovery(hrv.comparison, resting.comparison)
        : null;
    const recoveryStatus =
      recovery === null
        ? this.explainMissingRecovery(dayIndex, isReady)
        : 'ready';
    return {
      hrv: hrv.comparison,
      restingHeartRate: resting.comparison,
      recovery,
      recoveryStatus,
      recoveryNightCount: nightCount,
      isSourceChanged:
        recoveryStatus === 'learning' && this.hasReadySeries(dayIndex),
    };
  }

  private selectRestingSeries(
    dayIndex: number,
    day: DaySummary | undefined,
  ): SelectedSeries<'nightMean' | 'store'> {
    const night = selectSeries(
      this.nightHeartRateWindows,
      dayIndex,
      day?.nightHeartRates ?? [],
      DEVIATION_FLOORS.heartRate,
    );
    if (night.comparison?.baseline.status === 'ready') {
      return night;
    }
    const store = selectSeries(
      this.storeHeartRateWindows,
      dayIndex,
      day?.storeRestingHeartRates ?? [],
      DEVIATION_FLOORS.heartRate,
    );
    if (store.comparison) {
      return store;
    }
    // The device has a ready baseline in the store, whose value for the day is yet to come.
    const isStoreValuePending =
      night.comparison !== null &&
      this.storeHeartRateWindows.countValues(
        getSeriesKey({source: night.comparison.source, method: 'store'}),
        dayIndex,
      ) >= MIN_BASELINE_DAY_COUNT;
    if (isStoreValuePending) {
      return store;
    }
    // A learning night value yields no score; it only shows the learning count.
    return night.comparison || night.sampleCount > store.sampleCount
      ? night
      : store;
  }

  private explainMissingRecovery(
    dayIndex: number,
    isReady: boolean,
  ): RecoveryStatus {
    const recentCounts = this.hrvSeriesCounts
      .listValues(dayIndex)
      .slice(-NO_HRV_NIGHT_COUNT);
    if (recentCounts.length === 0) {
      return 'noSleepTracker';
    }
    if (getSum(recentCounts) === 0) {
      return 'noHrv';
    }
    return isReady ? 'noDataLastNight' : 'learning';
  }

  private hasReadySeries(dayIndex: number): boolean {
    const restingCount = Math.max(
      this.nightHeartRateWindows.getMaxCount(dayIndex),
      this.storeHeartRateWindows.getMaxCount(dayIndex),
    );
    return (
      Math.min(this.hrvWindows.getMaxCount(dayIndex), restingCount) >=
      MIN_BASELINE_DAY_COUNT
    );
  }
}
