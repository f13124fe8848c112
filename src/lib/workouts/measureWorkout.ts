import {encodePolyline} from '../../../common/geometry/polyline';
import {simplifyPositions} from '../../../common/geometry/simplify';
import type {WorkoutRecord} from '../../models/healthRecords';
import type {WorkoutMeasurements} from '../../models/workout';
import {findBestEfforts} from './bestEfforts';
import {buildWorkoutTimeline} from './workoutTimeline';

const OVERVIEW_TOLERANCE_M = 6;

export function measureWorkout(record: WorkoutRecord): WorkoutMeasurements {
  const {distanceM, movingDurationS, track} = buildWorkoutTimeline(record);
  return {
    distanceM,
    movingDurationS,
    elevationGainM: track?.gainsM
      ? track.gainsM[track.gainsM.length - 1]
      : null,
    overviewPolyline:
      track &&
      encodePolyline(simplifyPositions(track.points, OVERVIEW_TOLERANCE_M)),
    bestEfforts: track ? findBestEfforts(track, record.sport) : [],
  };
}
