import {uniformFloat64} from 'pure-rand/distribution/uniformFloat64';
import {mersenne} from 'pure-rand/generator/mersenne';

/** Returns a uniform number in [min, max). */
export type Random = (min: number, max: number) => number;

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  return (min, max) => min + (max - min) * uniformFloat64(generator);
}
