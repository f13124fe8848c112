import {uniformFloat64} from 'pure-rand/distribution/uniformFloat64';
import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';
import {
  METERS_PER_DEGREE,
  getCumulativeDistancesM,
  RADIANS_PER_DEGREE,
} from '../common/geometry/distance';
import {getPositionAtDistance} from '../common/geometry/positionAtDistance';
import type {Position} from '../common/schemas/position';
import type {GuidancePath} from '../src/lib/guidance/guidancePath';
import {
  INITIAL_GUIDANCE_STATE,
  type GuidanceAlert,
  type GuidanceState,
} from '../src/lib/guidance/guidanceState';
import {updateGuidance} from '../src/lib/guidance/updateGuidance';
import {SECOND_MS} from '../src/lib/time/durations';
import type {LocationFix} from '../src/services/location';

export function createFix(
  {lat, lon}: Position,
  timeMs: number,
  accuracyM = 5,
): LocationFix {
  return {lat, lon, timeMs, accuracyM, headingDeg: null, speedMps: null};
}

/** One fix a second along `positions`. */
export function simulateFixes(
  positions: Position[],
  speedMps = 3,
): LocationFix[] {
  const distancesM = getCumulativeDistancesM(positions);
  const fixCount = Math.ceil(distancesM[positions.length - 1] / speedMps) + 1;
  return Array.from({length: fixCount}, (_, index) =>
    createFix(
      getPositionAtDistance(positions, distancesM, index * speedMps),
      index * SECOND_MS,
    ),
  );
}

export interface GpsError {
  /** A constant offset in a random direction. */
  biasM: number;
  /** The standard deviation, on each axis, of independent Gaussian noise. */
  noiseM: number;
  seed: number;
}

export function addGpsError(
  fixes: LocationFix[],
  {biasM, noiseM, seed}: GpsError,
): LocationFix[] {
  const generator = xoroshiro128plus(seed);
  generator.jump();
  const drawAngleRad = (): number => 2 * Math.PI * uniformFloat64(generator);
  const biasAngleRad = drawAngleRad();
  return fixes.map(fix => {
    const radiusM =
      noiseM * Math.sqrt(-2 * Math.log(1 - uniformFloat64(generator)));
    const angleRad = drawAngleRad();
    const northM =
      biasM * Math.cos(biasAngleRad) + radiusM * Math.cos(angleRad);
    const eastM = biasM * Math.sin(biasAngleRad) + radiusM * Math.sin(angleRad);
    return {
      ...fix,
      lat: fix.lat + northM / METERS_PER_DEGREE,
      lon:
        fix.lon +
        eastM / METERS_PER_DEGREE / Math.cos(fix.lat * RADIANS_PER_DEGREE),
    };
  });
}

export interface Replay {
  /** The state after each fix. */
  states: GuidanceState[];
  finalState: GuidanceState;
  alerts: GuidanceAlert[];
  /** The alerts other than maneuvers. */
  statusAlertTypes: GuidanceAlert['type'][];
}

export function replayFixes(path: GuidancePath, fixes: LocationFix[]): Replay {
  let state = INITIAL_GUIDANCE_STATE;
  const alerts: GuidanceAlert[] = [];
  const states = fixes.map(fix => {
    const update = updateGuidance(path, state, fix);
    alerts.push(...update.alerts);
    state = update.state;
    return state;
  });
  return {
    states,
    finalState: state,
    alerts,
    statusAlertTypes: alerts
      .filter(alert => !('maneuver' in alert))
      .map(alert => alert.type),
  };
}
