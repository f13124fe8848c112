import clamp from 'lodash/clamp';

/** The camera descends from an overview of the route, and returns to one. */
export const TRANSITION_DURATION_S = 3;
const ONE_KM_DURATION_S = 16;
/** Gives 30 s for 5 km and 100 s for 100 km. */
const DURATION_EXPONENT = 0.4;

/** The time for which the camera follows the track. */
export function getFollowDurationS(distanceM: number): number {
  return Math.round(
    ONE_KM_DURATION_S * (distanceM / 1000) ** DURATION_EXPONENT,
  );
}

export function getFlyoverDurationS(distanceM: number): number {
  return getFollowDurationS(distanceM) + 2 * TRANSITION_DURATION_S;
}

/** The share of the track that is drawn at `timeS`. */
export function getTrackRatio(timeS: number, distanceM: number): number {
  return clamp(
    (timeS - TRANSITION_DURATION_S) / getFollowDurationS(distanceM),
    0,
    1,
  );
}
