import type {Entitlement} from '../../../common/schemas/purchases';
import {
  FEATURE_ACCESS_BY_TIER,
  getFirstVisibleDate,
  type FeatureAccess,
} from '../../lib/entitlement/featureAccess';
import type {LocalDate} from '../../models/localDate';
import type {RootState} from '../storeTypes';

export function selectEntitlement(state: RootState): Entitlement {
  return state.entitlement;
}

export function selectFeatureAccess(state: RootState): FeatureAccess {
  return FEATURE_ACCESS_BY_TIER[selectEntitlement(state).tier];
}

export function selectFirstVisibleDate(state: RootState): LocalDate | null {
  return getFirstVisibleDate(selectFeatureAccess(state), state.clock.today);
}
