import clamp from 'lodash/clamp';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useServices} from '../services/ServicesContext';
import {DATA_GRADIENTS, type GradientColors} from '../themes/dataColors';

interface ProgressBarProps {
  /** 0 to 1. */
  ratio: number;
  accessibilityLabel: string;
  colors?: GradientColors;
}

export function ProgressBar({
  ratio,
  accessibilityLabel,
  colors = DATA_GRADIENTS.progress,
}: ProgressBarProps): ReactElement {
  const {Gradient} = useServices().components;
  const percentage = clamp(ratio, 0, 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      className="h-2 overflow-hidden rounded-full bg-track">
      <Gradient
        colors={colors}
        start={{x: 0, y: 0}}
        end={{x: 1, y: 0}}
        style={{width: `${percentage}%`, height: '100%', borderRadius: 4}}
      />
    </View>
  );
}
