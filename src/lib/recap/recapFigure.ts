import type {HeartRateZones} from '../../models/workout';
import {getZoneIndex} from '../scoring/zones';
import type {WorkoutAnalysis} from '../workouts/analyzeWorkout';
import {listVisibleLines, normalizeLines} from './recapRoute';
import type {RecapFigure} from './recapScript';

const DIAL_SPOKE_COUNT = 72;

/** Scales `values` to 0–1. A range narrower than `minimumSpan` stays flat. */
export function normalizeValues(
  values: (number | null)[],
  minimumSpan: number,
): (number | null)[] {
  const knownValues = values.filter(value => value !== null);
  const lowest = Math.min(...knownValues);
  const span = Math.max(minimumSpan, Math.max(...knownValues) - lowest);
  return values.map(value => (value === null ? null : (value - lowest) / span));
}

export const MIN_HEART_RATE_SPAN_BPM = 30;

interface FigureOptions {
  zones: HeartRateZones | null;
  areEndsHidden: boolean;
  dialLabel: string;
}

/** The route or, where none of it may be shown, a dial of the heart rate. */
export function createRecapFigure(
  {track, profile: {samples}}: WorkoutAnalysis,
  {zones, areEndsHidden, dialLabel}: FigureOptions,
): RecapFigure {
  const lines = track ? listVisibleLines(track, areEndsHidden) : [];
  if (lines.length > 0) {
    return {type: 'route', lines: normalizeLines(lines)};
  }
  const valuesBpm = Array.from(
    {length: DIAL_SPOKE_COUNT},
    (_, index) =>
      samples[Math.floor(((index + 0.5) / DIAL_SPOKE_COUNT) * samples.length)]
        .bpm,
  );
  const ratios = normalizeValues(valuesBpm, MIN_HEART_RATE_SPAN_BPM);
  const spokes = valuesBpm.map((bpm, index) => ({
    ratio: ratios[index],
    zoneIndex: bpm !== null && zones ? getZoneIndex(bpm, zones) : null,
  }));
  return {type: 'dial', spokes, label: dialLabel};
}
