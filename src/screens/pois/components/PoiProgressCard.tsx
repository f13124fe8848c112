import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {InfoButton} from '../../../components/MetricLink';
import {MetricValue} from '../../../components/MetricValue';
import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';
import {useFormatter} from '../../../hooks/useFormatter';
import {formatInteger, toText} from '../../../lib/format/quantity';
import {NEARBY_POI_RADIUS_M} from '../../../lib/pois/poiVisits';
import type {PoiProgress} from '../usePoiCollection';

export function PoiProgressCard({
  visits,
  unvisitedPois,
  nearbyCount,
}: PoiProgress): ReactElement {
  const {t} = useTranslation('pois');
  const {formatDistance} = useFormatter();
  const visitedCount = nearbyCount - unvisitedPois.length;
  const progressText = t('collection.progress', {
    visitedCount,
    nearbyCount,
    radius: toText(formatDistance(NEARBY_POI_RADIUS_M, 0)),
  });
  return (
    <Card>
      <View className="flex-row items-start">
        <MetricValue
          metricKey="poiVisits"
          variant="display"
          className="flex-1"
          quantity={formatInteger(
            visits.length,
            t('collection.unit', {count: visits.length}),
          )}
        />
        <InfoButton metricKey="poiVisits" title={t('collection.title')} />
      </View>
      {nearbyCount > 0 && (
        <>
          <ProgressBar
            ratio={visitedCount / nearbyCount}
            accessibilityLabel={progressText}
          />
          <Text variant="caption" tone="muted">
            {progressText}
          </Text>
        </>
      )}
    </Card>
  );
}
