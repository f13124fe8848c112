import {useNavigation} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Card, CardHeader} from '../../components/Card';
import {SectionFootnote} from '../../components/SectionTitle';
import {HiddenHistoryCard} from '../../components/states/LockedCard';

import {useAppSelector} from '../../hooks/useAppStore';
import {
  filterReadingsByRange,
  LONG_AVERAGE_DAY_COUNT,
} from '../../lib/bloodPressure/statistics';
import type {BloodPressureReading} from '../../lib/bloodPressure/tags';
import {getLocalDate, getTrailingRange} from '../../lib/time/localDate';
import type {LocalDate} from '../../models/localDate';
import type {BodyScreenProps} from '../../navigation/stacks/BodyStack';
import {selectToday} from '../../store/clock/clockSlice';
import {RangePager} from '../body/components/RangePager';
import {PressureOverview} from './components/PressureOverview';
import {ReadingRow} from './components/ReadingRow';
import {ReadingsLoader} from './components/ReadingsLoader';
import {TagEditorDialog} from './components/TagEditorDialog';
import {TagFilter} from './components/TagFilter';
import {useFilteredReadings} from './useFilteredReadings';

const PREVIEW_READING_COUNT = 5;

function getReadingDate({
  timeMs,
  utcOffsetMin,
}: BloodPressureReading): LocalDate {
  return getLocalDate(timeMs, utcOffsetMin);
}

function BloodPressureContent({
  readings,
}: {
  readings: readonly BloodPressureReading[];
}): ReactElement {
  const {t} = useTranslation('bloodPressure');
  const navigation = useNavigation<BodyScreenProps<'Body'>['navigation']>();
  const today = useAppSelector(selectToday);
  const [filteredReadings, tagFilter] = useFilteredReadings(readings);
  const [pagedEndDate, setPagedEndDate] = useState<LocalDate>();
  const [editedId, setEditedId] = useState<string>();
  const editedReading = readings.find(reading => reading.id === editedId);

  // After a break longer than the window, start at the latest reading instead of an empty chart.
  const latestDate = getReadingDate(readings[0]);
  const isLatestOutdated =
    latestDate < getTrailingRange(today, LONG_AVERAGE_DAY_COUNT).startDate;
  const endDate = pagedEndDate ?? (isLatestOutdated ? latestDate : today);
  const range = useMemo(
    () => getTrailingRange(endDate, LONG_AVERAGE_DAY_COUNT),
    [endDate],
  );
  const rangeReadings = useMemo(
    () => filterReadingsByRange(filteredReadings, range),
    [filteredReadings, range],
  );
  const limits = {
    startDate: getReadingDate(readings[readings.length - 1]),
    endDate: today,
  };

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
          usedTags={tagFilter.tags}
          onClose={() => setEditedId(undefined)}
        />
      )}
    </>
  );
}

export function BloodPressureSection(): ReactElement {
  return (
    <ReadingsLoader>
      {readings => <BloodPressureContent readings={readings} />}
    </ReadingsLoader>
  );
}
