import {nanoid} from '@reduxjs/toolkit';
import last from 'lodash/last';
import {getDistanceM} from '../../../common/geometry/distance';
import type {Position} from '../../../common/schemas/position';
import {ApiError, type ApiErrorCode} from '../../api/apiError';
import {snapSegment} from '../../api/routing/snapSegment';
import type {SaveRouteResult} from '../../db/user/routeRepository';
import {createDrawnPath} from '../../lib/drawing/createDrawnPath';
import {
  getDraftEnd,
  type DraftSegment,
  type SnapFailure,
} from '../../lib/drawing/routeDraft';
import {routesApi} from '../routes/routesApi';
import type {AppThunk} from '../storeTypes';
import {selectRouteDraft, selectRouteDraftLegs} from './routeDraftSelectors';
import {draftCleared, segmentReplaced, waypointAdded} from './routeDraftSlice';

/** A tap this near to the end of the line is a repeated tap. */
const MIN_SEGMENT_LENGTH_M = 2;

const SNAP_FAILURES: Record<ApiErrorCode, SnapFailure> = {
  offline: 'offline',
  outOfRange: 'outOfRange',
  notFound: 'notFound',
  invalidArgument: 'notFound',
  timeout: 'unavailable',
  unavailable: 'unavailable',
};

function requestSnap({id, from, to}: DraftSegment): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services}) => {
    try {
      const path = await snapSegment(services.functionsClient, {
        from,
        to,
        sport: selectRouteDraft(getState()).sport,
      });
      dispatch(segmentReplaced({id, from, to, type: 'snapped', path}));
    } catch (error) {
      const failure =
        error instanceof ApiError ? SNAP_FAILURES[error.code] : 'unavailable';
      dispatch(segmentReplaced({id, from, to, type: 'failed', failure}));
    }
  };
}

/** Sets the start, or extends the line along paths to `position`. */
export function addWaypoint({lat, lon}: Position): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const end = getDraftEnd(selectRouteDraft(getState()));
    if (end && getDistanceM(end, {lat, lon}) < MIN_SEGMENT_LENGTH_M) {
      return;
    }
    dispatch(waypointAdded({lat, lon}));
    const segment = last(selectRouteDraft(getState()).segments);
    if (segment) {
      await dispatch(requestSnap(segment));
    }
  };
}

export function retryFailedSegments(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const failedSegments = selectRouteDraft(getState()).segments.filter(
      ({type}) => type === 'failed',
    );
    await Promise.all(
      failedSegments.map(({id, from, to}) => {
        const segment: DraftSegment = {id, from, to, type: 'pending'};
        dispatch(segmentReplaced(segment));
        return dispatch(requestSnap(segment));
      }),
    );
  };
}

export function straightenFailedSegments(): AppThunk {
  return (dispatch, getState) => {
    for (const {id, from, to, type} of selectRouteDraft(getState()).segments) {
      if (type === 'failed') {
        dispatch(segmentReplaced({id, from, to, type: 'straight'}));
      }
    }
  };
}

/** Clears the draft only once the route is stored. Rejects if storage fails. */
export function saveRouteDraft(
  name: string,
): AppThunk<Promise<{result: SaveRouteResult; routeId: string}>> {
  return async (dispatch, getState, {services}) => {
    const routeId = nanoid();
    const result = await dispatch(
      routesApi.endpoints.saveRoute.initiate(
        {
          ...createDrawnPath(selectRouteDraftLegs(getState())),
          id: routeId,
          name,
          routeType: 'drawn',
          sport: selectRouteDraft(getState()).sport,
          createdAtMs: services.clock.getNowMs(),
        },
        {track: false},
      ),
    ).unwrap();
    if (result === 'saved') {
      dispatch(draftCleared());
    }
    return {result, routeId};
  };
}
