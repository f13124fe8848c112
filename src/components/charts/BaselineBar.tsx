import clamp from 'lodash/clamp';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {BaselineComparison} from '../../models/baseline';

/** The bar spans this many standard deviations on each side of the mean. */
const HALF_SPAN = 2.5;

function toPercentage(zScore: number): `${number}%` {
  return `${(clamp(zScore, -HALF_SPAN, HALF_SPAN) / HALF_SPAN + 1) * 50}%`;
}

/** A dot for the value, on a band of one standard deviation around the baseline's mean. */
export function BaselineBar({
  comparison: {value, baseline},
  color,
}: {
  comparison: BaselineComparison;
  color: string;
}): ReactElement {
  const zScore =
    baseline.standardDeviation > 0
      ? (value - baseline.mean) / baseline.standardDeviation
      : 0;
  return (
    <View className="mx-1.5 h-3.5 justify-center">
      <View className="h-1 rounded-full bg-track" />
      <View
        className="absolute h-2 rounded-full opacity-30"
        style={{
          left: toPercentage(-1),
          right: toPercentage(-1),
          backgroundColor: color,
        }}
      />
      <View
        className="absolute -ml-[7px] h-3.5 w-3.5 rounded-full border-2 border-card"
        style={{left: toPercentage(zScore), backgroundColor: color}}
      />
    </View>
  );
}
