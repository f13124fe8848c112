import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {MetricValue} from '../../../components/MetricValue';
import {useFormatter} from '../../../hooks/useFormatter';
import {formatMinutes} from '../../../lib/format/quantity';
import type {SleepPeriod} from '../../../models/night';

export function NapsCard({
  naps,
}: {
  naps: readonly SleepPeriod[];
}): ReactElement | null {
  const {t} = useTranslation('body');
  const {formatTime} = useFormatter();
  if (naps.length === 0) {
    return null;
  }
  return (
    <Card variant="list">
      {naps.map(({startMs, endMs, utcOffsetMin, asleepMin}) => (
        <ListRow
          key={startMs}
          icon={CloudMoon}
          iconTone="sleep"
          title={t('sleep.nap')}
          subtitle={`${formatTime(startMs, utcOffsetMin)}–${formatTime(endMs, utcOffsetMin)}`}
          trailing={
            <MetricValue
              metricKey="sleepDuration"
              variant="heading"
              quantity={formatMinutes(asleepMin)}
            />
          }
        />
      ))}
    </Card>
  );
}
