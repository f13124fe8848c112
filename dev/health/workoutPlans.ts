import type {Sport} from '../../src/models/healthRecords';
import type {Noise} from './noise';

export interface WorkoutPlan {
  sport: Sport;
  style: 'outdoor' | 'intervals' | 'treadmill' | 'pool' | 'withoutHeartRate';
  startHour: number;
  distanceM: number;
  speedMps: number;
  /** The fraction of heart-rate reserve on level ground. */
  intensity: number;
}

const WALK: WorkoutPlan = {
  sport: 'walk',
  style: 'outdoor',
  startHour: 12.5,
  distanceM: 3_000,
  speedMps: 1.42,
  intensity: 0.34,
};
const EASY_RUN: WorkoutPlan = {
  sport: 'run',
  style: 'outdoor',
  startHour: 17.6,
  distanceM: 7_000,
  speedMps: 2.95,
  intensity: 0.68,
};
const LONG_RUN: WorkoutPlan = {
  ...EASY_RUN,
  startHour: 10,
  distanceM: 12_000,
  intensity: 0.72,
};
const TEMPO_RUN: WorkoutPlan = {
  ...EASY_RUN,
  distanceM: 8_000,
  speedMps: 3.3,
  intensity: 0.78,
};
const INTERVAL_RUN: WorkoutPlan = {
  ...TEMPO_RUN,
  style: 'intervals',
  speedMps: 3.2,
};
const TREADMILL_RUN: WorkoutPlan = {
  ...EASY_RUN,
  style: 'treadmill',
  distanceM: 6_000,
};
const RIDE: WorkoutPlan = {
  sport: 'ride',
  style: 'outdoor',
  startHour: 10.5,
  distanceM: 25_000,
  speedMps: 7,
  intensity: 0.6,
};
const SWIM: WorkoutPlan = {
  sport: 'swim',
  style: 'pool',
  startHour: 18.5,
  distanceM: 1_200,
  speedMps: 0.82,
  intensity: 0.63,
};
const YOGA: WorkoutPlan = {
  sport: 'other',
  style: 'withoutHeartRate',
  startHour: 19,
  distanceM: 0,
  speedMps: 0,
  intensity: 0.2,
};

/** By days before today: every kind of workout, and a week light enough to allow Hard. */
const RECENT_PLANS: readonly (WorkoutPlan | null)[] = [
  {...WALK, startHour: 7.9, distanceM: 1_800},
  null,
  TEMPO_RUN,
  SWIM,
  YOGA,
  RIDE,
  TREADMILL_RUN,
  null,
  WALK,
  LONG_RUN,
  null,
  INTERVAL_RUN,
  RIDE,
];

/** From Sunday on: each option with its probability, tried in order. */
const WEEKLY_PLANS: readonly (readonly [WorkoutPlan, number])[][] = [
  [
    [RIDE, 0.7],
    [WALK, 0.6],
  ],
  [[YOGA, 0.12]],
  [
    [INTERVAL_RUN, 0.5],
    [TEMPO_RUN, 0.85],
  ],
  [
    [SWIM, 0.4],
    [WALK, 0.4],
  ],
  [
    [TREADMILL_RUN, 0.15],
    [EASY_RUN, 0.9],
  ],
  [[WALK, 0.3]],
  [[LONG_RUN, 0.92]],
];

const FITNESS_TIME_CONSTANT_DAY_COUNT = 500;

export function planWorkout(
  dayAge: number,
  weekday: number,
  noise: Noise,
): WorkoutPlan | null {
  if (dayAge < RECENT_PLANS.length) {
    return RECENT_PLANS[dayAge];
  }
  const plan = WEEKLY_PLANS[weekday].find(([, probability]) =>
    noise.getBoolean(probability),
  )?.[0];
  if (!plan) {
    return null;
  }
  const fitness =
    0.9 + 0.1 * Math.exp(-dayAge / FITNESS_TIME_CONSTANT_DAY_COUNT);
  const exertion = noise.getNormal(0, 0.02);
  return {
    ...plan,
    startHour: plan.startHour + noise.getUniform(-0.4, 0.6),
    distanceM: plan.distanceM * noise.getUniform(0.75, 1.35),
    speedMps: plan.speedMps * (fitness + exertion),
    intensity: plan.intensity + exertion,
  };
}
