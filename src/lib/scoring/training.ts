import groupBy from 'lodash/groupBy';
import type {BaselineComparison} from '../../models/baseline';
import type {DailyMetrics} from '../../models/dailyMetrics';
import type {DayWorkout, TrainingWorkout} from '../../models/daySummary';
import {SPORTS, type Sport} from '../../models/healthRecords';
import type {LocalDate} from '../../models/localDate';
import type {HeartRateZones} from '../../models/workout';
import {toDayIndex} from '../time/localDate';
import {createBaseline, getMedian, getSortedMedian} from './baseline';
import {
  BASELINE_WINDOW_DAY_COUNT,
  DEVIATION_FLOORS,
  MIN_BASELINE_WORKOUT_COUNT,
  ROLLING_EFFORT_DAY_COUNT,
} from './constants';
import {ObservedMaximumTracker} from './maximumHeartRate';
import {RollingWindow} from './rollingWindow';
import {getStrain} from './strain';
import {
  countWorkoutsBefore,
  findMainSport,
  selectWorkoutWindow,
} from './workoutWindow';
import {createZones, getEffort, getZoneDurationsS} from './zones';

export type TrainingMetrics = Pick<
  DailyMetrics,
  'zones' | 'strainWorkoutCount' | 'effort' | 'strain' | 'rollingEffort'
>;

export interface WorkoutScore {
  id: string;
  date: LocalDate;
  effort: number | null;
  zoneDurationsS: number[] | null;
}

export interface MainSport {
  sport: Sport;
  medianDurationMin: number;
}

function listDailyEfforts(oldestFirst: readonly TrainingWorkout[]): number[] {
  const efforts: number[] = [];
  for (let index = 0, dayCount = 0; index < oldestFirst.length; index++) {
    const {date, effort} = oldestFirst[index];
    if (index > 0 && date === oldestFirst[index - 1].date) {
      efforts[dayCount - 1] += effort ?? 0;
    } else {
      efforts[dayCount++] = effort ?? 0;
    }
  }
  return efforts;
}

function createWorkoutWindow(): RollingWindow {
  return new RollingWindow(
    BASELINE_WINDOW_DAY_COUNT,
    MIN_BASELINE_WORKOUT_COUNT,
  );
}

export class TrainingScorer {
  /** The scores of the workouts on the days scored so far. */
  readonly workoutScores: WorkoutScore[] = [];

  private readonly heartRateWorkouts: TrainingWorkout[];
  private readonly observedMaximum: ObservedMaximumTracker;
  private readonly effortWorkouts: TrainingWorkout[];
  /** One value for each of the latest `effortWorkouts`. */
  private readonly workoutEfforts = createWorkoutWindow();
  private readonly durationsBySport = Object.fromEntries(
    SPORTS.map(sport => [sport, createWorkoutWindow()]),
  );
  private readonly effortsByDayIndex = new Map<number, number>();
  private readonly rollingEfforts = new RollingWindow();
  private firstEffortDayIndex: number | null = null;

  /** `workouts` is the whole history, oldest first; those before `firstDate` have their effort. */
  constructor(
    workouts: readonly TrainingWorkout[],
    firstDate: LocalDate,
    private readonly maximumBpmSetting: number | null,
  ) {
    const earlierWorkouts = workouts.slice(
      0,
      countWorkoutsBefore(workouts, firstDate),
    );
    this.heartRateWorkouts = workouts.filter(({peakBpm}) => peakBpm !== null);
    this.observedMaximum = new ObservedMaximumTracker(
      this.heartRateWorkouts,
      firstDate,
    );
    this.effortWorkouts = earlierWorkouts.filter(({effort}) => effort !== null);
    for (const [sport, sportWorkouts] of Object.entries(
      groupBy(earlierWorkouts, workout => workout.sport),
    )) {
      for (const {date, movingDurationS} of selectWorkoutWindow(
        sportWorkouts,
        firstDate,
      )) {
        this.durationsBySport[sport].addValue(
          toDayIndex(date),
          movingDurationS,
        );
      }
    }
    for (const {date, effort} of selectWorkoutWindow(
      this.effortWorkouts,
      firstDate,
      BASELINE_WINDOW_DAY_COUNT + ROLLING_EFFORT_DAY_COUNT,
    )) {
      this.addEffort(toDayIndex(date), effort ?? 0);
    }
    const firstDayIndex = toDayIndex(firstDate);
    for (
      let dayIndex = firstDayIndex - BASELINE_WINDOW_DAY_COUNT + 1;
      dayIndex < firstDayIndex;
      dayIndex++
    ) {
      this.addRollingEffort(dayIndex);
    }
  }

  /** Call for each date from `firstDate` on, in order. */
  scoreDay(
    dayIndex: number,
    date: LocalDate,
    workouts: readonly DayWorkout[],
    restingBpm: number | null,
  ): TrainingMetrics {
    const zones = this.getZones(dayIndex, date, restingBpm);
    workouts.forEach(workout =>
      this.addWorkout(dayIndex, date, workout, zones),
    );
    this.addRollingEffort(dayIndex);

    const effort = zones ? (this.effortsByDayIndex.get(dayIndex) ?? 0) : null;
    const workoutCount = this.workoutEfforts.countValues(dayIndex);
    if (effort === null || workoutCount < MIN_BASELINE_WORKOUT_COUNT) {
      const heartRateCount = selectWorkoutWindow(
        this.heartRateWorkouts,
        date,
      ).length;
      const strainWorkoutCount = Math.min(
        heartRateCount,
        MIN_BASELINE_WORKOUT_COUNT - 1,
      );
      return {
        zones,
        strainWorkoutCount,
        effort,
        strain: null,
        rollingEffort: null,
      };
    }
    return {
      zones,
      strainWorkoutCount: workoutCount,
      effort,
      strain:
        effort === 0
          ? 0
          : getStrain(
              effort,
              getMedian(listDailyEfforts(this.listEffortWorkouts(dayIndex))),
            ),
      rollingEffort: this.compareRollingEffort(dayIndex),
    };
  }

  /** Follows `scoreDay` for the same day. Null until the sport has ten workouts. */
  measureMainSport(dayIndex: number): MainSport | null {
    const sport = findMainSport(this.listEffortWorkouts(dayIndex));
    const durationsS = sport
      ? this.durationsBySport[sport].listSortedValues(dayIndex)
      : [];
    return sport && durationsS.length >= MIN_BASELINE_WORKOUT_COUNT
      ? {sport, medianDurationMin: getSortedMedian(durationsS) / 60}
      : null;
  }

  private listEffortWorkouts(dayIndex: number): TrainingWorkout[] {
    return this.effortWorkouts.slice(
      this.effortWorkouts.length - this.workoutEfforts.countValues(dayIndex),
    );
  }

  private getZones(
    dayIndex: number,
    date: LocalDate,
    restingBpm: number | null,
  ): HeartRateZones | null {
    const maximumBpm =
      this.maximumBpmSetting ??
      this.observedMaximum.getMaximumBpm(dayIndex, date);
    if (
      maximumBpm === null ||
      restingBpm === null ||
      maximumBpm <= restingBpm
    ) {
      return null;
    }
    return createZones(
      maximumBpm,
      Math.round(restingBpm),
      this.maximumBpmSetting === null ? 'observed' : 'setting',
    );
  }

  private addWorkout(
    dayIndex: number,
    date: LocalDate,
    {id, sport, movingDurationS, heartRate}: DayWorkout,
    zones: HeartRateZones | null,
  ): void {
    const zoneDurationsS =
      heartRate && zones && getZoneDurationsS(heartRate, zones);
    const effort = zoneDurationsS && getEffort(zoneDurationsS);
    const workout = {
      id,
      date,
      sport,
      movingDurationS,
      peakBpm: heartRate?.peakBpm ?? null,
      effort,
    };
    this.workoutScores.push({id, date, effort, zoneDurationsS});
    this.durationsBySport[sport].addValue(dayIndex, movingDurationS);
    if (effort !== null) {
      this.effortWorkouts.push(workout);
      this.addEffort(dayIndex, effort);
    }
  }

  private addEffort(dayIndex: number, effort: number): void {
    this.workoutEfforts.addValue(dayIndex, effort);
    this.effortsByDayIndex.set(
      dayIndex,
      (this.effortsByDayIndex.get(dayIndex) ?? 0) + effort,
    );
  }

  /** A week that begins before the first workout is missing, not zero. */
  private addRollingEffort(dayIndex: number): void {
    const firstDayIndex = dayIndex - ROLLING_EFFORT_DAY_COUNT;
    this.firstEffortDayIndex ??=
      this.effortWorkouts.length > 0
        ? toDayIndex(this.effortWorkouts[0].date)
        : null;
    if (
      this.firstEffortDayIndex === null ||
      firstDayIndex < this.firstEffortDayIndex
    ) {
      return;
    }
    let sum = 0;
    for (let index = firstDayIndex; index < dayIndex; index++) {
      sum += this.effortsByDayIndex.get(index) ?? 0;
    }
    this.rollingEfforts.addValue(dayIndex, sum);
  }

  private compareRollingEffort(dayIndex: number): BaselineComparison | null {
    const sums = this.rollingEfforts.listValues(dayIndex);
    // Its readiness is that of strain, which the caller has checked.
    return sums.length === 0
      ? null
      : {
          value: sums[sums.length - 1],
          baseline: createBaseline(sums, 1, DEVIATION_FLOORS.effort),
        };
  }
}
