import type {TFunction} from 'i18next';
import type {Formatter} from '../../lib/format/createFormatter';
import {
  formatInteger,
  formatStopwatch,
  type Quantity,
} from '../../lib/format/quantity';
import type {TargetRangeSport, WatchMetric} from '../../models/watchSettings';
import {DATA_GRADIENTS, ZONE_COLORS} from '../../themes/dataColors';

// The example workout that a preview illustrates.
const DURATION_S = 1_472;
const LAP_DURATION_S = 218;
const ENERGY_KCAL = 312;
const ZONE = 2;

export interface PreviewWorkout {
  sport: TargetRangeSport;
  speedMps: number;
  heartRateBpm: number;
}

export interface PreviewMetric {
  value: string;
  caption: string;
  color?: string;
}

function toPreviewMetric(
  [{value, unit}]: Quantity,
  qualifier?: string,
): PreviewMetric {
  return {value, caption: [unit, qualifier].filter(Boolean).join(' ')};
}

/** Follows ios/WakemileWatch/Model/MetricFormatter.swift. */
export function describePreviewMetric(
  t: TFunction<'companion'>,
  formatter: Formatter,
  metric: WatchMetric,
  {sport, speedMps, heartRateBpm}: PreviewWorkout,
): PreviewMetric {
  const pace = formatter.formatPace(speedMps, sport);
  const zoneColor = ZONE_COLORS[ZONE - 1];
  switch (metric) {
    case 'duration':
      return {
        value: formatStopwatch(DURATION_S),
        caption: '',
        color: DATA_GRADIENTS.strain[1],
      };
    case 'distance':
      return toPreviewMetric(
        formatter.formatDistance(speedMps * DURATION_S, 2),
      );
    case 'pace':
      return toPreviewMetric(pace);
    case 'averagePace':
      return toPreviewMetric(pace, t('qualifiers.average'));
    case 'heartRate':
      return {
        ...toPreviewMetric(formatInteger(heartRateBpm, 'bpm'), `Z${ZONE}`),
        color: zoneColor,
      };
    case 'zone':
      return {
        value: t('pages.zone', {zone: ZONE}),
        caption: '',
        color: zoneColor,
      };
    case 'energy':
      return toPreviewMetric(formatInteger(ENERGY_KCAL, 'kcal'));
    case 'lapDuration':
      return {
        value: formatStopwatch(LAP_DURATION_S),
        caption: t('qualifiers.lap'),
      };
    case 'lapDistance':
      return toPreviewMetric(
        formatter.formatDistance(speedMps * LAP_DURATION_S, 2),
        t('qualifiers.lap'),
      );
    case 'lapPace':
      return toPreviewMetric(pace, t('qualifiers.lap'));
  }
}
