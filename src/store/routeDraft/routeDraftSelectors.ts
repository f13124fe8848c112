import {createSelector} from '@reduxjs/toolkit';
import {
  getDraftLegs,
  getLegsLengthM,
  joinLegPositions,
  type RouteDraft,
} from '../../lib/drawing/routeDraft';
import type {RootState} from '../storeTypes';

export const selectRouteDraft = (state: RootState): RouteDraft =>
  state.routeDraft;

export const selectRouteDraftLegs = createSelector(
  [selectRouteDraft],
  getDraftLegs,
);

/** Empty until the draft has a segment. */
export const selectRouteDraftPositions = createSelector(
  [selectRouteDraftLegs],
  joinLegPositions,
);

export const selectRouteDraftDistanceM = createSelector(
  [selectRouteDraftLegs],
  getLegsLengthM,
);
