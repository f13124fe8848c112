import {scaleLinear} from 'd3-scale';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {ValueTick} from '../../components/charts/LineChart';
import type {ChartPoint} from '../../lib/charts/downsample';
import {toText, type Quantity} from '../../lib/format/quantity';
import type {
  ProfileSample,
  WorkoutProfile,
} from '../../lib/workouts/workoutProfile';
import type {Sport} from '../../models/healthRecords';
import {
  DATA_GRADIENTS,
  HEART_RATE_COLOR,
  ROUTE_COLOR,
} from '../../themes/dataColors';
import {useWorkoutFormatter} from './workoutFormatter';

const Y_TICK_COUNT = 3;

type ProfileField = Exclude<keyof ProfileSample, 'x'>;

interface SeriesDefinition {
  field: ProfileField;
  name: string;
  color: string;
  /** The axis spans at least this much, so that noise does not look like a trend. */
  minimumSpan: number;
  /** Converts between the field's unit and the unit in which ticks are round numbers. */
  toAxisUnit(value: number): number;
  fromAxisUnit(axisValue: number): number;
  formatValue(value: number): Quantity;
}

export interface ProfileSeries extends SeriesDefinition {
  points: ChartPoint[];
  yDomain: [number, number];
  yTicks: ValueTick[];
  accessibilityLabel: string;
}

function getYDomain(
  min: number,
  max: number,
  minimumSpan: number,
): [number, number] {
  const padding = Math.max((minimumSpan - (max - min)) / 2, (max - min) * 0.08);
  return [
    min >= 0 ? Math.max(min - padding, min / 2) : min - padding,
    max + padding,
  ];
}

function getYTicks(
  yDomain: [number, number],
  {toAxisUnit, fromAxisUnit, formatValue}: SeriesDefinition,
): ValueTick[] {
  const values = scaleLinear(yDomain.map(toAxisUnit), [0, 1])
    .ticks(Y_TICK_COUNT)
    .map(fromAxisUnit);
  // Pace is the inverse of speed, so its slow ticks crowd together.
  const minimumGap = (yDomain[1] - yDomain[0]) / 8;
  return values
    .filter(
      (value, index) =>
        Number.isFinite(value) &&
        (index === values.length - 1 ||
          Math.abs(values[index + 1] - value) >= minimumGap),
    )
    .map(value => ({value, label: formatValue(value)[0].value}));
}

/** The charts that `profile` has data for: elevation, pace and heart rate. */
export function useProfileSeries(
  {samples}: WorkoutProfile,
  sport: Sport,
): ProfileSeries[] {
  const {t} = useTranslation('workouts');
  const formatter = useWorkoutFormatter();
  return useMemo(() => {
    const {short, long} = formatter.units;
    // In units of 30 s, so that pace ticks land on half minutes.
    const invertPace = (value: number): number => long.lengthM / 30 / value;
    const speedUnit =
      sport === 'ride'
        ? {
            name: t('metrics.speed'),
            toAxisUnit: (speedMps: number) => (speedMps * 3600) / long.lengthM,
            fromAxisUnit: (speed: number) => (speed * long.lengthM) / 3600,
          }
        : {
            name: t('metrics.pace'),
            toAxisUnit: invertPace,
            fromAxisUnit: invertPace,
          };
    const definitions: SeriesDefinition[] = [
      {
        field: 'elevationM',
        name: t('metrics.elevation'),
        color: ROUTE_COLOR,
        minimumSpan: 30,
        toAxisUnit: value => value / short.lengthM,
        fromAxisUnit: value => value * short.lengthM,
        formatValue: formatter.formatElevation,
      },
      {
        field: 'speedMps',
        ...speedUnit,
        color: DATA_GRADIENTS.recovery[0],
        minimumSpan: 0.8,
        formatValue: value => formatter.formatPace(value, sport),
      },
      {
        field: 'bpm',
        name: t('metrics.heartRate'),
        color: HEART_RATE_COLOR,
        minimumSpan: 30,
        toAxisUnit: value => value,
        fromAxisUnit: value => value,
        formatValue: formatter.formatBpm,
      },
    ];
    return definitions.flatMap(definition => {
      const points = samples.map(sample => ({
        x: sample.x,
        y: sample[definition.field],
      }));
      const values = points.flatMap(point => point.y ?? []);
      if (values.length < 2) {
        return [];
      }
      const [min, max] = [Math.min(...values), Math.max(...values)];
      const yDomain = getYDomain(min, max, definition.minimumSpan);
      const accessibilityLabel = t('chart.summary', {
        name: definition.name,
        min: toText(definition.formatValue(min)),
        max: toText(definition.formatValue(max)),
      });
      return [
        {
          ...definition,
          points,
          yDomain,
          yTicks: getYTicks(yDomain, definition),
          accessibilityLabel,
        },
      ];
    });
  }, [samples, sport, formatter, t]);
}
