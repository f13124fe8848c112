import type {Entitlement} from '../../../common/schemas/purchases';
import {
  getBestEntitlement,
  getValidEntitlement,
} from '../../lib/entitlement/cachedPurchase';
import {
  FEATURE_ACCESS_BY_TIER,
  getFirstVisibleDate,
  type FeatureAccess,
} from '../../lib/entitlement/featureAccess';
import type {LocalDate} from '../../models/localDate';
import type {RootState} from '../storeTypes';

export function selectEntitlement(state: RootState): Entitlement {
  return getBestEntitlement(state.entitlement);
}

export function selectFeatureAccess(state: RootState): FeatureAccess {
  return FEATURE_ACCESS_BY_TIER[selectEntitlement(state).tier];
}

export function selectFirstVisibleDate(state: RootState): LocalDate | null {
  return getFirstVisibleDate(selectFeatureAccess(state), state.clock.today);
}

/** `awaitingVerification`: on the free tier only for lack of a recent answer from the server. */
export type PurchaseStatus = 'granted' | 'awaitingVerification' | 'none';

export function selectPurchaseStatus(state: RootState): PurchaseStatus {
  if (selectEntitlement(state).tier === 'premium') {
    return 'granted';
  }
  return state.entitlement.length > 0 ? 'awaitingVerification' : 'none';
}

/** Also true beside a lifetime purchase, which does not cancel a subscription. */
export function selectHasRenewingSubscription(state: RootState): boolean {
  return state.entitlement.some(
    purchase => (getValidEntitlement(purchase)?.renewal ?? 'none') !== 'none',
  );
}
