import {BICYCLE_FLAGS, EdgeFlag} from '../../../routing/graph/edgeFlags';
import type {OsmTags} from '../../osm/osmData';
import {getBicyclePermission, getFootPermission} from './parseAccess';

const SOLID_BARRIERS = new Set([
  'fence',
  'wall',
  'retaining_wall',
  'hedge',
  'ditch',
  'debris',
]);
const FOOT_ONLY_BARRIERS = new Set([
  'stile',
  'turnstile',
  'full-height_turnstile',
  'kissing_gate',
]);

/** The access flags that a node with `tags` blocks. */
export function parseBarrier(tags: OsmTags): number {
  if (tags.highway === 'elevator') {
    return BICYCLE_FLAGS;
  }
  if (!tags.barrier) {
    return 0;
  }
  const isClosed = SOLID_BARRIERS.has(tags.barrier) || tags.locked === 'yes';
  const allowsFoot = getFootPermission(tags) ?? !isClosed;
  // `access` states a legal right; only `bicycle` states that a bicycle fits through.
  const isTooNarrow =
    FOOT_ONLY_BARRIERS.has(tags.barrier) && tags.bicycle === undefined;
  const allowsBicycle =
    !isTooNarrow && (getBicyclePermission(tags) ?? !isClosed);
  return (allowsFoot ? 0 : EdgeFlag.foot) | (allowsBicycle ? 0 : BICYCLE_FLAGS);
}
