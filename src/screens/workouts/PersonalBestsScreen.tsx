import {useNavigation} from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {IconBadge} from '../../components/IconBadge';
import {QuantityText} from '../../components/MetricValue';
import {StackScreen} from '../../components/StackScreen';
import {ErrorState} from '../../components/states/ErrorState';
import {HealthAccessState} from '../../components/states/HealthAccessState';
import {PremiumChip} from '../../components/states/LockedCard';
import {SkeletonCard} from '../../components/states/Skeleton';
import {StateCard} from '../../components/states/StateCard';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {SPORT_ICONS} from '../../constants/sportIcons';
import {usePremiumGate} from '../../hooks/usePremiumGate';
import {formatDate} from '../../lib/format/formatDate';
import {toText} from '../../lib/format/quantity';
import {STANDARD_DISTANCES_BY_SPORT} from '../../lib/workouts/bestEfforts';
import {listPersonalBestCategories} from '../../lib/workouts/personalBests';
import {SPORTS, type Sport} from '../../models/healthRecords';
import type {PersonalBest} from '../../models/workout';
import {useListPersonalBestsQuery} from '../../store/health/healthApi';
import {ArticleButton} from '../articles/components/ArticleButton';
import {useWorkoutFormatter} from './workoutFormatter';

function PersonalBestTile({best}: {best: PersonalBest}): ReactElement {
  const {t} = useTranslation('workouts');
  const navigation = useNavigation();
  const requirePremium = usePremiumGate();
  const formatter = useWorkoutFormatter();
  const {sport, category, result} = best;
  const distanceM = STANDARD_DISTANCES_BY_SPORT[sport].find(
    distance => distance.category === category,
  )?.distanceM;
  return (
    <Touchable
      testID={`best-${sport}-${category}`}
      onPress={() =>
        result
          ? navigation.navigate('WorkoutDetail', {workoutId: result.workoutId})
          : requirePremium('fullHistory')
      }
      className="min-w-[7.5rem] grow basis-2/5 items-start gap-1 rounded-control bg-screen p-3">
      <Text variant="captionStrong" tone="accent">
        {t(`bests.categories.${category}`)}
      </Text>
      {result ? (
        <View className="flex-row flex-wrap items-baseline gap-x-2 self-stretch">
          <QuantityText
            quantity={formatter.formatBestValue(best, result.value)}
          />
          {distanceM !== undefined &&
            distanceM !== formatter.units.long.lengthM && (
              <Text variant="caption" tone="muted">
                {toText(formatter.formatPace(distanceM / result.value, sport))}
              </Text>
            )}
        </View>
      ) : (
        <PremiumChip />
      )}
      <Text variant="caption" tone="muted">
        {result ? formatDate(result.date, 'dayMonthYear') : t('bests.locked')}
      </Text>
    </Touchable>
  );
}

function SportBestsCard({
  sport,
  bests,
}: {
  sport: Sport;
  bests: PersonalBest[];
}): ReactElement | null {
  const {t} = useTranslation('workouts');
  if (bests.length === 0) {
    return null;
  }
  const unsetNames = listPersonalBestCategories(sport)
    .filter(category => !bests.some(best => best.category === category))
    .map(category => t(`bests.categories.${category}`).toLowerCase());
  return (
    <Card>
      <View className="flex-row items-center gap-2.5">
        <IconBadge icon={SPORT_ICONS[sport]} />
        <Text role="heading" variant="heading" className="flex-1">
          {t(`filters.${sport}`)}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {bests.map(best => (
          <PersonalBestTile key={best.category} best={best} />
        ))}
      </View>
      {unsetNames.length > 0 && (
        <Text variant="caption" tone="muted">
          {t('bests.notSet', {categories: unsetNames.join(', ')})}
        </Text>
      )}
    </Card>
  );
}

export function PersonalBestsScreen(): ReactElement {
  const {t} = useTranslation('workouts');
  const {data: bests, error, refetch} = useListPersonalBestsQuery();
  return (
    <StackScreen
      title={t('bests.title')}
      subtitle={t('bests.subtitle')}
      trailing={
        <ArticleButton
          variant="inset"
          title={t('bests.title')}
          metricKeys={['personalBest']}
        />
      }>
      {!bests &&
        (error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <SkeletonCard height={280} />
        ))}
      {bests?.length === 0 && (
        <HealthAccessState
          fallback={
            <StateCard
              icon={Trophy}
              tone="warning"
              title={t('bests.emptyTitle')}
              body={t('bests.emptyBody')}
            />
          }
        />
      )}
      {bests &&
        SPORTS.map(sport => (
          <SportBestsCard
            key={sport}
            sport={sport}
            bests={bests.filter(best => best.sport === sport)}
          />
        ))}
    </StackScreen>
  );
}
