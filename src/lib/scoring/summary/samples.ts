import sortedIndexBy from 'lodash/sortedIndexBy';
import type {Sample} from '../../../models/daySummary';
import type {TimeInterval} from '../../../models/healthRecords';
import {DAY_MS, MINUTE_MS} from '../../time/durations';
import {getLocalDayIndex} from '../../time/localDate';

export const MAX_UTC_OFFSET_MIN = 14 * 60;

/** The samples that start in `interval`, both ends included. */
export function sliceSamples(
  sortedSamples: readonly Sample[],
  {startMs, endMs}: TimeInterval,
): Sample[] {
  const findIndex = (timeMs: number): number =>
    sortedIndexBy<{startMs: number}>(
      sortedSamples,
      {startMs: timeMs},
      sample => sample.startMs,
    );
  return sortedSamples.slice(findIndex(startMs), findIndex(endMs + 1));
}

/** The samples whose own offset puts their start on the local day. */
export function filterSamplesByDay(
  sortedSamples: readonly Sample[],
  dayIndex: number,
): Sample[] {
  const marginMs = MAX_UTC_OFFSET_MIN * MINUTE_MS;
  return sliceSamples(sortedSamples, {
    startMs: dayIndex * DAY_MS - marginMs,
    endMs: (dayIndex + 1) * DAY_MS + marginMs,
  }).filter(
    sample =>
      getLocalDayIndex(sample.startMs, sample.utcOffsetMin) === dayIndex,
  );
}

/** One list for each source, in order of source name. */
export function splitBySource(samples: readonly Sample[]): Sample[][] {
  const samplesBySource = new Map<string, Sample[]>();
  let sourceSamples: Sample[] = [];
  let source: string | null = null;
  for (let index = 0; index < samples.length; index++) {
    if (samples[index].source !== source) {
      source = samples[index].source;
      sourceSamples = samplesBySource.get(source) ?? [];
      samplesBySource.set(source, sourceSamples);
    }
    sourceSamples.push(samples[index]);
  }
  return [...samplesBySource.values()].sort((first, second) =>
    first[0].source < second[0].source ? -1 : 1,
  );
}
