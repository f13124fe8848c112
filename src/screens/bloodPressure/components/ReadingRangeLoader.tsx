import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorState} from '../../../components/states/ErrorState';
import {HealthAccessState} from '../../../components/states/HealthAccessState';
import {HiddenHistoryCard} from '../../../components/states/LockedCard';
import {SkeletonCard} from '../../../components/states/Skeleton';
import {StateCard} from '../../../components/states/StateCard';
import {useAppSelector} from '../../../hooks/useAppStore';
import {useHealthAccess} from '../../../hooks/useHealthAccess';
import type {DateRange} from '../../../models/localDate';
import {useGetBloodPressureRangeQuery} from '../../../store/bloodPressure/bloodPressureApi';

interface ReadingRangeLoaderProps {
  /** Receives the dates of the first and last visible readings. */
  children: (readingRange: DateRange) => ReactElement;
}

/** Finds the dates that have readings, and shows the loading, failed, denied and empty states. */
export function ReadingRangeLoader({
  children,
}: ReadingRangeLoaderProps): ReactElement {
  const {t} = useTranslation(['bloodPressure', 'body']);
  const {storeName, openSettings} = useHealthAccess();
  const isImporting = useAppSelector(
    state => state.healthSync.importProgress !== null,
  );
  const {data: readingRange, error, refetch} = useGetBloodPressureRangeQuery();
  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  if (readingRange) {
    return children(readingRange);
  }
  if (readingRange === undefined || isImporting) {
    return <SkeletonCard height={260} />;
  }
  return (
    <>
      <HealthAccessState
        fallback={
          <StateCard
            icon={HeartPulse}
            tone="danger"
            title={t('empty.title')}
            body={t('empty.body', {store: storeName})}
            action={{
              label: t('body:checkAccess'),
              variant: 'secondary',
              onPress: openSettings,
            }}
          />
        }
      />
      <HiddenHistoryCard />
    </>
  );
}
