/** Node indexes along a line; closed when the last equals the first. */
export type Chain = readonly number[];

export function isClosedChain(chain: ArrayLike<number>): boolean {
  return chain.length >= 4 && chain[0] === chain[chain.length - 1];
}

/** Joins chains end to end. With `isDirected`, a chain is never reversed. */
export function joinChains(
  chains: readonly Chain[],
  isDirected: boolean,
): Chain[] {
  const remainingChains = new Set(chains);
  const chainsByEndNode = new Map<number, Chain[]>();
  for (const chain of chains) {
    for (const nodeIndex of [chain[0], chain[chain.length - 1]]) {
      chainsByEndNode.set(nodeIndex, [
        ...(chainsByEndNode.get(nodeIndex) ?? []),
        chain,
      ]);
    }
  }

  function extendChain(joined: number[], isBackward: boolean): void {
    while (!isClosedChain(joined)) {
      const endNode = joined[joined.length - 1];
      const next = chainsByEndNode
        .get(endNode)
        ?.find(
          chain =>
            remainingChains.has(chain) &&
            (!isDirected || (chain[0] === endNode) !== isBackward),
        );
      if (!next) {
        return;
      }
      remainingChains.delete(next);
      joined.push(...(next[0] === endNode ? next : next.toReversed()).slice(1));
    }
  }

  const joinedChains: Chain[] = [];
  for (const chain of remainingChains) {
    remainingChains.delete(chain);
    const joined = chain.toReversed();
    extendChain(joined, true);
    extendChain(joined.reverse(), false);
    joinedChains.push(joined);
  }
  return joinedChains;
}
