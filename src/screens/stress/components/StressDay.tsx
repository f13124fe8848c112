import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, type ButtonProps} from '../../../components/Button';
import {Card, CardHeader} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {InfoButton} from '../../../components/MetricLink';
import {MetricValue} from '../../../components/MetricValue';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useFormatter} from '../../../hooks/useFormatter';
import {
  formatInteger,
  formatMinutes,
  toText,
} from '../../../lib/format/quantity';
import {MINUTE_MS} from '../../../lib/time/durations';
import {getBaselinePosition} from '../../../lib/trends/baselinePosition';
import {getTimeOfDay} from '../../../lib/stress/timeOfDay';
import {STRESS_BASELINE_RANGE} from '../../../lib/trends/trendMetrics';
import type {
  DailyMetrics,
  DayDetail,
  StressInterval,
} from '../../../models/dailyMetrics';
import {MIN_STILL_HOURS} from '../minStillHours';
import {StressChart} from './StressChart';

interface IntervalRowProps {
  interval: StressInterval;
  utcOffsetMin: number;
  isSelected: boolean;
  onPress: () => void;
}

function IntervalRow({
  interval,
  utcOffsetMin,
  isSelected,
  onPress,
}: IntervalRowProps): ReactElement {
  const {t} = useTranslation('body');
  const {formatTime} = useFormatter();
  const {startMs, endMs, level} = interval;
  return (
    <Touchable
      aria-selected={isSelected}
      onPress={onPress}
      className={`-mx-2 -my-1.5 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 rounded-inner p-2 ${isSelected ? 'bg-accent-tint' : ''}`}>
      <View className="shrink">
        <Text variant="label">
          {t(`stress.timesOfDay.${getTimeOfDay(interval, utcOffsetMin)}`)}
        </Text>
        <Text variant="caption" tone="muted">
          {formatTime(startMs, utcOffsetMin)}–{formatTime(endMs, utcOffsetMin)}{' '}
          · {toText(formatMinutes((endMs - startMs) / MINUTE_MS))}
        </Text>
      </View>
      <Chip
        tone={level === 'high' ? 'danger' : 'warning'}
        label={t(`stress.levels.${level}`)}
      />
    </Touchable>
  );
}

export function StressDay({
  day,
  detail,
  earlierDayAction,
}: {
  day: DailyMetrics;
  detail: DayDetail; /** Offered while the day has no score. */
  earlierDayAction: ButtonProps | undefined;
}): ReactElement {
  const {t} = useTranslation('body');
  const [selectedStartMs, setSelectedStartMs] = useState<number | null>(null);
  const {stress, stressIntervals} = day;
  const summary =
    stress === null
      ? t('stress.unscored', {hours: MIN_STILL_HOURS})
      : t('stress.summary', {
          count: stressIntervals.length,
          position: t(
            `stress.positions.${getBaselinePosition(stress, STRESS_BASELINE_RANGE)}`,
          ),
        });
  return (
    <>
      <Card>
        <View className="gap-1">
          <View className="flex-row items-start justify-between">
            <MetricValue
              metricKey="stress"
              variant="display"
              quantity={formatInteger(stress)}
            />
            <InfoButton metricKey="stress" title={t('sections.stress')} />
          </View>
          <Text tone="muted">{summary}</Text>
        </View>
        <StressChart
          day={day}
          detail={detail}
          selectedStartMs={selectedStartMs}
          summary={summary}
        />
        {stress === null && earlierDayAction && (
          <Button {...earlierDayAction} />
        )}
      </Card>
      {(stress !== null || stressIntervals.length > 0) && (
        <Card>
          <CardHeader
            title={t('stress.intervals.title')}
            metricKey="stressIntervals"
          />
          {stressIntervals.map(interval => {
            const isSelected = interval.startMs === selectedStartMs;
            return (
              <IntervalRow
                key={interval.startMs}
                interval={interval}
                utcOffsetMin={detail.utcOffsetMin}
                isSelected={isSelected}
                onPress={() =>
                  setSelectedStartMs(isSelected ? null : interval.startMs)
                }
              />
            );
          })}
          <Text variant="caption" tone="muted">
            {t(
              stressIntervals.length > 0
                ? 'stress.intervals.note'
                : 'stress.intervals.none',
            )}
          </Text>
        </Card>
      )}
    </>
  );
}
