import chunk from 'lodash/chunk';
import range from 'lodash/range';
import {MAX_STEP_SAMPLE_DURATION_MS} from '../../lib/scoring/constants';
import {hashId} from '../../lib/sync/hashId';
import {convertToSample} from '../../lib/sync/sampleBlock';
import type {SampleRecord} from '../../lib/sync/validateRecords';
import {DAY_MS} from '../../lib/time/durations';
import {getDurationMs} from '../../lib/time/intervals';
import type {Sample, SampleType} from '../../models/daySummary';
import type {TimeInterval} from '../../models/healthRecords';
import {getUtcDayIndex, markDaysDirty} from './dirtyDays';
import {
  RECORDS_PER_SLICE,
  type PreparedWrite,
  type RecordBatch,
  type SqlReader,
  type YieldToUi,
} from './recordBatch';
import {
  findDaysWithIds,
  readBlocks,
  writeBlock,
  type SampleBlock,
} from './sampleBlocks';

/** A longer series is split into blocks of its own, so that a block never reaches far past its day. */
const MAX_SERIES_SPAN_MS = DAY_MS;
/** The stored copy of an updated heart-rate or step record is sought from this long before its new time. */
const DENSE_UPDATE_SEARCH_DAY_COUNT = 2;
const DENSE_TYPES: readonly SampleType[] = ['heartRateSamples', 'stepSamples'];

interface Series {
  idHash: number;
  startMs: number;
  samples: Sample[];
}

async function groupIntoSeries(
  type: SampleType,
  records: readonly SampleRecord[],
  yieldToUi: YieldToUi,
): Promise<Series[]> {
  const seriesById = new Map<string, Series>();
  const addRecord = (record: SampleRecord): void => {
    let series = seriesById.get(record.id);
    if (!series) {
      series = {idHash: hashId(record.id), startMs: Infinity, samples: []};
      seriesById.set(record.id, series);
    }
    const sample = convertToSample(record, series.idHash);
    if (sample.startMs < series.startMs) {
      series.startMs = sample.startMs;
    }
    if (
      type !== 'stepSamples' ||
      getDurationMs(sample) <= MAX_STEP_SAMPLE_DURATION_MS
    ) {
      series.samples.push(sample);
    }
  };
  for (const slice of chunk(records, RECORDS_PER_SLICE)) {
    slice.forEach(addRecord);
    await yieldToUi();
  }
  return Array.from(seriesById.values());
}

/** The days of the stored copies that a page of changes replaces or deletes. */
async function findChangedDays(
  reader: SqlReader,
  type: SampleType,
  batch: RecordBatch<SampleRecord>,
  seriesList: readonly Series[],
  yieldToUi: YieldToUi,
): Promise<number[]> {
  const earliestMs = seriesList.reduce(
    (minMs, {startMs}) => Math.min(minMs, startMs),
    Infinity,
  );
  const isBounded = DENSE_TYPES.includes(type) && seriesList.length > 0;
  const minDayIndex = isBounded
    ? getUtcDayIndex(earliestMs) - DENSE_UPDATE_SEARCH_DAY_COUNT
    : 0;
  const updatedHashes = [
    ...seriesList.map(series => series.idHash),
    ...batch.skippedIds.map(hashId),
  ];
  return [
    ...(await findDaysWithIds(
      reader,
      type,
      updatedHashes,
      minDayIndex,
      yieldToUi,
    )),
    ...(await findDaysWithIds(
      reader,
      type,
      batch.deletedIds.map(hashId),
      0,
      yieldToUi,
    )),
  ];
}

function listIdsStartingIn(
  {samples}: SampleBlock,
  {startMs, endMs}: TimeInterval,
): number[] {
  const earlierHashes = new Set(
    samples
      .filter(sample => sample.startMs < startMs)
      .map(sample => sample.idHash),
  );
  return samples
    .filter(
      sample => sample.startMs < endMs && !earlierHashes.has(sample.idHash),
    )
    .map(sample => sample.idHash);
}

/** Both terms are integers below 2^52, so the sum is exact. */
function getSampleKey({idHash, startMs}: Sample): number {
  return idHash + startMs;
}

/** Stored blocks, with removals and additions applied in memory. */
class BlockChanges {
  readonly changedBlocks = new Set<SampleBlock>();
  private readonly blocksByKey = new Map<string, SampleBlock>();
  private readonly removedOffsetsMin = new Map<number, number>();

  loadBlock(block: SampleBlock, removedHashes: ReadonlySet<number>): void {
    const storedCount = block.samples.length;
    block.samples = block.samples.filter(sample => {
      const isRemoved = removedHashes.has(sample.idHash);
      if (isRemoved) {
        this.removedOffsetsMin.set(getSampleKey(sample), sample.utcOffsetMin);
      }
      return !isRemoved;
    });
    this.blocksByKey.set(`${block.utcDayIndex}:${block.source}`, block);
    if (block.samples.length < storedCount) {
      this.changedBlocks.add(block);
    }
  }

  addSeries(series: Series): void {
    const hasRemovals = this.removedOffsetsMin.size > 0;
    let block: SampleBlock | undefined;
    series.samples.forEach(sample => {
      const utcDayIndex = getBlockDayIndex(series, sample);
      if (
        block?.utcDayIndex !== utcDayIndex ||
        block.source !== sample.source
      ) {
        block = this.openBlock(utcDayIndex, sample.source);
      }
      // An offset that came from the phone's zone would differ after travel, so the first one stays.
      if (hasRemovals) {
        sample.utcOffsetMin =
          this.removedOffsetsMin.get(getSampleKey(sample)) ??
          sample.utcOffsetMin;
      }
      block.samples.push(sample);
    });
  }

  private openBlock(utcDayIndex: number, source: string): SampleBlock {
    const key = `${utcDayIndex}:${source}`;
    const block = this.blocksByKey.get(key) ?? {
      utcDayIndex,
      source,
      samples: [],
    };
    this.blocksByKey.set(key, block);
    this.changedBlocks.add(block);
    return block;
  }
}

function getBlockDayIndex(series: Series, sample: Sample): number {
  return getUtcDayIndex(
    sample.startMs - series.startMs <= MAX_SERIES_SPAN_MS
      ? series.startMs
      : sample.startMs,
  );
}

export async function prepareSampleWrite(
  reader: SqlReader,
  type: SampleType,
  batch: RecordBatch<SampleRecord>,
  yieldToUi: YieldToUi,
): Promise<PreparedWrite> {
  const {replacedInterval} = batch;
  const seriesList = await groupIntoSeries(type, batch.records, yieldToUi);
  const dayIndexes = new Set(
    replacedInterval
      ? range(
          getUtcDayIndex(replacedInterval.startMs),
          getUtcDayIndex(replacedInterval.endMs - 1) + 1,
        )
      : await findChangedDays(reader, type, batch, seriesList, yieldToUi),
  );
  const removedHashes = new Set(
    [...batch.deletedIds, ...batch.skippedIds].map(hashId),
  );
  const slices = chunk(seriesList, RECORDS_PER_SLICE);
  for (const slice of slices) {
    slice.forEach(series => {
      removedHashes.add(series.idHash);
      series.samples.forEach(sample =>
        dayIndexes.add(getBlockDayIndex(series, sample)),
      );
    });
    await yieldToUi();
  }

  const changes = new BlockChanges();
  for (const dayIndex of dayIndexes) {
    for (const block of await readBlocks(
      reader,
      type,
      dayIndex,
      dayIndex,
      yieldToUi,
    )) {
      if (replacedInterval) {
        listIdsStartingIn(block, replacedInterval).forEach(idHash =>
          removedHashes.add(idHash),
        );
      }
      changes.loadBlock(block, removedHashes);
    }
  }
  for (const slice of slices) {
    slice.forEach(series => changes.addSeries(series));
    await yieldToUi();
  }

  return async connection => {
    const blocks = [...changes.changedBlocks];
    for (const block of blocks) {
      await writeBlock(connection, type, block);
      await yieldToUi();
    }
    await markDaysDirty(
      connection,
      blocks.map(block => block.utcDayIndex),
    );
  };
}
