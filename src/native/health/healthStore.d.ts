// Implemented once for each phone, so that a bundle contains only its own store's library.
import type {HealthSource} from '../../services/healthSource';
import type {KeyValueStorage} from '../../services/storage';
import type {Clock} from '../../services/system';

export function createHealthSource(
  clock: Clock,
  storage: KeyValueStorage,
): HealthSource;

/** Null where the store cannot launch the app. See `createHealthKitObserver`. */
export const createHealthObserver:
  ((onChange: () => void) => () => Promise<void>) | null;
