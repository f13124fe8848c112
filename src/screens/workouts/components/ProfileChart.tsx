import {scaleLinear} from 'd3-scale';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Rect} from 'react-native-svg';
import {ChartLegend} from '../../../components/charts/ChartLegend';
import {
  LineChart,
  type ChartScales,
  type ValueTick,
} from '../../../components/charts/LineChart';
import {formatStopwatch, toText} from '../../../lib/format/quantity';
import type {Segment} from '../../../lib/workouts/segments';
import type {WorkoutProfile} from '../../../lib/workouts/workoutProfile';

import type {ProfileSeries} from '../useProfileSeries';
import {useWorkoutFormatter} from '../workoutFormatter';

const CHART_HEIGHT = 150;
const X_TICK_COUNT = 3;

interface ProfileChartProps {
  profile: WorkoutProfile;
  series: ProfileSeries;
  highlightedSegment?: Segment;
}

export function ProfileChart({
  profile: {axis, samples},
  series,
  highlightedSegment,
}: ProfileChartProps): ReactElement {
  const {t} = useTranslation('workouts');

  const formatter = useWorkoutFormatter();
  const isByDistance = axis === 'distance';
  const endX = samples[samples.length - 1].x;
  const unit = isByDistance
    ? {symbol: formatter.units.long.symbol, size: formatter.units.long.lengthM}
    : {symbol: t('chart.minutes'), size: 60};
  const xTicks: ValueTick[] = scaleLinear([0, endX / unit.size], [0, 1])
    .ticks(X_TICK_COUNT)
    .map(value => ({
      value: value * unit.size,
      label: `${value} ${unit.symbol}`,
    }));
  const formatX = (x: number): string =>
    isByDistance ? toText(formatter.formatDistance(x, 2)) : formatStopwatch(x);

  function renderHighlight({xScale, yScale}: ChartScales): ReactElement | null {
    if (!highlightedSegment) {
      return null;
    }
    const {startM, distanceM, startS, durationS} = highlightedSegment;
    const [start, length] = isByDistance
      ? [startM ?? 0, distanceM ?? 0]
      : [startS, durationS];
    return (
      <Rect
        testID="segment-highlight"
        x={xScale(start)}
        width={Math.max(2, xScale(start + length) - xScale(start))}
        y={0}
        height={yScale.range()[0]}
        rx={6}
        fill={series.color}
        opacity={0.2}
      />
    );
  }

  return (
    <>
      <LineChart
        isFilled
        height={CHART_HEIGHT}
        points={series.points}
        color={series.color}
        xDomain={[0, endX]}
        yDomain={series.yDomain}
        xTicks={xTicks}
        yTicks={series.yTicks}
        accessibilityLabel={series.accessibilityLabel}
        formatTooltip={({x, y}) =>
          `${formatX(x)} · ${toText(series.formatValue(y ?? 0))}`
        }
        renderBackground={renderHighlight}
      />
      <ChartLegend
        items={[
          {
            label: t('chart.legend', {
              name: series.name,
              unit: series.formatValue(series.yDomain[1])[0].unit,
            }),
            color: series.color,
          },
        ]}
      />
    </>
  );
}
