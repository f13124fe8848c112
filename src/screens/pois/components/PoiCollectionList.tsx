import {FlashList} from '@shopify/flash-list';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Trophy from 'lucide-react-native/icons/trophy';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import type {PointOfInterest} from '../../../../common/schemas/pois';
import {Card} from '../../../components/Card';
import {LocationNotice} from '../../../components/map/LocationNotice';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {ErrorState} from '../../../components/states/ErrorState';
import {SkeletonCard} from '../../../components/states/Skeleton';
import {StateCard} from '../../../components/states/StateCard';
import {Text} from '../../../components/Text';
import {useUserPosition} from '../../../hooks/useUserPosition';
import type {NearbyPoi, PoiVisit} from '../../../lib/pois/poiVisits';
import {usePoiCollection} from '../usePoiCollection';
import {PoiProgressCard} from './PoiProgressCard';
import {PoiRow} from './PoiRow';

const SECTIONS = ['visited', 'unvisited'] as const;

export function PoiCollectionList({
  onSelect,
}: {
  onSelect: (poi: PointOfInterest) => void;
}): ReactElement {
  const {t} = useTranslation(['pois', 'map']);
  const userPosition = useUserPosition();
  const {progress, error, retry} = usePoiCollection(userPosition);
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('visited');

  if (!progress) {
    return (
      <ScrollView contentContainerClassName="gap-2.5">
        {error ? (
          <ErrorState error={error} onRetry={retry} />
        ) : (
          [56, 260].map(height => <SkeletonCard key={height} height={height} />)
        )}
      </ScrollView>
    );
  }

  function renderEmptyState(nearbyCount: number): ReactElement {
    if (section === 'visited') {
      return (
        <StateCard
          icon={Footprints}
          title={t('collection.noVisits.title')}
          body={t('collection.noVisits.body')}
        />
      );
    }
    if (!userPosition.position) {
      return (
        <Card>
          <LocationNotice {...userPosition} />
        </Card>
      );
    }
    return nearbyCount > 0 ? (
      <StateCard
        icon={Trophy}
        tone="positive"
        title={t('collection.complete.title')}
        body={t('collection.complete.body')}
      />
    ) : (
      <StateCard
        icon={MapPinOff}
        tone="muted"
        title={t('collection.noneNearby.title')}
        body={t('collection.noneNearby.body')}
      />
    );
  }

  const entries: (PoiVisit | NearbyPoi)[] =
    section === 'visited' ? progress.visits : progress.unvisitedPois;
  return (
    <FlashList
      data={entries}
      keyExtractor={({poi}) => poi.id}
      renderItem={({item, index}) => (
        <PoiRow
          entry={item}
          isFirst={index === 0}
          isLast={index === entries.length - 1}
          onPress={() => onSelect(item.poi)}
        />
      )}
      showsVerticalScrollIndicator={false}
      ListHeaderComponent={
        <View className="gap-2.5 pb-2.5">
          <PoiProgressCard {...progress} />
          <SegmentedControl
            options={SECTIONS.map(value => ({
              value,
              label: t(`collection.sections.${value}`),
            }))}
            value={section}
            onChange={setSection}
          />
        </View>
      }
      ListEmptyComponent={renderEmptyState(progress.nearbyCount)}
      ListFooterComponent={
        <Text variant="micro" tone="muted" className="py-2.5 text-center">
          {t('map:attribution')}
        </Text>
      }
    />
  );
}
