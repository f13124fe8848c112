import {appActivated} from '../appLifecycle';
import {baseApi} from '../baseApi';
import {selectFirstVisibleDate} from '../entitlement/entitlementSelectors';
import type {StartListening} from '../listeners';
import type {RootState} from '../storeTypes';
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
