import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {ListRow} from '../../../components/ListRow';
import {POI_ICONS} from '../../../constants/poiIcons';
import {useFormatter} from '../../../hooks/useFormatter';
import {formatDate} from '../../../lib/format/formatDate';
import {toText} from '../../../lib/format/quantity';
import type {NearbyPoi, PoiVisit} from '../../../lib/pois/poiVisits';

interface PoiRowProps {
  entry: PoiVisit | NearbyPoi;
  /** Consecutive rows form one card. */
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
}

export function PoiRow({
  entry,
  isFirst,
  isLast,
  onPress,
}: PoiRowProps): ReactElement {
  const {t} = useTranslation('pois');
  const {formatNearbyDistance} = useFormatter();
  const category = t(`categories.${entry.poi.category}`);
  const rowProps = {
    icon: POI_ICONS[entry.poi.category],
    title: entry.poi.name ?? category,
    onPress,
  };
  return (
    <View
      className={`bg-card px-4 ${isFirst ? 'rounded-t-card pt-1.5' : ''} ${isLast ? 'rounded-b-card pb-1.5' : ''}`}>
      {'visitCount' in entry ? (
        <ListRow
          {...rowProps}
          iconTone="positive"
          subtitle={t('collection.firstVisit', {
            date: formatDate(entry.firstVisitDate, 'dayMonthYear'),
          })}
          trailing={
            <Chip
              tone="muted"
              label={t('collection.visitCount', {count: entry.visitCount})}
            />
          }
        />
      ) : (
        <ListRow
          {...rowProps}
          subtitle={`${category} · ${t('distanceAway', {distance: toText(formatNearbyDistance(entry.distanceM))})}`}
        />
      )}
    </View>
  );
}
