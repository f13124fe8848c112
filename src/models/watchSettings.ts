import {z} from 'zod';

export const WATCH_METRICS = [
  'duration',
  'distance',
  'pace',
  'averagePace',
  'heartRate',
  'zone',
  'energy',
  'lapDuration',
  'lapDistance',
  'lapPace',
] as const;
export const TARGET_RANGE_SPORTS = ['run', 'walk', 'ride'] as const;
export const TARGET_RANGE_TYPES = ['none', 'heartRate', 'speed'] as const;
export const MAX_WATCH_PAGE_COUNT = 4;
export const MAX_PAGE_METRIC_COUNT = 4;

export const watchPageSchema = z
  .array(z.enum(WATCH_METRICS))
  .min(1)
  .max(MAX_PAGE_METRIC_COUNT);

const boundsSchema = z
  .object({min: z.number().positive(), max: z.number().positive()})
  .refine(({min, max}) => min < max, 'min must be less than max');

/** Holds the bounds of both types, so that switching `type` loses neither. */
const targetRangeSettingSchema = z.object({
  type: z.enum(TARGET_RANGE_TYPES),
  /** Beats per minute. */
  heartRate: boundsSchema,
  /** Metres per second. */
  speed: boundsSchema,
});

export const watchSettingsSchema = z.object({
  isSpeechEnabled: z.boolean(),
  pages: z.array(watchPageSchema).min(1).max(MAX_WATCH_PAGE_COUNT),
  /** When true, the zone of today's prescribed workout replaces that sport's target range. */
  isPrescribedRangeEnabled: z.boolean(),
  targetRanges: z.record(z.enum(TARGET_RANGE_SPORTS), targetRangeSettingSchema),
});

export type WatchMetric = (typeof WATCH_METRICS)[number];
export type WatchPage = WatchMetric[];
export type TargetRangeSport = (typeof TARGET_RANGE_SPORTS)[number];
export type RangeBounds = z.infer<typeof boundsSchema>;
export type TargetRangeSetting = z.infer<typeof targetRangeSettingSchema>;
export type TargetRangeType = Exclude<TargetRangeSetting['type'], 'none'>;
export type WatchSettings = z.infer<typeof watchSettingsSchema>;

/** The one page of the free tier. */
export const STANDARD_WATCH_PAGE: WatchPage = [
  'duration',
  'distance',
  'pace',
  'heartRate',
];

export const DEFAULT_WATCH_SETTINGS: WatchSettings = {
  isSpeechEnabled: false,
  pages: [STANDARD_WATCH_PAGE],
  isPrescribedRangeEnabled: false,
  targetRanges: {
    run: {
      type: 'none',
      heartRate: {min: 130, max: 150},
      speed: {min: 1000 / 360, max: 1000 / 330},
    },
    walk: {
      type: 'none',
      heartRate: {min: 95, max: 120},
      speed: {min: 1000 / 720, max: 1000 / 600},
    },
    ride: {
      type: 'none',
      heartRate: {min: 120, max: 145},
      speed: {min: 22 / 3.6, max: 28 / 3.6},
    },
  },
};
