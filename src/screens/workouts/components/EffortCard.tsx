import {useNavigation} from '@react-navigation/native';
import HeartOff from 'lucide-react-native/icons/heart-off';
import Sprout from 'lucide-react-native/icons/sprout';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, CardHeader} from '../../../components/Card';
import {BaselineBar} from '../../../components/charts/BaselineBar';
import {MetricValue} from '../../../components/MetricValue';
import {ProgressBar} from '../../../components/ProgressBar';
import {StateCard} from '../../../components/states/StateCard';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useAppSelector} from '../../../hooks/useAppStore';
import {formatInteger} from '../../../lib/format/quantity';
import {getBaselineRange} from '../../../lib/scoring/baseline';
import {MIN_BASELINE_WORKOUT_COUNT} from '../../../lib/scoring/constants';
import type {BaselineComparison} from '../../../models/baseline';
import type {Sport} from '../../../models/healthRecords';
import type {WorkoutDetail} from '../../../models/workout';
import {DATA_GRADIENTS} from '../../../themes/dataColors';
import {useWorkoutFormatter} from '../workoutFormatter';
import {ZoneBars} from './ZoneBars';

function EffortComparison({
  comparison,
  sport,
}: {
  comparison: BaselineComparison;
  sport: Sport;
}): ReactElement {
  const {t} = useTranslation('workouts');
  const formatter = useWorkoutFormatter();
  const {baseline} = comparison;
  if (baseline.status === 'learning') {
    const label = t('effort.learning', {
      sport: t(`sports.${sport}`),
      count: baseline.sampleCount,
      total: MIN_BASELINE_WORKOUT_COUNT,
    });
    return (
      <>
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        <ProgressBar
          ratio={baseline.sampleCount / MIN_BASELINE_WORKOUT_COUNT}
          accessibilityLabel={label}
        />
      </>
    );
  }
  const {min, max} = getBaselineRange(baseline);
  return (
    <>
      <Text variant="captionStrong">
        {formatter.formatEffortComparison(comparison, sport)}
      </Text>
      <BaselineBar comparison={comparison} color={DATA_GRADIENTS.strain[0]} />
      <Text variant="micro" tone="muted" className="text-center">
        {t('effort.range', {min: Math.round(min), max: Math.round(max)})}
      </Text>
    </>
  );
}

export function EffortCard({
  summary,
  zones,
  effortBaseline,
}: Pick<WorkoutDetail, 'summary' | 'zones' | 'effortBaseline'>): ReactElement {
  const {t} = useTranslation('workouts');
  const navigation = useNavigation();
  const isMaximumSet = useAppSelector(
    state => state.settings.maximumHeartRateBpm !== null,
  );
  const {effort, zoneDurationsS, averageBpm, sport} = summary;
  const openHeartRateSettings = (): void =>
    navigation.navigate('HeartRateSettings');

  if (averageBpm === null) {
    return (
      <Card>
        <StateCard
          isCompact
          icon={HeartOff}
          tone="muted"
          title={t('effort.noHeartRateTitle')}
          body={t('effort.noHeartRateBody')}
        />
      </Card>
    );
  }
  if (zones === null && isMaximumSet) {
    return (
      <Card>
        <StateCard
          isCompact
          icon={Sprout}
          title={t('effort.noRestingTitle')}
          body={t('effort.noRestingBody')}
        />
      </Card>
    );
  }
  if (effort === null || zoneDurationsS === null || zones === null) {
    return (
      <Card>
        <StateCard
          isCompact
          icon={Sprout}
          title={t('effort.learningZonesTitle')}
          body={t('effort.learningZonesBody', {
            total: MIN_BASELINE_WORKOUT_COUNT,
          })}
          action={{
            label: t('effort.setMaximum'),
            variant: 'secondary',
            onPress: openHeartRateSettings,
          }}
        />
      </Card>
    );
  }

  const isMaximumObserved = zones.maximumOrigin === 'observed';
  return (
    <Card>
      <CardHeader title={t('effort.title')} metricKey="effort" />
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-1">
        <MetricValue
          variant="title"
          metricKey="effort"
          quantity={formatInteger(effort)}
        />
        <View className="min-w-[10rem] flex-1 gap-1">
          <EffortComparison
            comparison={{value: effort, baseline: effortBaseline}}
            sport={sport}
          />
        </View>
      </View>
      <ZoneBars zones={zones} zoneDurationsS={zoneDurationsS} />
      <Touchable onPress={openHeartRateSettings} hitSlop={13}>
        <Text variant="caption" tone="muted">
          {t(
            isMaximumObserved
              ? 'zones.observedMaximum'
              : 'zones.settingMaximum',
            {bpm: Math.round(zones.maximumBpm)},
          )}{' '}
          <Text variant="captionStrong" tone="accent">
            {t(
              isMaximumObserved
                ? 'zones.correctMaximum'
                : 'zones.changeMaximum',
            )}
          </Text>
        </Text>
      </Touchable>
    </Card>
  );
}
