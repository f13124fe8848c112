import type {DailyMetrics} from '../../models/dailyMetrics';
import type {LocalDate} from '../../models/localDate';
import type {WorkoutSummary} from '../../models/workout';
import type {LocalNotification} from '../../services/notifications';
import type {Formatter} from '../format/createFormatter';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../time/durations';
import {getDayStartMs} from '../time/localDate';
import {
  createBedtimeNotification,
  createRecommendationNotification,
} from './notificationMessages';

/** HRV up to an hour after waking still changes the recovery score. */
export const RECOMMENDATION_DELAY_MS = HOUR_MS;
/** A night that syncs later than this is no longer the morning's news. */
export const RECOMMENDATION_VALIDITY_MS = 8 * HOUR_MS;
export const BEDTIME_LEAD_MS = 30 * MINUTE_MS;
export const MAX_WORKOUT_AGE_MS = DAY_MS;

/** The one delivery of a daily notification for `date`. */
export interface Delivery {
  date: LocalDate;
  timeMs: number;
}

export interface PlannedDelivery extends Delivery {
  notification: LocalNotification;
}

export interface DeliveryContext {
  nowMs: number;
  utcOffsetMin: number;
  /** The last date whose notification has been delivered. */
  deliveredDate: LocalDate | null;
}

function isDelivered(
  date: LocalDate,
  {deliveredDate}: DeliveryContext,
): boolean {
  return deliveredDate !== null && date <= deliveredDate;
}

/** Null when nothing is to be sent. A `timeMs` of `nowMs` means at once. */
export function planRecommendation(
  metrics: DailyMetrics,
  context: DeliveryContext,
): PlannedDelivery | null {
  const {
    date,
    night,
    naps,
    sleepScore,
    recovery,
    trainingRecommendation,
    medianWakeMinuteOfDay,
  } = metrics;
  if (
    night === null ||
    sleepScore === null ||
    trainingRecommendation === null ||
    isDelivered(date, context)
  ) {
    return null;
  }
  const medianWakeMs =
    getDayStartMs(date, context.utcOffsetMin) +
    (medianWakeMinuteOfDay ?? 0) * MINUTE_MS;
  const lastSleepMs = Math.max(night.endMs, ...naps.map(nap => nap.endMs));
  const timeMs = Math.max(
    medianWakeMs,
    lastSleepMs + RECOMMENDATION_DELAY_MS,
    context.nowMs,
  );
  if (
    timeMs >
    Math.max(medianWakeMs, night.endMs) + RECOMMENDATION_VALIDITY_MS
  ) {
    return null;
  }
  return {
    date,
    timeMs,
    notification: createRecommendationNotification({
      trainingRecommendation,
      recovery,
      asleepMin: night.asleepMin,
    }),
  };
}

/** `recentMetrics` is oldest first and includes yesterday, whose bedtime can lie after midnight. */
export function planBedtime(
  recentMetrics: readonly DailyMetrics[],
  context: DeliveryContext,
  formatter: Formatter,
): PlannedDelivery | null {
  for (const {date, bedtimeMs, sleepNeed} of recentMetrics) {
    if (
      bedtimeMs === null ||
      sleepNeed === null ||
      isDelivered(date, context)
    ) {
      continue;
    }
    const timeMs = bedtimeMs - BEDTIME_LEAD_MS;
    if (timeMs > context.nowMs) {
      const content = {
        bedtimeMs,
        utcOffsetMin: context.utcOffsetMin,
        needMin: sleepNeed.needMin,
      };
      return {
        date,
        timeMs,
        notification: createBedtimeNotification(content, formatter),
      };
    }
  }
  return null;
}

/**
 * The newest added workout, if it is recent. One that starts before `announcedUntilMs` is older news,
 * or a second app's record of a workout that was already announced.
 */
export function findWorkoutToAnnounce(
  newestFirst: readonly WorkoutSummary[],
  addedWorkoutIds: readonly string[],
  announcedUntilMs: number,
  nowMs: number,
): WorkoutSummary | undefined {
  return newestFirst.find(
    ({id, startMs, endMs}) =>
      addedWorkoutIds.includes(id) &&
      startMs >= announcedUntilMs &&
      endMs >= nowMs - MAX_WORKOUT_AGE_MS,
  );
}
