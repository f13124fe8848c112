import {z} from 'zod';
import type {LocalDate} from '../../models/localDate';
import {RING_METRIC_KEYS} from '../today/describeRings';

export const TODAY_SNAPSHOT_VERSION = 1;
export const TODAY_URL = 'wakemile://today';

const snapshotRingSchema = z.object({
  metricKey: z.enum(RING_METRIC_KEYS),
  title: z.string(),
  /** Null while the user keeps ring scores hidden. */
  scoreText: z.string().nullable(),
  /** The filled part of the circle, 0 to 1. */
  ratio: z.number(),
  /** The number of dashes while the baseline is learning; otherwise null. */
  dashCount: z.int().nullable(),
  /** The two ends of the gradient, as #RRGGBB. */
  colors: z.array(z.string()),
  caption: z.string(),
});

const todayContentSchema = z.object({
  rings: z.array(snapshotRingSchema),
  recommendation: z.enum(['hard', 'easy', 'rest']).nullable(),
  /** The recommendation, or in a word or two the reason that there is none. */
  title: z.string(),
  headline: z.string(),
  /** Explains the state in place of `details`; null when there are details. */
  body: z.string().nullable(),
  details: z.array(z.object({label: z.string(), value: z.string()})),
  accessibilityLabel: z.string(),
});

/** All that a widget or the watch shows of a day, already worded. Mirrored by ios/Shared/TodaySnapshot.swift. */
export const todaySnapshotSchema = z.object({
  version: z.literal(TODAY_SNAPSHOT_VERSION),
  date: z.string(),
  dateText: z.string(),
  content: todayContentSchema,
  /** Shown on every date other than `date`. */
  staleContent: todayContentSchema,
});

export type SnapshotRing = z.infer<typeof snapshotRingSchema>;
export type TodayContent = z.infer<typeof todayContentSchema>;
export type TodaySnapshot = z.infer<typeof todaySnapshotSchema>;

export function getSnapshotContent(
  snapshot: TodaySnapshot,
  today: LocalDate,
): TodayContent {
  return snapshot.date === today ? snapshot.content : snapshot.staleContent;
}
