import {
  queryCategorySamples,
  queryCategorySamplesWithAnchor,
  queryCorrelationSamples,
  queryCorrelationSamplesWithAnchor,
  queryQuantitySamples,
  queryQuantitySamplesWithAnchor,
  queryWorkoutSamples,
  queryWorkoutSamplesWithAnchor,
  type BaseSample,
  type CategorySample,
  type CorrelationSample,
  type DateFilter,
  type DeletedSample,
  type QuantitySample,
  type QuantityTypeIdentifier,
  type UnitForIdentifier,
  type WorkoutProxyTyped,
} from '@kingstinct/react-native-healthkit';

const PAGE_SIZE = 2_000;
/** Each workout brings its route, of thousands of points. */
const WORKOUT_PAGE_SIZE = 10;

interface QueryOptions {
  /** 0 means no limit. */
  limit: number;
  filter?: {date: DateFilter};
}

/** The library's two queries for one sample type, in one shape. */
export interface SampleQueries<Sample extends BaseSample> {
  pageSize: number;
  querySorted(
    options: QueryOptions & {ascending: boolean},
  ): Promise<readonly Sample[]>;
  queryAnchored(options: QueryOptions & {anchor?: string}): Promise<{
    samples: readonly Sample[];
    deletedSamples: readonly DeletedSample[];
    newAnchor: string;
  }>;
}

export function createQuantityQueries<
  Identifier extends QuantityTypeIdentifier,
>(
  identifier: Identifier,
  unit: UnitForIdentifier<Identifier>,
): SampleQueries<QuantitySample> {
  return {
    pageSize: PAGE_SIZE,
    querySorted: options =>
      queryQuantitySamples(identifier, {...options, unit}),
    queryAnchored: options =>
      queryQuantitySamplesWithAnchor(identifier, {...options, unit}),
  };
}

export const sleepQueries: SampleQueries<CategorySample> = {
  pageSize: PAGE_SIZE,
  querySorted: options =>
    queryCategorySamples('HKCategoryTypeIdentifierSleepAnalysis', options),
  queryAnchored: options =>
    queryCategorySamplesWithAnchor(
      'HKCategoryTypeIdentifierSleepAnalysis',
      options,
    ),
};

export const bloodPressureQueries: SampleQueries<CorrelationSample> = {
  pageSize: PAGE_SIZE,
  querySorted: options =>
    queryCorrelationSamples(
      'HKCorrelationTypeIdentifierBloodPressure',
      options,
    ),
  async queryAnchored(options) {
    const {correlations, ...response} = await queryCorrelationSamplesWithAnchor(
      'HKCorrelationTypeIdentifierBloodPressure',
      options,
    );
    return {...response, samples: correlations};
  },
};

export const workoutQueries: SampleQueries<WorkoutProxyTyped> = {
  pageSize: WORKOUT_PAGE_SIZE,
  querySorted: options => queryWorkoutSamples(options),
  async queryAnchored(options) {
    const {workouts, ...response} =
      await queryWorkoutSamplesWithAnchor(options);
    return {...response, samples: workouts};
  },
};
