import type {TFunction} from 'i18next';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../hooks/useFormatter';
import type {Formatter} from '../../lib/format/createFormatter';
import {
  formatInteger,
  formatStopwatch,
  type Quantity,
} from '../../lib/format/quantity';
import {getWorkoutPeriod} from '../../lib/workouts/workoutPeriod';
import type {BaselineComparison} from '../../models/baseline';
import type {Sport} from '../../models/healthRecords';
import type {MetricKey} from '../../models/metricKey';
import type {PersonalBest, WorkoutSummary} from '../../models/workout';

/** A smaller difference from the baseline's mean reads as "about your usual". */
const MIN_EFFORT_DIFFERENCE_PERCENT = 5;

export interface WorkoutStatistic {
  metricKey: MetricKey;
  label: string;
  quantity: Quantity;
}

/** The wording of workouts, shared by the list, the detail screen and the recap video. */
export interface WorkoutFormatter extends Formatter {
  formatTitle(
    summary: Pick<WorkoutSummary, 'sport' | 'startMs' | 'utcOffsetMin'>,
  ): string;
  formatSportDistance(distanceM: number, sport: Sport): Quantity;
  formatBpm(bpm: number | null): Quantity;
  formatElevationChange(changeM: number): Quantity;
  formatEffortComparison(comparison: BaselineComparison, sport: Sport): string;
  formatBestName(best: PersonalBest): string;
  formatBestValue(best: PersonalBest, value: number): Quantity;
  /** The statistics that the workout has, the main one first. */
  listStatistics(summary: WorkoutSummary): WorkoutStatistic[];
}

export function createWorkoutFormatter(
  formatter: Formatter,
  t: TFunction<'workouts'>,
): WorkoutFormatter {
  function formatSportDistance(distanceM: number, sport: Sport): Quantity {
    return sport === 'swim'
      ? formatter.formatPoolDistance(distanceM)
      : formatter.formatDistance(distanceM, sport === 'ride' ? 1 : 2);
  }

  return {
    ...formatter,
    formatSportDistance,
    formatTitle: ({sport, startMs, utcOffsetMin}) =>
      t(`names.${getWorkoutPeriod(startMs, utcOffsetMin)}`, {
        sport: t(`sports.${sport}`),
      }),
    formatBpm: bpm => formatInteger(bpm, t('bpm')),
    formatElevationChange(changeM) {
      const isRise = Math.round(changeM / formatter.units.short.lengthM) > 0;
      const [{value, unit}] = formatter.formatElevation(changeM);
      return [{value: isRise ? `+${value}` : value, unit}];
    },
    formatEffortComparison({value, baseline}, sport) {
      const percent =
        baseline.mean > 0 ? Math.round((value / baseline.mean - 1) * 100) : 0;
      const values = {percent: Math.abs(percent), sport: t(`sports.${sport}`)};
      if (values.percent < MIN_EFFORT_DIFFERENCE_PERCENT) {
        return t('effort.usual', values);
      }
      return t(percent > 0 ? 'effort.more' : 'effort.less', values);
    },
    formatBestName({category, sport}) {
      if (category === 'distance') {
        return t('bests.longest', {sport: t(`sports.${sport}`)});
      }
      const name = t(`bests.categories.${category}`);
      return category === 'elevationGain'
        ? name
        : t('bests.fastest', {distance: name.toLowerCase()});
    },
    formatBestValue({category, sport}, value) {
      if (category === 'distance') {
        return formatSportDistance(value, sport);
      }
      return category === 'elevationGain'
        ? formatter.formatElevation(value)
        : [{value: formatStopwatch(value)}];
    },
    listStatistics({sport, distanceM, movingDurationS, elevationGainM}) {
      const statistics: WorkoutStatistic[] = [
        {
          metricKey: 'movingDuration',
          label: t('metrics.time'),
          quantity: [{value: formatStopwatch(movingDurationS)}],
        },
      ];
      if (distanceM !== null) {
        statistics.unshift({
          metricKey: 'distance',
          label: t('metrics.distance'),
          quantity: formatSportDistance(distanceM, sport),
        });
        statistics.push({
          metricKey: 'pace',
          label: t(sport === 'ride' ? 'metrics.speed' : 'metrics.pace'),
          quantity: formatter.formatPace(distanceM / movingDurationS, sport),
        });
      }
      if (elevationGainM !== null && sport !== 'swim') {
        statistics.push({
          metricKey: 'elevationGain',
          label: t('metrics.climb'),
          quantity: formatter.formatElevation(elevationGainM),
        });
      }
      return statistics;
    },
  };
}

export function useWorkoutFormatter(): WorkoutFormatter {
  const {t} = useTranslation('workouts');
  const formatter = useFormatter();
  return useMemo(() => createWorkoutFormatter(formatter, t), [formatter, t]);
}
