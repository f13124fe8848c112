import type {Position} from '../../common/schemas/position';
import type {LocationFix, LocationProvider} from '../../src/services/location';
import type {Clock, Unsubscribe} from '../../src/services/system';
import {Emitter} from './emitter';

export class FakeLocation implements LocationProvider {
  watcherCount = 0;
  readonly errors = new Emitter<Error>();
  private readonly fixes = new Emitter<LocationFix>();

  /** A null `position` means that no fix is available. */
  constructor(
    private readonly clock: Clock,
    public position: Position | null,
  ) {}

  async getCurrentFix(): Promise<LocationFix> {
    if (!this.position) {
      throw new Error('FakeLocation.position is null');
    }
    return this.createFix(this.position);
  }

  /** Delivers the current position at once, as a phone with a recent fix does. */
  watchFixes(
    onFix: (fix: LocationFix) => void,
    onError: (error: Error) => void,
  ): Unsubscribe {
    const subscriptions = [
      this.fixes.subscribe(onFix),
      this.errors.subscribe(onError),
    ];
    this.watcherCount++;
    void Promise.resolve().then(
      () => this.position && this.emitFix(this.position),
    );
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      this.watcherCount--;
    };
  }

  emitFix(fix: Position & Partial<LocationFix>): void {
    this.position = {lat: fix.lat, lon: fix.lon};
    this.fixes.emit(this.createFix(fix));
  }

  private createFix(fix: Position & Partial<LocationFix>): LocationFix {
    return {
      timeMs: this.clock.getNowMs(),
      accuracyM: 5,
      headingDeg: null,
      speedMps: null,
      ...fix,
    };
  }
}
