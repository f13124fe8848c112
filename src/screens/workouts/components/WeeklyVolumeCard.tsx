import {scaleBand, scaleLinear} from 'd3-scale';
import clamp from 'lodash/clamp';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Rect} from 'react-native-svg';
import {Card, CardHeader} from '../../../components/Card';
import {X_AXIS_HEIGHT, XAxis} from '../../../components/charts/Axes';
import {
  ChartFrame,
  type ChartTooltip,
} from '../../../components/charts/ChartFrame';
import {Text} from '../../../components/Text';
import {useAppSelector} from '../../../hooks/useAppStore';
import {formatDate} from '../../../lib/format/formatDate';
import {
  formatMinutes,
  toText,
  type Quantity,
} from '../../../lib/format/quantity';
import {listWeeklyTotals} from '../../../lib/workouts/workoutList';
import type {Sport} from '../../../models/healthRecords';
import type {WorkoutSummary} from '../../../models/workout';
import {selectToday} from '../../../store/clock/clockSlice';
import {ROUTE_COLOR, SPORT_COLORS} from '../../../themes/dataColors';
import {useTheme} from '../../../themes/ThemeProvider';
import {useWorkoutFormatter, type WorkoutStatistic} from '../workoutFormatter';
import {StatisticRow} from './StatisticRow';

const WEEK_COUNT = 12;
const CHART_HEIGHT = 86;
const PLOT_HEIGHT = CHART_HEIGHT - X_AXIS_HEIGHT;
const MIN_BAR_HEIGHT = 4;

interface WeeklyVolumeCardProps {
  summaries: WorkoutSummary[];
  /** Null for all sports, whose distances are not comparable, so the bars show time. */
  sport: Sport | null;
}

export function WeeklyVolumeCard({
  summaries,
  sport,
}: WeeklyVolumeCardProps): ReactElement {
  const {t} = useTranslation('workouts');
  const {colors} = useTheme();
  const formatter = useWorkoutFormatter();
  const today = useAppSelector(selectToday);
  const weeks = useMemo(
    () => listWeeklyTotals(summaries, today, WEEK_COUNT),
    [summaries, today],
  );
  const latestWeek = weeks[WEEK_COUNT - 1];
  const isByDistance = sport !== null && weeks.some(week => week.distanceM > 0);
  const values = weeks.map(week =>
    isByDistance ? week.distanceM : week.movingDurationS,
  );
  const highestValue = Math.max(...values);

  const formatDistance = (distanceM: number): Quantity =>
    sport === 'swim'
      ? formatter.formatPoolDistance(distanceM)
      : formatter.formatDistance(distanceM);
  const formatValue = (value: number): string =>
    toText(isByDistance ? formatDistance(value) : formatMinutes(value / 60));
  const statistics: WorkoutStatistic[] = [
    {
      metricKey: 'distance',
      label: t('metrics.distance'),
      quantity: formatDistance(latestWeek.distanceM),
    },
    {
      metricKey: 'movingDuration',
      label: t('metrics.time'),
      quantity: formatMinutes(latestWeek.movingDurationS / 60),
    },
    {
      metricKey: 'elevationGain',
      label: t('metrics.climb'),
      quantity: formatter.formatElevation(latestWeek.elevationGainM),
    },
  ];

  function renderChart(width: number): ReactNode {
    const xScale = scaleBand(weeks.keys(), [0, width]).paddingInner(0.3);
    const heightScale = scaleLinear(
      [0, highestValue || 1],
      [MIN_BAR_HEIGHT, PLOT_HEIGHT],
    );
    const ticks = [
      {position: 0, label: formatDate(weeks[0].endDate, 'dayMonth')},
      {
        position: (xScale(WEEK_COUNT / 2) ?? 0) + xScale.bandwidth() / 2,
        label: formatDate(weeks[WEEK_COUNT / 2].endDate, 'dayMonth'),
      },
      {position: width, label: t('volume.now')},
    ];
    return (
      <>
        {values.map((value, index) => (
          <Rect
            key={index}
            x={xScale(index)}
            y={PLOT_HEIGHT - heightScale(value)}
            width={xScale.bandwidth()}
            height={heightScale(value)}
            rx={5}
            fill={
              value === 0
                ? colors.track
                : sport
                  ? SPORT_COLORS[sport]
                  : ROUTE_COLOR
            }
            opacity={value > 0 && index < WEEK_COUNT - 1 ? 0.38 : 1}
          />
        ))}
        <XAxis ticks={ticks} left={0} right={width} height={CHART_HEIGHT} />
      </>
    );
  }

  function getTooltip(touchX: number, width: number): ChartTooltip {
    const index = clamp(
      Math.floor((touchX / width) * WEEK_COUNT),
      0,
      WEEK_COUNT - 1,
    );
    return {
      x: ((index + 0.5) / WEEK_COUNT) * width,
      label: t('volume.week', {
        date: formatDate(weeks[index].endDate, 'dayMonth'),
        value: formatValue(values[index]),
      }),
    };
  }

  return (
    <Card>
      <CardHeader
        title={t('volume.title')}
        trailing={
          <Text variant="caption" tone="muted">
            {t('count', {count: latestWeek.workoutCount})}
          </Text>
        }
      />
      <StatisticRow statistics={statistics} />
      <ChartFrame
        height={CHART_HEIGHT}
        renderChart={renderChart}
        getTooltip={getTooltip}
        accessibilityLabel={t('volume.chart', {
          count: WEEK_COUNT,
          latest: formatValue(values[WEEK_COUNT - 1]),
          highest: formatValue(highestValue),
        })}
      />
    </Card>
  );
}
