import type {PointOfInterest} from '../../../../common/schemas/pois';
import type {RouteSport} from '../../../../common/schemas/routing';
import type {LoopSize} from '../../../lib/loops/loopSize';

/** What the planner opens with. */
export interface LoopRequest {
  /** Omitted for the user's usual sport. */
  sport?: RouteSport;
  /** Omitted for the user's usual distance. */
  durationMin?: number;
  includeLandmarks?: boolean;
  startPoi?: PointOfInterest;
}

export interface LoopOptions {
  sport: RouteSport;
  /** Null for the user's usual distance. */
  size: LoopSize | null;
  includeLandmarks: boolean;
  includeViewpoint: boolean;
  /** Null to start at the user's position. */
  startPoi: PointOfInterest | null;
}

export function createLoopOptions(
  {sport, durationMin, includeLandmarks = false, startPoi}: LoopRequest,
  usualSport: RouteSport,
): LoopOptions {
  return {
    sport: sport ?? usualSport,
    size:
      durationMin === undefined
        ? null
        : {dimension: 'duration', value: durationMin},
    includeLandmarks,
    includeViewpoint: false,
    startPoi: startPoi ?? null,
  };
}
