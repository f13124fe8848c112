import {fromGeojsonVt, type Feature} from '@maplibre/vt-pbf';
import type {LegacyFeature} from 'geojson-vt';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import {MAX_ZOOM_BY_LAYER} from '../../../../common/schemas/mapTiles';
import {DETAIL_ZOOM, LANDCOVER_FILTERS, type VectorStyle} from './vectorRules';

export const VECTOR_TILE_EXTENT = 4096;
/** Up to `DETAIL_ZOOM`, the smallest buildings are left out of a tile that would exceed this size. */
const TARGET_TILE_BYTES = 170_000;
const BYTES_PER_BUILDING_VERTEX = 2.7;
/** In square tile units: about two pixels each way. */
const MIN_OVERVIEW_AREA = 256;
const POLYGON_TYPE = 3;
const LANDCOVER_PRECEDENCE = Object.keys(LANDCOVER_FILTERS);

export type TileFeature = LegacyFeature & {tags: VectorStyle};

function getProperties(
  {tags}: TileFeature,
  zoom: number,
): VectorStyle['properties'] {
  return tags.layer === 'road' && zoom < MAX_ZOOM_BY_LAYER.vector
    ? {class: tags.properties.class}
    : tags.properties;
}

/** One multi-geometry for all features with equal properties is smaller, and faster to draw. */
function mergeFeatures(features: TileFeature[], zoom: number): Feature[] {
  const groups = Object.values(
    groupBy(features, feature => JSON.stringify(getProperties(feature, zoom))),
  );
  return sortBy(groups, ([{tags}]) =>
    tags.layer === 'landcover'
      ? -LANDCOVER_PRECEDENCE.indexOf(tags.properties.class)
      : 0,
  ).map(
    group =>
      ({
        type: group[0].type,
        tags: getProperties(group[0], zoom),
        geometry: group.flatMap((feature): unknown[] => feature.geometry),
      }) as Feature,
  );
}

function encodeFeatures(features: TileFeature[], zoom: number): Uint8Array {
  const layers = mapValues(
    groupBy(features, feature => feature.tags.layer),
    layerFeatures => ({features: mergeFeatures(layerFeatures, zoom)}),
  );
  return fromGeojsonVt(layers, {version: 2, extent: VECTOR_TILE_EXTENT});
}

function getOuterRing(polygon: TileFeature): number[][] {
  return (polygon.geometry as number[][][])[0];
}

function getRingArea(ring: number[][]): number {
  return (
    Math.abs(
      ring
        .slice(1)
        .reduce(
          (sum, [x, y], index) =>
            sum + (x - ring[index][0]) * (y + ring[index][1]),
          0,
        ),
    ) / 2
  );
}

function selectLargestBuildings(
  buildings: TileFeature[],
  budgetBytes: number,
): TileFeature[] {
  let remainingBytes = budgetBytes;
  const selected = new Set(
    sortBy(buildings, building => -getRingArea(getOuterRing(building))).filter(
      building => {
        remainingBytes -=
          BYTES_PER_BUILDING_VERTEX * getOuterRing(building).length;
        return remainingBytes > 0;
      },
    ),
  );
  // The input order keeps neighbours together, which keeps the delta-encoded coordinates short.
  return buildings.filter(building => selected.has(building));
}

function isVisible(feature: TileFeature, zoom: number): boolean {
  const isTinyPolygon =
    zoom < DETAIL_ZOOM &&
    feature.type === POLYGON_TYPE &&
    getRingArea(getOuterRing(feature)) < MIN_OVERVIEW_AREA;
  return feature.tags.minZoom <= zoom && !isTinyPolygon;
}

export function encodeVectorTile(
  features: TileFeature[],
  zoom: number,
): Uint8Array {
  const visibleFeatures = features.filter(feature => isVisible(feature, zoom));
  if (zoom > DETAIL_ZOOM) {
    return encodeFeatures(visibleFeatures, zoom);
  }
  const [buildings, otherFeatures] = partition(
    visibleFeatures,
    ({tags}) => tags.layer === 'building',
  );
  const otherBytes = encodeFeatures(otherFeatures, zoom);
  // Protocol buffers concatenate, and each part holds different layers.
  return Buffer.concat([
    otherBytes,
    encodeFeatures(
      selectLargestBuildings(buildings, TARGET_TILE_BYTES - otherBytes.length),
      zoom,
    ),
  ]);
}
