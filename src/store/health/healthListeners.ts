import {appActivated, appDataErased} from '../appLifecycle';
import {baseApi} from '../baseApi';
import {selectFirstVisibleDate} from '../entitlement/entitlementSelectors';
import type {StartListening} from '../listeners';
import type {RootState} from '../storeTypes';
import {eraseHealthData} from './eraseHealthData';
import {syncHealth} from './syncHealth';

const SYNC_INPUT_SELECTORS: ((state: RootState) => unknown)[] = [
  state => state.settings.isOnboardingComplete,
  state => state.settings.preferredSleepSource,
  state => state.settings.maximumHeartRateBpm,
  state => state.clock.today,
  state => state.clock.utcOffsetMin,
];

export function addHealthListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      state.settings.isOnboardingComplete &&
      (appActivated.match(action) ||
        SYNC_INPUT_SELECTORS.some(
          select => select(state) !== select(previousState),
        )),
    effect: (_, {dispatch}) => dispatch(syncHealth()),
  });

  // A sync can start between the erasure of the database and the reset of the settings.
  startListening({
    predicate: (action, state) =>
      appDataErased.match(action) && state.healthSync.status !== 'idle',
    effect: (_, {dispatch}) => dispatch(eraseHealthData()),
  });

  startListening({
    predicate: (_, state, previousState) =>
      (state.clock !== previousState.clock ||
        state.entitlement !== previousState.entitlement) &&
      selectFirstVisibleDate(state) !== selectFirstVisibleDate(previousState),
    effect: (_, {dispatch}) => {
      dispatch(baseApi.util.invalidateTags(['Health']));
    },
  });
}
