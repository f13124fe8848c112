import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Landmark from 'lucide-react-native/icons/landmark';
import Sunset from 'lucide-react-native/icons/sunset';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  routeSportSchema,
  type RouteSport,
} from '../../../../common/schemas/routing';
import {ToggleChip} from '../../../components/Chip';
import {IconBadge} from '../../../components/IconBadge';
import {StepSlider} from '../../../components/map/StepSlider';
import {QuantityText} from '../../../components/MetricValue';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Touchable} from '../../../components/Touchable';
import {useFormatter} from '../../../hooks/useFormatter';
import {useSportBaseline} from '../../../hooks/useSportBaseline';
import {formatInteger, toText} from '../../../lib/format/quantity';
import {
  DURATION_STEPS_MIN,
  listDistanceStepsM,
  switchDimension,
  type LoopSize,
} from '../../../lib/loops/loopSize';
import {SUGGESTED_SPEEDS_MPS} from '../../../lib/loops/manualSpeed';
import type {LoopOptions} from './loopOptions';

interface LoopControlsProps {
  options: LoopOptions;
  size: LoopSize;
  onChange: (changes: Partial<LoopOptions>) => void;
}

export function LoopControls({
  options,
  size,
  onChange,
}: LoopControlsProps): ReactElement {
  const {t} = useTranslation(['map', 'common']);
  const {formatDistance, units} = useFormatter();
  const {sport, includeLandmarks, includeViewpoint} = options;
  const speedMps =
    useSportBaseline(sport).speedMps ?? SUGGESTED_SPEEDS_MPS[sport];
  const isDistance = size.dimension === 'distance';
  const quantity = isDistance
    ? formatDistance(size.value)
    : formatInteger(size.value, 'min');

  function changeSport(nextSport: RouteSport): void {
    // A duration suits any sport; a distance does not.
    onChange({
      sport: nextSport,
      size: isDistance && nextSport !== sport ? null : size,
    });
  }

  return (
    <View>
      <SegmentedControl
        isInset
        options={routeSportSchema.options.map(value => ({
          value,
          label: t(`common:sports.${value}`),
        }))}
        value={sport}
        onChange={changeSport}
      />
      <View className="mt-2 flex-row flex-wrap items-center justify-between gap-x-2 pl-1">
        <Touchable
          aria-label={t(`planner.switchFrom.${size.dimension}`, {
            size: toText(quantity),
          })}
          className="flex-row items-center gap-2"
          onPress={() =>
            onChange({
              size: switchDimension(size, speedMps, units.long.lengthM),
            })
          }>
          <QuantityText variant="display" quantity={quantity} />
          <IconBadge icon={ArrowLeftRight} size={26} />
        </Touchable>
        <View className="max-w-full flex-row flex-wrap gap-x-1">
          <ToggleChip
            icon={Landmark}
            label={t('planner.landmarks')}
            isSelected={includeLandmarks}
            onPress={() => onChange({includeLandmarks: !includeLandmarks})}
          />
          <ToggleChip
            icon={Sunset}
            label={t('planner.sunset')}
            isSelected={includeViewpoint}
            onPress={() => onChange({includeViewpoint: !includeViewpoint})}
          />
        </View>
      </View>
      <View className="-mx-2">
        <StepSlider
          // A native slider reports a value when its range changes, so each dimension has its own.
          key={size.dimension}
          steps={
            isDistance
              ? listDistanceStepsM(units.long.lengthM)
              : DURATION_STEPS_MIN
          }
          value={size.value}
          valueText={toText(quantity)}
          labels={{
            slider: t('planner.size'),
            decrease: t('planner.shorter'),
            increase: t('planner.longer'),
          }}
          onChange={value => onChange({size: {...size, value}})}
        />
      </View>
    </View>
  );
}
