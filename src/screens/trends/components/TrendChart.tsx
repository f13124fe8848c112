import {scaleLinear} from 'd3-scale';
import {area, curveMonotoneX, line} from 'd3-shape';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Circle, Path, Rect} from 'react-native-svg';
import {ChartLegend} from '../../../components/charts/ChartLegend';
import {
  ColumnChart,
  createEdgeTicks,
  type ColumnLayout,
} from '../../../components/charts/ColumnChart';
import type {ValueTick} from '../../../components/charts/LineChart';
import {formatDate} from '../../../lib/format/formatDate';
import {toText} from '../../../lib/format/quantity';
import {
  PERIOD_DAY_COUNTS,
  type Trend,
  type TrendBucket,
} from '../../../lib/trends/buildTrend';
import {useTheme} from '../../../themes/ThemeProvider';
import {TREND_APPEARANCES} from '../trendAppearance';

const BAND_OPACITY = 0.16;
const Y_TICK_COUNT = 4;
const MAX_BAR_WIDTH = 22;

function createXTicks({buckets, bucketDayCount}: Trend): ValueTick[] {
  if (buckets.length === PERIOD_DAY_COUNTS.week) {
    return buckets.map((bucket, value) => ({
      value,
      label: formatDate(bucket.endDate, 'weekday'),
    }));
  }
  return createEdgeTicks(buckets.length, index =>
    formatDate(
      buckets[index].endDate,
      bucketDayCount === 1 ? 'dayMonth' : 'dayMonthYear',
    ),
  );
}

/** One path through every ready baseline, extended to the edges of its first and last columns. */
function createBandPath(
  buckets: TrendBucket[],
  {getX, yScale}: ColumnLayout,
): string {
  const ranges = buckets.flatMap(({baselineRange}, index) =>
    baselineRange ? {...baselineRange, index} : [],
  );
  if (ranges.length === 0) {
    return '';
  }
  const first = ranges[0];
  const last = ranges[ranges.length - 1];
  const createPath = area<typeof first>(
    ({index}) => getX(index),
    ({min}) => yScale(min),
    ({max}) => yScale(max),
  )
    .curve(curveMonotoneX)
    .digits(1);
  return (
    createPath([
      {...first, index: first.index - 0.5},
      ...ranges,
      {...last, index: last.index + 0.5},
    ]) ?? ''
  );
}

export function TrendChart({trend}: {trend: Trend}): ReactElement {
  const {metricKey} = trend;
  const {t} = useTranslation('body');
  const {colors} = useTheme();
  const {
    color,
    formatValue,
    hasBars,
    axisUnit = {size: 1, symbol: ''},
  } = TREND_APPEARANCES[metricKey];
  const {buckets, bucketDayCount} = trend;

  const axisValues = buckets
    .flatMap(({value, baselineRange}) =>
      [
        value ?? [],
        baselineRange ? [baselineRange.min, baselineRange.max] : [],
      ].flat(),
    )
    .map(value => value / axisUnit.size);
  const axisMin = hasBars ? 0 : Math.floor(Math.min(...axisValues));
  const axisScale = scaleLinear()
    .domain([
      axisMin,
      Math.max(axisMin + 1, Math.ceil(Math.max(...axisValues))),
    ])
    .nice(Y_TICK_COUNT);
  const [bottom, top] = axisScale.domain();

  function renderColumns(layout: ColumnLayout): ReactNode {
    const {getX, columnWidth, yScale} = layout;
    const createLinePath = line<TrendBucket>(
      (_, index) => getX(index),
      ({value}) => yScale(value ?? 0),
    )
      .defined(({value}) => value !== null)
      .curve(curveMonotoneX)
      .digits(1);
    const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * 0.6);
    const dotRadius = Math.min(4.5, columnWidth * 0.3);
    return (
      <>
        <Path
          d={createBandPath(buckets, layout)}
          fill={color}
          opacity={BAND_OPACITY}
        />
        {!hasBars && (
          <Path
            d={createLinePath(buckets) ?? ''}
            fill="none"
            stroke={color}
            strokeWidth={2.25}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
        {buckets.map(({endDate, value}, index) => {
          if (value === null) {
            return null;
          }
          return hasBars ? (
            <Rect
              key={endDate}
              x={getX(index) - barWidth / 2}
              y={yScale(value)}
              width={barWidth}
              height={yScale(0) - yScale(value)}
              rx={Math.min(6, barWidth / 2)}
              fill={color}
            />
          ) : (
            <Circle
              key={endDate}
              cx={getX(index)}
              cy={yScale(value)}
              r={dotRadius}
              fill={colors.card}
              stroke={color}
              strokeWidth={1.75}
            />
          );
        })}
      </>
    );
  }

  function formatTooltip(index: number): string {
    const {startDate, value} = buckets[index];
    const dateLabel =
      bucketDayCount === 1
        ? formatDate(startDate, 'short')
        : t('trends.bucketStart', {
            date: formatDate(startDate, 'dayMonthYear'),
          });
    return `${dateLabel} · ${value === null ? t('noData') : toText(formatValue(value))}`;
  }

  return (
    <>
      <ColumnChart
        height={210}
        columnCount={buckets.length}
        yDomain={[bottom * axisUnit.size, top * axisUnit.size]}
        yTicks={axisScale
          .ticks(Y_TICK_COUNT)
          .filter(Number.isInteger)
          .map(tick => ({
            value: tick * axisUnit.size,
            label: `${tick}${axisUnit.symbol}`,
          }))}
        xTicks={createXTicks(trend)}
        accessibilityLabel={t('trends.chartSummary', {
          metric: t(`trends.metrics.${metricKey}`),
          lowest: toText(formatValue(trend.lowest.value)),
          highest: toText(formatValue(trend.highest.value)),
        })}
        renderColumns={renderColumns}
        formatTooltip={formatTooltip}
      />
      <ChartLegend
        items={[
          {
            label:
              bucketDayCount === 1
                ? t('trends.daily')
                : t('trends.weekly', {
                    count: bucketDayCount / PERIOD_DAY_COUNTS.week,
                  }),
            color,
          },
          ...(buckets.some(bucket => bucket.baselineRange)
            ? [{label: t('baseline'), color, opacity: 2 * BAND_OPACITY}]
            : []),
        ]}
      />
    </>
  );
}
