import {z} from 'zod';
import {getDistanceM} from '../geometry/distance';
import {pointOfInterestSchema} from './pois';
import {positionSchema} from './position';

export const MIN_LOOP_DISTANCE_M = 1_000;
export const MAX_LOOP_DISTANCE_M = 100_000;
export const LOOP_DISTANCE_TOLERANCE = 0.1;
export const MAX_CANDIDATE_COUNT = 24;
export const MIN_LANDMARK_COUNT = 3;
/** The longest straight line between the ends of a snapped segment. */
export const MAX_SNAP_DISTANCE_M = 20_000;

export const routeSportSchema = z.enum(['run', 'walk', 'ride']);
export type RouteSport = z.infer<typeof routeSportSchema>;

export const maneuverSchema = z.object({
  type: z.enum([
    'straight',
    'slightLeft',
    'left',
    'sharpLeft',
    'slightRight',
    'right',
    'sharpRight',
    'uTurn',
  ]),
  distanceFromStartM: z.number(),
  /** Name of the way that the maneuver enters. */
  streetName: z.string().nullable(),
});
export type Maneuver = z.infer<typeof maneuverSchema>;

export const pathSchema = z.object({
  /** Encoded polyline, precision 6. */
  polyline: z.string(),
  distanceM: z.number(),
  elevationGainM: z.number().nullable(),
  /** Elevations at equal spacing, from the first point to the last. */
  elevationProfileM: z.array(z.number()).nullable(),
  offRoadRatio: z.number(),
  cyclewayRatio: z.number(),
  /** In route order; excludes departure and arrival. */
  maneuvers: z.array(maneuverSchema),
  /** Notable points and viewpoints that the path passes, in route order. */
  pois: z.array(pointOfInterestSchema.extend({distanceFromStartM: z.number()})),
});
export type Path = z.infer<typeof pathSchema>;

export const generateLoopsRequestSchema = z.strictObject({
  start: positionSchema,
  sport: routeSportSchema,
  targetDistanceM: z.number().min(MIN_LOOP_DISTANCE_M).max(MAX_LOOP_DISTANCE_M),
  options: z
    .strictObject({
      includeLandmarks: z.boolean().optional(),
      includeViewpoint: z.boolean().optional(),
    })
    .optional(),
});
export type GenerateLoopsRequest = z.infer<typeof generateLoopsRequestSchema>;

export const generateLoopsResultSchema = z.object({
  candidates: z.array(pathSchema),
});

export const snapSegmentRequestSchema = z
  .strictObject({
    from: positionSchema,
    to: positionSchema,
    sport: routeSportSchema,
  })
  .refine(({from, to}) => getDistanceM(from, to) <= MAX_SNAP_DISTANCE_M, {
    error: `from and to must be within ${MAX_SNAP_DISTANCE_M} m of each other`,
  });
export type SnapSegmentRequest = z.infer<typeof snapSegmentRequestSchema>;
