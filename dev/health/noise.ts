import {uniformFloat64} from 'pure-rand/distribution/uniformFloat64';
import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';

export interface Noise {
  getUniform(min: number, max: number): number;
  /** Bell-shaped, and within three standard deviations. */
  getNormal(mean: number, standardDeviation: number): number;
  getBoolean(probability: number): boolean;
}

/** FNV-1a. */
function hashSeed(seed: string): number {
  return [...seed].reduce(
    (hash, character) => Math.imul(hash ^ character.charCodeAt(0), 0x01000193),
    0x811c9dc5,
  );
}

/** Each `seed` has its own stream, so a day's records do not depend on which others are generated. */
export function createNoise(seed: string): Noise {
  const generator = xoroshiro128plus(hashSeed(seed));
  const getUnit = (): number => uniformFloat64(generator);
  // The first outputs of similar seeds are correlated.
  for (let index = 0; index < 4; index++) {
    getUnit();
  }
  return {
    getUniform: (min, max) => min + (max - min) * getUnit(),
    getNormal: (mean, standardDeviation) =>
      mean + 2 * standardDeviation * (getUnit() + getUnit() + getUnit() - 1.5),
    getBoolean: probability => getUnit() < probability,
  };
}
