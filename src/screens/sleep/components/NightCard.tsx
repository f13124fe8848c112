import Watch from 'lucide-react-native/icons/watch';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {MetricLink} from '../../../components/MetricLink';
import {MetricValue} from '../../../components/MetricValue';
import {ErrorState} from '../../../components/states/ErrorState';
import {Text} from '../../../components/Text';
import {
  formatMinutes,
  MISSING_VALUE,
  toText,
} from '../../../lib/format/quantity';
import {getSourceName} from '../../../lib/sources/getSourceName';
import {getStageBaseline} from '../../../lib/trends/stageBaselines';
import type {DailyMetrics, SleepNeed} from '../../../models/dailyMetrics';
import {SLEEP_STAGES, type SleepPeriod} from '../../../models/night';
import {useGetDayDetailQuery} from '../../../store/health/healthApi';
import {useTheme} from '../../../themes/ThemeProvider';
import {Hypnogram} from './Hypnogram';
import {StageRow} from './StageRow';

function SleepNeedLine({
  asleepMin,
  sleepNeed,
}: {
  asleepMin: number;
  sleepNeed: SleepNeed;
}): ReactElement {
  const {t} = useTranslation('body');
  const differenceMin = Math.round(asleepMin) - Math.round(sleepNeed.needMin);
  const direction = differenceMin < 0 ? 'under' : 'over';
  return (
    <MetricLink metricKey="sleepNeed">
      <Text tone="muted">
        {t(
          `sleep.${sleepNeed.isLearned ? 'need' : 'median'}.${differenceMin === 0 ? 'equal' : direction}`,
          {
            difference: toText(formatMinutes(Math.abs(differenceMin))),
            need: toText(formatMinutes(sleepNeed.needMin)),
          },
        )}
      </Text>
    </MetricLink>
  );
}

interface NightCardProps {
  day: DailyMetrics;
  night: SleepPeriod;
  days: readonly DailyMetrics[];
}

export function NightCard({day, night, days}: NightCardProps): ReactElement {
  const {t} = useTranslation('body');
  const {colors} = useTheme();
  const {currentData: detail, error, refetch} = useGetDayDetailQuery(day.date);
  const {stageTotalsMin} = night;
  return (
    <Card>
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <MetricValue
            metricKey="sleepDuration"
            variant="display"
            quantity={formatMinutes(night.asleepMin)}
            className="max-w-full"
          />
          <MetricLink metricKey="sleepScore">
            <Chip
              tone="sleep"
              label={t('sleep.scoreChip', {
                score: day.sleepScore ?? MISSING_VALUE,
              })}
            />
          </MetricLink>
        </View>
        {day.sleepNeed && (
          <SleepNeedLine
            asleepMin={night.asleepMin}
            sleepNeed={day.sleepNeed}
          />
        )}
      </View>
      {error ? (
        <ErrorState isCompact error={error} onRetry={refetch} />
      ) : (
        <Hypnogram night={night} segments={detail?.sleepSegments ?? []} />
      )}
      {stageTotalsMin && (
        <View className="border-t border-track pt-1.5">
          {SLEEP_STAGES.map(stage => (
            <StageRow
              key={stage}
              stage={stage}
              nightRatio={
                stageTotalsMin[stage] / (night.asleepMin + stageTotalsMin.awake)
              }
              comparison={{
                value: stageTotalsMin[stage],
                baseline: getStageBaseline(days, day, stage),
              }}
            />
          ))}
        </View>
      )}
      <View className="flex-row items-center gap-1.5">
        <Watch size={14} color={colors.muted} />
        <Text variant="caption" tone="muted" className="flex-1">
          {t(stageTotalsMin ? 'sleep.source' : 'sleep.sourceWithoutStages', {
            source: getSourceName(night.source),
          })}
        </Text>
      </View>
    </Card>
  );
}
