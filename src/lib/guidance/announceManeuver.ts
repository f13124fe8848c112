import sortedIndexBy from 'lodash/sortedIndexBy';
import type {Maneuver, RouteSport} from '../../../common/schemas/routing';
import type {GuidancePath} from './guidancePath';
import type {GuidanceAlert, GuidanceState} from './guidanceState';

/** The distances before a maneuver at which it is announced. */
export const ANNOUNCEMENT_DISTANCES_M: Record<
  RouteSport,
  {ahead: number; imminent: number}
> = {
  walk: {ahead: 60, imminent: 15},
  run: {ahead: 100, imminent: 25},
  ride: {ahead: 200, imminent: 50},
};
/** A maneuver stays current this far past its corner, so that GPS noise does not replace it early. */
const MANEUVER_OVERRUN_M = 5;

/** Equals `path.maneuvers.length` after the last maneuver. */
export function getNextManeuverIndex(
  path: GuidancePath,
  distanceAlongM: number,
): number {
  return sortedIndexBy<Pick<Maneuver, 'distanceFromStartM'>>(
    path.maneuvers,
    {distanceFromStartM: distanceAlongM - MANEUVER_OVERRUN_M},
    maneuver => maneuver.distanceFromStartM,
  );
}

/** The maneuver after `maneuverIndex`, if it comes too soon for an advance announcement of its own. */
export function getFollowingManeuver(
  path: GuidancePath,
  maneuverIndex: number,
): Maneuver | null {
  const [maneuver, following] = path.maneuvers.slice(
    maneuverIndex,
    maneuverIndex + 2,
  );
  const maxGapM = 2 * ANNOUNCEMENT_DISTANCES_M[path.sport].imminent;
  return following &&
    following.distanceFromStartM - maneuver.distanceFromStartM <= maxGapM
    ? following
    : null;
}

/** The announcement that is due, if any. Each maneuver is announced at most once ahead and once at the corner. */
export function getDueAnnouncement(
  path: GuidancePath,
  {progress, lastAnnouncement}: GuidanceState,
): {
  announcement: GuidanceState['lastAnnouncement'];
  alert: GuidanceAlert;
} | null {
  const maneuverIndex = getNextManeuverIndex(path, progress.distanceAlongM);
  const maneuver: Maneuver | undefined = path.maneuvers[maneuverIndex];
  const lastIndex = lastAnnouncement?.maneuverIndex ?? -1;
  if (
    !maneuver ||
    maneuverIndex < lastIndex ||
    (maneuverIndex === lastIndex && lastAnnouncement?.isImminent)
  ) {
    return null;
  }
  const {ahead, imminent} = ANNOUNCEMENT_DISTANCES_M[path.sport];
  const distanceM = maneuver.distanceFromStartM - progress.distanceAlongM;
  if (distanceM <= imminent) {
    return {
      announcement: {maneuverIndex, isImminent: true},
      alert: {
        type: 'maneuverNow',
        maneuver,
        followingManeuver: getFollowingManeuver(path, maneuverIndex),
      },
    };
  }
  if (
    maneuverIndex > lastIndex &&
    distanceM <= ahead &&
    distanceM > 2 * imminent
  ) {
    return {
      announcement: {maneuverIndex, isImminent: false},
      alert: {type: 'maneuverAhead', maneuver, distanceM},
    };
  }
  return null;
}
