import {BICYCLE_FLAGS, EdgeFlag} from '../../../routing/graph/edgeFlags';
import type {OsmTags} from '../../osm/osmData';
import {parseSurface} from './parseSurface';

type TagValues = ReadonlySet<string | undefined>;

const PERMITTING_VALUES: TagValues = new Set([
  'yes',
  'designated',
  'official',
  'permissive',
  'destination',
]);
const FOOT_DENYING_VALUES = [
  'no',
  'private',
  'restricted',
  'military',
  'emergency',
  'customers',
  'delivery',
  'permit',
  'use_sidepath',
];
const FOOT_DENIALS: TagValues = new Set(FOOT_DENYING_VALUES);
const BICYCLE_DENIALS: TagValues = new Set([
  ...FOOT_DENYING_VALUES,
  'dismount',
  'agricultural',
  'forestry',
]);

const FOOT_SAC_SCALES: TagValues = new Set([
  undefined,
  'strolling',
  'hiking',
  'mountain_hiking',
]);
const BICYCLE_SAC_SCALES: TagValues = new Set([
  undefined,
  'strolling',
  'hiking',
]);
const MAX_MTB_SCALE = 1;
const NON_BICYCLE_HIGHWAYS: TagValues = new Set([
  'footway',
  'pedestrian',
  'bridleway',
]);
const FIRM_UNPAVED_SURFACES: TagValues = new Set(['compacted', 'fine_gravel']);
const ONE_WAY_VALUES: TagValues = new Set(['yes', 'true', '1']);

/** The most specific of `values` decides. Undefined where none of them permits or denies. */
function getPermission(
  values: (string | undefined)[],
  denials: TagValues,
): boolean | undefined {
  for (const value of values) {
    const alternatives = value?.split(';') ?? [];
    if (alternatives.some(alternative => PERMITTING_VALUES.has(alternative))) {
      return true;
    }
    if (alternatives.some(alternative => denials.has(alternative))) {
      return false;
    }
  }
  return undefined;
}

export function getFootPermission(tags: OsmTags): boolean | undefined {
  return getPermission([tags.foot, tags.access], FOOT_DENIALS);
}

export function getBicyclePermission(tags: OsmTags): boolean | undefined {
  return getPermission(
    [tags.bicycle, tags.vehicle, tags.access],
    BICYCLE_DENIALS,
  );
}

function allowsFoot(tags: OsmTags): boolean {
  if (!FOOT_SAC_SCALES.has(tags.sac_scale) || tags.via_ferrata_scale) {
    return false;
  }
  return tags.motorroad === 'yes'
    ? PERMITTING_VALUES.has(tags.foot)
    : (getFootPermission(tags) ?? true);
}

/** A path without a known firm surface is a hiking trail more often than a way to ride. */
function isFootpath(tags: OsmTags): boolean {
  const isFirm =
    (parseSurface(tags) & EdgeFlag.unpaved) === 0 ||
    FIRM_UNPAVED_SURFACES.has(tags.surface);
  return tags.highway === 'path' && (tags.foot === 'designated' || !isFirm);
}

function allowsBicycle(tags: OsmTags): boolean {
  if (
    tags.highway === 'steps' ||
    !BICYCLE_SAC_SCALES.has(tags.sac_scale) ||
    parseInt(tags['mtb:scale'] ?? '0', 10) > MAX_MTB_SCALE
  ) {
    return false;
  }
  const needsPermission =
    tags.motorroad === 'yes' ||
    NON_BICYCLE_HIGHWAYS.has(tags.highway) ||
    isFootpath(tags);
  return needsPermission
    ? PERMITTING_VALUES.has(tags.bicycle)
    : (getBicyclePermission(tags) ?? true);
}

export function isRoundabout(tags: OsmTags): boolean {
  return tags.junction === 'roundabout' || tags.junction === 'circular';
}

function parseBicycleDirections(tags: OsmTags): number {
  const hasContraflow = [
    tags.cycleway,
    tags['cycleway:left'],
    tags['cycleway:right'],
  ].some(value => value?.startsWith('opposite'));
  const vehicleOneWay = tags.oneway ?? (isRoundabout(tags) ? 'yes' : 'no');
  const oneWay =
    tags['oneway:bicycle'] ?? (hasContraflow ? 'no' : vehicleOneWay);
  if (oneWay === '-1') {
    return EdgeFlag.bicycleBackward;
  }
  return ONE_WAY_VALUES.has(oneWay) ? EdgeFlag.bicycleForward : BICYCLE_FLAGS;
}

/** The access flags of a way that has a road class. */
export function parseAccess(tags: OsmTags): number {
  return (
    (allowsFoot(tags) ? EdgeFlag.foot : 0) |
    (allowsBicycle(tags) ? parseBicycleDirections(tags) : 0)
  );
}
