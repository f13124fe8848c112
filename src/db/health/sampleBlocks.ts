import range from 'lodash/range';
import {
  decodeIdHashes,
  decodeSamples,
  encodeSamples,
  mergeSamples,
  sortSamples,
  type SampleColumns,
} from '../../lib/sync/sampleBlock';
import type {Sample, SampleType} from '../../models/daySummary';
import type {SqlConnection} from '../../services/storage';
import type {SqlReader, YieldToUi} from './recordBatch';

const ID_SEARCH_BLOCK_COUNT = 16;

/** One source's records that start on one UTC day. A series of up to a day stays in the block of its first sample. */
export interface SampleBlock {
  utcDayIndex: number;
  source: string;
  samples: Sample[];
}

type BlockKey = Omit<SampleBlock, 'samples'>;

export async function readBlocks(
  reader: SqlReader,
  type: SampleType,
  utcDayIndexes: readonly number[],
  yieldToUi?: YieldToUi,
): Promise<SampleBlock[]> {
  const rows = await reader.execute<
    BlockKey & SampleColumns & {startMs: number}
  >(
    `SELECT utc_day_index AS utcDayIndex, source, start_ms AS startMs, id_hashes AS idHashes,
       start_offsets AS startOffsets, durations, utc_offsets AS utcOffsets,
       sample_values AS sampleValues, variants
     FROM sample_blocks WHERE sample_type = ? AND utc_day_index IN (SELECT value FROM json_each(?))
     ORDER BY utc_day_index, source`,
    [type, JSON.stringify(utcDayIndexes)],
  );
  const blocks: SampleBlock[] = [];
  for (const row of rows) {
    blocks.push({
      utcDayIndex: row.utcDayIndex,
      source: row.source,
      samples: decodeSamples(row, row.source, row.startMs),
    });
    await yieldToUi?.();
  }
  return blocks;
}

/** The samples of all sources in time order, without repeats. */
export async function readSamples(
  reader: SqlReader,
  type: SampleType,
  firstDayIndex: number,
  lastDayIndex: number,
  yieldToUi?: YieldToUi,
): Promise<Sample[]> {
  const samples: Sample[] = [];
  for (const block of await readBlocks(
    reader,
    type,
    range(firstDayIndex, lastDayIndex + 1),
    yieldToUi,
  )) {
    mergeSamples(samples, block.samples);
    await yieldToUi?.();
  }
  return samples;
}

/** A block without samples is deleted. */
export async function writeBlock(
  connection: SqlConnection,
  type: SampleType,
  {utcDayIndex, source, samples}: SampleBlock,
): Promise<void> {
  const key = [type, utcDayIndex, source];
  if (samples.length === 0) {
    await connection.execute(
      'DELETE FROM sample_blocks WHERE sample_type = ? AND utc_day_index = ? AND source = ?',
      key,
    );
    return;
  }
  const columns = encodeSamples(sortSamples(samples));
  await connection.execute(
    'INSERT OR REPLACE INTO sample_blocks VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)',
    [
      ...key,
      samples[0].startMs,
      columns.idHashes,
      columns.startOffsets,
      columns.durations,
      columns.utcOffsets,
      columns.sampleValues,
      columns.variants,
    ],
  );
}

/**
 * The UTC days, from `minDayIndex` on, whose blocks hold any of `idHashes`.
 * An index would be larger than the samples, so it scans the id column, newest
 * first, until every id is found.
 */
export async function findDaysWithIds(
  reader: SqlReader,
  type: SampleType,
  idHashes: readonly number[],
  minDayIndex: number,
  yieldToUi: YieldToUi,
): Promise<number[]> {
  const soughtHashes = new Set(idHashes);
  const remainingHashes = new Set(idHashes);
  let hadMatch = false;
  const dayIndexes = new Set<number>();
  let lastKey: BlockKey | undefined = {
    utcDayIndex: Number.MAX_SAFE_INTEGER,
    source: '',
  };
  // A page with a match is followed by another, because a long series spans blocks.
  while (lastKey && (remainingHashes.size > 0 || hadMatch)) {
    const matchedDayCount = dayIndexes.size;
    const rows: (BlockKey & {idHashes: Uint8Array})[] = await reader.execute(
      `SELECT utc_day_index AS utcDayIndex, source, id_hashes AS idHashes FROM sample_blocks
       WHERE sample_type = ? AND utc_day_index >= ? AND (utc_day_index, source) < (?, ?)
       ORDER BY utc_day_index DESC, source DESC LIMIT ?`,
      [
        type,
        minDayIndex,
        lastKey.utcDayIndex,
        lastKey.source,
        ID_SEARCH_BLOCK_COUNT,
      ],
    );
    for (const row of rows) {
      decodeIdHashes(row.idHashes).forEach(idHash => {
        if (soughtHashes.has(idHash)) {
          remainingHashes.delete(idHash);
          dayIndexes.add(row.utcDayIndex);
        }
      });
      await yieldToUi();
    }
    hadMatch = dayIndexes.size > matchedDayCount;
    lastKey = rows.at(-1);
  }
  return [...dayIndexes];
}
