import {z} from 'zod';
import {defineStoredValue} from '../../db/storedValue';
import {
  guidanceStateSchema,
  INITIAL_GUIDANCE_STATE,
} from '../../lib/guidance/guidanceState';
import {HOUR_MS} from '../../lib/time/durations';
import {routeSchema} from '../../models/route';
import type {KeyValueStorage} from '../../services/storage';
import type {StartListening} from '../listeners';
import type {AppThunk} from '../storeTypes';
import {selectIsGuidanceRunning} from './guidanceSelectors';
import {fixProcessed, guidanceRestored, guidanceStarted} from './guidanceSlice';

/** A session without a fix for this long was abandoned. */
export const MAX_RESUME_DELAY_MS = 6 * HOUR_MS;

// The route is large and written once; the tracking state is small and written every few seconds.
const storedSession = defineStoredValue(
  'guidanceSession',
  1,
  z.object({
    route: routeSchema,
    baselineSpeedMps: z.number().nullable(),
    startedAtMs: z.number(),
  }),
);
const storedTracking = defineStoredValue(
  'guidanceTracking',
  1,
  guidanceStateSchema,
);

async function removeStoredGuidance(storage: KeyValueStorage): Promise<void> {
  await Promise.all([
    storedSession.remove(storage),
    storedTracking.remove(storage),
  ]);
}

/** Restores an interrupted session. Location updates start at the next `appActivated`. */
export function restoreGuidance(): AppThunk<Promise<void>> {
  return async (dispatch, _, {services: {keyValueStorage, clock}}) => {
    const session = await storedSession.read(keyValueStorage);
    if (!session) {
      return;
    }
    const tracking =
      (await storedTracking.read(keyValueStorage)) ?? INITIAL_GUIDANCE_STATE;
    if (
      clock.getNowMs() -
        (tracking.motion?.lastFixTimeMs ?? session.startedAtMs) >
      MAX_RESUME_DELAY_MS
    ) {
      await removeStoredGuidance(keyValueStorage);
      return;
    }
    dispatch(
      guidanceRestored({
        session,
        tracking: {...tracking, deviationStartMs: null},
      }),
    );
  };
}

export function addPersistenceListeners(startListening: StartListening): void {
  startListening({
    actionCreator: guidanceStarted,
    effect: async ({payload}, {extra: {services}}) => {
      await Promise.all([
        storedTracking.remove(services.keyValueStorage),
        storedSession.write(services.keyValueStorage, payload),
      ]);
    },
  });

  startListening({
    actionCreator: fixProcessed,
    effect: async ({payload: {tracking}}, {getOriginalState, extra}) => {
      const previous = getOriginalState().guidance.tracking;
      const hasChanged =
        tracking.status !== previous.status ||
        tracking.motion?.anchor !== previous.motion?.anchor;
      if (hasChanged && tracking.status !== 'arrived') {
        await storedTracking.write(extra.services.keyValueStorage, tracking);
      }
    },
  });

  startListening({
    predicate: (_, state, previousState) =>
      selectIsGuidanceRunning(previousState) && !selectIsGuidanceRunning(state),
    effect: (_, {extra}) =>
      removeStoredGuidance(extra.services.keyValueStorage),
  });
}
