import type {HealthHistory} from '../../db/health/healthHistory';
import {
  createFormatter,
  type Formatter,
} from '../../lib/format/createFormatter';
import {createWorkoutNotification} from '../../lib/notifications/notificationMessages';
import {
  findWorkoutToAnnounce,
  planBedtime,
  planRecommendation,
  type DeliveryContext,
  type PlannedDelivery,
} from '../../lib/notifications/notificationRules';
import {getTrailingRange} from '../../lib/time/localDate';
import type {Services} from '../../services/services';
import {readClock} from '../clock/clockSlice';
import {getVisibleHistory} from '../health/getVisibleHistory';
import type {HealthSyncResult} from '../health/healthSyncSlice';
import type {AppThunk} from '../storeTypes';
import {
  EMPTY_DAILY_LOG,
  storedAnnouncedUntilMs,
  storedDailyLogs,
} from './notificationLog';

/** Brings the system's pending notification of `type` in line with what `planDelivery` returns. */
async function updateDailyNotification(
  type: keyof typeof storedDailyLogs,
  planDelivery: (context: DeliveryContext) => PlannedDelivery | null,
  {clock, keyValueStorage, notifications}: Services,
): Promise<void> {
  const log =
    (await storedDailyLogs[type].read(keyValueStorage)) ?? EMPTY_DAILY_LOG;
  const {nowMs, utcOffsetMin} = readClock(clock);
  const pending =
    log.scheduled && log.scheduled.timeMs > nowMs ? log.scheduled : null;
  const deliveredDate =
    log.scheduled && !pending ? log.scheduled.date : log.deliveredDate;
  const delivery = planDelivery({nowMs, utcOffsetMin, deliveredDate});

  if (pending) {
    await notifications.cancel(type);
  }
  if (delivery && delivery.timeMs > nowMs) {
    await notifications.schedule(delivery.notification, delivery.timeMs);
  } else if (delivery) {
    await notifications.display(delivery.notification);
  }
  await storedDailyLogs[type].write(keyValueStorage, {
    deliveredDate,
    scheduled: delivery && {date: delivery.date, timeMs: delivery.timeMs},
  });
}

async function announceWorkout(
  addedWorkoutIds: readonly string[],
  history: HealthHistory,
  formatter: Formatter,
  {clock, keyValueStorage, notifications}: Services,
): Promise<void> {
  const announcedUntilMs =
    (await storedAnnouncedUntilMs.read(keyValueStorage)) ?? 0;
  const workouts = await history.listWorkoutSummaries();
  const workout = findWorkoutToAnnounce(
    workouts,
    addedWorkoutIds,
    announcedUntilMs,
    clock.getNowMs(),
  );
  if (!workout) {
    return;
  }
  // The first workout of a sport holds every best without having beaten any.
  const hasEarlierWorkout = workouts.some(
    ({sport, startMs}) => sport === workout.sport && startMs < workout.startMs,
  );
  const personalBests = hasEarlierWorkout
    ? await history.listPersonalBests()
    : [];
  const categories = personalBests
    .filter(best => best.result?.workoutId === workout.id)
    .map(best => best.category);
  await notifications.display(
    createWorkoutNotification(workout, categories, formatter),
  );
  await storedAnnouncedUntilMs.write(keyValueStorage, workout.endMs);
}

function applyNotificationRules(
  syncResult: HealthSyncResult | undefined,
): AppThunk<Promise<void>> {
  return async (_, getState, dependencies) => {
    const {services} = dependencies;
    const {today} = readClock(services.clock);
    if (syncResult?.isFirstImport) {
      // The user is looking at today's recommendation; a later sync must not announce it either.
      await storedDailyLogs.trainingRecommendation.write(
        services.keyValueStorage,
        {deliveredDate: today, scheduled: null},
      );
      return;
    }

    const isPermitted =
      (await services.permissions.getStatus('notifications')) === 'granted';
    const history = getVisibleHistory(getState(), dependencies);
    const recentMetrics = await history.listDailyMetrics(
      getTrailingRange(today, 2),
    );
    const todayMetrics = recentMetrics.find(metrics => metrics.date === today);
    const {notifications: switches, unitSystem} = getState().settings;
    const formatter = createFormatter({
      unitSystem,
      uses24HourClock: services.deviceInfo.uses24HourClock,
    });

    await updateDailyNotification(
      'trainingRecommendation',
      context =>
        isPermitted && switches.trainingRecommendation && todayMetrics
          ? planRecommendation(todayMetrics, context)
          : null,
      services,
    );
    await updateDailyNotification(
      'bedtime',
      context =>
        isPermitted && switches.bedtime
          ? planBedtime(recentMetrics, context, formatter)
          : null,
      services,
    );
    if (isPermitted && switches.workout && syncResult?.addedWorkoutIds.length) {
      await announceWorkout(
        syncResult.addedWorkoutIds,
        history,
        formatter,
        services,
      );
    }
  };
}

const lastUpdateByServices = new WeakMap<Services, Promise<void>>();

/** Sends, schedules or cancels what is due. Updates run one at a time, so that two cannot both send. Never rejects. */
export function updateNotifications(
  syncResult?: HealthSyncResult,
): AppThunk<Promise<void>> {
  return (dispatch, _, {services}) => {
    const update = dispatch(waitForNotificationUpdates())
      .then(() => dispatch(applyNotificationRules(syncResult)))
      .catch(error =>
        services.crashReporter.record(error, 'updateNotifications'),
      );
    lastUpdateByServices.set(services, update);
    return update;
  };
}

/** Resolves when the updates that have been requested so far are done. */
export function waitForNotificationUpdates(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {services}) =>
    lastUpdateByServices.get(services);
}
