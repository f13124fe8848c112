import {reverseFlags} from '../../routing/graph/edgeFlags';
import type {WaySection} from './splitWays';

export function getEndNodes({nodeIndexes}: WaySection): [number, number] {
  return [nodeIndexes[0], nodeIndexes[nodeIndexes.length - 1]];
}

/** A section that starts and ends at the same node is listed there twice. */
export function groupByEndNode(
  sections: readonly WaySection[],
): Map<number, WaySection[]> {
  const sectionsByNode = new Map<number, WaySection[]>();
  for (const section of sections) {
    for (const node of getEndNodes(section)) {
      sectionsByNode.set(node, [...(sectionsByNode.get(node) ?? []), section]);
    }
  }
  return sectionsByNode;
}

function reverseSection({nodeIndexes, flags, name}: WaySection): WaySection {
  return {
    nodeIndexes: nodeIndexes.toReversed(),
    flags: reverseFlags(flags),
    name,
  };
}

/** Joins the sections that continue each other, with equal flags and name, where nothing else meets them. */
export function contractSections(
  sections: readonly WaySection[],
): WaySection[] {
  const sectionsByNode = groupByEndNode(sections);
  const remainingSections = new Set(sections);

  function extendChain(chain: WaySection): WaySection {
    for (;;) {
      const [, lastNode] = getEndNodes(chain);
      const meetingSections = sectionsByNode.get(lastNode)!;
      const next = meetingSections.find(section =>
        remainingSections.has(section),
      );
      if (!next || meetingSections.length !== 2) {
        return chain;
      }
      const continuation =
        next.nodeIndexes[0] === lastNode ? next : reverseSection(next);
      if (
        continuation.flags !== chain.flags ||
        continuation.name !== chain.name
      ) {
        return chain;
      }
      remainingSections.delete(next);
      chain.nodeIndexes.push(...continuation.nodeIndexes.slice(1));
    }
  }

  const chains: WaySection[] = [];
  for (const section of remainingSections) {
    remainingSections.delete(section);
    const extendedAtStart = extendChain(reverseSection(section));
    chains.push(extendChain(reverseSection(extendedAtStart)));
  }
  return chains;
}
