import {createSlice, nanoid, type PayloadAction} from '@reduxjs/toolkit';
import {encodePolyline} from '../../../common/geometry/polyline';
import type {Position} from '../../../common/schemas/position';
import type {RouteSport} from '../../../common/schemas/routing';
import {
  getDraftEnd,
  type DraftSegment,
  type RouteDraft,
} from '../../lib/drawing/routeDraft';

const initialState: RouteDraft = {sport: 'run', start: null, segments: []};

function attachId<Payload extends object>(
  payload: Payload,
): {payload: Payload & {id: string}} {
  return {payload: {...payload, id: nanoid()}};
}

export const routeDraftSlice = createSlice({
  name: 'routeDraft',
  initialState,
  reducers: {
    draftRestored: (_, action: PayloadAction<RouteDraft>) => action.payload,
    draftCleared: draft => ({...initialState, sport: draft.sport}),
    draftSportChanged(draft, action: PayloadAction<RouteSport>) {
      draft.sport = action.payload;
    },
    // The segment takes its index at the tap, so replies that arrive out of order cannot reorder it.
    waypointAdded: {
      prepare: (position: Position) => attachId({position}),
      reducer(
        draft,
        {
          payload: {id, position},
        }: PayloadAction<{id: string; position: Position}>,
      ) {
        const from = getDraftEnd(draft);
        if (from) {
          draft.segments.push({id, type: 'pending', from, to: position});
        } else {
          draft.start = position;
        }
      },
    },
    strokeAdded: {
      prepare: (positions: Position[]) => attachId({positions}),
      reducer(
        draft,
        {
          payload: {id, positions},
        }: PayloadAction<{id: string; positions: Position[]}>,
      ) {
        const end = getDraftEnd(draft);
        const line = end ? [end, ...positions] : positions;
        draft.start ??= line[0];
        draft.segments.push({
          id,
          type: 'freehand',
          from: line[0],
          to: line[line.length - 1],
          polyline: encodePolyline(line),
        });
      },
    },
    /** Has no effect on a segment that was undone meanwhile. */
    segmentReplaced(draft, {payload}: PayloadAction<DraftSegment>) {
      draft.segments = draft.segments.map(segment =>
        segment.id === payload.id ? payload : segment,
      );
    },
    lastEditUndone(draft) {
      if (!draft.segments.pop()) {
        draft.start = null;
      }
    },
  },
});

export const {
  draftRestored,
  draftCleared,
  draftSportChanged,
  waypointAdded,
  strokeAdded,
  segmentReplaced,
  lastEditUndone,
} = routeDraftSlice.actions;
