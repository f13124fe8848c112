import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, CardHeader} from '../../../components/Card';
import {MetricLink} from '../../../components/MetricLink';
import {QuantityText} from '../../../components/MetricValue';
import {ProgressBar} from '../../../components/ProgressBar';
import {formatInteger} from '../../../lib/format/quantity';
import {MAX_SCORE} from '../../../lib/scoring/constants';

export function TrainingCapacityCard({
  trainingCapacity,
}: {
  trainingCapacity: number;
}): ReactElement {
  const {t} = useTranslation('today');
  const title = t('metrics.trainingCapacity');
  return (
    <MetricLink metricKey="trainingCapacity" hitSlop={0}>
      <Card>
        <CardHeader
          title={title}
          trailing={
            <QuantityText
              quantity={formatInteger(trainingCapacity, `/\u00A0${MAX_SCORE}`)}
            />
          }
        />
        <ProgressBar
          ratio={trainingCapacity / MAX_SCORE}
          accessibilityLabel={title}
        />
      </Card>
    </MetricLink>
  );
}
