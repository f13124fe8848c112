import type {ReactElement, ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import type {MetricKey} from '../models/metricKey';
import {InfoButton} from './MetricLink';
import {Text} from './Text';

const VARIANT_CLASSES = {
  regular: 'gap-3 bg-card p-4',
  tinted: 'gap-2 bg-accent-tint p-4',
  /** Holds rows, which bring their own height. */
  list: 'bg-card px-4 py-1.5',
};

interface CardProps extends ViewProps {
  variant?: keyof typeof VARIANT_CLASSES;
}

export function Card({
  variant = 'regular',
  className = '',
  ...props
}: CardProps): ReactElement {
  return (
    <View
      className={`rounded-card ${VARIANT_CLASSES[variant]} ${className}`}
      {...props}
    />
  );
}

interface CardHeaderProps {
  title: string;
  subtitle?: string;
  /** Adds the button that opens this metric's article. */
  metricKey?: MetricKey;
  trailing?: ReactNode;
}

export function CardHeader({
  title,
  subtitle,
  metricKey,
  trailing,
}: CardHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <View className="shrink">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" tone="muted">
              {subtitle}
            </Text>
          )}
        </View>
        {trailing}
      </View>
      {metricKey && <InfoButton metricKey={metricKey} title={title} />}
    </View>
  );
}
