import type {DailyMetrics} from '../../models/dailyMetrics';
import type {Sport} from '../../models/healthRecords';
import {
  TARGET_RANGE_SPORTS,
  type RangeBounds,
  type TargetRangeType,
  type WatchSettings,
} from '../../models/watchSettings';
import type {Formatter} from '../format/createFormatter';
import {formatInteger, toText, type Quantity} from '../format/quantity';
import {getZoneRangeBpm} from '../scoring/zones';
import type {TargetRange} from './watchMessage';

export function formatRangeValue(
  formatter: Formatter,
  sport: Sport,
  type: TargetRangeType,
  value: number,
): Quantity {
  return type === 'heartRate'
    ? formatInteger(value, 'bpm')
    : formatter.formatPace(value, sport);
}

/** True where the value is shown as a time per distance, which falls as the speed rises. */
export function isShownAsPace(sport: Sport, type: TargetRangeType): boolean {
  return type === 'speed' && sport !== 'ride';
}

/** 130–150 bpm, or 5:30–6:00 /km: the smaller number first. */
export function describeRange(
  formatter: Formatter,
  sport: Sport,
  type: TargetRangeType,
  {min, max}: RangeBounds,
): string {
  const [first, last] = (
    isShownAsPace(sport, type) ? [max, min] : [min, max]
  ).map(value => formatRangeValue(formatter, sport, type, value));
  return `${first[0].value}–${toText(last)}`;
}

/** The heart rates of today's prescribed zone; null without a prescribed workout that the watch can record. */
export function getPrescribedRange(
  formatter: Formatter,
  metrics: DailyMetrics | null,
): TargetRange | null {
  if (!metrics?.prescribedWorkout || !metrics.zones) {
    return null;
  }
  const {sport, zone} = metrics.prescribedWorkout;
  if (sport === 'other') {
    return null;
  }
  const bounds = getZoneRangeBpm(zone - 1, metrics.zones);
  return {
    sport,
    type: 'heartRate',
    ...bounds,
    isBelowAlertEnabled: metrics.trainingRecommendation !== 'hard',
    text: describeRange(formatter, sport, 'heartRate', bounds),
    date: metrics.date,
  };
}

/** In order of precedence. */
export function listTargetRanges(
  formatter: Formatter,
  settings: WatchSettings,
  metrics: DailyMetrics | null,
): TargetRange[] {
  const customRanges = TARGET_RANGE_SPORTS.flatMap(sport => {
    const setting = settings.targetRanges[sport];
    const {type} = setting;
    return type === 'none'
      ? []
      : {
          sport,
          type,
          ...setting[type],
          isBelowAlertEnabled: true,
          text: describeRange(formatter, sport, type, setting[type]),
          date: null,
        };
  });
  const prescribedRange =
    settings.isPrescribedRangeEnabled && getPrescribedRange(formatter, metrics);
  return prescribedRange ? [prescribedRange, ...customRanges] : customRanges;
}
