import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {QuantityText} from '../../../components/MetricValue';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useFormatter} from '../../../hooks/useFormatter';
import {formatDate} from '../../../lib/format/formatDate';
import {formatMinutes, MISSING_VALUE} from '../../../lib/format/quantity';
import type {DailyMetrics} from '../../../models/dailyMetrics';
import type {SleepPeriod} from '../../../models/night';
import {SLEEP_STAGE_COLORS} from '../../../themes/dataColors';

/** The sleep that fills the bar. */
const FULL_BAR_MIN = 10 * 60;
export const BAR_STAGES = ['deep', 'core', 'rem'] as const;

function DurationBar({
  night: {asleepMin, stageTotalsMin},
}: {
  night: SleepPeriod;
}): ReactElement {
  return (
    <View className="h-2 rounded-full bg-track">
      <View
        className="h-2 flex-row overflow-hidden rounded-full"
        style={{
          width: `${Math.min(1, asleepMin / FULL_BAR_MIN) * 100}%`,
          backgroundColor: SLEEP_STAGE_COLORS.asleep,
        }}>
        {stageTotalsMin &&
          BAR_STAGES.map(stage => (
            <View
              key={stage}
              style={{
                width: `${(stageTotalsMin[stage] / asleepMin) * 100}%`,
                backgroundColor: SLEEP_STAGE_COLORS[stage],
              }}
            />
          ))}
      </View>
    </View>
  );
}

export function NightRow({
  day,
  night,
  onPress,
}: {
  day: DailyMetrics;
  night: SleepPeriod;
  onPress: () => void;
}): ReactElement {
  const {t} = useTranslation('body');
  const {formatTime} = useFormatter();
  return (
    <Touchable
      onPress={onPress}
      className="mb-2 gap-2.5 rounded-card bg-card px-4 py-3.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <View>
          <Text variant="label">{formatDate(day.date, 'short')}</Text>
          <Text variant="caption" tone="muted">
            {formatTime(night.startMs, night.utcOffsetMin)}–
            {formatTime(night.endMs, night.utcOffsetMin)}
          </Text>
        </View>
        <View className="flex-row items-center gap-2.5">
          <QuantityText
            variant="heading"
            quantity={formatMinutes(night.asleepMin)}
          />
          <View
            aria-label={
              day.sleepScore === null
                ? t('nights.noScore')
                : t('sleep.scoreChip', {score: day.sleepScore})
            }>
            <Chip
              tone="sleep"
              label={String(day.sleepScore ?? MISSING_VALUE)}
            />
          </View>
        </View>
      </View>
      <DurationBar night={night} />
    </Touchable>
  );
}
