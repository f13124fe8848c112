import type {BaseSample, DateFilter} from '@kingstinct/react-native-healthkit';
import {DAY_MS} from '../../../lib/time/durations';
import type {
  HealthRecords,
  HealthRecordType,
} from '../../../models/healthRecords';
import type {Clock} from '../../../services/system';
import type {RecordReader} from '../recordReader';
import type {SampleQueries} from './sampleQueries';
import {withLockDetection} from './withLockDetection';

function createStartFilter(
  startMs: number,
  endMs?: number,
): {date: DateFilter} {
  return {
    date: {
      startDate: new Date(startMs),
      endDate: endMs === undefined ? undefined : new Date(endMs),
      strictStartDate: true,
    },
  };
}

export function createSampleReader<
  Type extends HealthRecordType,
  Sample extends BaseSample,
>(
  {pageSize, querySorted, queryAnchored}: SampleQueries<Sample>,
  convertSamples: (
    samples: readonly Sample[],
    clock: Clock,
  ) => HealthRecords[Type] | Promise<HealthRecords[Type]>,
  clock: Clock,
): RecordReader<Type> {
  /** HealthKit has no page tokens, so a page ends between two start times and the next begins at the later one. */
  async function queryPage(
    startMs: number,
    endMs: number,
  ): Promise<{samples: readonly Sample[]; nextStartMs: number}> {
    const samples = await querySorted({
      limit: pageSize,
      ascending: true,
      filter: createStartFilter(startMs, endMs),
    });
    if (samples.length < pageSize) {
      return {samples, nextStartMs: endMs};
    }
    const lastStartMs = samples[pageSize - 1].startDate.getTime();
    if (lastStartMs > startMs) {
      return {
        samples: samples.filter(
          sample => sample.startDate.getTime() < lastStartMs,
        ),
        nextStartMs: lastStartMs,
      };
    }
    // More than `pageSize` samples may start at `startMs`.
    const nextStartMs = startMs + 1;
    return {
      samples: await querySorted({
        limit: 0,
        ascending: true,
        filter: createStartFilter(startMs, nextStartMs),
      }),
      nextStartMs,
    };
  }

  return withLockDetection<Type>({
    async getOldestRecordTimeMs() {
      const samples = await querySorted({limit: 1, ascending: true});
      return samples.at(0)?.startDate.getTime() ?? null;
    },

    async readRecords({startMs, endMs}, pageToken) {
      const {samples, nextStartMs} = await queryPage(
        pageToken === null ? startMs : Number(pageToken),
        endMs,
      );
      return {
        records: await convertSamples(samples, clock),
        nextPageToken: nextStartMs < endMs ? String(nextStartMs) : null,
      };
    },

    async createCursor() {
      const newestSample = (await querySorted({limit: 1, ascending: false})).at(
        0,
      );
      // A denied type looks empty. An anchor taken now would skip the history that a later grant reveals.
      if (!newestSample) {
        return null;
      }
      // HealthKit offers no current anchor. Querying the newest samples yields one without reading the history.
      const {newAnchor} = await queryAnchored({
        limit: 0,
        filter: createStartFilter(newestSample.startDate.getTime() - DAY_MS),
      });
      return newAnchor;
    },

    async readChanges(anchor) {
      const {samples, deletedSamples, newAnchor} = await queryAnchored({
        limit: pageSize,
        anchor,
      });
      const changeCount = samples.length + deletedSamples.length;
      return {
        isCursorExpired: false,
        records: await convertSamples(samples, clock),
        deletedIds: deletedSamples.map(sample => sample.uuid),
        // While access is withdrawn, `newAnchor` would pass samples that the app could not see.
        cursor: changeCount > 0 ? newAnchor : anchor,
        hasMore: changeCount >= pageSize,
      };
    },
  });
}
