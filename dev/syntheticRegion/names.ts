import type {OsmTags} from '../../functions/src/mapBuilder/osm/osmData';

const STREET_STEMS =
  `Mill Orchard Chapel Linden Tanner Meadow Harbour Willow Foundry Garden Market Elm Weaver Station Heron Castle Juniper Ferry Granary Maple
  Cooper Abbey Birch Quarry Lantern Hazel Saddler Spring Rowan Barley Kestrel Vine Cedar Potter Bramble College Fuller Holly Mason Wren Aspen Glover
  Clover Dyer Larch Priory Finch Malt Poplar Salter Thistle Bell Crown Fern Hawthorn Ivy Kiln Laurel Nettle Oak Plover Reed Sorrel Teal Walnut Yew Anchor`.split(
    /\s+/,
  );

export const STREET_SUFFIXES = [
  'Street',
  'Lane',
  'Row',
  'Terrace',
  'Close',
  'Crescent',
  'Place',
  'Gardens',
  'Mews',
  'Grove',
  'Court',
  'Rise',
  'Walk',
];

/** Distinct for indexes below the product of the numbers of stems and suffixes, which are coprime. */
export function createName(index: number, suffixes: readonly string[]): string {
  return `${STREET_STEMS[index % STREET_STEMS.length]} ${suffixes[index % suffixes.length]}`;
}

export const TOWN_NAME = 'Alderwick';
export const RIVER_NAME = 'River Wend';
export const PARK_NAMES = [
  'Linden Park',
  'Ferry Meadows',
  'Priory Park',
  'Kestrel Common',
];
export const SUBURB_NAMES = [
  'Old Town',
  'Southbank',
  'Tanners End',
  'Millfield',
  'Westgate',
  'Fullers Green',
];
export const VILLAGE_NAMES = [
  'Upper Wendle',
  'Saltby',
  'Thornmere',
  'Little Barley',
];
export const VIEWPOINT_NAMES = [
  'Beacon Lookout',
  'Raven Crag',
  'Hare Knoll Bench',
];

/** Nearest to the centre first. */
export const LANDMARK_TAGS: OsmTags[] = [
  {name: 'Guildhall', amenity: 'townhall'},
  {name: 'St Aldric’s Cathedral', building: 'cathedral'},
  {name: 'Clock Tower', man_made: 'tower'},
  {name: 'Corn Exchange', historic: 'building'},
  {name: 'Théâtre Royal', amenity: 'theatre'},
  {name: 'Heron Fountain', amenity: 'fountain'},
  {name: 'River Museum', tourism: 'museum'},
  {name: 'West Gate', historic: 'city_gate'},
  {name: 'Weavers’ Hall', historic: 'building'},
  {name: 'Alderwick Castle', historic: 'castle'},
  {name: 'Foundry Gallery', tourism: 'gallery'},
  {name: 'Priory Ruins', historic: 'ruins'},
  {name: 'Old Observatory', man_made: 'observatory'},
  {name: 'Tide Mill', historic: 'watermill'},
  {name: 'Lantern Monument', historic: 'monument'},
  {name: 'Barley Windmill', man_made: 'windmill'},
];

export const AMENITY_TAGS: OsmTags[] = [
  {name: 'Café Hélène', amenity: 'cafe'},
  {name: 'Alderwick Library', amenity: 'library'},
  {name: 'Spoke & Sprocket', shop: 'bicycle'},
  {name: 'Wend Lido', leisure: 'sports_centre'},
  {name: 'Granary Bakery', shop: 'bakery'},
];
