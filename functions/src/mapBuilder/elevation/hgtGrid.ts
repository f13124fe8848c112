/** Samples on each side of a 3″ and a 1″ tile. */
const GRID_SIZES = [1201, 3601];
const VOID_SAMPLE = -32768;

/** One degree of SRTM elevations in metres, rows north to south, with both edges included. */
export interface HgtGrid {
  size: number;
  samples: Int16Array;
}

function listNeighborIndexes(index: number, size: number): number[] {
  const column = index % size;
  const indexes = [
    index - size,
    index + size,
    column > 0 ? index - 1 : -1,
    column < size - 1 ? index + 1 : -1,
  ];
  return indexes.filter(neighbor => neighbor >= 0 && neighbor < size * size);
}

/** Fills each void from its rim inwards, one ring at a time, with the mean of the known neighbours. */
function fillVoids({size, samples}: HgtGrid): void {
  const isVoid = (index: number): boolean => samples[index] === VOID_SAMPLE;
  const listKnownNeighbors = (index: number): number[] =>
    listNeighborIndexes(index, size).filter(neighbor => !isVoid(neighbor));
  let ring: number[] = [];
  for (
    let index = samples.indexOf(VOID_SAMPLE);
    index >= 0;
    index = samples.indexOf(VOID_SAMPLE, index + 1)
  ) {
    if (listKnownNeighbors(index).length > 0) {
      ring.push(index);
    }
  }
  while (ring.length > 0) {
    const means = ring
      .map(listKnownNeighbors)
      .map(
        known =>
          known.reduce((sum, index) => sum + samples[index], 0) / known.length,
      );
    ring.forEach((index, ringIndex) => {
      samples[index] = Math.round(means[ringIndex]);
    });
    ring = [
      ...new Set(
        ring.flatMap(index => listNeighborIndexes(index, size).filter(isVoid)),
      ),
    ];
  }
}

/** Parses an `.hgt` file and fills its voids. Returns null if every sample is void. */
export function parseHgtGrid(bytes: Uint8Array): HgtGrid | null {
  const size = GRID_SIZES.find(gridSize => 2 * gridSize ** 2 === bytes.length);
  if (!size) {
    throw new Error(
      `${bytes.length} bytes is not a grid of ${GRID_SIZES.join(' or ')} samples a side`,
    );
  }
  const littleEndianBytes = new Uint8Array(bytes);
  Buffer.from(littleEndianBytes.buffer).swap16();
  const grid = {size, samples: new Int16Array(littleEndianBytes.buffer)};
  if (grid.samples.every(sample => sample === VOID_SAMPLE)) {
    return null;
  }
  fillVoids(grid);
  return grid;
}

/** Bilinear interpolation; the ratios run from 0 to 1, from the grid's north-west corner. */
export function sampleHgtGrid(
  {size, samples}: HgtGrid,
  southRatio: number,
  eastRatio: number,
): number {
  const row = Math.min(size - 2, Math.floor(southRatio * (size - 1)));
  const column = Math.min(size - 2, Math.floor(eastRatio * (size - 1)));
  const rowWeight = southRatio * (size - 1) - row;
  const columnWeight = eastRatio * (size - 1) - column;
  const index = row * size + column;
  const northM =
    samples[index] + (samples[index + 1] - samples[index]) * columnWeight;
  const southM =
    samples[index + size] +
    (samples[index + size + 1] - samples[index + size]) * columnWeight;
  return northM + (southM - northM) * rowWeight;
}
