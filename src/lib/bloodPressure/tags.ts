import {z} from 'zod';
import type {BloodPressureRecord} from '../../models/healthRecords';

export const MAX_TAG_LENGTH = 30;

/** Lower case with single spaces, so that "Left  arm" and "left arm" are one tag. */
export const tagSchema = z
  .string()
  .transform(text =>
    text.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase(),
  )
  .pipe(z.string().min(1).max(MAX_TAG_LENGTH));

/** Keyed by the reading's time, because a re-sync can change the store's ids. */
export interface ReadingTag {
  readingTimeMs: number;
  tag: string;
}

export interface BloodPressureReading extends BloodPressureRecord {
  tags: string[];
}

export function attachTags(
  records: readonly BloodPressureRecord[],
  readingTags: readonly ReadingTag[],
): BloodPressureReading[] {
  const tagsByTimeMs = new Map<number, string[]>(
    records.map(({timeMs}) => [timeMs, []]),
  );
  for (const {readingTimeMs, tag} of readingTags) {
    tagsByTimeMs.get(readingTimeMs)?.push(tag);
  }
  return records.map(record => ({
    ...record,
    tags: tagsByTimeMs.get(record.timeMs) ?? [],
  }));
}

/** The distinct tags of `readings`, most used first. */
export function rankTags(readings: readonly BloodPressureReading[]): string[] {
  const useCounts = new Map<string, number>();
  for (const tag of readings.flatMap(reading => reading.tags)) {
    useCounts.set(tag, (useCounts.get(tag) ?? 0) + 1);
  }
  return [...useCounts]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([tag]) => tag);
}

/** The candidates that contain `inputText` and are not among `assignedTags`. */
export function suggestTags(
  candidateTags: readonly string[],
  assignedTags: readonly string[],
  inputText: string,
): string[] {
  const query = inputText.trim().toLowerCase();
  return [...new Set(candidateTags)].filter(
    tag => !assignedTags.includes(tag) && tag.includes(query),
  );
}
