import type {
  VectorLayerName,
  VectorLayerProperties,
} from '../../../../common/schemas/mapTiles';
import type {OsmTags} from '../osm/osmData';
import {classifyTags, matchesTagFilter, type TagFilter} from '../osm/tagFilter';

/** How an OpenStreetMap element appears in vector tiles. */
export type VectorStyle = {
  [Layer in VectorLayerName]: {
    layer: Layer;
    minZoom: number;
    properties: VectorLayerProperties[Layer];
  };
}[VectorLayerName];

/** The flyover requests no higher zoom, so every kind of feature is present from this one. */
export const DETAIL_ZOOM = 12;
const LEVEL_HEIGHT_M = 3;
const DEFAULT_LEVEL_COUNT = 3;
const MAX_LEVEL_COUNT = 200;

const WATER_FILTER: TagFilter = {
  natural: ['water'],
  waterway: ['riverbank', 'dock'],
  landuse: ['reservoir', 'basin'],
};
const LOW_BUILDING_FILTER: TagFilter = {
  building: [
    'garage',
    'garages',
    'shed',
    'hut',
    'roof',
    'carport',
    'greenhouse',
  ],
};
const HIDDEN_LINE_FILTER: TagFilter = {
  tunnel: ['yes', 'culvert'],
  footway: ['sidewalk', 'crossing'],
  service: ['driveway', 'parking_aisle', 'yard', 'siding', 'spur'],
  area: ['yes'],
};

/** In order of precedence, which is the reverse of the drawing order. */
export const LANDCOVER_FILTERS = {
  park: {
    leisure: ['park', 'garden', 'golf_course', 'pitch'],
    landuse: ['cemetery', 'recreation_ground', 'village_green', 'allotments'],
  },
  wood: {natural: ['wood'], landuse: ['forest']},
  rock: {
    natural: ['bare_rock', 'scree', 'glacier', 'sand', 'beach'],
    landuse: ['quarry'],
  },
  grass: {
    natural: ['grassland', 'heath', 'scrub', 'wetland', 'fell'],
    landuse: ['grass', 'meadow', 'orchard', 'vineyard'],
  },
  farmland: {landuse: ['farmland', 'farm']},
  urban: {
    landuse: ['residential', 'commercial', 'retail', 'industrial', 'railway'],
  },
} satisfies Record<string, TagFilter>;

const ROAD_FILTERS = {
  motorway: {highway: ['motorway', 'motorway_link', 'trunk', 'trunk_link']},
  major: {
    highway: [
      'primary',
      'primary_link',
      'secondary',
      'secondary_link',
      'tertiary',
      'tertiary_link',
    ],
  },
  street: {
    highway: [
      'residential',
      'unclassified',
      'living_street',
      'pedestrian',
      'road',
    ],
  },
  service: {highway: ['service']},
  cycleway: {highway: ['cycleway']},
  track: {highway: ['track']},
  path: {highway: ['path', 'footway', 'steps', 'bridleway']},
  rail: {railway: ['rail', 'light_rail', 'narrow_gauge', 'funicular']},
} satisfies Record<string, TagFilter>;
const ROAD_MIN_ZOOMS = {
  motorway: 7,
  major: 9,
  rail: 10,
  street: 11,
  cycleway: 11,
  track: 11,
  service: DETAIL_ZOOM,
  path: DETAIL_ZOOM,
};

const WATERWAY_FILTERS = {
  river: {waterway: ['river', 'canal']},
  stream: {waterway: ['stream']},
} satisfies Record<string, TagFilter>;
const WATERWAY_MIN_ZOOMS = {river: 8, stream: DETAIL_ZOOM};

const LABEL_FILTERS = {
  city: {place: ['city']},
  town: {place: ['town']},
  village: {place: ['village']},
  suburb: {place: ['suburb', 'quarter', 'hamlet']},
  peak: {natural: ['peak', 'volcano']},
  park: {leisure: ['park']},
} satisfies Record<string, TagFilter>;
const LABEL_MIN_ZOOMS = {
  city: 7,
  town: 8,
  village: 11,
  suburb: DETAIL_ZOOM,
  peak: DETAIL_ZOOM,
  park: 13,
};

/** Rounded to whole levels, so that many buildings share their properties. */
function getBuildingHeightM(tags: OsmTags): number {
  const levelCount =
    Number.parseFloat(tags.height ?? '') / LEVEL_HEIGHT_M ||
    Number.parseFloat(tags['building:levels'] ?? '') ||
    (matchesTagFilter(tags, LOW_BUILDING_FILTER) ? 1 : DEFAULT_LEVEL_COUNT);
  return (
    LEVEL_HEIGHT_M *
    Math.max(1, Math.min(MAX_LEVEL_COUNT, Math.round(levelCount)))
  );
}

export const WATER_STYLE: VectorStyle = {
  layer: 'water',
  minZoom: 0,
  properties: {},
};

export function getAreaStyle(tags: OsmTags): VectorStyle | null {
  if (tags.building && tags.building !== 'no') {
    return {
      layer: 'building',
      minZoom: DETAIL_ZOOM,
      properties: {heightM: getBuildingHeightM(tags)},
    };
  }
  if (matchesTagFilter(tags, WATER_FILTER)) {
    return WATER_STYLE;
  }
  const landcoverClass = classifyTags(tags, LANDCOVER_FILTERS);
  return (
    landcoverClass && {
      layer: 'landcover',
      minZoom: 0,
      properties: {class: landcoverClass},
    }
  );
}

export function getLineStyle(tags: OsmTags): VectorStyle | null {
  if (matchesTagFilter(tags, HIDDEN_LINE_FILTER)) {
    return null;
  }
  const roadClass = classifyTags(tags, ROAD_FILTERS);
  if (roadClass) {
    return {
      layer: 'road',
      minZoom: ROAD_MIN_ZOOMS[roadClass],
      properties: {class: roadClass, ...(tags.name && {name: tags.name})},
    };
  }
  const waterwayClass = classifyTags(tags, WATERWAY_FILTERS);
  return (
    waterwayClass && {
      layer: 'waterway',
      minZoom: WATERWAY_MIN_ZOOMS[waterwayClass],
      properties: {class: waterwayClass},
    }
  );
}

export function getLabelStyle(tags: OsmTags): VectorStyle | null {
  const labelClass = classifyTags(tags, LABEL_FILTERS);
  return labelClass && tags.name
    ? {
        layer: 'label',
        minZoom: LABEL_MIN_ZOOMS[labelClass],
        properties: {class: labelClass, name: tags.name},
      }
    : null;
}
