import {getCumulativeDistancesM} from '../../../common/geometry/distance';
import {
  fillMissingElevationsM,
  getCumulativeGainsM,
  smoothElevationsM,
} from '../../../common/geometry/elevation';
import {createElevationProfileM} from '../../../common/geometry/elevationProfile';
import {encodePolyline} from '../../../common/geometry/polyline';
import type {Position} from '../../../common/schemas/position';
import type {RoutePath} from '../../models/route';
import {detectManeuvers} from '../guidance/detectManeuvers';

/** A followable path from two or more recorded points. Its turns come from the geometry. */
export function createRoutePath(
  points: readonly (Position & {elevationM?: number | null})[],
): RoutePath {
  const distancesM = getCumulativeDistancesM(points);
  const elevationsM = fillMissingElevationsM(
    distancesM,
    points.map(point => point.elevationM ?? null),
  );
  return {
    polyline: encodePolyline(points),
    distanceM: distancesM[points.length - 1],
    elevationGainM:
      elevationsM &&
      getCumulativeGainsM(smoothElevationsM(distancesM, elevationsM))[
        points.length - 1
      ],
    elevationProfileM:
      elevationsM && createElevationProfileM(distancesM, elevationsM),
    offRoadRatio: null,
    cyclewayRatio: null,
    maneuvers: detectManeuvers(points, distancesM),
    pois: [],
  };
}
