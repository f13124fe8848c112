import times from 'lodash/times';
import {getPositionAtDistance} from '../../../common/geometry/positionAtDistance';
import type {Position} from '../../../common/schemas/position';
import {interpolateSeries} from '../workouts/sortedSeries';
import type {TrackSeries} from '../workouts/workoutTimeline';

const MIN_SAMPLE_SPACING_M = 6;
/** The page projects every position in every frame. */
const MAX_POSITION_COUNT = 2000;
const MIN_PACE_WINDOW_M = 300;
const PACE_WINDOW_RATIO = 0.03;

export interface TrackReading {
  distanceM: number;
  speedMps: number;
  elevationM: number | null;
}

export function getTrackDistanceM({distancesM}: TrackSeries): number {
  return distancesM[distancesM.length - 1];
}

/** Positions at equal distances, from the start to the finish. */
export function resampleTrack(track: TrackSeries): Position[] {
  const distanceM = getTrackDistanceM(track);
  const count = Math.min(
    MAX_POSITION_COUNT,
    Math.ceil(distanceM / MIN_SAMPLE_SPACING_M) + 1,
  );
  return times(count, index =>
    getPositionAtDistance(
      track.points,
      track.distancesM,
      (distanceM * index) / (count - 1),
    ),
  );
}

/** The values at `ratio` of the track's distance. Speed is averaged, so that it can be read while it changes. */
export function getTrackReading(
  track: TrackSeries,
  ratio: number,
): TrackReading {
  const totalM = getTrackDistanceM(track);
  const distanceM = ratio * totalM;
  const windowM = Math.max(MIN_PACE_WINDOW_M, PACE_WINDOW_RATIO * totalM);
  const fromM = Math.max(0, distanceM - windowM / 2);
  const toM = Math.min(totalM, distanceM + windowM / 2);
  const getMovingTimeS = (atM: number): number =>
    interpolateSeries(track.distancesM, track.movingTimesS, atM);
  return {
    distanceM,
    speedMps: (toM - fromM) / (getMovingTimeS(toM) - getMovingTimeS(fromM)),
    elevationM:
      track.elevationsM &&
      interpolateSeries(track.distancesM, track.elevationsM, distanceM),
  };
}
