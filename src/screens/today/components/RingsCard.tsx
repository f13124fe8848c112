import Flame from 'lucide-react-native/icons/flame';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {describeRings} from '../../../lib/today/describeRings';
import type {DailyMetrics} from '../../../models/dailyMetrics';
import {ScoreRing} from './ScoreRing';

const RING_ICONS = {recovery: HeartPulse, sleepScore: Moon, strain: Flame};

export function RingsCard({metrics}: {metrics: DailyMetrics}): ReactElement {
  const {t} = useTranslation('today');
  return (
    <View className="flex-row flex-wrap justify-center gap-y-3 rounded-card bg-card px-2 pb-2.5 pt-4">
      {describeRings(t, metrics).map(ring => (
        <ScoreRing
          key={ring.metricKey}
          icon={RING_ICONS[ring.metricKey]}
          {...ring}
        />
      ))}
    </View>
  );
}
