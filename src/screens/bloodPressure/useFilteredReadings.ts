import {useMemo, useState} from 'react';
import {
  rankTags,
  type BloodPressureReading,
} from '../../lib/bloodPressure/tags';

export interface TagFilterState {
  /** Every tag in use, most used first. */
  tags: string[];
  selectedTag: string | null;
  selectTag: (tag: string | null) => void;
}

/** Filters `readings` by one tag. The filter lapses when that tag's last use is removed. */
export function useFilteredReadings(
  readings: readonly BloodPressureReading[],
  initialTag: string | null = null,
): [readonly BloodPressureReading[], TagFilterState] {
  const [requestedTag, selectTag] = useState(initialTag);
  const tags = useMemo(() => rankTags(readings), [readings]);
  const selectedTag = tags.find(tag => tag === requestedTag) ?? null;
  const filteredReadings = useMemo(
    () =>
      selectedTag === null
        ? readings
        : readings.filter(reading => reading.tags.includes(selectedTag)),
    [readings, selectedTag],
  );
  return [filteredReadings, {tags, selectedTag, selectTag}];
}
