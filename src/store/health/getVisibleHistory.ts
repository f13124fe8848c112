import {createHealthHistory} from '../../db/health/createHealthHistory';
import type {HealthHistory} from '../../db/health/healthHistory';
import {selectFirstVisibleDate} from '../entitlement/entitlementSelectors';
import type {RootState, StoreDependencies} from '../storeTypes';

/** The health history that the user's tier may see. */
export function getVisibleHistory(
  state: RootState,
  {databases}: StoreDependencies,
): HealthHistory {
  return createHealthHistory(databases.health, selectFirstVisibleDate(state));
}
