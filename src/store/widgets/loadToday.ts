import type {UnknownAction} from '@reduxjs/toolkit';
import {getTrailingRange} from '../../lib/time/localDate';
import {createTodaySnapshot} from '../../lib/widgets/createTodaySnapshot';
import type {TodaySnapshot} from '../../lib/widgets/todaySnapshot';
import type {DailyMetrics} from '../../models/dailyMetrics';
import {appDataErased} from '../appLifecycle';
import {readClock} from '../clock/clockSlice';
import {selectFeatureAccess} from '../entitlement/entitlementSelectors';
import {getVisibleHistory} from '../health/getVisibleHistory';
import {healthSyncSucceeded} from '../health/healthSyncSlice';
import type {AppThunk, RootState} from '../storeTypes';

export interface TodayData {
  metrics: DailyMetrics | null;
  /** Null before onboarding is complete, and so after an erase. */
  snapshot: TodaySnapshot | null;
}

export function loadToday(): AppThunk<Promise<TodayData>> {
  return async (_, getState, dependencies) => {
    const state = getState();
    if (!state.settings.isOnboardingComplete) {
      return {metrics: null, snapshot: null};
    }
    const {today} = readClock(dependencies.services.clock);
    const rows = await getVisibleHistory(state, dependencies).listDailyMetrics(
      getTrailingRange(today, 1),
    );
    const metrics = rows[0] ?? null;
    const snapshot = createTodaySnapshot({
      date: today,
      metrics,
      isStoreReadable: state.healthSync.storeState === 'available',
      areScoresVisible: state.settings.areRingScoresVisible,
      hasPrescribedWorkoutAccess: selectFeatureAccess(state).prescribedWorkout,
    });
    return {metrics, snapshot};
  };
}

/** True when `action` may have changed the result of `loadToday`. */
export function isTodayAffected(
  action: UnknownAction,
  state: RootState,
  previousState: RootState,
): boolean {
  return (
    healthSyncSucceeded.match(action) ||
    appDataErased.match(action) ||
    state.settings.areRingScoresVisible !==
      previousState.settings.areRingScoresVisible ||
    selectFeatureAccess(state) !== selectFeatureAccess(previousState)
  );
}
