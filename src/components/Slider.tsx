import NativeSlider, {type SliderProps} from '@react-native-community/slider';
import type {ReactElement} from 'react';
import {MIN_TOUCH_SIZE} from '../constants/layout';
import {useTheme} from '../themes/ThemeProvider';

export function Slider({
  style,
  ...props
}: Omit<SliderProps, 'ref'> & {accessibilityLabel: string}): ReactElement {
  const {colors} = useTheme();
  return (
    <NativeSlider
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.track}
      thumbTintColor={colors.accent}
      tapToSeek
      style={[{height: MIN_TOUCH_SIZE}, style]}
      {...props}
    />
  );
}
