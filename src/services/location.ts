import type {Position} from '../../common/schemas/position';
import type {Unsubscribe} from './system';

export interface LocationFix extends Position {
  timeMs: number;
  accuracyM: number;
  headingDeg: number | null;
  speedMps: number | null;
}

export interface LocationProvider {
  /** Rejects when no fix arrives. The caller obtains the permission first. */
  getCurrentFix(): Promise<LocationFix>;
  /** Delivers about one fix a second, also with the screen off, until unsubscribed. */
  watchFixes(
    onFix: (fix: LocationFix) => void,
    onError: (error: Error) => void,
  ): Unsubscribe;
}
