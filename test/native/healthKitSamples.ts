import {
  CategoryValueSleepAnalysis,
  WorkoutActivityType,
  WorkoutEventType,
  type BaseSample,
} from '@kingstinct/react-native-healthkit';
import {
  getRecordEndMs,
  getRecordStartMs,
  type HealthRecord,
} from '../../src/lib/sync/recordTime';
import type {
  HealthRecords,
  TrackPoint,
  WorkoutRecord,
} from '../../src/models/healthRecords';
import {healthKitStore, WORKOUT_IDENTIFIER} from './fakeHealthKit';

const SLEEP_VALUES = {
  inBed: CategoryValueSleepAnalysis.inBed,
  awake: CategoryValueSleepAnalysis.awake,
  asleep: CategoryValueSleepAnalysis.asleepUnspecified,
  core: CategoryValueSleepAnalysis.asleepCore,
  deep: CategoryValueSleepAnalysis.asleepDeep,
  rem: CategoryValueSleepAnalysis.asleepREM,
};
const ACTIVITY_TYPES = {
  run: WorkoutActivityType.running,
  walk: WorkoutActivityType.walking,
  ride: WorkoutActivityType.cycling,
  swim: WorkoutActivityType.swimming,
  other: WorkoutActivityType.yoga,
};

export function createEvent(type: WorkoutEventType, timeMs: number): object {
  return {type, startDate: new Date(timeMs), endDate: new Date(timeMs)};
}

export function createRoute(track: TrackPoint[]): object {
  return {
    locations: track.map(({lat, lon, timeMs, elevationM}) => ({
      latitude: lat,
      longitude: lon,
      date: new Date(timeMs),
      altitude: elevationM ?? 0,
      horizontalAccuracy: 5,
      verticalAccuracy: elevationM === null ? -1 : 3,
    })),
  };
}

export function createPressure(
  name: 'Systolic' | 'Diastolic',
  quantity: number,
  unit: string,
): object {
  return {
    quantityType: `HKQuantityTypeIdentifierBloodPressure${name}`,
    quantity,
    unit,
  };
}

function getWorkoutFields({
  sport,
  distanceM,
  poolLengthM,
  pauses = [],
  lapTimesMs = [],
  track,
}: WorkoutRecord): object {
  return {
    workoutActivityType: ACTIVITY_TYPES[sport],
    totalDistance: distanceM && {unit: 'meters', quantity: distanceM},
    metadata: {HKLapLength: poolLengthM && {unit: 'm', quantity: poolLengthM}},
    events: [
      ...pauses.flatMap(({startMs, endMs}) => [
        createEvent(WorkoutEventType.pause, startMs),
        createEvent(WorkoutEventType.resume, endMs),
      ]),
      ...lapTimesMs.map(timeMs => createEvent(WorkoutEventType.lap, timeMs)),
    ],
    getWorkoutRoutes: async () => (track ? [createRoute(track)] : []),
  };
}

/** Writes `records` to the fake store as HealthKit samples. Offsets must be whole hours east of UTC. `overrides` replaces sample fields. */
export function addHealthKitSamples(
  records: Partial<HealthRecords>,
  overrides: object = {},
): void {
  function addSample(
    identifier: string,
    record: HealthRecord,
    fields: Partial<BaseSample> & object,
  ): void {
    healthKitStore.addSample(identifier, {
      uuid: record.id,
      startDate: new Date(getRecordStartMs(record)),
      endDate: new Date(getRecordEndMs(record)),
      sourceRevision: {
        source: {name: 'Source', bundleIdentifier: record.source},
      },
      ...fields,
      metadata: {
        HKTimeZone: `Etc/GMT-${record.utcOffsetMin / 60}`,
        ...fields.metadata,
      },
      ...overrides,
    } as BaseSample);
  }
  function addQuantity(
    name: string,
    record: HealthRecord,
    quantity: number,
  ): void {
    addSample(`HKQuantityTypeIdentifier${name}`, record, {quantity} as object);
  }

  records.sleepSamples?.forEach(record =>
    addSample('HKCategoryTypeIdentifierSleepAnalysis', record, {
      value: SLEEP_VALUES[record.stage],
    } as object),
  );
  records.hrvSamples?.forEach(record =>
    addQuantity('HeartRateVariabilitySDNN', record, record.valueMs),
  );
  records.heartRateSamples?.forEach(record =>
    addQuantity('HeartRate', record, record.bpm),
  );
  records.restingHeartRateSamples?.forEach(record =>
    addQuantity('RestingHeartRate', record, record.bpm),
  );
  records.stepSamples?.forEach(record =>
    addQuantity('StepCount', record, record.count),
  );
  records.workouts?.forEach(record =>
    addSample(WORKOUT_IDENTIFIER, record, getWorkoutFields(record)),
  );
  records.bloodPressureReadings?.forEach(record =>
    addSample('HKCorrelationTypeIdentifierBloodPressure', record, {
      objects: [
        createPressure('Diastolic', record.diastolic, 'mmHg'),
        createPressure('Systolic', record.systolic, 'mmHg'),
      ],
    } as object),
  );
}
