import {
  decodePolyline,
  encodePolyline,
} from '../../../common/geometry/polyline';
import type {RoutePath} from '../../models/route';
import {detectManeuvers} from '../guidance/detectManeuvers';

/** The reverse gain is the forward loss: the gain less the net rise. */
function getReverseGainM({
  elevationGainM,
  elevationProfileM,
}: RoutePath): number | null {
  if (elevationGainM === null || !elevationProfileM) {
    return null;
  }
  const netRiseM =
    elevationProfileM[elevationProfileM.length - 1] - elevationProfileM[0];
  return Math.max(0, elevationGainM - netRiseM);
}

/** Turns come from the geometry, because junctions and street names are known in the forward direction only. */
export function reversePath<Path extends RoutePath>(path: Path): Path {
  const positions = decodePolyline(path.polyline).reverse();
  return {
    ...path,
    polyline: encodePolyline(positions),
    elevationGainM: getReverseGainM(path),
    elevationProfileM:
      path.elevationProfileM && [...path.elevationProfileM].reverse(),
    maneuvers: detectManeuvers(positions),
    pois: path.pois
      .map(poi => ({
        ...poi,
        distanceFromStartM: Math.max(
          0,
          path.distanceM - poi.distanceFromStartM,
        ),
      }))
      .reverse(),
  };
}
