import {z} from 'zod';
import {maneuverSchema} from '../../../common/schemas/routing';
import {watchPageSchema} from '../../models/watchSettings';
import {todaySnapshotSchema} from '../widgets/todaySnapshot';

// Mirrored by ios/WakemileWatch/Model/WatchMessage.swift. Times are z.number(),
// not z.int(), because Swift's Int has 32 bits on most watches.

export const WATCH_MESSAGE_VERSION = 1;

const coordinateSchema = z.object({lat: z.number(), lon: z.number()});
const lengthUnitSchema = z.object({symbol: z.string(), lengthM: z.number()});

const targetRangeSchema = z.object({
  sport: z.enum(['run', 'walk', 'ride', 'swim']),
  type: z.enum(['heartRate', 'speed']),
  /** Beats per minute, or metres per second. */
  min: z.number(),
  max: z.number(),
  /** False for intervals, whose warm-up, recoveries and cool-down lie below `min`. */
  isBelowAlertEnabled: z.boolean(),
  text: z.string(),
  /** The only date on which the range applies; null for every date. */
  date: z.string().nullable(),
});

const watchPremiumSchema = z.object({
  /** When the phone's cached entitlement lapses; the watch stops at the same time. */
  expiresAtMs: z.number(),
  pages: z.array(watchPageSchema),
  /** A workout uses the first range that applies to its sport and date. */
  targetRanges: z.array(targetRangeSchema),
});

const watchContextSchema = z.object({
  today: todaySnapshotSchema.nullable(),
  /** Lower edges of zones 2 to 5; null while zones are learning. */
  zoneEdgesBpm: z.array(z.number()).nullable(),
  units: z.object({
    long: lengthUnitSchema,
    pool: lengthUnitSchema,
    speedSymbol: z.string(),
  }),
  premium: watchPremiumSchema.nullable(),
  route: z
    .object({sessionId: z.string(), positions: z.array(coordinateSchema)})
    .nullable(),
});

const watchGuidanceSchema = z.object({
  sessionId: z.string(),
  /** The time of the position shown, by which the watch judges staleness. */
  updatedAtMs: z.number(),
  symbol: z.enum([
    ...maneuverSchema.shape.type.options,
    'locating',
    'approaching',
    'offRoute',
    'finish',
    'arrived',
  ]),
  title: z.string(),
  instruction: z.string(),
  remainingText: z.string(),
  position: coordinateSchema.nullable(),
  courseDeg: z.number().nullable(),
  /** The next turn, or the point at which to join the route. */
  target: coordinateSchema,
});

const watchAlertSchema = z.object({
  raisedAtMs: z.number(),
  haptic: z.enum(['left', 'right', 'attention', 'failure', 'success']),
  /** Null while speech on the watch is off. */
  speech: z.string().nullable(),
});

export const watchMessageSchema = z.object({
  version: z.literal(WATCH_MESSAGE_VERSION),
  /** Increases with every message, across restarts too. The watch ignores what is older than what it has. */
  sequence: z.number(),
  /** Null leaves the watch's context unchanged. */
  context: watchContextSchema.nullable(),
  /** Null means that no guidance is running. */
  guidance: watchGuidanceSchema.nullable(),
  alert: watchAlertSchema.nullable(),
});

export type TargetRange = z.infer<typeof targetRangeSchema>;
export type WatchContext = z.infer<typeof watchContextSchema>;
export type WatchGuidance = z.infer<typeof watchGuidanceSchema>;
export type WatchAlert = z.infer<typeof watchAlertSchema>;
export type WatchMessage = z.infer<typeof watchMessageSchema>;
