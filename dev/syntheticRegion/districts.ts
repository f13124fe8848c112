import minBy from 'lodash/minBy';
import range from 'lodash/range';
import {HILLS, TOWN_CENTER} from './landscape';
import {
  clipPolygon,
  createRectangle,
  getLength,
  getPointAlong,
  type Point,
  type Polygon,
} from './plane';
import type {Random} from './random';

export const BANK_OFFSET_M = 72;
const SPACING_M = 680;
const COLUMN_COUNT = 18;
const ROW_COUNT_PER_BANK = 8;
export const HALF_WIDTH_M = (COLUMN_COUNT * SPACING_M) / 2;
const HALF_HEIGHT_M = ROW_COUNT_PER_BANK * SPACING_M;

export const PARK_SITES: Point[] = [
  {x: -900, y: 950},
  {x: 1000, y: -340},
  {x: -350, y: -1600},
  {x: -2300, y: 340},
];
export const VILLAGE_SITES: Point[] = [
  {x: -3700, y: 3000},
  {x: 4400, y: -400},
  {x: 1700, y: -3700},
  {x: -5000, y: -1000},
];

export type LandUse = 'urban' | 'village' | 'park' | 'wood' | 'farmland';

interface Seed extends Point {
  column: number;
  /** Counted from the river, from 1 on the north bank and from -1 on the south bank. */
  row: number;
}

export interface District extends Seed {
  landUse: LandUse;
  polygon: Polygon;
}

function createSeeds(random: Random): Seed[] {
  const createSeed = (column: number, row: number): Seed => ({
    column,
    row,
    x: (column + random(0.22, 0.78)) * SPACING_M - HALF_WIDTH_M,
    y: Math.sign(row) * (Math.abs(row) - random(0.22, 0.78)) * SPACING_M,
  });
  return range(COLUMN_COUNT).flatMap(column => {
    // Mirrored seeds beside the river make the streets of both banks meet, where the bridges go.
    const bankSeed = {...createSeed(column, 1), y: SPACING_M / 2};
    const inlandSeeds = range(2, ROW_COUNT_PER_BANK + 1).flatMap(row => [
      createSeed(column, row),
      createSeed(column, -row),
    ]);
    return [bankSeed, {...bankSeed, row: -1, y: -bankSeed.y}, ...inlandSeeds];
  });
}

function createVoronoiCell(seed: Seed, seeds: Seed[]): Polygon {
  const bank =
    seed.row > 0
      ? createRectangle(
          -HALF_WIDTH_M,
          BANK_OFFSET_M,
          HALF_WIDTH_M,
          HALF_HEIGHT_M,
        )
      : createRectangle(
          -HALF_WIDTH_M,
          -HALF_HEIGHT_M,
          HALF_WIDTH_M,
          -BANK_OFFSET_M,
        );
  return seeds
    .filter(
      other =>
        other !== seed &&
        other.row * seed.row > 0 &&
        getLength(seed, other) < 3 * SPACING_M,
    )
    .reduce(
      (cell, other) =>
        clipPolygon(cell, [
          getPointAlong([seed, other], 0.5),
          getPointAlong([seed, other], 0.5, 1),
        ]),
      bank,
    );
}

export function findNearest<T extends Point>(
  candidates: readonly T[],
  point: Point,
): T {
  return minBy(candidates, candidate => getLength(candidate, point))!;
}

function getLandUse(seed: Seed, seeds: Seed[], random: Random): LandUse {
  if (PARK_SITES.some(site => findNearest(seeds, site) === seed)) {
    return 'park';
  }
  if (VILLAGE_SITES.some(site => findNearest(seeds, site) === seed)) {
    return 'village';
  }
  if (HILLS.some(hill => getLength(hill, seed) < 1.1 * hill.radiusM)) {
    return 'wood';
  }
  if (
    Math.hypot((seed.x - TOWN_CENTER.x + 200) / 2700, (seed.y - 100) / 2100) < 1
  ) {
    return 'urban';
  }
  return random(0, 1) < 0.14 ? 'wood' : 'farmland';
}

export function createDistricts(random: Random): District[] {
  const seeds = createSeeds(random);
  return seeds.map(seed => ({
    ...seed,
    landUse: getLandUse(seed, seeds, random),
    polygon: createVoronoiCell(seed, seeds),
  }));
}
