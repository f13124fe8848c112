import {useNavigation} from '@react-navigation/native';
import clamp from 'lodash/clamp';
import Moon from 'lucide-react-native/icons/moon';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Line, Rect} from 'react-native-svg';
import {Card, CardHeader} from '../../../components/Card';
import {AxisLabel} from '../../../components/charts/Axes';
import {Chip} from '../../../components/Chip';
import {MetricLink} from '../../../components/MetricLink';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {FONT_FAMILIES} from '../../../constants/layout';
import {SPORT_ICONS} from '../../../constants/sportIcons';
import {useAppSelector} from '../../../hooks/useAppStore';
import {useFormatter} from '../../../hooks/useFormatter';
import {useLayoutWidth} from '../../../hooks/useLayoutWidth';
import {formatMinutes, toText} from '../../../lib/format/quantity';
import {getDayStartMs} from '../../../lib/time/localDate';
import {createTimeline, type Timeline} from '../../../lib/today/timeline';
import type {DailyMetrics} from '../../../models/dailyMetrics';
import type {WorkoutSummary} from '../../../models/workout';
import {selectClock} from '../../../store/clock/clockSlice';
import {DATA_GRADIENTS, SLEEP_STAGE_COLORS} from '../../../themes/dataColors';
import {useTheme} from '../../../themes/ThemeProvider';

const LINE_Y = 26;
const SEGMENT_HEIGHT = 12;
const NOW_LABEL_HALF_WIDTH = 14;
const SEGMENT_STYLES = {
  sleep: {fill: SLEEP_STAGE_COLORS.asleep},
  workout: {fill: DATA_GRADIENTS.strain[0]},
  plannedSleep: {fill: SLEEP_STAGE_COLORS.asleep, opacity: 0.45},
};

function TimelineChart({
  timeline,
  accessibilityLabel,
}: {
  timeline: Timeline;
  accessibilityLabel: string;
}): ReactElement {
  const {t} = useTranslation('today');
  const {colors} = useTheme();
  const [width, handleLayout] = useLayoutWidth();
  const nowX = timeline.nowRatio * width;
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      className="-my-1.5"
      onLayout={handleLayout}>
      <Svg width={width} height={LINE_Y + SEGMENT_HEIGHT}>
        <Rect
          y={LINE_Y - 2}
          width={width}
          height={4}
          rx={2}
          fill={colors.track}
        />
        {timeline.segments.map(({type, startRatio, endRatio}, index) => (
          <Rect
            key={index}
            x={startRatio * width}
            y={LINE_Y - SEGMENT_HEIGHT / 2}
            width={Math.max(SEGMENT_HEIGHT, (endRatio - startRatio) * width)}
            height={SEGMENT_HEIGHT}
            rx={SEGMENT_HEIGHT / 2}
            {...SEGMENT_STYLES[type]}
          />
        ))}
        <Line
          x1={nowX}
          x2={nowX}
          y1={LINE_Y - 10}
          y2={LINE_Y + 10}
          stroke={colors.primary}
          strokeWidth={2}
          strokeLinecap="round"
        />
        <AxisLabel
          x={clamp(nowX, NOW_LABEL_HALF_WIDTH, width - NOW_LABEL_HALF_WIDTH)}
          y={11}
          textAnchor="middle"
          fill={colors.primary}
          fontFamily={FONT_FAMILIES.medium}>
          {t('timeline.now')}
        </AxisLabel>
      </Svg>
    </View>
  );
}

export function TimelineCard({
  metrics,
  workouts,
}: {
  metrics: DailyMetrics;
  workouts: WorkoutSummary[];
}): ReactElement {
  const {t} = useTranslation(['today', 'common']);
  const navigation = useNavigation();
  const {formatTime} = useFormatter();
  const {nowMs, utcOffsetMin} = useAppSelector(selectClock);
  const {night, naps, bedtimeMs} = metrics;
  const timeline = createTimeline(
    metrics,
    workouts,
    getDayStartMs(metrics.date, utcOffsetMin),
    nowMs,
  );
  return (
    <Card>
      <CardHeader title={t('timeline.title')} metricKey="bedtime" />
      <TimelineChart
        timeline={timeline}
        accessibilityLabel={t('timeline.summary', {
          time: formatTime(nowMs, utcOffsetMin),
          count: workouts.length,
        })}
      />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <MetricLink metricKey="sleepTiming">
          <Text variant="caption" tone="muted">
            {night
              ? t('timeline.woke', {
                  time: formatTime(night.wakeMs, night.utcOffsetMin),
                })
              : t('timeline.noNight')}
          </Text>
        </MetricLink>
        {metrics.sleepNightCount > 0 && (
          <MetricLink metricKey="bedtime">
            <Text variant="caption" tone="muted">
              {bedtimeMs === null
                ? t('timeline.bedtimeLearning')
                : t('timeline.bedtime', {
                    time: formatTime(bedtimeMs, utcOffsetMin),
                  })}
            </Text>
          </MetricLink>
        )}
      </View>
      {workouts.length + naps.length > 0 && (
        <View className="-my-2 flex-row flex-wrap items-center gap-x-2">
          {[...workouts].reverse().map(({id, sport, startMs, ...workout}) => (
            <Touchable
              key={id}
              className="min-h-11 max-w-full justify-center"
              onPress={() =>
                navigation.navigate('WorkoutDetail', {workoutId: id})
              }>
              <Chip
                icon={SPORT_ICONS[sport]}
                label={`${t(`common:sports.${sport}`)} ${formatTime(startMs, workout.utcOffsetMin)}`}
              />
            </Touchable>
          ))}
          {naps.map(nap => (
            <MetricLink
              key={nap.startMs}
              metricKey="sleepDuration"
              hitSlop={0}
              className="min-h-11 max-w-full justify-center">
              <Chip
                icon={Moon}
                tone="sleep"
                label={t('timeline.nap', {
                  duration: toText(formatMinutes(nap.asleepMin)),
                })}
              />
            </MetricLink>
          ))}
        </View>
      )}
    </Card>
  );
}
