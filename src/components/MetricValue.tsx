import type {ReactElement} from 'react';
import type {Quantity} from '../lib/format/quantity';
import type {MetricKey} from '../models/metricKey';
import {MetricLink} from './MetricLink';
import {Text, type TextTone, type TextVariant} from './Text';

interface QuantityTextProps {
  quantity: Quantity;
  variant?: TextVariant;
  tone?: TextTone;
}

/** A number with small, muted units. */
export function QuantityText({
  quantity,
  variant = 'value',
  tone = 'primary',
}: QuantityTextProps): ReactElement {
  const unitVariant = variant === 'display' ? 'body' : 'caption';
  return (
    <Text variant={variant} tone={tone}>
      {quantity.flatMap(({value, unit}, index) => [
        value,
        unit && (
          <Text
            key={unit}
            variant={unitVariant}
            tone={tone === 'primary' ? 'muted' : tone}>
            {`\u00A0${unit}${index < quantity.length - 1 ? ' ' : ''}`}
          </Text>
        ),
      ])}
    </Text>
  );
}

interface MetricValueProps extends QuantityTextProps {
  metricKey: MetricKey;
  /** Shown under the number. */
  label?: string;
  className?: string;
}

/** A number that opens its article. */
export function MetricValue({
  metricKey,
  label,
  className,
  ...quantityProps
}: MetricValueProps): ReactElement {
  return (
    <MetricLink metricKey={metricKey} className={className}>
      <QuantityText {...quantityProps} />
      {label !== undefined && (
        <Text variant="caption" tone="muted">
          {label}
        </Text>
      )}
    </MetricLink>
  );
}
