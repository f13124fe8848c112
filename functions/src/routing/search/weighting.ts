import memoize from 'lodash/memoize';
import type {RouteSport} from '../../../../common/schemas/routing';
import {
  EDGE_FLAG_COMBINATION_COUNT,
  EdgeFlag,
  getRoadClass,
  isOffRoad,
  isStreet,
  RoadClass,
} from '../graph/edgeFlags';
import {BEARING_UNITS_PER_TURN} from '../graph/graphLayer';

/** The ground that a search favours. `direct` stays near the shortest path. */
export type Preference = 'quiet' | 'offRoad' | 'cycleway' | 'direct';

/** Costs are in metres of ideal ground, so no factor is below 1. */
export interface Weighting {
  /** Cost of a metre, indexed by edge flags. */
  costFactors: Float32Array;
  costPerRiseM: number;
  /** Indexed by the change of bearing, in bearing units. */
  turnCosts: Float32Array;
}

interface SportWeights {
  roadClassFactors: Record<keyof typeof RoadClass, number>;
  roughFactor: number;
  unpavedFactor: number;
  costPerRiseM: number;
  rightAngleTurnCost: number;
}

const FOOT_FACTORS = {
  primary: 2.6,
  secondary: 2.1,
  tertiary: 1.6,
  residential: 1.25,
  livingStreet: 1.15,
  service: 1.6,
  track: 1.05,
  path: 1.05,
  footway: 1.1,
  sidewalk: 1.3,
  pedestrian: 1.15,
  cycleway: 1.2,
  steps: 3,
};
const RIDE_FACTORS = {
  primary: 2.4,
  secondary: 1.8,
  tertiary: 1.35,
  residential: 1.2,
  livingStreet: 1.4,
  service: 1.6,
  track: 1.1,
  path: 1.3,
  footway: 1.7,
  sidewalk: 1.7,
  pedestrian: 1.8,
  cycleway: 1.2,
  steps: Infinity,
};

const SPORT_WEIGHTS: Record<RouteSport, SportWeights> = {
  run: {
    roadClassFactors: FOOT_FACTORS,
    roughFactor: 1.2,
    unpavedFactor: 1,
    costPerRiseM: 6,
    rightAngleTurnCost: 45,
  },
  walk: {
    roadClassFactors: {...FOOT_FACTORS, steps: 1.6},
    roughFactor: 1.05,
    unpavedFactor: 1,
    costPerRiseM: 4,
    rightAngleTurnCost: 35,
  },
  ride: {
    roadClassFactors: RIDE_FACTORS,
    roughFactor: 2,
    unpavedFactor: 1.9,
    costPerRiseM: 7,
    rightAngleTurnCost: 100,
  },
};

const BUILT_UP_FACTOR = 1.15;
const BESIDE_TRAFFIC_FACTOR = 1.35;
const FAST_TRAFFIC_FACTOR = 1.6;
const ROAD_TUNNEL_FACTOR = 4;
const UNDERPASS_FACTOR = 1.8;
/** A ride's factor on a cycleway is this far from 1, relative to the same way without one. */
const CYCLEWAY_DISCOUNT_RATIO = 0.4;
const UNPREFERRED_SURFACE_FACTOR = 1.8;
const DIRECT_PREFERENCE_STRENGTH = 0.25;
/** Smaller changes of bearing are bends, not turns. */
const MIN_TURN_ANGLE_DEG = 25;

const ROAD_CLASS_NAMES = Object.keys(RoadClass) as (keyof typeof RoadClass)[];

function getQuietFactor(flags: number, sport: RouteSport): number {
  const weights = SPORT_WEIGHTS[sport];
  const applyIf = (flag: number, factor: number): number =>
    flags & flag ? factor : 1;
  const wayFactor =
    weights.roadClassFactors[ROAD_CLASS_NAMES[getRoadClass(flags)]] *
    applyIf(EdgeFlag.fastTraffic, FAST_TRAFFIC_FACTOR) *
    applyIf(EdgeFlag.besideTraffic, BESIDE_TRAFFIC_FACTOR);
  const isRiddenCycleway = sport === 'ride' && flags & EdgeFlag.cycleway;
  return (
    (isRiddenCycleway
      ? 1 + (wayFactor - 1) * CYCLEWAY_DISCOUNT_RATIO
      : wayFactor) *
    (flags & EdgeFlag.green ? 1 : BUILT_UP_FACTOR) *
    applyIf(EdgeFlag.rough, weights.roughFactor) *
    applyIf(EdgeFlag.unpaved, weights.unpavedFactor) *
    applyIf(
      EdgeFlag.tunnel,
      isStreet(flags) ? ROAD_TUNNEL_FACTOR : UNDERPASS_FACTOR,
    )
  );
}

function getCostFactor(
  flags: number,
  sport: RouteSport,
  preference: Preference,
): number {
  const factor = getQuietFactor(flags, sport);
  switch (preference) {
    case 'quiet':
      return factor;
    case 'offRoad':
      return isOffRoad(flags) ? factor : factor * UNPREFERRED_SURFACE_FACTOR;
    case 'cycleway':
      return flags & EdgeFlag.cycleway
        ? factor
        : factor * UNPREFERRED_SURFACE_FACTOR;
    case 'direct':
      return 1 + (factor - 1) * DIRECT_PREFERENCE_STRENGTH;
  }
}

function createWeighting(sport: RouteSport, preference: Preference): Weighting {
  const {costPerRiseM, rightAngleTurnCost} = SPORT_WEIGHTS[sport];
  const strength = preference === 'direct' ? DIRECT_PREFERENCE_STRENGTH : 1;
  return {
    costFactors: new Float32Array(EDGE_FLAG_COMBINATION_COUNT).map((_, flags) =>
      getCostFactor(flags, sport, preference),
    ),
    costPerRiseM: costPerRiseM * strength,
    turnCosts: new Float32Array(BEARING_UNITS_PER_TURN).map((_, change) => {
      const angleDeg =
        (Math.min(change, BEARING_UNITS_PER_TURN - change) * 360) /
        BEARING_UNITS_PER_TURN;
      return angleDeg < MIN_TURN_ANGLE_DEG
        ? 0
        : strength * rightAngleTurnCost * (angleDeg / 90) ** 2;
    }),
  };
}

export const getWeighting = memoize(
  createWeighting,
  (sport, preference) => `${sport}/${preference}`,
);
