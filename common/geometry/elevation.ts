/** Elevation is averaged over this distance, centred on each sample. */
export const ELEVATION_SMOOTHING_WINDOW_M = 100;
/** A rise or fall smaller than this is treated as noise. */
export const ELEVATION_GAIN_THRESHOLD_M = 3;

/**
 * Averages a profile over distance, not over samples, so that the result does
 * not depend on the sampling rate. `distancesM` must not decrease. The window
 * narrows towards both ends, which keeps a constant slope exact.
 */
export function smoothElevationsM(
  distancesM: ArrayLike<number>,
  elevationsM: ArrayLike<number>,
): Float64Array {
  const sampleCount = distancesM.length;
  const areas = new Float64Array(sampleCount);
  for (let index = 1; index < sampleCount; index++) {
    areas[index] =
      areas[index - 1] +
      ((elevationsM[index - 1] + elevationsM[index]) / 2) *
        (distancesM[index] - distancesM[index - 1]);
  }

  /** The returned function integrates the profile up to a distance; its argument must not decrease between calls. */
  function createAreaReader(): (distanceM: number) => number {
    let index = 0;
    return distanceM => {
      while (index < sampleCount - 2 && distancesM[index + 1] <= distanceM) {
        index++;
      }
      const stepM = distancesM[index + 1] - distancesM[index];
      const offsetM = distanceM - distancesM[index];
      const slope =
        stepM > 0 ? (elevationsM[index + 1] - elevationsM[index]) / stepM : 0;
      return (
        areas[index] + offsetM * (elevationsM[index] + (slope * offsetM) / 2)
      );
    };
  }

  const getAreaBehind = createAreaReader();
  const getAreaAhead = createAreaReader();
  const smoothedM = new Float64Array(sampleCount);
  for (let index = 0; index < sampleCount; index++) {
    const distanceM = distancesM[index];
    const radiusM = Math.min(
      ELEVATION_SMOOTHING_WINDOW_M / 2,
      distanceM - distancesM[0],
      distancesM[sampleCount - 1] - distanceM,
    );
    smoothedM[index] =
      radiusM < 0.5
        ? elevationsM[index]
        : (getAreaAhead(distanceM + radiusM) -
            getAreaBehind(distanceM - radiusM)) /
          (2 * radiusM);
  }
  return smoothedM;
}

/** Element `i` is the gain up to sample `i`. A rise that reaches the threshold counts in full. */
export function getCumulativeGainsM(
  smoothedElevationsM: ArrayLike<number>,
): Float64Array {
  const gainsM = new Float64Array(smoothedElevationsM.length);
  let isAscending = false;
  // The highest elevation of the current ascent, or the lowest of the current descent.
  let extremeM = smoothedElevationsM[0];
  let gainM = 0;
  for (let index = 1; index < gainsM.length; index++) {
    const changeM = smoothedElevationsM[index] - extremeM;
    if (Math.abs(changeM) >= ELEVATION_GAIN_THRESHOLD_M) {
      isAscending = changeM > 0;
    }
    if (isAscending === changeM > 0) {
      extremeM = smoothedElevationsM[index];
      gainM += Math.max(0, changeM);
    }
    gainsM[index] = gainM;
  }
  return gainsM;
}

/** Interpolates missing elevations over distance. Returns null if fewer than two are known. */
export function fillMissingElevationsM(
  distancesM: ArrayLike<number>,
  elevationsM: ArrayLike<number | null>,
): Float64Array | null {
  const filledM = new Float64Array(distancesM.length);
  let knownCount = 0;
  let knownIndex = -1;
  for (let index = 0; index < filledM.length; index++) {
    const elevationM = elevationsM[index];
    if (elevationM === null || !Number.isFinite(elevationM)) {
      continue;
    }
    filledM[index] = elevationM;
    for (let gapIndex = knownIndex + 1; gapIndex < index; gapIndex++) {
      const spanM =
        knownCount > 0 ? distancesM[index] - distancesM[knownIndex] : 0;
      filledM[gapIndex] =
        spanM > 0
          ? elevationM +
            ((filledM[knownIndex] - elevationM) *
              (distancesM[index] - distancesM[gapIndex])) /
              spanM
          : elevationM;
    }
    knownIndex = index;
    knownCount++;
  }
  return knownCount < 2 ? null : filledM.fill(filledM[knownIndex], knownIndex);
}

/**
 * Smoothed elevation gain of a profile, or null if fewer than two elevations
 * are known. `distancesM` holds each sample's distance from the start.
 */
export function getElevationGainM(
  distancesM: ArrayLike<number>,
  elevationsM: ArrayLike<number | null>,
): number | null {
  const filledM = fillMissingElevationsM(distancesM, elevationsM);
  if (filledM === null) {
    return null;
  }
  return getCumulativeGainsM(smoothElevationsM(distancesM, filledM))[
    filledM.length - 1
  ];
}
