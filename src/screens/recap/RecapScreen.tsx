import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StackScreen} from '../../components/StackScreen';
import type {RootScreenProps} from '../../navigation/routeParams';
import {WorkoutPlaceholder} from '../workouts/components/WorkoutPlaceholder';
import {useWorkout} from '../workouts/useWorkout';
import {RecapPlayer} from './components/RecapPlayer';

export function RecapScreen({route}: RootScreenProps<'Recap'>): ReactElement {
  const {t} = useTranslation('recap');
  const query = useWorkout(route.params.workoutId);
  return query.workout ? (
    <RecapPlayer workout={query.workout} />
  ) : (
    <StackScreen title={t('title')}>
      <WorkoutPlaceholder {...query} />
    </StackScreen>
  );
}
