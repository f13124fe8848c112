import type {RouteSport} from '../../../../common/schemas/routing';

/** Stored in the low bits of an edge's flags. Motor roads come first, busiest first. */
export const RoadClass = {
  primary: 0,
  secondary: 1,
  tertiary: 2,
  residential: 3,
  livingStreet: 4,
  service: 5,
  track: 6,
  path: 7,
  footway: 8,
  sidewalk: 9,
  pedestrian: 10,
  cycleway: 11,
  steps: 12,
} as const;
export type RoadClass = (typeof RoadClass)[keyof typeof RoadClass];

const ROAD_CLASS_MASK = 0b1111;

export const EdgeFlag = {
  foot: 1 << 4,
  bicycleForward: 1 << 5,
  bicycleBackward: 1 << 6,
  unpaved: 1 << 7,
  /** Cobbles, mud, rock or a mountain trail. */
  rough: 1 << 8,
  /** A cycleway, a cycle street, or a road with a cycle lane. */
  cycleway: 1 << 9,
  /** In a park or a wood. */
  green: 1 << 10,
  /** Runs beside a primary or secondary road. */
  besideTraffic: 1 << 11,
  /** Fast motor traffic, and no sidewalk. */
  fastTraffic: 1 << 12,
  tunnel: 1 << 13,
  bridge: 1 << 14,
  roundabout: 1 << 15,
} as const;

export const EDGE_FLAG_COMBINATION_COUNT = 1 << 16;
export const BICYCLE_FLAGS = EdgeFlag.bicycleForward | EdgeFlag.bicycleBackward;
export const ACCESS_FLAGS = EdgeFlag.foot | BICYCLE_FLAGS;

export function getRoadClass(flags: number): RoadClass {
  return (flags & ROAD_CLASS_MASK) as RoadClass;
}

export function isStreet(flags: number): boolean {
  return getRoadClass(flags) <= RoadClass.livingStreet;
}

export function isOffRoad(flags: number): boolean {
  return (flags & EdgeFlag.unpaved) !== 0 && !isStreet(flags);
}

export function hasOneWays(sport: RouteSport): boolean {
  return sport === 'ride';
}

/** The flags that permit `sport` along an edge and against it. */
export function getAccessFlags(sport: RouteSport): [number, number] {
  return sport === 'ride'
    ? [EdgeFlag.bicycleForward, EdgeFlag.bicycleBackward]
    : [EdgeFlag.foot, EdgeFlag.foot];
}

/** The flags of the same edge with its ends exchanged. */
export function reverseFlags(flags: number): number {
  const isOneWay =
    (flags & BICYCLE_FLAGS) !== 0 && (flags & BICYCLE_FLAGS) !== BICYCLE_FLAGS;
  return isOneWay ? flags ^ BICYCLE_FLAGS : flags;
}
