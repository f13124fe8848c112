import chunk from 'lodash/chunk';
import partition from 'lodash/partition';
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

/** A longer series continues in later blocks, so that a block never reaches far past its day. */
const MAX_SERIES_SPAN_MS = DAY_MS;
/** The stored copy of an updated heart-rate or step record is sought from this long before its new time. */
const DENSE_UPDATE_SEARCH_DAY_COUNT = 2;
const DENSE_TYPES: readonly SampleType[] = ['heartRateSamples', 'stepSamples'];

type BlocksByKey = Map<string, SampleBlock>;

interface Additions {
  blocksByKey: BlocksByKey;
  idHashes: number[];
  earliestMs: number;
}

function getBlockKey(utcDayIndex: number, source: string): string {
  return `${utcDayIndex}:${source}`;
}

function openBlock(
  blocksByKey: BlocksByKey,
  utcDayIndex: number,
  source: string,
): SampleBlock {
  const key = getBlockKey(utcDayIndex, source);
  const block = blocksByKey.get(key) ?? {utcDayIndex, source, samples: []};
  blocksByKey.set(key, block);
  return block;
}

/** Consecutive records with one id are a series, which stays in the block of its first sample. */
async function groupIntoBlocks(
  type: SampleType,
  records: readonly SampleRecord[],
  yieldToUi: YieldToUi,
): Promise<Additions> {
  const blocksByKey: BlocksByKey = new Map();
  const idHashes: number[] = [];
  let earliestMs = Infinity;
  let seriesId: string | undefined;
  let idHash = 0;
  let seriesStartMs = 0;
  let block: SampleBlock | undefined;

  const addRecord = (record: SampleRecord): void => {
    const isNewSeries = record.id !== seriesId;
    if (isNewSeries) {
      seriesId = record.id;
      idHash = hashId(seriesId);
      idHashes.push(idHash);
    }
    const sample = convertToSample(record, idHash);
    const {startMs, source} = sample;
    if (
      isNewSeries ||
      startMs < seriesStartMs ||
      startMs > seriesStartMs + MAX_SERIES_SPAN_MS
    ) {
      seriesStartMs = startMs;
      earliestMs = startMs < earliestMs ? startMs : earliestMs;
    }
    if (
      type === 'stepSamples' &&
      getDurationMs(sample) > MAX_STEP_SAMPLE_DURATION_MS
    ) {
      return;
    }
    const utcDayIndex = getUtcDayIndex(seriesStartMs);
    if (block?.utcDayIndex !== utcDayIndex || block.source !== source) {
      block = openBlock(blocksByKey, utcDayIndex, source);
    }
    block.samples.push(sample);
  };
  for (const slice of chunk(records, RECORDS_PER_SLICE)) {
    slice.forEach(addRecord);
    await yieldToUi();
  }
  return {blocksByKey, idHashes, earliestMs};
}

/** The days of the stored copies that a page of changes replaces or deletes. */
async function findChangedDays(
  reader: SqlReader,
  type: SampleType,
  batch: RecordBatch<SampleRecord>,
  {idHashes, earliestMs}: Additions,
  yieldToUi: YieldToUi,
): Promise<number[]> {
  const isBounded = DENSE_TYPES.includes(type) && idHashes.length > 0;
  const minDayIndex = isBounded
    ? getUtcDayIndex(earliestMs) - DENSE_UPDATE_SEARCH_DAY_COUNT
    : 0;
  const updatedHashes = [...idHashes, ...batch.skippedIds.map(hashId)];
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

/** Adds to `blocksByKey` what the batch leaves of the stored samples, in each block that it changes. */
async function mergeStoredBlocks(
  storedBlocks: readonly SampleBlock[],
  {deletedIds, skippedIds, replacedInterval}: RecordBatch<SampleRecord>,
  {blocksByKey, idHashes}: Additions,
  yieldToUi: YieldToUi,
): Promise<void> {
  const removedHashes = new Set([
    ...idHashes,
    ...deletedIds.map(hashId),
    ...skippedIds.map(hashId),
  ]);
  const removedOffsetsMin = new Map<number, number>();
  const addedSampleLists = [...blocksByKey.values()].map(
    block => block.samples,
  );
  for (const stored of storedBlocks) {
    if (replacedInterval) {
      listIdsStartingIn(stored, replacedInterval).forEach(idHash =>
        removedHashes.add(idHash),
      );
    }
    const [removedSamples, keptSamples] = partition(stored.samples, sample =>
      removedHashes.has(sample.idHash),
    );
    removedSamples.forEach(sample =>
      removedOffsetsMin.set(getSampleKey(sample), sample.utcOffsetMin),
    );
    if (
      removedSamples.length > 0 ||
      blocksByKey.has(getBlockKey(stored.utcDayIndex, stored.source))
    ) {
      const block = openBlock(blocksByKey, stored.utcDayIndex, stored.source);
      block.samples = keptSamples.concat(block.samples);
    }
    await yieldToUi();
  }
  // An offset that came from the phone's zone would differ after travel, so the first one stays.
  for (const samples of addedSampleLists) {
    samples.forEach(sample => {
      sample.utcOffsetMin =
        removedOffsetsMin.get(getSampleKey(sample)) ?? sample.utcOffsetMin;
    });
    await yieldToUi();
  }
}

export async function prepareSampleWrite(
  reader: SqlReader,
  type: SampleType,
  batch: RecordBatch<SampleRecord>,
  yieldToUi: YieldToUi,
): Promise<PreparedWrite> {
  const {replacedInterval} = batch;
  const additions = await groupIntoBlocks(type, batch.records, yieldToUi);
  const dayIndexes = new Set(
    replacedInterval
      ? range(
          getUtcDayIndex(replacedInterval.startMs),
          getUtcDayIndex(replacedInterval.endMs - 1) + 1,
        )
      : await findChangedDays(reader, type, batch, additions, yieldToUi),
  );
  additions.blocksByKey.forEach(block => dayIndexes.add(block.utcDayIndex));
  const storedBlocks = await readBlocks(
    reader,
    type,
    [...dayIndexes],
    yieldToUi,
  );
  if (storedBlocks.length > 0) {
    await mergeStoredBlocks(storedBlocks, batch, additions, yieldToUi);
  }

  return async connection => {
    const blocks = [...additions.blocksByKey.values()];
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
