import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, CardHeader} from '../../../components/Card';
import {MetricTile, TileRow} from '../../../components/MetricTile';
import {MetricValue} from '../../../components/MetricValue';
import {formatInteger} from '../../../lib/format/quantity';
import {BASELINE_POSITIONS} from '../../../lib/trends/baselinePosition';
import type {Trend} from '../../../lib/trends/buildTrend';
import {useDayLabel} from '../../body/useDayLabel';
import {TREND_APPEARANCES} from '../trendAppearance';

const POSITION_OPACITIES = {below: 0.25, within: 0.6, above: 1};

export function TrendStatistics({trend}: {trend: Trend}): ReactElement {
  const {metricKey} = trend;
  const {t} = useTranslation('body');
  const getDayLabel = useDayLabel();
  const {color, formatValue} = TREND_APPEARANCES[metricKey];
  const {lowest, highest, positionCounts} = trend;
  const occupiedPositions = BASELINE_POSITIONS.filter(
    position => positionCounts[position] > 0,
  );
  return (
    <>
      <TileRow>
        <MetricTile
          metricKey={metricKey}
          icon={ArrowDown}
          iconColor={color}
          label={t('trends.lowest')}
          quantity={formatValue(lowest.value)}
          caption={getDayLabel(lowest.date)}
        />
        <MetricTile
          metricKey={metricKey}
          icon={ArrowUp}
          iconColor={color}
          label={t('trends.highest')}
          quantity={formatValue(highest.value)}
          caption={getDayLabel(highest.date)}
        />
      </TileRow>
      {occupiedPositions.length > 0 && (
        <Card>
          <CardHeader title={t('trends.distribution')} metricKey="baseline" />
          <View className="h-2.5 flex-row gap-0.5">
            {occupiedPositions.map(position => (
              <View
                key={position}
                className="rounded-full"
                style={{
                  flex: positionCounts[position],
                  backgroundColor: color,
                  opacity: POSITION_OPACITIES[position],
                }}
              />
            ))}
          </View>
          <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2">
            {BASELINE_POSITIONS.map(position => (
              <MetricValue
                key={position}
                metricKey="baseline"
                variant="heading"
                label={t(`trends.positions.${position}`)}
                quantity={formatInteger(
                  positionCounts[position],
                  t('trends.dayUnit', {count: positionCounts[position]}),
                )}
              />
            ))}
          </View>
        </Card>
      )}
    </>
  );
}
