import type {SleepSample} from '../../models/healthRecords';
import type {SleepSegment} from '../../models/night';

export type SleepInterval = Omit<SleepSample, 'id'>;

/** Where samples overlap, the first of these stages wins. `inBed` makes no segment. */
const STAGE_PRECEDENCE: readonly SleepSegment['stage'][] = [
  'awake',
  'deep',
  'rem',
  'core',
  'asleep',
];

/** Flattens one source's samples into ordered segments without overlap. */
export function buildSleepSegments(
  samples: readonly SleepInterval[],
): SleepSegment[] {
  const events = samples
    .flatMap(({stage, startMs, endMs}) => [
      {timeMs: startMs, stage, delta: 1},
      {timeMs: endMs, stage, delta: -1},
    ])
    .sort((first, second) => first.timeMs - second.timeMs);
  const openCounts = {inBed: 0, awake: 0, deep: 0, rem: 0, core: 0, asleep: 0};
  const segments: SleepSegment[] = [];

  for (let index = 0; index < events.length - 1; index++) {
    openCounts[events[index].stage] += events[index].delta;
    const startMs = events[index].timeMs;
    const endMs = events[index + 1].timeMs;
    const stage = STAGE_PRECEDENCE.find(candidate => openCounts[candidate] > 0);
    if (!stage || endMs === startMs) {
      continue;
    }
    const previous = segments[segments.length - 1];
    if (previous?.stage === stage && previous.endMs === startMs) {
      previous.endMs = endMs;
    } else {
      segments.push({stage, startMs, endMs});
    }
  }
  return segments;
}
