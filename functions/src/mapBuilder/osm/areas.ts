import type {Position} from '../../../../common/schemas/position';
import {isClosedChain, joinChains, type Chain} from './joinChains';
import {
  getNodePosition,
  MISSING_NODE,
  type OsmData,
  type OsmNodes,
  type OsmRelation,
  type OsmTags,
  type OsmWay,
} from './osmData';

/** Closed: the last position equals the first. */
export type Ring = Position[];

export interface OsmArea {
  /** Type prefix and id, such as `w123`. */
  id: string;
  tags: OsmTags;
  /** Each polygon is an outer ring followed by its holes. */
  polygons: Ring[][];
}

export function isInsideRing({lat, lon}: Position, ring: Ring): boolean {
  let isInside = false;
  for (let index = 1; index < ring.length; index++) {
    const from = ring[index - 1];
    const to = ring[index];
    if (
      from.lat > lat !== to.lat > lat &&
      lon <
        from.lon +
          ((to.lon - from.lon) * (lat - from.lat)) / (to.lat - from.lat)
    ) {
      isInside = !isInside;
    }
  }
  return isInside;
}

export function groupRings(outerRings: Ring[], innerRings: Ring[]): Ring[][] {
  return outerRings.map(outer => [
    outer,
    ...innerRings.filter(inner => isInsideRing(inner[0], outer)),
  ]);
}

export function listPresentNodes(way: OsmWay): Chain {
  return [...way.nodeIndexes].filter(nodeIndex => nodeIndex !== MISSING_NODE);
}

/** A ring that the edge of the extract cuts open is closed with a straight line. */
function createRing(nodes: OsmNodes, chain: Chain): Ring {
  return (isClosedChain(chain) ? chain : [...chain, chain[0]]).map(nodeIndex =>
    getNodePosition(nodes, nodeIndex),
  );
}

function assemblePolygons(
  relation: OsmRelation,
  nodes: OsmNodes,
  waysById: Map<number, OsmWay>,
): Ring[][] {
  function assembleRings(isInner: boolean): Ring[] {
    const chains = relation.members
      .filter(
        ({type, role}) => type === 'way' && (role === 'inner') === isInner,
      )
      .flatMap(({ref}) => waysById.get(ref) ?? [])
      .map(listPresentNodes)
      .filter(chain => chain.length >= 2);
    return joinChains(chains, false)
      .filter(chain => chain.length >= 3)
      .map(chain => createRing(nodes, chain));
  }
  return groupRings(assembleRings(false), assembleRings(true));
}

/** The closed ways and multipolygon relations whose tags satisfy `isSelected`. */
export function* listAreas(
  osm: OsmData,
  isSelected: (tags: OsmTags) => boolean,
): Generator<OsmArea> {
  for (const way of osm.ways) {
    const chain =
      isClosedChain(way.nodeIndexes) && isSelected(way.tags)
        ? listPresentNodes(way)
        : [];
    if (chain.length >= 3) {
      yield {
        id: `w${way.id}`,
        tags: way.tags,
        polygons: [[createRing(osm.nodes, chain)]],
      };
    }
  }
  const waysById = new Map(osm.ways.map(way => [way.id, way]));
  for (const relation of osm.relations) {
    const polygons =
      relation.tags.type === 'multipolygon' && isSelected(relation.tags)
        ? assemblePolygons(relation, osm.nodes, waysById)
        : [];
    if (polygons.length > 0) {
      yield {id: `r${relation.id}`, tags: relation.tags, polygons};
    }
  }
}
