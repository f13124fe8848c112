import max from 'lodash/max';
import type {WorkoutDetail} from '../../models/workout';
import {buildHeartRateSeries} from './heartRateSeries';
import {getLaps, getSplits, type Segment} from './segments';
import {buildWorkoutProfile, type WorkoutProfile} from './workoutProfile';
import {buildWorkoutTimeline, type TrackSeries} from './workoutTimeline';

/** A ride of more than `LONG_RIDE_UNIT_COUNT` kilometres or miles is split every `LONG_RIDE_SPLIT_UNIT_COUNT`. */
export const LONG_RIDE_UNIT_COUNT = 15;
export const LONG_RIDE_SPLIT_UNIT_COUNT = 5;

export interface WorkoutAnalysis {
  track: TrackSeries | null;
  splitM: number;
  splits: Segment[];
  laps: Segment[];
  profile: WorkoutProfile;
  maximumBpm: number | null;
}

/** `distanceUnitM` is the length of the user's distance unit: a kilometre or a mile. */
export function analyzeWorkout(
  {record, heartRatePoints}: Pick<WorkoutDetail, 'record' | 'heartRatePoints'>,
  distanceUnitM: number,
): WorkoutAnalysis {
  const timeline = buildWorkoutTimeline(record);
  const heartRate = buildHeartRateSeries(
    heartRatePoints,
    record.startMs,
    timeline.pauses,
  );
  const isLongRide =
    record.sport === 'ride' &&
    (timeline.distanceM ?? 0) > LONG_RIDE_UNIT_COUNT * distanceUnitM;
  const splitM = distanceUnitM * (isLongRide ? LONG_RIDE_SPLIT_UNIT_COUNT : 1);
  return {
    track: timeline.track,
    splitM,
    splits: timeline.track ? getSplits(timeline.track, heartRate, splitM) : [],
    laps: getLaps(record, timeline, heartRate),
    profile: buildWorkoutProfile(timeline, heartRate),
    maximumBpm: max(heartRate.valuesBpm) ?? null,
  };
}
