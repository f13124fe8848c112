import {createSelector} from '@reduxjs/toolkit';
import {getGuidanceDisplay} from '../../lib/guidance/getGuidanceDisplay';
import {createGuidancePath} from '../../lib/guidance/guidancePath';
import type {RootState} from '../storeTypes';
import type {GuidanceSession} from './guidanceSlice';

export const selectGuidanceSession = (
  state: RootState,
): GuidanceSession | null => state.guidance.session;

/** True while guidance needs location fixes. */
export function selectIsGuidanceRunning({guidance}: RootState): boolean {
  return guidance.session !== null && guidance.tracking.status !== 'arrived';
}

export const selectGuidancePath = createSelector(
  [selectGuidanceSession],
  session => session && createGuidancePath(session.route),
);

/** What to show on the phone and on the watch; null without a session. */
export const selectGuidanceDisplay = createSelector(
  [(state: RootState) => state.guidance, selectGuidancePath],
  ({session, tracking, lastFix}, path) =>
    session &&
    path &&
    getGuidanceDisplay(
      {
        path,
        routeDistanceM: session.route.distanceM,
        baselineSpeedMps: session.baselineSpeedMps,
      },
      tracking,
      lastFix && {lat: lastFix.lat, lon: lastFix.lon},
    ),
);
