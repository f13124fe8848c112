import {FlashList} from '@shopify/flash-list';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {StackScreen} from '../../components/StackScreen';
import {ErrorState} from '../../components/states/ErrorState';
import {SkeletonCard} from '../../components/states/Skeleton';
import {useScreenInsets} from '../../hooks/useScreenInsets';
import type {DateRange} from '../../models/localDate';
import type {BodyScreenProps} from '../../navigation/stacks/BodyStack';
import {useListBloodPressureReadingsQuery} from '../../store/bloodPressure/bloodPressureApi';
import {ArticleButton} from '../articles/components/ArticleButton';
import {YearPagingFooter} from '../body/components/YearPagingFooter';
import {useYearPaging} from '../body/useYearPaging';
import {ReadingRow} from './components/ReadingRow';
import {ReadingRangeLoader} from './components/ReadingRangeLoader';
import {TagEditorDialog} from './components/TagEditorDialog';
import {TagFilter} from './components/TagFilter';
import {useFilteredReadings} from './useFilteredReadings';

function ReadingList({
  readingRange,
  initialTag,
}: {
  readingRange: DateRange;
  initialTag: string | null;
}): ReactElement {
  const insets = useScreenInsets();
  const paging = useYearPaging(readingRange);
  const {
    data: readings,
    error,
    isFetching,
    refetch,
  } = useListBloodPressureReadingsQuery(paging.range);
  const [filteredReadings, tagFilter] = useFilteredReadings(
    readings ?? [],
    initialTag,
  );
  const [editedId, setEditedId] = useState<string>();

  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  if (!readings) {
    return <SkeletonCard height={320} />;
  }
  const editedReading = readings.find(reading => reading.id === editedId);
  const lastIndex = filteredReadings.length - 1;
  return (
    <>
      <TagFilter {...tagFilter} />
      <FlashList
        key={tagFilter.selectedTag}
        data={filteredReadings}
        keyExtractor={reading => reading.id}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{paddingBottom: insets.bottom}}
        renderItem={({item, index}) => (
          <View
            className={`bg-card px-4 ${index === 0 ? 'rounded-t-card pt-1.5' : ''} ${index === lastIndex ? 'rounded-b-card pb-1.5' : ''}`}>
            <ReadingRow reading={item} onPress={() => setEditedId(item.id)} />
          </View>
        )}
        ListFooterComponent={
          <YearPagingFooter paging={paging} isLoading={isFetching} />
        }
      />
      {editedReading && (
        <TagEditorDialog
          reading={editedReading}

          onClose={() => setEditedId(undefined)}
        />
      )}
    </>
  );
}

export function BloodPressureReadingsScreen({
  route,
}: BodyScreenProps<'BloodPressureReadings'>): ReactElement {
  const {t} = useTranslation(['bloodPressure', 'body']);
  return (
    <StackScreen
      title={t('readings')}
      subtitle={t('listHint')}
      isScrollable={false}
      trailing={
        <ArticleButton
          variant="inset"
          title={t('body:sections.bloodPressure')}
          metricKeys={['bloodPressure']}
        />
      }>
      <ReadingRangeLoader>
        {readingRange => (
          <ReadingList
            readingRange={readingRange}
            initialTag={route.params.tag}
          />
        )}
      </ReadingRangeLoader>
    </StackScreen>
  );
}
