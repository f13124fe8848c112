import round from 'lodash/round';
import {simplifyPositions} from '../../../common/geometry/simplify';
import type {Position} from '../../../common/schemas/position';
import type {Maneuver} from '../../../common/schemas/routing';
import {i18n} from '../../i18n';
import type {Formatter} from '../format/createFormatter';
import {toText} from '../format/quantity';
import {
  describeDirection,
  describeManeuver,
} from '../guidance/describeGuidance';
import type {GuidanceDisplay} from '../guidance/getGuidanceDisplay';
import type {GuidanceAlert} from '../guidance/guidanceState';
import type {WatchAlert, WatchGuidance} from './watchMessage';

const t = i18n.getFixedT(null, 'guidance');
const tCompanion = i18n.getFixedT(null, 'companion');

/** Keeps a message well below WatchConnectivity's limit of 64 KB. */
const MAX_ROUTE_POSITION_COUNT = 1_200;
const INITIAL_TOLERANCE_M = 2;
const COORDINATE_DIGIT_COUNT = 5;

const MANEUVER_HAPTICS: Record<Maneuver['type'], WatchAlert['haptic']> = {
  straight: 'attention',
  slightLeft: 'left',
  left: 'left',
  sharpLeft: 'left',
  slightRight: 'right',
  right: 'right',
  sharpRight: 'right',
  uTurn: 'attention',
};

function roundPosition({lat, lon}: Position): Position {
  return {
    lat: round(lat, COORDINATE_DIGIT_COUNT),
    lon: round(lon, COORDINATE_DIGIT_COUNT),
  };
}

export function simplifyWatchRoute(positions: readonly Position[]): Position[] {
  let simplified = simplifyPositions(positions, INITIAL_TOLERANCE_M);
  for (
    let toleranceM = 2 * INITIAL_TOLERANCE_M;
    simplified.length > MAX_ROUTE_POSITION_COUNT;
    toleranceM *= 2
  ) {
    simplified = simplifyPositions(simplified, toleranceM);
  }
  return simplified.map(roundPosition);
}

function describeStep(
  formatter: Formatter,
  {status, position, courseDeg, next, returnLeg}: GuidanceDisplay,
): Pick<WatchGuidance, 'symbol' | 'title' | 'instruction'> {
  if (status === 'arrived') {
    return {symbol: 'arrived', title: t('arrival.title'), instruction: ''};
  }
  if (!position) {
    return {
      symbol: 'locating',
      title: t('banner.locatingTitle'),
      instruction: t('banner.locatingBody'),
    };
  }
  const distance = toText(
    formatter.formatNearbyDistance((returnLeg ?? next).distanceM),
  );
  if (returnLeg) {
    const direction = describeDirection(t, returnLeg.bearingDeg, courseDeg);
    return status === 'offRoute'
      ? {
          symbol: 'offRoute',
          title: t('banner.offRouteTitle'),
          instruction: t('banner.offRouteBody', {distance, direction}),
        }
      : {
          symbol: 'approaching',
          title: distance,
          instruction: t('banner.approaching', {direction}),
        };
  }
  return next.maneuver
    ? {
        symbol: next.maneuver.type,
        title: distance,
        instruction: describeManeuver(t, next.maneuver),
      }
    : {symbol: 'finish', title: distance, instruction: t('banner.finish')};
}

export function describeWatchGuidance(
  formatter: Formatter,
  display: GuidanceDisplay,
): Omit<WatchGuidance, 'sessionId' | 'updatedAtMs'> {
  return {
    ...describeStep(formatter, display),
    remainingText: tCompanion('remainingDistance', {
      distance: toText(formatter.formatDistance(display.remainingDistanceM)),
    }),
    position: display.position && roundPosition(display.position),
    courseDeg: display.courseDeg && Math.round(display.courseDeg),
    target: roundPosition(display.returnLeg?.target ?? display.next.position),
  };
}

export function getAlertHaptic(alert: GuidanceAlert): WatchAlert['haptic'] {
  switch (alert.type) {
    case 'maneuverNow':
      return MANEUVER_HAPTICS[alert.maneuver.type];
    case 'maneuverAhead':
      return 'attention';
    case 'offRoute':
      return 'failure';
    default:
      return 'success';
  }
}
