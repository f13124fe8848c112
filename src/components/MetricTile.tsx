import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import type {Quantity} from '../lib/format/quantity';
import type {MetricKey} from '../models/metricKey';
import {MetricLink} from './MetricLink';
import {QuantityText} from './MetricValue';
import {Text} from './Text';

interface MetricTileProps {
  metricKey: MetricKey;
  icon: LucideIcon;
  iconColor: string;
  label: string;
  quantity: Quantity;
  caption?: string;
}

/** A half-width card with one number. Place tiles in a `TileRow`. */
export function MetricTile({
  metricKey,
  icon: Icon,
  iconColor,
  label,
  quantity,
  caption,
}: MetricTileProps): ReactElement {
  return (
    <MetricLink
      metricKey={metricKey}
      hitSlop={0}
      className="min-w-[8.5rem] flex-1 gap-1.5 rounded-card bg-card p-4">
      <View className="flex-row items-center gap-2">
        <Icon size={16} color={iconColor} />
        <Text variant="caption" tone="muted" className="shrink">
          {label}
        </Text>
      </View>
      <QuantityText quantity={quantity} />
      {caption !== undefined && (
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      )}
    </MetricLink>
  );
}

export function TileRow({children}: {children: ReactNode}): ReactElement {
  return <View className="flex-row flex-wrap gap-2.5">{children}</View>;
}
