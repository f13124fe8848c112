import sortedIndex from 'lodash/sortedIndex';
import type {TimeInterval} from '../../models/healthRecords';
import type {HeartRatePoint} from '../../models/workout';
import {getMovingTimesS} from './movingTime';
import {interpolateSeries} from './sortedSeries';

/** Between samples further apart than this, heart rate is unknown. */
const MAX_SAMPLE_GAP_S = 120;

export interface HeartRateSeries {
  movingTimesS: number[];
  valuesBpm: number[];
}

/** Indexes `points` by moving time, and drops those taken during a pause. */
export function buildHeartRateSeries(
  points: readonly HeartRatePoint[],
  startMs: number,
  pauses: readonly TimeInterval[],
): HeartRateSeries {
  const series: HeartRateSeries = {movingTimesS: [], valuesBpm: []};
  const movingTimesS = getMovingTimesS(
    points.map(point => point.timeMs),
    startMs,
    pauses,
  );
  for (let index = 0; index < points.length; index++) {
    if (index === 0 || movingTimesS[index] > movingTimesS[index - 1]) {
      series.movingTimesS.push(movingTimesS[index]);
      series.valuesBpm.push(points[index].bpm);
    }
  }
  return series;
}

/** Mean heart rate from `startS` up to `endS` of moving time; null inside a gap. */
export function getAverageBpm(
  {movingTimesS, valuesBpm}: HeartRateSeries,
  startS: number,
  endS: number,
): number | null {
  const startIndex = sortedIndex(movingTimesS, startS);
  const endIndex = sortedIndex(movingTimesS, endS);
  if (endIndex > startIndex) {
    let sumBpm = 0;
    for (let index = startIndex; index < endIndex; index++) {
      sumBpm += valuesBpm[index];
    }
    return sumBpm / (endIndex - startIndex);
  }
  const isBetweenSamples = startIndex > 0 && startIndex < movingTimesS.length;
  return isBetweenSamples &&
    movingTimesS[startIndex] - movingTimesS[startIndex - 1] <= MAX_SAMPLE_GAP_S
    ? interpolateSeries(movingTimesS, valuesBpm, (startS + endS) / 2)
    : null;
}
