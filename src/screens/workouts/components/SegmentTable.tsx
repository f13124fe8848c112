import clamp from 'lodash/clamp';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';

import {
  findFastestSegmentIndex,
  getBarRatios,
  isFullLength,
  type Segment,
} from '../../../lib/workouts/segments';
import type {Sport} from '../../../models/healthRecords';
import {listSegmentColumns, type SegmentType} from '../segmentColumns';
import {useWorkoutFormatter} from '../workoutFormatter';
import {SEGMENT_ROW_HEIGHT, SegmentHeader, SegmentRow} from './SegmentRow';

/** The screen height that the header, the chart and the pager take. */
const RESERVED_HEIGHT = 370;
const PAGE_SIZE_RANGE = {min: 5, max: 12};

interface SegmentTableProps {
  type: SegmentType;
  segments: Segment[];
  sport: Sport;
  splitM: number;
  selectedIndex: number | null;
  onSelect: (index: number | null) => void;
}

/** Shows one page of rows at a time, so that the chart above stays on screen while a row is touched. */
export function SegmentTable({
  type,
  segments,
  sport,
  splitM,
  selectedIndex,
  onSelect,
}: SegmentTableProps): ReactElement {
  const {t} = useTranslation('workouts');
  const formatter = useWorkoutFormatter();
  const {height} = useWindowDimensions();
  const [requestedPageIndex, setPageIndex] = useState(0);
  // The pager is as tall as a row, so a table without one has room for one more.
  const rowCapacity = clamp(
    Math.floor((height - RESERVED_HEIGHT) / SEGMENT_ROW_HEIGHT),
    PAGE_SIZE_RANGE.min,
    PAGE_SIZE_RANGE.max,
  );
  const pageSize =
    segments.length <= rowCapacity + 1 ? segments.length : rowCapacity;
  const pageCount = Math.ceil(segments.length / pageSize);
  const pageIndex = Math.min(requestedPageIndex, pageCount - 1);
  const firstIndex = pageIndex * pageSize;
  const pageSegments = segments.slice(firstIndex, firstIndex + pageSize);

  const ratios = getBarRatios(segments);
  const fastestIndex =
    segments.length > 1
      ? findFastestSegmentIndex(segments, type === 'splits' ? splitM : 0)
      : -1;
  const [mainColumn, ...detailColumns] = listSegmentColumns(
    type,
    segments,
    sport,
    formatter,
    t,
  );

  function formatLabel({startM, distanceM}: Segment, index: number): string {
    if (type !== 'splits') {
      return String(index + 1);
    }
    const endM = (startM ?? 0) + (distanceM ?? 0);
    return formatter.formatDistance(
      endM,
      isFullLength(distanceM, splitM) ? 0 : 2,
    )[0].value;
  }

  return (
    <View className="-mb-2">
      <SegmentHeader
        label={
          type === 'splits'
            ? formatter.units.long.symbol
            : t('segments.numberHeader')
        }
        value={mainColumn.header}
        details={detailColumns.map(column => column.header)}
      />
      {pageSegments.map((segment, offset) => {
        const index = firstIndex + offset;
        return (
          <SegmentRow
            key={index}
            accessibilityName={t(`segments.names.${type}`, {number: index + 1})}
            label={formatLabel(segment, index)}
            value={mainColumn.format(segment)}
            details={detailColumns.map(column => column.format(segment))}
            ratio={ratios[index]}
            isFastest={index === fastestIndex}
            isSelected={index === selectedIndex}
            onPress={() => onSelect(index === selectedIndex ? null : index)}
          />
        );
      })}
      {pageCount > 1 && (
        <View className="mb-1 mt-1 flex-row items-center justify-between">
          <IconButton
            icon={ChevronLeft}
            variant="inset"
            accessibilityLabel={t('segments.previousPage')}
            isDisabled={pageIndex === 0}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
          <Text variant="caption" tone="muted">
            {t('segments.page', {
              first: firstIndex + 1,
              last: firstIndex + pageSegments.length,
              total: segments.length,
            })}
          </Text>
          <IconButton
            icon={ChevronRight}
            variant="inset"
            accessibilityLabel={t('segments.nextPage')}
            isDisabled={pageIndex === pageCount - 1}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
        </View>
      )}
    </View>
  );
}
