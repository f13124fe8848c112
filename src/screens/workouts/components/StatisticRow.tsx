import type {ReactElement} from 'react';
import {View} from 'react-native';
import {MetricValue} from '../../../components/MetricValue';
import type {WorkoutStatistic} from '../workoutFormatter';

/** Labelled numbers side by side; they wrap when the text is large. */
export function StatisticRow({
  statistics,
}: {
  statistics: WorkoutStatistic[];
}): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-2">
      {statistics.map(statistic => (
        <MetricValue key={statistic.label} className="grow" {...statistic} />
      ))}
    </View>
  );
}
