import {tagSchema, type ReadingTag} from '../../lib/bloodPressure/tags';
import type {Database} from '../database';

/** In the order in which they were added. */
export function listReadingTags(database: Database): Promise<ReadingTag[]> {
  return database.execute<ReadingTag>(
    'SELECT reading_time_ms AS readingTimeMs, tag FROM blood_pressure_tags ORDER BY rowid',
  );
}

/** The distinct tags, most used first. */
export async function listUsedTags(database: Database): Promise<string[]> {
  const rows = await database.execute<{tag: string}>(
    'SELECT tag FROM blood_pressure_tags GROUP BY tag ORDER BY COUNT(*) DESC, tag',
  );
  return rows.map(row => row.tag);
}

/** Normalises `tag`, and rejects when it fails `tagSchema`. A duplicate is ignored. */
export async function insertReadingTag(
  database: Database,
  {readingTimeMs, tag}: ReadingTag,
): Promise<void> {
  await database.execute(
    'INSERT OR IGNORE INTO blood_pressure_tags (reading_time_ms, tag) VALUES (?, ?)',
    [readingTimeMs, tagSchema.parse(tag)],
  );
}

export async function deleteReadingTag(
  database: Database,
  {readingTimeMs, tag}: ReadingTag,
): Promise<void> {
  await database.execute(
    'DELETE FROM blood_pressure_tags WHERE reading_time_ms = ? AND tag = ?',
    [readingTimeMs, tag],
  );
}
