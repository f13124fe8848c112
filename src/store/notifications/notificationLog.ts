import {z} from 'zod';
import {defineStoredValue} from '../../db/storedValue';

const dailyLogSchema = z.object({
  deliveredDate: z.iso.date().nullable(),
  /** What the system holds; it counts as delivered once its time has passed. */
  scheduled: z.object({date: z.iso.date(), timeMs: z.number()}).nullable(),
});
export type DailyLog = z.infer<typeof dailyLogSchema>;

export const EMPTY_DAILY_LOG: DailyLog = {deliveredDate: null, scheduled: null};

export const storedDailyLogs = {
  trainingRecommendation: defineStoredValue(
    'notifications.trainingRecommendation',
    1,
    dailyLogSchema,
  ),
  bedtime: defineStoredValue('notifications.bedtime', 1, dailyLogSchema),
};

/** The end of the last workout that was announced. */
export const storedAnnouncedUntilMs = defineStoredValue(
  'notifications.workout',
  1,
  z.number(),
);
