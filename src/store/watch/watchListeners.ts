import {appActivated} from '../appLifecycle';
import {fixProcessed, guidanceAlertRaised} from '../guidance/guidanceSlice';
import type {StartListening} from '../listeners';
import type {AppStore, RootState, StoreDependencies} from '../storeTypes';
import {isTodayAffected} from '../widgets/loadToday';
import {WatchMirror} from './watchMirror';
import {selectWatchPremiumExpiryMs} from './watchSelectors';

const CONTEXT_INPUT_SELECTORS: ((state: RootState) => unknown)[] = [
  state => state.settings.watch,
  state => state.settings.unitSystem,
  state => state.guidance.session,
  selectWatchPremiumExpiryMs,
];

export function addWatchListeners(
  startListening: StartListening,
  store: AppStore,
  {services}: StoreDependencies,
): void {
  const mirror = new WatchMirror(services, store.dispatch, store.getState);

  services.watch.subscribe(() => mirror.sendContext());
  startListening({
    predicate: (action, state, previousState) =>
      appActivated.match(action) ||
      isTodayAffected(action, state, previousState) ||
      CONTEXT_INPUT_SELECTORS.some(
        select => select(state) !== select(previousState),
      ),
    effect: () => mirror.sendContext(),
  });
  startListening({
    actionCreator: fixProcessed,
    effect: () => mirror.sendGuidance(),
  });
  startListening({
    actionCreator: guidanceAlertRaised,
    effect: action => mirror.sendAlert(action.payload),
  });
}
