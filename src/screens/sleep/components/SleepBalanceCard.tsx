import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Rect} from 'react-native-svg';
import {Card, CardHeader} from '../../../components/Card';
import {
  ColumnChart,
  createEdgeTicks,
} from '../../../components/charts/ColumnChart';
import {MetricValue} from '../../../components/MetricValue';
import {LockedCard} from '../../../components/states/LockedCard';
import {Text} from '../../../components/Text';
import {useAppSelector} from '../../../hooks/useAppStore';
import {formatDate} from '../../../lib/format/formatDate';
import {
  formatInteger,
  formatMinutes,
  toText,
  type Quantity,
} from '../../../lib/format/quantity';
import {
  MIN_SLEEP_NEED_NIGHT_COUNT,
  SLEEP_BALANCE_DAY_COUNT,
} from '../../../lib/scoring/constants';
import {addDays} from '../../../lib/time/localDate';
import type {DailyMetrics} from '../../../models/dailyMetrics';
import {selectFeatureAccess} from '../../../store/entitlement/entitlementSelectors';
import {SLEEP_STAGE_COLORS} from '../../../themes/dataColors';

const MIN_BAR_HEIGHT = 3;

interface SleepBalanceProps {
  day: DailyMetrics;
  days: readonly DailyMetrics[];
}

function formatSignedMinutes(durationMin: number): Quantity {
  const [first, ...others] = formatMinutes(durationMin);
  return [
    {
      ...first,
      value: Math.round(durationMin) > 0 ? `+${first.value}` : first.value,
    },
    ...others,
  ];
}

function SleepBalanceChart({
  day,
  days,
  needMin,
}: SleepBalanceProps & {needMin: number}): ReactElement {
  const {t} = useTranslation('body');
  const dates = Array.from({length: SLEEP_BALANCE_DAY_COUNT}, (_, index) =>
    addDays(day.date, index + 1 - SLEEP_BALANCE_DAY_COUNT),
  );
  const differencesMin = dates.map(date => {
    const night = days.find(otherDay => otherDay.date === date)?.night;
    return night ? night.asleepMin - needMin : null;
  });
  const knownDifferencesMin = differencesMin.filter(
    differenceMin => differenceMin !== null,
  );
  const limitHours = Math.ceil(
    Math.max(60, ...knownDifferencesMin.map(Math.abs)) / 60,
  );
  const limitMin = limitHours * 60;
  return (
    <ColumnChart
      height={130}
      columnCount={dates.length}
      yDomain={[-limitMin, limitMin]}
      yTicks={[
        {value: limitMin, label: toText(formatSignedMinutes(limitMin))},
        {value: 0, label: t('sleep.balance.needAxis')},
        {value: -limitMin, label: toText(formatSignedMinutes(-limitMin))},
      ]}
      xTicks={createEdgeTicks(dates.length, index =>
        formatDate(dates[index], 'dayMonth'),
      )}
      accessibilityLabel={t('sleep.balance.summary', {
        count: knownDifferencesMin.filter(differenceMin => differenceMin >= 0)
          .length,
        total: knownDifferencesMin.length,
      })}
      formatTooltip={index => {
        const differenceMin = differencesMin[index];
        return `${formatDate(dates[index], 'short')} · ${differenceMin === null ? t('noData') : toText(formatSignedMinutes(differenceMin))}`;
      }}
      renderColumns={({getX, columnWidth, yScale}) =>
        differencesMin.map((differenceMin, index) => {
          if (differenceMin === null) {
            return null;
          }
          const height = Math.max(
            MIN_BAR_HEIGHT,
            Math.abs(yScale(differenceMin) - yScale(0)),
          );
          const isDeficit = differenceMin < 0;
          return (
            <Rect
              key={dates[index]}
              x={getX(index) - columnWidth * 0.3}
              y={isDeficit ? yScale(0) : yScale(0) - height}
              width={columnWidth * 0.6}
              height={height}
              rx={Math.min(4, height / 2)}
              fill={
                isDeficit ? SLEEP_STAGE_COLORS.awake : SLEEP_STAGE_COLORS.asleep
              }
            />
          );
        })
      }
    />
  );
}

export function SleepBalanceCard({day, days}: SleepBalanceProps): ReactElement {
  const {t} = useTranslation('body');
  const access = useAppSelector(selectFeatureAccess);
  const {sleepBalanceMin, sleepNeed} = day;
  if (!access.sleepBalance) {
    return (
      <LockedCard
        feature="sleepBalance"
        title={t('sleep.balance.title')}
        body={t('sleep.balance.locked', {count: SLEEP_BALANCE_DAY_COUNT})}
      />
    );
  }
  return (
    <Card>
      <CardHeader
        title={t('sleep.balance.title')}
        subtitle={t('sleep.balance.subtitle', {count: SLEEP_BALANCE_DAY_COUNT})}
        trailing={
          <MetricValue
            metricKey="sleepBalance"
            quantity={
              sleepBalanceMin === null
                ? formatInteger(null)
                : formatSignedMinutes(sleepBalanceMin)
            }
          />
        }
      />
      {sleepNeed?.isLearned ? (
        <SleepBalanceChart day={day} days={days} needMin={sleepNeed.needMin} />
      ) : (
        <Text variant="caption" tone="muted">
          {t('sleep.balance.learning', {count: MIN_SLEEP_NEED_NIGHT_COUNT})}
        </Text>
      )}
    </Card>
  );
}
