import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '../Text';

export interface LegendItem {
  label: string;
  color: string;
  opacity?: number;
}

export function ChartLegend({items}: {items: LegendItem[]}): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      {items.map(({label, color, opacity}) => (
        <View key={label} className="max-w-full flex-row items-center gap-1.5">
          <View
            className="h-2.5 w-2.5 rounded-full"
            style={{backgroundColor: color, opacity}}
          />
          <Text variant="caption" tone="muted" className="shrink">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
