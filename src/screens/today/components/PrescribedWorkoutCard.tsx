import {useNavigation} from '@react-navigation/native';
import RouteIcon from 'lucide-react-native/icons/route';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  routeSportSchema,
  type RouteSport,
} from '../../../../common/schemas/routing';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {MetricLink} from '../../../components/MetricLink';
import {QuantityText} from '../../../components/MetricValue';
import {PremiumChip} from '../../../components/states/LockedCard';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useAppSelector} from '../../../hooks/useAppStore';
import {usePremiumGate} from '../../../hooks/usePremiumGate';
import {formatInteger} from '../../../lib/format/quantity';
import {MIN_BASELINE_WORKOUT_COUNT} from '../../../lib/scoring/constants';
import type {
  DailyMetrics,
  PrescribedWorkout,
} from '../../../models/dailyMetrics';
import {selectFeatureAccess} from '../../../store/entitlement/entitlementSelectors';

interface LoopCardProps {
  /** Null where no loop fits, as for a swim. */
  loopRequest: {sport: RouteSport; durationMin?: number} | null;
  children: ReactNode;
}

function LoopCard({loopRequest, children}: LoopCardProps): ReactElement {
  const {t} = useTranslation('today');
  const navigation = useNavigation();
  return (
    <Card className="flex-row flex-wrap items-center justify-between">
      <View className="min-w-[8.5rem] flex-1">{children}</View>
      {loopRequest && (
        <Button
          icon={RouteIcon}
          label={t('workout.findLoop')}
          onPress={() =>
            navigation.navigate('Tabs', {
              screen: 'MapTab',
              params: {screen: 'Map', params: {loopRequest}, pop: true},
            })
          }
        />
      )}
    </Card>
  );
}

function Summary({title, body}: {title: string; body: string}): ReactElement {
  return (
    <>
      <Text variant="heading">{title}</Text>
      <Text variant="caption" tone="muted">
        {body}
      </Text>
    </>
  );
}

function Prescription({
  workout,
  isHard,
}: {
  workout: PrescribedWorkout;
  isHard: boolean;
}): ReactElement {
  const {t} = useTranslation(['today', 'common']);
  return (
    <MetricLink metricKey="prescribedWorkout">
      <Text variant="caption" tone="muted">
        {t('workout.titleWithSport', {
          sport: t(`common:sports.${workout.sport}`),
        })}
      </Text>
      <View className="flex-row flex-wrap items-baseline gap-x-2.5">
        <QuantityText quantity={formatInteger(workout.durationMin, 'min')} />
        <Text variant="value">{t('workout.zone', {zone: workout.zone})}</Text>
      </View>
      <Text variant="caption" tone="muted">
        {t(isHard ? 'workout.hardStructure' : 'workout.easyStructure')}
      </Text>
    </MetricLink>
  );
}

export function PrescribedWorkoutCard({
  metrics: {prescribedWorkout, trainingRecommendation},
}: {
  metrics: Pick<DailyMetrics, 'prescribedWorkout' | 'trainingRecommendation'>;
}): ReactElement {
  const {t} = useTranslation('today');
  const hasAccess = useAppSelector(selectFeatureAccess).prescribedWorkout;
  const requirePremium = usePremiumGate();

  if (trainingRecommendation === null) {
    return (
      <LoopCard loopRequest={{sport: 'run'}}>
        <Summary
          title={t('workout.noRecommendationTitle')}
          body={t('workout.noRecommendationBody')}
        />
      </LoopCard>
    );
  }
  if (trainingRecommendation === 'rest') {
    return (
      <LoopCard loopRequest={{sport: 'walk'}}>
        <Summary title={t('workout.restTitle')} body={t('workout.restBody')} />
      </LoopCard>
    );
  }
  if (!hasAccess) {
    return (
      <LoopCard loopRequest={{sport: 'run'}}>
        <Touchable
          className="items-start gap-1.5"
          onPress={() => requirePremium('prescribedWorkout')}>
          <Text variant="heading">{t('workout.title')}</Text>
          <PremiumChip />
        </Touchable>
      </LoopCard>
    );
  }
  if (!prescribedWorkout) {
    return (
      <LoopCard loopRequest={{sport: 'run'}}>
        <Summary
          title={t('workout.title')}
          body={t('workout.learningBody', {
            totalCount: MIN_BASELINE_WORKOUT_COUNT,
          })}
        />
      </LoopCard>
    );
  }
  const routeSport = routeSportSchema.safeParse(prescribedWorkout.sport).data;
  return (
    <LoopCard
      loopRequest={
        routeSport
          ? {sport: routeSport, durationMin: prescribedWorkout.durationMin}
          : null
      }>
      <Prescription
        workout={prescribedWorkout}
        isHard={trainingRecommendation === 'hard'}
      />
    </LoopCard>
  );
}
