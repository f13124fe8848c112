import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import {createElevationProfileM} from '../../../common/geometry/elevationProfile';
import {encodePolyline} from '../../../common/geometry/polyline';
import type {Maneuver, Path} from '../../../common/schemas/routing';
import type {RoutePath} from '../../models/route';
import {detectManeuvers} from '../guidance/detectManeuvers';
import {getLegsLengthM, joinLegPositions, type DraftLeg} from './routeDraft';

/** A snapped path omits the turns at its own ends; within this distance of them the geometry decides. */
const JOIN_RADIUS_M = 15;

interface PlacedPath {
  path: Path;
  /** The distance from the route's start to the path's start. */
  offsetM: number;
}

function placeSnappedPaths(legs: readonly DraftLeg[]): PlacedPath[] {
  let endM = 0;
  return legs.flatMap(({segment, lengthM}) => {
    endM += lengthM;
    return segment.type === 'snapped'
      ? [
          {
            path: segment.path,
            offsetM: Math.max(0, endM - segment.path.distanceM),
          },
        ]
      : [];
  });
}

function offsetItems<Item extends {distanceFromStartM: number}>(
  items: Item[],
  offsetM: number,
): Item[] {
  return items.map(item => ({
    ...item,
    distanceFromStartM: item.distanceFromStartM + offsetM,
  }));
}

function mergeManeuvers(
  geometricManeuvers: Maneuver[],
  placedPaths: PlacedPath[],
): Maneuver[] {
  const streetManeuvers = placedPaths.flatMap(({path, offsetM}) =>
    offsetItems(path.maneuvers, offsetM),
  );
  const isCovered = ({distanceFromStartM: distanceM}: Maneuver): boolean =>
    placedPaths.some(
      ({path, offsetM}) =>
        distanceM > offsetM + JOIN_RADIUS_M &&
        distanceM < offsetM + path.distanceM - JOIN_RADIUS_M,
    ) ||
    streetManeuvers.some(
      maneuver =>
        Math.abs(maneuver.distanceFromStartM - distanceM) <= JOIN_RADIUS_M,
    );
  return sortBy(
    [
      ...streetManeuvers,
      ...geometricManeuvers.filter(maneuver => !isCovered(maneuver)),
    ],
    'distanceFromStartM',
  );
}

function mergeElevationProfiles(placedPaths: PlacedPath[]): number[] | null {
  const distancesM: number[] = [];
  const elevationsM: number[] = [];
  for (const {path, offsetM} of placedPaths) {
    const profileM = path.elevationProfileM;
    if (!profileM) {
      return null;
    }
    const spacingM = path.distanceM / Math.max(1, profileM.length - 1);
    distancesM.push(
      ...profileM.map(
        (_, index) => offsetM - placedPaths[0].offsetM + index * spacingM,
      ),
    );
    elevationsM.push(...profileM);
  }
  return elevationsM.length < 2
    ? null
    : createElevationProfileM(distancesM, elevationsM);
}

/** Null unless every leg is snapped and has elevation data: a partial sum would understate the climb. */
export function getLegsElevationGainM(
  legs: readonly DraftLeg[],
): number | null {
  let totalGainM = 0;
  for (const {segment} of legs) {
    if (segment.type !== 'snapped' || segment.path.elevationGainM === null) {
      return null;
    }
    totalGainM += segment.path.elevationGainM;
  }
  return totalGainM;
}

/** Joins the legs of a draft. Elevation and surface are known only when every leg is snapped. */
export function createDrawnPath(legs: readonly DraftLeg[]): RoutePath {
  const positions = joinLegPositions(legs);
  const distanceM = getLegsLengthM(legs);
  const placedPaths = placeSnappedPaths(legs);
  const isFullySnapped = placedPaths.length === legs.length;
  const getSurfaceRatio = (
    key: 'offRoadRatio' | 'cyclewayRatio',
  ): number | null =>
    isFullySnapped
      ? Math.min(
          1,
          sumBy(placedPaths, ({path}) => path[key] * path.distanceM) /
            distanceM,
        )
      : null;

  return {
    polyline: encodePolyline(positions),
    distanceM,
    elevationGainM: getLegsElevationGainM(legs),
    elevationProfileM: isFullySnapped
      ? mergeElevationProfiles(placedPaths)
      : null,
    offRoadRatio: getSurfaceRatio('offRoadRatio'),
    cyclewayRatio: getSurfaceRatio('cyclewayRatio'),
    maneuvers: mergeManeuvers(detectManeuvers(positions), placedPaths),
    pois: uniqBy(
      placedPaths.flatMap(({path, offsetM}) => offsetItems(path.pois, offsetM)),
      'id',
    ),
  };
}
