import groupBy from 'lodash/groupBy';
import minBy from 'lodash/minBy';
import partition from 'lodash/partition';
import {getBounds} from '../../../../common/geometry/bounds';
import {getBoundsCenter} from '../../../../common/geometry/boundsOperations';
import {getDistanceM} from '../../../../common/geometry/distance';
import {getTileAt, getTileKey} from '../../../../common/geometry/tiles';
import type {TileCoordinate} from '../../../../common/schemas/position';
import {POI_LAYER_ZOOM, poiLayer} from '../../poi/poiLayer';
import {
  SEARCH_ZOOMS,
  searchLayer,
  type SearchEntry,
} from '../../poi/searchLayer';
import type {BuildContext} from '../buildContext';
import {createLocalityFinder} from './createLocalityFinder';
import {extractPois, type TaggedPoi} from './extractPois';

const ALIAS_KEYS = ['name:en', 'alt_name', 'short_name'];
/** Without a locality, ways of one name in the same tile at this zoom count as one street. */
const STREET_GROUP_ZOOM = 12;

interface ZoomedEntry extends SearchEntry {
  zoom: number;
}

function groupByTile<T>(
  items: T[],
  getTile: (item: T) => TileCoordinate,
): [TileCoordinate, T[]][] {
  return Object.values(groupBy(items, item => getTileKey(getTile(item)))).map(
    group => [getTile(group[0]), group],
  );
}

function getSearchZoom({poi, tags}: TaggedPoi): number {
  if (tags.place === 'city') {
    return SEARCH_ZOOMS.global;
  }
  if (tags.place === 'town') {
    return SEARCH_ZOOMS.national;
  }
  return poi.category === 'town' || poi.isNotable
    ? SEARCH_ZOOMS.regional
    : SEARCH_ZOOMS.local;
}

/** A street consists of many ways; the one nearest to their centre represents it. */
function mergeStreets(ways: ZoomedEntry[]): ZoomedEntry[] {
  const groups = groupBy(
    ways,
    way =>
      `${way.name}|${way.locality ?? getTileKey(getTileAt(way.position, STREET_GROUP_ZOOM))}`,
  );
  return Object.values(groups).map(group => {
    const center = getBoundsCenter(getBounds(group.map(way => way.position)));
    return minBy(group, way => getDistanceM(center, way.position))!;
  });
}

function createSearchEntries(taggedPois: TaggedPoi[]): ZoomedEntry[] {
  const findLocality = createLocalityFinder(taggedPois);
  const entries = taggedPois
    .filter(({poi}) => poi.name)
    .map(({poi, tags}) => {
      const locality = findLocality(poi.position);
      return {
        ...poi,
        locality: locality === poi.name ? null : locality,
        aliases: ALIAS_KEYS.flatMap(key => tags[key]?.split(';') ?? []),
        zoom: getSearchZoom({poi, tags}),
      };
    });
  const [streetWays, otherEntries] = partition(
    entries,
    entry => entry.category === 'street',
  );
  return [...otherEntries, ...mergeStreets(streetWays)];
}

export function buildPoiTiles({osm, writeTile}: BuildContext): void {
  const taggedPois = extractPois(osm);
  const listedPois = taggedPois
    .map(({poi}) => poi)
    .filter(({category}) => category !== 'street' && category !== 'other');
  for (const [tile, pois] of groupByTile(listedPois, poi =>
    getTileAt(poi.position, POI_LAYER_ZOOM),
  )) {
    writeTile(poiLayer, tile, {pois});
  }
  for (const [tile, entries] of groupByTile(
    createSearchEntries(taggedPois),
    entry => getTileAt(entry.position, entry.zoom),
  )) {
    writeTile(searchLayer, tile, {
      entries: entries.map(({zoom: _zoom, ...entry}) => entry),
    });
  }
}
