import {mixVectors, type GroundSampler, type Vector} from './space';

/** Shares of the way from a point to the camera at which terrain may hide the point. */
const OCCLUSION_RATIOS = [
  0.03, 0.07, 0.12, 0.18, 0.25, 0.33, 0.42, 0.52, 0.64, 0.8,
];
/** Ground must rise this far above the line of sight to hide a point, so that noise does not make it flicker. */
const OCCLUSION_TOLERANCE_M = 12;

export interface ScreenPoint {
  x: number;
  y: number;
  isOccluded: boolean;
}

/** Null for a point behind the camera. */
export type Projector = (vector: Vector) => ScreenPoint | null;

export interface View {
  /** Column-major, from Web Mercator units to clip space. */
  matrix: ArrayLike<number>;
  eye: Vector;
  width: number;
  height: number;
}

export function createProjector(
  {matrix, eye, width, height}: View,
  sampleGround: GroundSampler,
  metersPerUnit: number,
): Projector {
  const tolerance = OCCLUSION_TOLERANCE_M / metersPerUnit;
  const transformRow = (row: number, {x, y, z}: Vector): number =>
    matrix[row] * x +
    matrix[row + 4] * y +
    matrix[row + 8] * z +
    matrix[row + 12];
  const isOccluded = (vector: Vector): boolean =>
    OCCLUSION_RATIOS.some(ratio => {
      const {x, y, z} = mixVectors(vector, eye, ratio);
      return sampleGround(x, y) > z + tolerance;
    });
  return vector => {
    const depth = transformRow(3, vector);
    if (depth <= 1) {
      return null;
    }
    const [clipX, clipY] = [
      transformRow(0, vector) / depth,
      transformRow(1, vector) / depth,
    ];
    const isOnScreen = Math.abs(clipX) < 1.2 && Math.abs(clipY) < 1.2;
    return {
      x: ((1 + clipX) * width) / 2,
      y: ((1 - clipY) * height) / 2,
      isOccluded: isOnScreen && isOccluded(vector),
    };
  };
}
