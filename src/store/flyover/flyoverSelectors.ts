import {isFlyoverFree} from '../../lib/workouts/flyoverAccess';
import type {LocalDate} from '../../models/localDate';
import {selectToday} from '../clock/clockSlice';
import {selectFeatureAccess} from '../entitlement/entitlementSelectors';
import type {RootState} from '../storeTypes';

export function selectIsFlyoverUnlocked(
  state: RootState,
  workoutDate: LocalDate,
): boolean {
  return (
    selectFeatureAccess(state).olderFlyovers ||
    isFlyoverFree(workoutDate, selectToday(state))
  );
}
