import {scaleLinear} from 'd3-scale';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, CardHeader} from '../../../components/Card';
import {LineChart} from '../../../components/charts/LineChart';
import {Text} from '../../../components/Text';
import {useFormatter} from '../../../hooks/useFormatter';
import {toText} from '../../../lib/format/quantity';
import type {RoutePath} from '../../../models/route';
import {ROUTE_COLOR} from '../../../themes/dataColors';

/** A flat route must look flat. */
const MIN_ELEVATION_SPAN_M = 40;

export function ElevationCard({
  path: {elevationProfileM: profileM, distanceM},
}: {
  path: RoutePath;
}): ReactElement {
  const {t} = useTranslation('routes');
  const {formatDistance, formatElevation, units} = useFormatter();
  if (!profileM || profileM.length < 2) {
    return (
      <Card>
        <CardHeader
          title={t('elevation.title')}
          subtitle={t('elevation.missing')}
        />
      </Card>
    );
  }
  // The chart is in the user's units, so that its ticks are round numbers.
  const {long, short} = units;
  const lowestM = Math.min(...profileM);
  const highestM = Math.max(...profileM);
  const range = {
    lowest: toText(formatElevation(lowestM)),
    highest: toText(formatElevation(highestM)),
  };
  const length = distanceM / long.lengthM;
  const yScale = scaleLinear()
    .domain([
      lowestM / short.lengthM,
      Math.max(highestM, lowestM + MIN_ELEVATION_SPAN_M) / short.lengthM,
    ])
    .nice(3);
  const [bottom, top] = yScale.domain();
  return (
    <Card>
      <CardHeader
        title={t('elevation.title')}
        trailing={
          <Text variant="caption" tone="muted">
            {t('elevation.range', range)}
          </Text>
        }
      />
      <LineChart
        isFilled
        height={120}
        color={ROUTE_COLOR}
        points={profileM.map((elevationM, index) => ({
          x: (length * index) / (profileM.length - 1),
          y: elevationM / short.lengthM,
        }))}
        xDomain={[0, length]}
        yDomain={[bottom, top]}
        xTicks={scaleLinear()
          .domain([0, length])
          .ticks(3)
          .map(value => ({value, label: `${value}\u00A0${long.symbol}`}))}
        yTicks={yScale.ticks(3).map(value => ({value, label: String(value)}))}
        accessibilityLabel={t('elevation.summary', range)}
        formatTooltip={({x, y}) =>
          `${toText(formatDistance(x * long.lengthM))} · ${toText(formatElevation((y ?? 0) * short.lengthM))}`
        }
      />
    </Card>
  );
}
