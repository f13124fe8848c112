import Sprout from 'lucide-react-native/icons/sprout';
import type {ReactElement} from 'react';
import {MetricLink} from '../../../components/MetricLink';
import {ProgressBar} from '../../../components/ProgressBar';
import {NoticeCard} from '../../../components/states/NoticeCard';
import {MIN_BASELINE_DAY_COUNT} from '../../../lib/scoring/constants';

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
  return (
    <MetricLink metricKey="baseline" hitSlop={0}>
      <NoticeCard icon={Sprout} title={title} body={body}>
        <ProgressBar
          ratio={sampleCount / MIN_BASELINE_DAY_COUNT}
          accessibilityLabel={title}
        />
      </NoticeCard>
    </MetricLink>
  );
}
