import type {DailyMetrics} from '../../models/dailyMetrics';
import type {DaySummary, TrainingWorkout} from '../../models/daySummary';
import type {LocalDate} from '../../models/localDate';
import {addDays, fromDayIndex, toDayIndex} from '../time/localDate';
import {
  getRecommendation,
  getTrainingCapacity,
  prescribeWorkout,
  type RecommendationInputs,
} from './recommendation';
import {RecoveryScorer} from './recovery';
import {SleepScorer} from './sleepScore';
import {StressScorer} from './stress';
import {TrainingScorer, type WorkoutScore} from './training';

/** What later days read from a day that is already scored. */
export type EarlierMetrics = Pick<
  DailyMetrics,
  'date' | 'recovery' | 'stress' | 'restingBaselineBpm'
>;

export interface ScoringInput {
  firstDate: LocalDate;
  /** The baseline window before `firstDate`, oldest first. */
  earlierSummaries: readonly DaySummary[];
  earlierMetrics: readonly EarlierMetrics[];
  /** The whole history, oldest first. Effort is read only before `firstDate`. */
  workouts: readonly TrainingWorkout[];
  maximumHeartRateBpm: number | null;
  today: LocalDate;
  /** The phone's time zone, which places today's bedtime. */
  getUtcOffsetMin(timeMs: number): number;
}

/** Scores consecutive dates. Starting at any date gives the same results as starting at the first. */
export class DayScorer {
  private readonly recoveryScorer = new RecoveryScorer();
  private readonly sleepScorer = new SleepScorer();
  private readonly stressScorer = new StressScorer();
  private readonly trainingScorer: TrainingScorer;
  private nextDayIndex: number;
  private previous: EarlierMetrics | undefined;

  constructor(private readonly input: ScoringInput) {
    const {firstDate, earlierSummaries, earlierMetrics, workouts} = input;
    const earlierByDate = new Map(earlierMetrics.map(day => [day.date, day]));
    this.trainingScorer = new TrainingScorer(
      workouts,
      firstDate,
      input.maximumHeartRateBpm,
    );
    this.nextDayIndex = toDayIndex(firstDate);
    this.previous = earlierByDate.get(addDays(firstDate, -1));
    for (const day of earlierSummaries) {
      const dayIndex = toDayIndex(day.date);
      this.recoveryScorer.addDay(dayIndex, day);
      this.stressScorer.addDay(dayIndex, day);
      this.sleepScorer.addDay(
        dayIndex,
        day,
        earlierByDate.get(day.date)?.recovery ?? null,
      );
    }
  }

  /** `day` is undefined for a date without records. */
  scoreNextDay(day: DaySummary | undefined): DailyMetrics {
    const dayIndex = this.nextDayIndex++;
    const date = day?.date ?? fromDayIndex(dayIndex);
    const night = day?.night ?? null;
    if (day) {
      this.recoveryScorer.addDay(dayIndex, day);
      this.stressScorer.addDay(dayIndex, day);
    }
    const recovery = this.recoveryScorer.scoreDay(dayIndex, day);
    if (day) {
      this.sleepScorer.addDay(dayIndex, day, recovery.recovery);
    }
    const sleep = this.sleepScorer.scoreDay(dayIndex, night, timeMs =>
      date === this.input.today
        ? this.input.getUtcOffsetMin(timeMs)
        : (day?.utcOffsetMin ?? null),
    );
    const restingBaselineBpm =
      recovery.restingHeartRate?.baseline.mean ??
      this.previous?.restingBaselineBpm ??
      null;
    const training = this.trainingScorer.scoreDay(
      dayIndex,
      date,
      day?.workouts ?? [],
      restingBaselineBpm,
    );
    const inputs: RecommendationInputs = {
      recovery: recovery.recovery,
      asleepMin: night?.asleepMin ?? null,
      needMin: sleep.sleepNeed?.needMin ?? null,
      rollingEffort: training.rollingEffort,
      previousDayStress: this.previous?.stress ?? null,
    };
    const trainingRecommendation = getRecommendation(inputs);
    const isTrainingDay =
      trainingRecommendation === 'easy' || trainingRecommendation === 'hard';
    const metrics: DailyMetrics = {
      date,
      night,
      naps: day?.naps ?? [],
      restingBaselineBpm,
      previousDayStress: inputs.previousDayStress,
      trainingRecommendation,
      trainingCapacity: getTrainingCapacity(inputs, training.strain ?? 0),
      prescribedWorkout:
        isTrainingDay && training.strain !== null
          ? prescribeWorkout(
              inputs,
              this.trainingScorer.measureMainSport(dayIndex),
            )
          : null,
      ...sleep,
      ...recovery,
      ...training,
      ...this.stressScorer.scoreDay(dayIndex, day),
    };
    this.previous = metrics;
    return metrics;
  }

  /** The scores of the workouts since the last call. */
  takeWorkoutScores(): WorkoutScore[] {
    return this.trainingScorer.workoutScores.splice(0);
  }
}
