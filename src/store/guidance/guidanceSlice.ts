import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  INITIAL_GUIDANCE_STATE,
  type GuidanceAlert,
  type GuidanceState,
} from '../../lib/guidance/guidanceState';
import type {Route} from '../../models/route';
import type {LocationFix} from '../../services/location';

export interface GuidanceSession {
  route: Route;
  baselineSpeedMps: number | null;
  startedAtMs: number;
}

export type LocationError = 'permission' | 'unavailable';

interface GuidanceSliceState {
  session: GuidanceSession | null;
  tracking: GuidanceState;
  lastFix: LocationFix | null;
  locationError: LocationError | null;
}

const initialState: GuidanceSliceState = {
  session: null,
  tracking: INITIAL_GUIDANCE_STATE,
  lastFix: null,
  locationError: null,
};

export const guidanceSlice = createSlice({
  name: 'guidance',
  initialState,
  reducers: {
    guidanceStarted: (_, action: PayloadAction<GuidanceSession>) => ({
      ...initialState,
      session: action.payload,
    }),
    guidanceRestored: (
      _,
      action: PayloadAction<{
        session: GuidanceSession;
        tracking: GuidanceState;
      }>,
    ) => ({...initialState, ...action.payload}),
    guidanceEnded: () => initialState,
    fixProcessed(
      state,
      {payload}: PayloadAction<{fix: LocationFix; tracking: GuidanceState}>,
    ) {
      state.lastFix = payload.fix;
      state.tracking = payload.tracking;
      state.locationError = null;
    },
    locationErrorChanged(state, action: PayloadAction<LocationError | null>) {
      state.locationError = action.payload;
    },
  },
});

export const {
  guidanceStarted,
  guidanceRestored,
  guidanceEnded,
  fixProcessed,
  locationErrorChanged,
} = guidanceSlice.actions;

/** Dispatched once for each turn, off-route, back-on-route and arrival alert, whether or not the voice is on. */
export const guidanceAlertRaised = createAction<GuidanceAlert>(
  'guidance/alertRaised',
);

export const locationRetryRequested = createAction(
  'guidance/locationRetryRequested',
);
