import {z} from 'zod';
import {DEFAULT_WATCH_SETTINGS, watchSettingsSchema} from './watchSettings';

export const ACCENTS = ['blue', 'purple', 'green', 'red'] as const;
export const COLOR_SCHEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export const MAXIMUM_HEART_RATE_RANGE_BPM = {min: 120, max: 230};

export const maximumHeartRateSchema = z
  .int()
  .min(MAXIMUM_HEART_RATE_RANGE_BPM.min)
  .max(MAXIMUM_HEART_RATE_RANGE_BPM.max);

const manualSpeedSchema = z.number().positive().nullable();

export const settingsSchema = z.object({
  isOnboardingComplete: z.boolean(),
  areRingScoresVisible: z.boolean(),
  isVoiceGuidanceEnabled: z.boolean(),
  isDiagnosticsEnabled: z.boolean(),
  unitSystem: z.enum(UNIT_SYSTEMS),
  colorScheme: z.enum(COLOR_SCHEME_PREFERENCES),
  accent: z.enum(ACCENTS),
  /** Null follows the app's colour scheme. */
  mapColorScheme: z.enum(['light', 'dark']).nullable(),
  notifications: z.object({
    trainingRecommendation: z.boolean(),
    bedtime: z.boolean(),
    workout: z.boolean(),
  }),
  preferredSleepSource: z.string().nullable(),
  maximumHeartRateBpm: maximumHeartRateSchema.nullable(),
  /** Used to size loops while the sport's speed baseline is learning. */
  manualSpeedsMps: z.object({
    run: manualSpeedSchema,
    walk: manualSpeedSchema,
    ride: manualSpeedSchema,
  }),
  watch: watchSettingsSchema,
});

export type Settings = z.infer<typeof settingsSchema>;
export type Accent = Settings['accent'];
export type UnitSystem = Settings['unitSystem'];
export type NotificationType = keyof Settings['notifications'];

export const NOTIFICATION_TYPES =
  settingsSchema.shape.notifications.keyof().options;

export function createDefaultSettings(unitSystem: UnitSystem): Settings {
  return {
    isOnboardingComplete: false,
    areRingScoresVisible: true,
    isVoiceGuidanceEnabled: true,
    isDiagnosticsEnabled: true,
    unitSystem,
    colorScheme: 'system',
    accent: 'blue',
    mapColorScheme: null,
    notifications: {trainingRecommendation: true, bedtime: true, workout: true},
    preferredSleepSource: null,
    maximumHeartRateBpm: null,
    manualSpeedsMps: {run: null, walk: null, ride: null},
    watch: DEFAULT_WATCH_SETTINGS,
  };
}
