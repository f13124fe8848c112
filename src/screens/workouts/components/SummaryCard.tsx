import {useNavigation} from '@react-navigation/native';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Lock from 'lucide-react-native/icons/lock';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Trophy from 'lucide-react-native/icons/trophy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {IconBadge} from '../../../components/IconBadge';
import {MetricValue} from '../../../components/MetricValue';
import {Text} from '../../../components/Text';
import {SPORT_ICONS} from '../../../constants/sportIcons';
import {useAppSelector} from '../../../hooks/useAppStore';
import {usePremiumGate} from '../../../hooks/usePremiumGate';
import {FREE_FLYOVER_DAY_COUNT} from '../../../lib/entitlement/featureAccess';
import type {PersonalBest, WorkoutSummary} from '../../../models/workout';
import {selectIsFlyoverUnlocked} from '../../../store/flyover/flyoverSelectors';
import {SPORT_COLORS} from '../../../themes/dataColors';
import {useWorkoutFormatter} from '../workoutFormatter';
import {StatisticRow} from './StatisticRow';
import {WorkoutMap} from './WorkoutMap';

function WorkoutActions({
  summary: {id: workoutId, date, overviewPolyline},
}: {
  summary: WorkoutSummary;
}): ReactElement {
  const {t} = useTranslation('workouts');
  const navigation = useNavigation();
  const requirePremium = usePremiumGate();
  const isFlyoverUnlocked = useAppSelector(state =>
    selectIsFlyoverUnlocked(state, date),
  );
  const hasTrack = overviewPolyline !== null;
  const openFlyover = (): void => navigation.navigate('Flyover', {workoutId});
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {hasTrack && (
          <Button
            className="grow"
            label={t('detail.flyover')}
            icon={isFlyoverUnlocked ? MountainSnow : Lock}
            variant={isFlyoverUnlocked ? 'primary' : 'secondary'}
            onPress={
              isFlyoverUnlocked
                ? openFlyover
                : () => requirePremium('olderFlyovers', openFlyover)
            }
          />
        )}
        <Button
          className="grow"
          label={t('detail.recap')}
          icon={Clapperboard}
          variant={hasTrack && isFlyoverUnlocked ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('Recap', {workoutId})}
        />
      </View>
      {hasTrack && !isFlyoverUnlocked && (
        <Text variant="caption" tone="muted">
          {t('detail.flyoverLocked', {count: FREE_FLYOVER_DAY_COUNT})}
        </Text>
      )}
    </>
  );
}

export function SummaryCard({
  summary,
  bests,
}: {
  summary: WorkoutSummary;
  bests: PersonalBest[];
}): ReactElement {
  const formatter = useWorkoutFormatter();
  const [mainStatistic, ...otherStatistics] = formatter.listStatistics(summary);
  return (
    <Card>
      {summary.overviewPolyline !== null && (
        <WorkoutMap
          polyline={summary.overviewPolyline}
          color={SPORT_COLORS[summary.sport]}
        />
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <MetricValue
          variant="display"
          metricKey={mainStatistic.metricKey}
          quantity={mainStatistic.quantity}
          label={summary.distanceM === null ? mainStatistic.label : undefined}
        />
        {bests.length > 0 ? (
          <Chip
            tone="warning"
            icon={Trophy}
            label={formatter.formatBestName(bests[0])}
          />
        ) : (
          <IconBadge icon={SPORT_ICONS[summary.sport]} size={44} />
        )}
      </View>
      {otherStatistics.length > 0 && (
        <StatisticRow statistics={otherStatistics} />
      )}

      <WorkoutActions summary={summary} />
    </Card>
  );
}
