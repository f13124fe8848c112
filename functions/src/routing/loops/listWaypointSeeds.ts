import {hasOneWays} from '../graph/edgeFlags';
import {getArcsLengthM, reverseArcs} from '../graph/roadGraph';
import type {OpenLoop} from './closeLoop';
import {
  findWaypointPaths,
  SECTOR_COUNT,
  type LegOptions,
} from './findWaypointPaths';
import type {LoopSearch} from './loopSearch';

/** Consecutive sectors are far apart in this order, so that any prefix of the seeds is spread out. */
const SECTOR_ORDER = Array.from(
  {length: SECTOR_COUNT},
  (_, index) => (index * 5) % SECTOR_COUNT,
);
/** The legs of a two-leg seed leave the start together for at most this ratio of the target. */
const MAX_STEM_RATIO = 0.03;
/** The lengths of one-leg seeds, as ratios of the target, in order of use. */
const ONE_LEG_RATIOS = [0.33, 0.2, 0.43, 0.1];

/** Seeds that fix the way out and the way back, in the first of `sectorGaps` that keeps the two apart. */
function listTwoLegSeeds(
  search: LoopSearch,
  legOptions: LegOptions,
  sectorGaps: readonly number[],
): OpenLoop[] {
  const outboundPaths = findWaypointPaths(search, legOptions);
  const inboundPaths = hasOneWays(search.graph.sport)
    ? findWaypointPaths(search, {...legOptions, isInbound: true})
    : outboundPaths;
  return SECTOR_ORDER.flatMap(sector => {
    const prefix = outboundPaths[sector];
    const hasShortStem = (path: number[]): boolean =>
      getArcsLengthM(
        search.graph,
        prefix.filter((arc, index) => arc === path[index]),
      ) <=
      MAX_STEM_RATIO * search.networkTargetM;
    const inbound = sectorGaps
      .map(gap => inboundPaths[(sector + gap) % SECTOR_COUNT])
      .find(path => path.length > 0 && hasShortStem(path));
    return prefix.length > 0 && inbound
      ? {
          prefix,
          suffix: reverseArcs(inbound),
          preference: legOptions.preference,
          isNarrow: true,
        }
      : [];
  });
}

/** Seeds in every direction, on quiet ground and on the sport's preferred surface. Their short gaps are cheap to close. */
export function listInitialSeeds(search: LoopSearch): OpenLoop[] {
  const surfacePreference =
    search.graph.sport === 'ride' ? 'cycleway' : 'offRoad';
  return [
    ...listTwoLegSeeds(
      search,
      {preference: 'quiet', distanceRatio: 0.28, sectorOffset: 0},
      [2, 3, 4, 1],
    ),
    ...listTwoLegSeeds(
      search,
      {preference: surfacePreference, distanceRatio: 0.24, sectorOffset: 0.5},
      [3, 4, 2, 1],
    ),
  ];
}

/** More seeds, for as long as the candidates fall short. Those with one leg cost more, and succeed in sparse networks. */
export function* listFurtherSeeds(
  search: LoopSearch,
): Generator<OpenLoop, void> {
  yield* listTwoLegSeeds(
    search,
    {preference: 'quiet', distanceRatio: 0.33, sectorOffset: 0.75},
    [1, 2],
  );
  for (const distanceRatio of ONE_LEG_RATIOS) {
    const paths = findWaypointPaths(search, {
      preference: 'quiet',
      distanceRatio,
      sectorOffset: 0,
    });
    for (const sector of SECTOR_ORDER.filter(
      index => paths[index].length > 0,
    )) {
      yield {prefix: paths[sector], suffix: [], preference: 'quiet'};
    }
  }
}
