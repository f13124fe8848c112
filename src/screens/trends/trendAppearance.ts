import {
  formatInteger,
  formatMinutes,
  type Quantity,
} from '../../lib/format/quantity';
import type {TrendMetricKey} from '../../lib/trends/trendMetrics';
import {
  DATA_GRADIENTS,
  HEART_RATE_COLOR,
  SLEEP_STAGE_COLORS,
} from '../../themes/dataColors';

export interface TrendAppearance {
  color: string;
  formatValue: (value: number) => Quantity;
  /** Bars suit a metric that most days lack. */
  hasBars?: boolean;
  /** Axis ticks are whole multiples of `size`. */
  axisUnit?: {size: number; symbol: string};
}

export const TREND_APPEARANCES: Record<TrendMetricKey, TrendAppearance> = {
  recovery: {color: DATA_GRADIENTS.recovery[0], formatValue: formatInteger},
  sleepScore: {color: SLEEP_STAGE_COLORS.asleep, formatValue: formatInteger},
  strain: {
    color: DATA_GRADIENTS.strain[0],
    formatValue: formatInteger,
    hasBars: true,
  },
  hrv: {
    color: DATA_GRADIENTS.recovery[0],
    formatValue: value => formatInteger(value, 'ms'),
  },
  restingHeartRate: {
    color: HEART_RATE_COLOR,
    formatValue: value => formatInteger(value, 'bpm'),
  },
  sleepDuration: {
    color: SLEEP_STAGE_COLORS.asleep,
    formatValue: formatMinutes,
    axisUnit: {size: 60, symbol: ' h'},
  },
  stress: {
    color: DATA_GRADIENTS.moderateRecovery[0],
    formatValue: formatInteger,
  },
  rollingEffort: {color: DATA_GRADIENTS.strain[0], formatValue: formatInteger},
};
