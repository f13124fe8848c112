import {defineStoredValue} from '../../db/storedValue';
import {
  routeDraftSchema,
  type DraftSegment,
} from '../../lib/drawing/routeDraft';
import type {StartListening} from '../listeners';
import type {AppThunk} from '../storeTypes';
import {draftRestored} from './routeDraftSlice';

const storedRouteDraft = defineStoredValue('routeDraft', 1, routeDraftSchema);

/** The request of a stored pending segment ended with the process that sent it. */
function failPendingSegment(segment: DraftSegment): DraftSegment {
  return segment.type === 'pending'
    ? {...segment, type: 'failed', failure: 'unavailable'}
    : segment;
}

export function restoreRouteDraft(): AppThunk<Promise<void>> {
  return async (dispatch, _, {services}) => {
    const draft = await storedRouteDraft.read(services.keyValueStorage);
    if (draft) {
      dispatch(
        draftRestored({
          ...draft,
          segments: draft.segments.map(failPendingSegment),
        }),
      );
    }
  };
}

/** Stores the draft after every edit. */
export function addRouteDraftListeners(startListening: StartListening): void {
  startListening({
    predicate: (_, state, previousState) =>
      state.routeDraft !== previousState.routeDraft,
    effect: (_, {getState, extra}) =>
      storedRouteDraft.write(
        extra.services.keyValueStorage,
        getState().routeDraft,
      ),
  });
}
