import {FlashList} from '@shopify/flash-list';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {InfoButton} from '../../components/MetricLink';
import {StackScreen} from '../../components/StackScreen';
import {HiddenHistoryCard} from '../../components/states/LockedCard';
import {useScreenInsets} from '../../hooks/useScreenInsets';
import type {BloodPressureReading} from '../../lib/bloodPressure/tags';
import type {BodyScreenProps} from '../../navigation/stacks/BodyStack';
import {ReadingRow} from './components/ReadingRow';
import {ReadingsLoader} from './components/ReadingsLoader';
import {TagEditorDialog} from './components/TagEditorDialog';
import {TagFilter} from './components/TagFilter';
import {useFilteredReadings} from './useFilteredReadings';

function ReadingList({
  readings,
  initialTag,
}: {
  readings: readonly BloodPressureReading[];
  initialTag: string | null;
}): ReactElement {
  const insets = useScreenInsets();
  const [filteredReadings, tagFilter] = useFilteredReadings(
    readings,
    initialTag,
  );
  const [editedId, setEditedId] = useState<string>();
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
            className={`bg-card px-4 ${index === 0 ? 'rounded-t-card pt-1.5' : ''} ${index === lastIndex ? 'mb-2.5 rounded-b-card pb-1.5' : ''}`}>
            <ReadingRow reading={item} onPress={() => setEditedId(item.id)} />
          </View>
        )}
        ListFooterComponent={<HiddenHistoryCard />}
      />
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
        <View className="pr-3">
          <InfoButton
            metricKey="bloodPressure"
            title={t('body:sections.bloodPressure')}
          />
        </View>
      }>
      <ReadingsLoader>
        {readings => (
          <ReadingList readings={readings} initialTag={route.params.tag} />
        )}
      </ReadingsLoader>
    </StackScreen>
  );
}
