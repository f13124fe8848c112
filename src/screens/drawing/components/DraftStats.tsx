import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {MapPanelStat} from '../../../components/map/MapPanel';
import {QuantityText} from '../../../components/MetricValue';
import {useAppSelector} from '../../../hooks/useAppStore';
import {useFormatter} from '../../../hooks/useFormatter';
import {useSportBaseline} from '../../../hooks/useSportBaseline';
import {getLegsElevationGainM} from '../../../lib/drawing/createDrawnPath';
import {formatMinutes} from '../../../lib/format/quantity';
import {
  selectRouteDraftDistanceM,
  selectRouteDraftLegs,
} from '../../../store/routeDraft/routeDraftSelectors';

export function DraftStats(): ReactElement {
  const {t} = useTranslation('drawing');
  const {formatDistance, formatElevation} = useFormatter();
  const distanceM = useAppSelector(selectRouteDraftDistanceM);
  const legs = useAppSelector(selectRouteDraftLegs);
  const {speedMps} = useSportBaseline(
    useAppSelector(state => state.routeDraft.sport),
  );
  // A pending segment is left out, so that the climb does not blank at every tap.
  const elevationGainM = getLegsElevationGainM(
    legs.filter(leg => leg.segment.type !== 'pending'),
  );
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-1">
      <View testID="draft-distance" aria-live="polite">
        <QuantityText
          variant="display"
          quantity={formatDistance(distanceM, 2)}
        />
      </View>
      <View className="flex-row flex-wrap gap-x-5">
        {speedMps !== null && (
          <MapPanelStat
            variant="heading"
            quantity={formatMinutes(distanceM / speedMps / 60)}
            label={t('stats.time')}
          />
        )}
        <MapPanelStat
          variant="heading"
          quantity={formatElevation(elevationGainM)}
          label={t('stats.climb')}
        />
      </View>
    </View>
  );
}
