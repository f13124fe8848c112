import {i18n} from '../../i18n';
import type {TrainingRecommendation} from '../../models/dailyMetrics';
import type {NotificationType} from '../../models/settings';
import type {PersonalBestCategory, WorkoutSummary} from '../../models/workout';
import type {LocalNotification} from '../../services/notifications';
import type {Formatter} from '../format/createFormatter';
import {formatMinutes, formatStopwatch, toText} from '../format/quantity';

const t = i18n.getFixedT(null, 'notifications');

export interface RecommendationContent {
  trainingRecommendation: TrainingRecommendation;
  recovery: number | null;
  asleepMin: number;
}

export interface BedtimeContent {
  bedtimeMs: number;
  utcOffsetMin: number;
  needMin: number;
}

type WorkoutContent = Pick<
  WorkoutSummary,
  'id' | 'sport' | 'distanceM' | 'movingDurationS'
>;

export function createRecommendationNotification({
  trainingRecommendation,
  recovery,
  asleepMin,
}: RecommendationContent): LocalNotification {
  const asleep = toText(formatMinutes(asleepMin));
  return {
    id: 'trainingRecommendation',
    title: t(`trainingRecommendation.title.${trainingRecommendation}`),
    body:
      recovery === null
        ? t('trainingRecommendation.bodyWithoutRecovery', {asleep})
        : t('trainingRecommendation.body', {recovery, asleep}),
    target: {screen: 'today'},
  };
}

export function createBedtimeNotification(
  {bedtimeMs, utcOffsetMin, needMin}: BedtimeContent,
  formatter: Formatter,
): LocalNotification {
  return {
    id: 'bedtime',
    title: t('bedtime.title'),
    body: t('bedtime.body', {
      bedtime: formatter.formatTime(bedtimeMs, utcOffsetMin),
      need: toText(formatMinutes(needMin)),
    }),
    target: {screen: 'sleep'},
  };
}

function getWorkoutTitle(
  {sport}: WorkoutContent,
  personalBests: readonly PersonalBestCategory[],
): string {
  if (personalBests.length === 0) {
    return t(`workout.title.${sport}`);
  }
  if (personalBests.length > 1) {
    return t('workout.personalBestsTitle', {bestCount: personalBests.length});
  }
  const [category] = personalBests;
  return category === 'distance'
    ? t('workout.longestTitle')
    : t('workout.personalBestTitle', {
        category: i18n.getFixedT(
          null,
          'workouts',
        )(`bests.categories.${category}`),
      });
}

function getWorkoutBody(
  {sport, distanceM, movingDurationS}: WorkoutContent,
  formatter: Formatter,
): string {
  if (!distanceM) {
    return t('workout.bodyWithoutDistance', {
      duration: toText(formatMinutes(movingDurationS / 60)),
    });
  }
  return t('workout.body', {
    distance: toText(
      sport === 'swim'
        ? formatter.formatPoolDistance(distanceM)
        : formatter.formatDistance(distanceM),
    ),
    duration: formatStopwatch(movingDurationS),
    pace: toText(formatter.formatPace(distanceM / movingDurationS, sport)),
  });
}

export function createWorkoutNotification(
  workout: WorkoutContent,
  personalBests: readonly PersonalBestCategory[],
  formatter: Formatter,
): LocalNotification {
  return {
    id: `workout:${workout.id}`,
    title: getWorkoutTitle(workout, personalBests),
    body: getWorkoutBody(workout, formatter),
    target: {screen: 'workout', workoutId: workout.id},
  };
}

/** The real message for example values, in the user's units and clock. */
export function getNotificationPreview(
  type: NotificationType,
  formatter: Formatter,
): Pick<LocalNotification, 'title' | 'body'> {
  switch (type) {
    case 'trainingRecommendation':
      return createRecommendationNotification({
        trainingRecommendation: 'hard',
        recovery: 72,
        asleepMin: 441,
      });
    case 'bedtime':
      return createBedtimeNotification(
        {
          bedtimeMs: Date.parse('1970-01-01T22:40:00Z'),
          utcOffsetMin: 0,
          needMin: 455,
        },
        formatter,
      );
    case 'workout':
      return createWorkoutNotification(
        {id: 'preview', sport: 'run', distanceM: 6_200, movingDurationS: 1_912},
        [],
        formatter,
      );
  }
}
