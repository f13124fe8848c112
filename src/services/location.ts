import type {Position} from '../../common/schemas/position';
import type {Unsubscribe} from './system';

export interface LocationFix extends Position {
  timeMs: number;
  accuracyM: number;
  headingDeg: number | null;
  speedMps: number | null;
}

/** The text of the notification that Android shows while the app reads the location in the background. */
export interface BackgroundNotice {
  channelName: string;
  title: string;
  body: string;
}

export interface LocationProvider {
  /** Rejects when no fix arrives. The caller obtains the permission first. */
  getCurrentFix(): Promise<LocationFix>;
  /** For guidance, one subscriber at a time. Delivers about one fix a second, also with the screen off. */
  watchFixes(
    onFix: (fix: LocationFix) => void,
    onError: (error: Error) => void,
    notice: BackgroundNotice,
  ): Unsubscribe;
}
