import {EdgeFlag} from '../../../routing/graph/edgeFlags';
import type {OsmTags} from '../../osm/osmData';

const SURFACE_GROUPS: [number, string[]][] = [
  [
    0,
    [
      'paved',
      'asphalt',
      'concrete',
      'concrete:plates',
      'concrete:lanes',
      'paving_stones',
      'chipseal',
      'metal',
      'wood',
      'tartan',
    ],
  ],
  [
    EdgeFlag.rough,
    [
      'sett',
      'cobblestone',
      'cobblestone:flattened',
      'unhewn_cobblestone',
      'grass_paver',
    ],
  ],
  [
    EdgeFlag.unpaved,
    [
      'unpaved',
      'compacted',
      'fine_gravel',
      'gravel',
      'pebblestone',
      'ground',
      'dirt',
      'earth',
      'woodchips',
    ],
  ],
  [
    EdgeFlag.unpaved | EdgeFlag.rough,
    ['grass', 'sand', 'mud', 'rock', 'scree', 'stone'],
  ],
];
const FLAGS_BY_SURFACE = new Map<string | undefined, number>(
  SURFACE_GROUPS.flatMap(([flags, surfaces]) =>
    surfaces.map(surface => [surface, flags] as const),
  ),
);

function isUnpavedByDefault(tags: OsmTags): boolean {
  if (tags.highway === 'track') {
    return tags.tracktype !== 'grade1';
  }
  const isSignedPath =
    tags.bicycle === 'designated' || tags.foot === 'designated';
  return (
    tags.highway === 'bridleway' ||
    (tags.highway === 'path' && !isSignedPath) ||
    tags.sac_scale !== undefined
  );
}

function isRough(tags: OsmTags): boolean {
  return (
    tags.sac_scale === 'mountain_hiking' ||
    /^grade[45]$/.test(tags.tracktype ?? '') ||
    /^(very_bad|horrible|very_horrible)$/.test(tags.smoothness ?? '') ||
    /^(bad|horrible|no)$/.test(tags.trail_visibility ?? '')
  );
}

/** The `unpaved` and `rough` flags. */
export function parseSurface(tags: OsmTags): number {
  const surfaceFlags =
    FLAGS_BY_SURFACE.get(tags.surface) ??
    (isUnpavedByDefault(tags) ? EdgeFlag.unpaved : 0);
  return surfaceFlags | (isRough(tags) ? EdgeFlag.rough : 0);
}
