import {ACCESS_FLAGS, isStreet} from '../../routing/graph/edgeFlags';
import {splitAtMissingNodes, type OsmData} from '../osm/osmData';
import {parseBarrier} from './tags/parseBarrier';
import {parseWayFlags} from './tags/parseWayFlags';

/** Consecutive OpenStreetMap nodes with the same flags and name. */
export interface WaySection {
  nodeIndexes: number[];
  flags: number;
  name: string | null;
}

function listRoutableWays(osm: OsmData): WaySection[] {
  return osm.ways.flatMap(({nodeIndexes, tags}) => {
    const flags = parseWayFlags(tags);
    const name = tags.name ?? tags.ref ?? null;
    return flags === null
      ? []
      : splitAtMissingNodes(nodeIndexes).map(run => ({
          nodeIndexes: Array.from(run),
          flags,
          name,
        }));
  });
}

/** The number of segments that meet at each node. */
function countNodeDegrees(
  ways: readonly WaySection[],
  nodeCount: number,
): Uint16Array {
  const degrees = new Uint16Array(nodeCount);
  for (const {nodeIndexes} of ways) {
    for (let index = 1; index < nodeIndexes.length; index++) {
      degrees[nodeIndexes[index - 1]]++;
      degrees[nodeIndexes[index]]++;
    }
  }
  return degrees;
}

/** Splits the routable ways at junctions and at missing nodes, and closes the segments that touch a barrier. */
export function splitWays(osm: OsmData): WaySection[] {
  const ways = listRoutableWays(osm);
  const degrees = countNodeDegrees(ways, osm.nodes.ids.length);

  function getBlockedFlags(nodeIndex: number, wayFlags: number): number {
    const tags = osm.nodes.tagsByIndex.get(nodeIndex);
    // A gate that is mapped on a junction closes the side way, not the street.
    const isStreetJunction = degrees[nodeIndex] > 2 && isStreet(wayFlags);
    return tags && !isStreetJunction ? parseBarrier(tags) : 0;
  }

  const sections: WaySection[] = [];
  for (const way of ways) {
    let section: WaySection | undefined;
    for (let index = 1; index < way.nodeIndexes.length; index++) {
      const from = way.nodeIndexes[index - 1];
      const to = way.nodeIndexes[index];
      const flags =
        way.flags &
        ~(getBlockedFlags(from, way.flags) | getBlockedFlags(to, way.flags));
      if (section?.flags !== flags || degrees[from] > 2) {
        section = {nodeIndexes: [from], flags, name: way.name};
        sections.push(section);
      }
      section.nodeIndexes.push(to);
    }
  }
  return sections.filter(({flags}) => flags & ACCESS_FLAGS);
}
