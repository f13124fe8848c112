import maxBy from 'lodash/maxBy';
import {z} from 'zod';
import {getRecordEndMs, type HealthRecord} from '../../src/lib/sync/recordTime';
import {
  HEALTH_RECORD_TYPES,
  HRV_METHODS,
  SLEEP_SAMPLE_STAGES,
  SPORTS,
  type HealthRecords,
  type TimeInterval,
} from '../../src/models/healthRecords';

const TIME_FORMAT_ERROR = 'expected an ISO 8601 time with a UTC offset';
const UTC_OFFSET_PATTERN = /([+-])(\d\d):(\d\d)$/;

function parseUtcOffsetMin(text: string): number {
  const [, sign, hours, minutes] = UTC_OFFSET_PATTERN.exec(text) ?? [
    '',
    '+',
    '0',
    '0',
  ];
  return Number(sign + (Number(hours) * 60 + Number(minutes))) || 0;
}

const timeSchema = z.iso
  .datetime({offset: true, error: TIME_FORMAT_ERROR})
  .transform(text => ({
    timeMs: Date.parse(text),
    utcOffsetMin: parseUtcOffsetMin(text),
  }));
const metadataShape = {id: z.string(), source: z.string()};
const instantShape = {...metadataShape, time: timeSchema};
const intervalShape = {start: timeSchema, end: timeSchema};

type ParsedTime = z.infer<typeof timeSchema>;

function flattenInstant<Fields extends {time: ParsedTime}>({
  time,
  ...fields
}: Fields): Omit<Fields, 'time'> & ParsedTime {
  return {...fields, ...time};
}

function flattenInterval<Fields extends {start: ParsedTime; end: ParsedTime}>({
  start,
  end,
  ...fields
}: Fields): Omit<Fields, 'start' | 'end'> &
  TimeInterval & {utcOffsetMin: number} {
  return {
    ...fields,
    startMs: start.timeMs,
    endMs: end.timeMs,
    utcOffsetMin: end.utcOffsetMin,
  };
}

const trackPointSchema = z
  .object({
    lat: z.number(),
    lon: z.number(),
    elevationM: z.number().nullish(),
    time: timeSchema.optional(),
    timestamp: timeSchema.optional(),
  })
  .transform(({lat, lon, elevationM, time, timestamp}) => ({
    lat,
    lon,
    elevationM: elevationM ?? null,
    timeMs: (time ?? timestamp)?.timeMs ?? NaN,
  }))
  .refine(
    point => !Number.isNaN(point.timeMs),
    'expected a `time` or `timestamp`',
  );

const workoutSchema = z
  .object({
    ...metadataShape,
    ...intervalShape,
    sport: z.enum(SPORTS),
    distanceM: z.number().optional(),
    poolLengthM: z.number().optional(),
    pauses: z
      .array(
        z.object(intervalShape).transform(({start, end}) => ({
          startMs: start.timeMs,
          endMs: end.timeMs,
        })),
      )
      .optional(),
    laps: z.array(timeSchema).optional(),
    track: z.array(trackPointSchema).optional(),
  })
  .transform(({laps, ...workout}) => ({
    ...flattenInterval(workout),
    utcOffsetMin: workout.start.utcOffsetMin,
    lapTimesMs: laps?.map(lap => lap.timeMs),
  }));

const heartRatesSchema = z
  .array(z.object({...instantShape, bpm: z.number()}).transform(flattenInstant))
  .default([]);

// Only the shape is checked here. Sync skips and counts impossible values, as it does on a phone.
const fileSchema = z.strictObject({
  sleepSamples: z
    .array(
      z
        .object({
          ...metadataShape,
          ...intervalShape,
          stage: z.enum(SLEEP_SAMPLE_STAGES),
        })
        .transform(flattenInterval),
    )
    .default([]),
  hrvSamples: z
    .array(
      z
        .object({
          ...instantShape,
          method: z.enum(HRV_METHODS),
          valueMs: z.number(),
        })
        .transform(flattenInstant),
    )
    .default([]),
  heartRateSamples: heartRatesSchema,
  restingHeartRateSamples: heartRatesSchema,
  stepSamples: z
    .array(
      z
        .object({...metadataShape, ...intervalShape, count: z.number()})
        .transform(flattenInterval),
    )
    .default([]),
  workouts: z.array(workoutSchema).default([]),
  bloodPressureReadings: z
    .array(
      z
        .object({...instantShape, systolic: z.number(), diastolic: z.number()})
        .transform(flattenInstant),
    )
    .default([]),
});

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Error(
      `Invalid HealthRecords file: not JSON (${(error as Error).message})`,
    );
  }
}

/** Throws an error that names the first invalid field. A missing array counts as empty. */
export function parseHealthRecordsFile(text: string): HealthRecords {
  const result = fileSchema.safeParse(parseJson(text));
  if (!result.success) {
    const [{path, message}] = result.error.issues;
    throw new Error(
      `Invalid HealthRecords file: ${z.core.toDotPath(path) || 'root'}: ${message}`,
    );
  }
  return result.data;
}

/** A clock that makes the file's last day today; null for a file without records. */
export function findLastRecordTime(
  records: HealthRecords,
): {nowMs: number; utcOffsetMin: number} | null {
  const lastRecord = maxBy(
    HEALTH_RECORD_TYPES.flatMap<HealthRecord>(type => records[type]),
    getRecordEndMs,
  );
  return lastRecord
    ? {nowMs: getRecordEndMs(lastRecord), utcOffsetMin: lastRecord.utcOffsetMin}
    : null;
}
