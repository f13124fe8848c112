import {getTileAt, getTileKey} from '../../../common/geometry/tiles';
import {COVERAGE_ZOOM, type RegionManifest} from '../mapStore/manifest';
import {MAP_FORMAT_VERSION} from '../mapStore/tileFormat';
import type {ElevationSampler} from './elevation/elevationSampler';
import {getNodePosition, MISSING_NODE, type OsmData} from './osm/osmData';

/** Coverage follows the streets, because extracts also hold distant nodes of borders and ferry routes. */
export function createManifest(
  {nodes, ways}: OsmData,
  sampleElevation: ElevationSampler,
): RegionManifest {
  const bounds = {west: 180, south: 90, east: -180, north: -90};
  const nodeCounts: Record<string, number> = {};
  let hasElevation = false;
  for (const way of ways.filter(({tags}) => tags.highway)) {
    for (const nodeIndex of way.nodeIndexes.filter(
      index => index !== MISSING_NODE,
    )) {
      const position = getNodePosition(nodes, nodeIndex);
      bounds.west = Math.min(bounds.west, position.lon);
      bounds.south = Math.min(bounds.south, position.lat);
      bounds.east = Math.max(bounds.east, position.lon);
      bounds.north = Math.max(bounds.north, position.lat);
      const tileKey = getTileKey(getTileAt(position, COVERAGE_ZOOM));
      nodeCounts[tileKey] = (nodeCounts[tileKey] ?? 0) + 1;
      hasElevation ||= sampleElevation(position.lat, position.lon) !== null;
    }
  }
  if (Object.keys(nodeCounts).length === 0) {
    throw new Error('The OpenStreetMap data holds no way with a highway tag');
  }
  return {formatVersion: MAP_FORMAT_VERSION, bounds, hasElevation, nodeCounts};
}
