import clamp from 'lodash/clamp';
import range from 'lodash/range';
import times from 'lodash/times';
import {wrapAngleDeg} from '../../common/geometry/bearing';
import {RADIANS_PER_DEGREE} from '../../common/geometry/distance';
import {
  getFlyoverDurationS,
  getFollowDurationS,
  getTrackRatio,
  TRANSITION_DURATION_S,
} from '../../src/lib/flyover/timeline';
import {smoothSeries, smoothUpperEnvelope, smoothVectors} from './filters';
import {
  getSeparation,
  getVectorAt,
  mixNumbers,
  mixVectors,
  smoothStep,
  type GroundSampler,
  type Vector,
} from './space';

export const KEYFRAMES_PER_SECOND = 20;
export const VERTICAL_FIELD_OF_VIEW_DEG = 58;
export const MAX_TURN_RATE_DEG_PER_S = 28;
export const MIN_CLEARANCE_M = 80;
/** From straight down. At this pitch the top of the view shows the sky. */
const FOLLOW_PITCH_DEG = 71;
const OVERVIEW_PITCH_DEG = 50;
const OVERVIEW_MARGIN = 1.05;
/** The camera trails by the distance that it covers in this time. */
const TRAILING_TIME_S = 5;
const MIN_RANGE_M = 700;
const TARGET_SMOOTHING_S = 0.9;
const BEARING_SMOOTHING_S = 2.5;
const LIFT_SMOOTHING_S = 2;
/** Shares of the way from the runner to the camera at which the line of sight is checked. */
const SIGHT_LINE_RATIOS = range(0.2, 1, 0.05);

export interface CameraInput {
  /** At equal distances along the track. */
  route: Vector[];
  distanceM: number;
  metersPerUnit: number;
  /** The view's width over its height. */
  aspectRatio: number;
  sampleGround: GroundSampler;
}

/** Keyframes at `KEYFRAMES_PER_SECOND`, over the whole flyover. */
export interface CameraPath {
  eyes: Vector[];
  targets: Vector[];
}

/** Turns towards the direction of travel no faster than the limit, so that hairpins and laps do not spin the view. */
function getBearingsDeg(runners: Vector[]): number[] {
  const course = smoothVectors(
    runners,
    BEARING_SMOOTHING_S * KEYFRAMES_PER_SECOND,
  );
  const headingsDeg = course.map((_, index) => {
    const [from, to] = [
      course[Math.max(0, index - 1)],
      course[Math.min(course.length - 1, index + 1)],
    ];
    return Math.atan2(to.x - from.x, from.y - to.y) / RADIANS_PER_DEGREE;
  });
  const maxStepDeg = MAX_TURN_RATE_DEG_PER_S / KEYFRAMES_PER_SECOND;
  const startIndex = TRANSITION_DURATION_S * KEYFRAMES_PER_SECOND;
  let bearingDeg = headingsDeg[startIndex];
  const bearingsDeg = headingsDeg.map((headingDeg, index) => {
    const isMoving =
      index > startIndex && index < headingsDeg.length - startIndex;
    bearingDeg += isMoving
      ? clamp(wrapAngleDeg(headingDeg - bearingDeg), -maxStepDeg, maxStepDeg)
      : 0;
    return bearingDeg;
  });
  return smoothSeries(bearingsDeg, BEARING_SMOOTHING_S * KEYFRAMES_PER_SECOND);
}

function getOverview({route, aspectRatio}: CameraInput): {
  center: Vector;
  range: number;
} {
  const [x, y, z] = (['x', 'y', 'z'] as const).map(axis => {
    const values = route.map(vector => vector[axis]);
    return (Math.min(...values) + Math.max(...values)) / 2;
  });
  const center = {x, y, z};
  const radius = Math.max(
    ...route.map(vector => getSeparation(center, vector)),
  );
  const halfAngle = Math.atan(
    Math.min(1, aspectRatio) *
      Math.tan((VERTICAL_FIELD_OF_VIEW_DEG / 2) * RADIANS_PER_DEGREE),
  );
  return {center, range: (OVERVIEW_MARGIN * radius) / Math.sin(halfAngle)};
}

function positionEye(
  target: Vector,
  eyeRange: number,
  bearingDeg: number,
  pitchDeg: number,
): Vector {
  const groundRange = eyeRange * Math.sin(pitchDeg * RADIANS_PER_DEGREE);
  return {
    x: target.x - groundRange * Math.sin(bearingDeg * RADIANS_PER_DEGREE),
    y: target.y + groundRange * Math.cos(bearingDeg * RADIANS_PER_DEGREE),
    z: target.z + eyeRange * Math.cos(pitchDeg * RADIANS_PER_DEGREE),
  };
}

/** How far `eye` must rise to clear the ground, and to see `runner` over any ridge between them. */
function getRequiredLift(
  eye: Vector,
  runner: Vector,
  {sampleGround, metersPerUnit}: CameraInput,
): number {
  const lifts = [...SIGHT_LINE_RATIOS, 1].map(ratio => {
    const {x, y, z} = mixVectors(runner, eye, ratio);
    return (sampleGround(x, y) - z) / ratio + MIN_CLEARANCE_M / metersPerUnit;
  });
  return Math.max(0, ...lifts);
}

/** Plans the whole flight in advance, so that the camera can anticipate hills and any moment can be sought. */
export function planCameraPath(input: CameraInput): CameraPath {
  const {route, distanceM, metersPerUnit} = input;
  const durationS = getFlyoverDurationS(distanceM);
  const timesS = times(
    durationS * KEYFRAMES_PER_SECOND + 1,
    index => index / KEYFRAMES_PER_SECOND,
  );
  const runners = timesS.map(timeS =>
    getVectorAt(route, getTrackRatio(timeS, distanceM)),
  );
  const bearingsDeg = getBearingsDeg(runners);
  const followRange =
    Math.max(
      MIN_RANGE_M,
      (TRAILING_TIME_S * distanceM) / getFollowDurationS(distanceM),
    ) / metersPerUnit;
  const overview = getOverview(input);
  const overviewWeights = timesS.map(
    timeS =>
      1 -
      smoothStep(Math.min(timeS, durationS - timeS) / TRANSITION_DURATION_S),
  );

  const targets = smoothVectors(
    runners,
    TARGET_SMOOTHING_S * KEYFRAMES_PER_SECOND,
  ).map((target, index) =>
    // Squared, so that the runner is centred before the view has narrowed.
    mixVectors(target, overview.center, overviewWeights[index] ** 2),
  );
  const eyes = overviewWeights.map((weight, index) => {
    const eyeRange =
      followRange * Math.max(1, overview.range / followRange) ** weight;
    return positionEye(
      targets[index],
      eyeRange,
      bearingsDeg[index],
      mixNumbers(FOLLOW_PITCH_DEG, OVERVIEW_PITCH_DEG, weight),
    );
  });
  const lifts = smoothUpperEnvelope(
    eyes.map((eye, index) => getRequiredLift(eye, runners[index], input)),
    LIFT_SMOOTHING_S * KEYFRAMES_PER_SECOND,
  );
  return {
    targets,
    eyes: eyes.map((eye, index) => ({...eye, z: eye.z + lifts[index]})),
  };
}
