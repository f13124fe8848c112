import type {ReactElement} from 'react';
import {View, type ViewStyle} from 'react-native';
import type {GradientProps} from '../../src/services/components';

export function FakeGradient({
  colors,
  locations,
  start,
  end,
  style,
  children,
}: GradientProps): ReactElement {
  const angleRad = Math.atan2(end.x - start.x, 2 * (start.y - end.y));
  const stops = colors.map((color, index) =>
    locations ? `${color} ${locations[index] * 100}%` : color,
  );
  const gradientStyle = {
    backgroundImage: `linear-gradient(${angleRad}rad, ${stops.join(', ')})`,
  } as ViewStyle;
  return <View style={[style, gradientStyle]}>{children}</View>;
}
