import {
  CategoryValueSleepAnalysis,
  type CategorySample,
  type CorrelationSample,
  type QuantitySample,
  type QuantityTypeIdentifier,
} from '@kingstinct/react-native-healthkit';
import groupBy from 'lodash/groupBy';
import {readHeartRateSeries} from '../../../../modules/heart-rate-series';
import type {
  BloodPressureRecord,
  HeartRateSample,
  HrvSample,
  SleepSample,
  SleepSampleStage,
  StepSample,
} from '../../../models/healthRecords';
import type {Clock} from '../../../services/system';
import {readMetadata} from './readMetadata';

const MMHG_PER_KPA = 7.50062;

const SLEEP_STAGES_BY_VALUE: Partial<Record<number, SleepSampleStage>> = {
  [CategoryValueSleepAnalysis.inBed]: 'inBed',
  [CategoryValueSleepAnalysis.awake]: 'awake',
  [CategoryValueSleepAnalysis.asleepUnspecified]: 'asleep',
  [CategoryValueSleepAnalysis.asleepCore]: 'core',
  [CategoryValueSleepAnalysis.asleepDeep]: 'deep',
  [CategoryValueSleepAnalysis.asleepREM]: 'rem',
};

export function convertSleepSamples(
  samples: readonly CategorySample[],
  clock: Clock,
): SleepSample[] {
  return samples.flatMap(sample => {
    const stage = SLEEP_STAGES_BY_VALUE[sample.value];
    return stage
      ? {
          ...readMetadata(sample, sample.endDate, clock),
          stage,
          startMs: sample.startDate.getTime(),
          endMs: sample.endDate.getTime(),
        }
      : [];
  });
}

export function convertHrvSamples(
  samples: readonly QuantitySample[],
  clock: Clock,
): HrvSample[] {
  return samples.map(sample => ({
    ...readMetadata(sample, sample.startDate, clock),
    method: 'sdnn',
    timeMs: sample.startDate.getTime(),
    valueMs: sample.quantity,
  }));
}

export function convertHeartRateSamples(
  samples: readonly QuantitySample[],
  clock: Clock,
): HeartRateSample[] {
  return samples.map(sample => ({
    ...readMetadata(sample, sample.startDate, clock),
    timeMs: sample.startDate.getTime(),
    bpm: sample.quantity,
  }));
}

/** Replaces each condensed sample, which has a duration, with the readings that it contains. */
export async function expandHeartRateSamples(
  samples: readonly QuantitySample[],
  clock: Clock,
): Promise<HeartRateSample[]> {
  const seriesIds = samples
    .filter(sample => sample.endDate.getTime() > sample.startDate.getTime())
    .map(sample => sample.uuid);
  const points =
    seriesIds.length > 0 ? await readHeartRateSeries(seriesIds) : [];
  const pointsBySampleId = groupBy(points, point => point.sampleId);
  return convertHeartRateSamples(samples, clock).flatMap(
    record =>
      pointsBySampleId[record.id]?.map(({timeMs, bpm}) => ({
        ...record,
        timeMs,
        bpm,
      })) ?? record,
  );
}

export function convertStepSamples(
  samples: readonly QuantitySample[],
  clock: Clock,
): StepSample[] {
  return samples.map(sample => ({
    ...readMetadata(sample, sample.endDate, clock),
    startMs: sample.startDate.getTime(),
    endMs: sample.endDate.getTime(),
    count: sample.quantity,
  }));
}

/** A correlation's values arrive in the unit that the user prefers in the Health app. */
function findPressureMmHg(
  correlation: CorrelationSample,
  quantityType: QuantityTypeIdentifier,
): number | null {
  const sample = correlation.objects.find(
    (object): object is QuantitySample =>
      'quantityType' in object && object.quantityType === quantityType,
  );
  if (!sample) {
    return null;
  }
  return Math.round(
    sample.quantity * (sample.unit === 'kPa' ? MMHG_PER_KPA : 1),
  );
}

export function convertBloodPressureSamples(
  correlations: readonly CorrelationSample[],
  clock: Clock,
): BloodPressureRecord[] {
  return correlations.flatMap(correlation => {
    const systolic = findPressureMmHg(
      correlation,
      'HKQuantityTypeIdentifierBloodPressureSystolic',
    );
    const diastolic = findPressureMmHg(
      correlation,
      'HKQuantityTypeIdentifierBloodPressureDiastolic',
    );
    if (systolic === null || diastolic === null) {
      return [];
    }
    return {
      ...readMetadata(correlation, correlation.startDate, clock),
      timeMs: correlation.startDate.getTime(),
      systolic,
      diastolic,
    };
  });
}
