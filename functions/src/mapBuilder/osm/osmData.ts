import type {Position} from '../../../../common/schemas/position';

/** OpenStreetMap stores coordinates as integer multiples of 1e-7 degrees. */
export const E7_PER_DEGREE = 1e7;
/** The node index of a reference to a node that the extract does not contain. */
export const MISSING_NODE = -1;

export type OsmTags = Readonly<Partial<Record<string, string>>>;

export interface OsmMember {
  type: 'node' | 'way' | 'relation';
  ref: number;
  role: string;
}

/** An element as a PBF file holds it. */
export type OsmElement =
  | {type: 'node'; id: number; lat: number; lon: number; tags?: OsmTags}
  | {type: 'way'; id: number; refs: number[]; tags?: OsmTags}
  | {type: 'relation'; id: number; members: OsmMember[]; tags?: OsmTags};

/** Parallel arrays, addressed by node index, in ascending order of id. */
export interface OsmNodes {
  ids: Float64Array;
  latsE7: Int32Array;
  lonsE7: Int32Array;
  /** Holds only the nodes that have tags. */
  tagsByIndex: Map<number, OsmTags>;
}

export interface OsmWay {
  id: number;
  nodeIndexes: Int32Array;
  tags: OsmTags;
}

export interface OsmRelation {
  id: number;
  members: OsmMember[];
  tags: OsmTags;
}

export interface OsmData {
  nodes: OsmNodes;
  ways: OsmWay[];
  relations: OsmRelation[];
}

export function getNodePosition(nodes: OsmNodes, nodeIndex: number): Position {
  return {
    lat: nodes.latsE7[nodeIndex] / E7_PER_DEGREE,
    lon: nodes.lonsE7[nodeIndex] / E7_PER_DEGREE,
  };
}

/** The runs of two or more consecutive nodes that the extract contains. */
export function splitAtMissingNodes(nodeIndexes: Int32Array): Int32Array[] {
  const runs: Int32Array[] = [];
  let startIndex = 0;
  for (let index = 0; index <= nodeIndexes.length; index++) {
    if (index === nodeIndexes.length || nodeIndexes[index] === MISSING_NODE) {
      if (index - startIndex >= 2) {
        runs.push(nodeIndexes.subarray(startIndex, index));
      }
      startIndex = index + 1;
    }
  }
  return runs;
}
