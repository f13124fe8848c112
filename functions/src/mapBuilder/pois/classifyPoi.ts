import type {PoiCategory} from '../../../../common/schemas/pois';
import type {OsmTags} from '../osm/osmData';
import {classifyTags, matchesTagFilter, type TagFilter} from '../osm/tagFilter';

/** In order of precedence. */
const NAMED_CATEGORY_FILTERS = {
  town: {
    place: [
      'city',
      'town',
      'village',
      'hamlet',
      'suburb',
      'quarter',
      'neighbourhood',
    ],
  },
  park: {leisure: ['park', 'garden', 'nature_reserve']},
  landmark: {
    tourism: [
      'attraction',
      'museum',
      'gallery',
      'artwork',
      'zoo',
      'aquarium',
      'theme_park',
    ],
    historic: '*',
    amenity: [
      'place_of_worship',
      'monastery',
      'theatre',
      'fountain',
      'townhall',
    ],
    building: ['cathedral', 'church', 'castle'],
    natural: ['peak', 'volcano', 'cave_entrance', 'beach'],
    water: ['lake'],
    waterway: ['waterfall'],
    man_made: ['tower', 'lighthouse', 'windmill', 'observatory', 'bridge'],
    leisure: ['stadium'],
    place: ['square'],
  },
  other: {
    amenity: '*',
    shop: '*',
    tourism: '*',
    leisure: '*',
    natural: '*',
    place: ['locality', 'island', 'islet'],
    landuse: ['forest', 'cemetery', 'recreation_ground'],
    railway: ['station', 'halt'],
    aeroway: ['aerodrome'],
    mountain_pass: '*',
  },
} satisfies Partial<Record<PoiCategory, TagFilter>>;

/** Named, and often in Wikidata, but nobody's destination. */
const MINOR_FEATURE_FILTER: TagFilter = {
  memorial: ['stolperstein', 'plaque'],
  'memorial:type': ['stolperstein', 'plaque'],
  historic: ['boundary_stone', 'milestone'],
  information: ['guidepost', 'board', 'map', 'route_marker'],
  'tower:type': ['communication'],
};
const WATER_SOURCE_FILTER: TagFilter = {
  amenity: ['fountain', 'water_point'],
  natural: ['spring'],
  man_made: ['water_tap', 'water_well'],
};
const RESTRICTED_ACCESS_FILTER: TagFilter = {access: ['private', 'no']};
const ENCYCLOPEDIA_FILTER: TagFilter = {wikidata: '*', wikipedia: '*'};
const NOTABLE_CATEGORIES: readonly PoiCategory[] = [
  'landmark',
  'viewpoint',
  'park',
];

function isDrinkingWater(tags: OsmTags): boolean {
  return tags.amenity === 'drinking_water'
    ? tags.drinking_water !== 'no'
    : tags.drinking_water === 'yes' &&
        matchesTagFilter(tags, WATER_SOURCE_FILTER);
}

export function classifyPoi(tags: OsmTags): PoiCategory | null {
  if (!matchesTagFilter(tags, RESTRICTED_ACCESS_FILTER)) {
    if (isDrinkingWater(tags)) {
      return 'drinkingWater';
    }
    if (tags.tourism === 'viewpoint') {
      return 'viewpoint';
    }
  }
  return tags.name && !matchesTagFilter(tags, MINOR_FEATURE_FILTER)
    ? classifyTags(tags, NAMED_CATEGORY_FILTERS)
    : null;
}

export function isNotablePoi(tags: OsmTags, category: PoiCategory): boolean {
  return (
    Boolean(tags.name) &&
    NOTABLE_CATEGORIES.includes(category) &&
    matchesTagFilter(tags, ENCYCLOPEDIA_FILTER)
  );
}
