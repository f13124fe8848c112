import {getBearingDeg} from '../../common/geometry/bearing';
import {
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '../../common/geometry/distance';
import {getPositionAtDistance} from '../../common/geometry/positionAtDistance';
import type {Position} from '../../common/schemas/position';
import type {GuidancePath} from '../../src/lib/guidance/guidancePath';
import {SECOND_MS} from '../../src/lib/time/durations';
import {selectGuidancePath} from '../../src/store/guidance/guidanceSelectors';
import type {PreviewHandle} from '../preview/previewHandle';

export const WALKER_SPEED_MPS = 3;
export const STRAY_DISTANCE_M = 40;

/** The position `offsetM` to the right of the path at `distanceM`. */
export function getOffsetPosition(
  {positions, distancesM}: GuidancePath,
  distanceM: number,
  offsetM: number,
): Position {
  const [behind, position, ahead] = [-1, 0, 1].map(stepM =>
    getPositionAtDistance(positions, distancesM, distanceM + stepM),
  );
  const rightRad = (getBearingDeg(behind, ahead) + 90) * RADIANS_PER_DEGREE;
  const offsetDeg = offsetM / METERS_PER_DEGREE;
  return {
    lat: position.lat + offsetDeg * Math.cos(rightRad),
    lon:
      position.lon +
      (offsetDeg * Math.sin(rightRad)) /
        Math.cos(position.lat * RADIANS_PER_DEGREE),
  };
}

/** Emits fixes along the active route. Each fix advances the preview's clock by a second. */
export class RouteWalker {
  isStraying = false;
  private path: GuidancePath | null = null;
  private distanceM = 0;

  constructor(
    private readonly preview: Pick<PreviewHandle, 'services' | 'store'>,
  ) {}

  /** Walks for `durationS`; while `isStraying`, stands beside the line instead. */
  advance(durationS: number): void {
    const {services, store} = this.preview;
    const path = selectGuidancePath(store.getState());
    if (!path) {
      return;
    }
    if (path !== this.path) {
      this.path = path;
      this.distanceM =
        store.getState().guidance.tracking.progress.distanceAlongM;
    }
    for (let elapsedS = 0; elapsedS < durationS; elapsedS++) {
      this.distanceM = Math.min(
        path.lengthM,
        this.distanceM + (this.isStraying ? 0 : WALKER_SPEED_MPS),
      );
      services.clock.setNowMs(services.clock.getNowMs() + SECOND_MS);
      services.location.emitFix(
        getOffsetPosition(
          path,
          this.distanceM,
          this.isStraying ? STRAY_DISTANCE_M : 0,
        ),
      );
    }
  }
}
