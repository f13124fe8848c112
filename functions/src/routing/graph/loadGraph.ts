import clamp from 'lodash/clamp';
import sortBy from 'lodash/sortBy';
import {getBounds} from '../../../../common/geometry/bounds';
import {
  getIntersection,
  padBounds,
} from '../../../../common/geometry/boundsOperations';
import {getDistanceM} from '../../../../common/geometry/distance';
import {
  getTileBounds,
  getTileKey,
  listTiles,
} from '../../../../common/geometry/tiles';
import type {
  Position,
  TileCoordinate,
} from '../../../../common/schemas/position';
import type {RouteSport} from '../../../../common/schemas/routing';
import type {MapRegion} from '../../mapStore/mapStore';
import {
  GRAPH_ZOOM,
  graphLayer,
  MAX_EDGE_LENGTH_M,
  type GraphTile,
} from './graphLayer';
import {Projection} from './plane';
import type {RoadGraph} from './roadGraph';
import {stitchTiles} from './stitchTiles';

/** Bounds the time and memory of a long request in a dense area: farther tiles are left out. */
const MAX_GRAPH_EDGE_COUNT = 400_000;

function getDistanceToTileM(position: Position, tile: TileCoordinate): number {
  const {west, south, east, north} = getTileBounds(tile);
  return getDistanceM(position, {
    lat: clamp(position.lat, south, north),
    lon: clamp(position.lon, west, east),
  });
}

/** The graph within `radiusM` of `center`. It depends on the arguments alone, never on what is cached. */
export function loadGraph(
  region: MapRegion,
  center: Position,
  radiusM: number,
  sport: RouteSport,
): RoadGraph {
  const reachM = radiusM + MAX_EDGE_LENGTH_M;
  const bounds = getIntersection(
    padBounds(getBounds([center]), reachM),
    padBounds(region.bounds, MAX_EDGE_LENGTH_M),
  );
  const candidates = listTiles(bounds, GRAPH_ZOOM)
    .map(coordinate => ({
      coordinate,
      distanceM: getDistanceToTileM(center, coordinate),
    }))
    .filter(({distanceM}) => distanceM <= reachM);

  const tilesByKey = new Map<string, GraphTile>();
  let edgeCount = 0;
  for (const {coordinate} of sortBy(candidates, 'distanceM')) {
    const tile = region.readTile(graphLayer, coordinate);
    if (tile) {
      tilesByKey.set(getTileKey(coordinate), tile);
      edgeCount += tile.edgeFlags.length;
    }
    if (edgeCount >= MAX_GRAPH_EDGE_COUNT) {
      break;
    }
  }
  return stitchTiles(tilesByKey, new Projection(center), sport);
}
