import type {Feature, Geometry} from 'geojson';
import {getBounds, type Bounds} from '../../../../common/geometry/bounds';
import {getBoundsCenter} from '../../../../common/geometry/boundsOperations';
import type {Position} from '../../../../common/schemas/position';
import {listAreas, type Ring} from '../osm/areas';
import {
  getNodePosition,
  splitAtMissingNodes,
  type OsmData,
} from '../osm/osmData';
import {createSeaPolygons} from './createSeaPolygons';
import {
  getAreaStyle,
  getLabelStyle,
  getLineStyle,
  WATER_STYLE,
  type VectorStyle,
} from './vectorRules';

type VectorFeature = Feature<Geometry, VectorStyle>;

function toCoordinates({lat, lon}: Position): number[] {
  return [lon, lat];
}

function createPolygonFeature(
  polygon: Ring[],
  properties: VectorStyle,
): VectorFeature {
  return {
    type: 'Feature',
    properties,
    geometry: {
      type: 'Polygon',
      coordinates: polygon.map(ring => ring.map(toCoordinates)),
    },
  };
}

function createPointFeature(
  position: Position,
  properties: VectorStyle,
): VectorFeature {
  return {
    type: 'Feature',
    properties,
    geometry: {type: 'Point', coordinates: toCoordinates(position)},
  };
}

export function* listVectorFeatures(
  osm: OsmData,
  bounds: Bounds,
): Generator<VectorFeature> {
  yield* createSeaPolygons(osm, bounds).map(polygon =>
    createPolygonFeature(polygon, WATER_STYLE),
  );
  for (const {tags, polygons} of listAreas(
    osm,
    areaTags => getAreaStyle(areaTags) !== null,
  )) {
    yield* polygons.map(polygon =>
      createPolygonFeature(polygon, getAreaStyle(tags)!),
    );
    const labelStyle = tags.place ? null : getLabelStyle(tags);
    if (labelStyle) {
      yield createPointFeature(
        getBoundsCenter(getBounds(polygons[0][0])),
        labelStyle,
      );
    }
  }
  for (const way of osm.ways) {
    const properties = getLineStyle(way.tags);
    if (properties) {
      for (const run of splitAtMissingNodes(way.nodeIndexes)) {
        const coordinates = Array.from(run, nodeIndex =>
          toCoordinates(getNodePosition(osm.nodes, nodeIndex)),
        );
        yield {
          type: 'Feature',
          properties,
          geometry: {type: 'LineString', coordinates},
        };
      }
    }
  }
  for (const [nodeIndex, tags] of osm.nodes.tagsByIndex) {
    const labelStyle = getLabelStyle(tags);
    if (labelStyle) {
      yield createPointFeature(
        getNodePosition(osm.nodes, nodeIndex),
        labelStyle,
      );
    }
  }
}
