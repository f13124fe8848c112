import {isVerificationOverdue} from '../../lib/entitlement/cachedPurchase';
import {HOUR_MS, MINUTE_MS} from '../../lib/time/durations';
import {appActivated, appDataErased} from '../appLifecycle';
import {clockTicked} from '../clock/clockSlice';
import {selectIsOnline} from '../connectivity/connectivitySlice';
import type {StartListening} from '../listeners';
import type {RootState} from '../storeTypes';
import {selectPurchaseStatus} from './entitlementSelectors';
import {storedPurchases} from './entitlementSlice';
import {processPurchase, refreshEntitlement} from './purchaseThunks';

export const REFRESH_INTERVAL_MS = HOUR_MS;
export const RETRY_INTERVAL_MS = 2 * MINUTE_MS;

export function addEntitlementListeners(startListening: StartListening): void {
  let refreshedAtMs: number | null = null;

  function isRefreshDue(state: RootState): boolean {
    if (state.entitlement.some(isVerificationOverdue)) {
      return true;
    }
    const intervalMs =
      selectPurchaseStatus(state) === 'awaitingVerification'
        ? RETRY_INTERVAL_MS
        : REFRESH_INTERVAL_MS;
    return (
      refreshedAtMs !== null &&
      state.entitlement.length > 0 &&
      Math.abs(state.clock.nowMs - refreshedAtMs) >= intervalMs
    );
  }

  startListening({
    predicate: (action, state, previousState) =>
      appActivated.match(action) ||
      (selectIsOnline(state) && !selectIsOnline(previousState)) ||
      (clockTicked.match(action) && isRefreshDue(state)),
    async effect(_, {dispatch, getState}) {
      refreshedAtMs = getState().clock.nowMs;
      await dispatch(refreshEntitlement());
    },
  });

  startListening({
    actionCreator: appActivated,
    effect(_, {dispatch, extra, unsubscribe}) {
      // The first activation subscribes for the life of the process.
      unsubscribe();
      extra.services.billing.subscribe(purchase =>
        dispatch(processPurchase(purchase)),
      );
    },
  });

  // Erasing the app's data clears the storage, but must not take away what the user paid for.
  startListening({
    predicate: (action, state, previousState) =>
      state.entitlement !== previousState.entitlement ||
      (appDataErased.match(action) && state.entitlement.length > 0),
    effect: (_, {getState, extra}) =>
      storedPurchases.write(
        extra.services.keyValueStorage,
        getState().entitlement,
      ),
  });
}
