import sortedLastIndex from 'lodash/sortedLastIndex';

const PROFILE_SPACING_M = 25;
const MAX_PROFILE_SAMPLE_COUNT = 200;

/** Resamples two or more elevations to equal spacing. `distancesM` starts at 0 and does not decrease. */
export function createElevationProfileM(
  distancesM: ArrayLike<number>,
  elevationsM: ArrayLike<number>,
): number[] {
  const lastIndex = distancesM.length - 1;
  const lengthM = distancesM[lastIndex];
  const intervalCount = Math.min(
    MAX_PROFILE_SAMPLE_COUNT - 1,
    Math.max(1, Math.ceil(lengthM / PROFILE_SPACING_M)),
  );
  return Array.from({length: intervalCount + 1}, (_, sampleIndex) => {
    const distanceM = (lengthM * sampleIndex) / intervalCount;
    const toIndex = Math.min(lastIndex, sortedLastIndex(distancesM, distanceM));
    const spanM = distancesM[toIndex] - distancesM[toIndex - 1];
    const fraction =
      spanM > 0 ? (distanceM - distancesM[toIndex - 1]) / spanM : 1;
    const elevationM =
      elevationsM[toIndex - 1] +
      fraction * (elevationsM[toIndex] - elevationsM[toIndex - 1]);
    return Math.round(elevationM * 10) / 10;
  });
}
