import type {ReactElement} from 'react';
import {G, Line, Text as SvgText, type TextProps} from 'react-native-svg';
import {FONT_FAMILIES} from '../../constants/layout';
import {useTheme} from '../../themes/ThemeProvider';

export const X_AXIS_HEIGHT = 22;
export const Y_AXIS_WIDTH = 34;

/** A label that comes this close to an edge aligns to it instead of centring. */
const EDGE_MARGIN = 18;

export interface AxisTick {
  /** In points from the chart's left or top edge. */
  position: number;
  label: string;
}

export function AxisLabel(props: TextProps): ReactElement {
  return (
    <SvgText
      fontFamily={FONT_FAMILIES.regular}
      fontSize={11}
      fill={useTheme().colors.muted}
      {...props}
    />
  );
}

interface AxisProps {
  ticks: AxisTick[];
  /** The plot's horizontal extent. */
  left: number;
  right: number;
}

/** Labels along the bottom of a chart of `height`. */
export function XAxis({
  ticks,
  left,
  right,
  height,
}: AxisProps & {height: number}): ReactElement {
  function getAnchor(position: number): TextProps['textAnchor'] {
    if (position < left + EDGE_MARGIN) {
      return 'start';
    }
    return position > right - EDGE_MARGIN ? 'end' : 'middle';
  }
  return (
    <G>
      {ticks.map(({position, label}) => (
        <AxisLabel
          key={position}
          x={position}
          y={height - 4}
          textAnchor={getAnchor(position)}>
          {label}
        </AxisLabel>
      ))}
    </G>
  );
}

/** Labels at the left edge, with a grid line across the plot for each. */
export function YAxis({ticks, left, right}: AxisProps): ReactElement {
  const {colors} = useTheme();
  return (
    <G>
      {ticks.map(({position, label}) => (
        <G key={position}>
          <Line
            x1={left}
            x2={right}
            y1={position}
            y2={position}
            stroke={colors.track}
          />
          <AxisLabel x={0} y={position + 4}>
            {label}
          </AxisLabel>
        </G>
      ))}
    </G>
  );
}
