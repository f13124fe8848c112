import type {LocalDate} from '../../models/localDate';
import {FREE_FLYOVER_DAY_COUNT} from '../entitlement/featureAccess';
import {addDays} from '../time/localDate';

/** True up to and including `FREE_FLYOVER_DAY_COUNT` days after the workout, so that none expires early. */
export function isFlyoverFree(
  workoutDate: LocalDate,
  today: LocalDate,
): boolean {
  return workoutDate >= addDays(today, -FREE_FLYOVER_DAY_COUNT);
}
