import clamp from 'lodash/clamp';
import range from 'lodash/range';
import sum from 'lodash/sum';
import type {Vector} from './space';

function getWindow(
  values: readonly number[],
  index: number,
  radius: number,
): number[] {
  return range(index - radius, index + radius + 1).map(
    windowIndex => values[clamp(windowIndex, 0, values.length - 1)],
  );
}

/** A moving average with a raised-cosine window of `radius` samples on each side. */
export function smoothSeries(
  values: readonly number[],
  radius: number,
): number[] {
  const weights = range(-radius, radius + 1).map(
    offset => 1 + Math.cos((Math.PI * offset) / (radius + 1)),
  );
  const totalWeight = sum(weights);
  return values.map(
    (_, index) =>
      sum(
        getWindow(values, index, radius).map(
          (value, windowIndex) => value * weights[windowIndex],
        ),
      ) / totalWeight,
  );
}

/** A smooth series that is nowhere below `values`: every sample of its window is a maximum that includes the centre. */
export function smoothUpperEnvelope(
  values: readonly number[],
  radius: number,
): number[] {
  return smoothSeries(
    values.map((_, index) => Math.max(...getWindow(values, index, radius))),
    radius,
  );
}

export function smoothVectors(
  vectors: readonly Vector[],
  radius: number,
): Vector[] {
  const [xs, ys, zs] = (['x', 'y', 'z'] as const).map(axis =>
    smoothSeries(
      vectors.map(vector => vector[axis]),
      radius,
    ),
  );
  return xs.map((x, index) => ({x, y: ys[index], z: zs[index]}));
}
