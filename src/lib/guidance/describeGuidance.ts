import type {TFunction} from 'i18next';
import lowerFirst from 'lodash/lowerFirst';
import type {Maneuver} from '../../../common/schemas/routing';
import type {Formatter} from '../format/createFormatter';
import type {GuidanceDisplay} from './getGuidanceDisplay';
import type {GuidanceAlert} from './guidanceState';

type Translate = TFunction<'guidance'>;

const COMPASS_DIRECTIONS = ['north', 'east', 'south', 'west'] as const;
const RELATIVE_DIRECTIONS = ['ahead', 'right', 'behind', 'left'] as const;

export function describeManeuver(
  t: Translate,
  {type, streetName}: Maneuver,
): string {
  const maneuver = t(`maneuvers.${type}`);
  return streetName && type !== 'uTurn'
    ? t('maneuverOntoStreet', {maneuver, streetName})
    : maneuver;
}

/** Relative to the user's course, or by the compass while the course is unknown. */
export function describeDirection(
  t: Translate,
  bearingDeg: number,
  courseDeg: number | null,
): string {
  const quadrant = Math.round((bearingDeg - (courseDeg ?? 0) + 360) / 90) % 4;
  return t(
    `directions.${(courseDeg === null ? COMPASS_DIRECTIONS : RELATIVE_DIRECTIONS)[quadrant]}`,
  );
}

/** The sentence to speak for `alert`. Units are spelled out, because speech engines misread their symbols. */
export function describeAlert(
  t: Translate,
  formatter: Formatter,
  alert: GuidanceAlert,
  display: GuidanceDisplay,
): string {
  function describeDistance(distanceM: number): string {
    const [{value, unit}] = formatter.formatNearbyDistance(distanceM);
    return `${value} ${t(`spoken.units.${unit as 'm' | 'km' | 'ft' | 'mi'}`)}`;
  }

  switch (alert.type) {
    case 'routeReached':
      return t('spoken.routeReached', {
        distance: describeDistance(display.remainingDistanceM),
      });
    case 'offRoute':
      return t('spoken.offRoute', {
        distance: describeDistance(alert.distanceM),
        direction: describeDirection(t, alert.bearingDeg, display.courseDeg),
      });
    case 'maneuverAhead':
      return t('spoken.maneuverAhead', {
        distance: describeDistance(alert.distanceM),
        instruction: lowerFirst(describeManeuver(t, alert.maneuver)),
      });
    case 'maneuverNow': {
      const instruction = describeManeuver(t, alert.maneuver);
      return alert.followingManeuver
        ? t('spoken.maneuverNowThen', {
            instruction,
            followingInstruction: lowerFirst(
              t(`maneuvers.${alert.followingManeuver.type}`),
            ),
          })
        : t('spoken.maneuverNow', {instruction});
    }
    default:
      return t(`spoken.${alert.type}`);
  }
}
