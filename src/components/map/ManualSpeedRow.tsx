import Gauge from 'lucide-react-native/icons/gauge';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {RouteSport} from '../../../common/schemas/routing';
import {useFormatter} from '../../hooks/useFormatter';
import {useSettings} from '../../hooks/useSettings';
import {useSportBaseline} from '../../hooks/useSportBaseline';
import {toText} from '../../lib/format/quantity';
import {findNearestStep} from '../../lib/loops/loopSize';
import {
  listSpeedStepsMps,
  SUGGESTED_SPEEDS_MPS,
} from '../../lib/loops/manualSpeed';
import {MIN_BASELINE_WORKOUT_COUNT} from '../../lib/scoring/constants';
import {Button} from '../Button';
import {Dialog} from '../Dialog';
import {ListRow} from '../ListRow';
import {QuantityText} from '../MetricValue';
import {Text} from '../Text';
import {StepSlider} from './StepSlider';

function ManualSpeedDialog({
  sport,
  onClose,
}: {
  sport: RouteSport;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation('map');
  const {formatPace, units} = useFormatter();
  const [{manualSpeedsMps}, saveSettings] = useSettings();
  const stepsMps = listSpeedStepsMps(sport, units.long.lengthM);
  const [speedMps, setSpeedMps] = useState(
    findNearestStep(
      stepsMps,
      manualSpeedsMps[sport] ?? SUGGESTED_SPEEDS_MPS[sport],
    ),
  );
  const pace = formatPace(speedMps, sport);

  function saveSpeed(): void {
    onClose();
    void saveSettings({
      manualSpeedsMps: {...manualSpeedsMps, [sport]: speedMps},
    });
  }

  return (
    <Dialog title={t('pace.dialogTitle')} onClose={onClose}>
      <Text tone="muted">
        {t('pace.dialogBody', {
          sports: t(`sportPlurals.${sport}`),
          required: MIN_BASELINE_WORKOUT_COUNT,
        })}
      </Text>
      <QuantityText variant="display" quantity={pace} />
      <StepSlider
        steps={stepsMps}
        value={speedMps}
        valueText={toText(pace)}
        labels={{
          slider: t('pace.dialogTitle'),
          decrease: t('pace.slower'),
          increase: t('pace.faster'),
        }}
        onChange={setSpeedMps}
      />
      <Button label={t('pace.save')} onPress={saveSpeed} />
    </Dialog>
  );
}

/** Lets the user set a pace while that of `sport` is learning; afterwards it renders nothing. */
export function ManualSpeedRow({
  sport,
}: {
  sport: RouteSport;
}): ReactElement | null {
  const {t} = useTranslation('map');
  const {formatPace} = useFormatter();
  const {workoutCount, speedMps} = useSportBaseline(sport);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (workoutCount >= MIN_BASELINE_WORKOUT_COUNT) {
    return null;
  }
  return (
    <>
      <ListRow
        icon={Gauge}
        title={
          speedMps === null
            ? t('pace.set')
            : t('pace.manual', {pace: toText(formatPace(speedMps, sport))})
        }
        subtitle={t('pace.learning', {
          workoutCount,
          required: MIN_BASELINE_WORKOUT_COUNT,
          sports: t(`sportPlurals.${sport}`),
        })}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ManualSpeedDialog
          sport={sport}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
