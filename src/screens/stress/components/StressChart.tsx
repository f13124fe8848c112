import {useMemo, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Rect} from 'react-native-svg';
import {ChartLegend} from '../../../components/charts/ChartLegend';
import {
  LineChart,
  type ChartScales,
} from '../../../components/charts/LineChart';
import {useFormatter} from '../../../hooks/useFormatter';
import {MAX_SCORE, SCORE_MIDPOINT} from '../../../lib/scoring/constants';
import {HOUR_MS} from '../../../lib/time/durations';
import {buildStressLine} from '../../../lib/stress/stressLine';
import {STRESS_BASELINE_RANGE} from '../../../lib/trends/trendMetrics';
import type {DailyMetrics, DayDetail} from '../../../models/dailyMetrics';
import type {TimeInterval} from '../../../models/healthRecords';
import {useListWorkoutSummariesQuery} from '../../../store/health/healthApi';
import {DATA_GRADIENTS, SLEEP_STAGE_COLORS} from '../../../themes/dataColors';
import {useTheme} from '../../../themes/ThemeProvider';

const CALM_COLOR = DATA_GRADIENTS.recovery[0];
const LEVEL_COLORS = {
  raised: DATA_GRADIENTS.moderateRecovery[0],
  high: DATA_GRADIENTS.lowRecovery[0],
};
/** Evenly spaced from 0 to 100. */
const LINE_COLORS = [
  CALM_COLOR,
  CALM_COLOR,
  CALM_COLOR,
  CALM_COLOR,
  LEVEL_COLORS.raised,
  LEVEL_COLORS.high,
  LEVEL_COLORS.high,
];
const WORKOUT_COLOR = DATA_GRADIENTS.strain[0];
const MARKER_HEIGHT = 8;
const TICK_HOURS = [0, 6, 12, 18];

interface StressChartProps {
  day: DailyMetrics;
  detail: DayDetail;
  /** The start of the stress interval to emphasise. */
  selectedStartMs: number | null;
  summary: string;
}

export function StressChart({
  day,
  detail,
  selectedStartMs,
  summary,
}: StressChartProps): ReactElement {
  const {t} = useTranslation('body');
  const {colors} = useTheme();
  const {formatTime, formatHour} = useFormatter();
  const {currentData: workouts = []} = useListWorkoutSummariesQuery({
    startDate: day.date,
    endDate: day.date,
  });
  const points = useMemo(() => buildStressLine(detail.stressPoints), [detail]);
  const sleepPeriods = day.night ? [day.night, ...day.naps] : day.naps;

  function renderBackground({xScale, yScale}: ChartScales): ReactNode {
    const clampedXScale = xScale.copy().clamp(true);
    function getSpan({startMs, endMs}: TimeInterval): {
      x: number;
      width: number;
    } {
      return {
        x: clampedXScale(startMs),
        width: clampedXScale(endMs) - clampedXScale(startMs),
      };
    }
    const fullHeight = {
      y: yScale(MAX_SCORE),
      height: yScale(0) - yScale(MAX_SCORE),
      rx: 4,
    };
    const marker = {
      y: yScale(0) - MARKER_HEIGHT,
      height: MARKER_HEIGHT,
      rx: MARKER_HEIGHT / 2,
    };
    const {min, max} = STRESS_BASELINE_RANGE;
    return (
      <>
        <Rect
          {...getSpan(detail)}
          y={yScale(max)}
          height={yScale(min) - yScale(max)}
          rx={8}
          fill={colors.track}
          opacity={0.6}
        />
        {day.stressIntervals.map(interval => {
          const isSelected = interval.startMs === selectedStartMs;
          return (
            <Rect
              key={interval.startMs}
              {...getSpan(interval)}
              {...fullHeight}
              fill={LEVEL_COLORS[interval.level]}
              fillOpacity={isSelected ? 0.35 : 0.16}
              stroke={isSelected ? LEVEL_COLORS[interval.level] : 'none'}
            />
          );
        })}
        {sleepPeriods.map(period => (
          <Rect
            key={period.startMs}
            {...getSpan(period)}
            {...marker}
            fill={SLEEP_STAGE_COLORS.asleep}
          />
        ))}
        {workouts.map(workout => (
          <Rect
            key={workout.id}
            {...getSpan(workout)}
            {...marker}
            fill={WORKOUT_COLOR}
          />
        ))}
      </>
    );
  }

  const tickTimesMs = [
    ...TICK_HOURS.map(hour => detail.startMs + hour * HOUR_MS),
    detail.endMs,
  ];
  return (
    <>
      <LineChart
        height={190}
        points={points}
        xDomain={[detail.startMs, detail.endMs]}
        yDomain={[0, MAX_SCORE]}
        xTicks={tickTimesMs.map(value => ({
          value,
          label: formatHour(value, detail.utcOffsetMin),
        }))}
        yTicks={[0, SCORE_MIDPOINT, MAX_SCORE].map(value => ({
          value,
          label: String(value),
        }))}
        color={LINE_COLORS}
        accessibilityLabel={t('stress.chartSummary', {summary})}
        formatTooltip={({x, y}) =>
          `${formatTime(x, detail.utcOffsetMin)} · ${Math.round(y ?? 0)}`
        }
        renderBackground={renderBackground}
      />
      <ChartLegend
        items={[
          {label: t('baseline'), color: colors.muted, opacity: 0.35},
          ...(sleepPeriods.length > 0
            ? [
                {
                  label: t('sleep.stages.asleep'),
                  color: SLEEP_STAGE_COLORS.asleep,
                },
              ]
            : []),
          ...(workouts.length > 0
            ? [{label: t('stress.workout'), color: WORKOUT_COLOR}]
            : []),
        ]}
      />
    </>
  );
}
