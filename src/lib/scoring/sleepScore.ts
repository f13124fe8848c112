import clamp from 'lodash/clamp';
import type {
  DailyMetrics,
  SleepNeed,
  SleepScoreFactors,
} from '../../models/dailyMetrics';
import type {DaySummary} from '../../models/daySummary';
import type {SleepPeriod} from '../../models/night';
import {getClockDistanceMin, getClockMedian} from '../sleep/clockTime';
import {DAY_MS, MINUTE_MS} from '../time/durations';
import {getMinuteOfDay} from '../time/localDate';
import {clampScore, getSortedMedian, getSum} from './baseline';
import {
  MAX_EFFICIENCY_DROP,
  MAX_SCORE,
  MIDPOINT_SHIFT_RANGE_MIN,
  MIN_BASELINE_DAY_COUNT,
  MIN_HARD_RECOVERY,
  MIN_SLEEP_NEED_NIGHT_COUNT,
  SLEEP_BALANCE_DAY_COUNT,
  SLEEP_SCORE_WEIGHTS,
} from './constants';
import {RollingWindow, SeriesWindows} from './rollingWindow';

export type SleepMetrics = Pick<
  DailyMetrics,
  | 'sleepNightCount'
  | 'sleepNeed'
  | 'sleepBalanceMin'
  | 'sleepScore'
  | 'sleepScoreFactors'
  | 'bedtimeMs'
  | 'medianWakeMinuteOfDay'
>;

/** The offset in force at an instant near the scored day; null where it is unknown. */
export type OffsetResolver = (timeMs: number) => number | null;

function getSleepScore({
  duration,
  continuity,
  timing,
}: SleepScoreFactors): number {
  const weights = SLEEP_SCORE_WEIGHTS;
  return clampScore(
    MAX_SCORE *
      duration *
      (weights.base +
        weights.continuity * continuity +
        weights.timing * timing),
  );
}

function getMidpointMinute({
  onsetMs,
  wakeMs,
  utcOffsetMin,
}: SleepPeriod): number {
  return getMinuteOfDay((onsetMs + wakeMs) / 2, utcOffsetMin);
}

function isWeekend(dayIndex: number): boolean {
  // Day 0 was a Thursday.
  return dayIndex % 7 === 2 || dayIndex % 7 === 3;
}

/** Turns a wall-clock time, given as if it were UTC, into an instant. */
function resolveLocalTime(
  localTimeMs: number,
  resolveOffset: OffsetResolver,
): number | null {
  const estimateMs =
    localTimeMs - (resolveOffset(localTimeMs) ?? 0) * MINUTE_MS;
  const utcOffsetMin = resolveOffset(estimateMs);
  return utcOffsetMin === null ? null : localTimeMs - utcOffsetMin * MINUTE_MS;
}

export class SleepScorer {
  private readonly durations = new SeriesWindows();
  private readonly highRecoveryDurations = new SeriesWindows();
  private readonly efficiencies = new SeriesWindows();
  private readonly midpoints = new SeriesWindows();
  private readonly weekdayWakeTimes = new SeriesWindows();
  private readonly weekendWakeTimes = new SeriesWindows();
  private readonly balanceDurations = new RollingWindow(
    SLEEP_BALANCE_DAY_COUNT,
  );

  addDay(dayIndex: number, day: DaySummary, recovery: number | null): void {
    for (const night of day.sourceNights) {
      const {source, asleepMin} = night;
      this.durations.addValue(source, dayIndex, asleepMin);
      this.efficiencies.addValue(source, dayIndex, night.efficiency);
      this.midpoints.addValue(source, dayIndex, getMidpointMinute(night));
      this.getWakeTimes(dayIndex).addValue(
        source,
        dayIndex,
        getMinuteOfDay(night.wakeMs, night.utcOffsetMin),
      );
      if (recovery !== null && recovery >= MIN_HARD_RECOVERY) {
        this.highRecoveryDurations.addValue(source, dayIndex, asleepMin);
      }
    }
    if (day.night) {
      this.balanceDurations.addValue(dayIndex, day.night.asleepMin);
    }
  }

  /** Follows `addDay` for the same day. */
  scoreDay(
    dayIndex: number,
    night: SleepPeriod | null,
    resolveOffset: OffsetResolver,
  ): SleepMetrics {
    const source = night?.source ?? this.durations.selectKey(dayIndex);
    const sleepNightCount = this.durations.countValues(source, dayIndex);
    if (source === null || sleepNightCount < MIN_BASELINE_DAY_COUNT) {
      return {
        sleepNightCount,
        sleepNeed: null,
        sleepBalanceMin: null,
        sleepScore: null,
        sleepScoreFactors: null,
        bedtimeMs: null,
        medianWakeMinuteOfDay: null,
      };
    }
    const sleepNeed = this.getSleepNeed(source, dayIndex);
    const medianEfficiency = getSortedMedian(
      this.efficiencies.listSortedValues(source, dayIndex),
    );
    const factors =
      night &&
      this.getFactors(dayIndex, night, sleepNeed.needMin, medianEfficiency);

    const wakeMinute = this.getMedianWakeMinute(source, dayIndex, dayIndex);
    const nextWakeMinute =
      isWeekend(dayIndex) === isWeekend(dayIndex + 1)
        ? wakeMinute
        : this.getMedianWakeMinute(source, dayIndex, dayIndex + 1);
    const nextWakeMs =
      nextWakeMinute === null
        ? null
        : resolveLocalTime(
            (dayIndex + 1) * DAY_MS + nextWakeMinute * MINUTE_MS,
            resolveOffset,
          );
    const inBedMin = Math.round(sleepNeed.needMin / medianEfficiency);

    return {
      sleepNightCount,
      sleepNeed,
      sleepBalanceMin: sleepNeed.isLearned
        ? this.getBalanceMin(dayIndex, sleepNeed.needMin)
        : null,
      sleepScore: factors && getSleepScore(factors),
      sleepScoreFactors: factors,
      bedtimeMs: nextWakeMs === null ? null : nextWakeMs - inBedMin * MINUTE_MS,
      medianWakeMinuteOfDay: wakeMinute,
    };
  }

  private getSleepNeed(source: string, dayIndex: number): SleepNeed {
    const isLearned =
      this.highRecoveryDurations.countValues(source, dayIndex) >=
      MIN_SLEEP_NEED_NIGHT_COUNT;
    const windows = isLearned ? this.highRecoveryDurations : this.durations;
    return {
      needMin: Math.round(
        getSortedMedian(windows.listSortedValues(source, dayIndex)),
      ),
      isLearned,
    };
  }

  private getBalanceMin(dayIndex: number, needMin: number): number | null {
    const durationsMin = this.balanceDurations.listValues(dayIndex);
    return durationsMin.length === 0
      ? null
      : getSum(durationsMin) - durationsMin.length * needMin;
  }

  private getFactors(
    dayIndex: number,
    night: SleepPeriod,
    needMin: number,
    medianEfficiency: number,
  ): SleepScoreFactors {
    const shiftMin = getClockDistanceMin(
      getMidpointMinute(night),
      getClockMedian(this.midpoints.listSortedValues(night.source, dayIndex)),
    );
    const {min, max} = MIDPOINT_SHIFT_RANGE_MIN;
    return {
      duration: Math.min(1, night.asleepMin / needMin),
      continuity: clamp(
        1 - (medianEfficiency - night.efficiency) / MAX_EFFICIENCY_DROP,
        0,
        1,
      ),
      timing: clamp((max - shiftMin) / (max - min), 0, 1),
    };
  }

  /** Over the days of the same kind, weekday or weekend, as `wakeDayIndex`. */
  private getMedianWakeMinute(
    source: string,
    dayIndex: number,
    wakeDayIndex: number,
  ): number | null {
    const minutes = this.getWakeTimes(wakeDayIndex).listSortedValues(
      source,
      dayIndex,
    );
    return minutes.length === 0 ? null : Math.round(getClockMedian(minutes));
  }

  private getWakeTimes(dayIndex: number): SeriesWindows {
    return isWeekend(dayIndex) ? this.weekendWakeTimes : this.weekdayWakeTimes;
  }
}
