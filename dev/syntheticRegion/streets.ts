import type {OsmTags} from '../../functions/src/mapBuilder/osm/osmData';
import {COLLINEAR_TOLERANCE_M, type Cut} from './blocks';
import {BANK_OFFSET_M, findNearest, type District} from './districts';
import {TOWN_CENTER} from './landscape';
import {createName, STREET_SUFFIXES} from './names';
import {getLength, getPointAlong, listEdges, type Segment} from './plane';

const TOWN_BRIDGE_RANGE_M = 2800;
const PEDESTRIAN_ZONE_RADIUS_M = 200;
const MAIN_ROAD_COLUMNS = [4, 8, 11];
const MAIN_ROAD_ROWS = [-3, 1];
const TRACK_TAGS = {highway: 'track', surface: 'gravel'};

export interface Street {
  segment: Segment;
  tags: OsmTags;
}

function isOnBank(segment: Segment): boolean {
  return segment.every(
    ({y}) => Math.abs(Math.abs(y) - BANK_OFFSET_M) < COLLINEAR_TOLERANCE_M,
  );
}

/** The borders between two columns, or two rows, of districts join up into one long road. */
function getBorderTags(first: District, second: District): OsmTags {
  const landUses = [first.landUse, second.landUse];
  const column = Math.min(first.column, second.column);
  const row = Math.min(first.row, second.row);
  const isMainColumn =
    first.column !== second.column && MAIN_ROAD_COLUMNS.includes(column);
  const isMainRow = first.row !== second.row && MAIN_ROAD_ROWS.includes(row);
  const isNorthSouth = isMainColumn || (!isMainRow && first.row === second.row);
  const name = isNorthSouth
    ? createName(column, ['Road'])
    : createName(30 + row, ['Avenue']);
  if (landUses.every(landUse => landUse === 'wood')) {
    return TRACK_TAGS;
  }
  if (isMainColumn || isMainRow) {
    return {highway: 'secondary', name, sidewalk: 'both', cycleway: 'lane'};
  }
  if (landUses.includes('urban') && landUses.includes('farmland')) {
    return {
      highway: 'cycleway',
      name: 'Town Greenway',
      foot: 'designated',
      surface: 'asphalt',
    };
  }
  if (landUses.includes('urban') || landUses.includes('village')) {
    return {
      highway:
        (isNorthSouth ? column : row) % 2 === 0 ? 'tertiary' : 'residential',
      name,
    };
  }
  return (isNorthSouth ? column : row) % 2 === 0
    ? {highway: 'unclassified', name}
    : TRACK_TAGS;
}

function listBorderStreets(districts: District[]): Street[] {
  return districts.flatMap((district, districtIndex) =>
    listEdges(district.polygon).flatMap((segment): Street | [] => {
      if (isOnBank(segment)) {
        const name = district.row > 0 ? 'Riverside Way' : 'Towpath';
        return {
          segment,
          tags: {
            highway: 'cycleway',
            name,
            foot: 'designated',
            surface: 'asphalt',
          },
        };
      }
      const outsidePoint = getPointAlong(segment, 0.5, -0.01);
      const neighbor = findNearest(districts, outsidePoint);
      if (neighbor === district) {
        return {segment, tags: TRACK_TAGS};
      }
      return districts.indexOf(neighbor) > districtIndex
        ? {segment, tags: getBorderTags(district, neighbor)}
        : [];
    }),
  );
}

function listBridges(districts: District[]): Street[] {
  const bankDistricts = districts.filter(({row}) => row === 1);
  return bankDistricts.slice(1).flatMap((eastDistrict, column): Street | [] => {
    const westDistrict = bankDistricts[column];
    const x = (westDistrict.x + eastDistrict.x) / 2;
    const roadTags = getBorderTags(westDistrict, eastDistrict);
    const tags = {
      ...roadTags,
      name: createName(column, ['Bridge']),
      bridge: 'yes',
    };
    return Math.abs(x) < TOWN_BRIDGE_RANGE_M || column % 2 === 0
      ? {
          segment: [
            {x, y: -BANK_OFFSET_M},
            {x, y: BANK_OFFSET_M},
          ],
          tags,
        }
      : [];
  });
}

function getCutTags(
  {segment, landUse, depth}: Cut,
  cutIndex: number,
): OsmTags | null {
  switch (landUse) {
    case 'wood':
      return {
        highway: 'path',
        surface: 'dirt',
        ...(depth === 0 && {name: createName(cutIndex, ['Trail'])}),
      };
    case 'park':
      return {highway: 'footway', surface: 'fine_gravel', bicycle: 'yes'};
    case 'farmland':
      return depth === 0 ? TRACK_TAGS : null;
    default: {
      const isCentral =
        getLength(getPointAlong(segment, 0.5), TOWN_CENTER) <
        PEDESTRIAN_ZONE_RADIUS_M;
      const name = createName(
        cutIndex,
        depth < 2 ? ['Street'] : STREET_SUFFIXES.slice(1),
      );
      return isCentral
        ? {highway: 'living_street', name, surface: 'paving_stones'}
        : {highway: 'residential', name};
    }
  }
}

export function listStreets(districts: District[], cuts: Cut[]): Street[] {
  const cutStreets = cuts.flatMap((cut, cutIndex) => {
    const tags = getCutTags(cut, cutIndex);
    return tags ? {segment: cut.segment, tags} : [];
  });
  return [
    ...listBorderStreets(districts),
    ...listBridges(districts),
    ...cutStreets,
  ];
}
