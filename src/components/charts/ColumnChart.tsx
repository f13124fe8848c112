import {scaleLinear, type ScaleLinear} from 'd3-scale';
import clamp from 'lodash/clamp';
import type {ReactElement, ReactNode} from 'react';
import {X_AXIS_HEIGHT, XAxis, Y_AXIS_WIDTH, YAxis} from './Axes';
import {ChartFrame, type ChartTooltip} from './ChartFrame';
import type {ValueTick} from './LineChart';

const TOP_PADDING = 8;
/** In a narrower column, the first and last labels align to the plot's edges. */
const MIN_CENTERED_LABEL_WIDTH = 28;

export interface ColumnLayout {
  /** The centre of the column at `index`. */
  getX: (index: number) => number;
  columnWidth: number;
  yScale: ScaleLinear<number, number>;
}

interface ColumnChartProps {
  columnCount: number;
  height: number;
  yDomain: [number, number];
  /** Each tick's value is a column index. */
  xTicks: ValueTick[];
  yTicks: ValueTick[];
  accessibilityLabel: string;
  renderColumns: (layout: ColumnLayout) => ReactNode;
  formatTooltip: (index: number) => string;
}

/** Axes and touch for a chart of equal columns, such as one for each day. */
export function ColumnChart({
  columnCount,
  height,
  yDomain,
  xTicks,
  yTicks,
  accessibilityLabel,
  renderColumns,
  formatTooltip,
}: ColumnChartProps): ReactElement {
  const yScale = scaleLinear(yDomain, [
    height - X_AXIS_HEIGHT,
    TOP_PADDING,
  ]).clamp(true);

  function createLayout(width: number): ColumnLayout {
    const columnWidth = (width - Y_AXIS_WIDTH) / columnCount;
    return {
      columnWidth,
      yScale,
      getX: index => Y_AXIS_WIDTH + (index + 0.5) * columnWidth,
    };
  }

  function renderChart(width: number): ReactNode {
    const layout = createLayout(width);
    const labelOverhang =
      layout.columnWidth >= MIN_CENTERED_LABEL_WIDTH ? layout.columnWidth : 0;
    return (
      <>
        <YAxis
          left={Y_AXIS_WIDTH}
          right={width}
          ticks={yTicks.map(({value, label}) => ({
            position: yScale(value),
            label,
          }))}
        />
        {renderColumns(layout)}
        <XAxis
          left={Y_AXIS_WIDTH - labelOverhang}
          right={width + labelOverhang}
          height={height}
          ticks={xTicks.map(({value, label}) => ({
            position: layout.getX(value),
            label,
          }))}
        />
      </>
    );
  }

  function getTooltip(touchX: number, width: number): ChartTooltip {
    const {columnWidth, getX} = createLayout(width);
    const index = clamp(
      Math.floor((touchX - Y_AXIS_WIDTH) / columnWidth),
      0,
      columnCount - 1,
    );
    return {x: getX(index), label: formatTooltip(index)};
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

/** Ticks for the first, middle and last of `columnCount` columns. */
export function createEdgeTicks(
  columnCount: number,
  formatLabel: (index: number) => string,
): ValueTick[] {
  return [
    ...new Set([0, Math.floor((columnCount - 1) / 2), columnCount - 1]),
  ].map(value => ({value, label: formatLabel(value)}));
}
