import Armchair from 'lucide-react-native/icons/armchair';
import Feather from 'lucide-react-native/icons/feather';
import Zap from 'lucide-react-native/icons/zap';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {InfoButton, MetricLink} from '../../../components/MetricLink';
import {Text} from '../../../components/Text';
import {explainRecommendation} from '../../../lib/scoring/explainRecommendation';
import type {DailyMetrics} from '../../../models/dailyMetrics';
import {DATA_GRADIENTS, getRecoveryGradient} from '../../../themes/dataColors';
import {describeExplanation} from '../describeExplanation';
import {ComparisonRow} from './ComparisonRow';

const CHIP_STYLES = {
  hard: {icon: Zap, tone: 'positive'},
  easy: {icon: Feather, tone: 'warning'},
  rest: {icon: Armchair, tone: 'danger'},
} as const;

export function RecommendationCard({
  metrics,
}: {
  metrics: DailyMetrics;
}): ReactElement | null {
  const {t} = useTranslation(['today', 'common']);
  const explanation = explainRecommendation(metrics);
  if (!explanation) {
    return null;
  }
  const {recommendation, rule} = explanation;
  const [recoveryColor] =
    metrics.recovery === null
      ? DATA_GRADIENTS.recovery
      : getRecoveryGradient(metrics.recovery);
  return (
    <Card>
      <View className="flex-row items-center gap-2">
        <MetricLink
          metricKey="trainingRecommendation"
          className="flex-1 flex-row flex-wrap items-center gap-2">
          <Chip
            size="large"
            label={t(`common:recommendations.${recommendation}`)}
            {...CHIP_STYLES[recommendation]}
          />
          <Text variant="heading" className="shrink">
            {t(`headlines.${rule}`)}
          </Text>
        </MetricLink>
        <InfoButton
          metricKey="trainingRecommendation"
          title={t('metrics.trainingRecommendation')}
        />
      </View>
      <View className="-my-2">
        <ComparisonRow
          metricKey="hrv"
          comparison={metrics.hrv}
          unit="ms"
          color={recoveryColor}
        />
        <ComparisonRow
          metricKey="restingHeartRate"
          comparison={metrics.restingHeartRate}
          unit="bpm"
          color={recoveryColor}
        />
        <ComparisonRow
          metricKey="rollingEffort"
          comparison={metrics.rollingEffort}
          color={DATA_GRADIENTS.strain[0]}
        />
      </View>
      <Text variant="caption" tone="muted">
        {describeExplanation(explanation)}
      </Text>
    </Card>
  );
}
