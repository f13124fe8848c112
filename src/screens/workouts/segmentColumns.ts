import type {TFunction} from 'i18next';
import {
  formatStopwatch,
  MISSING_VALUE,
  type Quantity,
} from '../../lib/format/quantity';
import type {Segment} from '../../lib/workouts/segments';
import type {Sport} from '../../models/healthRecords';
import type {WorkoutFormatter} from './workoutFormatter';

export type SegmentType = 'splits' | 'laps' | 'lengths';

export interface SegmentColumn {
  header: string;
  format(segment: Segment): Quantity;
}

/** The main column, then those of the others that `segments` have values for. */
export function listSegmentColumns(
  type: SegmentType,
  segments: Segment[],
  sport: Sport,
  formatter: WorkoutFormatter,
  t: TFunction<'workouts'>,
): SegmentColumn[] {
  function createColumn(
    field: keyof Segment,
    formatValue: (value: number) => Quantity,
    header?: string,
  ): SegmentColumn[] {
    if (segments.every(segment => segment[field] === null)) {
      return [];
    }
    return [
      {
        header: header ?? formatValue(1)[0].unit ?? '',
        format: segment =>
          segment[field] === null
            ? [{value: MISSING_VALUE}]
            : formatValue(segment[field]),
      },
    ];
  }

  const duration = createColumn(
    'durationS',
    durationS => [{value: formatStopwatch(durationS)}],
    t('metrics.time'),
  );
  const pace = createColumn('speedMps', speedMps =>
    formatter.formatPace(speedMps, sport),
  );
  const distance = createColumn('distanceM', distanceM =>
    formatter.formatSportDistance(distanceM, sport),
  );
  const elevation = createColumn(
    'elevationChangeM',
    formatter.formatElevationChange,
    t('segments.elevationHeader', {unit: formatter.units.short.symbol}),
  );
  const heartRate = createColumn('averageBpm', formatter.formatBpm);
  const columnsByType = {
    splits: [pace, elevation],
    laps: [duration, distance],
    lengths: [duration, pace],
  };
  return [...columnsByType[type].flat(), ...heartRate];
}
