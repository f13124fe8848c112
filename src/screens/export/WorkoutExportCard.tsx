import Activity from 'lucide-react-native/icons/activity';
import RouteIcon from 'lucide-react-native/icons/route';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {PremiumChip} from '../../components/states/LockedCard';
import {useAppSelector} from '../../hooks/useAppStore';
import {usePremiumGate} from '../../hooks/usePremiumGate';
import type {WorkoutDetail} from '../../models/workout';
import {selectFeatureAccess} from '../../store/entitlement/entitlementSelectors';
import {exportWorkout} from '../../store/export/exportThunks';
import {useExportTask} from './useExportTask';

export function WorkoutExportCard({
  detail,
}: {
  detail: WorkoutDetail;
}): ReactElement {
  const {t} = useTranslation('exports');
  const {extraExportFormats} = useAppSelector(selectFeatureAccess);
  const requirePremium = usePremiumGate();
  const {startExport} = useExportTask();
  return (
    <Card variant="list">
      {detail.summary.overviewPolyline !== null && (
        <ListRow
          icon={RouteIcon}
          title={t('workout.gpx')}
          onPress={() => startExport(() => exportWorkout('gpx', detail))}
        />
      )}
      <ListRow
        icon={Activity}
        title={t('workout.fit')}
        trailing={extraExportFormats ? undefined : <PremiumChip />}
        onPress={() =>
          requirePremium('extraExportFormats', () =>
            startExport(() => exportWorkout('fit', detail)),
          )
        }
      />
    </Card>
  );
}
