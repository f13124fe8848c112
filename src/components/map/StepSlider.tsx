import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {findNearestStep} from '../../lib/loops/loopSize';
import {IconButton} from '../IconButton';
import {Slider} from '../Slider';

interface StepSliderProps {
  /** Ascending, and not necessarily evenly spaced. */
  steps: readonly number[];
  value: number;
  /** The spoken value. */
  valueText: string;
  labels: {slider: string; decrease: string; increase: string};
  onChange: (value: number) => void;
}

/** A slider for large changes, between buttons for single steps. */
export function StepSlider({
  steps,
  value,
  valueText,
  labels,
  onChange,
}: StepSliderProps): ReactElement {
  const stepIndex = steps.indexOf(findNearestStep(steps, value));
  const lastIndex = steps.length - 1;
  return (
    <View className="flex-row items-center">
      <IconButton
        icon={Minus}
        variant="plain"
        accessibilityLabel={labels.decrease}
        isDisabled={stepIndex === 0}
        onPress={() => onChange(steps[stepIndex - 1])}
      />
      <Slider
        style={{flex: 1}}
        accessibilityLabel={labels.slider}
        aria-valuetext={valueText}
        minimumValue={0}
        maximumValue={lastIndex}
        step={1}
        value={stepIndex}
        onValueChange={index =>
          index !== stepIndex && onChange(steps[Math.round(index)])
        }
      />
      <IconButton
        icon={Plus}
        variant="plain"
        accessibilityLabel={labels.increase}
        isDisabled={stepIndex === lastIndex}
        onPress={() => onChange(steps[stepIndex + 1])}
      />
    </View>
  );
}
