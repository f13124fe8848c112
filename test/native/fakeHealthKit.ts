import type * as HealthKit from '@kingstinct/react-native-healthkit';
import type {HeartRateSeriesPoint} from '../../modules/heart-rate-series';

type StoredSample = HealthKit.BaseSample & {quantity?: number};
interface QueryOptions {
  limit: number;
  ascending?: boolean;
  anchor?: string;
  unit?: string;
  filter?: {date?: HealthKit.DateFilter; uuids?: string[]};
}
type Change = {identifier: string} & (
  {sample: StoredSample} | {deletedUuid: string}
);

const BLOOD_PRESSURE = 'HKCorrelationTypeIdentifierBloodPressure';
export const WORKOUT_IDENTIFIER = 'HKWorkoutTypeIdentifier';

/** The state behind `createHealthKitModule`. */
export class FakeHealthKitStore {
  isAvailable = true;
  isLocked = false;
  answer: 'granted' | 'denied' = 'granted';
  answers = new Map<string, 'granted' | 'denied'>();
  seriesPoints: HeartRateSeriesPoint[] = [];
  /** An anchor is an index into this log. A deleted sample leaves a null. */
  private changes: (Change | null)[] = [];

  reset(): void {
    Object.assign(this, new FakeHealthKitStore());
  }

  addSample(identifier: string, sample: StoredSample): void {
    this.changes.push({identifier, sample});
  }

  deleteSample(uuid: string): void {
    const index = this.changes.findIndex(
      change => change && 'sample' in change && change.sample.uuid === uuid,
    );
    this.changes.push({
      identifier: this.changes[index]!.identifier,
      deletedUuid: uuid,
    });
    this.changes[index] = null;
  }

  querySorted<Sample>(identifier: string, options: QueryOptions): Sample[] {
    const samples = this.queryAnchored<StoredSample>(identifier, {
      ...options,
      limit: 0,
    }).samples.sort(
      (first, second) => first.startDate.getTime() - second.startDate.getTime(),
    );
    return (options.ascending ? samples : samples.reverse()).slice(
      0,
      options.limit || undefined,
    ) as Sample[];
  }

  queryAnchored<Sample>(
    identifier: string,
    {anchor, limit, filter}: QueryOptions,
  ): {
    samples: Sample[];
    deletedSamples: HealthKit.DeletedSample[];
    newAnchor: string;
  } {
    const isReadable = this.checkReadAccess(identifier);
    const samples: StoredSample[] = [];
    const deletedSamples: HealthKit.DeletedSample[] = [];
    let index = Number(anchor ?? 0);
    while (
      index < this.changes.length &&
      samples.length + deletedSamples.length < (limit || Infinity)
    ) {
      const change = this.changes[index++];
      if (!isReadable || change?.identifier !== identifier) {
        continue;
      }
      if ('deletedUuid' in change) {
        deletedSamples.push({uuid: change.deletedUuid});
      } else if (matchesFilter(change.sample, filter)) {
        samples.push(change.sample);
      }
    }
    return {
      samples: samples as Sample[],
      deletedSamples,
      newAnchor: String(index),
    };
  }

  private checkReadAccess(identifier: string): boolean {
    const answer = this.answers.get(
      identifier === BLOOD_PRESSURE
        ? 'HKQuantityTypeIdentifierBloodPressureSystolic'
        : identifier,
    );
    if (this.isLocked || !answer) {
      throw new Error(
        this.isLocked
          ? 'Error Domain=com.apple.healthkit Code=6 "Protected health data is inaccessible"'
          : 'Authorization not determined',
      );
    }
    return answer === 'granted';
  }
}

function matchesFilter(
  {uuid, startDate, endDate}: StoredSample,
  {date = {}, uuids}: QueryOptions['filter'] = {},
): boolean {
  const isAfterStart =
    !date.startDate ||
    (date.strictStartDate ? startDate : endDate) >= date.startDate;
  return (
    isAfterStart &&
    (!date.endDate || startDate < date.endDate) &&
    (!uuids || uuids.includes(uuid))
  );
}

export const healthKitStore = new FakeHealthKitStore();

/** For `jest.mock`: the library's own enums, and its functions answered from `healthKitStore`. */
export function createHealthKitModule(): Partial<typeof HealthKit> {
  const types = jest.requireActual<typeof HealthKit>(
    '@kingstinct/react-native-healthkit/types',
  );
  const store = healthKitStore;
  const functions: Partial<typeof HealthKit> = {
    isHealthDataAvailable: () => store.isAvailable,
    async requestAuthorization({toRead = []}) {
      if (toRead.includes(BLOOD_PRESSURE)) {
        throw new Error(
          `Authorization to read ${BLOOD_PRESSURE} is disallowed`,
        );
      }
      toRead.forEach(identifier =>
        store.answers.set(
          identifier,
          store.answers.get(identifier) ?? store.answer,
        ),
      );
      return true;
    },
    getRequestStatusForAuthorization: async ({toRead = []}) =>
      toRead.every(identifier => store.answers.has(identifier))
        ? types.AuthorizationRequestStatus.unnecessary
        : types.AuthorizationRequestStatus.shouldRequest,
    queryCategorySamples: async (identifier, options) =>
      store.querySorted(identifier, options),
    queryCategorySamplesWithAnchor: async (identifier, options) =>
      store.queryAnchored(identifier, options),
    queryQuantitySamples: jest.fn(async (identifier, options) =>
      store.querySorted<never>(identifier, options),
    ),
    queryQuantitySamplesWithAnchor: async (identifier, options) =>
      store.queryAnchored(identifier, options),
    queryCorrelationSamples: async (identifier, options) =>
      store.querySorted(identifier, options),
    async queryCorrelationSamplesWithAnchor(identifier, options) {
      const {samples, ...response} =
        store.queryAnchored<HealthKit.CorrelationSampleTyped>(
          identifier,
          options,
        );
      return {...response, correlations: samples};
    },
    queryWorkoutSamples: async options =>
      store.querySorted(WORKOUT_IDENTIFIER, options),
    async queryWorkoutSamplesWithAnchor(options) {
      const {samples, ...response} =
        store.queryAnchored<HealthKit.WorkoutProxyTyped>(
          WORKOUT_IDENTIFIER,
          options,
        );
      return {...response, workouts: samples};
    },
    configureBackgroundTypes: jest.fn(async () => true),
    subscribeToChanges: jest.fn(() => ({remove: () => true})),
  };
  return {...types, ...functions};
}

/** For `jest.mock` of modules/heart-rate-series. */
export function createHeartRateSeriesModule(): typeof import('../../modules/heart-rate-series') {
  return {
    readHeartRateSeries: async sampleIds =>
      healthKitStore.seriesPoints.filter(point =>
        sampleIds.includes(point.sampleId),
      ),
  };
}
