import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorState} from '../../../components/states/ErrorState';
import {HealthAccessState} from '../../../components/states/HealthAccessState';
import {SkeletonCard} from '../../../components/states/Skeleton';
import {StateCard} from '../../../components/states/StateCard';
import {useAppSelector} from '../../../hooks/useAppStore';
import {useHealthAccess} from '../../../hooks/useHealthAccess';
import type {BloodPressureReading} from '../../../lib/bloodPressure/tags';
import {useListBloodPressureReadingsQuery} from '../../../store/bloodPressure/bloodPressureApi';

interface ReadingsLoaderProps {
  /** Receives at least one reading, newest first. */
  children: (readings: readonly BloodPressureReading[]) => ReactElement;
}

/** Loads the visible readings, and shows the loading, failed, denied and empty states. */
export function ReadingsLoader({children}: ReadingsLoaderProps): ReactElement {
  const {t} = useTranslation(['bloodPressure', 'body']);
  const {storeName, openSettings} = useHealthAccess();
  const isImporting = useAppSelector(
    state => state.healthSync.importProgress !== null,
  );
  const {
    data: readings,
    error,
    refetch,
  } = useListBloodPressureReadingsQuery(undefined);
  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  if (readings?.length) {
    return children(readings);
  }
  if (!readings || isImporting) {
    return <SkeletonCard height={260} />;
  }
  return (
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
  );
}
