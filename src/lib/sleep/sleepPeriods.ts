import groupBy from 'lodash/groupBy';
import minBy from 'lodash/minBy';
import type {SleepPeriod, SleepSegment} from '../../models/night';
import {MINUTE_MS} from '../time/durations';
import {getDurationMs} from '../time/intervals';
import {getLocalDayIndex, getMinuteOfDay} from '../time/localDate';
import {
  MAX_OVERNIGHT_SLEEP_GAP_MS,
  MAX_SLEEP_GAP_MS,
  OVERNIGHT_HOURS,
  SLEEP_DATE_CUTOFF_HOUR,
} from './constants';
import {buildSleepSegments, type SleepInterval} from './sleepSegments';

export interface DatedSleepPeriod {
  dayIndex: number;
  period: SleepPeriod;
  segments: SleepSegment[];
}

function getMaxGapMs({endMs, utcOffsetMin}: SleepInterval): number {
  const hour = getMinuteOfDay(endMs, utcOffsetMin) / 60;
  return hour >= OVERNIGHT_HOURS.start || hour < OVERNIGHT_HOURS.end
    ? MAX_OVERNIGHT_SLEEP_GAP_MS
    : MAX_SLEEP_GAP_MS;
}

function splitAtGaps(
  sortedSamples: readonly SleepInterval[],
): SleepInterval[][] {
  const groups: SleepInterval[][] = [];
  let lastEnding: SleepInterval | null = null;
  for (const sample of sortedSamples) {
    if (
      !lastEnding ||
      sample.startMs - lastEnding.endMs > getMaxGapMs(lastEnding)
    ) {
      groups.push([]);
    }
    groups[groups.length - 1].push(sample);
    if (!lastEnding || sample.endMs > lastEnding.endMs) {
      lastEnding = sample;
    }
  }
  return groups;
}

function getSleepDayIndex(wakeMs: number, utcOffsetMin: number): number {
  const isAfterCutoff =
    getMinuteOfDay(wakeMs, utcOffsetMin) > SLEEP_DATE_CUTOFF_HOUR * 60;
  return getLocalDayIndex(wakeMs, utcOffsetMin) + (isAfterCutoff ? 1 : 0);
}

/** Null when `samples` hold no sleep. */
function measurePeriod(
  samples: readonly SleepInterval[],
): DatedSleepPeriod | null {
  const segments = buildSleepSegments(samples);
  const asleepSegments = segments.filter(({stage}) => stage !== 'awake');
  if (asleepSegments.length === 0) {
    return null;
  }
  const totalsMs = {awake: 0, rem: 0, core: 0, deep: 0, asleep: 0};
  for (const segment of segments) {
    totalsMs[segment.stage] += getDurationMs(segment);
  }
  const stagedMs = totalsMs.rem + totalsMs.core + totalsMs.deep;
  const asleepMs = stagedMs + totalsMs.asleep;
  const startMs = samples[0].startMs;
  const endMs = samples.reduce(
    (latestMs, sample) => Math.max(latestMs, sample.endMs),
    startMs,
  );
  const wakeMs = asleepSegments[asleepSegments.length - 1].endMs;
  const {source, utcOffsetMin} =
    minBy(samples, sample => Math.abs(sample.endMs - wakeMs)) ?? samples[0];
  const toMinutes = (durationMs: number): number =>
    Math.round(durationMs / MINUTE_MS);

  return {
    dayIndex: getSleepDayIndex(wakeMs, utcOffsetMin),
    segments,
    period: {
      source,
      utcOffsetMin,
      startMs,
      endMs,
      onsetMs: asleepSegments[0].startMs,
      wakeMs,
      asleepMin: toMinutes(asleepMs),
      efficiency: asleepMs / (endMs - startMs),
      stageTotalsMin:
        stagedMs === 0
          ? null
          : {
              awake: toMinutes(totalsMs.awake),
              rem: toMinutes(totalsMs.rem),
              core: toMinutes(totalsMs.core),
              deep: toMinutes(totalsMs.deep),
            },
    },
  };
}

/** `sortedSamples` are in order of `startMs`, from any number of sources. */
export function findSleepPeriods(
  sortedSamples: readonly SleepInterval[],
): DatedSleepPeriod[] {
  return Object.values(groupBy(sortedSamples, sample => sample.source))
    .flatMap(splitAtGaps)
    .flatMap(samples => measurePeriod(samples) ?? []);
}
