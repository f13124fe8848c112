import Heart from 'lucide-react-native/icons/heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MetricTile, TileRow} from '../../components/MetricTile';
import {StackScreen} from '../../components/StackScreen';
import {useAppSelector} from '../../hooks/useAppStore';
import {formatDate} from '../../lib/format/formatDate';
import type {RootScreenProps} from '../../navigation/routeParams';
import {selectToday} from '../../store/clock/clockSlice';
import {HEART_RATE_COLOR} from '../../themes/dataColors';
import {WorkoutExportCard} from '../export/WorkoutExportCard';
import {AnalysisCard} from './components/AnalysisCard';
import {EffortCard} from './components/EffortCard';
import {SummaryCard} from './components/SummaryCard';
import {TrackImportCard} from './components/TrackImportCard';
import {WorkoutBestsCard} from './components/WorkoutBestsCard';
import {WorkoutNotes} from './components/WorkoutNotes';
import {WorkoutPlaceholder} from './components/WorkoutPlaceholder';
import {useWorkout} from './useWorkout';
import {useWorkoutFormatter} from './workoutFormatter';

export function WorkoutDetailScreen({
  route,
}: RootScreenProps<'WorkoutDetail'>): ReactElement {
  const {t} = useTranslation('workouts');
  const formatter = useWorkoutFormatter();
  const today = useAppSelector(selectToday);
  const query = useWorkout(route.params.workoutId);
  const {workout} = query;
  if (!workout) {
    return (
      <StackScreen title={t('detail.title')}>
        <WorkoutPlaceholder {...query} />
      </StackScreen>
    );
  }

  const {summary, record, analysis} = workout;
  const isThisYear = summary.date.slice(0, 4) === today.slice(0, 4);
  const subtitle = `${formatDate(summary.date, isThisYear ? 'full' : 'dayMonthYear')}, ${formatter.formatTime(summary.startMs, summary.utcOffsetMin)}`;
  return (
    <StackScreen title={formatter.formatTitle(summary)} subtitle={subtitle}>
      <SummaryCard summary={summary} bests={workout.bests} />
      {record.isTrackConsentRequired && (
        <TrackImportCard workoutId={summary.id} />
      )}
      {workout.bests.length > 0 && <WorkoutBestsCard bests={workout.bests} />}
      <EffortCard
        summary={summary}
        zones={workout.zones}
        effortBaseline={workout.effortBaseline}
      />
      <AnalysisCard key={summary.id} workout={workout} />
      {summary.averageBpm !== null && (
        <TileRow>
          <MetricTile
            metricKey="heartRate"
            icon={Heart}
            iconColor={HEART_RATE_COLOR}
            label={t('metrics.averageBpm')}
            quantity={formatter.formatBpm(summary.averageBpm)}
          />
          <MetricTile
            metricKey="heartRate"
            icon={HeartPulse}
            iconColor={HEART_RATE_COLOR}
            label={t('metrics.maximumBpm')}
            quantity={formatter.formatBpm(analysis.maximumBpm)}
          />
        </TileRow>
      )}
      <WorkoutExportCard detail={workout} />
      <WorkoutNotes workout={workout} />
    </StackScreen>
  );
}
