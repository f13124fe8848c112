import {scaleLinear, type ScaleLinear} from 'd3-scale';
import {area, curveMonotoneX, line} from 'd3-shape';
import {useId, type ReactElement, type ReactNode} from 'react';
import {Defs, LinearGradient, Path, Stop} from 'react-native-svg';
import {
  downsamplePoints,
  findNearestPoint,
  type ChartPoint,
} from '../../lib/charts/downsample';
import {X_AXIS_HEIGHT, XAxis, Y_AXIS_WIDTH, YAxis} from './Axes';
import {ChartFrame, type ChartTooltip} from './ChartFrame';

const TOP_PADDING = 8;

export interface ChartScales {
  xScale: ScaleLinear<number, number>;
  yScale: ScaleLinear<number, number>;
}

export interface ValueTick {
  value: number;
  label: string;
}

export interface LineChartProps {
  /** Ascending in x. */
  points: readonly ChartPoint[];
  xDomain: [number, number];
  /** Bottom, then top; reverse it for pace. */
  yDomain: [number, number];
  xTicks: ValueTick[];
  yTicks?: ValueTick[];
  /** One colour, or several that grade the line from the bottom to the top. */
  color: string | string[];
  isFilled?: boolean;
  height?: number;
  accessibilityLabel: string;
  formatTooltip: (point: ChartPoint) => string;
  /** SVG elements behind the line: bands and highlighted intervals. */
  renderBackground?: (scales: ChartScales) => ReactNode;
}

export function LineChart({
  points,
  xDomain,
  yDomain,
  xTicks,
  yTicks = [],
  color,
  isFilled = false,
  height = 140,
  accessibilityLabel,
  formatTooltip,
  renderBackground,
}: LineChartProps): ReactElement {
  const gradientId = useId();
  const left = yTicks.length > 0 ? Y_AXIS_WIDTH : 0;
  const bottom = height - X_AXIS_HEIGHT;
  const yScale = scaleLinear(yDomain, [bottom, TOP_PADDING]).clamp(true);
  const [firstColor, ...otherColors] = [color].flat();
  const strokeColors =
    otherColors.length > 0
      ? [firstColor, ...otherColors]
      : [firstColor, firstColor];

  function renderChart(width: number): ReactNode {
    const xScale = scaleLinear(xDomain, [left, width]);
    const visiblePoints = downsamplePoints(points, Math.round(width - left));
    const getX = (point: ChartPoint): number => xScale(point.x);
    const getY = (point: ChartPoint): number => yScale(point.y ?? 0);
    const hasValue = (point: ChartPoint): boolean => point.y !== null;
    const createLinePath = line(getX, getY)
      .defined(hasValue)
      .curve(curveMonotoneX)
      .digits(1);
    const createAreaPath = area(getX, bottom, getY)
      .defined(hasValue)
      .curve(curveMonotoneX)
      .digits(1);
    const verticalGradient = {
      gradientUnits: 'userSpaceOnUse',
      x1: 0,
      x2: 0,
      y1: bottom,
      y2: TOP_PADDING,
    } as const;
    return (
      <>
        <Defs>
          <LinearGradient id={`${gradientId}stroke`} {...verticalGradient}>
            {strokeColors.map((stopColor, index) => (
              <Stop
                key={index}
                offset={index / (strokeColors.length - 1)}
                stopColor={stopColor}
              />
            ))}
          </LinearGradient>
          <LinearGradient id={`${gradientId}fill`} {...verticalGradient}>
            <Stop offset={0} stopColor={firstColor} stopOpacity={0.02} />
            <Stop offset={1} stopColor={firstColor} stopOpacity={0.35} />
          </LinearGradient>
        </Defs>
        <YAxis
          left={left}
          right={width}
          ticks={yTicks.map(({value, label}) => ({
            position: yScale(value),
            label,
          }))}
        />
        {renderBackground?.({xScale, yScale})}
        {isFilled && (
          <Path
            d={createAreaPath(visiblePoints) ?? ''}
            fill={`url(#${gradientId}fill)`}
          />
        )}
        <Path
          d={createLinePath(visiblePoints) ?? ''}
          fill="none"
          stroke={`url(#${gradientId}stroke)`}
          strokeWidth={2.25}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <XAxis
          left={left}
          right={width}
          height={height}
          ticks={xTicks.map(({value, label}) => ({
            position: xScale(value),
            label,
          }))}
        />
      </>
    );
  }

  function getTooltip(touchX: number, width: number): ChartTooltip | null {
    if (points.length === 0) {
      return null;
    }
    const xScale = scaleLinear(xDomain, [left, width]);
    const point = findNearestPoint(points, xScale.invert(touchX));
    return point.y === null
      ? null
      : {x: xScale(point.x), label: formatTooltip(point)};
  }

  return (
    <ChartFrame
      height={height}
      accessibilityLabel={accessibilityLabel}
      renderChart={renderChart}
      getTooltip={getTooltip}
    />
  );
}
