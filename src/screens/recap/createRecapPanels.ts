import type {TFunction} from 'i18next';
import sumBy from 'lodash/sumBy';
import {
  formatInteger,
  formatStopwatch,
  toText,
  type Quantity,
} from '../../lib/format/quantity';
import {
  MIN_HEART_RATE_SPAN_BPM,
  normalizeValues,
} from '../../lib/recap/recapFigure';
import type {RecapPanel} from '../../lib/recap/recapScript';
import {
  findFastestSegmentIndex,
  getBarRatios,
  type Segment,
} from '../../lib/workouts/segments';
import type {AnalyzedWorkout} from '../workouts/useWorkout';
import type {WorkoutFormatter} from '../workouts/workoutFormatter';

/** A flatter workout has no climb scene. */
const MIN_ELEVATION_GAIN_M = 5;
const MIN_ELEVATION_SPAN_M = 30;

export interface RecapContext {
  workout: AnalyzedWorkout;
  formatter: WorkoutFormatter;
  t: TFunction<['recap', 'workouts', 'common']>;
}

function createSplitsPanel({
  workout: {analysis, record},
  formatter,
  t,
}: RecapContext): RecapPanel | null {
  const isPoolSwim = Boolean(record.poolLengthM);
  const segments = isPoolSwim ? analysis.laps : analysis.splits;
  const fastestIndex = findFastestSegmentIndex(
    segments,
    isPoolSwim ? 0 : analysis.splitM,
  );
  if (segments.length < 2 || fastestIndex < 0) {
    return null;
  }
  const formatSegment = ({durationS, speedMps}: Segment): Quantity =>
    isPoolSwim
      ? [{value: formatStopwatch(durationS)}]
      : formatter.formatPace(speedMps ?? 0, record.sport);
  const {startM, distanceM} = segments[fastestIndex];
  const totalM = sumBy(segments, segment => segment.distanceM ?? 0);
  const start = (startM ?? 0) / totalM;
  return {
    type: 'splits',
    label: t(isPoolSwim ? 'film.fastestLength' : 'film.fastestSplit'),
    quantity: formatSegment(segments[fastestIndex]),
    caption: t(isPoolSwim ? 'film.lengthPosition' : 'film.splitPosition', {
      number: fastestIndex + 1,
      total: segments.length,
    }),
    bars: getBarRatios(segments).map((ratio, index) => ({
      ratio,
      label: formatSegment(segments[index])[0].value,
    })),
    fastestIndex,
    fastestRange: [start, start + (distanceM ?? 0) / totalM],
  };
}

function createElevationPanel({
  workout: {analysis, summary},
  formatter,
  t,
}: RecapContext): RecapPanel | null {
  if (
    summary.sport === 'swim' ||
    (summary.elevationGainM ?? 0) < MIN_ELEVATION_GAIN_M
  ) {
    return null;
  }
  const elevationsM = analysis.profile.samples.map(sample => sample.elevationM);
  const highestM = Math.max(
    ...elevationsM.filter(elevationM => elevationM !== null),
  );
  return {
    type: 'elevation',
    label: t('workouts:metrics.climb'),
    quantity: formatter.formatElevation(summary.elevationGainM),
    caption: t('film.highestPoint', {
      elevation: toText(formatter.formatElevation(highestM)),
    }),
    ratios: normalizeValues(elevationsM, MIN_ELEVATION_SPAN_M),
  };
}

function createHeartRatePanel({
  workout: {analysis, summary},
  formatter,
  t,
}: RecapContext): RecapPanel | null {
  if (summary.averageBpm === null || analysis.maximumBpm === null) {
    return null;
  }
  return {
    type: 'heartRate',
    label: t('workouts:metrics.heartRate'),
    quantity: formatter.formatBpm(summary.averageBpm),
    caption: t('film.peakHeartRate', {
      bpm: toText(formatter.formatBpm(analysis.maximumBpm)),
    }),
    ratios: normalizeValues(
      analysis.profile.samples.map(sample => sample.bpm),
      MIN_HEART_RATE_SPAN_BPM,
    ),
  };
}

function createEffortPanel({
  workout: {summary, effortBaseline: baseline},
  formatter,
  t,
}: RecapContext): RecapPanel | null {
  const {effort, zoneDurationsS, sport} = summary;
  if (effort === null || zoneDurationsS === null) {
    return null;
  }
  const longestS = Math.max(1, ...zoneDurationsS);
  return {
    type: 'effort',
    label: t('workouts:metrics.effort'),
    quantity: formatInteger(effort),
    caption:
      baseline.status === 'ready'
        ? formatter.formatEffortComparison({value: effort, baseline}, sport)
        : t('film.timeInZones'),
    zones: zoneDurationsS.map((durationS, index) => ({
      label: t('workouts:zones.shortName', {zone: index + 1}),
      duration: formatStopwatch(durationS),
      ratio: durationS / longestS,
    })),
  };
}

function createBestsPanel({
  workout,
  formatter,
  t,
}: RecapContext): RecapPanel | null {
  const bests = workout.bests.flatMap(best =>
    best.result
      ? {
          label: formatter.formatBestName(best),
          quantity: formatter.formatBestValue(best, best.result.value),
        }
      : [],
  );
  return bests.length > 0
    ? {type: 'bests', label: t('workouts:bests.badge'), bests}
    : null;
}

/** The scenes between the opening and the closing card; at most `MAX_PANEL_COUNT`. */
export function createRecapPanels(context: RecapContext): RecapPanel[] {
  return [
    createSplitsPanel(context),
    createElevationPanel(context) ?? createHeartRatePanel(context),
    createEffortPanel(context),
    createBestsPanel(context),
  ].filter(panel => panel !== null);
}
