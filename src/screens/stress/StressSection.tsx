import {useNavigation} from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ButtonProps} from '../../components/Button';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {ErrorState} from '../../components/states/ErrorState';
import {HealthAccessState} from '../../components/states/HealthAccessState';
import {SkeletonCard} from '../../components/states/Skeleton';
import {StateCard} from '../../components/states/StateCard';
import {useHealthAccess} from '../../hooks/useHealthAccess';
import {MIN_BASELINE_DAY_COUNT} from '../../lib/scoring/constants';
import type {DailyMetrics} from '../../models/dailyMetrics';
import {useGetDayDetailQuery} from '../../store/health/healthApi';
import {LearningCard} from '../body/components/LearningCard';
import type {DailySectionProps} from '../body/dailySections';
import {StressDay} from './components/StressDay';
import {MIN_STILL_HOURS} from './minStillHours';

/** The day's line where it has one; otherwise an empty state. */
function StressDetail({
  day,
  earlierDayAction,
}: {
  day: DailyMetrics;
  earlierDayAction: ButtonProps | undefined;
}): ReactElement {
  const {t} = useTranslation('body');
  const {currentData: detail, error, refetch} = useGetDayDetailQuery(day.date);
  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  if (detail === undefined) {
    return <SkeletonCard height={260} />;
  }
  return detail && detail.stressPoints.length > 0 ? (
    <StressDay
      key={day.date}
      day={day}
      detail={detail}
      earlierDayAction={earlierDayAction}
    />
  ) : (
    <StateCard
      icon={Activity}
      title={t('stress.noDay.title')}
      body={t('stress.noDay.body', {hours: MIN_STILL_HOURS})}
      action={earlierDayAction}
    />
  );
}

export function StressSection({
  day,
  previousDate,
  onSelectDate,
}: DailySectionProps): ReactElement {
  const {t} = useTranslation('body');
  const navigation = useNavigation();
  const {storeName, openSettings} = useHealthAccess();

  if (!day || day.stressDayCount === 0) {
    return (
      <HealthAccessState
        fallback={
          <StateCard
            icon={Activity}
            title={t('stress.noTracker.title')}
            body={t('stress.noTracker.body', {store: storeName})}
            action={{
              label: t('checkAccess'),
              variant: 'secondary',
              onPress: openSettings,
            }}
          />
        }
      />
    );
  }
  if (day.stressDayCount < MIN_BASELINE_DAY_COUNT) {
    return (
      <>
        <LearningCard
          title={t('stress.learning.title', {
            count: day.stressDayCount,
            total: MIN_BASELINE_DAY_COUNT,
          })}
          body={t('stress.learning.body', {hours: MIN_STILL_HOURS})}
          sampleCount={day.stressDayCount}
        />
        <StateCard
          icon={Activity}
          title={t('stress.preview.title')}
          body={t('stress.preview.body')}
          action={{
            label: t('stress.preview.action'),
            variant: 'secondary',
            onPress: () =>
              navigation.navigate('Article', {metricKey: 'stress'}),
          }}
        />
      </>
    );
  }
  return (
    <>
      <StressDetail
        day={day}
        earlierDayAction={
          previousDate
            ? {
                label: t('stress.noDay.action'),
                variant: 'secondary',
                onPress: () => onSelectDate(previousDate),
              }
            : undefined
        }
      />
      <Card variant="list">
        <ListRow
          icon={ChartLine}
          title={t('trends.title')}
          subtitle={t('trends.subtitle')}
          onPress={() => navigation.navigate('Trend', {metricKey: 'stress'})}
        />
      </Card>
    </>
  );
}
