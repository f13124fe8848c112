import {useNavigation} from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorState} from '../../../components/states/ErrorState';
import {SkeletonCard} from '../../../components/states/Skeleton';
import {StateCard} from '../../../components/states/StateCard';
import type {WorkoutQuery} from '../useWorkout';

/** The loading, failed and missing states of a workout query. */
export function WorkoutPlaceholder({
  workout,
  error,
  refetch,
}: WorkoutQuery): ReactElement {
  const {t} = useTranslation(['workouts', 'common']);
  const navigation = useNavigation();
  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  if (workout === null) {
    return (
      <StateCard
        icon={SearchX}
        tone="muted"
        title={t('detail.missingTitle')}
        body={t('detail.missingBody')}
        action={{
          label: t('common:actions.close'),
          variant: 'secondary',
          onPress: () => navigation.goBack(),
        }}
      />
    );
  }
  return (
    <>
      <SkeletonCard height={300} />
      <SkeletonCard />
    </>
  );
}
