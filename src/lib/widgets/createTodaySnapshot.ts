import {i18n} from '../../i18n';
import type {DailyMetrics} from '../../models/dailyMetrics';
import type {LocalDate} from '../../models/localDate';
import {DATA_GRADIENTS} from '../../themes/dataColors';
import {formatDate} from '../format/formatDate';
import {
  formatInteger,
  formatMinutes,
  MISSING_VALUE,
  toText,
} from '../format/quantity';
import {MAX_SCORE, MIN_BASELINE_DAY_COUNT} from '../scoring/constants';
import {explainRecommendation} from '../scoring/explainRecommendation';
import {
  describeRings,
  RING_METRIC_KEYS,
  type RingDescription,
} from '../today/describeRings';
import {
  TODAY_SNAPSHOT_VERSION,
  type SnapshotRing,
  type TodayContent,
  type TodaySnapshot,
} from './todaySnapshot';

const t = i18n.getFixedT(null, 'companion');
const tToday = i18n.getFixedT(null, 'today');
const tCommon = i18n.getFixedT(null, 'common');

export interface SnapshotInput {
  date: LocalDate;
  metrics: DailyMetrics | null;
  isStoreReadable: boolean;
  areScoresVisible: boolean;
  hasPrescribedWorkoutAccess: boolean;
}

function createRing(
  {metricKey, score, learningProgress, colors, caption}: RingDescription,
  areScoresVisible: boolean,
): SnapshotRing {
  const ring = {
    metricKey,
    title: tToday(`metrics.${metricKey}`),
    colors,
    caption,
  };
  if (score !== null) {
    return {
      ...ring,
      scoreText: areScoresVisible ? String(Math.round(score)) : null,
      ratio: score / MAX_SCORE,
      dashCount: null,
    };
  }
  return {
    ...ring,
    scoreText: MISSING_VALUE,
    ratio: learningProgress
      ? learningProgress.filledCount / learningProgress.totalCount
      : 0,
    dashCount: learningProgress?.totalCount ?? null,
  };
}

/** Empty rings and the reason for them. */
export function createEmptyContent(
  reason: 'notSetUp' | 'stale' | 'noAccess' | 'noData',
): TodayContent {
  const {title, headline, body} = t(`snapshot.${reason}`, {
    returnObjects: true,
  });
  return {
    rings: RING_METRIC_KEYS.map(metricKey =>
      createRing(
        {
          metricKey,
          score: null,
          learningProgress: null,
          colors: DATA_GRADIENTS.progress,
          caption: '',
        },
        true,
      ),
    ),
    recommendation: null,
    title,
    headline,
    body,
    details: [],
    accessibilityLabel: `${title}. ${headline}`,
  };
}

function describeRecommendation(
  metrics: DailyMetrics,
): Pick<TodayContent, 'title' | 'headline'> {
  const explanation = explainRecommendation(metrics);
  if (explanation) {
    return {
      title: tCommon(`recommendations.${explanation.recommendation}`),
      headline: tToday(`headlines.${explanation.rule}`),
    };
  }
  const {recoveryStatus, recoveryNightCount} = metrics;
  if (recoveryStatus === 'learning') {
    return {
      title: t('snapshot.learning.title'),
      headline: t('snapshot.learning.headline', {
        nightCount: recoveryNightCount,
        totalCount: MIN_BASELINE_DAY_COUNT,
      }),
    };
  }
  return {
    title: t('snapshot.noRecommendation'),
    headline:
      recoveryStatus === 'ready'
        ? ''
        : tToday(`status.${recoveryStatus}.title`),
  };
}

function listDetails(
  metrics: DailyMetrics,
  hasPrescribedWorkoutAccess: boolean,
): TodayContent['details'] {
  const {hrv, restingHeartRate, trainingCapacity, prescribedWorkout} = metrics;
  const details: TodayContent['details'] = [];
  if (hasPrescribedWorkoutAccess && prescribedWorkout) {
    const {sport, durationMin, zone} = prescribedWorkout;
    details.push({
      label: tToday('workout.title'),
      value: [
        tCommon(`sports.${sport}`),
        toText(formatMinutes(durationMin)),
        tToday('workout.zone', {zone}),
      ].join(' · '),
    });
  }
  if (trainingCapacity !== null) {
    details.push({
      label: tToday('metrics.trainingCapacity'),
      value: toText(formatInteger(trainingCapacity, `/ ${MAX_SCORE}`)),
    });
  }
  if (hrv) {
    details.push({
      label: tToday('metrics.hrv'),
      value: toText(formatInteger(hrv.value, 'ms')),
    });
  }
  if (restingHeartRate) {
    details.push({
      label: tToday('metrics.restingHeartRate'),
      value: toText(formatInteger(restingHeartRate.value, 'bpm')),
    });
  }
  return details;
}

function createContent({
  metrics,
  isStoreReadable,
  areScoresVisible,
  hasPrescribedWorkoutAccess,
}: SnapshotInput): TodayContent {
  if (!isStoreReadable) {
    return createEmptyContent('noAccess');
  }
  if (!metrics) {
    return createEmptyContent('noData');
  }
  const rings = describeRings(tToday, metrics).map(ring =>
    createRing(ring, areScoresVisible),
  );
  const {title, headline} = describeRecommendation(metrics);
  const details = listDetails(metrics, hasPrescribedWorkoutAccess);
  const ringLabels = rings.map(ring =>
    [ring.title, ring.scoreText, ring.caption]
      .filter(text => text && text !== MISSING_VALUE)
      .join(', '),
  );
  return {
    rings,
    recommendation: metrics.trainingRecommendation,
    title,
    headline,
    body: details.length === 0 ? t('snapshot.noDetailsBody') : null,
    details,
    accessibilityLabel: [title, headline, ...ringLabels].join('. '),
  };
}

export function createTodaySnapshot(input: SnapshotInput): TodaySnapshot {
  return {
    version: TODAY_SNAPSHOT_VERSION,
    date: input.date,
    dateText: formatDate(input.date, 'short'),
    content: createContent(input),
    staleContent: createEmptyContent('stale'),
  };
}
