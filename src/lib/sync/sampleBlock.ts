import type {Sample} from '../../models/daySummary';
import type {SampleRecord} from './validateRecords';

/** The index of a variant is stored, so new ones are only appended. */
const VARIANTS: readonly Sample['variant'][] = [
  null,
  'inBed',
  'awake',
  'asleep',
  'core',
  'deep',
  'rem',
  'sdnn',
  'rmssd',
];

/** Samples as columns of little-endian numbers. A column whose values are all equal holds one. */
export interface SampleColumns {
  idHashes: Uint8Array;
  /** Milliseconds after the block's start. */
  startOffsets: Uint8Array;
  durations: Uint8Array;
  utcOffsets: Uint8Array;
  sampleValues: Uint8Array;
  variants: Uint8Array;
}

type NumberArray =
  Float64Array | Float32Array | Uint32Array | Int16Array | Uint8Array;

export function convertToSample(record: SampleRecord, idHash: number): Sample {
  const {source, utcOffsetMin} = record;
  if ('timeMs' in record) {
    const timeMs = Math.round(record.timeMs);
    const isHrv = 'valueMs' in record;
    return {
      idHash,
      source,
      utcOffsetMin,
      startMs: timeMs,
      endMs: timeMs,
      value: Math.fround(isHrv ? record.valueMs : record.bpm),
      variant: isHrv ? record.method : null,
    };
  }
  const isSleep = 'stage' in record;
  return {
    idHash,
    source,
    utcOffsetMin,
    startMs: Math.round(record.startMs),
    endMs: Math.round(record.endMs),
    value: isSleep ? 0 : Math.fround(record.count),
    variant: isSleep ? record.stage : null,
  };
}

/** A total order on content, so that the order of arrival never shows in a result. */
function compareSamples(first: Sample, second: Sample): number {
  return (
    first.startMs - second.startMs ||
    first.endMs - second.endMs ||
    first.value - second.value ||
    VARIANTS.indexOf(first.variant) - VARIANTS.indexOf(second.variant) ||
    Number(first.source > second.source) - Number(first.source < second.source)
  );
}

function isSorted(samples: readonly Sample[]): boolean {
  for (let index = 1; index < samples.length; index++) {
    const previous = samples[index - 1];
    if (
      previous.startMs >= samples[index].startMs &&
      compareSamples(previous, samples[index]) > 0
    ) {
      return false;
    }
  }
  return true;
}

/** Sorts in place. Most input is in order already, which is much cheaper to check. */
export function sortSamples(samples: Sample[]): Sample[] {
  return isSorted(samples) ? samples : samples.sort(compareSamples);
}

/** Appends `samples` to `merged`, keeping it sorted and without repeats. Both are sorted. */
export function mergeSamples(
  merged: Sample[],
  samples: readonly Sample[],
): void {
  let overlapIndex = merged.length;
  while (
    overlapIndex > 0 &&
    merged[overlapIndex - 1].startMs >= samples[0].startMs
  ) {
    overlapIndex--;
  }
  const overlap = merged.splice(overlapIndex);
  let index = 0;
  overlapIndex = 0;
  while (index < samples.length || overlapIndex < overlap.length) {
    const isOverlapNext =
      overlapIndex < overlap.length &&
      (index === samples.length ||
        compareSamples(overlap[overlapIndex], samples[index]) <= 0);
    const sample = isOverlapNext ? overlap[overlapIndex++] : samples[index++];
    const last = merged[merged.length - 1];
    if (
      last?.startMs !== sample.startMs ||
      compareSamples(last, sample) !== 0
    ) {
      merged.push(sample);
    }
  }
}

function encodeColumn(column: NumberArray): Uint8Array {
  let index = 1;
  while (index < column.length && column[index] === column[0]) {
    index++;
  }
  return new Uint8Array(
    (index === column.length ? column.slice(0, 1) : column).buffer,
  );
}

/** A copy, because a driver's bytes need not be aligned. */
function copyBuffer(bytes: Uint8Array): ArrayBuffer {
  return new Uint8Array(bytes).buffer;
}

/** `samples` are sorted and not empty. */
export function encodeSamples(samples: readonly Sample[]): SampleColumns {
  const count = samples.length;
  const idHashes = new Float64Array(count);
  const startOffsets = new Uint32Array(count);
  const durations = new Uint32Array(count);
  const utcOffsets = new Int16Array(count);
  const values = new Float32Array(count);
  const variants = new Uint8Array(count);
  for (let index = 0; index < count; index++) {
    const sample = samples[index];
    idHashes[index] = sample.idHash;
    startOffsets[index] = sample.startMs - samples[0].startMs;
    durations[index] = sample.endMs - sample.startMs;
    utcOffsets[index] = sample.utcOffsetMin;
    values[index] = sample.value;
    variants[index] =
      sample.variant === null ? 0 : VARIANTS.indexOf(sample.variant);
  }
  return {
    // Always whole: it gives the sample count.
    idHashes: new Uint8Array(idHashes.buffer),
    startOffsets: encodeColumn(startOffsets),
    durations: encodeColumn(durations),
    utcOffsets: encodeColumn(utcOffsets),
    sampleValues: encodeColumn(values),
    variants: encodeColumn(variants),
  };
}

export function decodeIdHashes(bytes: Uint8Array): Float64Array {
  return new Float64Array(copyBuffer(bytes));
}

function expandColumn(column: NumberArray, count: number): NumberArray {
  return column.length === count
    ? column
    : new Float64Array(count).fill(column[0]);
}

export function decodeSamples(
  columns: SampleColumns,
  source: string,
  blockStartMs: number,
): Sample[] {
  const idHashes = decodeIdHashes(columns.idHashes);
  const count = idHashes.length;
  const startOffsets = expandColumn(
    new Uint32Array(copyBuffer(columns.startOffsets)),
    count,
  );
  const durations = expandColumn(
    new Uint32Array(copyBuffer(columns.durations)),
    count,
  );
  const utcOffsets = expandColumn(
    new Int16Array(copyBuffer(columns.utcOffsets)),
    count,
  );
  const values = expandColumn(
    new Float32Array(copyBuffer(columns.sampleValues)),
    count,
  );
  const variants = expandColumn(columns.variants, count);
  const samples = new Array<Sample>(count);
  for (let index = 0; index < count; index++) {
    const startMs = blockStartMs + startOffsets[index];
    samples[index] = {
      idHash: idHashes[index],
      source,
      utcOffsetMin: utcOffsets[index],
      startMs,
      endMs: startMs + durations[index],
      value: values[index],
      variant: VARIANTS[variants[index]],
    };
  }
  return samples;
}
