import maxBy from 'lodash/maxBy';
import type {Position} from '../../../../common/schemas/position';
import {containsEdge, type NodeSet} from '../graph/components';
import {listEntries, type Entry} from '../graph/listEntries';
import {isEdgeOpen, type RoadGraph} from '../graph/roadGraph';

/** A component with less than this multiple of the target in paths offers little choice of loops. */
const MIN_COMPONENT_LENGTH_RATIO = 2;

function getComponentLengthM(graph: RoadGraph, component: NodeSet): number {
  let lengthM = 0;
  for (let edge = 0; edge < graph.edgeCount; edge++) {
    if (isEdgeOpen(graph, edge) && containsEdge(graph, component, edge)) {
      lengthM += graph.edgeLengthsM[edge];
    }
  }
  return lengthM;
}

/** The nearest entry into a component with room for the loop, or else the entry into the largest one. */
export function findStart(
  graph: RoadGraph,
  start: Position,
  targetDistanceM: number,
): Entry | undefined {
  const smallEntries: {entry: Entry; lengthM: number}[] = [];
  for (const entry of listEntries(graph, start)) {
    const lengthM = getComponentLengthM(graph, entry.component);
    if (lengthM >= MIN_COMPONENT_LENGTH_RATIO * targetDistanceM) {
      return entry;
    }
    smallEntries.push({entry, lengthM});
  }
  return maxBy(smallEntries, 'lengthM')?.entry;
}
