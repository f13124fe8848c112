import union from 'lodash/union';
import {useMemo, useState} from 'react';
import {
  rankTags,
  type BloodPressureReading,
} from '../../lib/bloodPressure/tags';
import {useListUsedTagsQuery} from '../../store/bloodPressure/bloodPressureApi';

export interface TagFilterState {
  /** The tags of the readings, most used first, and the selected tag. */
  tags: string[];
  selectedTag: string | null;
  selectTag: (tag: string | null) => void;
}

/** Filters `readings` by one tag. The filter lapses when that tag's last use, on any date, is removed. */
export function useFilteredReadings(
  readings: readonly BloodPressureReading[],
  initialTag: string | null = null,
): [readonly BloodPressureReading[], TagFilterState] {
  const [requestedTag, selectTag] = useState(initialTag);
  const {data: usedTags} = useListUsedTagsQuery();
  const selectedTag = usedTags?.find(tag => tag === requestedTag) ?? null;
  const tags = useMemo(
    () => union(rankTags(readings), selectedTag === null ? [] : [selectedTag]),
    [readings, selectedTag],
  );
  const filteredReadings = useMemo(
    () =>
      selectedTag === null
        ? readings
        : readings.filter(reading => reading.tags.includes(selectedTag)),
    [readings, selectedTag],
  );
  return [filteredReadings, {tags, selectedTag, selectTag}];
}
