import {RoadClass} from '../../../routing/graph/edgeFlags';
import type {OsmTags} from '../../osm/osmData';

/** Motorways, ferries, platforms, corridors and roads under construction are absent on purpose. */
const ROAD_CLASSES = new Map<string | undefined, RoadClass>([
  ['trunk', RoadClass.primary],
  ['trunk_link', RoadClass.primary],
  ['primary', RoadClass.primary],
  ['primary_link', RoadClass.primary],
  ['secondary', RoadClass.secondary],
  ['secondary_link', RoadClass.secondary],
  ['tertiary', RoadClass.tertiary],
  ['tertiary_link', RoadClass.tertiary],
  ['unclassified', RoadClass.residential],
  ['residential', RoadClass.residential],
  ['road', RoadClass.residential],
  ['living_street', RoadClass.livingStreet],
  ['service', RoadClass.service],
  ['track', RoadClass.track],
  ['path', RoadClass.path],
  ['bridleway', RoadClass.path],
  ['footway', RoadClass.footway],
  ['pedestrian', RoadClass.pedestrian],
  ['cycleway', RoadClass.cycleway],
  ['steps', RoadClass.steps],
]);

/** Null for a way that no sport can use. */
export function parseRoadClass(tags: OsmTags): RoadClass | null {
  const roadClass = ROAD_CLASSES.get(tags.highway);
  if (
    roadClass === undefined ||
    tags.indoor === 'yes' ||
    tags.impassable === 'yes' ||
    tags.smoothness === 'impassable'
  ) {
    return null;
  }
  const isSidewalk =
    roadClass === RoadClass.footway &&
    (tags.footway === 'sidewalk' || tags.footway === 'crossing');
  return isSidewalk ? RoadClass.sidewalk : roadClass;
}
