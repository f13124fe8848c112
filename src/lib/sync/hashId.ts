const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
const GOLDEN_RATIO_MULTIPLIER = 0x9e3779b1;

/** A 52-bit hash of a record id: 8 stored bytes in place of a 36-character UUID. It is part of the stored format. */
export function hashId(id: string): number {
  const {imul} = Math;
  let low = FNV_OFFSET_BASIS;
  let high = 0;
  for (let index = 0; index < id.length; index++) {
    low = imul(low ^ id.charCodeAt(index), FNV_PRIME);
    high = imul(high ^ (high >>> 15) ^ low, GOLDEN_RATIO_MULTIPLIER);
  }
  return (high >>> 12) * 2 ** 32 + (low >>> 0);
}
