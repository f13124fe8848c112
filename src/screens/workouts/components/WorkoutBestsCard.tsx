import Trophy from 'lucide-react-native/icons/trophy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, CardHeader} from '../../../components/Card';
import {IconBadge} from '../../../components/IconBadge';
import {MetricLink} from '../../../components/MetricLink';
import {QuantityText} from '../../../components/MetricValue';
import {Text} from '../../../components/Text';
import type {PersonalBest} from '../../../models/workout';
import {useWorkoutFormatter} from '../workoutFormatter';

/** The personal bests that one workout holds. */
export function WorkoutBestsCard({
  bests,
}: {
  bests: PersonalBest[];
}): ReactElement {
  const {t} = useTranslation('workouts');
  const formatter = useWorkoutFormatter();
  return (
    <Card>
      <CardHeader
        title={t(bests.length > 1 ? 'bests.title' : 'bests.badge')}
        metricKey="personalBest"
      />
      <MetricLink metricKey="personalBest" hitSlop={0} className="gap-2">
        {bests.map(
          best =>
            best.result && (
              <View key={best.category} className="flex-row items-center gap-3">
                <IconBadge icon={Trophy} tone="warning" size={32} />
                <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
                  <Text>{formatter.formatBestName(best)}</Text>
                  <QuantityText
                    variant="heading"
                    quantity={formatter.formatBestValue(
                      best,
                      best.result.value,
                    )}
                  />
                </View>
              </View>
            ),
        )}
      </MetricLink>
    </Card>
  );
}
