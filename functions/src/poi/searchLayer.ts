import MiniSearch from 'minisearch';
import type {PointOfInterest} from '../../../common/schemas/pois';
import type {TileLayer} from '../mapStore/tileLayer';
import {splitSearchTerms} from './splitSearchTerms';

/**
 * An entry is stored at one of these zooms, and a search reads the 3 × 3 tiles around its position
 * at each. The better known a place is, the lower its zoom and the farther away it is found.
 */
export const SEARCH_ZOOMS = {global: 0, national: 4, regional: 8, local: 11};

export interface SearchEntry extends PointOfInterest {
  locality: string | null;
  aliases: string[];
}

export interface SearchTile {
  entries: SearchEntry[];
  /** The id of a result is its index in `entries`. */
  index: MiniSearch;
}

export const searchLayer: TileLayer<{entries: SearchEntry[]}, SearchTile> = {
  name: 'search',
  load({entries}) {
    const index = new MiniSearch({
      fields: ['names', 'locality'],
      tokenize: splitSearchTerms,
      processTerm: term => term,
    });
    index.addAll(
      entries.map(({name, aliases, locality}, id) => ({
        id,
        names: [name, ...aliases].join(' '),
        locality,
      })),
    );
    return {entries, index};
  },
  memoryFactor: 8,
};
