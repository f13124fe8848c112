import {
  ExerciseSegmentType,
  ExerciseType,
  SleepStageType,
} from 'react-native-health-connect';
import {
  getRecordEndMs,
  getRecordStartMs,
  type HealthRecord,
} from '../../src/lib/sync/recordTime';
import type {
  HealthRecords,
  TimeInterval,
  TrackPoint,
  WorkoutRecord,
} from '../../src/models/healthRecords';
import {healthConnectStore} from './fakeHealthConnect';

const SLEEP_STAGES = {
  inBed: SleepStageType.UNKNOWN,
  awake: SleepStageType.AWAKE,
  asleep: SleepStageType.SLEEPING,
  core: SleepStageType.LIGHT,
  deep: SleepStageType.DEEP,
  rem: SleepStageType.REM,
};
const EXERCISE_TYPES = {
  run: ExerciseType.RUNNING,
  walk: ExerciseType.WALKING,
  ride: ExerciseType.BIKING,
  swim: ExerciseType.SWIMMING_POOL,
  other: ExerciseType.YOGA,
};

export function formatTime(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

export function formatInterval({startMs, endMs}: TimeInterval): {
  startTime: string;
  endTime: string;
} {
  return {startTime: formatTime(startMs), endTime: formatTime(endMs)};
}

export function createLocations(track: TrackPoint[]): object[] {
  return track.map(({lat, lon, timeMs, elevationM}) => ({
    latitude: lat,
    longitude: lon,
    time: formatTime(timeMs),
    altitude: {inMeters: elevationM ?? 0},
  }));
}

export function addDistanceRecord(
  source: string,
  interval: TimeInterval,
  distanceM: number,
): void {
  healthConnectStore.addRecord({
    recordType: 'Distance',
    metadata: {
      id: `distance-${healthConnectStore.changes.length}`,
      dataOrigin: source,
    },
    ...formatInterval(interval),
    distance: {inMeters: distanceM},
  });
}

function getSessionFields({
  sport,
  poolLengthM = 0,
  pauses = [],
  lapTimesMs = [],
  track,
}: WorkoutRecord): object {
  return {
    exerciseType: EXERCISE_TYPES[sport],
    segments: pauses.map(pause => ({
      ...formatInterval(pause),
      segmentType: ExerciseSegmentType.PAUSE,
    })),
    laps: lapTimesMs.map(timeMs => ({
      endTime: formatTime(timeMs),
      length: {inMeters: poolLengthM},
    })),
    exerciseRoute: {
      type: track ? 'DATA' : 'NO_DATA',
      route: createLocations(track ?? []),
    },
  };
}

/** Writes `records` to the fake store as Health Connect records. `overrides` replaces record fields. */
export function addHealthConnectRecords(
  records: Partial<HealthRecords>,
  overrides: object = {},
): void {
  function addRecord(
    recordType: string,
    record: HealthRecord,
    fields: object,
  ): void {
    const zoneOffset = {totalSeconds: record.utcOffsetMin * 60};
    const interval = formatInterval({
      startMs: getRecordStartMs(record),
      endMs: getRecordEndMs(record),
    });
    const isInstant = 'timeMs' in record && recordType !== 'HeartRate';
    const times = isInstant
      ? {time: interval.startTime, zoneOffset}
      : {...interval, startZoneOffset: zoneOffset, endZoneOffset: zoneOffset};
    healthConnectStore.addRecord({
      recordType,
      metadata: {id: record.id, dataOrigin: record.source},
      ...times,
      ...fields,
      ...overrides,
    });
  }

  records.sleepSamples?.forEach(record =>
    addRecord('SleepSession', record, {
      stages: [{...formatInterval(record), stage: SLEEP_STAGES[record.stage]}],
    }),
  );
  records.hrvSamples?.forEach(record =>
    addRecord('HeartRateVariabilityRmssd', record, {
      heartRateVariabilityMillis: record.valueMs,
    }),
  );
  records.heartRateSamples?.forEach(record =>
    addRecord('HeartRate', record, {
      samples: [{time: formatTime(record.timeMs), beatsPerMinute: record.bpm}],
    }),
  );
  records.restingHeartRateSamples?.forEach(record =>
    addRecord('RestingHeartRate', record, {beatsPerMinute: record.bpm}),
  );
  records.stepSamples?.forEach(record =>
    addRecord('Steps', record, {count: record.count}),
  );
  records.bloodPressureReadings?.forEach(record =>
    addRecord('BloodPressure', record, {
      systolic: {inMillimetersOfMercury: record.systolic},
      diastolic: {inMillimetersOfMercury: record.diastolic},
    }),
  );
  records.workouts?.forEach(record => {
    addRecord('ExerciseSession', record, getSessionFields(record));
    if (record.distanceM) {
      addDistanceRecord(record.source, record, record.distanceM);
    }
  });
}
