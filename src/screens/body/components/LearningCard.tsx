import Sprout from 'lucide-react-native/icons/sprout';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {MetricLink} from '../../../components/MetricLink';
import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';
import {MIN_BASELINE_DAY_COUNT} from '../../../lib/scoring/constants';
import {useTheme} from '../../../themes/ThemeProvider';

interface LearningCardProps {
  title: string;
  body: string;
  sampleCount: number;
}

export function LearningCard({
  title,
  body,
  sampleCount,
}: LearningCardProps): ReactElement {
  const {colors} = useTheme();
  return (
    <MetricLink metricKey="baseline" hitSlop={0}>
      <Card variant="tinted">
        <View className="flex-row items-center gap-2">
          <Sprout size={20} color={colors.accent} />
          <Text variant="heading" className="flex-1">
            {title}
          </Text>
        </View>
        <Text variant="caption" tone="muted">
          {body}
        </Text>
        <ProgressBar
          ratio={sampleCount / MIN_BASELINE_DAY_COUNT}
          accessibilityLabel={title}
        />
      </Card>
    </MetricLink>
  );
}
