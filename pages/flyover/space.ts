import {
  EARTH_RADIUS_M,
  RADIANS_PER_DEGREE,
} from '../../common/geometry/distance';
import {projectLat, projectLon} from '../../common/geometry/tiles';
import type {Position} from '../../common/schemas/position';

/**
 * The page works in Web Mercator units, as MapLibre does: x runs east and y runs south from 0 to 1,
 * and z is the altitude in the same unit.
 */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

/** The z of the ground at (x, y). */
export type GroundSampler = (x: number, y: number) => number;

export function getMetersPerUnit({lat}: Position): number {
  return 2 * Math.PI * EARTH_RADIUS_M * Math.cos(lat * RADIANS_PER_DEGREE);
}

export function toGroundVector(
  {lat, lon}: Position,
  sampleGround: GroundSampler,
): Vector {
  const [x, y] = [projectLon(lon), projectLat(lat)];
  return {x, y, z: sampleGround(x, y)};
}

export function mixNumbers(from: number, to: number, ratio: number): number {
  return from + (to - from) * ratio;
}

export function mixVectors(from: Vector, to: Vector, ratio: number): Vector {
  return {
    x: mixNumbers(from.x, to.x, ratio),
    y: mixNumbers(from.y, to.y, ratio),
    z: mixNumbers(from.z, to.z, ratio),
  };
}

/** Interpolates between equally spaced `vectors`, from the first at `ratio` 0 to the last at 1. */
export function getVectorAt(vectors: readonly Vector[], ratio: number): Vector {
  const position = ratio * (vectors.length - 1);
  const index = Math.min(vectors.length - 2, Math.floor(position));
  return mixVectors(vectors[index], vectors[index + 1], position - index);
}

export function getSeparation(from: Vector, to: Vector): number {
  return Math.hypot(to.x - from.x, to.y - from.y, to.z - from.z);
}

/** Eases from 0 to 1 as `ratio` does, with zero slope at both ends. */
export function smoothStep(ratio: number): number {
  const clamped = Math.max(0, Math.min(1, ratio));
  return clamped * clamped * (3 - 2 * clamped);
}
