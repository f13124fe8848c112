import {isAnyOf} from '@reduxjs/toolkit';
import {i18n} from '../../i18n';
import {createFormatter} from '../../lib/format/createFormatter';
import {describeAlert} from '../../lib/guidance/describeGuidance';
import type {Unsubscribe} from '../../services/system';
import {appActivated} from '../appLifecycle';
import type {StartListening} from '../listeners';
import {addPersistenceListeners} from './guidancePersistence';
import {
  selectGuidanceDisplay,
  selectIsGuidanceRunning,
} from './guidanceSelectors';
import {
  guidanceAlertRaised,
  guidanceEnded,
  guidanceStarted,
  locationErrorChanged,
  locationRetryRequested,
} from './guidanceSlice';
import {processFix} from './processFix';

const t = i18n.getFixedT(null, 'guidance');

function addLocationListeners(startListening: StartListening): void {
  let stopWatching: Unsubscribe | null = null;

  // Each of these actions happens while the app is visible, which Android requires of a location service's start.
  startListening({
    matcher: isAnyOf(guidanceStarted, appActivated, locationRetryRequested),
    effect: async (
      action,
      {dispatch, getState, cancelActiveListeners, pause, extra: {services}},
    ) => {
      const isWatchHealthy =
        stopWatching !== null && getState().guidance.locationError === null;
      if (
        !selectIsGuidanceRunning(getState()) ||
        (appActivated.match(action) && isWatchHealthy)
      ) {
        return;
      }
      cancelActiveListeners();
      const permissionStatus = await pause(
        services.permissions.getStatus('location'),
      );
      if (!selectIsGuidanceRunning(getState())) {
        return;
      }
      stopWatching?.();
      stopWatching = null;
      if (permissionStatus !== 'granted') {
        dispatch(locationErrorChanged('permission'));
        return;
      }
      dispatch(locationErrorChanged(null));
      stopWatching = services.location.watchFixes(
        fix => dispatch(processFix(fix)),
        () => dispatch(locationErrorChanged('unavailable')),
        {
          channelName: t('backgroundNotice.channelName'),
          title: t('backgroundNotice.title'),
          body: t('backgroundNotice.body'),
        },
      );
    },
  });

  startListening({
    predicate: (_, state) =>
      stopWatching !== null && !selectIsGuidanceRunning(state),
    effect: () => {
      stopWatching?.();
      stopWatching = null;
    },
  });
}

function addSpeechListeners(startListening: StartListening): void {
  startListening({
    actionCreator: guidanceAlertRaised,
    effect: async ({payload: alert}, {getState, extra: {services}}) => {
      const {unitSystem, isVoiceGuidanceEnabled} = getState().settings;
      const display = selectGuidanceDisplay(getState());
      if (isVoiceGuidanceEnabled && display) {
        const formatter = createFormatter({
          unitSystem,
          uses24HourClock: services.deviceInfo.uses24HourClock,
        });
        await services.speech.speak(
          describeAlert(t, formatter, alert, display),
        );
      }
    },
  });

  startListening({
    predicate: (action, state, previousState) =>
      guidanceEnded.match(action) ||
      (selectIsGuidanceRunning(state) &&
        previousState.settings.isVoiceGuidanceEnabled &&
        !state.settings.isVoiceGuidanceEnabled),
    effect: (_, {extra}) => extra.services.speech.stop(),
  });
}

/** Guidance runs here and not in a screen, so that it continues while nothing renders. */
export function addGuidanceListeners(startListening: StartListening): void {
  addLocationListeners(startListening);
  addSpeechListeners(startListening);
  addPersistenceListeners(startListening);
}
