import sortedIndexOf from 'lodash/sortedIndexOf';
import {
  E7_PER_DEGREE,
  type OsmData,
  type OsmElement,
  type OsmNodes,
  type OsmRelation,
  type OsmTags,
  type OsmWay,
} from './osmData';

const INITIAL_NODE_CAPACITY = 1024;
const NO_TAGS: OsmTags = {};
const SORT_ADVICE = 'sort the file with `osmium sort`';

function resizeArray<T extends Float64Array | Int32Array>(
  array: T,
  length: number,
): T {
  const resized = new (array.constructor as new (length: number) => T)(length);
  resized.set(array.subarray(0, length));
  return resized;
}

/** Accumulates elements in the standard order: nodes by ascending id, then ways, then relations. */
export class OsmCollector {
  private nodeCount = 0;
  private readonly nodes: OsmNodes = {
    ids: new Float64Array(),
    latsE7: new Int32Array(),
    lonsE7: new Int32Array(),
    tagsByIndex: new Map(),
  };
  private readonly ways: OsmWay[] = [];
  private readonly relations: OsmRelation[] = [];

  addElement(element: OsmElement): void {
    if (element.type === 'node') {
      this.addNode(element);
    } else if (element.type === 'way') {
      this.resizeNodes(this.nodeCount);
      // sortedIndexOf returns -1, which is MISSING_NODE, for an absent id.
      const nodeIndexes = Int32Array.from(
        element.refs.map(id => sortedIndexOf(this.nodes.ids, id)),
      );
      this.ways.push({
        id: element.id,
        nodeIndexes,
        tags: element.tags ?? NO_TAGS,
      });
    } else if (element.type === 'relation' && element.tags) {
      this.relations.push({
        id: element.id,
        members: element.members,
        tags: element.tags,
      });
    }
  }

  getData(): OsmData {
    this.resizeNodes(this.nodeCount);
    return {nodes: this.nodes, ways: this.ways, relations: this.relations};
  }

  private addNode({id, lat, lon, tags}: OsmElement & {type: 'node'}): void {
    const {nodes, nodeCount} = this;
    if (this.ways.length > 0 || id <= nodes.ids[nodeCount - 1]) {
      throw new Error(`node ${id} is out of order; ${SORT_ADVICE}`);
    }
    if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
      throw new Error(
        `node ${id} has invalid coordinates lat=${lat}, lon=${lon}`,
      );
    }
    if (nodeCount === nodes.ids.length) {
      this.resizeNodes(Math.max(INITIAL_NODE_CAPACITY, 2 * nodeCount));
    }
    nodes.ids[nodeCount] = id;
    nodes.latsE7[nodeCount] = Math.round(lat * E7_PER_DEGREE);
    nodes.lonsE7[nodeCount] = Math.round(lon * E7_PER_DEGREE);
    if (tags) {
      nodes.tagsByIndex.set(nodeCount, tags);
    }
    this.nodeCount++;
  }

  private resizeNodes(capacity: number): void {
    const {nodes} = this;
    if (nodes.ids.length !== capacity) {
      nodes.ids = resizeArray(nodes.ids, capacity);
      nodes.latsE7 = resizeArray(nodes.latsE7, capacity);
      nodes.lonsE7 = resizeArray(nodes.lonsE7, capacity);
    }
  }
}

export function createOsmData(elements: Iterable<OsmElement>): OsmData {
  const collector = new OsmCollector();
  for (const element of elements) {
    collector.addElement(element);
  }
  return collector.getData();
}
