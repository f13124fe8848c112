import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import type {CallableRequest, CallableResult} from '../../../common/callables';
import {getBounds} from '../../../common/geometry/bounds';
import {padBounds} from '../../../common/geometry/boundsOperations';
import {getDistanceM} from '../../../common/geometry/distance';
import {getTileAt, getTileBounds} from '../../../common/geometry/tiles';
import type {Position} from '../../../common/schemas/position';
import type {MapStore} from '../mapStore/mapStore';
import {requireRegions} from '../mapStore/requireRegions';
import {
  SEARCH_ZOOMS,
  searchLayer,
  type SearchEntry,
  type SearchTile,
} from './searchLayer';
import {splitSearchTerms} from './splitSearchTerms';

export const MAX_RESULT_COUNT = 12;
const MAX_TERM_COUNT = 8;
const MAX_TOWN_TERM_COUNT = 3;
/** Tried in order until one finds a match. Two edits cover a pair of swapped letters. */
const EDIT_DISTANCES = [0, 1, 2];
/** A term needs this many more letters than edits; shorter terms would match almost anything. */
const MIN_UNEDITED_LENGTH = 3;
/** Exceeds the error of `biasPosition`, which the app rounds to a grid of about 5 km. */
const COVERAGE_MARGIN_M = 5000;
const TOWN_DISTANCE_FACTOR = 0.1;
const NOTABLE_DISTANCE_FACTOR = 0.3;

function readSearchTiles(store: MapStore, position: Position): SearchTile[] {
  const offsets = [-1, 0, 1];
  return Object.values(SEARCH_ZOOMS)
    .map(zoom => getTileAt(position, zoom))
    .flatMap(({zoom, x, y}) =>
      offsets.flatMap(dy => offsets.map(dx => ({zoom, x: x + dx, y: y + dy}))),
    )
    .flatMap(tile =>
      store
        .findRegions(getTileBounds(tile))
        .flatMap(region => region.readTile(searchLayer, tile) ?? []),
    );
}

/** Entries that match every term, at least one of them by name and not only by locality. */
function findMatches(
  tiles: SearchTile[],
  terms: string[],
  editDistance: number,
): SearchEntry[] {
  return tiles.flatMap(({entries, index}) =>
    index
      .search(terms.join(' '), {
        combineWith: 'AND',
        prefix: true,
        fuzzy: term =>
          Math.max(
            0,
            Math.min(editDistance, term.length - MIN_UNEDITED_LENGTH),
          ),
        filter: ({match}) =>
          Object.values(match).some(fields => fields.includes('names')),
      })
      .map(({id}) => entries[id]),
  );
}

function isExactMatch(
  {name, aliases, locality}: SearchEntry,
  terms: string[],
): boolean {
  const query = terms.join(' ');
  return [`${name}`, `${name} ${locality}`, ...aliases].some(
    text => splitSearchTerms(text).join(' ') === query,
  );
}

/** A mistyped query has no exact match; a name of as many words is most likely the one meant. */
function isWholeNameMatch(
  entry: SearchEntry,
  terms: string[],
  editDistance: number,
): boolean {
  return editDistance === 0
    ? isExactMatch(entry, terms)
    : splitSearchTerms(entry.name ?? '').length === terms.length;
}

function rankMatches(
  matches: SearchEntry[],
  terms: string[],
  editDistance: number,
  position: Position,
): SearchEntry[] {
  const getWeightedDistanceM = (entry: SearchEntry): number =>
    getDistanceM(position, entry.position) *
    (entry.category === 'town'
      ? TOWN_DISTANCE_FACTOR
      : entry.isNotable
        ? NOTABLE_DISTANCE_FACTOR
        : 1);
  return sortBy(
    matches,
    entry => !isWholeNameMatch(entry, terms, editDistance),
    getWeightedDistanceM,
  );
}

/** The town that ends a query such as "Hauptstraße Heidelberg". */
function findTrailingTown(
  tiles: SearchTile[],
  terms: string[],
  position: Position,
): SearchEntry | undefined {
  for (
    let termCount = Math.min(MAX_TOWN_TERM_COUNT, terms.length - 1);
    termCount > 0;
    termCount--
  ) {
    const townTerms = terms.slice(-termCount);
    const towns = findMatches(tiles, townTerms, 0).filter(
      entry => entry.category === 'town' && isExactMatch(entry, townTerms),
    );
    if (towns.length > 0) {
      return rankMatches(towns, townTerms, 0, position)[0];
    }
  }
  return undefined;
}

export function searchPois(
  store: MapStore,
  {query, biasPosition}: CallableRequest<'searchPois'>,
): CallableResult<'searchPois'> {
  const terms = splitSearchTerms(query).slice(0, MAX_TERM_COUNT);
  const nearbyTiles = readSearchTiles(store, biasPosition);
  const town = findTrailingTown(nearbyTiles, terms, biasPosition);
  const tiles = town
    ? [...new Set([...nearbyTiles, ...readSearchTiles(store, town.position)])]
    : nearbyTiles;
  for (const editDistance of EDIT_DISTANCES) {
    const matches = findMatches(tiles, terms, editDistance);
    if (matches.length > 0) {
      const distinctMatches = uniqBy(
        rankMatches(matches, terms, editDistance, biasPosition),
        ({id, name, category, locality}) =>
          // Branches of a shop share a name; any other repeat is one place that is mapped twice.
          category === 'other' ? id : `${name}|${category}|${locality}`,
      );
      return {
        pois: distinctMatches
          .slice(0, MAX_RESULT_COUNT)
          .map(({aliases: _aliases, ...poi}) => poi),
      };
    }
  }
  // Outside the map data, an empty result would wrongly suggest a misspelled query.
  requireRegions(
    store,
    padBounds(getBounds([biasPosition]), COVERAGE_MARGIN_M),
  );
  return {pois: []};
}
