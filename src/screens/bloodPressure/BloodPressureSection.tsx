import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Card, CardHeader} from '../../components/Card';
import {SectionFootnote} from '../../components/SectionTitle';
import {ErrorState} from '../../components/states/ErrorState';
import {HiddenHistoryCard} from '../../components/states/LockedCard';
import {SkeletonCard} from '../../components/states/Skeleton';
import {useAppSelector} from '../../hooks/useAppStore';
import {
  filterReadingsByRange,
  LONG_AVERAGE_DAY_COUNT,
} from '../../lib/bloodPressure/statistics';
import {addDays, getTrailingRange} from '../../lib/time/localDate';
import type {DateRange, LocalDate} from '../../models/localDate';
import type {BodyScreenProps} from '../../navigation/stacks/BodyStack';
import {useListBloodPressureReadingsQuery} from '../../store/bloodPressure/bloodPressureApi';
import {selectToday} from '../../store/clock/clockSlice';
import {RangePager} from '../body/components/RangePager';
import {PressureOverview} from './components/PressureOverview';
import {ReadingRow} from './components/ReadingRow';
import {ReadingRangeLoader} from './components/ReadingRangeLoader';
import {TagEditorDialog} from './components/TagEditorDialog';
import {TagFilter} from './components/TagFilter';
import {useFilteredReadings} from './useFilteredReadings';

const PREVIEW_READING_COUNT = 5;

/** Adds the windows before and after `range`, so that paging shows its readings at once. */
function addAdjacentWindows({startDate, endDate}: DateRange): DateRange {
  return {
    startDate: addDays(startDate, -LONG_AVERAGE_DAY_COUNT),
    endDate: addDays(endDate, LONG_AVERAGE_DAY_COUNT),
  };
}

function BloodPressureContent({
  readingRange,
}: {
  readingRange: DateRange;
}): ReactElement {
  const {t} = useTranslation('bloodPressure');
  const navigation = useNavigation<BodyScreenProps<'Body'>['navigation']>();
  const today = useAppSelector(selectToday);
  const [pagedEndDate, setPagedEndDate] = useState<LocalDate>();
  const [editedId, setEditedId] = useState<string>();

  // After a break longer than the window, start at the latest reading instead of an empty chart.
  const isLatestOutdated =
    readingRange.endDate <
    getTrailingRange(today, LONG_AVERAGE_DAY_COUNT).startDate;
  const range = getTrailingRange(
    pagedEndDate ?? (isLatestOutdated ? readingRange.endDate : today),
    LONG_AVERAGE_DAY_COUNT,
  );
  const limits = {startDate: readingRange.startDate, endDate: today};
  const {
    data: readings,
    error,
    refetch,
  } = useListBloodPressureReadingsQuery(addAdjacentWindows(range));
  const [rangeReadings, tagFilter] = useFilteredReadings(
    filterReadingsByRange(readings ?? [], range),
  );

  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  if (!readings) {
    return <SkeletonCard height={260} />;
  }
  const editedReading = readings.find(reading => reading.id === editedId);
  return (
    <>
      <TagFilter {...tagFilter} />
      <PressureOverview
        range={range}
        readings={rangeReadings}
        pager={
          <RangePager
            range={range}
            limits={limits}
            onChangeEndDate={setPagedEndDate}
          />
        }
      />
      <Card>
        <CardHeader
          title={t('readings')}
          subtitle={t('rangeReadingCount', {
            count: rangeReadings.length,
            dayCount: LONG_AVERAGE_DAY_COUNT,
          })}
          metricKey="bloodPressure"
        />
        <View className="-my-2">
          {rangeReadings.slice(0, PREVIEW_READING_COUNT).map(reading => (
            <ReadingRow
              key={reading.id}
              reading={reading}
              onPress={() => setEditedId(reading.id)}
            />
          ))}
        </View>
        <Button
          variant="secondary"
          label={t('showAll')}
          onPress={() =>
            navigation.navigate('BloodPressureReadings', {
              tag: tagFilter.selectedTag,
            })
          }
        />
      </Card>
      {range.startDate <= limits.startDate && <HiddenHistoryCard />}
      <SectionFootnote>{t('disclaimer')}</SectionFootnote>
      {editedReading && (
        <TagEditorDialog
          reading={editedReading}

          onClose={() => setEditedId(undefined)}
        />
      )}
    </>
  );
}

export function BloodPressureSection(): ReactElement {
  return (
    <ReadingRangeLoader>
      {readingRange => <BloodPressureContent readingRange={readingRange} />}
    </ReadingRangeLoader>
  );
}
