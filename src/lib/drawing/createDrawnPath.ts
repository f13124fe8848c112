import last from 'lodash/last';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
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
/** With elevation data for less of the distance, a figure would understate the climb. */
const MIN_ELEVATION_COVERAGE_RATIO = 0.75;

interface OffsetPath {
  path: Path;
  /** The distance from the route's start to the path's start. */
  offsetM: number;
}

function listSnappedPaths(legs: readonly DraftLeg[]): OffsetPath[] {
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
  offsetPaths: OffsetPath[],
): Maneuver[] {
  const streetManeuvers = offsetPaths.flatMap(({path, offsetM}) =>
    offsetItems(path.maneuvers, offsetM),
  );
  const isCovered = ({distanceFromStartM: distanceM}: Maneuver): boolean =>
    offsetPaths.some(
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

/** The paths that have elevation data, or none if they cover too little of the route. */
function listPathsWithElevation(legs: readonly DraftLeg[]): OffsetPath[] {
  const hasElevation = (path: Path): boolean => path.elevationProfileM !== null;
  const coveredLegs = legs.filter(
    ({segment}) => segment.type === 'snapped' && hasElevation(segment.path),
  );
  return getLegsLengthM(coveredLegs) >=
    MIN_ELEVATION_COVERAGE_RATIO * getLegsLengthM(legs)
    ? listSnappedPaths(legs).filter(({path}) => hasElevation(path))
    : [];
}

/** A stretch without elevation data is a steady slope between two paths, and level at either end of the route. */
function mergeElevationProfiles(legs: readonly DraftLeg[]): number[] | null {
  const distancesM: number[] = [];
  const elevationsM: number[] = [];
  for (const {path, offsetM} of listPathsWithElevation(legs)) {
    const profileM = path.elevationProfileM!;
    const spacingM = path.distanceM / Math.max(1, profileM.length - 1);
    distancesM.push(...profileM.map((_, index) => offsetM + index * spacingM));
    elevationsM.push(...profileM);
  }
  return elevationsM.length === 0
    ? null
    : createElevationProfileM(
        [0, ...distancesM, getLegsLengthM(legs)],
        [elevationsM[0], ...elevationsM, last(elevationsM)!],
      );
}

/** A stretch without elevation data counts with its net rise. Null if such stretches are too much of the route. */
export function getLegsElevationGainM(
  legs: readonly DraftLeg[],
): number | null {
  const paths = listPathsWithElevation(legs).map(({path}) => path);
  if (paths.length === 0 && legs.length > 0) {
    return null;
  }
  const netRisesM = paths
    .slice(1)
    .map((path, index) =>
      Math.max(
        0,
        path.elevationProfileM![0] - last(paths[index].elevationProfileM)!,
      ),
    );
  return sumBy(paths, path => path.elevationGainM ?? 0) + sum(netRisesM);
}

/** Joins the legs of a draft. The surface is known only when every leg is snapped. */
export function createDrawnPath(legs: readonly DraftLeg[]): RoutePath {
  const positions = joinLegPositions(legs);
  const distanceM = getLegsLengthM(legs);
  const offsetPaths = listSnappedPaths(legs);
  const isFullySnapped = offsetPaths.length === legs.length;
  const getSurfaceRatio = (
    key: 'offRoadRatio' | 'cyclewayRatio',
  ): number | null =>
    isFullySnapped
      ? Math.min(
          1,
          sumBy(offsetPaths, ({path}) => path[key] * path.distanceM) /
            distanceM,
        )
      : null;

  return {
    polyline: encodePolyline(positions),
    distanceM,
    elevationGainM: getLegsElevationGainM(legs),
    elevationProfileM: mergeElevationProfiles(legs),
    offRoadRatio: getSurfaceRatio('offRoadRatio'),
    cyclewayRatio: getSurfaceRatio('cyclewayRatio'),
    maneuvers: mergeManeuvers(detectManeuvers(positions), offsetPaths),
    pois: uniqBy(
      offsetPaths.flatMap(({path, offsetM}) => offsetItems(path.pois, offsetM)),
      'id',
    ),
  };
}
