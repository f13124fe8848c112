import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {getDistanceM} from '../../../../common/geometry/distance';
import type {PointOfInterest} from '../../../../common/schemas/pois';
import type {Position} from '../../../../common/schemas/position';
import {ListRow} from '../../../components/ListRow';
import {ErrorState} from '../../../components/states/ErrorState';
import {Skeleton} from '../../../components/states/Skeleton';
import {StateCard} from '../../../components/states/StateCard';
import {Text} from '../../../components/Text';
import {FLOATING_SHADOW} from '../../../constants/layout';
import {POI_ICONS} from '../../../constants/poiIcons';
import {useDebouncedValue} from '../../../hooks/useDebouncedValue';
import {useFormatter} from '../../../hooks/useFormatter';
import {useRefetchWhenOnline} from '../../../hooks/useRefetchWhenOnline';
import {toText} from '../../../lib/format/quantity';
import {orderSearchResults} from '../../../lib/pois/orderSearchResults';
import {useSearchPoisQuery} from '../../../store/pois/poisApi';

const SEARCH_DEBOUNCE_MS = 300;

interface PoiSearchResultsProps {
  /** Trimmed and not empty. */
  query: string;
  mapCenter: Position;
  userPosition: Position | null;
  onSelect: (poi: PointOfInterest) => void;
}

export function PoiSearchResults({
  query,
  mapCenter,
  userPosition,
  onSelect,
}: PoiSearchResultsProps): ReactElement {
  const {t} = useTranslation(['map', 'pois', 'common']);
  const {formatNearbyDistance} = useFormatter();
  const search = useSearchPoisQuery({
    query: useDebouncedValue(query, SEARCH_DEBOUNCE_MS),
    position: mapCenter,
  });
  useRefetchWhenOnline(search);
  // `data` would show an earlier query's results until the reply arrives, for up to the request timeout.
  const pois = search.currentData;

  function renderContent(): ReactElement | ReactElement[] {
    if (search.isError) {
      return (
        <ErrorState isCompact error={search.error} onRetry={search.refetch} />
      );
    }
    if (!pois) {
      return (
        <View
          accessible
          aria-busy
          aria-label={t('common:loading')}
          className="gap-3 py-2">
          {[0, 1, 2].map(index => (
            <Skeleton key={index} height={40} />
          ))}
        </View>
      );
    }
    if (pois.length === 0) {
      return (
        <StateCard
          isCompact
          icon={SearchX}
          tone="muted"
          title={t('search.emptyTitle')}
          body={t('search.emptyBody')}
        />
      );
    }
    return orderSearchResults(pois, mapCenter).map(poi => {
      const category = t(`pois:categories.${poi.category}`);
      return (
        <ListRow
          key={poi.id}
          icon={POI_ICONS[poi.category]}
          title={poi.name ?? category}
          subtitle={[category, poi.locality].filter(Boolean).join(' · ')}
          trailing={
            userPosition && (
              <Text variant="caption" tone="muted">
                {toText(
                  formatNearbyDistance(
                    getDistanceM(userPosition, poi.position),
                  ),
                )}
              </Text>
            )
          }
          onPress={() => onSelect(poi)}
        />
      );
    });
  }

  return (
    <View className="shrink rounded-card bg-card" style={FLOATING_SHADOW}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerClassName="px-4 py-2">
        {renderContent()}
      </ScrollView>
    </View>
  );
}
