import type {WorkoutHeartRate} from '../../models/daySummary';
import type {HeartRateZones} from '../../models/workout';
import {getSum} from './baseline';
import {ZONE_EDGE_RATIOS, ZONE_WEIGHTS} from './constants';

/** Edges are whole beats, so that the ranges on screen are the ones that score. */
export function createZones(
  maximumBpm: number,
  restingBpm: number,
  maximumOrigin: HeartRateZones['maximumOrigin'],
): HeartRateZones {
  return {
    maximumBpm,
    restingBpm,
    maximumOrigin,
    edgesBpm: ZONE_EDGE_RATIOS.map(ratio =>
      Math.round(restingBpm + ratio * (maximumBpm - restingBpm)),
    ),
  };
}

/** 0 for zone 1, up to 4 for zone 5. An edge belongs to the zone above it. */
export function getZoneIndex(bpm: number, {edgesBpm}: HeartRateZones): number {
  let zoneIndex = 0;
  while (zoneIndex < edgesBpm.length && bpm >= edgesBpm[zoneIndex]) {
    zoneIndex++;
  }
  return zoneIndex;
}

/** Zone 1 starts at the resting heart rate and zone 5 ends at the maximum. */
export function getZoneRangeBpm(
  zoneIndex: number,
  zones: HeartRateZones,
): {min: number; max: number} {
  const limitsBpm = [zones.restingBpm, ...zones.edgesBpm, zones.maximumBpm + 1];
  return {min: limitsBpm[zoneIndex], max: limitsBpm[zoneIndex + 1] - 1};
}

export function getEffort(zoneDurationsS: readonly number[]): number {
  return zoneDurationsS.reduce(
    (effort, durationS, zoneIndex) =>
      effort + (durationS / 60) * ZONE_WEIGHTS[zoneIndex],
    0,
  );
}

/** Whole seconds in zones 1 to 5. */
export function getZoneDurationsS(
  {minBpm, durationsS}: WorkoutHeartRate,
  zones: HeartRateZones,
): number[] {
  const limitIndexes = [
    0,
    ...zones.edgesBpm.map(edgeBpm => Math.max(0, edgeBpm - minBpm)),
    durationsS.length,
  ];
  return ZONE_WEIGHTS.map((_, zoneIndex) =>
    Math.round(
      getSum(
        durationsS.slice(limitIndexes[zoneIndex], limitIndexes[zoneIndex + 1]),
      ),
    ),
  );
}
