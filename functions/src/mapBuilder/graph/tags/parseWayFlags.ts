import {EdgeFlag} from '../../../routing/graph/edgeFlags';
import type {OsmTags} from '../../osm/osmData';
import {isRoundabout, parseAccess} from './parseAccess';
import {parseRoadClass} from './parseRoadClass';
import {parseSurface} from './parseSurface';

const FAST_SPEED_KMH = 70;
const KMH_PER_MPH = 1.609;

function isCycleway(tags: OsmTags): boolean {
  const laneValues = [
    tags.cycleway,
    tags['cycleway:both'],
    tags['cycleway:left'],
    tags['cycleway:right'],
  ];
  return (
    tags.highway === 'cycleway' ||
    tags.bicycle === 'designated' ||
    tags.bicycle_road === 'yes' ||
    tags.cyclestreet === 'yes' ||
    laneValues.some(value => value === 'lane' || value === 'track')
  );
}

function hasFastTraffic(tags: OsmTags): boolean {
  const maxSpeedKmh =
    parseFloat(tags.maxspeed ?? '') *
    (tags.maxspeed?.endsWith('mph') ? KMH_PER_MPH : 1);
  const hasSidewalk = /^(both|left|right|yes)$/.test(tags.sidewalk ?? '');
  return (
    !hasSidewalk &&
    (maxSpeedKmh >= FAST_SPEED_KMH || /^trunk/.test(tags.highway ?? ''))
  );
}

function isSet(value: string | undefined): boolean {
  return value !== undefined && value !== 'no';
}

/** The edge flags of a way, or null if no sport may use it. */
export function parseWayFlags(tags: OsmTags): number | null {
  const roadClass = parseRoadClass(tags);
  if (roadClass === null) {
    return null;
  }
  const accessFlags = parseAccess(tags);
  if (accessFlags === 0) {
    return null;
  }
  return (
    roadClass |
    accessFlags |
    parseSurface(tags) |
    (isCycleway(tags) ? EdgeFlag.cycleway : 0) |
    (hasFastTraffic(tags) ? EdgeFlag.fastTraffic : 0) |
    (isSet(tags.tunnel) && tags.tunnel !== 'building_passage'
      ? EdgeFlag.tunnel
      : 0) |
    (isSet(tags.bridge) ? EdgeFlag.bridge : 0) |
    (isRoundabout(tags) ? EdgeFlag.roundabout : 0)
  );
}
