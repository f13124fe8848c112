import type {Services} from '../../services/services';
import type {AppThunk} from '../storeTypes';

const queueTails = new WeakMap<Services, Promise<void>>();

/** Resolves when the widget and watch updates that have been requested so far are done. */
export function waitForCompanionUpdates(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {services}) => queueTails.get(services);
}

/** Runs `update` after the earlier ones, so that a slow read cannot overwrite a newer result. Never rejects. */
export function enqueueCompanionUpdate(
  errorContext: string,
  update: () => Promise<void>,
): AppThunk<Promise<void>> {
  return (dispatch, _, {services}) => {
    const tail = dispatch(waitForCompanionUpdates())
      .then(update)
      .catch(error => services.crashReporter.record(error, errorContext));
    queueTails.set(services, tail);
    return tail;
  };
}
