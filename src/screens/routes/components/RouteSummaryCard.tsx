import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {CapacityLabel} from '../../../components/map/CapacityLabel';
import {ManualSpeedRow} from '../../../components/map/ManualSpeedRow';
import {MetricLink} from '../../../components/MetricLink';
import {MetricValue} from '../../../components/MetricValue';
import {Text} from '../../../components/Text';
import {useFormatter} from '../../../hooks/useFormatter';
import {formatMinutes, MISSING_VALUE} from '../../../lib/format/quantity';
import type {RoutePrediction} from '../../../lib/loops/routePrediction';
import type {Route} from '../../../models/route';

interface RouteSummaryCardProps {
  route: Route;
  prediction: RoutePrediction;
  /** The row of actions. */
  children: ReactNode;
}

export function RouteSummaryCard({
  route,
  prediction: {durationS, effort, isWithinCapacity},
  children,
}: RouteSummaryCardProps): ReactElement {
  const {t} = useTranslation('routes');
  const {formatDistance, formatElevation} = useFormatter();
  return (
    <Card>
      <View className="flex-row flex-wrap items-end justify-between gap-x-4 gap-y-2">
        <MetricValue
          metricKey="routeDistance"
          variant="display"
          quantity={formatDistance(route.distanceM)}
        />
        <MetricValue
          metricKey="routeDuration"
          label={t('preview.duration')}
          quantity={
            durationS === null
              ? [{value: MISSING_VALUE}]
              : formatMinutes(durationS / 60)
          }
        />
        <MetricValue
          metricKey="elevationGain"
          label={t('preview.elevationGain')}
          quantity={formatElevation(route.elevationGainM)}
        />
      </View>
      {effort !== null && (
        <MetricLink
          metricKey="predictedEffort"
          className="flex-row flex-wrap items-center justify-between gap-x-3 rounded-inner bg-screen px-3 py-2">
          <Text variant="captionStrong">
            {t('preview.effort', {effort: Math.round(effort)})}
          </Text>
          {isWithinCapacity !== null && (
            <CapacityLabel isWithinCapacity={isWithinCapacity} />
          )}
        </MetricLink>
      )}
      <ManualSpeedRow sport={route.sport} />
      {children}
    </Card>
  );
}
