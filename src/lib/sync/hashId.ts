// Primes below 2^21, so that a product with a 32-bit value is exact without the slower `Math.imul`.
const LOW_MULTIPLIER = 65_599;
const HIGH_MULTIPLIER = 1_000_003;

/**
 * A 52-bit hash of a record id: 8 stored bytes in place of a 36-character
 * UUID. It is part of the stored format.
 */
export function hashId(id: string): number {
  let low = 1;
  let high = 1;
  for (let index = 0, count = id.length; index < count; index++) {
    low = (low * LOW_MULTIPLIER + id.charCodeAt(index)) | 0;
    high = ((high ^ (low >>> 11)) * HIGH_MULTIPLIER) | 0;
  }
  return (high >>> 12) * 2 ** 32 + (low >>> 0);
}
