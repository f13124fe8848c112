import clamp from 'lodash/clamp';
import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Svg, {Line} from 'react-native-svg';
import {useLayoutWidth} from '../../hooks/useLayoutWidth';
import {useTheme} from '../../themes/ThemeProvider';
import {Text} from '../Text';

export interface ChartTooltip {
  /** Position of the cursor line, in points from the chart's left edge. */
  x: number;
  label: string;
}

interface ChartFrameProps {
  height: number;
  /** The spoken summary of the chart. */
  accessibilityLabel: string;
  /** Returns SVG elements for the measured width. It is not called while only the finger moves. */
  renderChart: (width: number) => ReactNode;
  /** The value under a finger at `touchX`; null where there is none. */
  getTooltip?: (touchX: number, width: number) => ChartTooltip | null;
}

/** Measures its width, hosts the SVG, and shows the value under the finger. */
export function ChartFrame({
  height,
  accessibilityLabel,
  renderChart,
  getTooltip,
}: ChartFrameProps): ReactElement {
  const [width, handleLayout] = useLayoutWidth();
  const [touchX, setTouchX] = useState<number | null>(null);
  const isScrubbable = getTooltip !== undefined;

  // Only a horizontal drag activates the pan, so the screen still scrolls.
  const scrubGesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .enabled(isScrubbable)
        .activeOffsetX([-6, 6])
        .failOffsetY([-12, 12])
        .onBegin(event => setTouchX(event.x))
        .onUpdate(event => setTouchX(event.x))
        .onFinalize(() => setTouchX(null)),
    [isScrubbable],
  );
  const chart = useMemo(
    () =>
      width > 0 && (
        <Svg width={width} height={height}>
          {renderChart(width)}
        </Svg>
      ),
    [width, height, renderChart],
  );
  const tooltip =
    touchX === null ? null : getTooltip?.(clamp(touchX, 0, width), width);

  return (
    <GestureDetector gesture={scrubGesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        collapsable={false}
        style={{height}}
        onLayout={handleLayout}>
        {chart}
        {tooltip && (
          <TooltipOverlay tooltip={tooltip} width={width} height={height} />
        )}
      </View>
    </GestureDetector>
  );
}

function TooltipOverlay({
  tooltip,
  width,
  height,
}: {
  tooltip: ChartTooltip;
  width: number;
  height: number;
}): ReactElement {
  const {colors} = useTheme();
  const [labelWidth, handleLabelLayout] = useLayoutWidth();
  return (
    <View className="absolute inset-0" pointerEvents="none">
      <Svg width={width} height={height}>
        <Line
          x1={tooltip.x}
          x2={tooltip.x}
          y1={0}
          y2={height}
          stroke={colors.primary}
          strokeWidth={1.5}
        />
      </Svg>
      <View
        onLayout={handleLabelLayout}
        className="absolute bottom-full rounded-full bg-primary px-3 py-1"
        style={{
          left: clamp(
            tooltip.x - labelWidth / 2,
            0,
            Math.max(0, width - labelWidth),
          ),
        }}>
        <Text
          variant="captionStrong"
          numberOfLines={1}
          style={{color: colors.card}}>
          {tooltip.label}
        </Text>
      </View>
    </View>
  );
}
