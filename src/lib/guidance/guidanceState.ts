import {z} from 'zod';
import type {Maneuver} from '../../../common/schemas/routing';
import type {ReturnLeg} from './getReturnLeg';

export const OFF_ROUTE_DISTANCE_M = 30;
export const OFF_ROUTE_DURATION_S = 5;
export const BACK_ON_ROUTE_DISTANCE_M = 15;
/** A less accurate fix neither raises nor clears an alert. */
export const MAX_FIX_ACCURACY_M = 30;
export const ARRIVAL_DISTANCE_M = 25;

const timedPositionSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  timeMs: z.number(),
});
export type TimedPosition = z.infer<typeof timedPositionSchema>;

const motionSchema = z.object({
  /** The fix at which `courseDeg` was last measured. */
  anchor: timedPositionSchema,
  lastFixTimeMs: z.number(),
  courseDeg: z.number().nullable(),
  movingDistanceM: z.number(),
  movingDurationMs: z.number(),
});
export type Motion = z.infer<typeof motionSchema>;

const progressSchema = z.object({
  distanceAlongM: z.number(),
  /** The maximum of `distanceAlongM` since the last jump. */
  furthestDistanceAlongM: z.number(),
  /** Distance travelled since the last fix that matched the path. */
  unmatchedDistanceM: z.number(),
  /** Distance travelled along another part of the path, which a jump to it requires. */
  shortcutDistanceM: z.number(),
});
export type Progress = z.infer<typeof progressSchema>;

export function createProgress(
  distanceAlongM: number,
  furthestDistanceAlongM: number = distanceAlongM,
): Progress {
  return {
    distanceAlongM,
    furthestDistanceAlongM,
    unmatchedDistanceM: 0,
    shortcutDistanceM: 0,
  };
}

export const guidanceStateSchema = z.object({
  /** `approaching` lasts until the user first reaches the route. */
  status: z.enum(['approaching', 'onRoute', 'offRoute', 'arrived']),
  motion: motionSchema.nullable(),
  progress: progressSchema,
  /** Where along the path the direction back to it points. */
  targetDistanceAlongM: z.number(),
  /** The time of the first of the current run of fixes beyond `OFF_ROUTE_DISTANCE_M`. */
  deviationStartMs: z.number().nullable(),
  lastAnnouncement: z
    .object({maneuverIndex: z.int(), isImminent: z.boolean()})
    .nullable(),
});
export type GuidanceState = z.infer<typeof guidanceStateSchema>;
export type GuidanceStatus = GuidanceState['status'];

export const INITIAL_GUIDANCE_STATE: GuidanceState = {
  status: 'approaching',
  motion: null,
  progress: createProgress(0),
  targetDistanceAlongM: 0,
  deviationStartMs: null,
  lastAnnouncement: null,
};

export type GuidanceAlert =
  | {type: 'routeReached' | 'backOnRoute' | 'arrived'}
  | ({type: 'offRoute'} & ReturnLeg)
  | {type: 'maneuverAhead'; maneuver: Maneuver; distanceM: number}
  | {
      type: 'maneuverNow';
      maneuver: Maneuver;
      followingManeuver: Maneuver | null;
    };
