import maxBy from 'lodash/maxBy';
import uniqBy from 'lodash/uniqBy';
import {getBounds} from '../../../../common/geometry/bounds';
import {getBoundsCenter} from '../../../../common/geometry/boundsOperations';
import type {
  PoiCategory,
  PointOfInterest,
} from '../../../../common/schemas/pois';
import type {Position} from '../../../../common/schemas/position';
import {listAreas, listPresentNodes} from '../osm/areas';
import {isClosedChain} from '../osm/joinChains';
import {getNodePosition, type OsmData, type OsmTags} from '../osm/osmData';
import {classifyPoi, isNotablePoi} from './classifyPoi';

export interface TaggedPoi {
  poi: PointOfInterest;
  tags: OsmTags;
}

function createPoi(
  id: string,
  tags: OsmTags,
  category: PoiCategory,
  {lat, lon}: Position,
): TaggedPoi {
  const position = {lat: Number(lat.toFixed(6)), lon: Number(lon.toFixed(6))};
  return {
    poi: {
      id,
      name: tags.name ?? null,
      category,
      position,
      isNotable: isNotablePoi(tags, category),
    },
    tags,
  };
}

function* listPois(osm: OsmData): Generator<TaggedPoi> {
  for (const [nodeIndex, tags] of osm.nodes.tagsByIndex) {
    const category = classifyPoi(tags);
    if (category) {
      yield createPoi(
        `n${osm.nodes.ids[nodeIndex]}`,
        tags,
        category,
        getNodePosition(osm.nodes, nodeIndex),
      );
    }
  }
  for (const {id, tags, polygons} of listAreas(
    osm,
    areaTags => classifyPoi(areaTags) !== null,
  )) {
    const [outerRing] = maxBy(polygons, ([ring]) => ring.length)!;
    yield createPoi(
      id,
      tags,
      classifyPoi(tags)!,
      getBoundsCenter(getBounds(outerRing)),
    );
  }
  for (const way of osm.ways) {
    const areaCategory = classifyPoi(way.tags);
    const isStreet =
      way.tags.highway && way.tags.name && way.tags.highway !== 'platform';
    const category =
      isClosedChain(way.nodeIndexes) && areaCategory
        ? null
        : (areaCategory ?? (isStreet ? 'street' : null));
    const chain = category ? listPresentNodes(way) : [];
    if (category && chain.length > 0) {
      yield createPoi(
        `w${way.id}`,
        way.tags,
        category,
        getNodePosition(osm.nodes, chain[chain.length >> 1]),
      );
    }
  }
}

/** Every point of interest, and one `street` for each named way. A sight that is mapped in parts appears once. */
export function extractPois(osm: OsmData): TaggedPoi[] {
  return uniqBy([...listPois(osm)], ({poi, tags}) =>
    poi.isNotable && tags.wikidata
      ? `${poi.category} ${tags.wikidata}`
      : poi.id,
  );
}
