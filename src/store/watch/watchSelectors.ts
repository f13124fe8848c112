import {createSelector} from '@reduxjs/toolkit';
import {
  getValidEntitlement,
  OFFLINE_ENTITLEMENT_DAY_COUNT,
} from '../../lib/entitlement/cachedPurchase';
import type {Formatter} from '../../lib/format/createFormatter';
import {DAY_MS} from '../../lib/time/durations';
import {
  describeWatchGuidance,
  simplifyWatchRoute,
} from '../../lib/watch/describeWatchGuidance';
import {listTargetRanges} from '../../lib/watch/targetRanges';
import type {WatchContext, WatchGuidance} from '../../lib/watch/watchMessage';
import {selectFeatureAccess} from '../entitlement/entitlementSelectors';
import {
  selectGuidanceDisplay,
  selectGuidancePath,
  selectGuidanceSession,
} from '../guidance/guidanceSelectors';
import type {RootState} from '../storeTypes';
import type {TodayData} from '../widgets/loadToday';

/** When access lapses unless a purchase is verified again; null without access. */
export function selectWatchPremiumExpiryMs(state: RootState): number | null {
  if (!selectFeatureAccess(state).watchCustomization) {
    return null;
  }
  const verifiedTimesMs = state.entitlement
    .filter(getValidEntitlement)
    .flatMap(({verification}) =>
      verification ? verification.observedAtMs - verification.ageMs : [],
    );
  return Math.max(...verifiedTimesMs) + OFFLINE_ENTITLEMENT_DAY_COUNT * DAY_MS;
}

const selectWatchRoute = createSelector(
  [selectGuidanceSession, selectGuidancePath],
  (session, path) =>
    session &&
    path && {
      sessionId: String(session.startedAtMs),
      positions: simplifyWatchRoute(path.positions),
    },
);

export function selectWatchContext(
  state: RootState,
  formatter: Formatter,
  {metrics, snapshot}: TodayData,
): WatchContext {
  const {watch: settings} = state.settings;
  const {long, pool, speedSymbol} = formatter.units;
  const expiresAtMs = selectWatchPremiumExpiryMs(state);
  return {
    today: snapshot,
    zoneEdgesBpm: metrics?.zones?.edgesBpm ?? null,
    units: {long, pool, speedSymbol},
    premium:
      expiresAtMs === null
        ? null
        : {
            expiresAtMs,
            pages: settings.pages,
            targetRanges: listTargetRanges(formatter, settings, metrics),
          },
    route: selectWatchRoute(state),
  };
}

export function selectWatchGuidance(
  state: RootState,
  formatter: Formatter,
): WatchGuidance | null {
  const {session, lastFix} = state.guidance;
  const display = selectGuidanceDisplay(state);
  return (
    session &&
    display && {
      sessionId: String(session.startedAtMs),
      updatedAtMs: lastFix?.timeMs ?? session.startedAtMs,
      ...describeWatchGuidance(formatter, display),
    }
  );
}
