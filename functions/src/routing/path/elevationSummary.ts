import clamp from 'lodash/clamp';
import round from 'lodash/round';
import {
  fillMissingElevationsM,
  getCumulativeGainsM,
  smoothElevationsM,
} from '../../../../common/geometry/elevation';
import type {Path} from '../../../../common/schemas/routing';

const PROFILE_SPACING_M = 40;
const MAX_PROFILE_SAMPLE_COUNT = 200;

function resampleProfileM(
  distancesM: Float64Array,
  elevationsM: Float64Array,
): number[] {
  const totalM = distancesM[distancesM.length - 1];
  const sampleCount = clamp(
    Math.round(totalM / PROFILE_SPACING_M) + 1,
    2,
    MAX_PROFILE_SAMPLE_COUNT,
  );
  let index = 0;
  return Array.from({length: sampleCount}, (_, sampleIndex) => {
    const distanceM = (totalM * sampleIndex) / (sampleCount - 1);
    while (index < distancesM.length - 2 && distancesM[index + 1] < distanceM) {
      index++;
    }
    const ratio =
      (distanceM - distancesM[index]) /
      (distancesM[index + 1] - distancesM[index]);
    return (
      Math.round(
        10 *
          (elevationsM[index] +
            (elevationsM[index + 1] - elevationsM[index]) * ratio),
      ) / 10
    );
  });
}

/** `distancesM` must increase strictly. An unknown elevation is NaN. */
export function createElevationSummary(
  distancesM: Float64Array,
  elevationsM: readonly number[],
): Pick<Path, 'elevationGainM' | 'elevationProfileM'> {
  const filledM = fillMissingElevationsM(distancesM, elevationsM);
  if (!filledM) {
    return {elevationGainM: null, elevationProfileM: null};
  }
  const smoothedM = smoothElevationsM(distancesM, filledM);
  return {
    elevationGainM: round(getCumulativeGainsM(smoothedM)[smoothedM.length - 1]),
    elevationProfileM: resampleProfileM(distancesM, smoothedM),
  };
}
