import type {ReactElement, ReactNode} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {FLOATING_SHADOW} from '../../constants/layout';
import type {Quantity} from '../../lib/format/quantity';
import {QuantityText} from '../MetricValue';
import {Text, type TextVariant} from '../Text';

const MAX_HEIGHT_RATIO = 0.45;

/** A card that floats over a full-screen map. Large text scrolls inside it, which leaves the map visible. */
export function MapPanel({children}: {children: ReactNode}): ReactElement {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  return (
    <View
      className="rounded-card bg-card"
      style={[FLOATING_SHADOW, {maxHeight}]}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerClassName="gap-3 p-4">
        {children}
      </ScrollView>
    </View>
  );
}

interface MapPanelStatProps {
  quantity: Quantity;
  label: string;
  variant?: TextVariant;
  testID?: string;
}

export function MapPanelStat({
  quantity,
  label,
  variant,
  testID,
}: MapPanelStatProps): ReactElement {
  return (
    <View accessible testID={testID}>
      <QuantityText quantity={quantity} variant={variant} />
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </View>
  );
}
