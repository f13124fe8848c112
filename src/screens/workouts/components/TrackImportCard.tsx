import MapPinned from 'lucide-react-native/icons/map-pinned';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {StateCard} from '../../../components/states/StateCard';
import {showToast} from '../../../components/ToastHost';
import {useAppDispatch} from '../../../hooks/useAppStore';
import {importWorkoutTrack} from '../../../store/health/importWorkoutTrack';

/** Asks Health Connect for a route that another app recorded. */
export function TrackImportCard({
  workoutId,
}: {
  workoutId: string;
}): ReactElement {
  const {t} = useTranslation('workouts');
  const dispatch = useAppDispatch();
  const [isLoading, setIsLoading] = useState(false);

  async function requestTrack(): Promise<void> {
    setIsLoading(true);
    const result = await dispatch(importWorkoutTrack(workoutId));
    setIsLoading(false);
    if (result !== 'imported') {
      showToast(
        result === 'failed' ? 'error' : 'info',
        t(`trackImport.${result}`),
      );
    }
  }

  return (
    <Card>
      <StateCard
        isCompact
        icon={MapPinned}
        title={t('trackImport.title')}
        body={t('trackImport.body')}
        action={{
          label: t('trackImport.action'),
          variant: 'secondary',
          isLoading,
          onPress: requestTrack,
        }}
      />
    </Card>
  );
}
