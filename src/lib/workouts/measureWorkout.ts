import chunk from 'lodash/chunk';
import {encodePolyline} from '../../../common/geometry/polyline';
import {simplifyPositions} from '../../../common/geometry/simplify';
import type {Position} from '../../../common/schemas/position';
import type {WorkoutRecord} from '../../models/healthRecords';
import type {WorkoutMeasurements} from '../../models/workout';
import {findBestEfforts} from './bestEfforts';
import {buildWorkoutTimeline} from './workoutTimeline';

const OVERVIEW_TOLERANCE_M = 6;
/** Douglas-Peucker takes quadratic time on a winding line, so it runs on chunks of this many points. */
const OVERVIEW_CHUNK_SIZE = 128;

function createOverviewPolyline(positions: readonly Position[]): string {
  return encodePolyline(
    chunk(positions, OVERVIEW_CHUNK_SIZE).flatMap(part =>
      simplifyPositions(part, OVERVIEW_TOLERANCE_M),
    ),
  );
}

export function measureWorkout(record: WorkoutRecord): WorkoutMeasurements {
  const {distanceM, movingDurationS, track} = buildWorkoutTimeline(record);
  return {
    distanceM,
    movingDurationS,
    elevationGainM: track?.gainsM
      ? track.gainsM[track.gainsM.length - 1]
      : null,
    overviewPolyline: track && createOverviewPolyline(track.points),
    bestEfforts: track ? findBestEfforts(track, record.sport) : [],
  };
}
